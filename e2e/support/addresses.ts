// Not the ports of `npm run dev`, so that the tests can run beside it.
export const API_PORT = 3100;
export const PREVIEW_PORT = 8182;

export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

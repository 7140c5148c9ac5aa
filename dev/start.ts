import concurrently from 'concurrently';

const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;
const apiUrl = `http://127.0.0.1:${process.env.PORT ?? 3000}`;

console.log(`
  Tallyfive
  Preview  http://localhost:${PREVIEW_PORT}  (open it in Chromium)
  API      ${apiUrl}  (sign-in codes are printed here)
  Metro    http://localhost:${METRO_PORT}  (for a development build on a phone)
  Ctrl-C stops all three.
`);

// --offline skips the CLI's calls to Expo's hosted services, which the project does not use.
const { result } = concurrently(
  [
    { name: 'api', command: 'npm run --silent dev --prefix server' },
    { name: 'metro', command: `expo start --dev-client --offline --port ${METRO_PORT}` },
    {
      name: 'preview',
      command: `expo start dev --offline --port ${PREVIEW_PORT}`,
      env: { EXPO_PUBLIC_API_URL: apiUrl },
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['green', 'magenta', 'blue'] },
);

// The process that failed has already printed its error.
result.catch(() => {
  process.exitCode = 1;
});

import { API_URL } from './addresses';

export interface TestUser {
  email: string;
  token: string;
  userId: string;
  teamId: string | null;
  inviteCode: string | null;
}

export interface UserOptions {
  displayName?: string;
  timezone?: string;
  /** Effective minutes per day, oldest first. The last is today, and 0 is no session. */
  dailyMinutes?: number[];
  team?: { name: string; dailyMinMinutes: number } | { inviteCode: string };
}

/** Calls the dev server, as the user with `token` where one is given. */
export async function callApi(method: string, path: string, body?: object, token?: string) {
  const response = await fetch(`${API_URL}${path}`, {
    method,
    headers: {
      ...(body && { 'Content-Type': 'application/json' }),
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  return text === '' ? null : JSON.parse(text);
}

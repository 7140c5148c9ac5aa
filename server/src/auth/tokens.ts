import { hash, randomBytes } from 'node:crypto';

import { eq, sql } from 'drizzle-orm';

import { definePreparedQuery, type Executor } from '../db/database';
import { authTokens, users } from '../db/tables';
import { ProblemError } from '../http/problem';
import { userColumns, type User } from '../profiles/users';
import { DAY_MS, HOUR_MS } from '../rules/localDate';

const TOKEN_BYTE_COUNT = 32;
const TOKEN_LIFETIME_MS = 90 * DAY_MS;
// Extending the expiry on every request would turn each read into a write.
const TOKEN_RENEWAL_INTERVAL_MS = HOUR_MS;

/** The user who sent a request. */
export interface Caller extends User {
  tokenHash: string;
}

const getTokenQuery = definePreparedQuery((executor) =>
  executor
    .select({ ...userColumns, tokenHash: authTokens.tokenHash, expiresAt: authTokens.expiresAt })
    .from(authTokens)
    .innerJoin(users, eq(users.id, authTokens.userId))
    .where(eq(authTokens.tokenHash, sql.placeholder('tokenHash')))
    .prepare('select_token'),
);

function hashToken(token: string): string {
  return hash('sha256', token);
}

function getExpiry(now: Date): Date {
  return new Date(now.getTime() + TOKEN_LIFETIME_MS);
}

export async function createToken(executor: Executor, userId: string, now: Date): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await executor
    .insert(authTokens)
    .values({ tokenHash: hashToken(token), userId, expiresAt: getExpiry(now) });
  return token;
}

export async function deleteToken(executor: Executor, tokenHash: string): Promise<void> {
  await executor.delete(authTokens).where(eq(authTokens.tokenHash, tokenHash));
}

/** Returns the owner of the bearer token in `authorizationHeader`, or throws `unauthorized`. */
export async function authenticateCaller(
  executor: Executor,
  authorizationHeader: string | undefined,
  now: Date,
): Promise<Caller> {
  const token = authorizationHeader?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) throw new ProblemError('unauthorized');
  const [caller] = await getTokenQuery(executor).execute({ tokenHash: hashToken(token) });
  if (!caller || caller.expiresAt <= now) throw new ProblemError('unauthorized');

  const expiresAt = getExpiry(now);
  if (expiresAt.getTime() - caller.expiresAt.getTime() >= TOKEN_RENEWAL_INTERVAL_MS) {
    await executor
      .update(authTokens)
      .set({ expiresAt })
      .where(eq(authTokens.tokenHash, caller.tokenHash));
  }
  return caller;
}

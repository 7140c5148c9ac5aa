import { lte } from 'drizzle-orm';
import type { Logger } from 'pino';

import type { Clock } from './clock';
import type { Database } from './db/database';
import { authTokens, rateLimitCounters, signInCodes } from './db/tables';
import { HOUR_MS } from './rules/localDate';

export async function deleteExpiredRows(database: Database, now: Date): Promise<void> {
  await database.delete(signInCodes).where(lte(signInCodes.expiresAt, now));
  await database.delete(authTokens).where(lte(authTokens.expiresAt, now));
  await database.delete(rateLimitCounters).where(lte(rateLimitCounters.expire, now));
}

/** Deletes expired rows now and then hourly, until the returned function is called. */
export function startCleanup(database: Database, clock: Clock, logger: Logger): () => void {
  const runCleanup = () => {
    deleteExpiredRows(database, clock.getTime()).catch((error: unknown) =>
      logger.warn({ error }, 'Deleting expired rows failed'),
    );
  };
  runCleanup();
  const interval = setInterval(runCleanup, HOUR_MS);
  return () => clearInterval(interval);
}

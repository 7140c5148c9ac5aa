import type { Mailer } from './auth/mailer';
import type { Clock } from './clock';
import type { Database } from './db/database';
import type { RateLimiter } from './rateLimiter';

/** What the route handlers depend on. */
export interface AppContext {
  database: Database;
  mailer: Mailer;
  clock: Clock;
  rateLimiter: RateLimiter;
  authSecret: string;
}

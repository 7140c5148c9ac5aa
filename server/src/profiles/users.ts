import { randomInt, randomUUID } from 'node:crypto';

import { eq, sql } from 'drizzle-orm';

import {
  definePreparedQuery,
  runTransaction,
  type Database,
  type Executor,
  type Transaction,
} from '../db/database';
import { users } from '../db/tables';
import { ProblemError } from '../http/problem';

// Not derived from the address, which teammates must not see.
export const DEFAULT_DISPLAY_NAME = 'New member';

/** Each gives white text a contrast of at least 4.5:1. */
export const avatarColors = [
  '#B4468C',
  '#2B7A78',
  '#5B5BD6',
  '#B5541C',
  '#3E6FB0',
  '#3B7D3A',
  '#8A4FBF',
  '#C03D4E',
  '#8A6A12',
  '#14759A',
];

export const userColumns = { id: users.id, timezone: users.timezone, createdAt: users.createdAt };

export type User = Pick<typeof users.$inferSelect, keyof typeof userColumns>;

/** Creates the account for `email`, or sets the time zone of the existing one. */
export async function upsertUser(
  executor: Executor,
  email: string,
  timezone: string,
  now: Date,
): Promise<User> {
  const avatarColor = avatarColors[randomInt(avatarColors.length)]!;
  const [user] = await executor
    .insert(users)
    .values({ id: randomUUID(), email, timezone, avatarColor, createdAt: now })
    .onConflictDoUpdate({ target: users.email, set: { timezone } })
    .returning(userColumns);
  return user!;
}

const getLockQuery = definePreparedQuery((executor) =>
  executor
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .for('no key update')
    .prepare('lock_user'),
);

/**
 * Runs a transaction that holds the lock on the caller's row, which serialises one user's writes.
 * To rule out deadlocks, `run` may go on to lock one team, but never another user.
 */
export function runUserTransaction<Result>(
  database: Database,
  userId: string,
  run: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return runTransaction(database, async (transaction) => {
    const [user] = await getLockQuery(transaction).execute({ userId });
    // The account was deleted after the request was authenticated.
    if (!user) throw new ProblemError('unauthorized');
    return run(transaction);
  });
}

import type { Database, Transaction } from '../db/database';
import { violatesConstraint } from '../db/errors';
import { SESSION_ID_CONSTRAINT } from '../db/tables';
import { ProblemError } from '../http/problem';
import { runUserTransaction, type User } from '../profiles/users';
import { getProgress } from '../progress/queries';
import type { Progress } from '../progress/schemas';
import { getUserSnapshot, toProgress } from '../progress/snapshot';
import { DAY_MS, getLocalDate, HOUR_MS } from '../rules/localDate';
import { applySession, getProgressStartDate } from '../rules/progress';
import type { NewSession } from './schemas';
import { storeOutcome } from './storeOutcome';

// Both allow for a device clock that is somewhat wrong.
const MAX_AHEAD_OF_SERVER_MS = HOUR_MS;
const MAX_BEFORE_ACCOUNT_MS = DAY_MS;

interface SaveResult {
  isNew: boolean;
  progress: Progress;
}

function validateStartTime(session: NewSession, user: User, now: Date): void {
  const startedAt = new Date(session.startedAt);
  const earliest = new Date(user.createdAt.getTime() - MAX_BEFORE_ACCOUNT_MS);
  const latest = new Date(now.getTime() + MAX_AHEAD_OF_SERVER_MS);
  if (earliest <= startedAt && startedAt <= latest) return;
  const message = `Expected a time from ${earliest.toISOString()} to ${latest.toISOString()}`;
  throw new ProblemError('validationFailed', { errors: [{ field: 'startedAt', message }] });
}

async function countSession(
  transaction: Transaction,
  user: User,
  session: NewSession,
  now: Date,
): Promise<SaveResult> {
  const today = getLocalDate(now.getTime(), user.timezone);
  const windowStartDate = getProgressStartDate(today);
  const isBeforeWindow = session.localDate < windowStartDate;
  const startDate = isBeforeWindow ? session.localDate : windowStartDate;
  const snapshot = await getUserSnapshot(transaction, user.id, startDate, session);

  const outcome = applySession(snapshot.state, session);
  if (outcome) {
    const { membership } = snapshot;
    const wasMember = membership !== null && membership.joinedDate <= session.localDate;
    const teamId = wasMember ? membership.teamId : null;
    await storeOutcome(transaction, { userId: user.id, teamId }, session, outcome);
  }

  const progress = isBeforeWindow
    ? await getProgress(transaction, user, now)
    : toProgress(snapshot.user, outcome?.state ?? snapshot.state, today);
  return { isNew: outcome !== null, progress };
}

/** Stores `session` with its check-in, goal day, points and milestones, unless its id is known. */
export async function saveSession(
  database: Database,
  user: User,
  session: NewSession,
  now: Date,
): Promise<SaveResult> {
  validateStartTime(session, user, now);
  try {
    return await runUserTransaction(database, user.id, (transaction) =>
      countSession(transaction, user, session, now),
    );
  } catch (error) {
    // The id is known under an earlier date, which the snapshot did not cover.
    if (!violatesConstraint(error, SESSION_ID_CONSTRAINT)) throw error;
    return { isNew: false, progress: await getProgress(database, user, now) };
  }
}

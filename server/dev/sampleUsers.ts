import { randomUUID } from 'node:crypto';

import { tzOffset } from '@date-fns/tz';

import type { Database } from '../src/db/database';
import { updateProfile } from '../src/profiles/queries';
import { upsertUser, type User } from '../src/profiles/users';
import { exercises } from '../src/rules/exercises';
import {
  addDays,
  DAY_MS,
  getLocalDate,
  listDatesEndingAt,
  type LocalDate,
} from '../src/rules/localDate';
import { MAX_SESSION_SECONDS } from '../src/rules/sessionLimits';
import { saveSession } from '../src/sessions/saveSession';
import type { NewSession } from '../src/sessions/schemas';
import { createTeam } from '../src/teams/commands';
import { acceptInvite } from '../src/teams/invites';
import type { NewTeam, Team } from '../src/teams/schemas';

const SECONDS_PER_REP = 6;
const REST_SECONDS = 75;

export interface SampleUserOptions {
  email: string;
  displayName: string;
  timezone: string;
  /** Effective minutes for each day, oldest first and ending today. 0 is a day without a session. */
  dailyMinutes: number[];
  /** The team to create or to join. */
  team?: NewTeam | { inviteCode: string };
}

/** Returns 07:20 on `localDate` in `timeZone`, or `now` if that is earlier. */
function getSessionStart(localDate: LocalDate, timeZone: string, now: Date): Date {
  const utcTime = new Date(`${localDate}T07:20Z`);
  const timeMs = utcTime.getTime() - tzOffset(timeZone, utcTime) * 60_000;
  return new Date(Math.min(timeMs, now.getTime()));
}

export function createSampleSession(
  localDate: LocalDate,
  startedAt: Date,
  effectiveSeconds: number,
): NewSession {
  const exercise = exercises[(Date.parse(localDate) / DAY_MS) % exercises.length]!;
  const isHold = exercise === 'plank' || exercise === 'wallSit';
  const totalSeconds = Math.min(effectiveSeconds + REST_SECONDS, MAX_SESSION_SECONDS);
  return {
    id: randomUUID(),
    exercise,
    localDate,
    startedAt: startedAt.toISOString(),
    endedAt: new Date(startedAt.getTime() + totalSeconds * 1000).toISOString(),
    effectiveSeconds,
    totalSeconds,
    reps: isHold ? null : Math.round(effectiveSeconds / SECONDS_PER_REP),
    promptCounts: { outOfFrame: 1, lowLight: 0, smallRange: 2, badAngle: 0 },
  };
}

/** Saves one session for each non-zero entry of `dailyMinutes`, whose last entry is today. */
export async function saveSampleSessions(
  database: Database,
  user: User,
  dailyMinutes: number[],
  now: Date,
): Promise<void> {
  const dates = listDatesEndingAt(getLocalDate(now.getTime(), user.timezone), dailyMinutes.length);
  for (const [index, localDate] of dates.entries()) {
    const minutes = dailyMinutes[index];
    if (!minutes) continue;
    const startedAt = getSessionStart(localDate, user.timezone, now);
    const session = createSampleSession(localDate, startedAt, Math.round(minutes * 60));
    await saveSession(database, user, session, startedAt);
  }
}

/** Creates a user through the production code, with account and membership as old as the history. */
export async function createSampleUser(
  database: Database,
  options: SampleUserOptions,
  now: Date,
): Promise<{ user: User; team: Team | undefined }> {
  const { email, displayName, timezone, dailyMinutes } = options;
  const firstDate = addDays(getLocalDate(now.getTime(), timezone), 1 - dailyMinutes.length);
  const createdAt = getSessionStart(firstDate, timezone, now);

  const user = await upsertUser(database, email, timezone, createdAt);
  await updateProfile(database, user.id, { displayName });
  const team =
    options.team &&
    ('inviteCode' in options.team
      ? await acceptInvite(database, user, options.team.inviteCode, createdAt)
      : await createTeam(database, user, options.team, createdAt));
  await saveSampleSessions(database, user, dailyMinutes, now);
  return { user, team };
}

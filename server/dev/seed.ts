import { eq, max } from 'drizzle-orm';

import type { Database } from '../src/db/database';
import { dailyRecords, users } from '../src/db/tables';
import { deleteAccount } from '../src/profiles/queries';
import { avatarColors, userColumns } from '../src/profiles/users';
import { countDaysBetween, getLocalDate } from '../src/rules/localDate';
import { createSampleUser, saveSampleSessions, type SampleUserOptions } from './sampleUsers';

interface SeedUser {
  email: string;
  displayName: string;
  historyDays: number;
  /** Effective minutes a day. The last entry is today, and the list repeats into the past. */
  minutesPattern: number[];
}

const owner: SeedUser = {
  email: 'owner@example.com',
  displayName: 'Alex',
  historyDays: 47,
  minutesPattern: [17, 0, 16, 21, 18, 9, 24, 15, 19, 22, 12, 17, 20, 11],
};
const member: SeedUser = {
  email: 'member@example.com',
  displayName: 'Priya',
  historyDays: 20,
  minutesPattern: [18, 0, 15, 19, 8, 16, 23, 10, 17, 16, 0],
};
const soloUser: SeedUser = {
  email: 'solo@example.com',
  displayName: 'Sam',
  historyDays: 12,
  minutesPattern: [16, 7, 0, 18, 15, 0],
};
const streakUser: SeedUser = {
  email: 'streak@example.com',
  displayName: 'Robin',
  historyDays: 7,
  minutesPattern: [15, 18, 12, 16, 20, 17, 0],
};
const teamMembers: SeedUser[] = [
  owner,
  {
    email: 'maya@example.com',
    displayName: 'Maya',
    historyDays: 34,
    minutesPattern: [16, 18, 9, 21, 17, 15, 24, 19, 26, 20, 22],
  },
  {
    email: 'jonas@example.com',
    displayName: 'Jonas',
    historyDays: 21,
    minutesPattern: [20, 15, 11, 18, 25, 15, 19, 16],
  },
  member,
  {
    email: 'theo@example.com',
    displayName: 'Theo',
    historyDays: 16,
    minutesPattern: [15, 0, 19, 6, 0, 17, 0, 0],
  },
];

export const testLogins = [
  { email: owner.email, description: 'Team owner' },
  { email: member.email, description: 'Team member' },
  { email: soloUser.email, description: 'No team' },
  { email: streakUser.email, description: '6-day streak' },
];

function listDailyMinutes({ minutesPattern }: SeedUser, dayCount: number): number[] {
  const getMinutes = (daysAgo: number) =>
    minutesPattern.at(-1 - (daysAgo % minutesPattern.length))!;
  return Array.from({ length: dayCount }, (_, index) => getMinutes(dayCount - 1 - index));
}

async function findUser(database: Database, email: string) {
  const [user] = await database
    .select({ ...userColumns, lastCheckInDate: max(dailyRecords.localDate) })
    .from(users)
    .leftJoin(dailyRecords, eq(dailyRecords.userId, users.id))
    .where(eq(users.email, email))
    .groupBy(users.id);
  return user;
}

/** Creates the user, or adds the days since their last check-in. Returns a new user's team. */
async function seedUser(
  database: Database,
  seed: SeedUser,
  team: SampleUserOptions['team'],
  now: Date,
): Promise<SampleUserOptions['team']> {
  const user = await findUser(database, seed.email);
  if (user) {
    const today = getLocalDate(now.getTime(), user.timezone);
    const missingDays = countDaysBetween(user.lastCheckInDate ?? today, today);
    await saveSampleSessions(database, user, listDailyMinutes(seed, missingDays), now);
    return undefined;
  }
  const { timeZone: timezone } = new Intl.DateTimeFormat().resolvedOptions();
  const dailyMinutes = listDailyMinutes(seed, seed.historyDays);
  return (await createSampleUser(database, { ...seed, timezone, dailyMinutes, team }, now)).team;
}

// A streak of exactly six days cannot be extended, so this one account is replaced on a new day.
async function deleteOutdatedStreakUser(
  database: Database,
  authSecret: string,
  now: Date,
): Promise<void> {
  const user = await findUser(database, streakUser.email);
  if (!user) return;
  const createdDate = getLocalDate(user.createdAt.getTime(), user.timezone);
  const ageDays = countDaysBetween(createdDate, getLocalDate(now.getTime(), user.timezone));
  if (ageDays + 1 !== streakUser.historyDays) {
    await deleteAccount({ database, authSecret }, user.id, now);
  }
}

/** Brings the test logins and their team up to `now`, and leaves all other accounts alone. */
export async function seedDatabase(
  database: Database,
  authSecret: string,
  now: Date,
): Promise<void> {
  let team: SampleUserOptions['team'] = { name: 'Morning Crew', dailyMinMinutes: 15 };
  for (const [index, seed] of teamMembers.entries()) {
    team = await seedUser(database, seed, team, now);
    // Fixed colours keep screenshots comparable.
    const avatarColor = avatarColors[index];
    await database.update(users).set({ avatarColor }).where(eq(users.email, seed.email));
  }
  await deleteOutdatedStreakUser(database, authSecret, now);
  for (const seed of [soloUser, streakUser]) await seedUser(database, seed, undefined, now);
}

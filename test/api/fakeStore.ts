import { randomUUID } from 'node:crypto';

import { getLocalDate, type LocalDate } from '@rules/localDate';
import type { MinimumPeriod } from '@rules/minimum';
import type { EarnedPoints } from '@rules/points';
import {
  applySession,
  getProgressStartDate,
  summarizeProgress,
  type ProgressState,
} from '@rules/progress';

import type { Milestone, NewSession, Profile, Progress } from '@/api/types';
import type { Clock, Credentials } from '@/services/services';

import type { FakeTeam } from './fakeTeams';

export type FakeUserFields = Omit<
  Profile,
  'currentStreak' | 'bestStreak' | 'tier' | 'totalPoints' | 'todayMinMinutes'
>;

export interface FakeUser extends FakeUserFields {
  /** The token that the user was created with. */
  credentials: Credentials;
  minimumSchedule: MinimumPeriod[];
  sessions: NewSession[];
  pointsEntries: EarnedPoints[];
  milestones: Milestone[];
  /** The state of the shared rules over the user's whole history. */
  history: Omit<ProgressState, 'minimumSchedule'>;
}

/** What the server keeps in its database. */
export interface FakeStore {
  clock: Clock;
  users: FakeUser[];
  teams: FakeTeam[];
  userIdsByToken: Map<string, string>;
  signInCodesByEmail: Map<string, string>;
}

export function createFakeStore(clock: Clock): FakeStore {
  return { clock, users: [], teams: [], userIdsByToken: new Map(), signInCodesByEmail: new Map() };
}

export function issueToken(store: FakeStore, userId: string): string {
  const token = randomUUID();
  store.userIdsByToken.set(token, userId);
  return token;
}

export function addUser(store: FakeStore, fields: Partial<FakeUserFields> = {}): FakeUser {
  const id = fields.id ?? randomUUID();
  const user: FakeUser = {
    id,
    email: `user${store.users.length + 1}@example.com`,
    displayName: 'Maya',
    hasDisplayName: true,
    avatarColor: '#17776A',
    teamId: null,
    reminderTime: null,
    timezone: store.clock.getTimeZone(),
    createdAt: new Date(store.clock.getTimeMs()).toISOString(),
    ...fields,
    credentials: { userId: id, token: issueToken(store, id) },
    minimumSchedule: [],
    sessions: [],
    pointsEntries: [],
    milestones: [],
    history: {
      startDate: '1970-01-01',
      totalPoints: 0,
      totalEffectiveSeconds: 0,
      bestStreak: 0,
      dailyRecords: [],
      streaks: [],
      sessionIds: [],
    },
  };
  store.users.push(user);
  return user;
}

/** Counts `session` through the shared rules, and ignores a known id. */
export function recordSession(user: FakeUser, session: NewSession): void {
  const outcome = applySession({ ...user.history, minimumSchedule: user.minimumSchedule }, session);
  if (outcome === null) return;
  user.history = outcome.state;
  user.sessions.push(session);
  user.pointsEntries.push(...outcome.pointsEntries);
  for (const milestone of outcome.milestones) {
    user.milestones.push({ ...milestone, userId: user.id, posterShared: false });
  }
}

export function getToday(store: FakeStore, user: FakeUser): LocalDate {
  return getLocalDate(store.clock.getTimeMs(), user.timezone);
}

export function getProgress(store: FakeStore, user: FakeUser): Progress {
  const today = getToday(store, user);
  const startDate = getProgressStartDate(today);
  const isInWindow = ({ localDate }: { localDate: LocalDate }) => localDate >= startDate;
  const state = {
    ...user.history,
    startDate,
    minimumSchedule: user.minimumSchedule,
    dailyRecords: user.history.dailyRecords.filter(isInWindow),
    sessionIds: user.sessions
      .filter(isInWindow)
      .map(({ id }) => id)
      .sort(),
  };
  const { id: userId, displayName, avatarColor } = user;
  return { userId, displayName, avatarColor, ...state, ...summarizeProgress(state, today) };
}

export function getProfile(store: FakeStore, user: FakeUser): Profile {
  const progress = getProgress(store, user);
  return {
    id: user.id,
    email: user.email,
    displayName: user.displayName,
    hasDisplayName: user.hasDisplayName,
    avatarColor: user.avatarColor,
    teamId: user.teamId,
    reminderTime: user.reminderTime,
    timezone: user.timezone,
    createdAt: user.createdAt,
    currentStreak: progress.currentStreak,
    bestStreak: progress.bestStreak,
    tier: progress.tier,
    totalPoints: progress.totalPoints,
    todayMinMinutes: progress.todayMinMinutes,
  };
}

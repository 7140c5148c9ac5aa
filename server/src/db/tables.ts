import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  timestamp,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { exercises } from '../rules/exercises';
import { milestoneKinds } from '../rules/milestones';
import { pointsReasons } from '../rules/points';
import { MAX_TEAM_MEMBERS } from '../rules/teams';
import type { PromptCounts } from '../sessions/schemas';

export const INVITE_CODE_CONSTRAINT = 'teams_invite_code_unique';
export const SESSION_ID_CONSTRAINT = 'sessions_user_id_id_pk';

const defineTimestamp = () => timestamp({ withTimezone: true, precision: 3 });

const defineUserReference = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

const defineTeamReference = () =>
  uuid()
    .notNull()
    .references(() => teams.id, { onDelete: 'cascade' });

export const exerciseEnum = pgEnum('exercise', exercises);
export const pointsReasonEnum = pgEnum('points_reason', pointsReasons);
export const milestoneKindEnum = pgEnum('milestone_kind', milestoneKinds);

export const users = pgTable('users', {
  id: uuid().primaryKey(),
  email: text().notNull().unique(),
  /** Null until the user has chosen one. */
  displayName: text(),
  avatarColor: text().notNull(),
  reminderTime: text(),
  timezone: text().notNull(),
  // These three are stored because deriving them would read the user's whole history.
  totalPoints: integer().notNull().default(0),
  totalEffectiveSeconds: integer().notNull().default(0),
  bestStreak: integer().notNull().default(0),
  createdAt: defineTimestamp().notNull(),
});

/** The latest code for each address. */
export const signInCodes = pgTable('sign_in_codes', {
  emailHmac: text().primaryKey(),
  codeHmac: text().notNull(),
  attemptCount: integer().notNull(),
  isUsed: boolean().notNull(),
  expiresAt: defineTimestamp().notNull(),
});

export const authTokens = pgTable(
  'auth_tokens',
  {
    tokenHash: text().primaryKey(),
    userId: defineUserReference(),
    expiresAt: defineTimestamp().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** The columns are those that rate-limiter-flexible requires. */
export const rateLimitCounters = pgTable('rate_limit_counters', {
  key: text().primaryKey(),
  points: integer().notNull(),
  expire: defineTimestamp(),
});

export const sessions = pgTable(
  'sessions',
  {
    userId: defineUserReference(),
    id: uuid().notNull(),
    exercise: exerciseEnum().notNull(),
    localDate: date().notNull(),
    startedAt: defineTimestamp().notNull(),
    endedAt: defineTimestamp().notNull(),
    effectiveSeconds: integer().notNull(),
    totalSeconds: integer().notNull(),
    reps: integer(),
    promptCounts: jsonb().$type<PromptCounts>().notNull(),
  },
  (table) => [
    primaryKey({ name: SESSION_ID_CONSTRAINT, columns: [table.userId, table.id] }),
    // With id in the index, listing the counted sessions doesn't read the table.
    index().on(table.userId, table.localDate, table.id),
  ],
);

export const dailyRecords = pgTable(
  'daily_records',
  {
    userId: defineUserReference(),
    localDate: date().notNull(),
    /** Not a foreign key: checking one would lock the team's row on each saved session. */
    teamId: uuid(),
    effectiveSeconds: integer().notNull(),
    minApplied: smallint().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.localDate] }),
    index().on(table.teamId, table.localDate),
  ],
);

/** The runs of consecutive dates in `dailyRecords`, so that a streak of any length is one row. */
export const streaks = pgTable(
  'streaks',
  {
    userId: defineUserReference(),
    startDate: date().notNull(),
    endDate: date().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.endDate] })],
);

export const pointsEntries = pgTable(
  'points_entries',
  {
    userId: defineUserReference(),
    localDate: date().notNull(),
    reason: pointsReasonEnum().notNull(),
    amount: smallint().notNull(),
    createdAt: defineTimestamp().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.localDate, table.reason] })],
);

export const milestones = pgTable(
  'milestones',
  {
    userId: defineUserReference(),
    localDate: date().notNull(),
    kind: milestoneKindEnum().notNull(),
    value: text().notNull(),
    totalEffectiveSeconds: integer().notNull(),
    reachedAt: defineTimestamp().notNull(),
    posterShared: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.userId, table.localDate, table.kind, table.value] })],
);

export const teams = pgTable('teams', {
  id: uuid().primaryKey(),
  name: text().notNull(),
  inviteCode: text().notNull().unique(INVITE_CODE_CONSTRAINT),
  createdAt: defineTimestamp().notNull(),
});

/** Every daily minimum that a team has had. The highest `revision` is the configured one. */
export const teamMinimums = pgTable(
  'team_minimums',
  {
    teamId: defineTeamReference(),
    revision: integer().generatedAlwaysAsIdentity(),
    minMinutes: smallint().notNull(),
    changedAt: defineTimestamp().notNull(),
  },
  (table) => [primaryKey({ columns: [table.teamId, table.revision] })],
);

/** The constraints allow one team for a user, and five members and one owner for a team. */
export const memberships = pgTable(
  'memberships',
  {
    userId: defineUserReference().primaryKey(),
    teamId: defineTeamReference(),
    memberIndex: smallint().notNull(),
    isOwner: boolean().notNull(),
    joinedAt: defineTimestamp().notNull(),
  },
  (table) => [
    unique('memberships_member_index_unique').on(table.teamId, table.memberIndex),
    check(
      'memberships_member_index_range',
      sql`${table.memberIndex} between 1 and ${sql.raw(String(MAX_TEAM_MEMBERS))}`,
    ),
    uniqueIndex('memberships_owner_unique')
      .on(table.teamId)
      .where(sql`${table.isOwner}`),
  ],
);

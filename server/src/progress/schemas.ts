import { z } from 'zod';

import {
  dateRangeSchema,
  dateTimeSchema,
  idSchema,
  localDateSchema,
  tierSchema,
} from '../http/fieldSchemas';
import type { Operations } from '../http/operation';
import { dayStatuses } from '../rules/days';
import { milestoneKinds } from '../rules/milestones';
import { pointsReasons } from '../rules/points';

const dailyProgressShape = {
  localDate: localDateSchema,
  effectiveSeconds: z.int(),
  checkedIn: z.boolean(),
  goalMet: z.boolean(),
  minApplied: z.int().describe('The minimum in minutes at the first check-in of the date.'),
};

const dailyRecordSchema = z
  .object({ userId: idSchema, teamId: idSchema.nullable(), ...dailyProgressShape })
  .meta({ id: 'DailyRecord' });

const streakSchema = z
  .object({ startDate: localDateSchema, endDate: localDateSchema })
  .meta({ id: 'Streak' });

const minimumPeriodSchema = z
  .object({ startDate: localDateSchema, minMinutes: z.int() })
  .meta({ id: 'MinimumPeriod' });

/** Who a user is and how their own today stands. */
export const userSummaryShape = {
  userId: idSchema,
  displayName: z.string(),
  avatarColor: z.string(),
  localDate: localDateSchema.describe("Today in this user's time zone."),
  status: z.enum(dayStatuses).meta({ id: 'DayStatus' }),
  todayEffectiveSeconds: z.int(),
  todayMinMinutes: z.int(),
  currentStreak: z.int(),
  tier: tierSchema,
};

export const progressSchema = z
  .object({
    ...userSummaryShape,
    totalPoints: z.int(),
    totalEffectiveSeconds: z.int(),
    bestStreak: z.int(),
    startDate: localDateSchema.describe('The first of the 30 dates that end at localDate.'),
    dailyRecords: z
      .array(z.object(dailyProgressShape).meta({ id: 'DailyProgress' }))
      .describe('The checked-in dates from startDate on, oldest first.'),
    streaks: z
      .array(streakSchema)
      .describe('The streaks that end on the day before startDate or later, oldest first.'),
    minimumSchedule: z
      .array(minimumPeriodSchema)
      .describe('Gives the minimum for startDate and all later dates. Empty without a team.'),
    sessionIds: z
      .array(idSchema)
      .describe("The sessions that dailyRecords counts. Empty in a teammate's progress."),
  })
  .meta({ id: 'Progress' });

const pointsReasonSchema = z.enum(pointsReasons).meta({ id: 'PointsReason' });

const pointsEntrySchema = z
  .object({
    id: z.string().describe('"{localDate}-{reason}", unique for one user.'),
    userId: idSchema,
    localDate: localDateSchema,
    reason: pointsReasonSchema,
    amount: z.int(),
    runningTotal: z.int().describe('The sum of this entry and all older ones.'),
    createdAt: dateTimeSchema,
  })
  .meta({ id: 'PointsEntry' });

const pointsPageSchema = z
  .object({
    items: z.array(pointsEntrySchema).describe('In descending id order.'),
    nextCursor: z.string().nullable(),
    totalPoints: z.int(),
  })
  .meta({ id: 'PointsPage' });

const milestoneSchema = z
  .object({
    id: z.string().describe('"{kind}-{value}-{localDate}", unique for one user.'),
    userId: idSchema,
    kind: z.enum(milestoneKinds).meta({ id: 'MilestoneKind' }),
    value: z.string().describe('The streak length in days, or the tier.'),
    localDate: localDateSchema,
    totalEffectiveSeconds: z.int().describe('Lifetime effective time when it was reached.'),
    reachedAt: dateTimeSchema,
    posterShared: z.boolean(),
  })
  .meta({ id: 'Milestone' });

const userParamsSchema = z.object({ userId: idSchema });

export type DailyRecord = z.infer<typeof dailyRecordSchema>;
export type Progress = z.infer<typeof progressSchema>;
export type PointsPage = z.infer<typeof pointsPageSchema>;
export type Milestone = z.infer<typeof milestoneSchema>;

export const progressOperations = {
  getProgress: {
    method: 'get',
    path: '/v1/users/{userId}/progress',
    summary: 'Read the progress of the caller or a teammate',
    params: userParamsSchema,
    statuses: [200],
    response: progressSchema,
    problemCodes: ['notFound'],
  },
  listPoints: {
    method: 'get',
    path: '/v1/users/{userId}/points',
    summary: 'Read a page of the points ledger of the caller or a teammate, newest first',
    params: userParamsSchema,
    query: z.object({
      cursor: localDateSchema.optional().describe('The nextCursor of the previous page.'),
    }),
    statuses: [200],
    response: pointsPageSchema,
    problemCodes: ['notFound'],
  },
  listDailyRecords: {
    method: 'get',
    path: '/v1/daily-records',
    summary: "List the caller's daily records in an inclusive date range, oldest first",
    query: dateRangeSchema,
    statuses: [200],
    response: z.object({ items: z.array(dailyRecordSchema) }).meta({ id: 'DailyRecordList' }),
  },
  listMilestones: {
    method: 'get',
    path: '/v1/milestones',
    summary: "List the caller's milestones, newest first",
    statuses: [200],
    response: z.object({ items: z.array(milestoneSchema) }).meta({ id: 'MilestoneList' }),
  },
  updateMilestone: {
    method: 'patch',
    path: '/v1/milestones/{milestoneId}',
    summary: "Record that a milestone's poster was shared",
    params: z.object({ milestoneId: z.string().regex(/^[a-z]+-[a-z\d]{1,8}-\d{4}-\d\d-\d\d$/) }),
    body: z.object({ posterShared: z.boolean() }).meta({ id: 'MilestoneUpdate' }),
    statuses: [200],
    response: milestoneSchema,
    problemCodes: ['notFound'],
  },
} as const satisfies Operations;

import { z } from 'zod';

import { dateRangeSchema, dateTimeSchema, idSchema, localDateSchema } from '../http/fieldSchemas';
import type { Operations } from '../http/operation';
import { progressSchema } from '../progress/schemas';
import { exercises } from '../rules/exercises';
import { getLocalDateBounds } from '../rules/localDate';
import { MAX_SESSION_SECONDS, MIN_EFFECTIVE_SECONDS } from '../rules/sessionLimits';

// Ten a second for the longest session: above any real count, and far below the column's limit.
const MAX_EVENT_COUNT = 10 * MAX_SESSION_SECONDS;

const countSchema = z.int().min(0).max(MAX_EVENT_COUNT);
const secondsSchema = z.int().min(MIN_EFFECTIVE_SECONDS).max(MAX_SESSION_SECONDS);

const promptCountsSchema = z
  .object({
    outOfFrame: countSchema,
    lowLight: countSchema,
    smallRange: countSchema,
    badAngle: countSchema,
  })
  .meta({ id: 'PromptCounts' });

const newSessionShape = {
  id: idSchema,
  exercise: z.enum(exercises).meta({ id: 'Exercise' }),
  startedAt: dateTimeSchema,
  endedAt: dateTimeSchema,
  effectiveSeconds: secondsSchema,
  totalSeconds: secondsSchema,
  reps: countSchema.nullable().describe('Null for a hold.'),
  promptCounts: promptCountsSchema,
  localDate: localDateSchema.describe("The date of startedAt in the device's time zone."),
};

const newSessionSchema = z
  .object(newSessionShape)
  .refine(({ effectiveSeconds, totalSeconds }) => effectiveSeconds <= totalSeconds, {
    path: ['effectiveSeconds'],
    error: 'Expected effectiveSeconds to be at most totalSeconds',
  })
  .refine(
    ({ startedAt, localDate }) => {
      const { earliest, latest } = getLocalDateBounds(Date.parse(startedAt));
      return earliest <= localDate && localDate <= latest;
    },
    {
      path: ['localDate'],
      error: 'Expected the date of startedAt in a zone from UTC-12 to UTC+14',
    },
  )
  .meta({ id: 'NewSession' });

const sessionSchema = z
  .object({ ...newSessionShape, userId: idSchema, syncState: z.literal('synced') })
  .meta({ id: 'Session' });

export type PromptCounts = z.infer<typeof promptCountsSchema>;
export type NewSession = z.infer<typeof newSessionSchema>;
export type Session = z.infer<typeof sessionSchema>;

export const sessionOperations = {
  createSession: {
    method: 'post',
    path: '/v1/sessions',
    summary: 'Save a session (201), or ignore a known id (200), and return the resulting progress',
    body: newSessionSchema,
    statuses: [201, 200],
    response: progressSchema,
  },
  listSessions: {
    method: 'get',
    path: '/v1/sessions',
    summary: "List the caller's sessions in an inclusive date range, oldest first",
    query: dateRangeSchema,
    statuses: [200],
    response: z.object({ items: z.array(sessionSchema) }).meta({ id: 'SessionList' }),
  },
} as const satisfies Operations;

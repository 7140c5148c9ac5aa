import { exercises } from '@rules/exercises';
import * as z from 'zod/mini';

/**
 * A kind of stored record. Each record is one row, `<name>:<id>`, that holds
 * `{ "version": FORMAT_VERSION, "record": ... }`. docs/sync.md says how to change a format.
 */
export interface RecordFormat<StoredRecord> {
  name: string;
  schema: z.ZodMiniType<StoredRecord>;
}

export const FORMAT_VERSION = 1;

// Types only: the server judges the values, and a session that it refuses must stay visible.
const sessionShape = {
  id: z.string(),
  exercise: z.enum(exercises),
  startedAt: z.iso.datetime({ offset: true }),
  endedAt: z.iso.datetime({ offset: true }),
  localDate: z.iso.date(),
  effectiveSeconds: z.number(),
  totalSeconds: z.number(),
  reps: z.nullable(z.number()),
  promptCounts: z.object({
    outOfFrame: z.number(),
    lowLight: z.number(),
    smallRange: z.number(),
    badAngle: z.number(),
  }),
};

/** A saved session that the server has not confirmed. */
export const sessionFormat = {
  name: 'session',
  schema: z.object({ ...sessionShape, syncState: z.enum(['pending', 'failed']) }),
};

/** A session that is neither saved nor discarded. */
export const draftFormat = { name: 'draft', schema: z.object(sessionShape) };

/** A session saved on this phone whose poster, if it earns one, has not opened. */
export const posterCandidateFormat = {
  name: 'posterCandidate',
  schema: z.object({ id: sessionShape.id, endedAt: sessionShape.endedAt }),
};

/** A milestone whose poster was shared, which the server does not know yet. */
export const posterShareFormat = { name: 'posterShare', schema: z.object({ id: z.string() }) };

/** The last reply to a query. */
export const cachedQueryFormat = {
  name: 'cache',
  schema: z.object({
    id: z.string(),
    queryKey: z.array(z.unknown()),
    data: z.unknown(),
    updatedAtMs: z.number(),
  }),
};

import { exercises } from '@rules/exercises';
// Not zod: Metro does not tree-shake, so all of zod's locales would add 0.5 MB to the app.
import * as v from 'valibot';

/**
 * A kind of stored record. Each record is one row, `<name>:<id>`, that holds
 * `{ "version": FORMAT_VERSION, "record": ... }`. docs/sync.md says how to change a format.
 */
export interface RecordFormat<StoredRecord> {
  name: string;
  schema: v.GenericSchema<StoredRecord>;
}

export const FORMAT_VERSION = 1;

// Types only: the server judges the values, and a session that it refuses must stay visible.
const sessionShape = {
  id: v.string(),
  exercise: v.picklist(exercises),
  startedAt: v.pipe(v.string(), v.isoTimestamp()),
  endedAt: v.pipe(v.string(), v.isoTimestamp()),
  localDate: v.pipe(v.string(), v.isoDate()),
  effectiveSeconds: v.number(),
  totalSeconds: v.number(),
  reps: v.nullable(v.number()),
  promptCounts: v.object({
    outOfFrame: v.number(),
    lowLight: v.number(),
    smallRange: v.number(),
    badAngle: v.number(),
  }),
};

/** A saved session that the server has not confirmed. */
export const sessionFormat = {
  name: 'session',
  schema: v.object({ ...sessionShape, syncState: v.picklist(['pending', 'failed']) }),
};

/** A session that is neither saved nor discarded. */
export const draftFormat = { name: 'draft', schema: v.object(sessionShape) };

/** A session saved on this phone whose poster, if it earns one, has not opened. */
export const posterCandidateFormat = {
  name: 'posterCandidate',
  schema: v.object({ id: sessionShape.id, endedAt: sessionShape.endedAt }),
};

/** A milestone whose poster was shared, which the server does not know yet. */
export const posterShareFormat = { name: 'posterShare', schema: v.object({ id: v.string() }) };

/** The last reply to a query. */
export const cachedQueryFormat = {
  name: 'cache',
  schema: v.object({
    id: v.string(),
    queryKey: v.array(v.unknown()),
    data: v.unknown(),
    updatedAtMs: v.number(),
  }),
};

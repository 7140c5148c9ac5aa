import { v7 as createUuidV7 } from 'uuid';

import type { NewSession } from '@/api/types';

export type SessionFields = Partial<NewSession> & Pick<NewSession, 'localDate'>;

let builtSessionCount = 0;

/** Returns a valid five-minute session. Sessions of one date start, and sort, in call order. */
export function buildSession(fields: SessionFields): NewSession {
  builtSessionCount += 1;
  const { localDate, effectiveSeconds = 300, totalSeconds = effectiveSeconds } = fields;
  const startedAtMs = fields.startedAt
    ? Date.parse(fields.startedAt)
    : Date.parse(`${localDate}T07:00:00Z`) + builtSessionCount;
  return {
    id: createUuidV7({ msecs: startedAtMs }),
    exercise: 'squat',
    startedAt: new Date(startedAtMs).toISOString(),
    endedAt: new Date(startedAtMs + totalSeconds * 1000).toISOString(),
    effectiveSeconds,
    totalSeconds,
    reps: 60,
    promptCounts: { outOfFrame: 0, lowLight: 0, smallRange: 0, badAngle: 0 },
    ...fields,
  };
}

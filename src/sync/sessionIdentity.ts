import { getLocalDate } from '@rules/localDate';
import { getRandomValues } from 'expo-crypto';
import { v7 as createUuidV7 } from 'uuid';

import type { NewSession } from '@/api/types';
import type { Clock } from '@/services/services';

type SessionIdentity = Pick<NewSession, 'id' | 'startedAt' | 'localDate'>;

const UUID_BYTE_COUNT = 16;

/** Returns the immutable fields of a session that starts now. Id order is time order. */
export function createSessionIdentity(clock: Clock): SessionIdentity {
  const timeMs = clock.getTimeMs();
  return {
    id: createUuidV7({ msecs: timeMs, random: getRandomValues(new Uint8Array(UUID_BYTE_COUNT)) }),
    startedAt: new Date(timeMs).toISOString(),
    localDate: getLocalDate(timeMs, clock.getTimeZone()),
  };
}

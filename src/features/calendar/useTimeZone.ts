import type { Clock } from '@/services/services';
import { useClockValue } from '@/sync/useClockValue';

const readTimeZone = (clock: Clock) => clock.getTimeZone();

/** Returns the device's time zone, and renders again when it changes. */
export function useTimeZone(): string {
  return useClockValue(readTimeZone);
}

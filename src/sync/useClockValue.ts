import { useEffect, useState } from 'react';

import type { Clock } from '@/services/services';
import { useServices } from '@/services/ServicesContext';

const MINUTE_MS = 60_000;

/**
 * Returns `readClock(clock)`, read again on foreground and at the start of each minute. Midnight
 * starts a minute in every zone, and no event reports a change of zone while the app is open.
 */
export function useClockValue(readClock: (clock: Clock) => string): string {
  const { clock, lifecycle } = useServices();
  const [value, setValue] = useState(() => readClock(clock));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function updateValue(): void {
      setValue(readClock(clock));
      clearTimeout(timer);
      timer = setTimeout(updateValue, MINUTE_MS - (clock.getTimeMs() % MINUTE_MS));
    }
    updateValue();
    const unsubscribe = lifecycle.subscribe(updateValue);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [clock, lifecycle, readClock]);

  return value;
}

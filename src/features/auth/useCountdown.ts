import { useEffect, useState } from 'react';

import { useServices } from '@/services/ServicesContext';

interface Countdown {
  remainingSeconds: number;
  restartCountdown: () => void;
}

/** Counts down from mount by the wall clock, since timers stop while the user reads their mail. */
export function useCountdown(durationSeconds: number): Countdown {
  const { clock } = useServices();
  const [startTimeMs, setStartTimeMs] = useState(() => clock.getTimeMs());
  const [elapsedSeconds, setElapsedSeconds] = useState(0);

  useEffect(() => {
    const timer = setInterval(() => {
      const seconds = Math.floor((clock.getTimeMs() - startTimeMs) / 1000);
      setElapsedSeconds(Math.min(seconds, durationSeconds));
    }, 250);
    return () => clearInterval(timer);
  }, [clock, durationSeconds, startTimeMs]);

  function restartCountdown(): void {
    setStartTimeMs(clock.getTimeMs());
    setElapsedSeconds(0);
  }

  return { remainingSeconds: durationSeconds - elapsedSeconds, restartCountdown };
}

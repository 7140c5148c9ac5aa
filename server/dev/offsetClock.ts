import type { Clock } from '../src/clock';

/** The system's time plus an adjustable offset. */
export class OffsetClock implements Clock {
  offsetMs = 0;

  getTime(): Date {
    return new Date(Date.now() + this.offsetMs);
  }
}

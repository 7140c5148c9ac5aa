import type { LocalDate } from '@rules/localDate';
import { createContext, use } from 'react';

import type { Sync } from './loadSync';

export const SyncContext = createContext<Sync | null>(null);
export const TodayContext = createContext<LocalDate | null>(null);
export const TimeZoneContext = createContext<string | null>(null);

export function useSync(): Sync {
  const sync = use(SyncContext);
  if (sync === null) throw new Error('useSync requires an enclosing SyncProvider.');
  return sync;
}

/** Returns the date in the device's zone, and renders again when it changes. */
export function useToday(): LocalDate {
  const today = use(TodayContext);
  if (today === null) throw new Error('useToday requires an enclosing SyncProvider.');
  return today;
}

/** Returns the device's time zone, and renders again when it changes. */
export function useTimeZone(): string {
  const timeZone = use(TimeZoneContext);
  if (timeZone === null) throw new Error('useTimeZone requires an enclosing SyncProvider.');
  return timeZone;
}

import { useTimeZone, useToday } from '@/sync/SyncContext';
import { useUnsentSessions } from '@/sync/useLocalSessions';
import { useProfile } from '@/sync/useProfile';
import { useOwnProgress } from '@/sync/useProgress';
import { getLocalDate, type LocalDate } from '@rules/localDate';

export interface CalendarRange {
  firstDate: LocalDate;
  lastDate: LocalDate;
}

/**
 * Returns the dates that can be opened: from the account's creation to today. After a change of time
 * zone a session can lie a day outside of those, so the range also includes each recent session.
 */
export function useCalendarRange(): CalendarRange {
  const timeZone = useTimeZone();
  const today = useToday();
  const createdAt = useProfile().data?.createdAt;
  const dailyRecords = useOwnProgress().data?.dailyRecords ?? [];
  const unsentSessions = useUnsentSessions();
  const creationDate = createdAt ? getLocalDate(Date.parse(createdAt), timeZone) : today;
  const sessionDates = [...dailyRecords, ...unsentSessions].map(({ localDate }) => localDate);
  const dates = [creationDate, today, ...sessionDates].sort();
  return { firstDate: dates[0], lastDate: dates[dates.length - 1] };
}

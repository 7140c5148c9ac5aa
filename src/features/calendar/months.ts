import { getMonth, getMonthRange, type Month } from '@/sync/merge/month';
import { addDays, type LocalDate } from '@rules/localDate';

/** -1 is the previous month and 1 the next. */
export type MonthStep = -1 | 1;

export function getDateInMonth(month: Month, dayOfMonth: number): LocalDate {
  return `${month}-${String(dayOfMonth).padStart(2, '0')}`;
}

export function getAdjacentMonth(month: Month, step: MonthStep): Month {
  const { startDate, endDate } = getMonthRange(month);
  return getMonth(addDays(step === 1 ? endDate : startDate, step));
}

const VARIED_MINUTES = [17, 21, 16, 9, 24, 18, 15, 27, 22, 19, 12, 25, 31, 18, 16, 20, 23];

/** Returns `dailyMinutes` for an unbroken streak of `dayCount` days, most of them goal days. */
export function listStreakMinutes(dayCount: number) {
  return Array.from(
    { length: dayCount },
    (_, index) => VARIED_MINUTES[index % VARIED_MINUTES.length],
  );
}

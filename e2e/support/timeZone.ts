const LOCAL_HOUR = 8;

/** Returns a zone in which it is now 08:00–08:59, so that no test run crosses local midnight. */
export function getMorningTimeZone() {
  const offsetHours = ((LOCAL_HOUR - new Date().getUTCHours() + 36) % 24) - 12;
  // The sign in an Etc/GMT name is the opposite of the UTC offset's.
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}

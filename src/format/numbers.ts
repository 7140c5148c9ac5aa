const numberFormat = new Intl.NumberFormat('en-US');

/** Formats 1060 as "1,060". */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** Formats a count with its noun: "1 day", "12 days". */
export function formatCount(count: number, singularNoun: string): string {
  return `${formatNumber(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats whole seconds as "4:18", or as "1:04:18" from one hour. */
export function formatDuration(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padToTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padToTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** Formats whole seconds for speech and screen readers: "45 seconds", "1 minute 15 seconds". */
export function formatSpokenDuration(totalSeconds: number): string {
  const minutes = formatCount(Math.floor(totalSeconds / 60), 'minute');
  const seconds = formatCount(totalSeconds % 60, 'second');
  if (totalSeconds < 60) return seconds;
  return totalSeconds % 60 === 0 ? minutes : `${minutes} ${seconds}`;
}

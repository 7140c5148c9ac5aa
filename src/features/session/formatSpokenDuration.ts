import { formatCount } from '@/format/numbers';

/** Formats whole seconds for speech and screen readers: "45 seconds", "1 minute 15 seconds". */
export function formatSpokenDuration(totalSeconds: number): string {
  const minutes = formatCount(Math.floor(totalSeconds / 60), 'minute');
  const seconds = formatCount(totalSeconds % 60, 'second');
  if (totalSeconds < 60) return seconds;
  return totalSeconds % 60 === 0 ? minutes : `${minutes} ${seconds}`;
}

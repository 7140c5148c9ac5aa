import type { SessionStatus } from '@/pose/session/sessionTypes';

/** Returns whether Camera Setup is on screen, before the start or before a resume. */
export function isSetupPhase({ phase }: SessionStatus): boolean {
  return phase === 'setup' || phase === 'countdown';
}

export function areChecksGreen({ bodyCheck, lightCheck, angleCheck }: SessionStatus): boolean {
  return [bodyCheck, lightCheck, angleCheck].every((check) => check === 'green');
}

import { createHmac, randomInt } from 'node:crypto';

import { CODE_LENGTH } from './rules/input';

export function computeHmac(secret: string, text: string): string {
  return createHmac('sha256', secret).update(text).digest('base64url');
}

/** Returns a uniformly random sign-in or invite code. It may start with zeros. */
export function generateCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

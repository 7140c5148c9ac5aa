import { z } from 'zod';

import { codeSchema, createInputSchema, timeZoneSchema } from '../http/fieldSchemas';
import type { Operations } from '../http/operation';
import { profileSchema } from '../profiles/schemas';
import { parseEmail } from '../rules/input';

const emailSchema = createInputSchema(parseEmail).describe('Trimmed and lower-cased.');

const tokenRequestSchema = z
  .object({ email: emailSchema, code: codeSchema, timezone: timeZoneSchema })
  .meta({ id: 'TokenRequest' });

export type TokenRequest = z.infer<typeof tokenRequestSchema>;

export const authOperations = {
  requestCode: {
    method: 'post',
    path: '/v1/auth/codes',
    summary: 'E-mail a sign-in code',
    isPublic: true,
    body: z.object({ email: emailSchema }).meta({ id: 'CodeRequest' }),
    statuses: [204],
    problemCodes: ['rateLimited', 'mailUnavailable'],
  },
  createToken: {
    method: 'post',
    path: '/v1/auth/tokens',
    summary: 'Exchange a sign-in code for a bearer token, creating the account if it is new',
    isPublic: true,
    body: tokenRequestSchema,
    statuses: [201],
    response: z.object({ token: z.string(), profile: profileSchema }).meta({ id: 'SignInResult' }),
    problemCodes: [
      'codeIncorrect',
      'codeExpired',
      'codeAlreadyUsed',
      'codeAttemptsExceeded',
      'rateLimited',
    ],
  },
  deleteToken: {
    method: 'delete',
    path: '/v1/auth/tokens/current',
    summary: 'Sign out',
    statuses: [204],
  },
} as const satisfies Operations;

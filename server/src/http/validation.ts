import type { z } from 'zod';

import { ProblemError } from './problem';

/** Returns `input` parsed by `schema`, or throws `validationFailed` naming each invalid field. */
export function parseInput<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const errors = result.error.issues.map(({ path, message }) => ({
    field: path.join('.') || 'body',
    message,
  }));
  throw new ProblemError('validationFailed', { errors });
}

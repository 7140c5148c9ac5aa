import { z } from 'zod';

export const problemTypes = {
  validationFailed: { status: 400, title: 'One or more fields are invalid.' },
  malformedRequest: { status: 400, title: 'The request cannot be parsed.' },
  codeIncorrect: { status: 400, title: 'The sign-in code does not match.' },
  codeExpired: { status: 400, title: 'The sign-in code has expired, or none was requested.' },
  codeAlreadyUsed: { status: 400, title: 'The sign-in code has already been used.' },
  codeAttemptsExceeded: { status: 400, title: 'The sign-in code has no attempts left.' },
  unauthorized: { status: 401, title: 'The bearer token is missing, unknown or expired.' },
  ownerRequired: { status: 403, title: 'Only the team owner may do this.' },
  notFound: { status: 404, title: 'The resource does not exist or is not visible to the caller.' },
  inviteCodeNotFound: { status: 404, title: 'Code not found' },
  teamFull: { status: 409, title: 'Team is full (5/5)' },
  alreadyInTeam: { status: 409, title: "You're already in a team" },
  bodyTooLarge: { status: 413, title: 'The request body exceeds 16 KB.' },
  rateLimited: { status: 429, title: 'A rate limit is exceeded.' },
  internalError: { status: 500, title: 'The server failed unexpectedly.' },
  mailUnavailable: { status: 503, title: 'The mail server did not accept the message.' },
  databaseUnavailable: { status: 503, title: 'The database is unreachable.' },
} as const;

export type ProblemCode = keyof typeof problemTypes;

const fieldErrorSchema = z
  .object({
    field: z
      .string()
      .describe('The path of the field, such as "promptCounts.lowLight", or "body".'),
    message: z.string(),
  })
  .meta({ id: 'FieldError' });

export const problemSchema = z
  .object({
    status: z.int(),
    code: z.enum(Object.keys(problemTypes) as ProblemCode[]).meta({ id: 'ProblemCode' }),
    title: z.string(),
    errors: z
      .array(fieldErrorSchema)
      .optional()
      .describe('Present with validationFailed, malformedRequest and bodyTooLarge.'),
    retryAfterSeconds: z.int().optional().describe('Present with rateLimited.'),
  })
  .meta({ id: 'Problem' });

type Problem = z.infer<typeof problemSchema>;

type ProblemOptions = Pick<Problem, 'errors' | 'retryAfterSeconds'> & ErrorOptions;

/** An error that the error handler sends as an RFC 9457 problem. */
export class ProblemError extends Error {
  readonly problem: Problem;

  constructor(code: ProblemCode, { cause, ...extensions }: ProblemOptions = {}) {
    super(problemTypes[code].title, { cause });
    this.problem = { code, ...problemTypes[code], ...extensions };
  }
}

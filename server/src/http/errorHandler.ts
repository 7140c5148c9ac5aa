import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';

import { isDatabaseUnavailable } from '../db/errors';
import { ProblemError } from './problem';

// Express and its body parser mark the errors that a request causes with a 4xx `status`.
function isRequestError(error: unknown): error is Error & { status: number } {
  return error instanceof Error && 'status' in error && Number(error.status) < 500;
}

function toProblemError(error: unknown): ProblemError {
  if (error instanceof ProblemError) return error;
  if (isDatabaseUnavailable(error)) return new ProblemError('databaseUnavailable');
  if (!isRequestError(error)) return new ProblemError('internalError');

  const fieldError =
    error instanceof URIError
      ? { field: 'path', message: 'Expected percent-encoded UTF-8' }
      : { field: 'body', message: 'Expected a JSON object in UTF-8 of at most 16 KB' };
  const code = error.status === 413 ? 'bodyTooLarge' : 'malformedRequest';
  return new ProblemError(code, { errors: [fieldError] });
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) return next(error);
    const { problem } = toProblemError(error);
    if (problem.status >= 500) logger.error({ error }, problem.title);
    if (problem.status === 401) response.set('WWW-Authenticate', 'Bearer');
    if (problem.retryAfterSeconds) response.set('Retry-After', String(problem.retryAfterSeconds));
    response.locals.problemCode = problem.code;
    response.status(problem.status).type('application/problem+json').json(problem);
  };
}

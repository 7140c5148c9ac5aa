import type { ProblemCode } from './types';

/** `unreachable` also covers a reply that is not the API's own, such as a captive portal's. */
export type ApiErrorCode = ProblemCode | 'unreachable' | 'timeout';

interface ApiErrorOptions extends ErrorOptions {
  retryAfterSeconds?: number;
}

/** The rejection of every failed API call. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  /** Present with the code `rateLimited`. */
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ApiErrorCode, { retryAfterSeconds, cause }: ApiErrorOptions = {}) {
    super(`The API call failed with code=${code}.`, { cause });
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Returns whether `error` means that no reply of the API arrived. */
export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, 'unreachable', 'timeout');
}

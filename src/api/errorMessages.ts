import { ApiError, hasErrorCode, type ApiErrorCode } from './ApiError';

const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Please try again.';
const SERVER_ERROR_MESSAGE = 'Something went wrong on our side. Try again in a moment.';

const messagesByCode: Record<ApiErrorCode, string> = {
  unreachable: "Can't reach Tallyfive. Check your connection and try again.",
  timeout: 'That took too long. Check your connection and try again.',
  validationFailed: "Something there doesn't look right. Check it and try again.",
  malformedRequest: UNEXPECTED_ERROR_MESSAGE,
  bodyTooLarge: UNEXPECTED_ERROR_MESSAGE,
  codeIncorrect: "That code isn't right. Check the e-mail and try again.",
  codeExpired: 'That code has expired. Ask for a new one.',
  codeAlreadyUsed: 'That code has already been used. Ask for a new one.',
  codeAttemptsExceeded: 'Too many tries with this code. Ask for a new one.',
  unauthorized: "You've been signed out. Sign in again to carry on.",
  ownerRequired: "Only the team's owner can do that.",
  notFound: "That isn't available any more.",
  inviteCodeNotFound: 'Code not found',
  teamFull: 'Team is full (5/5)',
  alreadyInTeam: "You're already in a team",
  rateLimited: 'Too many tries. Try again later.',
  internalError: SERVER_ERROR_MESSAGE,
  databaseUnavailable: SERVER_ERROR_MESSAGE,
  mailUnavailable: "We couldn't send the e-mail. Try again in a moment.",
};

/** Rounds up, so that a user who waits the stated time is not refused again. */
function formatWaitingTime(seconds: number): string {
  const minutes = Math.ceil(seconds / 60);
  const hours = Math.ceil(minutes / 60);
  if (minutes <= 1) return 'a minute';
  if (minutes < 60) return `${minutes} minutes`;
  return hours === 1 ? 'an hour' : `${hours} hours`;
}

/** Returns the text that tells a user about `error`. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return UNEXPECTED_ERROR_MESSAGE;
  if (error.retryAfterSeconds !== undefined) {
    return `Too many tries. Try again in ${formatWaitingTime(error.retryAfterSeconds)}.`;
  }
  // A newer server can send a code that this release does not know.
  return messagesByCode[error.code] ?? UNEXPECTED_ERROR_MESSAGE;
}

export function getSignInErrorMessage(error: unknown): string {
  if (hasErrorCode(error, 'unreachable')) return "Can't reach sign-in, try again";
  return getErrorMessage(error);
}

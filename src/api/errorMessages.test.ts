import { ApiError } from './ApiError';
import { getErrorMessage, getSignInErrorMessage } from './errorMessages';

test.each([
  ['inviteCodeNotFound', 'Code not found'],
  ['teamFull', 'Team is full (5/5)'],
  ['alreadyInTeam', "You're already in a team"],
])('words %s as "%s"', (code, expectedMessage) => {
  expect(getErrorMessage(new ApiError(code))).toBe(expectedMessage);
});

test('names sign-in when the API is unreachable during sign-in', () => {
  expect(getSignInErrorMessage(new ApiError('unreachable'))).toBe("Can't reach sign-in, try again");
});

test('gives each sign-in failure a message of its own', () => {
  const codes = [
    'codeIncorrect',
    'codeExpired',
    'codeAlreadyUsed',
    'codeAttemptsExceeded',
    'mailUnavailable',
    'malformedRequest',
    'timeout',
    'unreachable',
  ];
  const messages = codes.map((code) => getSignInErrorMessage(new ApiError(code)));
  expect(new Set(messages).size).toBe(codes.length);
});

test.each([
  [1, 'a minute'],
  [60, 'a minute'],
  [61, '2 minutes'],
  [3_541, 'an hour'],
  [3_601, '2 hours'],
  [86_400, '24 hours'],
])('rounds a rate limit of %i s up to %s', (retryAfterSeconds, waitingTime) => {
  expect(getErrorMessage(new ApiError('rateLimited', { retryAfterSeconds }))).toBe(
    `Too many tries. Try again in ${waitingTime}.`,
  );
});

test.each([new TypeError('x is undefined'), new ApiError('codeOfNewerServer'), undefined])(
  'shows no technical text for %s',
  (error) => {
    expect(getErrorMessage(error)).toBe('Something went wrong. Please try again.');
  },
);

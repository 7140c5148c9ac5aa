import {
  CODE_LENGTH,
  displayNameLengthRange,
  teamNameLengthRange,
  type CodeIssue,
  type DailyMinMinutesIssue,
  type EmailIssue,
  type NameIssue,
} from '@rules/input';
import { dailyMinMinutesRange } from '@rules/minimum';

export const emailErrors: Record<EmailIssue, string> = {
  empty: 'Enter your e-mail address',
  tooLong: 'That address is too long',
  unsupportedCharacter: 'Use an address without accents or letters beyond A–Z',
  invalidFormat: 'Enter an address like name@example.com',
};

function createNameErrors(
  emptyMessage: string,
  lengthRange: { min: number; max: number },
): Record<NameIssue, string> {
  return {
    empty: emptyMessage,
    tooShort: `Use at least ${lengthRange.min} characters`,
    tooLong: `Use ${lengthRange.max} characters or fewer`,
    controlCharacter: 'Remove tabs, line breaks and other control characters',
  };
}

export const displayNameErrors = createNameErrors('Enter your name', displayNameLengthRange);
export const teamNameErrors = createNameErrors('Give your team a name', teamNameLengthRange);

export const codeErrors: Record<CodeIssue, string> = {
  empty: `Enter the ${CODE_LENGTH}-digit code`,
  notDigits: 'The code has digits only',
  wrongLength: `The code has ${CODE_LENGTH} digits`,
};

export const dailyMinMinutesErrors: Record<DailyMinMinutesIssue, string> = {
  empty: 'Enter the minutes a day',
  notWholeNumber: 'Use a whole number of minutes',
  tooSmall: `Choose at least ${dailyMinMinutesRange.min} minutes`,
  tooLarge: `Choose ${dailyMinMinutesRange.max} minutes or fewer`,
};

import { dailyMinMinutesRange } from './minimum';

/** The normalised value of typed text, or the cause of its rejection. */
export type InputResult<Value, Issue extends string> =
  { isValid: true; value: Value } | { isValid: false; issue: Issue };

export type EmailIssue = 'empty' | 'tooLong' | 'unsupportedCharacter' | 'invalidFormat';
export type NameIssue = 'empty' | 'tooShort' | 'tooLong' | 'controlCharacter';
export type CodeIssue = 'empty' | 'notDigits' | 'wrongLength';
export type DailyMinMinutesIssue = 'empty' | 'notWholeNumber' | 'tooSmall' | 'tooLarge';
type ReminderTimeIssue = 'invalidFormat';

/** In code points. */
export const displayNameLengthRange = { min: 1, max: 24 };
/** In code points. */
export const teamNameLengthRange = { min: 2, max: 30 };
/** The number of digits in a sign-in code and in an invite code. */
export const CODE_LENGTH = 6;

// RFC 5321 limits a path to 256 octets, including two angle brackets.
const MAX_EMAIL_LENGTH = 254;
const EMAIL_PATTERN =
  /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([a-z\d]+(-+[a-z\d]+)*\.)+[a-z][a-z\d-]*[a-z\d]$/;
const NON_ASCII_PATTERN = /[^ -~]/;

// Controls, line separators and direction overrides. Joiners stay: emoji and Persian need them.
const CONTROL_CHARACTER_PATTERN = /[\p{Cc}\u2028\u2029\u202d\u202e]/u;
const LONE_SURROGATE_PATTERN = /^[\ud800-\udfff]$/;
// Zero-width and direction marks, which copying from a message often adds.
const INVISIBLE_PATTERN = /\p{Default_Ignorable_Code_Point}/gu;

// The zeros of Arabic-Indic, Persian, Devanagari, Bengali, Thai and Burmese number pads.
const zeroCodePoints = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040];

function acceptValue<Value>(value: Value): InputResult<Value, never> {
  return { isValid: true, value };
}

function rejectValue<Issue extends string>(issue: Issue): InputResult<never, Issue> {
  return { isValid: false, issue };
}

/** Converts full-width forms to ASCII, and drops invisible characters and outer spaces. */
function normalizeText(text: string): string {
  return text.normalize('NFKC').replace(INVISIBLE_PATTERN, '').trim();
}

function normalizeDigits(text: string): string {
  return normalizeText(text).replace(/\D/g, (character) => {
    const codePoint = character.charCodeAt(0);
    const zero = zeroCodePoints.find((start) => start <= codePoint && codePoint <= start + 9);
    return zero === undefined ? character : String(codePoint - zero);
  });
}

function parseName(
  text: string,
  lengthRange: { min: number; max: number },
): InputResult<string, NameIssue> {
  const name = text.trim();
  const codePoints = Array.from(name);
  const hasLoneSurrogate = codePoints.some((codePoint) => LONE_SURROGATE_PATTERN.test(codePoint));
  if (hasLoneSurrogate || CONTROL_CHARACTER_PATTERN.test(name))
    return rejectValue('controlCharacter');
  if (normalizeText(name) === '') return rejectValue('empty');
  if (codePoints.length < lengthRange.min) return rejectValue('tooShort');
  if (codePoints.length > lengthRange.max) return rejectValue('tooLong');
  return acceptValue(name);
}

export function parseDisplayName(text: string): InputResult<string, NameIssue> {
  return parseName(text, displayNameLengthRange);
}

export function parseTeamName(text: string): InputResult<string, NameIssue> {
  return parseName(text, teamNameLengthRange);
}

export function parseEmail(text: string): InputResult<string, EmailIssue> {
  const email = normalizeText(text).toLowerCase();
  if (email === '') return rejectValue('empty');
  if (email.length > MAX_EMAIL_LENGTH) return rejectValue('tooLong');
  if (NON_ASCII_PATTERN.test(email)) return rejectValue('unsupportedCharacter');
  return EMAIL_PATTERN.test(email) ? acceptValue(email) : rejectValue('invalidFormat');
}

/** Returns a partly typed or pasted code with ASCII digits, and without spaces and hyphens. */
export function normalizeCode(text: string): string {
  return normalizeDigits(text).replace(/[\s\u2010-\u2015\u2212-]/g, '');
}

/** Parses a sign-in code or an invite code. The value is a string, to keep leading zeros. */
export function parseCode(text: string): InputResult<string, CodeIssue> {
  const code = normalizeCode(text);
  if (code === '') return rejectValue('empty');
  if (/\D/.test(code)) return rejectValue('notDigits');
  return code.length === CODE_LENGTH ? acceptValue(code) : rejectValue('wrongLength');
}

export function parseDailyMinMinutes(text: string): InputResult<number, DailyMinMinutesIssue> {
  const digits = normalizeDigits(text);
  if (digits === '') return rejectValue('empty');
  if (/\D/.test(digits)) return rejectValue('notWholeNumber');
  const minutes = Number(digits);
  if (minutes < dailyMinMinutesRange.min) return rejectValue('tooSmall');
  return minutes > dailyMinMinutesRange.max ? rejectValue('tooLarge') : acceptValue(minutes);
}

/** Parses a 24-hour time such as "7:30" to "HH:mm". */
export function parseReminderTime(text: string): InputResult<string, ReminderTimeIssue> {
  const time = normalizeDigits(text);
  const isTime = /^([01]?\d|2[0-3]):[0-5]\d$/.test(time);
  return isTime ? acceptValue(time.padStart('HH:mm'.length, '0')) : rejectValue('invalidFormat');
}

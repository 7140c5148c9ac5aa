import { z } from 'zod';

import { parseCode, type InputResult } from '../rules/input';
import { countDaysBetween, isTimeZone } from '../rules/localDate';
import { tiers } from '../rules/tiers';

// A year with a leap day. It bounds the size of a list that is not paged.
const MAX_DATE_RANGE_DAYS = 366;

// zod accepts the years 0000 to 9999, whose ends PostgreSQL or date arithmetic cannot represent.
const hasSupportedYear = (text: string) => text >= '1970' && text < '3000';
const unsupportedYear = { error: 'Expected a year from 1970 to 2999', abort: true };

/** Returns a schema that normalises and validates a string with a rule that the app's forms share. */
export function createInputSchema(
  parseInput: (text: string) => InputResult<string, string>,
): z.ZodType<string, string> {
  return z.string().transform((text, context) => {
    const result = parseInput(text);
    if (result.isValid) return result.value;
    context.addIssue({ code: 'custom', message: `Invalid input: ${result.issue}` });
    return z.NEVER;
  });
}

export const idSchema = z.uuid().toLowerCase();

export const localDateSchema = z.iso
  .date({ abort: true })
  .refine(hasSupportedYear, unsupportedYear);

export const dateTimeSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine(hasSupportedYear, unsupportedYear);

export const timeZoneSchema = z
  .string()
  .refine(isTimeZone, 'Expected an IANA time zone')
  .describe('An IANA time zone, such as "Europe/Berlin".');

export const codeSchema = createInputSchema(parseCode).describe(
  'Six digits. Spaces and hyphens are ignored.',
);

export const tierSchema = z.enum(tiers).meta({ id: 'Tier' });

export const dateRangeSchema = z
  .object({ startDate: localDateSchema, endDate: localDateSchema })
  .refine(
    ({ startDate, endDate }) =>
      startDate <= endDate && countDaysBetween(startDate, endDate) < MAX_DATE_RANGE_DAYS,
    {
      path: ['endDate'],
      error: `Expected startDate to endDate to span 1 to ${MAX_DATE_RANGE_DAYS} days`,
    },
  );

export type DateRange = z.infer<typeof dateRangeSchema>;

import { z } from 'zod';
import { LIMITS } from './limits';

/** A calendar day, as 2027-01-07. */
export type Day = string;
/** A moment in UTC, as `Date.toISOString` writes it, so that instants sort as text. */
export type Instant = string;

const inKnownYears = (text: string): boolean => text >= '1900' && text < '2200';
const YEARS_MESSAGE = 'Use a date between 1900 and 2199.';

export const idSchema = z.string().regex(/^[\w-]{1,80}$/, 'That id is not valid.');

export const daySchema = z.iso.date('Choose a real date.').refine(inKnownYears, YEARS_MESSAGE);

export const instantSchema = z.iso
  .datetime({ offset: true, error: 'Choose a real date and time.' })
  .transform((text) => new Date(text).toISOString())
  .refine(inKnownYears, YEARS_MESSAGE);

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

export function optionalText(maxCharacters: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxCharacters, `Use at most ${maxCharacters} characters.`)
    .refine((text) => !UNSTORABLE.test(text), 'This has a character that can’t be saved.');
}

export function requiredText(maxCharacters: number, whenEmpty: string): z.ZodString {
  return optionalText(maxCharacters).min(1, whenEmpty);
}

export const noteSchema = optionalText(LIMITS.noteCharacters);

export function wholeNumber(min: number, max: number): z.ZodInt {
  const message = `Enter a whole number from ${min} to ${max}.`;
  return z.int(message).min(min, message).max(max, message);
}

export const amountMgSchema = z
  .number('Enter an amount.')
  .positive('The amount must be more than zero.')
  .max(LIMITS.maxDoseMg, `The amount can be at most ${LIMITS.maxDoseMg} mg.`);

export const timeOfDaySchema = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Choose a time of day.');

export function hasDistinctIds(items: { id: string }[]): boolean {
  return new Set(items.map((item) => item.id)).size === items.length;
}

import { z } from 'zod';
import { MAX_YEN, TAX_RATES } from '../money';
import { normalizeDay, normalizeText, normalizeTime, parseNumber } from '../normalize';
import { toProblemKey } from './problems';

z.config({ customError: toProblemKey });

type Normalized<Schema extends z.ZodType, Input> = z.ZodType<z.output<Schema>, Input>;

/** Runs `normalize` on string input before `schema`, so form, import and API accept the same formats. */
export function normalizeInput<Schema extends z.ZodType>(
  normalize: (input: string) => unknown,
  schema: Schema,
): Normalized<Schema, z.input<Schema> | string> {
  return z.preprocess(
    (value: z.input<Schema> | string) => (typeof value === 'string' ? normalize(value) : value),
    schema,
  );
}

/** An optional field, which is null when it is left out or left blank. */
export function allowBlank<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodDefault<z.ZodType<z.output<Schema> | null, z.input<Schema> | string | null>> {
  return normalizeInput((input) => (input.trim() === '' ? null : input), schema.nullable()).default(null);
}

// PostgreSQL stores neither NUL nor half a surrogate pair, and no document can print a control code.
const UNPRINTABLE = /[^\t\n\r\x20-\x7e\xa0-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/u;

function printableText(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine((value) => !UNPRINTABLE.test(value), 'unprintable');
}

export const text = (maxLength: number): z.ZodString => printableText(maxLength).min(1);
export const optionalText = (maxLength: number): z.ZodDefault<z.ZodString> =>
  printableText(maxLength).default('');

type NumberField = z.ZodType<number, number | string>;

function numberField(schema: z.ZodNumber): NumberField {
  return normalizeInput((input) => (input.trim() === '' ? undefined : parseNumber(input)), schema);
}

export function wholeNumber(min: number, max: number): NumberField {
  return numberField(z.number().min(min, { abort: true }).max(max, { abort: true }).int());
}

export function decimal(min: number, max: number, decimalPlaces: number): NumberField {
  const isWithinPrecision = (value: number): boolean => Number(value.toFixed(decimalPlaces)) === value;
  return numberField(z.number().min(min).max(max).refine(isWithinPrecision, `too_precise:${decimalPlaces}`));
}

export const yen = wholeNumber(0, MAX_YEN);
export const positiveYen = wholeNumber(1, MAX_YEN);
export const signedYen = wholeNumber(-MAX_YEN, MAX_YEN);
export const taxRate = z.literal(TAX_RATES);

export const id = z.guid().toLowerCase();
export const email = normalizeInput((input) => normalizeText(input).toLowerCase(), z.email().max(254));

const isInRange = (value: string): boolean => value >= '1900' && value < '2101';

export const day = normalizeInput(normalizeDay, z.iso.date().refine(isInRange, 'not_date'));
export const time = normalizeInput(
  normalizeTime,
  z
    .string()
    .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'not_time')
    .meta({ examples: ['08:30'] }),
);
/** Accepts any UTC offset and outputs UTC, so timestamps compare as strings. */
export const instant = z.iso
  .datetime({ offset: true, abort: true })
  .refine((value) => value >= '1970' && value < '2100', { error: 'not_date', abort: true })
  .overwrite((value) => new Date(value).toISOString());
export const month = z
  .string()
  .regex(/^(19|20)\d\d-(0[1-9]|1[0-2])$/, 'not_date')
  .meta({ examples: ['2027-01'] });

/** A boolean in a query string. */
export const queryBoolean = z.union([z.boolean(), z.stringbool()]);

/** `refine` options for a cross-field rule: reports `problem` on `field`, once every field is valid. */
export function reportOnField(field: string, problem: string): z.core.$ZodCustomParams {
  return { path: [field], error: problem, when: ({ issues }) => issues.length === 0 };
}

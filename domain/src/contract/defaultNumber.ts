import type { z } from 'zod';
import { normalizeInput } from './fields';

type NumberField = z.ZodType<number, number | string>;

/** A number that is `fallback` when it is left out or left blank. */
export function defaultNumber(field: NumberField, fallback: number): z.ZodDefault<NumberField> {
  return normalizeInput((input) => input.trim() || fallback, field).default(fallback);
}

import { z } from 'zod';
import { normalizeInput } from '../contract/fields';
import { normalizeText } from '../normalize';

export const registrationNumber = normalizeInput(
  (input) => normalizeText(input).replace(/[\s-]/g, '').toUpperCase(),
  z
    .string()
    .regex(/^T\d{13}$/, 'not_registration_number')
    .meta({ examples: ['T7123456789012'] }),
);

/** The formula is official for corporations only, so a mismatch warns and never refuses. */
export function hasValidCheckDigit(number: string): boolean {
  const [check, ...digits] = Array.from(number.slice(1), Number);
  const weighted = digits.reduce((total, digit, index) => total + digit * (index % 2 === 0 ? 2 : 1), 0);
  return check === 9 - (weighted % 9);
}

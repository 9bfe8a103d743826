import { hasValidCheckDigit } from '../invoicing/registrationNumber';

// After its label the T may be misread or lost. Elsewhere it is required, because JAN codes have 13 digits too.
const REGISTRATION_NUMBER = /(?:T|(?:登|事業者)\D{0,8}[17]?)(\d{13})(?!\d)/;
const PHONE_NUMBER = /(?<![\d-])0\d{1,3}[-(]\d{2,4}[-)]\d{4}(?![\d-])/;

export function extractRegistrationNumber(rows: string[]): string | undefined {
  return rows
    .flatMap((row) => [row.replace(/[ -]/g, ''), row.replace(/[\s-]/g, '')])
    .flatMap((row) => REGISTRATION_NUMBER.exec(row)?.[1] ?? [])
    .map((digits) => `T${digits}`)
    .find(hasValidCheckDigit);
}

/** Digits only. It identifies a shop that prints no registration number. */
export function extractPhoneNumber(rows: string[]): string | undefined {
  return PHONE_NUMBER.exec(rows.join('\n').replaceAll(' ', ''))?.[0].replace(/\D/g, '');
}

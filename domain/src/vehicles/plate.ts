import { normalizeText } from '../normalize';

const PLATE = /^([^\dA-Z]{1,5})(\d[\dA-Z]{0,2})([ぁ-んA-Z])([・.\d-]{1,5})$/;

/** Spells a Japanese number plate as `品川 480 り 12-34`. Any other shape is kept as typed. */
export function normalizePlate(input: string): string {
  const [, area, kind, kana, serial] =
    PLATE.exec(normalizeText(input).replace(/\s/g, '').toUpperCase()) ?? [];
  const digits = serial?.replace(/\D/g, '');
  if (!digits || digits.length > 4) return input.trim();
  const number = digits.length === 4 ? `${digits.slice(0, 2)}-${digits.slice(2)}` : digits.padStart(4, '・');
  return `${area} ${kind} ${kana} ${number}`;
}

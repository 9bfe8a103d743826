import { REIWA_OFFSET } from './dates';

const KATAKANA_OFFSET = 0x60;

/** Applies NFKC, maps every dash variant to `-`, and trims. */
export function normalizeText(input: string): string {
  return input
    .normalize('NFKC')
    .replace(/[\u2010-\u2015\u2212\u30fc]/g, '-')
    .trim();
}

export function convertToKatakana(input: string): string {
  return input.replace(/[ぁ-ゖ]/g, (hiragana) =>
    String.fromCharCode(hiragana.charCodeAt(0) + KATAKANA_OFFSET),
  );
}

/** Parses `１２，０００円` or `▲500`. Anything else, such as the ambiguous `1,5`, is NaN. */
export function parseNumber(input: string): number {
  const digits = normalizeText(input)
    .replace(/[¥\\円\s]/g, '')
    .replace(/^[▲△]/, '-');
  const isNumber = /^[-+]?((\d+|\d{1,3}(,\d{3})+)(\.\d*)?|\.\d+)$/.test(digits);
  return isNumber ? Number(digits.replaceAll(',', '')) : NaN;
}

/** Converts `2027/1/7`, `20270107` or `令和9年1月7日` to `2027-01-07`. Returns other input unchanged. */
export function normalizeDay(input: string): string {
  const western = normalizeText(input)
    .replace(/\s/g, '')
    .replace(/^(?:令和|R)(元|\d{1,2})/i, (_, year: string) => String(REIWA_OFFSET + (Number(year) || 1)));
  const parts =
    /^(\d{4})[-/.年](\d{1,2})[-/.月](\d{1,2})日?$/.exec(western) ?? /^(\d{4})(\d\d)(\d\d)$/.exec(western);
  if (!parts) return input;
  return parts
    .slice(1)
    .map((part) => part.padStart(2, '0'))
    .join('-');
}

/** Converts `830`, `8:30` or `８時３０分` to `08:30`. Returns other input unchanged. */
export function normalizeTime(input: string): string {
  const [, hours, minutes = '00'] = /^(\d{1,2}?)[:時]?(\d\d)?分?$/.exec(normalizeText(input)) ?? [];
  return hours ? `${hours.padStart(2, '0')}:${minutes}` : input;
}

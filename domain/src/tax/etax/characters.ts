// The Unicode blocks of e-Tax's text type, without line breaks, tabs and half-width katakana.
const UNSUPPORTED_RUN =
  /[^\x20-\x7e\xa0-\xff\u0370-\u04ff\u2000-\u206f\u2150-\u22ff\u2460-\u257f\u25a0-\u25ff\u3000-\u30ff\u3200-\u33ff\u4e00-\u9fff\uf900-\ufaff\uff00-\uff65\uffa0-\uffef]+/gu;

/** The conventional stand-in (げた記号) for a character that cannot be written. */
const REPLACEMENT_CHARACTER = '〓';

export const isEtaxText = (text: string): boolean => text.search(UNSUPPORTED_RUN) === -1;

/** Makes only lossless changes: one line, no variation selectors, and full-width katakana. */
export function normalizeEtaxText(text: string): string {
  return text
    .replace(/[\t\r\n]+/g, ' ')
    .replace(/[\ufe00-\ufe0f]|[\u{e0100}-\u{e01ef}]/gu, '')
    .replace(UNSUPPORTED_RUN, (run) => run.normalize('NFKC'));
}

/** Fits any text into an e-Tax field. `&` becomes full-width, so that no text can read as an XML entity. */
export function toEtaxText(text: string, maxLength: number): string {
  return normalizeEtaxText(text)
    .replaceAll('𠮷', '吉')
    .replaceAll('&', '＆')
    .replace(UNSUPPORTED_RUN, REPLACEMENT_CHARACTER)
    .slice(0, maxLength);
}

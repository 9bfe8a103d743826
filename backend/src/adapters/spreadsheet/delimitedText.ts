import { HEADER_SEARCH_ROW_COUNT, MAX_IMPORT_ROWS } from '@hakobicho/domain/contract/imports/imports';
import Encoding from 'encoding-japanese';
import { AppError } from '../../core/errors';

/** In order of preference, since commas also occur inside cells. */
const SEPARATORS = ['\t', ';', ',', '|'];
/** Bounds memory before parsing, and leaves room for cells with line breaks. */
const MAX_LINE_COUNT = 10 * MAX_IMPORT_ROWS;
/** Many web systems export an HTML or XML table under the name .xls. */
const MARKUP = /^\s*<(\?xml|!doctype|html|meta|table)/i;

function decodeText(file: Uint8Array): string {
  const from = Encoding.detect(file, ['UTF16', 'UTF8', 'SJIS']);
  const text = from && Encoding.convert(file, { from, to: 'UNICODE', type: 'string' });
  if (text === false || text.includes('\0') || text.startsWith('%PDF')) throw new Error('file is not text');
  return text.replace(/^\ufeff/, '');
}

/**
 * Adds Excel's `sep=` line, naming the separator that the most lines contain. Without it, xlsx splits
 * `1,200,000` in a tab-separated file, and parses a file whose title starts with `<` as XML.
 */
function declareSeparator(text: string): string {
  if (text.startsWith('sep=') || MARKUP.test(text)) return text;
  const lines = text.split(/[\r\n]+/, HEADER_SEARCH_ROW_COUNT);
  const lineCounts = SEPARATORS.map((separator) => lines.filter((line) => line.includes(separator)).length);
  return `sep=${SEPARATORS[lineCounts.indexOf(Math.max(...lineCounts))]}\r\n${text}`;
}

/** xlsx would read everything after such a quote as one cell. */
function hasUnclosedQuote(text: string): boolean {
  const quoteCount = text.length - text.replaceAll('"', '').length;
  return quoteCount % 2 === 1 && /^[\t;,|\r\n]?$/.test(text.charAt(text.lastIndexOf('"') - 1));
}

/** Returns the text of `file` in the form that xlsx parses correctly. */
export function prepareText(file: Uint8Array): string {
  const text = decodeText(file);
  if ((text.match(/[^\s,;].*/g)?.length ?? 0) > MAX_LINE_COUNT) {
    throw new AppError('import_too_large', `file has more than ${MAX_LINE_COUNT} non-empty lines`);
  }
  if (hasUnclosedQuote(text))
    throw new AppError('import_unclosed_quote', 'file has a quoted cell that never ends');
  return declareSeparator(text);
}

import type { FileReply } from '@hakobicho/domain/contract/route';
import { stringify } from 'csv-stringify/sync';

type CsvRow = (string | number | null)[];

/** Japanese Excel reads UTF-8 only with a BOM. */
const BYTE_ORDER_MARK = Buffer.from('\uFEFF');

/** Pass numbers as numbers: a string that starts like a formula, `-500` included, gets a leading quote. */
export function encodeCsvRows(rows: CsvRow[]): Uint8Array {
  return Buffer.from(
    stringify(rows, { record_delimiter: 'windows', escape_formulas: true, quoted_match: /[\r\n]/ }),
  );
}

/** `parts` come from `encodeCsvRows`. */
export function joinCsvParts(name: string, parts: Uint8Array[]): FileReply {
  const bytes = Buffer.concat([BYTE_ORDER_MARK, ...parts]);
  return { name: `${name}.csv`, contentType: 'text/csv; charset=utf-8', bytes };
}

export function toCsvFile(name: string, rows: CsvRow[]): FileReply {
  return joinCsvParts(name, [encodeCsvRows(rows)]);
}

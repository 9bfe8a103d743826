import type { FileReply } from '@hakobicho/domain/contract/route';
import { stringify } from 'csv-stringify/sync';

/** Pass numbers as numbers: a string that starts like a formula, `-500` included, gets a leading quote. */
export function toCsvFile(name: string, rows: (string | number | null)[][]): FileReply {
  // Japanese Excel reads UTF-8 only with a BOM.
  const csv = stringify(rows, {
    bom: true,
    record_delimiter: 'windows',
    escape_formulas: true,
    quoted_match: /[\r\n]/,
  });
  return { name: `${name}.csv`, contentType: 'text/csv; charset=utf-8', bytes: Buffer.from(csv) };
}

import type { FileReply } from '@hakobicho/domain/contract/route';
import { stringify } from 'csv-stringify/sync';
import iconv from 'iconv-lite';

/** 弥生 reads only CP932 with CRLF line ends. A character outside CP932 becomes `?`. */
export function toYayoiFile(name: string, rows: (string | number)[][]): FileReply {
  const csv = stringify(rows, { record_delimiter: 'windows', escape_formulas: true });
  return {
    name: `${name}.csv`,
    contentType: 'text/csv; charset=Shift_JIS',
    bytes: iconv.encode(csv, 'cp932'),
  };
}

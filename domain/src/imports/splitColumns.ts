import type { SheetRow } from '../contract/imports/imports';
import { toHeaderKey } from './headers';

interface SplitColumn {
  /** The header of the joined column. */
  header: string;
  /** Matches the header keys of adjacent columns. */
  partPatterns: RegExp[];
  separator: string;
}

const SPLIT_COLUMNS: SplitColumn[] = [
  { header: '氏名', partPatterns: [/^(姓|氏|苗字|名字)$/, /^(名|名前)$/], separator: ' ' },
  { header: '日付', partPatterns: [/^年$/, /^月$/, /^日$/], separator: '/' },
  { header: '住所', partPatterns: [/^住所1?$/, /^(住所2|建物名?|ビル名)$/], separator: ' ' },
  {
    header: '車両番号',
    partPatterns: [/^(地域名?|地名|運輸支局)$/, /^分類(番号)?$/, /^(ひらがな|かな)$/, /^(一連)?(指定)?番号$/],
    separator: ' ',
  },
];

function joinColumn(rows: SheetRow[], headerRow: number, column: SplitColumn): SheetRow[] {
  const keys = rows.find(({ rowNumber }) => rowNumber === headerRow)?.cells.map(toHeaderKey) ?? [];
  const start = keys.findIndex((_, index) =>
    column.partPatterns.every((pattern, offset) => pattern.test(keys[index + offset] ?? '')),
  );
  if (start < 0) return rows;
  const end = start + column.partPatterns.length;

  return rows.map(({ rowNumber, cells }) => {
    if (rowNumber < headerRow) return { rowNumber, cells };
    const parts = cells.slice(start, cells.slice(0, end).findLastIndex(Boolean) + 1);
    // A header may be repeated on every printed page.
    const isHeader = parts.map(toHeaderKey).join() === keys.slice(start, end).join();
    const joinedCell = isHeader ? column.header : parts.join(column.separator);
    // The other parts are blanked instead of removed, so that every column keeps its letter.
    return { rowNumber, cells: [...cells].fill('', start, end).fill(joinedCell, start, start + 1) };
  });
}

/** Joins a value that is spread over adjacent columns, such as 姓 and 名, into the first of them. */
export function joinSplitColumns(rows: SheetRow[], headerRow: number): SheetRow[] {
  return SPLIT_COLUMNS.reduce((joinedRows, column) => joinColumn(joinedRows, headerRow, column), rows);
}

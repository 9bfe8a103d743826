import { addDays } from '@hakobicho/domain/dates';
import * as xlsx from 'xlsx';

type Row = (string | number | xlsx.CellObject)[];

/** Writes an Excel file with one sheet per entry of `sheets`. */
export function buildWorkbook(sheets: Record<string, Row[]>, bookType: xlsx.BookType = 'xlsx'): Buffer {
  const workbook = xlsx.utils.book_new();
  for (const [name, rows] of Object.entries(sheets))
    xlsx.utils.book_append_sheet(workbook, xlsx.utils.aoa_to_sheet(rows), name);
  return xlsx.write(workbook, { type: 'buffer', bookType, compression: true }) as Buffer;
}

/** A header and `rowCount` distinct expenses, spread over 2026. */
export function buildExpenseRows(rowCount: number): Row[] {
  const rows = Array.from({ length: rowCount }, (_, index) => [
    addDays('2026-01-01', index % 365),
    `みなと石油 ${index % 40}号店`,
    1000 + index,
    '燃料費',
    `伝票 ${index + 1}`,
  ]);
  return [['日付', '支払先', '金額', '科目', '摘要'], ...rows];
}

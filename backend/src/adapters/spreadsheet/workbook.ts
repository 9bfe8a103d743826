import {
  HEADER_SEARCH_ROW_COUNT,
  MAX_IMPORT_COLUMNS,
  MAX_IMPORT_ROWS,
  type SheetRow,
} from '@hakobicho/domain/contract/imports/imports';
import type { Sheet } from '@hakobicho/domain/imports/layout';
import { unzipSync, zipSync } from 'fflate';
import * as xlsx from 'xlsx';
import { AppError } from '../../core/errors';
import { prepareText } from './delimitedText';

const MAX_UNZIPPED_BYTES = 40 * 1024 * 1024;
const MAX_SHEET_COUNT = 100;
/** Longer than any field, so that a shortened cell still fails validation. */
const MAX_CELL_LENGTH = 1000;
/** Exports write `="0123"` to keep a leading zero. */
const FORCED_TEXT = /^="(.*)"$/;
const ZIP_SIGNATURE = '504b0304';
const XLS_SIGNATURE = 'd0cf11e0';

// Without `raw`, `09012345678` loses its zero and `1-2` becomes a date.
const READ_OPTIONS: xlsx.ParsingOptions = {
  raw: true,
  dense: true,
  cellNF: true,
  cellText: false,
  cellHTML: false,
  cellFormula: false,
};

interface NumberFormats {
  is_date(format: string): boolean;
  format(format: string, value: number, options: { date1904?: boolean }): string;
}
const numberFormats = xlsx.SSF as NumberFormats;

const createLimitError = (limit: string): AppError =>
  new AppError('import_too_large', `file has more than ${limit}`);

/** Unpacks within a size limit, which xlsx lacks. fflate writes no more than an entry's declared size. */
function decompressArchive(file: Uint8Array): Uint8Array {
  let unzippedBytes = 0;
  const entries = unzipSync(file, {
    filter({ size, originalSize }) {
      unzippedBytes += Math.max(size, originalSize);
      if (unzippedBytes > MAX_UNZIPPED_BYTES) throw createLimitError(`${MAX_UNZIPPED_BYTES} bytes unzipped`);
      return true;
    },
  });
  return zipSync(entries, { level: 0 });
}

function parseWorkbook(file: Uint8Array): xlsx.WorkBook {
  const signature = Buffer.from(file.subarray(0, 4)).toString('hex');
  if (signature === ZIP_SIGNATURE) return xlsx.read(Buffer.from(decompressArchive(file)), READ_OPTIONS);
  if (signature === XLS_SIGNATURE) return xlsx.read(Buffer.from(file), READ_OPTIONS);
  return xlsx.read(prepareText(file), { ...READ_OPTIONS, type: 'string' });
}

const toSingleLine = (text: string): string =>
  text
    .trim()
    .replace(FORCED_TEXT, '$1')
    .slice(0, MAX_CELL_LENGTH)
    .replace(/[\r\n\t\xa0]+/g, ' ');

/** Uses the stored value, since the displayed text may be rounded or lack the year. */
function formatCell(cell: xlsx.CellObject | undefined, date1904: boolean | undefined): string {
  if (cell?.t === 'e') return xlsx.utils.format_cell(cell);
  if (typeof cell?.v !== 'number') return toSingleLine(String(cell?.v ?? ''));
  const isDate = typeof cell.z === 'string' && numberFormats.is_date(cell.z);
  // Excel shows 15 digits, which hides the error in a result such as 1100.0000000000002.
  return isDate
    ? numberFormats.format('yyyy-mm-dd', cell.v, { date1904 })
    : String(Number(cell.v.toPrecision(15)));
}

function readRows(sheet: xlsx.WorkSheet | undefined, date1904: boolean | undefined): SheetRow[] {
  const rows: SheetRow[] = [];
  sheet?.['!data']?.forEach((row, rowIndex) => {
    const cells = Array.from(row, (cell) => formatCell(cell, date1904));
    const columnCount = cells.findLastIndex(Boolean) + 1;
    if (columnCount > MAX_IMPORT_COLUMNS) throw createLimitError(`${MAX_IMPORT_COLUMNS} columns`);
    if (columnCount > 0) rows.push({ rowNumber: rowIndex + 1, cells: cells.slice(0, columnCount) });
    if (rows.length > MAX_IMPORT_ROWS + HEADER_SEARCH_ROW_COUNT)
      throw createLimitError(`${MAX_IMPORT_ROWS} rows`);
  });
  return rows;
}

/** Reads the visible, non-empty sheets of an .xlsx, .xls or delimited text file, whatever its extension. */
export function readSheets(file: Uint8Array): Sheet[] {
  if (file.length === 0) return [];
  const { SheetNames, Sheets, Workbook } = parseWorkbook(file);
  if (SheetNames.length > MAX_SHEET_COUNT) throw createLimitError(`${MAX_SHEET_COUNT} sheets`);
  return SheetNames.filter((_, index) => !Workbook?.Sheets?.[index]?.Hidden)
    .map((name) => ({ name, rows: readRows(Sheets[name], Workbook?.WBProps?.date1904) }))
    .filter(({ rows }) => rows.length > 0);
}

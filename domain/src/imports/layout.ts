import { day, email } from '../contract/fields';
import { HEADER_SEARCH_ROW_COUNT, type LayoutQuery, type SheetRow } from '../contract/imports/imports';
import { parseNumber } from '../normalize';
import { normalizePlate } from '../vehicles/plate';
import { type ColumnMapping, getImportFields, type ImportField, type ImportKind } from './fields';
import { matchHeaders } from './headers';
import { joinSplitColumns } from './splitColumns';

/** `rows` holds only the rows that have a value. */
export interface Sheet {
  name: string;
  rows: SheetRow[];
}

export interface Table {
  sheetIndex: number;
  headerRow: number;
  mapping: ColumnMapping;
  /** Every row of the sheet, with split columns joined and ditto marks resolved. */
  rows: SheetRow[];
  dataRows: SheetRow[];
}

const TOTAL_LABEL = /^(\S{0,4}[合小]計|総?計|(grand|sub)?totals?|sum):?$/i;
const FOOTNOTE = /^(※|#|`|\*|\/\/|注[:：)）]|以上$)/;
const DITTO_MARK = /^(〃|同上|々)$/;
const ROW_NUMBER_HEADER = /^(no\.?|#|連番|項番)$/i;
const UNIT = /^([(（[].{0,10}[)）\]]|円|km|-)$/i;

const isEmail = (cell: string): boolean => email.safeParse(cell).success;
const isDay = (cell: string): boolean => day.safeParse(cell).success;
const isPlate = (cell: string): boolean => /^\S+ \d\S* [ぁ-ん] [\d・-]+$/.test(normalizePlate(cell));
const isValue = (cell: string): boolean =>
  !Number.isNaN(parseNumber(cell)) || [isEmail, isDay, isPlate].some((test) => test(cell));

/** Fields that can be recognized by their cells when no header names them. */
const CONTENT_TESTS: Partial<Record<ImportField, (cell: string) => boolean>> = {
  email: isEmail,
  plate: isPlate,
  date: isDay,
  workDate: isDay,
};

const countCells = ({ cells }: SheetRow): number => cells.filter(Boolean).length;

/** The row that names the most fields. Without one, the first full row, unless it holds data. */
function findHeader(kind: ImportKind, sheet: Sheet): { rowNumber: number; matchCount: number } {
  const rows = sheet.rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const maxCellCount = Math.max(...rows.map(countCells));
  // A title such as 取引先一覧 has one cell, and may name a field too.
  const candidates = rows.filter((row) => countCells(row) >= Math.min(2, maxCellCount));
  const [best] = candidates
    .map(({ rowNumber, cells }) => ({
      rowNumber,
      cells,
      matchCount: Object.keys(matchHeaders(kind, cells)).length,
    }))
    .filter(({ cells, matchCount }) => matchCount > cells.filter(isValue).length)
    .sort((first, second) => second.matchCount - first.matchCount);
  if (best) return best;
  const firstFullRow = candidates.find((row) => countCells(row) > maxCellCount / 2);
  return {
    rowNumber: !firstFullRow || firstFullRow.cells.some(isValue) ? 0 : firstFullRow.rowNumber,
    matchCount: 0,
  };
}

function resolveDittoMarks(rows: SheetRow[]): SheetRow[] {
  const resolvedRows: SheetRow[] = [];
  for (const { rowNumber, cells } of rows) {
    const previousCells = resolvedRows.at(-1)?.cells ?? [];
    resolvedRows.push({
      rowNumber,
      cells: cells.map((cell, index) => (DITTO_MARK.test(cell) ? (previousCells[index] ?? '') : cell)),
    });
  }
  return resolvedRows;
}

/** Drops the rows at the end of a form that were numbered in advance and never filled in. */
function trimUnusedRows(rows: SheetRow[], [firstHeader = '']: string[]): SheetRow[] {
  if (!ROW_NUMBER_HEADER.test(firstHeader.normalize('NFKC'))) return rows;
  return rows.slice(0, rows.findLastIndex(({ cells }) => !/^\d+$/.test(cells.join())) + 1);
}

/** False for totals, a row of units, footnotes and a header that is repeated on every printed page. */
function isDataRow(row: SheetRow, headerText: string): boolean {
  const [firstCell = '', ...otherCells] = row.cells.filter(Boolean);
  if (TOTAL_LABEL.test(firstCell.replace(/\s/g, ''))) return false;
  if ([firstCell, ...otherCells].every((cell) => UNIT.test(cell))) return false;
  return !(otherCells.length === 0 && FOOTNOTE.test(firstCell)) && row.cells.join() !== headerText;
}

function suggestMapping(kind: ImportKind, headers: string[], dataRows: SheetRow[]): ColumnMapping {
  const mapping = matchHeaders(kind, headers);
  for (const field of getImportFields(kind)) {
    const isFree = (column: number): boolean => !Object.values(mapping).includes(column);
    const column =
      dataRows[0]?.cells.findIndex((cell, index) => isFree(index) && CONTENT_TESTS[field]?.(cell)) ?? -1;
    if (column >= 0) mapping[field] ??= column;
  }
  // A simple cash book names the other party only in its 摘要.
  if (mapping.note !== undefined) mapping[kind === 'incomes' ? 'payer' : 'vendor'] ??= mapping.note;
  return mapping;
}

/** Finds the table in a workbook. Returns undefined when `query.sheetIndex` names no sheet. */
export function locateTable(sheets: Sheet[], query: LayoutQuery): Table | undefined {
  const sheetHeaders = sheets.map((sheet) => findHeader(query.kind, sheet));
  const matchCounts = sheetHeaders.map(({ matchCount }) => matchCount);
  const sheetIndex = query.sheetIndex ?? matchCounts.indexOf(Math.max(...matchCounts));
  const sheet = sheets[sheetIndex];
  if (!sheet) return undefined;

  const headerRow = query.headerRow ?? sheetHeaders[sheetIndex]?.rowNumber ?? 0;
  const rows = joinSplitColumns(resolveDittoMarks(sheet.rows), headerRow);
  const headers = rows.find(({ rowNumber }) => rowNumber === headerRow)?.cells ?? [];
  const headerText = headers.join();
  const dataRows = trimUnusedRows(
    rows.filter((row) => row.rowNumber > headerRow && isDataRow(row, headerText)),
    headers,
  );
  return { sheetIndex, headerRow, rows, dataRows, mapping: suggestMapping(query.kind, headers, dataRows) };
}

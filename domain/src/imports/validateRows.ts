import type { ImportQuery, RowProblem, SheetRow } from '../contract/imports/imports';
import { type FieldProblem, toFieldProblems } from '../contract/problems';
import { type Cells, explainDateProblem, isAmbiguousNumber } from './cells';
import { type ColumnMapping, type ImportKind, isMoneyKind } from './fields';
import type { Table } from './layout';
import { type ImportedRecords, ROW_RULES } from './rowRules';

export interface CheckedRow<Record> extends SheetRow {
  /** Undefined when a cell is invalid. */
  record?: Record;
  problems: RowProblem[];
}

const PLACEHOLDER = /^([-－ー―—−]+|n\/a|null)$/i;
const NO_VALUE = /^(な[しい]|無し?|不明|未|未定|未確認|未入金)$/;
/** In other fields such a word is a value: なし as a tax rate is 0%, whereas a blank one is 10%. */
const NO_VALUE_FIELDS = [
  'email',
  'address',
  'odometerKm',
  'shakenExpiresOn',
  'insuranceExpiresOn',
  'paidDate',
  'fee',
];
const MAX_QUOTED_LENGTH = 40;
const NUMBER_FIELDS = ['odometerKm', 'gross', 'fee', 'amount', 'tax'];

export const createRowProblem = (problem: string): RowProblem => ({ field: null, problem, value: '' });

export function isImportable<Record>(row: CheckedRow<Record>): row is Required<CheckedRow<Record>> {
  return row.problems.length === 0;
}

function isBlankCell(field: string, cell: string): boolean {
  return cell === '' || PLACEHOLDER.test(cell) || (NO_VALUE_FIELDS.includes(field) && NO_VALUE.test(cell));
}

function readCells({ cells }: SheetRow, mapping: ColumnMapping): Cells<string> {
  const entries = Object.entries(mapping).map(([field, column]) => [field, cells[column] ?? ''] as const);
  return Object.fromEntries(entries.filter(([field, cell]) => !isBlankCell(field, cell)));
}

/** The import field behind a field of the record's schema. */
function toImportField(kind: ImportKind, field: string): string {
  if (field.startsWith('deductions')) return 'fee';
  return kind === 'drivers' && field === 'name' ? 'displayName' : field;
}

function toRowProblem(kind: ImportKind, cells: Cells<string>, fieldProblem: FieldProblem): RowProblem {
  const field = toImportField(kind, fieldProblem.field);
  const value = cells[field]?.slice(0, MAX_QUOTED_LENGTH) ?? '';
  if (field === 'category') return { field, value, problem: 'import_unknown_category' };
  return {
    field,
    value,
    problem: fieldProblem.problem === 'not_date' ? explainDateProblem(value) : fieldProblem.problem,
  };
}

function validateRow<Kind extends ImportKind>(
  kind: Kind,
  row: SheetRow,
  mapping: ColumnMapping,
): CheckedRow<ImportedRecords[Kind]> {
  const cells = readCells(row, mapping);
  const ambiguousField = NUMBER_FIELDS.find((field) => isAmbiguousNumber(cells[field] ?? ''));
  if (ambiguousField) {
    return {
      ...row,
      problems: [toRowProblem(kind, cells, { field: ambiguousField, problem: 'import_number_ambiguous' })],
    };
  }
  const { schema, toInput } = ROW_RULES[kind];
  const result = schema.safeParse(toInput(cells));
  if (result.success) return { ...row, record: result.data, problems: [] };
  const firstProblems = toFieldProblems(result.error).filter(
    ({ field }, index, all) => field !== all[index - 1]?.field,
  );
  return { ...row, problems: firstProblems.map((problem) => toRowProblem(kind, cells, problem)) };
}

/** Validates each row, and reports those that repeat an earlier row or one of `existingKeys`. */
export function validateRows<Kind extends ImportKind>(
  { dataRows, mapping }: Pick<Table, 'dataRows' | 'mapping'>,
  { kind, keepsRepeats }: { kind: Kind } & Pick<ImportQuery, 'keepsRepeats'>,
  existingKeys: string[],
): CheckedRow<ImportedRecords[Kind]>[] {
  const firstRowNumbers = new Map<string, number>();
  // Each stored record accounts for one row, so a file with two equal tolls and one stored adds one.
  const unmatchedCounts = new Map<string, number>();
  for (const key of existingKeys) unmatchedCounts.set(key, (unmatchedCounts.get(key) ?? 0) + 1);

  function findDuplicateProblem(record: ImportedRecords[Kind], rowNumber: number): string | undefined {
    const key = ROW_RULES[kind].getKey(record);
    // Rows whose notes differ, such as 往路 and 復路, are separate payments.
    const rowKey = 'note' in record ? `${key}\n${record.note}` : key;
    const firstRowNumber = firstRowNumbers.get(rowKey);
    if (firstRowNumber && !(keepsRepeats && isMoneyKind(kind))) return `import_repeated:${firstRowNumber}`;
    firstRowNumbers.set(rowKey, rowNumber);
    const unmatchedCount = unmatchedCounts.get(key) ?? 0;
    unmatchedCounts.set(key, unmatchedCount - 1);
    return unmatchedCount > 0 ? 'import_exists' : undefined;
  }

  return dataRows.map((dataRow) => {
    const row = validateRow(kind, dataRow, mapping);
    const problem = row.record && findDuplicateProblem(row.record, row.rowNumber);
    return problem ? { ...row, problems: [createRowProblem(problem)] } : row;
  });
}

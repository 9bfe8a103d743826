import type { ImportReport } from '../contract/imports/imports';
import { sumBy } from '../money';
import type { ImportKind } from './fields';
import { type ImportedRecords, ROW_RULES } from './rowRules';
import { type CheckedRow, isImportable } from './validateRows';

const SAMPLE_ROW_COUNT = 3;
const MAX_SUMMARY_LENGTH = 60;

export function buildReport<Kind extends ImportKind>(
  kind: Kind,
  rows: CheckedRow<ImportedRecords[Kind]>[],
): ImportReport {
  const records = rows.filter(isImportable).map(({ record }) => record);
  const { getAmount } = ROW_RULES[kind];
  return {
    validCount: records.length,
    totalAmount: getAmount ? sumBy(records, getAmount) : null,
    sampleRows: records.slice(0, SAMPLE_ROW_COUNT),
    failedRows: rows
      .filter(({ problems }) => problems.length > 0)
      .map(({ rowNumber, cells, problems }) => ({
        rowNumber,
        problems,
        summary: cells.filter(Boolean).join('・').slice(0, MAX_SUMMARY_LENGTH),
      })),
    unsentMailCount: 0,
  };
}

import {
  HEADER_SEARCH_ROW_COUNT,
  type ImportLayout,
  type ImportQuery,
  type ImportReport,
  type LayoutQuery,
  MAX_IMPORT_ROWS,
} from '@hakobicho/domain/contract/imports/imports';
import { getRequiredFields, type ImportKind, parseMapping } from '@hakobicho/domain/imports/fields';
import { locateTable, type Sheet, type Table } from '@hakobicho/domain/imports/layout';
import { buildReport } from '@hakobicho/domain/imports/report';
import type { ImportedRecords } from '@hakobicho/domain/imports/rowRules';
import {
  type CheckedRow,
  createRowProblem,
  isImportable,
  validateRows,
} from '@hakobicho/domain/imports/validateRows';
import type { BusinessContext } from '../../core/context';
import { AppError, createFieldError, createValidationError } from '../../core/errors';
import { withBusinessLock } from '../../database/scope';
import { requireFeature } from '../planGate';
import { mailInvitations } from '../team/invitationMail';
import { IMPORT_TARGETS } from './targets';

type QueryOf<Kind extends ImportKind> = Omit<ImportQuery, 'kind'> & { kind: Kind };

const MAX_SAMPLE_LENGTH = 40;

async function readTable(
  context: BusinessContext,
  file: Uint8Array,
  query: LayoutQuery,
): Promise<Table & { sheets: Sheet[] }> {
  if (query.kind === 'drivers') requireFeature(context, 'drivers');
  const sheets = await context.spreadsheetReader.read(file);
  const table = locateTable(sheets, query);
  if (!table) throw createFieldError('sheetIndex', `too_big:${sheets.length - 1}`);
  if (table.dataRows.length > MAX_IMPORT_ROWS) {
    throw new AppError('import_too_large', `file has more than ${MAX_IMPORT_ROWS} rows`);
  }
  return { ...table, sheets };
}

async function readMappedTable(
  context: BusinessContext,
  file: Uint8Array,
  query: ImportQuery,
): Promise<Table> {
  const table = await readTable(context, file, query);
  const mapping = query.mapping ? parseMapping(query.kind, query.mapping) : table.mapping;
  const unmappedFields = getRequiredFields(query.kind).filter((field) => !(field in mapping));
  if (unmappedFields.length > 0) {
    throw createValidationError(unmappedFields.map((field) => ({ field, problem: 'import_column_needed' })));
  }
  return { ...table, mapping };
}

async function checkRows<Kind extends ImportKind>(
  context: BusinessContext,
  table: Table,
  query: QueryOf<Kind>,
): Promise<CheckedRow<ImportedRecords[Kind]>[]> {
  const { listKeys, checkRecords } = IMPORT_TARGETS[query.kind];
  const rows = validateRows(table, query, (await listKeys?.(context)) ?? []);
  const validRows = rows.filter(isImportable);
  const problems =
    (await checkRecords?.(
      context,
      validRows.map(({ record }) => record),
    )) ?? [];
  for (const [index, problem] of problems.entries()) {
    if (problem) validRows[index]?.problems.push(createRowProblem(problem));
  }
  return rows;
}

export async function inspectFile(
  context: BusinessContext,
  file: Uint8Array,
  query: LayoutQuery,
): Promise<ImportLayout> {
  const { sheets, rows, dataRows, ...layout } = await readTable(context, file, query);
  const firstRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(({ rowNumber, cells }) => ({
    rowNumber,
    cells: cells.map((cell) => cell.slice(0, MAX_SAMPLE_LENGTH)),
  }));
  return { ...layout, firstRows, sheetNames: sheets.map(({ name }) => name), rowCount: dataRows.length };
}

export async function previewImport(
  context: BusinessContext,
  file: Uint8Array,
  query: ImportQuery,
): Promise<ImportReport> {
  const table = await readMappedTable(context, file, query);
  return buildReport(query.kind, await checkRows(context, table, query));
}

/** Checks and writes under one lock, so concurrent imports of one file add each row once. */
export async function commitImport<Kind extends ImportKind>(
  outerContext: BusinessContext,
  file: Uint8Array,
  query: QueryOf<Kind>,
): Promise<ImportReport> {
  const table = await readMappedTable(outerContext, file, query);
  const { report, invitations } = await withBusinessLock(outerContext, async (context) => {
    const rows = await checkRows(context, table, query);
    const records = rows.filter(isImportable).map(({ record }) => record);
    return {
      report: buildReport(query.kind, rows),
      invitations: await IMPORT_TARGETS[query.kind].saveRecords(context, records),
    };
  });
  const mailedInvitations = await mailInvitations(outerContext, invitations ?? []);
  return { ...report, unsentMailCount: mailedInvitations.filter(({ mailedAt }) => !mailedAt).length };
}

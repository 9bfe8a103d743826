import type { ExportQuery } from '@hakobicho/domain/assistant/queries';
import type { FileReply } from '@hakobicho/domain/contract/route';
import type { Cell, PrintedDocument } from '@hakobicho/domain/documents/blocks';
import { formatNumber, sumBy } from '@hakobicho/domain/money';
import { toCsvFile } from '../../adapters/csv';
import { toPdfFile } from '../../adapters/pdf';
import type { BusinessContext } from '../../core/context';
import { AppError } from '../../core/errors';
import { getBusiness } from '../../repositories/businesses';
import { buildExportFile as buildAuditFile, planExport } from '../safety/auditExport';
import { type ExportTable, TABLE_LOADERS } from './exportTables';
import { RECORD_LABELS } from './labels';

/** A larger file would not arrive within the app's request timeout. */
const MAX_ROW_COUNTS = { csv: 100_000, pdf: 5000 };
const AUDIT_TYPES = { roll_calls: 'roll_call', inspections: 'inspection', trips: 'trip' } as const;

export function getExportName({ records, from, to }: ExportQuery): string {
  return `${RECORD_LABELS[records][0]}_${from}_${to}`;
}

function assertWithinLimit(format: ExportQuery['format'], rowCount: number): void {
  if (rowCount <= MAX_ROW_COUNTS[format]) return;
  throw new AppError(
    'assistant_export_too_large',
    `A ${format} export is limited to ${MAX_ROW_COUNTS[format]} rows`,
  );
}

function buildTableDocument(query: ExportQuery, businessName: string, table: ExportTable): PrintedDocument {
  const [title] = RECORD_LABELS[query.records];
  const textColumns = Object.entries(table.textColumns).map(([label, width]) => ({ label, width }));
  const numberColumns = table.numberColumns.map((label) => ({ label, width: 3.5, align: 'right' as const }));
  const totals = numberColumns.map((_, index) => sumBy(table.rows, ({ numbers }) => numbers[index] ?? 0));
  const totalRow: Cell[] = [
    { text: '合計', span: textColumns.length, bold: true, tone: 'shaded' },
    ...totals.map((total): Cell => ({
      text: formatNumber(Number(total.toFixed(2))),
      bold: true,
      tone: 'shaded',
    })),
  ];
  return {
    title,
    blocks: [
      { type: 'title', text: title },
      { type: 'text', text: `${businessName}\n${query.conditions}` },
      {
        type: 'table',
        dense: true,
        columns: [...textColumns, ...numberColumns],
        rows: [...table.rows.map(({ texts, numbers }) => [...texts, ...numbers.map(formatNumber)]), totalRow],
      },
    ],
  };
}

export async function buildExportFile(context: BusinessContext, query: ExportQuery): Promise<FileReply> {
  const { records, format, from, to, driverUserId = null } = query;
  const name = getExportName(query);
  if (records === 'roll_calls' || records === 'inspections' || records === 'trips') {
    const plan = await planExport(context, { type: AUDIT_TYPES[records], from, to, format, driverUserId });
    assertWithinLimit(format, plan.recordCount);
    return { ...(await buildAuditFile(context, plan)), name: `${name}.${format}` };
  }

  const table: ExportTable = await TABLE_LOADERS[records](context, query, MAX_ROW_COUNTS[format] + 1);
  assertWithinLimit(format, table.rows.length);
  if (format === 'csv') {
    const header = [...Object.keys(table.textColumns), ...table.numberColumns];
    return toCsvFile(name, [header, ...table.rows.map(({ texts, numbers }) => [...texts, ...numbers])]);
  }
  const business = await getBusiness(context);
  return toPdfFile(name, await context.pdf.renderReport(buildTableDocument(query, business.name, table)));
}

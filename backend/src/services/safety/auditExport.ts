import type { FileReply } from '@hakobicho/domain/contract/route';
import type { AuditRequest, AuditType } from '@hakobicho/domain/contract/safety/auditExports';
import type { Period } from '@hakobicho/domain/dates';
import pMap from 'p-map';
import { encodeCsvRows, joinCsvParts } from '../../adapters/csv';
import { toPdfFile } from '../../adapters/pdf';
import type { BusinessContext } from '../../core/context';
import { AppError, requireFound } from '../../core/errors';
import { inspections, rollCalls, trips } from '../../models/dutyRecords';
import { countByDay, type DutyFilter, type DutyTable } from '../../repositories/dutyRecords';
import { listMembers } from '../../repositories/memberships';
import { listOfficeNames } from '../../repositories/safetyCompliance';
import { readBusiness } from '../businesses';
import { restrictToOwnRecords } from '../driverAccess';
import { AUDIT_SOURCES } from './auditSources';
import { splitPeriod, sumRecordCounts } from './exportParts';

const MAX_EXPORT_RECORDS = 100_000;
/** Small, because building a CSV part blocks the event loop. */
const CSV_PART_SIZE = 300;
/** A second PDF part would start a second report worker, and take the export over 1 GB. */
const PART_CONCURRENCY = { csv: 2, pdf: 1 };

/** `partSize` is a month of 30 drivers, and bounds the memory of one rendering. */
const LARGE_TABLES: Partial<Record<AuditType, { table: DutyTable; partSize: number }>> = {
  roll_call: { table: rollCalls, partSize: 2000 },
  inspection: { table: inspections, partSize: 1000 },
  trip: { table: trips, partSize: 1000 },
};

type ExportRequest = DutyFilter & Pick<AuditRequest, 'type' | 'format'>;
type ReportProgress = (fraction: number) => Promise<unknown>;

export interface ExportPlan {
  request: ExportRequest;
  parts: Period[];
  recordCount: number;
}

/** Checks access and size before any work starts. */
export async function planExport(
  context: BusinessContext,
  callerRequest: ExportRequest,
): Promise<ExportPlan> {
  const request = restrictToOwnRecords(context, callerRequest);
  if (request.driverUserId)
    requireFound((await listMembers(context)).find(({ userId }) => userId === request.driverUserId));
  const large = LARGE_TABLES[request.type];
  if (!large) {
    if (context.role !== 'admin')
      throw new AppError('forbidden', `Exporting ${request.type} requires role admin`);
    const rows = await AUDIT_SOURCES[request.type].loadCsvRows(context, request);
    return { request, parts: [request], recordCount: rows.length };
  }
  const dayCounts = await countByDay(context, large.table, request);
  const recordCount = sumRecordCounts(dayCounts);
  const hasOversizedDay =
    request.format === 'pdf' && dayCounts.some((day) => day.recordCount > 2 * large.partSize);
  if (recordCount > MAX_EXPORT_RECORDS || hasOversizedDay)
    throw new AppError(
      'safety_export_too_large',
      `Export of ${recordCount} records exceeds the total or daily limit`,
    );
  const partSize = request.format === 'csv' ? CSV_PART_SIZE : large.partSize;
  return { request, parts: splitPeriod(request, dayCounts, partSize), recordCount };
}

function mapParts<Result>(
  { request, parts }: ExportPlan,
  buildPart: (filter: DutyFilter) => Promise<Result>,
  reportProgress?: ReportProgress,
): Promise<Result[]> {
  let finishedCount = 0;
  async function processPart(period: Period): Promise<Result> {
    const result = await buildPart({ ...request, ...period });
    finishedCount += 1;
    // Joining the parts counts as one more step.
    await reportProgress?.(finishedCount / (parts.length + 1));
    return result;
  }
  return pMap(parts, processPart, { concurrency: PART_CONCURRENCY[request.format] });
}

/** Empty for a business with several offices, because a record does not name its own. */
async function getOfficeName(context: BusinessContext): Promise<string> {
  const [officeName = '', ...otherNames] = await listOfficeNames(context);
  return otherNames.length === 0 ? officeName : '';
}

export async function buildExportFile(
  context: BusinessContext,
  plan: ExportPlan,
  reportProgress?: ReportProgress,
): Promise<FileReply> {
  const { type, format, from, to } = plan.request;
  const source = AUDIT_SOURCES[type];
  const name = `${source.title}_${from}_${to}`;
  if (format === 'csv') {
    const encodePart = async (filter: DutyFilter): Promise<Uint8Array> =>
      encodeCsvRows(await source.loadCsvRows(context, filter));
    const encodedParts = await mapParts(plan, encodePart, reportProgress);
    return joinCsvParts(name, [encodeCsvRows([source.csvHeader]), ...encodedParts]);
  }

  const operator = {
    businessName: (await readBusiness(context)).name,
    officeName: await getOfficeName(context),
  };
  const renderPart = async (period: DutyFilter): Promise<Uint8Array> =>
    context.pdf.renderReport(await source.loadDocument(context, period, { ...operator, period }));
  return toPdfFile(name, await context.pdf.merge(await mapParts(plan, renderPart, reportProgress)));
}

export async function exportAuditFile(context: BusinessContext, request: ExportRequest): Promise<FileReply> {
  return buildExportFile(context, await planExport(context, request));
}

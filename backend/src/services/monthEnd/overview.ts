import type { ClosingOverview, DriverDay, OpenWork } from '@hakobicho/domain/contract/monthEnd/closing';
import {
  addMonths,
  type Day,
  getJstDay,
  getMonth,
  getMonthPeriod,
  type Month,
  type Period,
} from '@hakobicho/domain/dates';
import { getBillingPeriod } from '@hakobicho/domain/invoicing/terms';
import { groupBy } from '@hakobicho/domain/collections';
import {
  type BookedIncome,
  findOverlaps,
  hasOverlappingStatement,
} from '@hakobicho/domain/monthEnd/overlaps';
import { getWorkPeriod, mergePeriods } from '@hakobicho/domain/monthEnd/workLines';
import type { BusinessContext } from '../../core/context';
import type { StatementRow } from '../../models/statements';
import { assignmentRepository } from '../../repositories/assignments';
import { listBookedIncomes } from '../../repositories/bookedIncomes';
import {
  listShiftsWithoutWork,
  listUnassignedDays,
  listUnbilledRecords,
  type OpenWorkRow,
} from '../../repositories/openWork';
import { listManualStatements } from '../../repositories/statements';
import { buildClientBatches, type ClientBatch } from './clientBatches';
import { listClosingDrafts, listWarnings } from './draftReview';
import { type DriverBatch, listDriverBatches } from './driverBatches';
import { calculateGrossTotal, type WorkBatch } from './workBatch';

type BatchSummary = Omit<OpenWork, 'partyId' | 'name' | 'documentType'>;

/** The batch's period, extended back to its late work. */
const getCoveredPeriod = ({ period, lines }: WorkBatch): Period =>
  mergePeriods([period, getWorkPeriod(lines)]);

function summarizeBatch({ period, work, lines }: WorkBatch, today: Day, hasOverlap: boolean): BatchSummary {
  return {
    period,
    isClosed: period.to <= today,
    recordCount: work.length,
    total: calculateGrossTotal(lines),
    warnings: listWarnings({
      overlap: hasOverlap,
      zero_rate: lines.some(({ unitPrice }) => unitPrice === 0),
      late_work: lines.some(({ workFrom }) => workFrom < period.from),
    }),
  };
}

function summarizeClientBatch(batch: ClientBatch, today: Day, booked: BookedIncome[]): OpenWork {
  const { id: clientId, name, billingMethod } = batch.client;
  const overlaps = findOverlaps(booked, {
    ...getCoveredPeriod(batch),
    payer: name,
    clientId,
    isFromWork: true,
  });
  return {
    ...summarizeBatch(batch, today, overlaps.length > 0),
    partyId: clientId,
    name,
    documentType: billingMethod === 'invoice' ? 'invoice' : 'income',
  };
}

function summarizeDriverBatch(batch: DriverBatch, today: Day, manualStatements: StatementRow[]): OpenWork {
  const { userId, displayName } = batch.payee;
  const hasOverlap = hasOverlappingStatement(manualStatements, {
    ...getCoveredPeriod(batch),
    driverUserId: userId,
  });
  return {
    ...summarizeBatch(batch, today, hasOverlap),
    partyId: userId,
    name: displayName,
    documentType: 'statement',
  };
}

function listRepeatedDays(records: OpenWorkRow[]): DriverDay[] {
  const repeats = records.filter(({ isRepeat }) => isRepeat);
  return [...groupBy(repeats, ({ driverUserId, date }) => `${driverUserId} ${date}`).values()].map(
    ([record]) => record,
  );
}

export async function getMonthOverview(context: BusinessContext, month: Month): Promise<ClosingOverview> {
  const today = getJstDay(context.now());
  const calendarMonth = getMonthPeriod(month);
  const unbilledRecords = await listUnbilledRecords(context, calendarMonth.to);
  const clientBatches = await buildClientBatches(context, unbilledRecords, (closingDay) =>
    getBillingPeriod(month, closingDay),
  );
  const driverBatches = await listDriverBatches(context, month);

  const batches = [...clientBatches, ...driverBatches];
  const checkedPeriod = mergePeriods([calendarMonth, ...batches.map(({ period }) => period)]);
  const coveredPeriod = mergePeriods([calendarMonth, ...batches.map(getCoveredPeriod)]);
  const booked = await listBookedIncomes(context, coveredPeriod);
  const manualStatements = await listManualStatements(context, coveredPeriod);
  return {
    month,
    hasAssignments: (await assignmentRepository.list(context, { limit: 1 })).items.length > 0,
    clients: clientBatches.map((batch) => summarizeClientBatch(batch, today, booked)),
    drivers: driverBatches.map((batch) => summarizeDriverBatch(batch, today, manualStatements)),
    shiftsWithoutWork: await listShiftsWithoutWork(context, checkedPeriod, context.now()),
    repeatedWork: listRepeatedDays(unbilledRecords),
    unassignedWork: await listUnassignedDays(context, checkedPeriod),
    drafts: await listClosingDrafts(context),
  };
}

/**
 * The previous month while it has work or drafts left, and else the current month. Work without an
 * assignment may be deliberate, so it counts only until the current month has something to close.
 */
export async function getCurrentOverview(context: BusinessContext): Promise<ClosingOverview> {
  const currentMonth = getMonth(getJstDay(context.now()));
  const previous = await getMonthOverview(context, addMonths(currentMonth, -1));
  const isUnfinished =
    previous.clients.length + previous.drivers.length > 0 ||
    previous.drafts.some(({ period }) => getMonth(period.to) < currentMonth);
  if (isUnfinished) return previous;

  const current = await getMonthOverview(context, currentMonth);
  const isCurrentDue =
    current.drafts.length > 0 || [...current.clients, ...current.drivers].some(({ isClosed }) => isClosed);
  return previous.unassignedWork.length > 0 && !isCurrentDue ? previous : current;
}

import type { StatementInput } from '@hakobicho/domain/contract/monthEnd/statements';
import { type Day, getMonthPeriod, type Month, type Period } from '@hakobicho/domain/dates';
import { getBillingPeriod } from '@hakobicho/domain/invoicing/terms';
import { groupBy } from '@hakobicho/domain/collections';
import { completeStatement } from '@hakobicho/domain/monthEnd/statement';
import { buildWorkLines, priceWork } from '@hakobicho/domain/monthEnd/workLines';
import { requireFound } from '../../core/errors';
import type { Scope } from '../../database/scope';
import type { StatementRow } from '../../models/statements';
import { getAssignmentsWithClients } from '../../repositories/assignments';
import { listUnpaidRecords } from '../../repositories/openWork';
import { getPayees, type Payee } from '../../repositories/payees';
import { listStatementsEndingWithin, statementRepository } from '../../repositories/statements';
import { linkWork } from '../../repositories/workLinks';
import { assertWithinDocumentLimits, buildWorkBatch, type WorkBatch } from './workBatch';

export interface DriverBatch extends WorkBatch {
  payee: Payee;
}

/** The admin's own work is billed but never paid. A removed driver is still paid. */
export async function listDriverBatches(scope: Scope, month: Month): Promise<DriverBatch[]> {
  const drivers = [...(await getPayees(scope)).values()].filter(({ role }) => role === 'driver');
  const driverUserIds = drivers.map(({ userId }) => userId);
  const records = await listUnpaidRecords(scope, getMonthPeriod(month).to, driverUserIds);
  const recordsByDriver = groupBy(records, ({ driverUserId }) => driverUserId);
  const assignments = await getAssignmentsWithClients(scope);
  return drivers.flatMap((payee) => {
    const openWork = (recordsByDriver.get(payee.userId) ?? []).map((record) =>
      priceWork(record, requireFound(assignments.get(record.assignmentId)), 'payRate'),
    );
    const batch = buildWorkBatch(openWork, getBillingPeriod(month, payee.closingDay), payee.closingDay);
    return batch ? { ...batch, payee } : [];
  });
}

/** A fixed deduction is charged once a month, so a supplementary statement repeats only the shares. */
function toStatementInput({ payee, period, lines }: DriverBatch, isSupplementary: boolean): StatementInput {
  return {
    driverUserId: payee.userId,
    periodStart: period.from,
    periodEnd: period.to,
    issueDate: null,
    dueDate: null,
    lines,
    deductions: payee.deductions.filter(({ percent }) => !isSupplementary || percent !== null),
    notes: '',
  };
}

/** `statementsOfMonth` are the driver's valid statements whose period ends in the same month. */
function saveStatementDraft(
  scope: Scope,
  batch: DriverBatch,
  statementsOfMonth: StatementRow[],
  issueDate: Day,
): Promise<StatementRow> {
  const { payee, period, work } = batch;
  const draft = statementsOfMonth.find(
    ({ status, periodEnd }) => status === 'draft' && periodEnd === period.to,
  );
  const isSupplementary = statementsOfMonth.some(
    ({ periodEnd, deductions }) =>
      periodEnd === period.to ||
      deductions.some(({ isRecurring, percent }) => isRecurring && percent === null),
  );
  const input = draft
    ? { ...draft, lines: buildWorkLines(work, payee.closingDay, draft.lines) }
    : toStatementInput(batch, isSupplementary);
  const values = { ...completeStatement(input, payee, issueDate), driverName: payee.displayName };
  assertWithinDocumentLimits(values.lines);
  return draft
    ? statementRepository.update(scope, draft.id, values)
    : statementRepository.insert(scope, values);
}

/** Adds each batch to the driver's draft for that period, or else creates one. */
export async function draftStatements(
  scope: Scope,
  month: Month,
  batches: DriverBatch[],
  getIssueDate: (period: Period) => Day,
): Promise<void> {
  const statements = await listStatementsEndingWithin(scope, getMonthPeriod(month));
  const statementsByDriver = groupBy(statements, ({ driverUserId }) => driverUserId);
  const documents = [];
  for (const batch of batches) {
    const statementsOfMonth = statementsByDriver.get(batch.payee.userId) ?? [];
    const { id } = await saveStatementDraft(scope, batch, statementsOfMonth, getIssueDate(batch.period));
    documents.push({ id, work: batch.work });
  }
  await linkWork(scope, 'statement', documents);
}

import { randomUUID } from 'node:crypto';
import type { Client } from '@hakobicho/domain/contract/clients';
import type { InvoiceInput, InvoiceLine } from '@hakobicho/domain/contract/invoices';
import { type Day, formatSlashedDay, getYear, type Period } from '@hakobicho/domain/dates';
import { completeDraft } from '@hakobicho/domain/invoicing/draft';
import { calculateDueDate } from '@hakobicho/domain/invoicing/terms';
import { calculateTotals } from '@hakobicho/domain/invoicing/totals';
import { formatNumber, formatYen, UNTAXED } from '@hakobicho/domain/money';
import { groupBy } from '@hakobicho/domain/collections';
import { splitIntoIncomes } from '@hakobicho/domain/monthEnd/incomeParts';
import { buildWorkLines, getWorkPeriod, priceWork } from '@hakobicho/domain/monthEnd/workLines';
import { requireFound } from '../../core/errors';
import type { Scope } from '../../database/scope';
import type { InvoiceRow } from '../../models/invoices';
import { getAssignmentsWithClients } from '../../repositories/assignments';
import { incomeRepository } from '../../repositories/incomes';
import { invoiceRepository, listInvoicesDraftedFromWork } from '../../repositories/invoices';
import type { OpenWorkRow } from '../../repositories/openWork';
import { linkWork } from '../../repositories/workLinks';
import { assertWithinDocumentLimits, buildWorkBatch, type WorkBatch } from './workBatch';

// Keeps an income record's note within its length limit.
const MAX_NOTED_LINES = 3;

export interface ClientBatch extends WorkBatch {
  client: Client;
}

export async function buildClientBatches(
  scope: Scope,
  unbilledRecords: OpenWorkRow[],
  getPeriod: (closingDay: number) => Period,
): Promise<ClientBatch[]> {
  const assignments = await getAssignmentsWithClients(scope);
  const getAssignment = ({ assignmentId }: OpenWorkRow) => requireFound(assignments.get(assignmentId));
  const recordsByClient = groupBy(unbilledRecords, (record) => getAssignment(record).clientId);
  return [...recordsByClient.values()].flatMap((records) => {
    const { client } = getAssignment(records[0]);
    const clientWork = records.map((record) => priceWork(record, getAssignment(record), 'billRate'));
    const batch = buildWorkBatch(clientWork, getPeriod(client.closingDay), client.closingDay);
    return batch ? { ...batch, client } : [];
  });
}

export function toInvoiceInput({ client, period, lines }: ClientBatch, issueDate: Day): InvoiceInput {
  const dueDate = calculateDueDate(client, period.to, issueDate);
  return { clientId: client.id, issueDate, dueDate, taxIncluded: false, lines, notes: '' };
}

export async function insertInvoiceDraft(
  scope: Scope,
  batch: ClientBatch,
  issueDate: Day,
  id: string = randomUUID(),
): Promise<string> {
  assertWithinDocumentLimits(batch.lines);
  await invoiceRepository.insert(scope, {
    ...completeDraft(toInvoiceInput(batch, issueDate), batch.client),
    id,
  });
  return id;
}

async function extendInvoiceDraft(
  scope: Scope,
  draft: InvoiceRow,
  { client, work }: ClientBatch,
): Promise<string> {
  const lines = buildWorkLines(work, client.closingDay, draft.lines);
  assertWithinDocumentLimits(lines);
  const { subtotal, taxByRate, total } = calculateTotals({ lines, taxIncluded: false });
  await invoiceRepository.update(scope, draft.id, { lines, subtotal, taxByRate, total });
  return draft.id;
}

function isDraftOfBatch(draft: InvoiceRow, { client, period }: ClientBatch): boolean {
  if (draft.clientId !== client.id || draft.taxIncluded || draft.lines.length === 0) return false;
  const lastWorkDay = getWorkPeriod(draft.lines).to;
  return period.from <= lastWorkDay && lastWorkDay <= period.to;
}

/** Adds each batch to the client's draft for that period, or else creates one. */
export async function draftInvoices(
  scope: Scope,
  batches: ClientBatch[],
  getIssueDate: (period: Period) => Day,
): Promise<void> {
  const drafts = await listInvoicesDraftedFromWork(scope);
  const documents = [];
  for (const batch of batches) {
    const draft = drafts.find((candidate) => isDraftOfBatch(candidate, batch));
    const id = draft
      ? await extendInvoiceDraft(scope, draft, batch)
      : await insertInvoiceDraft(scope, batch, getIssueDate(batch.period));
    documents.push({ id, work: batch.work });
  }
  await linkWork(scope, 'invoice', documents);
}

/** The quantities and the due date, for comparison with the client's payment notice. */
function buildIncomeNote(lines: InvoiceLine[], dueDate: Day): string {
  const quantities = lines
    .filter(({ taxRate }) => taxRate !== UNTAXED)
    .map(
      ({ description, qty, unitPrice }) => `${description} ${formatNumber(qty)} × ${formatYen(unitPrice)}`,
    );
  const omittedCount = quantities.length - MAX_NOTED_LINES;
  const omission = omittedCount > 0 ? [`ほか${omittedCount}件`] : [];
  return [...quantities.slice(0, MAX_NOTED_LINES), ...omission, `入金予定 ${formatSlashedDay(dueDate)}`].join(
    '、',
  );
}

/** Creates one draft income record for each batch and tax year. */
export async function draftIncomes(scope: Scope, batches: ClientBatch[]): Promise<void> {
  const documents = [];
  for (const { client, period, work: batchWork } of batches) {
    for (const work of groupBy(batchWork, ({ date }) => getYear(date)).values()) {
      const lines = buildWorkLines(work, client.closingDay);
      assertWithinDocumentLimits(lines);
      const [amounts] = splitIntoIncomes(lines);
      if (!amounts) continue;
      const note = buildIncomeNote(lines, calculateDueDate(client, period.to, period.to));
      const values = { ...amounts, payer: client.name, clientId: client.id, note, isDraft: true };
      documents.push({ id: (await incomeRepository.insert(scope, values)).id, work });
    }
  }
  await linkWork(scope, 'income', documents);
}

import type { RecordQuery } from '@hakobicho/domain/assistant/queries';
import type { InvoiceSummary } from '@hakobicho/domain/contract/invoices';
import { UNPAID_STATUSES } from '@hakobicho/domain/invoicing/status';
import type { LedgerEntry } from '@hakobicho/domain/ledger/entry';
import type { Measure } from '@hakobicho/domain/ledger/measures';
import { and, between, inArray, notInArray } from 'drizzle-orm';
import type { Scope } from '../database/scope';
import { assignments } from '../models/assignments';
import { invoices } from '../models/invoices';
import { ledgerEntries } from '../models/ledger';
import { workRecords } from '../models/workRecords';
import { filterLedger, filterWork, matchOptional, WORK_ASSIGNMENT_JOIN } from './assistantFigures';
import { filterByTenant } from './records';

const { id, clientId, clientName, number, status, issueDate, dueDate, total, paidAmount } = invoices;
const INVOICE_SUMMARY = { id, clientId, clientName, number, status, issueDate, dueDate, total, paidAmount };

/** The longest overdue first. */
export function listUnpaidInvoices(scope: Scope, ofClientId?: string): Promise<InvoiceSummary[]> {
  return scope.db
    .select(INVOICE_SUMMARY)
    .from(invoices)
    .where(
      and(
        filterByTenant(scope, invoices),
        inArray(status, UNPAID_STATUSES),
        matchOptional(clientId, ofClientId),
      ),
    )
    .orderBy(dueDate, number);
}

export function listIssuedInvoices(
  scope: Scope,
  query: RecordQuery,
  limit: number,
): Promise<InvoiceSummary[]> {
  return scope.db
    .select(INVOICE_SUMMARY)
    .from(invoices)
    .where(
      and(
        filterByTenant(scope, invoices),
        between(issueDate, query.from, query.to),
        notInArray(status, ['draft', 'void']),
        matchOptional(clientId, query.clientId),
      ),
    )
    .orderBy(issueDate, number)
    .limit(limit);
}

export function listLedgerRows(
  scope: Scope,
  query: RecordQuery,
  measures: Measure[],
  limit: number,
): Promise<Pick<LedgerEntry, 'documentDate' | 'debit' | 'counterparty' | 'memo' | 'taxRate' | 'amount'>[]> {
  const { documentDate, debit, counterparty, memo, taxRate, amount } = ledgerEntries;
  return scope.db
    .select({ documentDate, debit, counterparty, memo, taxRate, amount })
    .from(ledgerEntries)
    .where(filterLedger(scope, query, measures))
    .orderBy(documentDate, ledgerEntries.sourceId, ledgerEntries.position)
    .limit(limit);
}

export function listWorkRows(
  scope: Scope,
  query: RecordQuery,
  limit: number,
): Promise<
  Pick<typeof workRecords.$inferSelect, 'date' | 'driverUserId' | 'deliveries' | 'hours' | 'note'>[]
> {
  const { date, driverUserId, deliveries, hours, note } = workRecords;
  return scope.db
    .select({ date, driverUserId, deliveries, hours, note })
    .from(workRecords)
    .leftJoin(assignments, WORK_ASSIGNMENT_JOIN)
    .where(filterWork(scope, query))
    .orderBy(date, workRecords.createdAt)
    .limit(limit);
}

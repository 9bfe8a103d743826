import { addDays, type Day, type Period } from '@hakobicho/domain/dates';
import type { BookedIncome } from '@hakobicho/domain/monthEnd/overlaps';
import { and, gte, lte, ne, sql } from 'drizzle-orm';
import type { Scope } from '../database/scope';
import { incomes } from '../models/incomes';
import { invoices } from '../models/invoices';
import { filterByTenant } from './records';
import { hasLinkedWork } from './workLinks';

/** Bounds the index scan: an invoice is assumed to precede its last day of work by at most this. */
const MAX_ADVANCE_BILLING_DAYS = 366;

/** Invoices and income records, drafts included, whose days of work intersect `period`. */
export async function listBookedIncomes(scope: Scope, period: Period): Promise<BookedIncome[]> {
  const firstWorkDay = sql<Day>`(select min(line ->> 'workFrom') from jsonb_array_elements(${invoices.lines}) line)`;
  const lastWorkDay = sql<Day>`(select max(line ->> 'workTo') from jsonb_array_elements(${invoices.lines}) line)`;
  const invoiceRows = await scope.db
    .select({
      documentType: sql<'invoice'>`'invoice'`,
      id: invoices.id,
      payer: invoices.clientName,
      clientId: invoices.clientId,
      from: firstWorkDay,
      to: lastWorkDay,
      total: invoices.total,
      isFromWork: hasLinkedWork(scope, 'invoice', invoices.id),
    })
    .from(invoices)
    .where(
      and(
        filterByTenant(scope, invoices),
        ne(invoices.status, 'void'),
        gte(invoices.issueDate, addDays(period.from, -MAX_ADVANCE_BILLING_DAYS)),
        gte(lastWorkDay, period.from),
        lte(firstWorkDay, period.to),
      ),
    );

  const workFrom = sql<Day>`coalesce(${incomes.workFrom}, ${incomes.workDate})`;
  const incomeRows = await scope.db
    .select({
      documentType: sql<'income'>`'income'`,
      id: incomes.id,
      payer: incomes.payer,
      clientId: incomes.clientId,
      from: workFrom,
      to: incomes.workDate,
      total: incomes.gross,
      isFromWork: hasLinkedWork(scope, 'income', incomes.id),
    })
    .from(incomes)
    .where(and(filterByTenant(scope, incomes), gte(incomes.workDate, period.from), lte(workFrom, period.to)));
  return [...invoiceRows, ...incomeRows];
}

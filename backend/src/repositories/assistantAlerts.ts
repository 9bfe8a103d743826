import type { Day, Month, Period } from '@hakobicho/domain/dates';
import { UNPAID_STATUSES } from '@hakobicho/domain/invoicing/status';
import type { Measure } from '@hakobicho/domain/ledger/measures';
import { and, between, eq, inArray, isNull, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Db } from '../database/connection';
import { businesses } from '../models/businesses';
import { rollCalls, trips } from '../models/dutyRecords';
import { type InvoiceRow, invoices } from '../models/invoices';
import { ledgerMonths } from '../models/ledger';
import { notifications } from '../models/notifications';
import { workRecords } from '../models/workRecords';

function isUnnotified(businessId: PgColumn, deduplicationKey: SQL | string): SQL {
  return sql`not exists (select from ${notifications}
    where ${notifications.businessId} = ${businessId} and ${notifications.deduplicationKey} = ${deduplicationKey})`;
}

/** Unpaid invoices of every business that fell due in `period` and have no notification keyed `keyPrefix` + id. */
export function listUnnotifiedInvoices(
  db: Db,
  { from, to }: Period,
  keyPrefix: string,
): Promise<InvoiceRow[]> {
  return db
    .select()
    .from(invoices)
    .where(
      and(
        inArray(invoices.status, UNPAID_STATUSES),
        between(invoices.dueDate, from, to),
        isNull(invoices.deletedAt),
        isUnnotified(invoices.businessId, sql`${keyPrefix}::text || ${invoices.id}`),
      ),
    );
}

/** The ledger sums of `month` for every business that has some and no notification keyed `deduplicationKey`. */
export function listUnnotifiedMonthSums(
  db: Db,
  month: Month,
  deduplicationKey: string,
): Promise<{ businessId: string; sums: { measure: Measure; amount: number }[] }[]> {
  const { businessId, measure, amount } = ledgerMonths;
  return db
    .select({
      businessId,
      sums: sql<
        { measure: Measure; amount: number }[]
      >`json_agg(json_build_object('measure', ${measure}, 'amount', ${amount}))`,
    })
    .from(ledgerMonths)
    .where(
      and(eq(ledgerMonths.month, month), sql`${amount} <> 0`, isUnnotified(businessId, deduplicationKey)),
    )
    .groupBy(businessId);
}

/** The businesses with a roll-call, a trip or a work record on or after `firstDay`. */
export async function listActiveBusinessIds(db: Db, firstDay: Day): Promise<string[]> {
  const activityChecks = [rollCalls, trips, workRecords].map(
    (table) =>
      sql`exists (select from ${table} where ${table.businessId} = ${businesses.id} and ${table.date} >= ${firstDay})`,
  );
  const rows = await db
    .select({ id: businesses.id })
    .from(businesses)
    .where(sql.join(activityChecks, sql` or `));
  return rows.map(({ id }) => id);
}

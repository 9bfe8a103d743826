import type { InvoiceNumbering } from '@hakobicho/domain/contract/invoices';
import { and, eq, like, sql } from 'drizzle-orm';
import type { Scope } from '../database/scope';
import { invoiceCounters, invoices } from '../models/invoices';

export async function getNumbering({ db, businessId }: Scope, year: number): Promise<InvoiceNumbering> {
  const [counter] = await db
    .select()
    .from(invoiceCounters)
    .where(and(eq(invoiceCounters.businessId, businessId), eq(invoiceCounters.year, year)));
  return counter ?? { year, nextNumber: 1 };
}

export async function saveNumbering(
  { db, businessId }: Scope,
  { year, nextNumber }: InvoiceNumbering,
): Promise<void> {
  await db
    .insert(invoiceCounters)
    .values({ businessId, year, nextNumber })
    .onConflictDoUpdate({ target: [invoiceCounters.businessId, invoiceCounters.year], set: { nextNumber } });
}

export async function getMaxIssuedNumber({ db, businessId }: Scope, year: number): Promise<number> {
  const [highest] = await db
    .select({ number: sql<number | null>`max(split_part(${invoices.number}, '-', 2)::int)` })
    .from(invoices)
    .where(and(eq(invoices.businessId, businessId), like(invoices.number, `${year}-%`)));
  return highest?.number ?? 0;
}

import type { Expense } from '@hakobicho/domain/contract/expenses';
import type { Instant } from '@hakobicho/domain/dates';
import { and, desc, eq, lt, or, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Db } from '../database/connection';
import type { Scope } from '../database/scope';
import { expenses } from '../models/expenses';
import { receipts } from '../models/receipts';
import { equals } from './filters';
import { createRecordRepository, filterByTenant } from './records';

const CLEANUP_BATCH_SIZE = 200;

export const receiptRepository = createRecordRepository(receipts, {
  orderBy: [receipts.createdAt],
  direction: 'desc',
  filters: { path: equals(receipts.path) },
});

export function listExpiredReceipts(db: Db, now: Instant): Promise<(typeof receipts.$inferSelect)[]> {
  return db.select().from(receipts).where(lt(receipts.expiresAt, now)).limit(CLEANUP_BATCH_SIZE);
}

interface Issuer {
  registrationNumber?: string;
  phoneNumber?: string;
  name?: string;
}

type KnownVendor = Pick<Expense, 'vendor' | 'category'> & { matchesNumber: boolean };

const isEqual = (column: PgColumn, value = ''): SQL => sql`coalesce(${column} = ${value}, false)`;

/** The latest expense from `issuer`. A match on a number goes before a match on the name. */
export async function findKnownVendor(scope: Scope, issuer: Issuer): Promise<KnownVendor | undefined> {
  const matchesPhone = isEqual(receipts.phoneNumber, issuer.phoneNumber);
  const matchesNumber = sql<boolean>`(${matchesPhone} or ${isEqual(expenses.supplierRegNo, issuer.registrationNumber)})`;
  const matchesName = or(isEqual(receipts.printedVendor, issuer.name), isEqual(expenses.vendor, issuer.name));
  const [knownVendor] = await scope.db
    .select({ vendor: expenses.vendor, category: expenses.category, matchesNumber })
    .from(expenses)
    .leftJoin(
      receipts,
      and(eq(receipts.businessId, expenses.businessId), eq(receipts.id, expenses.receiptId)),
    )
    .where(and(filterByTenant(scope, expenses), or(matchesNumber, matchesName)))
    .orderBy(desc(matchesNumber), desc(expenses.createdAt))
    .limit(1);
  return knownVendor;
}

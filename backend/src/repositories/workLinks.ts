import type { DocumentType } from '@hakobicho/domain/contract/monthEnd/closing';
import { calculatePrice } from '@hakobicho/domain/money';
import type { PricedWork } from '@hakobicho/domain/monthEnd/workLines';
import { and, eq, exists, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Scope } from '../database/scope';
import { workRecords } from '../models/workRecords';

const LINK_FIELDS = {
  invoice: { idField: 'invoiceId', amountField: 'billAmount' },
  income: { idField: 'incomeId', amountField: 'billAmount' },
  statement: { idField: 'statementId', amountField: 'payAmount' },
} as const;

function filterByDocument(
  { businessId }: Scope,
  type: DocumentType,
  documentId: string | PgColumn,
): SQL | undefined {
  return and(eq(workRecords.businessId, businessId), eq(workRecords[LINK_FIELDS[type].idField], documentId));
}

/** A condition for a query on the table that has the column `documentId`. */
export function hasLinkedWork(scope: Scope, type: DocumentType, documentId: PgColumn): SQL<boolean> {
  const linkedWork = scope.db
    .select({ id: workRecords.id })
    .from(workRecords)
    .where(filterByDocument(scope, type, documentId));
  return exists(linkedWork).mapWith(Boolean);
}

export function countLinkedWork(scope: Scope, type: DocumentType, documentId: string): Promise<number> {
  return scope.db.$count(workRecords, filterByDocument(scope, type, documentId));
}

/** Links the work of any number of documents in one statement. Call it under the business lock. */
export async function linkWork(
  { db, businessId }: Scope,
  type: DocumentType,
  documents: { id: string; work: PricedWork[] }[],
): Promise<void> {
  if (documents.length === 0) return;
  const { idField, amountField } = LINK_FIELDS[type];
  const links = documents.flatMap((document) =>
    document.work.map(
      ({ id, qty, unitPrice }) =>
        [id, { documentId: document.id, amount: calculatePrice(qty, unitPrice) }] as const,
    ),
  );
  // A keyed lookup instead of a join, whose plan is quadratic while table statistics are stale.
  const link = sql`(${JSON.stringify(Object.fromEntries(links))}::jsonb -> ${workRecords.id}::text)`;
  const workIds = sql.param(links.map(([id]) => id));
  await db
    .update(workRecords)
    .set({
      [idField]: sql`(${link} ->> 'documentId')::uuid`,
      [amountField]: sql`(${link} ->> 'amount')::int`,
    })
    .where(and(eq(workRecords.businessId, businessId), sql`${workRecords.id} = any(${workIds})`));
}

/** Returns the document's work to the next month-end run. */
export async function releaseWork(scope: Scope, type: DocumentType, documentId: string): Promise<void> {
  const { idField, amountField } = LINK_FIELDS[type];
  await scope.db
    .update(workRecords)
    .set({ [idField]: null, [amountField]: null })
    .where(filterByDocument(scope, type, documentId));
}

export async function moveWorkToStatement(scope: Scope, sourceId: string, targetId: string): Promise<void> {
  await scope.db
    .update(workRecords)
    .set({ statementId: targetId })
    .where(filterByDocument(scope, 'statement', sourceId));
}

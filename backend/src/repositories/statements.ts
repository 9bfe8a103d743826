import type { Period } from '@hakobicho/domain/dates';
import { and, between, eq, gte, isNull, like, lte, not, type SQL, sql } from 'drizzle-orm';
import type { Scope } from '../database/scope';
import { type StatementRow, statements } from '../models/statements';
import { equals, isSet } from './filters';
import { createRecordRepository, filterByTenant } from './records';
import { hasLinkedWork } from './workLinks';

export const statementRepository = createRecordRepository(statements, {
  orderBy: [statements.periodEnd, statements.createdAt],
  direction: 'desc',
  filters: {
    driverUserId: equals(statements.driverUserId),
    status: equals(statements.status),
    isSent: isSet(statements.sentAt),
    isPaid: isSet(statements.paidDate),
    isVoid: isSet(statements.voidedAt),
  },
});

function listValidStatements(scope: Scope, ...conditions: SQL[]): Promise<StatementRow[]> {
  return scope.db
    .select()
    .from(statements)
    .where(and(filterByTenant(scope, statements), isNull(statements.voidedAt), ...conditions))
    .orderBy(statements.dueDate, statements.createdAt);
}

export const listDraftStatements = (scope: Scope): Promise<StatementRow[]> =>
  listValidStatements(scope, eq(statements.status, 'draft'));

export const listUnpaidStatements = (scope: Scope): Promise<StatementRow[]> =>
  listValidStatements(scope, eq(statements.status, 'sent'), isNull(statements.paidDate));

/** Excludes void statements. */
export const listStatementsEndingWithin = (scope: Scope, { from, to }: Period): Promise<StatementRow[]> =>
  listValidStatements(scope, between(statements.periodEnd, from, to));

/** Valid statements without work records, whose period intersects `period`. */
export function listManualStatements(scope: Scope, { from, to }: Period): Promise<StatementRow[]> {
  const isManual = not(hasLinkedWork(scope, 'statement', statements.id));
  return listValidStatements(
    scope,
    isManual,
    gte(statements.periodEnd, from),
    lte(statements.periodStart, to),
  );
}

/** The highest serial among the numbers `<prefix>-<serial>`, or 0. */
export async function getMaxStatementSerial({ db, businessId }: Scope, prefix: string): Promise<number> {
  const [highest] = await db
    .select({ serial: sql<number | null>`max(split_part(${statements.number}, '-', 2)::int)` })
    .from(statements)
    .where(and(eq(statements.businessId, businessId), like(statements.number, `${prefix}-%`)));
  return highest?.serial ?? 0;
}

/** Holds the row lock until the transaction of `scope.db` ends. */
export async function lockStatement(scope: Scope, id: string): Promise<void> {
  await scope.db
    .select({ id: statements.id })
    .from(statements)
    .where(and(filterByTenant(scope, statements), eq(statements.id, id)))
    .for('no key update');
}

import type { Month } from '@hakobicho/domain/dates';
import type { LedgerEntry } from '@hakobicho/domain/ledger/entry';
import { type Measure, getMeasure } from '@hakobicho/domain/ledger/measures';
import { and, between, eq, type SQL, sql } from 'drizzle-orm';
import { prepareQuery } from '../database/prepared';
import type { Scope } from '../database/scope';
import { ledgerEntries, ledgerMonths } from '../models/ledger';
import { buildBulkInsert } from './bulkInsert';

/** Runs an insert or delete of entries, and moves the monthly sums by the same rows. */
async function changeEntries({ db }: Scope, change: SQL, sign: 1 | -1): Promise<void> {
  await db.execute(sql`
    with changed as (${change} returning business_id, document_date, measure, amount)
    insert into ${ledgerMonths} (business_id, month, measure, amount)
    select business_id, to_char(document_date, 'YYYY-MM'), measure, ${sign} * sum(amount)
    from changed where measure is not null group by 1, 2, 3
    on conflict (business_id, month, measure) do update set amount = ${ledgerMonths.amount} + excluded.amount`);
}

/** Posts the entries of any number of new records in one statement. */
export async function postEntries(
  scope: Scope,
  sourceType: string,
  sources: { id: string; entries: LedgerEntry[] }[],
): Promise<void> {
  const rows = sources.flatMap(({ id: sourceId, entries }) =>
    entries
      .filter(({ amount }) => amount !== 0)
      .map((entry, position) => ({
        ...entry,
        sourceType,
        sourceId,
        position,
        measure: getMeasure(sourceType, entry),
      })),
  );
  if (rows.length > 0) await changeEntries(scope, buildBulkInsert(scope, ledgerEntries, rows), 1);
}

/** Makes the ledger hold exactly these entries for the record. */
export async function repostEntries(
  scope: Scope,
  sourceType: string,
  id: string,
  entries: LedgerEntry[],
): Promise<void> {
  const ofRecord = and(
    eq(ledgerEntries.businessId, scope.businessId),
    eq(ledgerEntries.sourceType, sourceType),
    eq(ledgerEntries.sourceId, id),
  );
  await changeEntries(scope, scope.db.delete(ledgerEntries).where(ofRecord).getSQL(), -1);
  await postEntries(scope, sourceType, [{ id, entries }]);
}

const monthlySumsQuery = prepareQuery((db) =>
  db
    .select({ month: ledgerMonths.month, measure: ledgerMonths.measure, amount: ledgerMonths.amount })
    .from(ledgerMonths)
    .where(
      and(
        eq(ledgerMonths.businessId, sql.placeholder('businessId')),
        between(ledgerMonths.month, sql.placeholder('first'), sql.placeholder('last')),
      ),
    ),
);

export function listMonthlySums(
  { db, businessId }: Scope,
  first: Month,
  last: Month,
): Promise<{ month: Month; measure: Measure; amount: number }[]> {
  return monthlySumsQuery(db).execute({ businessId, first, last });
}

import type { Period } from '@hakobicho/domain/dates';
import { type SQL, sql } from 'drizzle-orm';
import type { Scope } from '../database/scope';

export type MarginAmount = {
  figure: 'sales' | 'pay' | 'charges';
  clientId: string | null;
  driverUserId: string | null;
  /** Before tax. */
  amount: number;
  /** The ledger does not hold it yet. */
  isPending: boolean;
};

/** The price of each work record on a document, which has both a client and a driver. */
function selectWorkAmounts(businessId: string, { from, to }: Period): SQL {
  return sql`
    select link.figure, assignment.client_id, work.driver_user_id, link.amount,
      (
        select entry.position from ledger_entries entry
        where (entry.business_id, entry.source_type, entry.source_id, entry.position)
          = (work.business_id, link.source_type, link.source_id, 0)
      ) is null as is_pending
    from work_records work
    join assignments assignment on (assignment.business_id, assignment.id) = (work.business_id, work.assignment_id)
    cross join lateral (values
      ('invoice', work.invoice_id, 'sales', work.bill_amount),
      ('income', work.income_id, 'sales', work.bill_amount),
      ('statement', work.statement_id, 'pay', work.pay_amount)
    ) as link (source_type, source_id, figure, amount)
    where work.business_id = ${businessId} and work.date between ${from} and ${to}
      and link.source_id is not null`;
}

/** What each posted document adds to its work records, such as manual lines, dated on its last day of work. */
function selectDocumentRemainders(businessId: string, { from, to }: Period): SQL {
  const sumLinkedWork = (amountColumn: SQL, idColumn: SQL): SQL =>
    sql`(select sum(${amountColumn}) from work_records where business_id = ${businessId} and ${idColumn} = source_id)`;
  return sql`
    select figure, client_id, driver_user_id, sum(net) - coalesce(case
        when source_type = 'invoice' then ${sumLinkedWork(sql`bill_amount`, sql`invoice_id`)}
        when source_type = 'income' then ${sumLinkedWork(sql`bill_amount`, sql`income_id`)}
        when figure = 'pay' then ${sumLinkedWork(sql`pay_amount`, sql`statement_id`)}
      end, 0), false as is_pending
    from (
      select source_type, source_id, client_id, driver_user_id,
        case credit when 'sales' then 'sales' when 'other_income' then 'charges' else 'pay' end as figure,
        max(work_date) as work_date,
        sum(amount) - sum(amount) * tax_rate / (100 + tax_rate) as net
      from ledger_entries
      where business_id = ${businessId}
        and (credit = 'sales' or (source_type = 'statement' and (debit = 'outsourcing' or credit = 'other_income')))
        and (source_type, source_id) in (
          select source_type, source_id from ledger_entries
          where business_id = ${businessId} and work_date between ${from} and ${to}
        )
      group by 1, 2, 3, 4, 5, tax_rate
    ) as rate_totals
    group by source_type, source_id, figure, client_id, driver_user_id
    having max(work_date) between ${from} and ${to}`;
}

export async function listMarginAmounts({ db, businessId }: Scope, period: Period): Promise<MarginAmount[]> {
  const { rows } = await db.execute<MarginAmount>(sql`
    select figure, client_id as "clientId", driver_user_id as "driverUserId", is_pending as "isPending",
      sum(amount)::float8 as amount
    from (${selectWorkAmounts(businessId, period)} union all ${selectDocumentRemainders(businessId, period)}) as amounts
    group by 1, 2, 3, 4
    having sum(amount) <> 0`);
  return rows;
}

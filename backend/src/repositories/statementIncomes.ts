import { getFirstWorkDay } from '@hakobicho/domain/monthEnd/statement';
import { and, eq, gte, inArray, isNotNull, isNull, lte, or } from 'drizzle-orm';
import type { Db } from '../database/connection';
import { incomes } from '../models/incomes';
import { type StatementRow, statements } from '../models/statements';

interface StatementIncome {
  id: string;
  businessId: string;
  statementId: string;
}

/**
 * Income records in `businessIds` that were booked from `statement`, or from a void statement of the
 * same operator whose period intersects its days of work.
 */
export function listStatementIncomes(
  db: Db,
  statement: StatementRow,
  businessIds: string[],
): Promise<StatementIncome[]> {
  const isSuperseded = and(
    isNotNull(statements.voidedAt),
    lte(statements.periodStart, statement.periodEnd),
    gte(statements.periodEnd, getFirstWorkDay(statement)),
  );
  return db
    .select({ id: incomes.id, businessId: incomes.businessId, statementId: statements.id })
    .from(incomes)
    .innerJoin(
      statements,
      and(eq(statements.businessId, incomes.sourceBusinessId), eq(statements.id, incomes.sourceStatementId)),
    )
    .where(
      and(
        inArray(incomes.businessId, businessIds),
        isNull(incomes.deletedAt),
        eq(statements.businessId, statement.businessId),
        or(eq(statements.id, statement.id), isSuperseded),
      ),
    );
}

import type { Booking } from '@hakobicho/domain/contract/monthEnd/statements';
import { getJstDay } from '@hakobicho/domain/dates';
import { splitIntoIncomes } from '@hakobicho/domain/monthEnd/incomeParts';
import {
  getStatementPeriod,
  getStatementStage,
  isConfirmedStage,
} from '@hakobicho/domain/monthEnd/statement';
import type { BusinessContext } from '../../core/context';
import { AppError, createNotFoundError } from '../../core/errors';
import { withBusinessLock } from '../../database/scope';
import type { StatementRow } from '../../models/statements';
import { type BusinessRow, getBusiness } from '../../repositories/businesses';
import { listUserMemberships } from '../../repositories/memberships';
import { listStatementIncomes } from '../../repositories/statementIncomes';
import { lockStatement } from '../../repositories/statements';
import { incomeService, listOverlaps } from '../incomes';
import { getOwnStatement } from './statementReplies';

async function listOwnBusinesses({ db, user }: BusinessContext): Promise<BusinessRow[]> {
  const memberships = await listUserMemberships(db, user.id);
  return memberships
    .filter(({ role, status }) => role === 'admin' && status === 'active')
    .map(({ business }) => business);
}

export async function getBooking(context: BusinessContext, id: string): Promise<Booking> {
  const statement = await getOwnStatement(context, id);
  const ownBusinesses = await listOwnBusinesses(context);
  const incomes = await listStatementIncomes(
    context.db,
    statement,
    ownBusinesses.map((business) => business.id),
  );
  const { name: payer } = await getBusiness(context);
  const candidate = { payer, clientId: null, ...getStatementPeriod(statement) };

  const businesses: Booking['businesses'] = [];
  for (const { id: businessId, name } of ownBusinesses) {
    const overlaps = await listOverlaps({ db: context.db, businessId }, candidate);
    const remainingOverlaps = overlaps.filter(
      (overlap) => !incomes.some((income) => income.id === overlap.id),
    );
    businesses.push({ id: businessId, name, overlaps: remainingOverlaps });
  }
  return {
    bookedBusinessId: incomes.find(({ statementId }) => statementId === id)?.businessId ?? null,
    businesses,
  };
}

async function createIncomes(
  targetContext: BusinessContext,
  statement: StatementRow,
  operator: BusinessRow,
): Promise<void> {
  const parts = splitIntoIncomes(statement.lines, statement.deductions);
  if (parts.length === 0)
    throw new AppError('wrong_state', `Statement ${statement.id} has no taxed pay to book`);
  for (const part of parts) {
    await incomeService.create(targetContext, {
      ...part,
      payer: operator.name,
      payerRegistered: operator.invoiceRegNo !== null,
      clientId: null,
      paidDate: statement.paidDate,
      note: `支払明細書 ${statement.number}`,
      sourceBusinessId: operator.id,
      sourceStatementId: statement.id,
    });
  }
}

/** Books the statement once across the driver's businesses, replacing what its void predecessors booked. */
export async function bookStatement(
  context: BusinessContext,
  id: string,
  targetBusinessId: string,
): Promise<Booking> {
  const ownBusinessIds = (await listOwnBusinesses(context)).map((business) => business.id);
  if (!ownBusinessIds.includes(targetBusinessId)) throw createNotFoundError();

  await withBusinessLock({ ...context, businessId: targetBusinessId }, async (targetContext) => {
    const sourceContext = { ...context, db: targetContext.db };
    await lockStatement(sourceContext, id);
    const statement = await getOwnStatement(sourceContext, id);
    const stage = getStatementStage(statement, getJstDay(context.now()));
    if (!isConfirmedStage(stage))
      throw new AppError('statement_unconfirmed', `Cannot book statement ${id} in stage ${stage}`);

    const incomes = await listStatementIncomes(targetContext.db, statement, ownBusinessIds);
    if (incomes.some(({ statementId }) => statementId === id)) return;
    for (const income of incomes.filter(({ businessId }) => businessId === targetBusinessId)) {
      await incomeService.remove(targetContext, income.id, `支払明細書 ${statement.number} に差し替え`);
    }
    await createIncomes(targetContext, statement, await getBusiness(sourceContext));
  });
  return getBooking(context, id);
}

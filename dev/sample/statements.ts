import { findBankingDay } from '@hakobicho/backend/adapters/bankDirectory';
import { payeeRoutes } from '@hakobicho/domain/contract/monthEnd/payees';
import { statementRoutes } from '@hakobicho/domain/contract/monthEnd/statements';
import { transferRoutes } from '@hakobicho/domain/contract/monthEnd/transfers';
import type { RequestOf } from '@hakobicho/domain/contract/route';
import { addMonths, getMonthPeriod, type Month } from '@hakobicho/domain/dates';
import type { Actor } from '../actors';
import type { Sample } from './business';
import {
  FIRST_MONTH,
  getFirstWorkMonth,
  getParcelCount,
  getRouteDayCount,
  MONTHLY_ROUTE_TOLLS,
  PARCEL_RATES,
  ROUTE_RATES,
} from './volumes';

type Line = RequestOf<typeof statementRoutes.create>['body']['lines'][number];

function buildParcelLine(month: Month, share: number): Line {
  return {
    description: '宅配業務（個建）',
    qty: Math.round(getParcelCount(month) * share),
    unitPrice: PARCEL_RATES.payRate,
  };
}

async function createPaidStatement(owner: Actor, driver: Actor, month: Month, lines: Line[]): Promise<void> {
  const driverUserId = driver.user.id;
  const { from, to } = getMonthPeriod(month);
  const { deductions } = await owner.call(payeeRoutes.terms, { params: { userId: driverUserId } });
  const body = { driverUserId, periodStart: from, periodEnd: to, issueDate: to, lines, deductions };
  const { id, dueDate } = await owner.call(statementRoutes.create, { body });
  await owner.call(statementRoutes.send, { params: { id } });
  await owner.call(transferRoutes.markPaid, {
    body: { statementIds: [id], date: findBankingDay(dueDate, -1) },
  });
}

/** Gives the statements the timestamps of their own month, and removes the notifications sent today. */
async function backdateStatements({ server, owner }: Sample): Promise<void> {
  await server.services.db.execute(`
    update payment_statements
    set sent_at = issue_date + timetz '19:00+09', confirmed_at = issue_date + 1 + timetz '20:15+09'
    where business_id = '${owner.businessId}';
    delete from notifications where business_id = '${owner.businessId}' and type like 'statement%'`);
}

export async function seedPastStatements(sample: Sample): Promise<void> {
  const { owner, drivers } = sample;
  for (let month = FIRST_MONTH; month < getFirstWorkMonth(); month = addMonths(month, 1)) {
    await createPaidStatement(owner, drivers[0], month, [buildParcelLine(month, 0.5)]);
    await createPaidStatement(owner, drivers[1], month, [
      { description: '店舗ルート配送（日当）', qty: getRouteDayCount(month), unitPrice: ROUTE_RATES.payRate },
      buildParcelLine(month, 0.14),
      { description: '高速道路料金', qty: 1, unitPrice: MONTHLY_ROUTE_TOLLS, taxRate: 0 },
    ]);
  }
  await backdateStatements(sample);
}

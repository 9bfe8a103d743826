import type { Dashboard, Receivables } from '@hakobicho/domain/contract/dashboard';
import { addMonths, getJstDay, type Month, getMonth } from '@hakobicho/domain/dates';
import { calculateFigures } from '@hakobicho/domain/ledger/measures';
import type { BusinessContext } from '../core/context';
import { sumReceivables } from '../repositories/invoices';
import { listMonthlySums } from '../repositories/ledger';

const CHART_MONTHS = 6;

export async function getDashboard(
  context: BusinessContext,
  last: Month = getMonth(getJstDay(context.now())),
): Promise<Dashboard> {
  const first = addMonths(last, 1 - CHART_MONTHS);
  const sums = await listMonthlySums(context, first, last);
  const getMonthFigures = (month: Month): Dashboard['months'][number] => ({
    month,
    ...calculateFigures(sums.filter((sum) => sum.month === month)),
  });
  const months = Array.from({ length: CHART_MONTHS }, (_, index) => getMonthFigures(addMonths(first, index)));
  return { ...getMonthFigures(last), months };
}

export function getReceivables(context: BusinessContext): Promise<Receivables> {
  return sumReceivables(context, getJstDay(context.now()));
}

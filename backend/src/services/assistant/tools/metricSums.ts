import { isMoneyMetric } from '@hakobicho/domain/assistant/metrics';
import { isWholeMonths, listIntervalKeys } from '@hakobicho/domain/assistant/periods';
import type { RecordQuery } from '@hakobicho/domain/assistant/queries';
import type { Interval } from '@hakobicho/domain/assistant/tools';
import type { Metric } from '@hakobicho/domain/contract/assistant/blocks';
import { getMonth } from '@hakobicho/domain/dates';
import { calculateFigures, type Measure } from '@hakobicho/domain/ledger/measures';
import { sumBy } from '@hakobicho/domain/money';
import type { Scope } from '../../../database/scope';
import {
  type Grouping,
  type GroupSum,
  sumDistance,
  sumLedger,
  sumWork,
} from '../../../repositories/assistantFigures';
import { listMonthlySums } from '../../../repositories/ledger';

const SALES_MEASURES: Measure[] = ['invoiced', 'pass_through', 'other_income'];

export const METRIC_MEASURES = {
  sales: SALES_MEASURES,
  expenses: ['expense'],
  profit: [...SALES_MEASURES, 'expense'],
} satisfies Record<string, Measure[]>;

const INTERVAL_KEY_LENGTHS: Record<Interval, number> = { day: 10, month: 7, year: 4 };

/** Partial sums of `metric`. Several can share a key. */
async function listPartialSums(
  scope: Scope,
  metric: Metric,
  query: RecordQuery,
  grouping: Grouping,
): Promise<GroupSum[]> {
  if (metric === 'distance') return sumDistance(scope, query, grouping);
  if (!isMoneyMetric(metric)) return sumWork(scope, query, metric, grouping);
  const sums = await sumLedger(scope, query, METRIC_MEASURES[metric], grouping);
  return sums.map((sum) => ({ key: sum.key, amount: calculateFigures([sum])[metric] }));
}

/** Partial sums keyed by month, from the dashboard's table. Undefined when that table cannot answer `query`. */
async function findMonthlySums(
  scope: Scope,
  metric: Metric,
  query: RecordQuery,
): Promise<GroupSum[] | undefined> {
  const isFiltered = [query.clientId, query.driverUserId, query.vehicleId, query.category].some(Boolean);
  if (!isMoneyMetric(metric) || isFiltered || !isWholeMonths(query)) return undefined;
  const sums = await listMonthlySums(scope, getMonth(query.from), getMonth(query.to));
  return sums.map((sum) => ({ key: sum.month, amount: calculateFigures([sum])[metric] }));
}

function mergeSums(sums: GroupSum[], keyLength?: number): Map<string, number> {
  const totals = new Map<string, number>();
  for (const sum of sums) {
    const key = sum.key?.slice(0, keyLength) ?? '';
    totals.set(key, (totals.get(key) ?? 0) + sum.amount);
  }
  return totals;
}

export async function sumMetric(scope: Scope, metric: Metric, query: RecordQuery): Promise<number> {
  const sums =
    (await findMonthlySums(scope, metric, query)) ?? (await listPartialSums(scope, metric, query, 'none'));
  return sumBy(sums, ({ amount }) => amount);
}

/** The records that belong to no group are under the empty key. */
export async function sumMetricByGroup(
  scope: Scope,
  metric: Metric,
  query: RecordQuery,
  grouping: Grouping,
): Promise<Map<string, number>> {
  return mergeSums(await listPartialSums(scope, metric, query, grouping));
}

/** One value for each key of `listIntervalKeys`. */
export async function sumMetricByInterval(
  scope: Scope,
  metric: Metric,
  query: RecordQuery,
  interval: Interval,
): Promise<number[]> {
  const monthlySums = interval === 'day' ? undefined : await findMonthlySums(scope, metric, query);
  const totals = mergeSums(
    monthlySums ?? (await listPartialSums(scope, metric, query, 'day')),
    INTERVAL_KEY_LENGTHS[interval],
  );
  return listIntervalKeys(query, interval).map((key) => totals.get(key) ?? 0);
}

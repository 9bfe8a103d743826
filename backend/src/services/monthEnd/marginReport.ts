import type {
  MarginFigures,
  MarginReport,
  MarginRow,
} from '@hakobicho/domain/contract/monthEnd/marginReport';
import type { Period } from '@hakobicho/domain/dates';
import { sumBy } from '@hakobicho/domain/money';
import { groupBy } from '@hakobicho/domain/collections';
import type { Scope } from '../../database/scope';
import { listClientNames } from '../../repositories/clients';
import { listMarginAmounts, type MarginAmount } from '../../repositories/marginAmounts';
import { listMembers } from '../../repositories/memberships';

function sumFigures(amounts: MarginAmount[]): MarginFigures {
  const sumFigure = (expected: MarginAmount['figure']): number =>
    sumBy(amounts, ({ figure, amount }) => (figure === expected ? amount : 0));
  const [sales, pay, charges] = [sumFigure('sales'), sumFigure('pay'), sumFigure('charges')];
  return { sales, pay, charges, margin: sales - pay + charges };
}

/** Highest sales first, and the row without an id last. */
function buildRows(
  amounts: MarginAmount[],
  idField: 'clientId' | 'driverUserId',
  names: Map<string | null, string>,
): MarginRow[] {
  const rows = [...groupBy(amounts, (amount) => amount[idField])]
    .map(([id, group]) => ({ id, name: names.get(id) ?? '', ...sumFigures(group) }))
    .sort((first, second) => second.sales - first.sales);
  return [...rows.filter(({ id }) => id !== null), ...rows.filter(({ id }) => id === null)];
}

export async function getMarginReport(scope: Scope, period: Period): Promise<MarginReport> {
  const amounts = await listMarginAmounts(scope, period);
  const clientNames = new Map((await listClientNames(scope)).map(({ id, name }) => [id, name]));
  const driverNames = new Map(
    (await listMembers(scope)).map(({ userId, displayName }) => [userId, displayName]),
  );
  return {
    total: sumFigures(amounts),
    clients: buildRows(amounts, 'clientId', clientNames),
    drivers: buildRows(amounts, 'driverUserId', driverNames),
  };
}

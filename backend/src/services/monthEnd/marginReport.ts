import type {
  MarginFigures,
  MarginReport,
  MarginRow,
} from '@hakobicho/domain/contract/monthEnd/marginReport';
import type { Period } from '@hakobicho/domain/dates';
import { calculatePrice, sumBy } from '@hakobicho/domain/money';
import { groupBy } from '@hakobicho/domain/collections';
import { priceWork } from '@hakobicho/domain/monthEnd/workLines';
import { requireFound } from '../../core/errors';
import type { Scope } from '../../database/scope';
import { getAssignmentsWithClients } from '../../repositories/assignments';
import { listClientNames } from '../../repositories/clients';
import { listMarginAmounts, type MarginAmount } from '../../repositories/marginAmounts';
import { listMembers } from '../../repositories/memberships';
import { listUnbilledRecords, listUnpaidRecords, type OpenWorkRow } from '../../repositories/openWork';

function sumFigure(amounts: MarginAmount[], expected: MarginAmount['figure']): number {
  return sumBy(amounts, ({ figure, amount }) => (figure === expected ? amount : 0));
}

function sumFigures(amounts: MarginAmount[]): MarginFigures {
  const sales = sumFigure(amounts, 'sales');
  const pay = sumFigure(amounts, 'pay');
  const charges = sumFigure(amounts, 'charges');
  const pending = amounts.filter(({ isPending }) => isPending);
  return {
    sales,
    pay,
    charges,
    margin: sales - pay + charges,
    pendingSales: sumFigure(pending, 'sales'),
    pendingPay: sumFigure(pending, 'pay'),
  };
}

/** Prices work that is on no document. Without it, different closing days would distort the margin. */
async function listOpenWorkAmounts(
  scope: Scope,
  { from, to }: Period,
  driverUserIds: string[],
): Promise<MarginAmount[]> {
  const assignments = await getAssignmentsWithClients(scope);

  function toAmount(record: OpenWorkRow, figure: 'sales' | 'pay'): MarginAmount {
    const assignment = requireFound(assignments.get(record.assignmentId));
    const { qty, unitPrice } = priceWork(record, assignment, figure === 'sales' ? 'billRate' : 'payRate');
    const amount = calculatePrice(qty, unitPrice);
    return {
      figure,
      clientId: assignment.clientId,
      driverUserId: record.driverUserId,
      amount,
      isPending: true,
    };
  }

  const isInPeriod = ({ date }: OpenWorkRow): boolean => date >= from;
  const unbilled = (await listUnbilledRecords(scope, to)).filter(isInPeriod);
  const unpaid = (await listUnpaidRecords(scope, to, driverUserIds)).filter(isInPeriod);
  return [
    ...unbilled.map((record) => toAmount(record, 'sales')),
    ...unpaid.map((record) => toAmount(record, 'pay')),
  ];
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
  const members = await listMembers(scope);
  const driverUserIds = members.filter(({ role }) => role === 'driver').map(({ userId }) => userId);
  const amounts = [
    ...(await listMarginAmounts(scope, period)),
    ...(await listOpenWorkAmounts(scope, period, driverUserIds)),
  ];
  const clientNames = new Map((await listClientNames(scope)).map(({ id, name }) => [id, name]));
  const driverNames = new Map(members.map(({ userId, displayName }) => [userId, displayName]));
  return {
    total: sumFigures(amounts),
    clients: buildRows(amounts, 'clientId', clientNames),
    drivers: buildRows(amounts, 'driverUserId', driverNames),
  };
}

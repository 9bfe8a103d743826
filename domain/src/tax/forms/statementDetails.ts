import { getMonth } from '../../dates';
import { REDUCED_RATE, sumAmounts } from '../../money';
import type { BookAccount } from '../books/accounts';
import type { AssetYear } from '../books/assetYears';
import { type CounterpartyTotal, listTopCounterparties } from '../books/statements';
import { groupBy } from '../../collections';
import type { TaxCalculation } from '../filing/calculation';
import { applyPercent } from '../rules/arithmetic';
import { getStraightLineRate, getUsefulYears } from '../rules/depreciation';
import { listYearMonths } from '../years';

const METHOD_NAMES = { straight_line: '定額', pooled: '一括', immediate: '即時' };

export interface DepreciationRow extends AssetYear {
  methodName: string;
  usefulYears?: number;
  rate?: string;
  remark: string;
}

type Payee = CounterpartyTotal & { deductible: number };

/** The tables that both statements share. Row counts are the most that both forms hold. */
export interface StatementDetails {
  monthlySales: number[];
  reducedRateSales: number;
  clients: (CounterpartyTotal & { address: string })[];
  /** Sales to clients that are not listed, without 雑収入. */
  unlistedSales: number;
  employees: CounterpartyTotal[];
  unlistedWages: number;
  landlords: Payee[];
  lenders: Payee[];
  depreciationRows: DepreciationRow[];
}

function getRemark({ asset, disposedValue }: AssetYear): string {
  if (asset.method === 'immediate') return '措法28の2';
  if (disposedValue > 0) return '売却・除却';
  if (asset.convertedOn) return '家事用から転用';
  return asset.elapsedMonths ? '中古' : '';
}

function buildDepreciationRow(assetYear: AssetYear): DepreciationRow {
  const { asset } = assetYear;
  const row = { ...assetYear, methodName: METHOD_NAMES[asset.method], remark: getRemark(assetYear) };
  if (asset.method !== 'straight_line') return row;
  const usefulYears = getUsefulYears(asset);
  return { ...row, usefulYears, rate: (getStraightLineRate(usefulYears) / 1000).toFixed(3) };
}

export function buildStatementDetails({ source, settings, books }: TaxCalculation): StatementDetails {
  const sales = books.journal.filter(({ credit }) => credit === '売上高');
  const salesByMonth = groupBy(sales, ({ date }) => getMonth(date));
  const listPayees = (account: BookAccount, count: number): CounterpartyTotal[] =>
    listTopCounterparties(
      books.journal.filter(({ debit }) => debit === account),
      count,
    );
  const addDeductible = (payee: CounterpartyTotal): Payee => ({
    ...payee,
    deductible: applyPercent(payee.amount, settings.vehiclePercent),
  });
  const clients = listTopCounterparties(sales, 4).map((client) => ({
    ...client,
    address: source.clients.find(({ name }) => name === client.name)?.address ?? '',
  }));
  const employees = listPayees('給料賃金', 3);
  return {
    monthlySales: listYearMonths(source.year).map((month) => sumAmounts(salesByMonth.get(month) ?? [])),
    reducedRateSales: sumAmounts(
      source.entries.filter(({ credit, taxRate }) => credit === 'sales' && taxRate === REDUCED_RATE),
    ),
    clients,
    unlistedSales: books.closing.売上高 - sumAmounts(clients),
    employees,
    unlistedWages: books.closing.給料賃金 - sumAmounts(employees),
    landlords: listPayees('地代家賃', 2).map(addDeductible),
    lenders: listPayees('利子割引料', 2).map(addDeductible),
    depreciationRows: books.assetYears
      .filter(({ openingValue }) => openingValue > 0)
      .map(buildDepreciationRow),
  };
}

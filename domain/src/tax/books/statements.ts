import { sumAmounts, sumBy } from '../../money';
import { groupBy } from '../../collections';
import {
  ASSET_ACCOUNTS,
  type BookAccount,
  EXPENSE_ACCOUNTS,
  LIABILITY_AND_EQUITY_ACCOUNTS,
  REVENUE_ACCOUNTS,
} from './accounts';
import type { Books } from './books';
import type { JournalEntry } from './journalEntry';

const PROFIT_LABEL = '青色申告特別控除前の所得金額';

export interface ProfitAndLoss {
  revenue: number;
  /** Without 専従者給与. */
  expenseTotal: number;
  operatingProfit: number;
  /** After 専従者給与. */
  profit: number;
}

export interface BalanceRow {
  account: BookAccount | typeof PROFIT_LABEL;
  opening: number;
  closing: number;
}

export interface CounterpartyTotal {
  name: string;
  amount: number;
}

export function buildProfitAndLoss({ closing }: Books): ProfitAndLoss {
  const revenue = sumBy(REVENUE_ACCOUNTS, (account) => closing[account]);
  const expenseTotal = sumBy(EXPENSE_ACCOUNTS, (account) => closing[account]);
  const operatingProfit = revenue - expenseTotal;
  return { revenue, expenseTotal, operatingProfit, profit: operatingProfit - closing.専従者給与 };
}

export function buildBalanceSheet(books: Books): Record<'assets' | 'liabilitiesAndEquity', BalanceRow[]> {
  const buildRow = (account: BookAccount): BalanceRow => ({
    account,
    opening: books.opening[account],
    closing: books.closing[account],
  });
  const hasBalance = ({ opening, closing }: BalanceRow): boolean => opening !== 0 || closing !== 0;
  return {
    assets: ASSET_ACCOUNTS.map(buildRow).filter(hasBalance),
    liabilitiesAndEquity: [
      ...LIABILITY_AND_EQUITY_ACCOUNTS.map(buildRow).filter(hasBalance),
      { account: PROFIT_LABEL, opening: 0, closing: buildProfitAndLoss(books).profit },
    ],
  };
}

/** The `count` named counterparties with the largest totals. */
export function listTopCounterparties(entries: JournalEntry[], count: number): CounterpartyTotal[] {
  return [...groupBy(entries, ({ counterparty }) => counterparty ?? '')]
    .map(([name, group]) => ({ name, amount: sumAmounts(group) }))
    .filter(({ name, amount }) => name !== '' && amount > 0)
    .sort((first, second) => second.amount - first.amount)
    .slice(0, count);
}

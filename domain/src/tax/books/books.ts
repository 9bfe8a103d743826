import { sortBy } from '../../collections';
import { getYear, getYearPeriod } from '../../dates';
import type { Account } from '../../ledger/entry';
import { sumAmounts, sumBy } from '../../money';
import type { FilingSettings } from '../filing/settings';
import type { TaxSource } from '../source';
import { BOOK_ACCOUNTS, type BookAccount, getDebitSign } from './accounts';
import { buildAssetEntries } from './assetEntries';
import { type AssetYear, listAssetYears } from './assetYears';
import { buildBalanceEntries, buildFamilyWageEntries, buildPrivateUseEntries } from './closingEntries';
import type { JournalEntry } from './journalEntry';
import { convertLedgerEntries } from './ledgerEntries';
import { buildPassThroughEntries } from './passThrough';

/** Each balance is positive on its account's normal side. */
export type Balances = Record<BookAccount, number>;

export interface Books {
  journal: JournalEntry[];
  opening: Balances;
  closing: Balances;
  assetYears: AssetYear[];
}

function buildOpeningBalances(
  { year, earlierTotals }: TaxSource,
  { balances }: FilingSettings,
  assetYears: AssetYear[],
): Balances {
  const sumSide = (side: 'debit' | 'credit', account: Account): number =>
    sumAmounts(earlierTotals.filter((total) => total[side] === account));
  const opening: Balances = {
    ...(Object.fromEntries(BOOK_ACCOUNTS.map((account) => [account, 0])) as Balances),
    現金: balances.cash.opening,
    普通預金: balances.bank.opening,
    借入金: balances.loan.opening,
    売掛金: balances.openingReceivable + sumSide('debit', 'receivable') - sumSide('credit', 'receivable'),
    未払金: balances.openingPayable + sumSide('credit', 'payable') - sumSide('debit', 'payable'),
  };
  for (const { account, startedOn, openingValue } of assetYears) {
    if (getYear(startedOn) < year) opening[account] += openingValue;
  }
  return { ...opening, 元入金: sumBy(BOOK_ACCOUNTS, (account) => opening[account] * getDebitSign(account)) };
}

function buildJournal(source: TaxSource, settings: FilingSettings, assetYears: AssetYear[]): JournalEntry[] {
  const yearEnd = getYearPeriod(source.year).to;
  const recordedEntries = convertLedgerEntries(source.entries, assetYears, settings.consumption);
  // Repaid costs are removed first, so that the private share applies only to what the business bore.
  const netEntries = [...recordedEntries, ...buildPassThroughEntries(recordedEntries, settings, yearEnd)];
  const entries = [
    ...netEntries,
    ...assetYears.flatMap((assetYear) => buildAssetEntries(assetYear, settings.consumption.taxableFrom)),
    ...buildPrivateUseEntries(netEntries, settings, yearEnd),
    ...buildFamilyWageEntries(settings, yearEnd),
    ...buildBalanceEntries(settings, yearEnd),
  ];
  return sortBy(
    entries.filter(({ amount }) => amount !== 0),
    ({ date }) => date,
  );
}

export function buildBooks(source: TaxSource, settings: FilingSettings): Books {
  const assetYears = listAssetYears(source, settings);
  const opening = buildOpeningBalances(source, settings, assetYears);
  const journal = buildJournal(source, settings, assetYears);
  const closing = { ...opening };
  for (const { debit, credit, amount } of journal) {
    closing[debit] += amount * getDebitSign(debit);
    closing[credit] -= amount * getDebitSign(credit);
  }
  return { journal, opening, closing, assetYears };
}

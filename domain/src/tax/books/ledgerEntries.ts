import { sumAmounts, UNTAXED } from '../../money';
import { groupBy } from '../../collections';
import type { ConsumptionStatus } from '../filing/consumptionStatus';
import { FULL_CREDIT, getTransitionalPercent, isSmallPurchase } from '../rules/purchaseCredit';
import type { PostedEntry } from '../source';
import { isExpenseCategory, isRevenueEntry, toBookAccount } from './accounts';
import { splitAssetPurchase } from './assetEntries';
import type { AssetYear } from './assetYears';
import type { JournalEntry, TaxClass } from './journalEntry';
import { MONTHLY_TOTAL_SOURCE } from './monthlyTotals';

function isTaxedPurchase({ debit, taxRate }: PostedEntry): boolean {
  const isBusinessCost =
    debit === 'fixed_asset' || (isExpenseCategory(debit) && toBookAccount(debit) !== '事業主貸');
  return isBusinessCost && taxRate !== UNTAXED;
}

/** Converts the ledger's entries to the accounts of the books and gives each its consumption-tax class. */
export function convertLedgerEntries(
  entries: PostedEntry[],
  assetYears: AssetYear[],
  status: ConsumptionStatus,
): JournalEntry[] {
  const assetByExpenseId = new Map(assetYears.map((assetYear) => [assetYear.asset.expenseId, assetYear]));
  const unregisteredBySourceId = groupBy(
    entries.filter((entry) => entry.supplierRegistered === false && isTaxedPurchase(entry)),
    ({ sourceId }) => sourceId,
  );

  function getCreditPercent({ supplierRegistered, sourceType, sourceId, workDate }: PostedEntry): number {
    if (supplierRegistered !== false) return FULL_CREDIT;
    const transactionAmount = sumAmounts(unregisteredBySourceId.get(sourceId) ?? []);
    const isSmall =
      sourceType !== MONTHLY_TOTAL_SOURCE && isSmallPurchase(workDate, transactionAmount, status.baseSales);
    return isSmall ? FULL_CREDIT : getTransitionalPercent(workDate);
  }

  function getTaxClass(entry: PostedEntry): TaxClass | undefined {
    const rate = entry.taxRate;
    if (rate === UNTAXED || entry.workDate < status.taxableFrom) return undefined;
    if (isRevenueEntry(entry)) return { kind: 'sale', rate };
    return isTaxedPurchase(entry)
      ? { kind: 'purchase', rate, creditPercent: getCreditPercent(entry) }
      : undefined;
  }

  return entries.flatMap((entry) => {
    const journalEntry: JournalEntry = {
      date: entry.workDate,
      debit: toBookAccount(entry.debit),
      credit: toBookAccount(entry.credit),
      amount: entry.amount,
      memo: entry.memo,
      counterparty: entry.counterparty,
      category: isExpenseCategory(entry.debit) ? entry.debit : undefined,
      taxClass: getTaxClass(entry),
    };
    const assetYear = entry.debit === 'fixed_asset' && assetByExpenseId.get(entry.sourceId);
    return assetYear ? splitAssetPurchase(journalEntry, assetYear) : journalEntry;
  });
}

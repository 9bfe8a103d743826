import { type Day, getYear, getYearPeriod } from '../../dates';
import { STANDARD_RATE } from '../../money';
import { applyPercent } from '../rules/arithmetic';
import { FULL_CREDIT, getTransitionalPercent } from '../rules/purchaseCredit';
import { type AssetYear, getSaleProceeds } from './assetYears';
import type { JournalEntry } from './journalEntry';

/** Only the business share of an asset's price gives a consumption-tax credit. */
export function splitAssetPurchase(
  purchase: JournalEntry,
  { account, businessPercent }: AssetYear,
): JournalEntry[] {
  const entry = { ...purchase, debit: account };
  if (!entry.taxClass) return [entry];
  const businessAmount = applyPercent(entry.amount, businessPercent);
  return [
    { ...entry, amount: businessAmount },
    { ...entry, amount: entry.amount - businessAmount, taxClass: undefined, memo: `${entry.memo}（家事分）` },
  ];
}

/** An asset bought through an expense is already in the ledger. */
function buildAcquisitionEntries(assetYear: AssetYear, taxableFrom: Day): JournalEntry[] {
  const { asset, year, account, startedOn, openingValue } = assetYear;
  if (asset.expenseId !== null || getYear(startedOn) !== year) return [];
  const entry = { date: startedOn, debit: account, credit: '事業主借', amount: openingValue } as const;
  if (asset.convertedOn) return [{ ...entry, memo: `${asset.name} 事業用に転用` }];

  const creditPercent = asset.supplierRegistered ? FULL_CREDIT : getTransitionalPercent(startedOn);
  const taxClass =
    startedOn >= taxableFrom
      ? ({ kind: 'purchase', rate: STANDARD_RATE, creditPercent } as const)
      : undefined;
  return splitAssetPurchase({ ...entry, memo: `${asset.name} 取得`, taxClass }, assetYear);
}

/** A sale is 譲渡所得, so it passes through the owner's accounts and affects only consumption tax. */
function buildDisposalEntries(assetYear: AssetYear, taxableFrom: Day): JournalEntry[] {
  const { asset, account, disposedValue } = assetYear;
  const date = asset.disposedOn;
  if (!date) return [];
  return [
    {
      date,
      debit: '事業主貸',
      credit: account,
      amount: disposedValue,
      memo: `${asset.name} 売却・処分時の帳簿価額`,
    },
    {
      date,
      debit: '事業主貸',
      credit: '事業主借',
      amount: getSaleProceeds(assetYear),
      memo: `${asset.name} 売却代金（事業分）`,
      taxClass: date >= taxableFrom ? { kind: 'asset_sale', rate: STANDARD_RATE } : undefined,
    },
  ];
}

export function buildAssetEntries(assetYear: AssetYear, taxableFrom: Day): JournalEntry[] {
  const { asset, year, account, depreciation, deductible } = assetYear;
  const closing = { date: getYearPeriod(year).to, credit: account, isClosing: true };
  return [
    ...buildAcquisitionEntries(assetYear, taxableFrom),
    ...buildDisposalEntries(assetYear, taxableFrom),
    { ...closing, debit: '減価償却費', amount: deductible, memo: `${asset.name} 減価償却` },
    {
      ...closing,
      debit: '事業主貸',
      amount: depreciation - deductible,
      memo: `${asset.name} 減価償却（家事分）`,
    },
  ];
}

import { sortBy } from '../../collections';
import type { Expense } from '../../contract/expenses';
import {
  assetInput,
  type AssetInput,
  DEFAULT_STATUTORY_YEARS,
  type FixedAsset,
} from '../../contract/tax/assets';
import { getMonth } from '../../dates';

type AssetPurchase = Pick<Expense, 'id' | 'date' | 'vendor' | 'amount' | 'note' | 'supplierRegistered'>;
type StoredAsset = AssetInput & Pick<FixedAsset, 'id' | 'expenseId'>;

const LIKELY_VEHICLE_COST = 300_000;

function getPurchaseFields({
  id,
  amount,
  date,
  supplierRegistered,
}: AssetPurchase): Pick<FixedAsset, 'expenseId' | 'cost' | 'acquiredOn' | 'supplierRegistered'> {
  return { expenseId: id, cost: amount, acquiredOn: date, supplierRegistered };
}

function buildUnreviewedAsset(purchase: AssetPurchase): FixedAsset {
  const kind = purchase.amount >= LIKELY_VEHICLE_COST ? 'vehicle' : 'equipment';
  return {
    ...getPurchaseFields(purchase),
    id: purchase.id,
    name: [...(purchase.note || purchase.vendor)].slice(0, 25).join(''),
    kind,
    statutoryYears: DEFAULT_STATUTORY_YEARS[kind],
    elapsedMonths: null,
    convertedOn: null,
    method: 'straight_line',
    businessPercent: null,
    disposedOn: null,
    salePrice: null,
    isReviewed: false,
  };
}

/** An edit of the expense can invalidate the stored settings, which then fall back to the defaults. */
function linkPurchase(stored: StoredAsset, purchase: AssetPurchase): FixedAsset {
  const asset = { ...stored, ...getPurchaseFields(purchase), convertedOn: null, isReviewed: true };
  return assetInput.safeParse(asset).success
    ? asset
    : { ...buildUnreviewedAsset(purchase), id: stored.id, name: stored.name };
}

/**
 * Merges the stored assets with the expenses marked as assets. An asset entered by hand with the cost and
 * month of such an expense is the same purchase, and is listed once.
 */
export function buildAssetRegister(storedAssets: StoredAsset[], purchases: AssetPurchase[]): FixedAsset[] {
  const manualAssets = new Set(storedAssets.filter(({ expenseId }) => expenseId === null));
  const purchasedAssets = purchases.map((purchase) => {
    const stored =
      storedAssets.find(({ expenseId }) => expenseId === purchase.id) ??
      [...manualAssets].find(
        ({ cost, acquiredOn }) =>
          cost === purchase.amount && getMonth(acquiredOn) === getMonth(purchase.date),
      );
    if (!stored) return buildUnreviewedAsset(purchase);
    manualAssets.delete(stored);
    return linkPurchase(stored, purchase);
  });
  const assets = [...purchasedAssets, ...[...manualAssets].map((asset) => ({ ...asset, isReviewed: true }))];
  return sortBy(assets, ({ acquiredOn }) => acquiredOn);
}

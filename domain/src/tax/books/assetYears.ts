import type { FixedAsset } from '../../contract/tax/assets';
import { type Day, getYear } from '../../dates';
import type { FilingSettings } from '../filing/settings';
import { applyPercent } from '../rules/arithmetic';
import { isSmallAssetEligible, SMALL_ASSET_ANNUAL_CAP } from '../rules/assetMethods';
import { buildDepreciationSchedule, type DepreciationYear } from '../rules/depreciation';
import type { TaxSource } from '../source';
import type { BookAccount } from './accounts';

/** One asset in one tax year. */
export interface AssetYear extends DepreciationYear {
  /** Carries the method that was applied. */
  asset: FixedAsset;
  /** An immediate write-off was chosen but is not allowed, so straight line applies. */
  isMethodOverridden: boolean;
  account: BookAccount;
  /** The day on which the asset entered the business. */
  startedOn: Day;
  businessPercent: number;
  deductible: number;
  /** The book value removed by a disposal in this year. `closingValue` is then 0. */
  disposedValue: number;
}

function getAssetAccount({ method, kind }: FixedAsset): BookAccount {
  if (method === 'pooled') return '一括償却資産';
  return kind === 'vehicle' ? '車両運搬具' : '工具器具備品';
}

/** An immediate write-off needs a blue return in the year of purchase and room under that year's cap. */
function findRefusedWriteOffs(
  { year, assets, earlierWhiteYears }: TaxSource,
  isBlue: boolean,
): Set<FixedAsset> {
  const refusedAssets = new Set<FixedAsset>();
  const totalByYear = new Map<number, number>();
  for (const asset of assets.filter(({ method }) => method === 'immediate')) {
    const purchaseYear = getYear(asset.acquiredOn);
    const wasBlue = purchaseYear === year ? isBlue : !earlierWhiteYears.includes(purchaseYear);
    const total = (totalByYear.get(purchaseYear) ?? 0) + asset.cost;
    const isAllowed =
      isSmallAssetEligible(asset.cost, asset.acquiredOn, wasBlue) && total <= SMALL_ASSET_ANNUAL_CAP;
    if (isAllowed) totalByYear.set(purchaseYear, total);
    else refusedAssets.add(asset);
  }
  return refusedAssets;
}

/** After the schedule has ended, the asset stays at its last book value. */
function findDepreciationYear(asset: FixedAsset, year: number): DepreciationYear {
  const schedule = buildDepreciationSchedule(asset);
  const finalValue = schedule.at(-1)?.closingValue ?? 0;
  const idleYear = {
    year,
    monthCount: null,
    openingValue: finalValue,
    depreciation: 0,
    closingValue: finalValue,
  };
  return schedule.find((row) => row.year === year) ?? idleYear;
}

/** The assets that have a book value or are disposed of during the year. */
export function listAssetYears(source: TaxSource, settings: FilingSettings): AssetYear[] {
  const { year } = source;
  const refusedAssets = findRefusedWriteOffs(source, settings.isBlue);
  return source.assets.flatMap((registeredAsset) => {
    const isMethodOverridden = refusedAssets.has(registeredAsset);
    const asset: FixedAsset = isMethodOverridden
      ? { ...registeredAsset, method: 'straight_line' }
      : registeredAsset;
    const startedOn = asset.convertedOn ?? asset.acquiredOn;
    const disposalYear = asset.disposedOn ? getYear(asset.disposedOn) : Infinity;
    const removalYear = asset.method === 'pooled' ? Infinity : disposalYear;
    const row = findDepreciationYear(asset, year);
    if (getYear(startedOn) > year || removalYear < year || (row.openingValue === 0 && disposalYear !== year))
      return [];

    const businessPercent =
      asset.businessPercent ?? (asset.kind === 'vehicle' ? settings.vehiclePercent : 100);
    const disposedValue = removalYear === year ? row.closingValue : 0;
    return {
      ...row,
      asset,
      isMethodOverridden,
      account: getAssetAccount(asset),
      startedOn,
      businessPercent,
      deductible: applyPercent(row.depreciation, businessPercent),
      disposedValue,
      closingValue: row.closingValue - disposedValue,
    };
  });
}

/** The business share of the price of an asset sold in the year. */
export function getSaleProceeds({ asset, year, businessPercent }: AssetYear): number {
  const isSoldInYear = asset.disposedOn !== null && getYear(asset.disposedOn) === year;
  return isSoldInYear ? applyPercent(asset.salePrice ?? 0, businessPercent) : 0;
}

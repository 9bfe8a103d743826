import type { Day } from '../../dates';
import { ASSET_THRESHOLD } from '../../expenses/categories';
import { type Bands, findBandValue } from './arithmetic';

/** The exclusive cost limit of 少額減価償却資産, by the last acquisition day to which it applies. */
const SMALL_ASSET_LIMITS: Bands<number, Day> = [
  ['2026-03-31', 300_000],
  ['2029-03-31', 400_000],
];

export const SMALL_ASSET_ANNUAL_CAP = 3_000_000;

/** 一括償却: one third a year. */
export const isPoolEligible = (cost: number): boolean => cost < 200_000;

/** A purchase under `ASSET_THRESHOLD` is an ordinary expense and needs no special rule. */
export function isSmallAssetEligible(cost: number, acquiredOn: Day, isBlue: boolean): boolean {
  return isBlue && cost >= ASSET_THRESHOLD && cost < (findBandValue(SMALL_ASSET_LIMITS, acquiredOn) ?? 0);
}

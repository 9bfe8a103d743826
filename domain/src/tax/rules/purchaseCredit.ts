import type { Day } from '../../dates';
import { type Bands, findBandValue } from './arithmetic';

export const FULL_CREDIT = 100;

/** The percentage credited on a purchase from an unregistered supplier, by the last day to which it applies. */
const TRANSITIONAL_PERCENTS: Bands<number, Day> = [
  ['2026-09-30', 80],
  ['2028-09-30', 70],
  ['2030-09-30', 50],
  ['2031-09-30', 30],
];

export const getTransitionalPercent = (date: Day): number => findBandValue(TRANSITIONAL_PERCENTS, date) ?? 0;

/** 少額特例: a small transaction is fully credited even without a qualified invoice. */
export function isSmallPurchase(date: Day, transactionAmount: number, baseSales: number): boolean {
  return date <= '2029-09-30' && transactionAmount < 10_000 && baseSales <= 100_000_000;
}

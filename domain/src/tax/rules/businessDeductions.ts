import type { Relative } from '../../contract/tax/answers';
import type { TaxYear } from '../years';
import { YEAR_RULES } from './yearRules';

export const BASIC_BLUE_LIMIT = 100_000;

interface BlueConditions {
  /** Double-entry books filed by e-Tax or on paper, or simple books. */
  basis: 'etax' | 'paper' | 'simple';
  isLate: boolean;
  /** 優良な電子帳簿 with its notification. The app's own books do not claim this. */
  isCertified?: boolean;
  revenueTwoYearsAgo?: number;
}

/** The upper limit of 青色申告特別控除. */
export function getBlueLimit(
  year: TaxYear,
  { basis, isLate, isCertified, revenueTwoYearsAgo = 0 }: BlueConditions,
): number {
  const { blueLimits, simpleBooksRevenueLimit } = YEAR_RULES[year];
  if (basis === 'simple') return revenueTwoYearsAgo > simpleBooksRevenueLimit ? 0 : BASIC_BLUE_LIMIT;
  return isLate ? BASIC_BLUE_LIMIT : blueLimits[basis][isCertified ? 'certified' : 'standard'];
}

/** A white filer's 事業専従者控除 for one of `workerCount` family workers. */
export function calculateFamilyWorkerDeduction(
  relation: Relative['relation'],
  profit: number,
  workerCount: number,
): number {
  const cap = relation === 'spouse' ? 860_000 : 500_000;
  return Math.min(cap, Math.floor(Math.max(0, profit) / (workerCount + 1)));
}

import type { AssetInput } from '../../contract/tax/assets';
import { type Day, getDayNumber, getMonth, getMonthNumber, getYear, type Month } from '../../dates';
import { applyPercent, multiplyRoundingDown } from './arithmetic';

export interface DepreciationYear {
  year: number;
  /** Months in use. Null for a method without monthly proration. */
  monthCount: number | null;
  openingValue: number;
  depreciation: number;
  closingValue: number;
}

interface StraightLineInput {
  cost: number;
  usefulYears: number;
  firstMonth: Month;
  lastMonth?: Month;
  /** Defaults to `cost`. */
  initialValue?: number;
}

const MEMORANDUM_VALUE = 1;
const POOL_YEARS = 3;

/** The 定額法 rate in thousandths. */
export const getStraightLineRate = (usefulYears: number): number => Math.ceil(1000 / usefulYears);

/** The 旧定額法 rate in thousandths. The statutory table rounds down up to 20 years and up after that. */
function getFormerStraightLineRate(usefulYears: number): number {
  return usefulYears <= 20 ? Math.floor(1000 / usefulYears) : getStraightLineRate(usefulYears);
}

/** 簡便法: the remaining life plus 20% of the elapsed life, and at least two years. */
export function calculateUsedAssetLife(statutoryYears: number, elapsedMonths: number): number {
  const statutoryMonths = statutoryYears * 12;
  const usedMonths = Math.min(elapsedMonths, statutoryMonths);
  return Math.max(2, Math.floor((5 * (statutoryMonths - usedMonths) + usedMonths) / 60));
}

/** The value lost in private use (減価の額), which stops at 95% of the cost. */
export function calculatePrivateUseDecline(
  cost: number,
  statutoryYears: number,
  privateMonths: number,
): number {
  const rate = getFormerStraightLineRate(Math.floor(statutoryYears * 1.5));
  const privateYears = Math.round(privateMonths / 12);
  return Math.min(multiplyRoundingDown(cost, 9 * rate * privateYears, 10_000), applyPercent(cost, 95));
}

export function buildStraightLineSchedule(input: StraightLineInput): DepreciationYear[] {
  const { cost, usefulYears, firstMonth, lastMonth = '9999-12' } = input;
  const schedule: DepreciationYear[] = [];
  let openingValue = input.initialValue ?? cost;
  for (
    let year = getYear(firstMonth);
    year <= getYear(lastMonth) && openingValue > MEMORANDUM_VALUE;
    year++
  ) {
    const fromMonth = year === getYear(firstMonth) ? getMonthNumber(firstMonth) : 1;
    const toMonth = year === getYear(lastMonth) ? getMonthNumber(lastMonth) : 12;
    const monthCount = toMonth - fromMonth + 1;
    // The agency's own calculator rounds depreciation up.
    const fullAmount = Math.ceil((cost * getStraightLineRate(usefulYears) * monthCount) / 12_000);
    const depreciation = Math.min(fullAmount, openingValue - MEMORANDUM_VALUE);
    schedule.push({
      year,
      monthCount,
      openingValue,
      depreciation,
      closingValue: openingValue - depreciation,
    });
    openingValue -= depreciation;
  }
  return schedule;
}

function buildEqualSchedule(cost: number, firstYear: number, yearCount: number): DepreciationYear[] {
  const annualAmount = Math.ceil(cost / yearCount);
  return Array.from({ length: yearCount }, (_, index) => {
    const openingValue = cost - annualAmount * index;
    const depreciation = Math.min(annualAmount, openingValue);
    return {
      year: firstYear + index,
      monthCount: null,
      openingValue,
      depreciation,
      closingValue: openingValue - depreciation,
    };
  });
}

function countWholeMonths(from: Day, to: Day): number {
  const calendarMonths = (getYear(to) - getYear(from)) * 12 + getMonthNumber(to) - getMonthNumber(from);
  return getDayNumber(to) < getDayNumber(from) ? calendarMonths - 1 : calendarMonths;
}

export function getUsefulYears({ statutoryYears, elapsedMonths }: AssetInput): number {
  return elapsedMonths ? calculateUsedAssetLife(statutoryYears, elapsedMonths) : statutoryYears;
}

/** The book value on the day that the asset enters the business. */
function calculateInitialValue({ cost, statutoryYears, acquiredOn, convertedOn }: AssetInput): number {
  if (!convertedOn) return cost;
  return cost - calculatePrivateUseDecline(cost, statutoryYears, countWholeMonths(acquiredOn, convertedOn));
}

export function buildDepreciationSchedule(asset: AssetInput): DepreciationYear[] {
  const { cost, method, acquiredOn, convertedOn, disposedOn } = asset;
  // A pooled asset keeps its three-year schedule even after disposal.
  if (method !== 'straight_line')
    return buildEqualSchedule(cost, getYear(acquiredOn), method === 'pooled' ? POOL_YEARS : 1);
  return buildStraightLineSchedule({
    cost,
    usefulYears: getUsefulYears(asset),
    firstMonth: getMonth(convertedOn ?? acquiredOn),
    lastMonth: disposedOn ? getMonth(disposedOn) : undefined,
    initialValue: calculateInitialValue(asset),
  });
}

import {
  addDays,
  addMonths,
  countDaysBetween,
  type Day,
  getDayInMonth,
  getDayNumber,
  getMonth,
  getMonthNumber,
  getMonthPeriod,
  getWeekday,
  getYear,
  type Month,
  type Period,
} from '../dates';
import type { Interval } from './tools';

export const getDayPeriod = (day: Day): Period => ({ from: day, to: day });

/** Weeks start on Monday. */
export function getWeekPeriod(day: Day): Period {
  const from = addDays(day, -((getWeekday(day) + 6) % 7));
  return { from, to: addDays(from, 6) };
}

export function getMonthsEndingAt(lastMonth: Month, monthCount: number): Period {
  return { from: `${addMonths(lastMonth, 1 - monthCount)}-01`, to: getMonthPeriod(lastMonth).to };
}

export const countDays = ({ from, to }: Period): number => countDaysBetween(from, to) + 1;

export function countMonths({ from, to }: Period): number {
  return (getYear(to) - getYear(from)) * 12 + getMonthNumber(to) - getMonthNumber(from) + 1;
}

const isMonthEnd = (day: Day): boolean => day === getMonthPeriod(getMonth(day)).to;

export const isWholeMonths = ({ from, to }: Period): boolean => getDayNumber(from) === 1 && isMonthEnd(to);

export function shiftByMonths({ from, to }: Period, monthCount: number): Period {
  return {
    from: getDayInMonth(addMonths(getMonth(from), monthCount), getDayNumber(from)),
    to: getDayInMonth(addMonths(getMonth(to), monthCount), isMonthEnd(to) ? 31 : getDayNumber(to)),
  };
}

/** The period of the same length that ends the day before `period` starts. */
export function getPrecedingPeriod(period: Period): Period {
  if (isWholeMonths(period)) return shiftByMonths(period, -countMonths(period));
  return { from: addDays(period.from, -countDays(period)), to: addDays(period.from, -1) };
}

/** Every day (`YYYY-MM-DD`), month (`YYYY-MM`) or year (`YYYY`) that `period` touches. */
export function listIntervalKeys(period: Period, interval: Interval): string[] {
  const { from, to } = period;
  if (interval === 'day')
    return Array.from({ length: countDays(period) }, (_, index) => addDays(from, index));
  if (interval === 'month')
    return Array.from({ length: countMonths(period) }, (_, index) => addMonths(getMonth(from), index));
  return Array.from({ length: getYear(to) - getYear(from) + 1 }, (_, index) => String(getYear(from) + index));
}

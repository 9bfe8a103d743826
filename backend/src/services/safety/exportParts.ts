import { groupBy } from '@hakobicho/domain/collections';
import { addDays, type Day, getMonth, getMonthPeriod, type Period } from '@hakobicho/domain/dates';
import { sumBy } from '@hakobicho/domain/money';
import type { DayCount } from '../../repositories/dutyRecords';

export const sumRecordCounts = (dayCounts: DayCount[]): number =>
  sumBy(dayCounts, ({ recordCount }) => recordCount);

/**
 * Splits `period` into consecutive parts of at most `maxRecordCount` records, which bounds an export's memory.
 * A month is split only if it alone exceeds the limit. `dayCounts` must be in ascending order.
 */
export function splitPeriod(period: Period, dayCounts: DayCount[], maxRecordCount: number): Period[] {
  const units = [...groupBy(dayCounts, ({ date }) => getMonth(date))].flatMap(([month, days]) => {
    const recordCount = sumRecordCounts(days);
    return recordCount > maxRecordCount ? days : { date: getMonthPeriod(month).from, recordCount };
  });
  const startDays: Day[] = [period.from];
  let partRecordCount = 0;
  for (const { date, recordCount } of units) {
    if (partRecordCount > 0 && partRecordCount + recordCount > maxRecordCount) {
      startDays.push(date);
      partRecordCount = 0;
    }
    partRecordCount += recordCount;
  }
  return startDays.map((from, index) => {
    const nextStart = startDays[index + 1];
    return { from, to: nextStart ? addDays(nextStart, -1) : period.to };
  });
}

import { groupBy } from '../collections';
import type { InvoiceLine } from '../contract/invoices';
import { type Day, getDayNumber, getMonthNumber, getYear, type Period } from '../dates';
import { STANDARD_RATE, sumBy, UNTAXED } from '../money';
import { getTransitionalPercent } from '../tax/rules/purchaseCredit';
import { findRate, QUANTITY_FIELDS, type Rate, type WorkUnit } from './rates';

const UNIT_LABELS: Record<WorkUnit, string> = { parcel: '個建', day: '日当', hour: '時間制', run: '便建' };
const TOLL_DESCRIPTION = '高速道路料金（立替金）';

export interface Work {
  id: string;
  date: Day;
  deliveries: number;
  hours: number;
  runs: number;
  tolls: number;
  /** Another record already covers this driver, day and assignment. */
  isRepeat: boolean;
}

export interface PricedWork extends Pick<Work, 'id' | 'date' | 'tolls'> {
  description: string;
  qty: number;
  unitPrice: number;
}

function getWorkQuantity(work: Work, unit: WorkUnit): number {
  const field = QUANTITY_FIELDS[unit];
  if (field) return work[field];
  // A daily rate is earned once a day, however many records the day has.
  return work.isRepeat ? 0 : 1;
}

export function priceWork(
  work: Work,
  { name, unit, rates }: { name: string; unit: WorkUnit; rates: Rate[] },
  rateField: 'billRate' | 'payRate',
): PricedWork {
  return {
    id: work.id,
    date: work.date,
    tolls: work.tolls,
    description: `${name}（${UNIT_LABELS[unit]}）`,
    qty: getWorkQuantity(work, unit),
    unitPrice: findRate(rates, work.date)?.[rateField] ?? 0,
  };
}

function toDailyLines({ date, description, qty, unitPrice, tolls }: PricedWork): InvoiceLine[] {
  const lines: InvoiceLine[] = [];
  if (qty > 0)
    lines.push({ workFrom: date, workTo: date, description, qty, unitPrice, taxRate: STANDARD_RATE });
  if (tolls > 0)
    lines.push({
      workFrom: date,
      workTo: date,
      description: TOLL_DESCRIPTION,
      qty: 1,
      unitPrice: tolls,
      taxRate: UNTAXED,
    });
  return lines;
}

const isTollLine = (line: InvoiceLine): boolean => line.description === TOLL_DESCRIPTION && line.qty === 1;

/** Lines merge only within one billing period, one tax year and one step of the transitional tax credit. */
function getMergeKey(line: InvoiceLine, closingDay: number): string {
  const closingMonthNumber = getMonthNumber(line.workTo) + (getDayNumber(line.workTo) > closingDay ? 1 : 0);
  const creditPercent = getTransitionalPercent(line.workTo);
  const price = isTollLine(line) ? 'any' : line.unitPrice;
  return [
    getYear(line.workTo),
    creditPercent,
    closingMonthNumber,
    line.taxRate,
    price,
    line.description,
  ].join();
}

/** The shortest period that contains all of `periods`, which must not be empty. */
export function mergePeriods(periods: readonly Period[]): Period {
  return periods.reduce((merged, { from, to }) => ({
    from: from < merged.from ? from : merged.from,
    to: to > merged.to ? to : merged.to,
  }));
}

/** From the first to the last day of work on `lines`, which must not be empty. */
export function getWorkPeriod(lines: readonly InvoiceLine[]): Period {
  return mergePeriods(lines.map(({ workFrom, workTo }) => ({ from: workFrom, to: workTo })));
}

function mergeLines(lines: [InvoiceLine, ...InvoiceLine[]]): InvoiceLine {
  const { from: workFrom, to: workTo } = getWorkPeriod(lines);
  const line = { ...lines[0], workFrom, workTo };
  if (isTollLine(line)) return { ...line, unitPrice: sumBy(lines, ({ unitPrice }) => unitPrice) };
  // Rounding to the precision of `qty` removes the floating-point error of the sum.
  return { ...line, qty: Number(sumBy(lines, ({ qty }) => qty).toFixed(3)) };
}

/** One line for each assignment, rate, billing period and year, grouped by assignment, then the tolls. */
export function buildWorkLines(
  work: readonly PricedWork[],
  closingDay: number,
  existingLines: readonly InvoiceLine[] = [],
): InvoiceLine[] {
  const groups = groupBy([...existingLines, ...work.flatMap(toDailyLines)], (line) =>
    getMergeKey(line, closingDay),
  );
  const mergedLines = [...groups.values()].map(mergeLines);
  const lines = [...groupBy(mergedLines, ({ description }) => description).values()].flat();
  return [...lines.filter((line) => !isTollLine(line)), ...lines.filter(isTollLine)];
}

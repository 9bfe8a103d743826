import { day } from '../contract/fields';
import { addDays, getMonth, getMonthPeriod } from '../dates';
import { normalizeDay, normalizeText } from '../normalize';

/** The text of a row's mapped cells, by field. A blank cell is undefined. */
export type Cells<Field extends string> = Partial<Record<Field, string>>;

const EXCEL_EPOCH = '1899-12-30';
const HEISEI_OFFSET = 1988;
const MONTH_NAMES = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];

/** Drops a unit and the closing dash of `¥1,000-`, and reads an accountant's `(500)` as negative. */
export function normalizeNumberCell(cell: string | undefined): string | undefined {
  return (
    cell &&
    normalizeText(cell)
      .replace(/km|キロ|jpy|yen|['’]|(?<=\d)\.?-$/gi, '')
      .replace(/^\((.*)\)$/, '-$1')
  );
}

/** Reads `5 Jan 2026`, `Jan 5, 2026`, and a year-last date whose order is certain, such as `1/25/2026`. */
function reorderYearLastDate(text: string): string {
  const [, first = '', second = '', year] = /^(\w+)[-/. ]+(\w+)[-/., ]+(\d{4})$/.exec(text) ?? [];
  const getNamedMonth = (part: string): number => MONTH_NAMES.indexOf(part.slice(0, 3).toLowerCase()) + 1;
  if (!year) return text;
  if (getNamedMonth(first)) return `${year}-${getNamedMonth(first)}-${second}`;
  if (getNamedMonth(second)) return `${year}-${getNamedMonth(second)}-${first}`;
  if (Number(first) > 12) return `${year}-${second}-${first}`;
  return Number(second) > 12 || Number(first) === Number(second) ? `${year}-${first}-${second}` : text;
}

/** Adds what spreadsheets hold to the spellings of `normalizeDay`: times, weekdays, 平成 and serial numbers. */
export function normalizeDayCell(cell: string | undefined): string | undefined {
  if (!cell) return undefined;
  const text = normalizeText(cell)
    .replace(/[T\s]+\d{1,2}:\d\d(:[\d.]+)?\s?([AP]M|\+09:?00)?$/i, '')
    .replace(/\s?(\(\D+\)|[日月火水木金土]曜日?)$/, '')
    .replace(/^(?:平成|H)(\d{1,2})/i, (_, year: string) => String(HEISEI_OFFSET + Number(year)));
  const isSerialNumber = /^[3-6]\d{4}(\.\d+)?$/.test(text);
  return isSerialNumber
    ? addDays(EXCEL_EPOCH, Math.floor(Number(text)))
    : normalizeDay(reorderYearLastDate(text));
}

/** A month such as `2026年1月分` becomes its last day, since monthly income is booked when the month closes. */
export function normalizeDayOrMonthCell(cell: string | undefined): string | undefined {
  const monthText = /^(\d{4}[-/]\d\d?|\D{0,2}\d+年\d\d?)(月[分度]?)?$/.exec(normalizeText(cell ?? ''))?.[1];
  const firstDay = monthText && day.safeParse(`${monthText}/1`).data;
  return firstDay ? getMonthPeriod(getMonth(firstDay)).to : normalizeDayCell(cell);
}

/** Names the cause when a cell that failed as a date is a date of an ambiguous kind. */
export function explainDateProblem(cell: string): string {
  const text = normalizeText(cell);
  if (/^\d{1,2}[-/.月]\d{1,2}日?$/.test(text)) return 'import_year_missing';
  return /^\d{1,2}[-/.年]\d{1,2}[-/.月]\d/.test(text) ? 'import_date_ambiguous' : 'not_date';
}

/** `5.000` is five thousand in Europe and five in Japan. */
export const isAmbiguousNumber = (cell: string): boolean =>
  /^\D?[1-9]\d{0,2}(\.\d{3})+\D{0,3}$/.test(normalizeText(cell));

/** Reads `10%`, Excel's `0.1`, `課税仕入 8%(軽)` or `非課税`. Other text is returned for validation to reject. */
export function parseTaxRate(cell: string | undefined): number | string | undefined {
  if (!cell) return undefined;
  const text = normalizeText(cell);
  if (/非課|不課|対象外|免税|なし/.test(text)) return 0;
  const rate = Number(/[\d.]+/.exec(text)?.[0]);
  if (!Number.isNaN(rate)) return rate < 1 ? Math.round(rate * 100) : rate;
  if (text.includes('軽')) return 8;
  return /課税|標準|税込|内税/.test(text) ? 10 : cell;
}

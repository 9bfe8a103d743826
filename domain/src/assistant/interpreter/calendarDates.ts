import {
  addMonths,
  type Day,
  getDayInMonth,
  getDayNumber,
  getMonth,
  getYear,
  getYearPeriod,
  type Month,
  type Period,
  REIWA_OFFSET,
} from '../../dates';
import { getDayPeriod, getMonthsEndingAt } from '../periods';

const YEAR_OFFSETS: Record<string, number> = { 一昨年: -2, 去年: -1, 前年: -1, 今年: 0, 来年: 1 };
const MONTH_OFFSETS: Record<string, number> = { 先々月: -2, 先月: -1, 前月: -1, 今月: 0, 再来月: 2, 来月: 1 };
// prettier-ignore
const MONTH_RANGES: Record<string, [first: number, last: number]> = {
  上半期: [1, 6], 上期: [1, 6], 前半: [1, 6], 下半期: [7, 12], 下期: [7, 12], 後半: [7, 12],
  第1四半期: [1, 3], 第2四半期: [4, 6], 第3四半期: [7, 9], 第4四半期: [10, 12],
};
// prettier-ignore
const DAY_RANGES: Record<string, [first: number, last: number]> = {
  上旬: [1, 10], 中旬: [11, 20], 下旬: [21, 31], 前半: [1, 15], 後半: [16, 31], 初め: [1, 1], 末: [31, 31],
};

const YEAR = `(?:19|20)\\d\\d年度?|令和(?:\\d{1,2}|元)(?:年度?)?|\\d{1,2}年間?前|[23]\\d年|${Object.keys(YEAR_OFFSETS).join('|')}`;
const MONTH = `\\d{1,2}ヶ月前|\\d{1,2}月|${Object.keys({ ...MONTH_OFFSETS, ...MONTH_RANGES }).join('|')}`;
const DAY = `\\d{1,2}日(?!間)|${Object.keys(DAY_RANGES).join('|')}`;

export const YEAR_PATTERN = new RegExp(`(?<!\\d)(${YEAR})(?:の?1年間?)?`, 'g');
export const MONTH_PATTERN = new RegExp(
  `(?<!\\d)(?:(${YEAR})(?:の暮れ)?[の、 ]?)?(${MONTH})(?:の?(${DAY}))?`,
  'g',
);

function parseYear(expression: string, today: Day): number {
  const offset = YEAR_OFFSETS[expression];
  if (offset !== undefined) return getYear(today) + offset;
  const number = Number(/\d+/.exec(expression)?.[0] ?? 1);
  if (expression.startsWith('令和')) return REIWA_OFFSET + number;
  if (expression.endsWith('前')) return getYear(today) - number;
  return number < 100 ? 2000 + number : number;
}

export const parseYearPeriod = (expression: string, today: Day): Period =>
  getYearPeriod(parseYear(expression, today));

/** The days of `month` that `expression` names. Empty when the month has no such day. */
export function listDayCandidates(month: Month, expression = ''): Period[] {
  const dayNumber = parseInt(expression);
  if (Number.isNaN(dayNumber)) {
    const [first, last] = DAY_RANGES[expression] ?? [1, 31];
    return [{ from: getDayInMonth(month, first), to: getDayInMonth(month, last) }];
  }
  const day = getDayInMonth(month, dayNumber);
  return dayNumber > 0 && getDayNumber(day) === dayNumber ? [getDayPeriod(day)] : [];
}

/** Every period that the groups of `MONTH_PATTERN` can mean, in ascending order. */
export function listMonthCandidates([year, month = '', day]: (string | undefined)[], today: Day): Period[] {
  const offset = month.endsWith('ヶ月前') ? -parseInt(month) : MONTH_OFFSETS[month];
  if (offset !== undefined) {
    const relativeMonth = addMonths(getMonth(today), offset);
    return listDayCandidates(year ? parseYear(year, today) + relativeMonth.slice(4) : relativeMonth, day);
  }
  const [first, last] = MONTH_RANGES[month] ?? [parseInt(month), parseInt(month)];
  if (first < 1 || last > 12) return [];
  const nearbyYears = Array.from({ length: 12 }, (_, index) => getYear(today) - 10 + index);
  return (year ? [parseYear(year, today)] : nearbyYears).flatMap((candidateYear) => {
    const lastMonth = `${candidateYear}-${String(last).padStart(2, '0')}`;
    return first === last
      ? listDayCandidates(lastMonth, day)
      : [getMonthsEndingAt(lastMonth, last - first + 1)];
  });
}

/** Rewrites `2026/12/1`, `12/1` and `4〜6月` with 年, 月 and 日. */
export function normalizeNumericDates(text: string): string {
  return text
    .replace(/(?<!\d)(20\d\d|(?<=令和)\d{1,2})[-/.](\d{1,2})[-/.](\d{1,2})(?!\d)/g, '$1年$2月$3日')
    .replace(/(?<!\d)(20\d\d)[-/.](\d{1,2})(?![\d円])月?/g, '$1年$2月')
    .replace(/(?<!\d)(20\d\d)(0[1-9]|1[0-2])(?=分?の(?!請求))/g, '$1年$2月')
    .replace(/(?<![\d/])(\d{1,2})\/(\d{1,2})(?![\d/])日?/g, '$1月$2日')
    .replace(/(?<![\d■])(\d{1,2})(〜|-|から)(\d{1,2})([月日])/g, '$1$4$2$3$4')
    .replace(/(?<!\d)(20[1-3]\d)(?=の|と)/g, '$1年')
    .replace(/(?<![\d今先来前々])月(末|初め?)/g, (_, part: string) => (part === '末' ? '今月末' : '今月初め'))
    .replace(/(?<=月)の?1ヶ月間?(?!前)/g, '')
    .replace(/(年初|年明け|年始)(から|来)/g, '今年1月1日から')
    .replace(/(?:その)?前の(月|年|週)/g, '前$1');
}

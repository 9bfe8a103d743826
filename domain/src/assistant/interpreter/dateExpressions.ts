import { addDays, addMonths, type Day, getMonth, getMonthNumber, type Period } from '../../dates';
import { getDayPeriod, getMonthsEndingAt, getWeekPeriod } from '../periods';
import {
  listDayCandidates,
  listMonthCandidates,
  MONTH_PATTERN,
  parseYearPeriod,
  YEAR_PATTERN,
} from './calendarDates';
import { maskSpans, type Span, toSpan } from './spans';

export interface DateExpression extends Span {
  /** Every period that the words can mean, in ascending order. Empty for a date that does not exist. */
  candidates: Period[];
}

interface DateRule {
  pattern: RegExp;
  listCandidates: (groups: (string | undefined)[], today: Day) => Period[];
}

const DAY_OFFSETS: Record<string, number> = { 一昨日: -2, 昨日: -1, 今日: 0, 明日: 1, 明後日: 2 };
const WEEK_OFFSETS: Record<string, number> = { 先々週: -2, 先週: -1, 前週: -1, 今週: 0, 来週: 1 };

function getWeekOrWeekday(today: Day, weekOffset: number, weekday?: string): Period {
  const week = getWeekPeriod(addDays(today, 7 * weekOffset));
  return weekday ? getDayPeriod(addDays(week.from, '月火水木金土日'.indexOf(weekday))) : week;
}

function listRecentPeriods([digits, unit]: (string | undefined)[], today: Day): Period[] {
  const count = Number(digits);
  if (count === 0) return [];
  if (unit === 'ヶ月') return [getMonthsEndingAt(getMonth(today), count)];
  if (unit === '年') return [getMonthsEndingAt(getMonth(today), count * 12)];
  return [{ from: addDays(today, 1 - (unit === '週' ? count * 7 : count)), to: today }];
}

/** The text that a rule matches is masked for the later rules. */
const DATE_RULES: DateRule[] = [
  {
    pattern: /(?:直近|過去|最近|ここ|この)の? ?(\d{1,3})(ヶ月|年|週|日)間?/g,
    listCandidates: listRecentPeriods,
  },
  { pattern: MONTH_PATTERN, listCandidates: listMonthCandidates },
  { pattern: YEAR_PATTERN, listCandidates: ([year = ''], today) => [parseYearPeriod(year, today)] },
  { pattern: /半年/g, listCandidates: (_, today) => [getMonthsEndingAt(getMonth(today), 6)] },
  {
    pattern: /([今前])四半期/g,
    listCandidates([prefix], today) {
      const quarterEnd = addMonths(getMonth(today), 2 - ((getMonthNumber(today) - 1) % 3));
      return [getMonthsEndingAt(addMonths(quarterEnd, prefix === '前' ? -3 : 0), 3)];
    },
  },
  {
    pattern: /一昨日|昨日|今日|明後日|明日/g,
    listCandidates: ([word = ''], today) => [getDayPeriod(addDays(today, DAY_OFFSETS[word] ?? 0))],
  },
  {
    pattern: /(?<!\d)(\d{1,3})(日|週)間?(前|後|以内)/g,
    listCandidates([count, unit, direction], today) {
      const dayCount = Number(count) * (unit === '週' ? 7 : 1);
      return [getDayPeriod(addDays(today, direction === '前' ? -dayCount : dayCount))];
    },
  },
  {
    pattern: /(先々週|先週|前週|今週|来週)(?:の?([月火水木金土日])曜日?)?/g,
    listCandidates: ([week = '', weekday], today) => [
      getWeekOrWeekday(today, WEEK_OFFSETS[week] ?? 0, weekday),
    ],
  },
  {
    pattern: /(?<!■[ (]?)([月火水木金土日])曜日?/g,
    listCandidates: ([weekday], today) =>
      [-1, 0, 1].map((offset) => getWeekOrWeekday(today, offset, weekday)),
  },
  {
    pattern: /(?<!\d|[円×][をで ]*)(\d{1,2})(ヶ月|年(?=間|分)|週(?=間))間?/g,
    listCandidates: listRecentPeriods,
  },
  {
    // Beside a price, `20日` is a quantity.
    pattern: /(?<!\d|× ?|円[をでの] ?)(\d{1,2}日)(?!分|間|あたり|当たり| ?×)/g,
    listCandidates: ([day], today) =>
      Array.from({ length: 72 }, (_, index) => addMonths(getMonth(today), index - 59)).flatMap((month) =>
        listDayCandidates(month, day),
      ),
  },
];

/** The date expressions in `text`, in reading order. */
export function findDateExpressions(text: string, today: Day): DateExpression[] {
  const expressions: DateExpression[] = [];
  for (const { pattern, listCandidates } of DATE_RULES) {
    for (const match of maskSpans(text, expressions).matchAll(pattern)) {
      const groups = match.length > 1 ? match.slice(1) : [match[0]];
      expressions.push({ ...toSpan(match), candidates: listCandidates(groups, today) });
    }
  }
  return expressions.sort((first, second) => first.start - second.start);
}

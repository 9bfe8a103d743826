import { type Day, getMonth, getMonthPeriod, getYear, getYearPeriod, type Period } from '../../dates';
import { countDays, getDayPeriod, getPrecedingPeriod, getWeekPeriod, shiftByMonths } from '../periods';
import type { ParsedRequest } from './request';

type PeriodPair = [Period, Period];

const isYearLong = (period: Period): boolean => countDays(period) >= 365;

/** Today, this week, this month or this year, whichever is as long as `period`. */
function getCurrentPeriodLike(period: Period, today: Day): Period {
  if (countDays(period) === 1) return getDayPeriod(today);
  if (countDays(period) === 7) return getWeekPeriod(today);
  return isYearLong(period) ? getYearPeriod(getYear(today)) : getMonthPeriod(getMonth(today));
}

function pairStatedPeriods(first: Period, second: Period): PeriodPair {
  // 今月は去年と比べて means the same month of last year.
  if (isYearLong(first) !== isYearLong(second) || (first.from === second.from && first.to === second.to)) {
    const shorter = isYearLong(first) ? second : first;
    return [shorter, shiftByMonths(shorter, -12)];
  }
  return [first, second];
}

function findPeriodPair(request: ParsedRequest, contextPeriod: Period | undefined): PeriodPair {
  const { text, words, today, periodMentions } = request;
  // 前月 and 前年 are relative to the other period, not to today.
  const [first, second] = periodMentions.flatMap(({ start, past }) =>
    text[start] === '前' ? [] : (past ?? []),
  );
  if (first && second) return pairStatedPeriods(first, second);

  const period = first ?? contextPeriod ?? getMonthPeriod(getMonth(today));
  if (/昨対|前年/.test(text)) return [period, shiftByMonths(period, -12)];
  // 11月から12月で増えた compares the two ends of the range.
  if (first && /月から.*月(で|にかけ|は)/.test(text))
    return [getMonthPeriod(getMonth(first.to)), getMonthPeriod(getMonth(first.from))];
  const isBaseline = /■(と|より|比|に比|から|に対)|(with|to|than|vs\.?|versus|against|from) ■/i.test(words);
  if (first && isBaseline && periodMentions.length === 1) {
    const current = contextPeriod ?? getCurrentPeriodLike(first, today);
    if (current.from !== first.from) return pairStatedPeriods(current, first);
  }
  return [period, getPrecedingPeriod(period)];
}

/** The two periods to compare, the later one first. `contextPeriod` is the period of the previous answer. */
export function findComparedPeriods(
  request: ParsedRequest,
  contextPeriod: Period | undefined,
): Period & { againstFrom: Day; againstTo: Day } {
  const [first, second] = findPeriodPair(request, contextPeriod);
  const [later, earlier] = first.from >= second.from ? [first, second] : [second, first];
  return { from: later.from, to: later.to, againstFrom: earlier.from, againstTo: earlier.to };
}

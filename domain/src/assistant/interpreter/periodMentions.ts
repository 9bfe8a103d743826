import { type Day, getMonth, getMonthPeriod, getYear, type Period } from '../../dates';
import { isWholeMonths } from '../periods';
import { type DateExpression, findDateExpressions } from './dateExpressions';
import type { Span } from './spans';

export interface PeriodMention extends Span {
  /** A date with no year is the latest one not in the future. Undefined when the date does not exist. */
  past: Period | undefined;
  /** A date with no year is the next one, as a due date is. */
  future: Period | undefined;
}

const RANGE_CONNECTOR = /^ ?(から|より|〜|-|ー|to|through|thru|until|till)[ 、]?$/i;

const findLatest = ({ candidates }: DateExpression, day: Day): Period | undefined =>
  candidates.findLast(({ from }) => from <= day) ?? candidates[0];

const findNext = ({ candidates }: DateExpression, day: Day): Period | undefined =>
  candidates.find(({ to }) => to >= day) ?? candidates.at(-1);

function joinPeriods(first: Period | undefined, last: Period | undefined): Period | undefined {
  return first && last && first.from <= last.to ? { from: first.from, to: last.to } : undefined;
}

function resolveRange(first: DateExpression, last: DateExpression, today: Day): PeriodMention {
  const extendToLast = (start: Period | undefined): Period | undefined =>
    joinPeriods(start, start && findNext(last, start.from));
  const end = findLatest(last, getMonthPeriod(getMonth(today)).to);
  // The more specific end of the range fixes the year and month of the other.
  const past =
    first.candidates.length < last.candidates.length
      ? extendToLast(findLatest(first, today))
      : joinPeriods(end && findLatest(first, end.to), end);
  return { start: first.start, end: last.end, past, future: extendToLast(findNext(first, today)) };
}

function isRange(text: string, first: Span, last: Span): boolean {
  const connector = text.slice(first.end, last.start);
  if (/compar|difference/i.test(text) && /to|and/i.test(connector)) return false;
  if (connector === 'より') return text.startsWith('まで', last.end);
  return (
    RANGE_CONNECTOR.test(connector) ||
    (connector === ' and ' && /between $/i.test(text.slice(0, first.start)))
  );
}

/** 15日まで starts with its month, and 11月まで with its year. */
function extendToStart(period: Period): Period {
  const from = isWholeMonths(period) ? `${getYear(period.from)}-01-01` : `${getMonth(period.from)}-01`;
  return { from, to: period.to };
}

function resolveSingle(
  text: string,
  expression: DateExpression,
  today: Day,
  previous?: PeriodMention,
): PeriodMention {
  const { start, end } = expression;
  // In 2025年11月と12月, the year covers both months.
  const sharesYear = previous?.past && /年の?\d+月と\d+月$/.test(text.slice(previous.start, end));
  const past = findLatest(
    expression,
    sharesYear && previous.past ? `${getYear(previous.past.to)}-12-31` : today,
  );
  const isOpenEnded = /^(から|以降|以来)/.test(text.slice(end)) || /since $/i.test(text.slice(0, start));
  const mention = { start, end, past, future: findNext(expression, today) };
  if (past && text.startsWith('まで', end)) return { ...mention, past: extendToStart(past) };
  return past && isOpenEnded && past.from <= today
    ? { ...mention, past: { from: past.from, to: today } }
    : mention;
}

/** The periods that `text` names, in reading order. `AからB` is one period. */
export function findPeriodMentions(text: string, today: Day): PeriodMention[] {
  const expressions = findDateExpressions(text, today);
  const mentions: PeriodMention[] = [];
  expressions.forEach((expression, index) => {
    const previous = mentions.at(-1);
    if (previous && expression.start < previous.end) return;
    const next = expressions[index + 1];
    mentions.push(
      next && isRange(text, expression, next)
        ? resolveRange(expression, next, today)
        : resolveSingle(text, expression, today, previous),
    );
  });
  // In 今月の売上、今日まで, today is no second period.
  const isAsOfToday = ({ start }: Span): boolean => /^今日(まで|の?時点|現在)/.test(text.slice(start));
  return mentions.length > 1 ? mentions.filter((mention) => !isAsOfToday(mention)) : mentions;
}

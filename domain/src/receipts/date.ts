import { day as daySchema } from '../contract/fields';
import { addDays, type Day, getWeekday, REIWA_OFFSET } from '../dates';
import { type Extracted, tallyVotes } from './extracted';

// Ticket machines pad with a hyphen, as in `2025.-8.26`.
const DATE =
  /(?:(?<fullYear>20\d\d)|(?<era>令和|(?<![A-Z])R)\s?(?<eraYear>元|\d\d?)|(?<![\d.,/-])(?<shortYear>\d\d|\d(?=\s?年)))\s?[年/.-][\s.-]{0,2}(?<month>\d\d?)\s?[月/.-][\s.-]{0,2}(?<dayNumber>[0-3]\d|\d)(?!-\d)(?:\s?日)?(?:\s?\((?<weekday>[日月火水木金土]))?/g;
const TIME = /\d\s?[:時]\s?\d\d/;
const WEEKDAYS = '日月火水木金土';
/** A two-digit year below this is 令和, since no receipt in use is from before 2015. */
const MIN_WESTERN_SHORT_YEAR = 15;
const MAX_AGE_DAYS = 10 * 365;
const RECENT_DAYS = 365;

function parseYear({ fullYear, era, eraYear, shortYear }: Record<string, string | undefined>): number {
  if (fullYear) return Number(fullYear);
  if (era) return REIWA_OFFSET + (Number(eraYear) || 1);
  return Number(shortYear) + (Number(shortYear) < MIN_WESTERN_SHORT_YEAR ? REIWA_OFFSET : 2000);
}

function getRowWeight(row: string): number {
  if (/期限|有効|まで|迄|次回|期間/.test(row)) return 0;
  // Overnight parking is paid on the day of exit.
  if (/[入人][庫場車]/.test(row)) return 1;
  return 2 + Number(TIME.test(row)) + Number(/精算|出[庫場]|利用|領収|発行|取引/.test(row));
}

/** The day of the purchase. A printed weekday confirms it, and a day after `today` is never accepted. */
export function extractDate(rows: string[], today: Day): Extracted<Day> | undefined {
  const candidates = rows.flatMap((row) =>
    [...row.matchAll(DATE)].flatMap(({ 0: text, groups = {} }) => {
      const value = daySchema.safeParse(`${parseYear(groups)}-${groups.month}-${groups.dayNumber}`).data;
      // `23-4-5` alone is more likely a street address.
      const isAmbiguous = groups.shortYear && !/[年/]/.test(text) && !TIME.test(row);
      const weight = getRowWeight(row);
      if (!value || isAmbiguous || weight === 0) return [];
      if (value > today || value < addDays(today, -MAX_AGE_DAYS)) return [];
      const matchesWeekday = groups.weekday ? WEEKDAYS[getWeekday(value)] === groups.weekday : undefined;
      return {
        value,
        matchesWeekday,
        weight: matchesWeekday === false ? 1 : weight + (matchesWeekday ? 1 : 0),
      };
    }),
  );
  const [best, runnerUp] = tallyVotes(candidates);
  if (!best) return undefined;
  const weekdayChecks = candidates
    .filter(({ value }) => value === best.value)
    .map(({ matchesWeekday }) => matchesWeekday);
  const isPlausible =
    weekdayChecks.includes(true) ||
    (!weekdayChecks.includes(false) && best.value >= addDays(today, -RECENT_DAYS));
  return { value: best.value, isDoubtful: !isPlausible || best.score === runnerUp?.score };
}

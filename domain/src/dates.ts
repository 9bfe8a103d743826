import { addDays as addDaysToDate } from 'date-fns/addDays';
import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A calendar day in Japan as `YYYY-MM-DD`. Days compare and sort as strings. */
export type Day = string;
/** A calendar month as `YYYY-MM`. */
export type Month = string;
/** A timestamp as ISO 8601 in UTC. */
export type Instant = string;

/** Both ends are included. */
export interface Period {
  from: Day;
  to: Day;
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const REIWA_OFFSET = 2018;

// Japan has no daylight saving, so a fixed offset is exact and needs no Intl time zones.
function formatJstTimestamp(timestamp: Date | Instant): string {
  return new Date(new Date(timestamp).getTime() + 9 * HOUR_MS).toISOString();
}

export const getJstDay = (timestamp: Date | Instant): Day => formatJstTimestamp(timestamp).slice(0, 10);
export const getJstTime = (timestamp: Date | Instant): string => formatJstTimestamp(timestamp).slice(11, 16);
export const getToday = (): Day => getJstDay(new Date());
export const getMonth = (day: Day): Month => day.slice(0, 7);
export const getYear = (dayOrMonth: string): number => Number(dayOrMonth.slice(0, 4));
export const getMonthNumber = (dayOrMonth: string): number => Number(dayOrMonth.slice(5, 7));
export const getDayNumber = (day: Day): number => Number(day.slice(8));

/** Sunday is 0. */
export const getWeekday = (day: Day): number => parseISO(day).getDay();

/** Converts `day` and `time` (`HH:mm`) in JST to a UTC timestamp. */
export function toInstant(day: Day, time = '00:00'): Instant {
  return new Date(`${day}T${time}:00+09:00`).toISOString();
}

export function addMilliseconds(timestamp: Date | Instant, milliseconds: number): Instant {
  return new Date(new Date(timestamp).getTime() + milliseconds).toISOString();
}

export function addDays(day: Day, count: number): Day {
  return lightFormat(addDaysToDate(parseISO(day), count), 'yyyy-MM-dd');
}

export function countDaysBetween(from: Day, to: Day): number {
  return differenceInCalendarDays(parseISO(to), parseISO(from));
}

export function addMonths(month: Month, count: number): Month {
  return lightFormat(addMonthsToDate(parseISO(month), count), 'yyyy-MM');
}

/** Clamps `dayNumber` to the length of `month`, so 31 always means 月末. */
export function getDayInMonth(month: Month, dayNumber: number): Day {
  return `${month}-${String(Math.min(dayNumber, getDaysInMonth(parseISO(month)))).padStart(2, '0')}`;
}

export function getMonthPeriod(month: Month): Period {
  return { from: getDayInMonth(month, 1), to: getDayInMonth(month, 31) };
}

export const getYearPeriod = (year: number): Period => ({ from: `${year}-01-01`, to: `${year}-12-31` });

export function formatJapaneseDay(day: Day): string {
  return `${getYear(day)}年${getMonthNumber(day)}月${getDayNumber(day)}日`;
}

export const formatSlashedDay = (day: Day): string => day.replaceAll('-', '/');

/** `2026/12/01〜12/31`, or a single day. */
export function formatPeriod({ from, to }: Period): string {
  if (from === to) return formatSlashedDay(from);
  return `${formatSlashedDay(from)}〜${formatSlashedDay(getYear(from) === getYear(to) ? to.slice(5) : to)}`;
}

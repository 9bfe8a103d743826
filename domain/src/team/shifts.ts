import { addMilliseconds, countDaysBetween, type Day, DAY_MS, getJstDay, type Instant } from '../dates';

const DAYS_PER_WEEK = 7;
const WEEK_MS = DAYS_PER_WEEK * DAY_MS;

/** `end` is excluded, so back-to-back intervals do not overlap. */
export interface Interval {
  start: Instant;
  end: Instant;
}

export const isOverlapping = (first: Interval, second: Interval): boolean =>
  first.start < second.end && second.start < first.end;

export function addWeeks({ start, end }: Interval, weekCount: number): Interval {
  return {
    start: addMilliseconds(start, weekCount * WEEK_MS),
    end: addMilliseconds(end, weekCount * WEEK_MS),
  };
}

/** Rounds, because a single shift of a series may have been moved. */
export function countWeeksBetween(from: Instant, to: Instant): number {
  return Math.round((Date.parse(to) - Date.parse(from)) / WEEK_MS);
}

/** `first`, followed by its weekly repeats that start on or before `repeatUntil`. */
export function expandWeekly(first: Interval, repeatUntil: Day | null): Interval[] {
  const dayCount = repeatUntil === null ? 0 : countDaysBetween(getJstDay(first.start), repeatUntil);
  const length = Math.floor(dayCount / DAYS_PER_WEEK) + 1;
  return Array.from({ length }, (_, weekIndex) => addWeeks(first, weekIndex));
}

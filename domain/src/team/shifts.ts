import type { Shift } from '../contract/team/shifts';
import {
  addDays,
  addMilliseconds,
  countDaysBetween,
  type Day,
  DAY_MS,
  getJstDay,
  getWeekday,
  type Instant,
  type Period,
  toInstant,
} from '../dates';

/** `end` is excluded, so back-to-back intervals do not overlap. */
export interface Interval {
  start: Instant;
  end: Instant;
}

export const isOverlapping = (first: Interval, second: Interval): boolean =>
  first.start < second.end && second.start < first.end;

export function getPeriodInterval({ from, to }: Period): Interval {
  return { start: toInstant(from), end: toInstant(addDays(to, 1)) };
}

/** An `endTime` before `startTime` is on the next day. Both are `HH:mm` in JST. */
export function buildInterval(day: Day, startTime: string, endTime: string): Interval {
  const endDay = endTime < startTime ? addDays(day, 1) : day;
  return { start: toInstant(day, startTime), end: toInstant(endDay, endTime) };
}

export function offsetInterval({ start, end }: Interval, dayCount: number): Interval {
  return { start: addMilliseconds(start, dayCount * DAY_MS), end: addMilliseconds(end, dayCount * DAY_MS) };
}

/** The times of `first` on each of `repeatWeekdays`, from its day up to and including `repeatUntil`. */
export function expandWeekly(
  first: Interval,
  { repeatUntil, repeatWeekdays }: { repeatUntil: Day | null; repeatWeekdays: number[] },
): Interval[] {
  if (repeatUntil === null) return [first];
  const firstDay = getJstDay(first.start);
  const weekdays = repeatWeekdays.length > 0 ? repeatWeekdays : [getWeekday(firstDay)];
  const dayCount = countDaysBetween(firstDay, repeatUntil) + 1;
  return Array.from({ length: dayCount }, (_, dayOffset) => dayOffset)
    .filter((dayOffset) => weekdays.includes(getWeekday(addDays(firstDay, dayOffset))))
    .map((dayOffset) => offsetInterval(first, dayOffset));
}

/** The ids of the shifts that overlap another of the same driver. `shifts` must be sorted by `start`. */
export function findOverlappingShiftIds(shifts: Shift[]): Set<string> {
  const overlappingIds = new Set<string>();
  const latestEndingByDriver = new Map<string, Shift>();
  for (const shift of shifts.filter(({ declinedAt }) => declinedAt === null)) {
    const earlier = latestEndingByDriver.get(shift.driverUserId);
    if (earlier && isOverlapping(earlier, shift)) overlappingIds.add(earlier.id).add(shift.id);
    if (!earlier || shift.end > earlier.end) latestEndingByDriver.set(shift.driverUserId, shift);
  }
  return overlappingIds;
}

/** True for a shift that starts today, and for yesterday's overnight shift until it ends. */
export function isTodayShift({ start, end }: Interval, now: Instant): boolean {
  return getJstDay(start) === getJstDay(now) || (start <= now && now < end);
}

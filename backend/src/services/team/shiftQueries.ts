import type { Page } from '@hakobicho/domain/contract/records';
import type { InputOf } from '@hakobicho/domain/contract/route';
import type { SeriesScope, Shift, shiftRoutes } from '@hakobicho/domain/contract/team/shifts';
import {
  addDays,
  addMilliseconds,
  countDaysBetween,
  DAY_MS,
  getJstDay,
  getMonthPeriod,
  type Month,
  toInstant,
} from '@hakobicho/domain/dates';
import {
  expandWeekly,
  getPeriodInterval,
  type Interval,
  isOverlapping,
  offsetInterval,
} from '@hakobicho/domain/team/shifts';
import type { BusinessContext } from '../../core/context';
import { listSeriesFrom, listShiftsStartingWithin, shiftRepository } from '../../repositories/shifts';
import { assertOwnRecord, restrictToOwnRecords } from '../driverAccess';

const UPCOMING_SHIFT_LIMIT = 20;

export function listShifts(
  context: BusinessContext,
  { from, to, ...query }: InputOf<typeof shiftRoutes.list>['query'],
): Promise<Page<Shift>> {
  return shiftRepository.list(context, {
    ...restrictToOwnRecords(context, query),
    startsFrom: from && toInstant(from),
    startsBefore: to && toInstant(addDays(to, 1)),
  });
}

export async function listUpcomingShifts(context: BusinessContext): Promise<Shift[]> {
  const from = addDays(getJstDay(context.now()), -1);
  const query = { from, driverUserId: context.user.id, limit: UPCOMING_SHIFT_LIMIT };
  return (await listShifts(context, query)).items;
}

export function listMonthShifts(context: BusinessContext, month: Month): Promise<Shift[]> {
  const userId = context.role === 'admin' ? undefined : context.user.id;
  return listShiftsStartingWithin(context, getPeriodInterval(getMonthPeriod(month)), userId);
}

export async function getShift(context: BusinessContext, id: string): Promise<Shift> {
  const shift = await shiftRepository.get(context, id);
  assertOwnRecord(context, shift);
  return shift;
}

export async function listShiftsInScope(
  context: BusinessContext,
  shift: Shift,
  scope: SeriesScope,
): Promise<Shift[]> {
  if (scope === 'single' || shift.seriesId === null) return [shift];
  return listSeriesFrom(context, shift.seriesId, shift.start);
}

/** Each shift that moving shift `id` to `interval` affects, with the interval that it would get. */
export async function planShiftMoves(
  context: BusinessContext,
  id: string,
  interval: Interval,
  scope: SeriesScope,
): Promise<(Interval & { before: Shift })[]> {
  const first = await getShift(context, id);
  const shifts = await listShiftsInScope(context, first, scope);
  return shifts.map((before) => {
    const dayOffset = countDaysBetween(getJstDay(first.start), getJstDay(before.start));
    return { ...offsetInterval(interval, dayOffset), before };
  });
}

export async function findOverlaps(
  context: BusinessContext,
  { id, scope, ...input }: InputOf<typeof shiftRoutes.findOverlaps>['body'],
): Promise<Shift[]> {
  const moves = id === undefined ? undefined : await planShiftMoves(context, id, input, scope);
  const intervals: Interval[] = moves ?? expandWeekly(input, input);
  const movedIds = new Set(moves?.map(({ before }) => before.id));
  // A shift lasts at most a day, so an earlier start cannot overlap.
  const range = {
    start: addMilliseconds(input.start, -DAY_MS),
    end: (intervals.at(-1) ?? input).end,
  };
  const candidates = await listShiftsStartingWithin(context, range, input.driverUserId);
  return candidates
    .filter((shift) => !shift.declinedAt && !movedIds.has(shift.id))
    .filter((shift) => intervals.some((interval) => isOverlapping(interval, shift)));
}

import type { Page } from '@hakobicho/domain/contract/records';
import type { InputOf } from '@hakobicho/domain/contract/route';
import type { SeriesScope, Shift, shiftRoutes } from '@hakobicho/domain/contract/team/shifts';
import {
  addDays,
  addMilliseconds,
  DAY_MS,
  getMonthPeriod,
  type Month,
  toInstant,
} from '@hakobicho/domain/dates';
import {
  addWeeks,
  countWeeksBetween,
  expandWeekly,
  type Interval,
  isOverlapping,
} from '@hakobicho/domain/team/shifts';
import type { BusinessContext } from '../../core/context';
import { listSeriesFrom, listShiftsStartingWithin, shiftRepository } from '../../repositories/shifts';
import { getDriverFilter, isVisibleRecord, requireVisible } from './ownRecords';

export function listShifts(
  context: BusinessContext,
  { from, to, driverUserId, ...page }: InputOf<typeof shiftRoutes.list>['query'],
): Promise<Page<Shift>> {
  return shiftRepository.list(context, {
    ...page,
    driverUserId: getDriverFilter(context, driverUserId),
    startsFrom: from && toInstant(from),
    startsBefore: to && toInstant(addDays(to, 1)),
  });
}

export async function listMonthShifts(context: BusinessContext, month: Month): Promise<Shift[]> {
  const { from, to } = getMonthPeriod(month);
  const interval = { start: toInstant(from), end: toInstant(addDays(to, 1)) };
  const shifts = await listShiftsStartingWithin(context, interval);
  return shifts.filter((shift) => isVisibleRecord(context, shift));
}

export async function getShift(context: BusinessContext, id: string): Promise<Shift> {
  return requireVisible(context, await shiftRepository.get(context, id));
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
  return shifts.map((before) => ({
    ...addWeeks(interval, countWeeksBetween(first.start, before.start)),
    before,
  }));
}

export async function findOverlaps(
  context: BusinessContext,
  { id, scope, ...input }: InputOf<typeof shiftRoutes.findOverlaps>['query'],
): Promise<Shift[]> {
  const moves = id === undefined ? undefined : await planShiftMoves(context, id, input, scope);
  const intervals: Interval[] = moves ?? expandWeekly(input, input.repeatUntil);
  const movedIds = new Set(moves?.map(({ before }) => before.id));
  // A shift lasts at most a day, so an earlier start cannot overlap.
  const candidates = await listShiftsStartingWithin(context, {
    start: addMilliseconds(input.start, -DAY_MS),
    end: (intervals.at(-1) ?? input).end,
  });
  return candidates
    .filter((shift) => shift.driverUserId === input.driverUserId && !shift.declinedAt)
    .filter((shift) => !movedIds.has(shift.id))
    .filter((shift) => intervals.some((interval) => isOverlapping(interval, shift)));
}

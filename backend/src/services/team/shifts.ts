import { randomUUID } from 'node:crypto';
import type { NewShiftInput, SeriesScope, Shift, ShiftInput } from '@hakobicho/domain/contract/team/shifts';
import { getJstDay } from '@hakobicho/domain/dates';
import { expandWeekly } from '@hakobicho/domain/team/shifts';
import type { BusinessContext } from '../../core/context';
import { AppError, createFieldError, requireFound } from '../../core/errors';
import { withBusinessLock } from '../../database/scope';
import { listMembers } from '../../repositories/memberships';
import { insertShifts, shiftRepository, softDeleteShifts } from '../../repositories/shifts';
import { notifyShiftDeclined, notifyShiftDrivers } from './shiftNotifications';
import { getShift, listShiftsInScope, planShiftMoves } from './shiftQueries';

async function assertActiveMember(context: BusinessContext, driverUserId: string): Promise<void> {
  const member = requireFound((await listMembers(context)).find(({ userId }) => userId === driverUserId));
  if (member.status !== 'active') throw createFieldError('driverUserId', 'shift_driver_inactive');
}

export function createShift(
  outerContext: BusinessContext,
  { id = randomUUID(), repeatUntil, repeatWeekdays, ...input }: NewShiftInput & { id?: string },
): Promise<Shift> {
  return withBusinessLock(outerContext, async (context) => {
    const existing = await shiftRepository.find(context, id);
    if (existing) return existing;
    await assertActiveMember(context, input.driverUserId);
    const intervals = expandWeekly(input, { repeatUntil, repeatWeekdays });
    const seriesId = intervals.length > 1 ? id : null;
    const rows = intervals.map((interval, index) => ({
      ...input,
      ...interval,
      id: index === 0 ? id : randomUUID(),
      seriesId,
    }));
    await insertShifts(context, rows);
    await notifyShiftDrivers(context, 'shift_assigned', rows);
    return shiftRepository.get(context, id);
  });
}

/** New times are a new offer only for the shift `editedId`, so that a series edit keeps the declined days. */
function isNewOffer(before: Shift, input: ShiftInput, editedId: string): boolean {
  if (before.driverUserId !== input.driverUserId) return true;
  if (before.id === editedId) return before.start !== input.start || before.end !== input.end;
  return getJstDay(before.start) !== getJstDay(input.start);
}

async function notifyShiftChanges(
  context: BusinessContext,
  changes: { before: Shift; after: Shift }[],
): Promise<void> {
  const cancelled: Shift[] = [];
  const assigned: Shift[] = [];
  const changed: Shift[] = [];
  for (const { before, after } of changes) {
    if (after.declinedAt) continue;
    if (before.driverUserId !== after.driverUserId) {
      cancelled.push(before);
      assigned.push(after);
    } else if (before.start !== after.start || before.end !== after.end || before.note !== after.note) {
      changed.push(after);
    }
  }
  await notifyShiftDrivers(context, 'shift_cancelled', cancelled);
  await notifyShiftDrivers(context, 'shift_assigned', assigned);
  await notifyShiftDrivers(context, 'shift_changed', changed);
}

export function updateShift(
  outerContext: BusinessContext,
  id: string,
  input: ShiftInput,
  scope: SeriesScope,
): Promise<Shift> {
  return withBusinessLock(outerContext, async (context) => {
    const moves = await planShiftMoves(context, id, input, scope);
    await assertActiveMember(context, input.driverUserId);
    const changes = [];
    for (const { before, start, end } of moves) {
      const moved = { ...input, start, end };
      const values = isNewOffer(before, moved, id)
        ? { ...moved, declinedAt: null, declineReason: '' }
        : moved;
      changes.push({ before, after: await shiftRepository.update(context, before.id, values) });
    }
    await notifyShiftChanges(context, changes);
    return shiftRepository.get(context, id);
  });
}

export function removeShift(outerContext: BusinessContext, id: string, scope: SeriesScope): Promise<void> {
  return withBusinessLock(outerContext, async (context) => {
    const first = requireFound(await shiftRepository.find(context, id));
    if (first.deletedAt) return;
    const shifts = await listShiftsInScope(context, first, scope);
    const shiftIds = shifts.map((shift) => shift.id);
    await softDeleteShifts(context, shiftIds, context.now().toISOString());
    await notifyShiftDrivers(context, 'shift_cancelled', shifts);
  });
}

export function declineShift(
  outerContext: BusinessContext,
  id: string,
  declineReason: string,
): Promise<Shift> {
  return withBusinessLock(outerContext, async (context) => {
    const shift = await getShift(context, id);
    if (shift.driverUserId !== context.user.id)
      throw new AppError('forbidden', `Only the assigned driver can decline shift ${id}`);
    if (shift.declinedAt) return shift;
    const declinedAt = context.now().toISOString();
    if (shift.end <= declinedAt) throw new AppError('shift_ended', `Shift ${id} ended at ${shift.end}`);
    const declined = await shiftRepository.update(context, id, { declinedAt, declineReason });
    await notifyShiftDeclined(context, declined);
    return declined;
  });
}

import { BOARD_STATUSES, type BoardEntry } from '@hakobicho/domain/contract/team/board';
import { addDays, type Day, getJstDay } from '@hakobicho/domain/dates';
import { buildBoardEntry } from '@hakobicho/domain/team/board';
import { getPeriodInterval, isTodayShift } from '@hakobicho/domain/team/shifts';
import type { BusinessContext } from '../../core/context';
import { inspections, rollCalls, trips } from '../../models/dutyRecords';
import { listInPeriod } from '../../repositories/dutyRecords';
import { listMembers } from '../../repositories/memberships';
import { listShiftsStartingWithin } from '../../repositories/shifts';

export async function getBoard(context: BusinessContext): Promise<{ date: Day; entries: BoardEntry[] }> {
  const now = context.now().toISOString();
  const date = getJstDay(now);
  // A shift or a duty may have begun yesterday.
  const period = { from: addDays(date, -1), to: date };
  const members = await listMembers(context);
  const shifts = await listShiftsStartingWithin(context, getPeriodInterval(period));
  const records = {
    rollCalls: await listInPeriod(context, rollCalls, period),
    inspections: await listInPeriod(context, inspections, period),
    trips: await listInPeriod(context, trips, period),
  };

  const entries = members
    .filter(({ status }) => status === 'active')
    .map((member) => {
      const ownShifts = shifts.filter(
        (shift) => shift.driverUserId === member.userId && isTodayShift(shift, now),
      );
      return buildBoardEntry(member, ownShifts, records, now);
    })
    .sort((first, second) => BOARD_STATUSES.indexOf(first.status) - BOARD_STATUSES.indexOf(second.status));
  return { date, entries };
}

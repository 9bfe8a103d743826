import { sortBy } from '../collections';
import { DUTY_STEPS } from '../contract/safety/duties';
import type { BoardEntry, BoardStatus, BoardStep } from '../contract/team/board';
import type { Shift } from '../contract/team/shifts';
import { getJstDay, type Instant } from '../dates';
import {
  canEndAt,
  type DutyInspection,
  type DutyRollCall,
  type DutyTrip,
  getInspectionTime,
} from '../safety/duties';
import { type DutyProgress, getDutyProgress } from '../safety/dutySteps';

/** A business's records of yesterday and today. */
interface DutyRecords {
  rollCalls: DutyRollCall[];
  inspections: DutyInspection[];
  trips: DutyTrip[];
}

type StepRecords = DutyProgress['records'];

/** A trip that was left open yesterday must not hide what happens today. */
function getCurrentSteps(records: DutyRecords, userId: string, now: Instant): StepRecords {
  const { duty, records: steps } = getDutyProgress(records, userId, now);
  if (!duty) return steps;
  const hasLaterRollCall = records.rollCalls.some(
    ({ driverUserId, at }) => driverUserId === userId && at > duty.lastActivityAt,
  );
  if (canEndAt(duty, now) && !hasLaterRollCall) return steps;

  const isToday = ({ date }: { date: string }): boolean => date === getJstDay(now);
  const todayRecords = {
    ...records,
    rollCalls: records.rollCalls.filter(isToday),
    trips: records.trips.filter(isToday),
  };
  return getDutyProgress(todayRecords, userId, now).records;
}

/** Includes a check that a later one has passed, so that the operator still sees it. */
function listFailedChecks(
  { rollCalls, inspections }: DutyRecords,
  userId: string,
  now: Instant,
): BoardStep[] {
  const hasFailedToday = ({ driverUserId, date, passed }: DutyRollCall | DutyInspection): boolean =>
    driverUserId === userId && date === getJstDay(now) && !passed;
  return [
    ...rollCalls.filter(hasFailedToday).map((call): BoardStep => ({ ...call, step: `${call.kind}RollCall` })),
    ...inspections.filter(hasFailedToday).map((inspection): BoardStep => ({
      ...inspection,
      step: 'inspection',
      at: getInspectionTime(inspection),
    })),
  ];
}

function getShiftStatus(shift: Shift, now: Instant): BoardStatus {
  return shift.start <= now ? 'not_checked_in' : 'scheduled';
}

function getBoardStatus(steps: StepRecords, shifts: Shift[], now: Instant): BoardStatus {
  const { inspection, preRollCall, tripStart, tripEnd, postRollCall } = steps;
  const acceptedShifts = shifts.filter(({ declinedAt }) => declinedAt === null);
  if ([inspection, preRollCall, postRollCall].some((check) => check?.passed === false)) return 'failed';
  if (postRollCall) {
    const nextShift = acceptedShifts.find(({ start }) => start > postRollCall.at);
    return nextShift ? getShiftStatus(nextShift, now) : 'finished';
  }
  if (tripEnd) return 'returned';
  if (tripStart) return 'out';
  if (preRollCall) return 'checked_in';
  if (inspection) return 'not_checked_in';
  if (acceptedShifts[0]) return getShiftStatus(acceptedShifts[0], now);
  return shifts.length > 0 ? 'declined' : 'off';
}

/** `shifts` are the member's shifts of today, sorted by `start`. */
export function buildBoardEntry(
  { userId, displayName }: Pick<BoardEntry, 'userId' | 'displayName'>,
  shifts: Shift[],
  records: DutyRecords,
  now: Instant,
): BoardEntry {
  const stepRecords = getCurrentSteps(records, userId, now);
  const currentSteps = DUTY_STEPS.flatMap((step) =>
    stepRecords[step] ? { ...stepRecords[step], step } : [],
  );
  const earlierFailures = listFailedChecks(records, userId, now).filter(
    (failure) => !currentSteps.some(({ id }) => id === failure.id),
  );
  const steps = sortBy([...earlierFailures, ...currentSteps], ({ at }) => at);
  return { userId, displayName, status: getBoardStatus(stepRecords, shifts, now), shifts, steps };
}

import { sortBy } from '../collections';
import { DUTY_STEPS, type DutyStep } from '../contract/safety/duties';
import { getJstDay, HOUR_MS, type Instant } from '../dates';
import {
  canEndAt,
  type Duty,
  type DutyInspection,
  type DutyRollCall,
  type DutyTrip,
  findDutyInspection,
  getInspectionTime,
  groupDuties,
  isRollCallMissing,
  isSameDayOrWithin,
} from './duties';
import { listWorkingTimeWarnings, type WorkingTimeWarning } from './workingTime';

const RECENT_HOURS = 2;

export interface StepRecord {
  id: string;
  at: Instant;
  passed: boolean;
}
type StepRecords = Partial<Record<DutyStep, StepRecord>>;

function getStepRecords(duty: Duty | undefined, inspection: DutyInspection | undefined): StepRecords {
  const trip = duty?.trips.find(({ endAt }) => endAt === null) ?? duty?.trips.at(-1);
  return {
    inspection: inspection && { ...inspection, at: getInspectionTime(inspection) },
    preRollCall: duty?.preRollCalls.at(-1),
    tripStart: trip && { id: trip.id, at: trip.startAt, passed: true },
    tripEnd: trip?.endAt ? { id: trip.id, at: trip.endAt, passed: true } : undefined,
    postRollCall: duty?.postRollCalls.at(-1),
  };
}

/** The steps that should have a record by `now`. A driver who was sent home owes none. */
export function listMissingSteps(duty: Duty, inspections: DutyInspection[], now: Instant): DutyStep[] {
  const records = getStepRecords(duty, findDutyInspection(duty, inspections));
  if (!records.preRollCall?.passed && !records.tripStart && !records.postRollCall) return [];

  const [firstTrip] = duty.trips;
  const hasLeftUnchecked = firstTrip !== undefined && isRollCallMissing(firstTrip, duty.preRollCalls);
  const lastRecordedIndex = DUTY_STEPS.findLastIndex((step) => records[step]);
  const dueSteps = canEndAt(duty, now) ? DUTY_STEPS.slice(0, lastRecordedIndex) : DUTY_STEPS;
  return dueSteps
    .filter((step) => !records[step] || (step === 'preRollCall' && hasLeftUnchecked))
    .filter((step) => step !== 'tripEnd' || firstTrip !== undefined);
}

export interface DutyProgress {
  duty: Duty | undefined;
  vehicleId: string | undefined;
  records: StepRecords;
  /** Undefined once the duty is complete. */
  nextStep: DutyStep | undefined;
  /** The duty is long over but its trip was never ended. */
  isOverdue: boolean;
  warnings: WorkingTimeWarning[];
}

function getNextStep(records: StepRecords): DutyStep | undefined {
  if (records.tripStart && !records.tripEnd) return 'tripEnd';
  if (records.postRollCall) return undefined;
  if (records.tripEnd) return 'postRollCall';
  if (records.preRollCall?.passed === false) return 'preRollCall';
  return DUTY_STEPS.find((step) => !records[step]?.passed);
}

function isCurrent(duty: Duty, now: Instant): boolean {
  if (duty.postRollCalls.length === 0) return canEndAt(duty, now);
  return (
    duty.date === getJstDay(now) || Date.parse(now) - Date.parse(duty.lastActivityAt) < RECENT_HOURS * HOUR_MS
  );
}

/** A trip that was never ended stays current, unless a later trip has replaced it. */
function findCurrentDuty(duties: Duty[], now: Instant): Duty | undefined {
  const lastDriven = duties.findLast(({ trips }) => trips.length > 0);
  if (lastDriven?.trips.some(({ endAt }) => endAt === null)) return lastDriven;
  const latest = duties.findLast(({ date }) => date <= getJstDay(now));
  return latest && isCurrent(latest, now) ? latest : undefined;
}

function listDutyWarnings(duty: Duty, duties: Duty[], now: Instant): WorkingTimeWarning[] {
  const end = duty.trips.some(({ endAt }) => endAt === null) ? now : duty.lastActivityAt;
  // A pause between two duties of one day is a break, not the daily rest period.
  const previous = duties.findLast(({ date }) => date < duty.date);
  return listWorkingTimeWarnings({ start: duty.firstActivityAt, end }, previous?.lastActivityAt);
}

/** Where `driverUserId` is in the day's steps at `now`. */
export function getDutyProgress(
  {
    rollCalls,
    trips,
    inspections,
  }: { rollCalls: DutyRollCall[]; trips: DutyTrip[]; inspections: DutyInspection[] },
  driverUserId: string,
  now: Instant,
): DutyProgress {
  const isOwn = (record: { driverUserId: string }): boolean => record.driverUserId === driverUserId;
  const isFresh = ({ date, inspectedAt }: DutyInspection): boolean =>
    date === getJstDay(now) ||
    (inspectedAt !== null && inspectedAt <= now && isSameDayOrWithin(inspectedAt, now, RECENT_HOURS));

  const duties = groupDuties(rollCalls.filter(isOwn), trips.filter(isOwn));
  const duty = findCurrentDuty(duties, now);
  const isOverdue = duty !== undefined && !canEndAt(duty, now);
  const inspection = duty
    ? findDutyInspection(duty, inspections)
    : sortBy(inspections.filter(isOwn).filter(isFresh), getInspectionTime).at(-1);
  const records = getStepRecords(duty, inspection);
  return {
    duty,
    vehicleId: (duty ?? inspection)?.vehicleId,
    records,
    nextStep: getNextStep(records),
    isOverdue,
    warnings: duty && !isOverdue ? listDutyWarnings(duty, duties, now) : [],
  };
}

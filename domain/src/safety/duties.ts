import type { DutyRecord } from '../contract/safety/common';
import type { Inspection } from '../contract/safety/inspections';
import type { RollCall } from '../contract/safety/rollCalls';
import type { Trip } from '../contract/safety/trips';
import { sortBy } from '../collections';
import { addMilliseconds, type Day, getJstDay, HOUR_MS, type Instant } from '../dates';
import { countHoursBetween, MAX_DUTY_HOURS } from './workingTime';

/** A shorter pause is never a legal rest period, so the duty continues over midnight. */
const MAX_PAUSE_HOURS = 8;
/** An inspection this close to the start of a duty belongs to it, even across midnight. */
const INSPECTION_WINDOW_MS = 2 * HOUR_MS;

type Subject = Pick<DutyRecord, 'driverUserId' | 'driverName' | 'vehicleId' | 'date'>;
export type DutyRollCall = Subject & Pick<RollCall, 'id' | 'kind' | 'at' | 'passed'>;
export type DutyTrip = Subject & Pick<Trip, 'id' | 'startAt' | 'endAt'>;
export type DutyInspection = Subject & Pick<Inspection, 'id' | 'inspectedAt' | 'enteredAt' | 'passed'>;

/** One driver's work from a pre-duty to a post-duty roll-call. `date` is the day on which it began. */
export interface Duty<Call extends DutyRollCall = DutyRollCall> extends Subject {
  preRollCalls: Call[];
  trips: DutyTrip[];
  postRollCalls: Call[];
  firstActivityAt: Instant;
  lastActivityAt: Instant;
}

export function isSameDayOrWithin(earlier: Instant, later: Instant, hourCount: number): boolean {
  return countHoursBetween(earlier, later) < hourCount || getJstDay(earlier) === getJstDay(later);
}

/** Compares with the day on which `duty` began, so that a night duty cannot absorb the next night's. */
function canContinueAt(duty: Duty, timestamp: Instant, maxPauseHours: number): boolean {
  return (
    countHoursBetween(duty.lastActivityAt, timestamp) < maxPauseHours || duty.date === getJstDay(timestamp)
  );
}

/** True if a post-duty roll-call at `timestamp` would belong to `duty`. */
export function canEndAt(duty: Duty, timestamp: Instant): boolean {
  const lastTrip = duty.trips.at(-1);
  const mayBeDriving = lastTrip ? lastTrip.endAt === null : duty.preRollCalls.at(-1)?.passed === true;
  const hourCount = mayBeDriving && duty.postRollCalls.length === 0 ? MAX_DUTY_HOURS : MAX_PAUSE_HOURS;
  return canContinueAt(duty, timestamp, hourCount);
}

const getEventTime = (event: DutyRollCall | DutyTrip): Instant => ('at' in event ? event.at : event.startAt);

function belongsToDuty(event: DutyRollCall | DutyTrip, duty: Duty): boolean {
  if ('kind' in event && event.kind === 'post') return canEndAt(duty, event.at);
  if (duty.postRollCalls.length > 0) return false;
  if ('startAt' in event) return canContinueAt(duty, event.startAt, MAX_PAUSE_HOURS);
  return countHoursBetween(duty.lastActivityAt, event.at) < MAX_PAUSE_HOURS;
}

function createDuty<Call extends DutyRollCall>(event: Call | DutyTrip): Duty<Call> {
  const { driverUserId, driverName, vehicleId, date } = event;
  const times = { firstActivityAt: getEventTime(event), lastActivityAt: getEventTime(event) };
  return {
    driverUserId,
    driverName,
    vehicleId,
    date,
    ...times,
    preRollCalls: [],
    trips: [],
    postRollCalls: [],
  };
}

function addEvent<Call extends DutyRollCall>(duty: Duty<Call>, event: Call | DutyTrip): void {
  if ('startAt' in event) duty.trips.push(event);
  else duty[event.kind === 'pre' ? 'preRollCalls' : 'postRollCalls'].push(event);
  const endTime = ('endAt' in event && event.endAt) || getEventTime(event);
  if (endTime > duty.lastActivityAt) duty.lastActivityAt = endTime;
  duty.vehicleId = event.vehicleId;
}

/** Returns the duties of every driver, oldest first. */
export function groupDuties<Call extends DutyRollCall>(rollCalls: Call[], trips: DutyTrip[]): Duty<Call>[] {
  const duties = new Set<Duty<Call>>();
  const latestByDriver = new Map<string, Duty<Call>>();
  for (const event of sortBy([...rollCalls, ...trips], getEventTime)) {
    const latest = latestByDriver.get(event.driverUserId);
    const duty = latest && belongsToDuty(event, latest) ? latest : createDuty(event);
    addEvent(duty, event);
    latestByDriver.set(event.driverUserId, duty);
    duties.add(duty);
  }
  return [...duties];
}

export const getInspectionTime = (inspection: DutyInspection): Instant =>
  inspection.inspectedAt ?? inspection.enteredAt;

/** The days on which `findDutyInspection` can find an inspection for `duty`. */
export function listInspectionDays({ firstActivityAt }: Duty): Day[] {
  const firstDay = getJstDay(addMilliseconds(firstActivityAt, -INSPECTION_WINDOW_MS));
  const lastDay = getJstDay(addMilliseconds(firstActivityAt, INSPECTION_WINDOW_MS));
  return firstDay === lastDay ? [firstDay] : [firstDay, lastDay];
}

/** The latest inspection of the duty's vehicle, whoever made it. */
export function findDutyInspection(
  duty: Pick<Duty, 'vehicleId' | 'date' | 'firstActivityAt'>,
  inspections: DutyInspection[],
): DutyInspection | undefined {
  const isNearStart = (timestamp: Instant | null): boolean =>
    timestamp !== null &&
    Math.abs(Date.parse(timestamp) - Date.parse(duty.firstActivityAt)) < INSPECTION_WINDOW_MS;
  const matches = inspections.filter(
    ({ vehicleId, date, inspectedAt }) =>
      vehicleId === duty.vehicleId && (date === duty.date || isNearStart(inspectedAt)),
  );
  return sortBy(matches, getInspectionTime).at(-1);
}

/** Typed times have no seconds, so a roll-call in the minute of departure counts as before it. */
const truncateToMinute = (timestamp: Instant): string => timestamp.slice(0, 16);

/** True unless the driver's latest roll-call before the trip is a passing pre-duty one. */
export function isRollCallMissing(
  { driverUserId, startAt }: Pick<DutyTrip, 'driverUserId' | 'startAt'>,
  rollCalls: DutyRollCall[],
): boolean {
  const isBeforeStart = ({ kind, at }: DutyRollCall): boolean =>
    kind === 'pre' ? truncateToMinute(at) <= truncateToMinute(startAt) : at < startAt;
  const earlierCalls = rollCalls.filter((call) => call.driverUserId === driverUserId && isBeforeStart(call));
  const latest = sortBy(earlierCalls, ({ at }) => at).at(-1);
  return !(latest?.kind === 'pre' && latest.passed && isSameDayOrWithin(latest.at, startAt, MAX_DUTY_HOURS));
}

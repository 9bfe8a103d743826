import type { DutyRecord } from '../contract/safety/common';
import type { Inspection } from '../contract/safety/inspections';
import type { RollCall } from '../contract/safety/rollCalls';
import type { Trip } from '../contract/safety/trips';
import { sortBy } from '../collections';
import { getJstDay, HOUR_MS, type Instant } from '../dates';
import { MAX_DUTY_HOURS } from './workingTime';

/** A shorter pause is never a legal rest period, so the duty continues over midnight. */
const MAX_PAUSE_HOURS = 8;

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
  return (
    getJstDay(earlier) === getJstDay(later) || Date.parse(later) - Date.parse(earlier) < hourCount * HOUR_MS
  );
}

/** True if a post-duty roll-call at `timestamp` would belong to `duty`. */
export function canEndAt(duty: Duty, timestamp: Instant): boolean {
  const lastTrip = duty.trips.at(-1);
  const mayBeDriving = lastTrip ? lastTrip.endAt === null : duty.preRollCalls.at(-1)?.passed === true;
  const hourCount = mayBeDriving && duty.postRollCalls.length === 0 ? MAX_DUTY_HOURS : MAX_PAUSE_HOURS;
  return isSameDayOrWithin(duty.lastActivityAt, timestamp, hourCount);
}

const getEventTime = (event: DutyRollCall | DutyTrip): Instant => ('at' in event ? event.at : event.startAt);

function belongsToDuty(event: DutyRollCall | DutyTrip, duty: Duty): boolean {
  if ('kind' in event && event.kind === 'post') return canEndAt(duty, event.at);
  const isOpen = duty.postRollCalls.length === 0;
  return isOpen && isSameDayOrWithin(duty.lastActivityAt, getEventTime(event), MAX_PAUSE_HOURS);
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

/** The latest inspection of the duty's vehicle, whoever made it. */
export function findDutyInspection(
  duty: Pick<Duty, 'vehicleId' | 'date' | 'firstActivityAt'>,
  inspections: DutyInspection[],
): DutyInspection | undefined {
  const isNearStart = (timestamp: Instant | null): boolean =>
    timestamp !== null && Math.abs(Date.parse(timestamp) - Date.parse(duty.firstActivityAt)) < 2 * HOUR_MS;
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

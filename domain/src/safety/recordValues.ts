import type { DutyRecord } from '../contract/safety/common';
import { type Inspection, INSPECTION_KEYS, type InspectionInput } from '../contract/safety/inspections';
import type { RollCall, RollCallInput } from '../contract/safety/rollCalls';
import type { Trip, TripInput } from '../contract/safety/trips';
import { getJstDay, type Instant, MINUTE_MS, toInstant } from '../dates';
import { assessRollCall } from './rollCall';

/** A record saved further than this from its event is marked on the audit forms. */
export const ENTRY_TOLERANCE_MS = 30 * MINUTE_MS;

/** Who saves a record and when. The API and the offline app derive the same values from it. */
export interface Entry {
  userId: string;
  enteredAt: Instant;
  /** Set when a sync item has no device time: `enteredAt` is then only the time of its arrival. */
  isEntryTimeUnknown?: boolean;
  members: { userId: string; displayName: string }[];
  vehicles: { id: string; plate: string }[];
}

export type RecordValues<Item> = Omit<Item, 'id' | 'businessId' | 'correctedAt' | 'isRollCallMissing'>;
type CommonValues = Omit<RecordValues<DutyRecord>, 'date' | 'isLateEntry'>;

function isLate(eventTime: Instant, { enteredAt, isEntryTimeUnknown }: Entry): boolean {
  return !isEntryTimeUnknown && Date.parse(enteredAt) - Date.parse(eventTime) > ENTRY_TOLERANCE_MS;
}

function getMemberName({ members }: Entry, userId: string): string {
  return members.find((member) => member.userId === userId)?.displayName ?? '';
}

/** A correction keeps the name and the plate as they were, unless it changes the driver or the vehicle. */
function buildCommonValues(
  input: { driverUserId: string | null; vehicleId: string },
  entry: Entry,
  before?: CommonValues,
): CommonValues {
  const { vehicleId } = input;
  const driverUserId = input.driverUserId ?? before?.driverUserId ?? entry.userId;
  const currentPlate = entry.vehicles.find(({ id }) => id === vehicleId)?.plate ?? '';
  return {
    driverUserId,
    vehicleId,
    driverName:
      before?.driverUserId === driverUserId ? before.driverName : getMemberName(entry, driverUserId),
    plate: before?.vehicleId === vehicleId ? before.plate : currentPlate,
    enteredAt: before?.enteredAt ?? entry.enteredAt,
  };
}

type Conductor = Pick<RollCall, 'conductorUserId' | 'conductorName'>;

function resolveConductor(input: Conductor, entry: Entry, before?: Conductor): Conductor {
  if (input.conductorUserId === null && input.conductorName !== '')
    return { conductorUserId: null, conductorName: input.conductorName };
  const conductorUserId = input.conductorUserId ?? entry.userId;
  const isUnchanged = before?.conductorUserId === conductorUserId;
  return {
    conductorUserId,
    conductorName: isUnchanged ? before.conductorName : getMemberName(entry, conductorUserId),
  };
}

export function buildRollCallValues(
  input: RollCallInput,
  entry: Entry,
  before?: RecordValues<RollCall>,
): RecordValues<RollCall> {
  const at = input.at ?? before?.at ?? entry.enteredAt;
  return {
    ...input,
    ...buildCommonValues(input, entry, before),
    ...resolveConductor(input, entry, before),
    ...assessRollCall(input),
    at,
    date: getJstDay(at),
    inspectionStatus: input.kind === 'pre' ? input.inspectionStatus : null,
    isLateEntry: before?.isLateEntry ?? isLate(at, entry),
  };
}

export function getInspectionStatus(
  inspection: { passed: boolean } | undefined,
): NonNullable<RollCall['inspectionStatus']> {
  if (!inspection) return 'not_done';
  return inspection.passed ? 'passed' : 'failed';
}

export function buildInspectionValues(
  input: InspectionInput,
  entry: Entry,
  before?: RecordValues<Inspection>,
): RecordValues<Inspection> {
  const common = buildCommonValues(input, entry, before);
  const timestamp = input.inspectedAt ?? common.enteredAt;
  const inspectedAt = getJstDay(timestamp) === input.date ? timestamp : null;
  return {
    ...input,
    ...common,
    inspectedAt,
    items: INSPECTION_KEYS.flatMap((key) => input.items.filter((item) => item.key === key)),
    passed: input.items.every(({ ok }) => ok),
    isLateEntry: before?.isLateEntry ?? isLate(inspectedAt ?? toInstant(input.date, '23:59'), entry),
  };
}

export function buildTripValues(
  input: TripInput,
  entry: Entry,
  before?: RecordValues<Trip>,
): RecordValues<Trip> {
  const isCreatedLate = !before && isLate(input.endAt ?? input.startAt, entry);
  const isEndedLate = before?.endAt === null && input.endAt !== null && isLate(input.endAt, entry);
  return {
    ...input,
    ...buildCommonValues(input, entry, before),
    date: getJstDay(input.startAt),
    isLateEntry: before?.isLateEntry === true || isCreatedLate || isEndedLate,
  };
}

/** The stops and the notes are absent, because they are a plan until the trip ends. */
const RECORDED_TRIP_FIELDS = [
  'driverUserId',
  'vehicleId',
  'startAt',
  'startKm',
  'startPlace',
  'rests',
  'handovers',
  'siteWork',
  'incidentSummary',
  'incidentCause',
] as const;

/** True if `after` differs from `before` only by filled blanks and appended elements. */
function isAppendOnly(before: unknown, after: unknown): boolean {
  if (before === '' || before === null || before === false) return true;
  if (typeof before !== 'object') return before === after;
  const afterValues = after as Record<string, unknown> | undefined;
  return Object.entries(before).every(([key, value]) => isAppendOnly(value, afterValues?.[key]));
}

/** Adding to a trip that is under way, or ending it, is not a correction. */
export function isTripProgress(before: RecordValues<Trip>, after: RecordValues<Trip>): boolean {
  return (
    before.endAt === null && RECORDED_TRIP_FIELDS.every((field) => isAppendOnly(before[field], after[field]))
  );
}

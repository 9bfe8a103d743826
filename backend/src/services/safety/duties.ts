import { groupBy, sortBy } from '@hakobicho/domain/collections';
import type { DutySummary, SafetyRecords } from '@hakobicho/domain/contract/safety/duties';
import { addDays, type Day, getJstDay, type Period } from '@hakobicho/domain/dates';
import {
  type Duty,
  type DutyInspection,
  groupDuties,
  listInspectionDays,
} from '@hakobicho/domain/safety/duties';
import { listMissingSteps } from '@hakobicho/domain/safety/dutySteps';
import { isRouteIncomplete } from '@hakobicho/domain/safety/tripEvents';
import type { BusinessContext } from '../../core/context';
import type { Scope } from '../../database/scope';
import { type DutyFilter, listDutyEvents } from '../../repositories/dutyRecords';
import { listWorkedDays } from '../../repositories/workedDays';
import type { RecordService } from '../records';
import { inspectionService } from './inspections';
import { rollCallService } from './rollCalls';
import { tripService } from './trips';

const RECENT_DUTY_COUNT = 31;

/** Each duty that began in the period, and each day that has a work record but no duty. */
export async function listDuties(scope: Scope, filter: DutyFilter, now: Date): Promise<DutySummary[]> {
  // A duty may cross midnight at either end of the period.
  const padded = { ...filter, from: addDays(filter.from, -1), to: addDays(filter.to, 1) };
  const { rollCalls, trips, inspections } = await listDutyEvents(scope, padded);
  const duties = groupDuties(rollCalls, trips);
  const inspectionsByVehicleDay = groupBy(inspections, ({ vehicleId, date }) => vehicleId + date);
  const listInspections = (duty: Duty): DutyInspection[] =>
    listInspectionDays(duty).flatMap((day) => inspectionsByVehicleDay.get(duty.vehicleId + day) ?? []);
  const incompleteTripIds = new Set(trips.filter(isRouteIncomplete).map(({ id }) => id));
  const currentTime = now.toISOString();

  const recordedDuties = duties
    .filter(({ date }) => date >= filter.from && date <= filter.to)
    .map((duty): DutySummary => ({
      date: duty.date,
      driverUserId: duty.driverUserId,
      driverName: duty.driverName,
      vehicleId: duty.vehicleId,
      missingSteps: listMissingSteps(duty, listInspections(duty), currentTime),
      openTripId: duty.trips.find(({ endAt }) => endAt === null)?.id ?? null,
      incompleteTripId: duty.trips.find(({ id }) => incompleteTripIds.has(id))?.id ?? null,
    }));
  const dutyDays = new Set(
    duties.flatMap(({ driverUserId, date, lastActivityAt }) => [
      driverUserId + date,
      driverUserId + getJstDay(lastActivityAt),
    ]),
  );
  const unrecordedDuties = (await listWorkedDays(scope, filter))
    .filter(({ driverUserId, date }) => !dutyDays.has(driverUserId + date))
    .map((workedDay): DutySummary => ({
      ...workedDay,
      vehicleId: null,
      missingSteps: ['inspection', 'preRollCall', 'tripStart', 'postRollCall'],
      openTripId: null,
      incompleteTripId: null,
    }));
  return sortBy([...recordedDuties, ...unrecordedDuties], ({ date }) => date);
}

export async function listMissingRollCalls(
  scope: Scope,
  period: Period,
  now: Date,
): Promise<{ day: Day; driverUserId: string; kind: 'pre' | 'post' }[]> {
  return (await listDuties(scope, period, now)).flatMap(({ date, driverUserId, missingSteps }) =>
    (['pre', 'post'] as const)
      .filter((kind) => missingSteps.includes(`${kind}RollCall`))
      .map((kind) => ({ day: date, driverUserId, kind })),
  );
}

/** The caller's newest `limit` records and, for an admin, also the business's newest `limit`. */
async function listNewest<Item extends { id: string }>(
  context: BusinessContext,
  service: Pick<RecordService<never, Item>, 'list'>,
  limit: number,
): Promise<Item[]> {
  const { items: ownItems } = await service.list(context, { limit, driverUserId: context.user.id });
  if (context.role !== 'admin') return ownItems;
  const { items } = await service.list(context, { limit });
  return [...items, ...ownItems.filter((own) => !items.some(({ id }) => id === own.id))];
}

export async function getRecentRecords(context: BusinessContext): Promise<SafetyRecords> {
  return {
    rollCalls: await listNewest(context, rollCallService, 2 * RECENT_DUTY_COUNT),
    inspections: await listNewest(context, inspectionService, RECENT_DUTY_COUNT),
    trips: await listNewest(context, tripService, RECENT_DUTY_COUNT),
  };
}

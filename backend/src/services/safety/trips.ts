import type { Trip, TripInput } from '@hakobicho/domain/contract/safety/trips';
import { addDays } from '@hakobicho/domain/dates';
import { formatTimestamp } from '@hakobicho/domain/safety/audit/form';
import { isRollCallMissing } from '@hakobicho/domain/safety/duties';
import { buildTripValues, isTripProgress } from '@hakobicho/domain/safety/recordValues';
import { getLastReadingKm } from '@hakobicho/domain/safety/tripEvents';
import { requireFound } from '../../core/errors';
import type { Scope } from '../../database/scope';
import {
  findHighestTripKm,
  listRollCallsOnDays,
  tripRepository,
  type TripRow,
} from '../../repositories/dutyRecords';
import { advanceOdometer, vehicleRepository } from '../../repositories/vehicles';
import type { RecordService } from '../records';
import { createDutyRecordService } from './dutyRecordService';

/** Undoes the effect of `trip`, which was just corrected or deleted, if the odometer came from it. */
async function revertOdometer(scope: Scope, trip: TripRow): Promise<void> {
  const vehicle = await vehicleRepository.get(scope, trip.vehicleId);
  if (vehicle.odometerKm !== getLastReadingKm(trip)) return;
  const odometerKm = (await findHighestTripKm(scope, vehicle.id)) ?? trip.startKm;
  await vehicleRepository.update(scope, vehicle.id, { odometerKm });
}

/** Returns rows without `isRollCallMissing`, which sync does not need. */
export const tripRowService = createDutyRecordService({
  type: 'trip',
  repository: tripRepository,
  buildValues: (_, input: TripInput, entry, before) => buildTripValues(input, entry, before),
  getLabel: ({ startAt, driverName }) => `${formatTimestamp(startAt)} ${driverName} 運行`,
  isProgress: isTripProgress,
  async onChange(context, { before, after }) {
    const isProgress = before && after && isTripProgress(before, after);
    if (before && !isProgress) await revertOdometer(context, before);
    if (after) await advanceOdometer(context, after.vehicleId, getLastReadingKm(after));
  },
});

/** Computed on read, because the roll-call may sync after the trip or be deleted. */
async function addRollCallWarnings(scope: Scope, rows: TripRow[]): Promise<Trip[]> {
  const rollCalls = await listRollCallsOnDays(
    scope,
    rows.map(({ driverUserId }) => driverUserId),
    rows.flatMap(({ date }) => [addDays(date, -1), date]),
  );
  return rows.map((row) => ({ ...row, isRollCallMissing: isRollCallMissing(row, rollCalls) }));
}

async function toTrip(scope: Scope, row: TripRow): Promise<Trip> {
  return requireFound((await addRollCallWarnings(scope, [row]))[0]);
}

export const tripService: RecordService<TripInput, Trip> = {
  async list(context, query) {
    const page = await tripRowService.list(context, query);
    return { ...page, items: await addRollCallWarnings(context, page.items) };
  },
  get: async (context, id) => toTrip(context, await tripRowService.get(context, id)),
  create: async (context, input) => toTrip(context, await tripRowService.create(context, input)),
  update: async (context, id, input, reason) =>
    toTrip(context, await tripRowService.update(context, id, input, reason)),
  remove: tripRowService.remove,
};

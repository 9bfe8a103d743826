import type { Trip, tripInput } from '@hakobicho/domain/contract/safety/trips';
import { getLastReadingKm } from '@hakobicho/domain/safety/tripEvents';
import { useState } from 'react';
import type { z } from 'zod';
import type { DutyFormParams } from '../../types/navigation';
import { useDefaultSubject } from '../safety/SubjectFields';
import { useLocalRecords } from '../safety/useLocalRecords';
import { useVehicles } from '../vehicles/useVehicles';

interface TripDefaults {
  defaultValues: Partial<z.input<typeof tripInput>>;
  /** The stops of the driver's previous trip. */
  lastStops: string[];
  /** Blank when the odometer is unknown. */
  getOdometerKm: (vehicleId: string | undefined) => number | '';
}

export function useTripDefaults(
  trip: Trip | undefined,
  params: DutyFormParams,
  isEnding: boolean,
): TripDefaults {
  const [openedAt] = useState(() => new Date().toISOString());
  const subject = useDefaultSubject(params);
  const vehicles = useVehicles().data;
  const trips = useLocalRecords('trip');
  const { driverUserId } = trip ?? subject;
  const previous = trips.find((other) => other.driverUserId === driverUserId && other.id !== trip?.id);
  // A backdated form gets only the day, so the user has to enter the time.
  const timestamp = params.date ?? openedAt;

  function getOdometerKm(vehicleId: string | undefined): number | '' {
    const storedKm = vehicles?.find(({ id }) => id === vehicleId)?.odometerKm ?? 0;
    // A queued trip has not updated the stored odometer yet.
    const lastTrip = trips.find((other) => other.vehicleId === vehicleId);
    return Math.max(storedKm, lastTrip ? getLastReadingKm(lastTrip) : 0) || '';
  }

  function getDefaultValues(): TripDefaults['defaultValues'] {
    if (trip && isEnding)
      return { ...trip, endAt: timestamp, endPlace: trip.endPlace || previous?.endPlace || trip.startPlace };
    const startKm = params.date ? '' : getOdometerKm(subject.vehicleId);
    return (
      trip ?? {
        ...subject,
        startAt: timestamp,
        startKm,
        startPlace: previous?.endPlace || previous?.startPlace,
      }
    );
  }

  return { defaultValues: getDefaultValues(), lastStops: previous?.stops ?? [], getOdometerKm };
}

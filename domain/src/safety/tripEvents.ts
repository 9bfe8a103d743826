import type { Trip } from '../contract/safety/trips';
import { sumBy } from '../money';
import { countHoursBetween } from './workingTime';

const MINUTES_PER_DAY = 24 * 60;

const toMinutes = (time: string): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** An `endTime` before `startTime` is on the next day. */
function countMinutes(startTime: string | null, endTime: string | null): number {
  if (!startTime || !endTime) return 0;
  return (toMinutes(endTime) - toMinutes(startTime) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

/** 荷待ち: the stay less the work, not counting the time by which the driver came before the appointment. */
export function calculateWaitMinutes(site: Trip['siteWork'][number]): number {
  const minutesToAppointment = countMinutes(site.arrivedTime, site.appointedTime);
  const earlyMinutes = minutesToAppointment < MINUTES_PER_DAY / 2 ? minutesToAppointment : 0;
  const workMinutes =
    countMinutes(site.handlingStartTime, site.handlingEndTime) +
    countMinutes(site.ancillaryStartTime, site.ancillaryEndTime);
  return Math.max(0, countMinutes(site.arrivedTime, site.departedTime) - earlyMinutes - workMinutes);
}

export function calculateDistanceKm({ startKm, endKm }: Pick<Trip, 'startKm' | 'endKm'>): number | null {
  return endKm === null ? null : endKm - startKm;
}

/** True for an ended trip that lacks a place which the 業務記録 requires. */
export function isRouteIncomplete(trip: Pick<Trip, 'endAt' | 'startPlace' | 'endPlace' | 'stops'>): boolean {
  return trip.endAt !== null && (!trip.startPlace || !trip.endPlace || trip.stops.length === 0);
}

export function formatTimeRange(startTime: string | null, endTime: string | null): string {
  return startTime || endTime ? `${startTime ?? ''}〜${endTime ?? ''}` : '';
}

export const getLastReadingKm = ({ startKm, endKm }: Pick<Trip, 'startKm' | 'endKm'>): number =>
  endKm ?? startKm;

/** The hours of the ended `trips` less their rests, to two decimal places. */
export function calculateWorkedHours(trips: Pick<Trip, 'startAt' | 'endAt' | 'rests'>[]): number {
  const hours = sumBy(trips, ({ startAt, endAt, rests }) =>
    endAt
      ? countHoursBetween(startAt, endAt) -
        sumBy(rests, (rest) => countMinutes(rest.startTime, rest.endTime)) / 60
      : 0,
  );
  return Number(Math.max(0, hours).toFixed(2));
}

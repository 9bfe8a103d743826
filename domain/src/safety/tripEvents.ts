import type { Trip } from '../contract/safety/trips';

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

export function formatTimeRange(startTime: string | null, endTime: string | null): string {
  return startTime || endTime ? `${startTime ?? ''}〜${endTime ?? ''}` : '';
}

export const getLastReadingKm = ({ startKm, endKm }: Pick<Trip, 'startKm' | 'endKm'>): number =>
  endKm ?? startKm;

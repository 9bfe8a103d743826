import { INSPECTION_KEYS } from '@hakobicho/domain/contract/safety/inspections';
import { rollCallRoutes } from '@hakobicho/domain/contract/safety/rollCalls';
import { type SyncItem, syncRoutes } from '@hakobicho/domain/contract/safety/sync';
import type { Vehicle } from '@hakobicho/domain/contract/vehicles';
import {
  addDays,
  countDaysBetween,
  type Day,
  getMonthPeriod,
  getToday,
  getWeekday,
} from '@hakobicho/domain/dates';
import type { Actor } from '../actors';
import type { Sample } from './business';
import { buildDutyItems, type DutyItems } from './dutyItems';
import { seedSafetyCompliance } from './safetyCompliance';
import { getFirstWorkMonth } from './volumes';

const DAILY_KM = 86;

/** Newest first, ending at the vehicle's current odometer. */
function buildDuties(owner: Actor, driver: Actor, vehicle: Vehicle, days: Day[]): DutyItems[] {
  const getKm = (index: number): number => vehicle.odometerKm - index * DAILY_KM - ((index * 7) % 23);
  return days.map((date, index) =>
    buildDutyItems({
      date,
      driverUserId: driver.user.id,
      conductorUserId: owner.user.id,
      vehicleId: vehicle.id,
      startKm: getKm(index + 1),
      endKm: getKm(index),
    }),
  );
}

/** Gives three of a driver's days a forgotten roll-call, a long wait and a defect. */
function addIrregularity(duty: DutyItems, index: number): SyncItem[] {
  const { inspection, preRollCall, trip } = duty;
  if (index === 1) return [inspection, preRollCall, trip];
  if (index === 2) {
    const times = {
      arrivedTime: '08:20',
      handlingStartTime: '09:05',
      handlingEndTime: '09:40',
      departedTime: '09:40',
    };
    const site = { place: '平和島センター', description: '積込み', shipperConfirmed: true };
    trip.record.siteWork = [{ ...site, ...times, date: inspection.record.date }];
  }
  if (index === 3) {
    const defect = { ok: false, note: '左ブレーキランプの球切れ' };
    inspection.record.items = INSPECTION_KEYS.map((key) =>
      key === 'lights' ? { key, ...defect } : { key, ok: true },
    );
    inspection.record.repairNote = '出発前に電球を交換';
  }
  return Object.values(duty);
}

export async function seedSafety(sample: Sample): Promise<void> {
  const { owner, drivers, vehicles } = sample;
  const dayCount = countDaysBetween(getMonthPeriod(getFirstWorkMonth()).from, getToday());
  const pastDays = Array.from({ length: dayCount }, (_, index) => addDays(getToday(), -1 - index));
  const days = pastDays.filter((day) => getWeekday(day) !== 0);
  const items = [
    ...buildDuties(owner, owner, vehicles[0], days).flatMap((duty) => Object.values(duty)),
    ...buildDuties(owner, drivers[0], vehicles[1], days).flatMap(addIrregularity),
    ...buildDuties(owner, drivers[1], vehicles[2], days).flatMap((duty) => Object.values(duty)),
  ];
  await owner.call(syncRoutes.push, { body: { items } });

  const [rollCall] = (await owner.call(rollCallRoutes.list, { query: { kind: 'pre', limit: 1 } })).items;
  if (rollCall) {
    await owner.call(rollCallRoutes.update, {
      params: { id: rollCall.id },
      query: { reason: '指示事項の記入漏れ' },
      body: { ...rollCall, instructions: '路面の凍結に注意' },
    });
  }
  await seedSafetyCompliance(sample);
}

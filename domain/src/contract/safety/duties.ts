import { z } from 'zod';
import { id, month } from '../fields';
import { BUSINESS_PATH } from '../route';
import { inspection } from './inspections';
import { rollCall } from './rollCalls';
import { trip } from './trips';

export const DUTY_STEPS = ['inspection', 'preRollCall', 'tripStart', 'tripEnd', 'postRollCall'] as const;
export type DutyStep = (typeof DUTY_STEPS)[number];

const dutySummary = z.object({
  date: z.string(),
  driverUserId: z.string(),
  driverName: z.string(),
  /** Null on a day that has only a work record. */
  vehicleId: z.string().nullable(),
  missingSteps: z.array(z.enum(DUTY_STEPS)),
  openTripId: z.string().nullable(),
  /** An ended trip that lacks its start place, end place or stops. */
  incompleteTripId: z.string().nullable(),
});
export type DutySummary = z.output<typeof dutySummary>;

const safetyRecords = z.object({
  rollCalls: z.array(rollCall),
  inspections: z.array(inspection),
  trips: z.array(trip),
});
export type SafetyRecords = z.output<typeof safetyRecords>;

const read = { method: 'GET', access: 'member', formerMembers: true } as const;

export const dutyRoutes = {
  list: {
    ...read,
    path: `${BUSINESS_PATH}/duties`,
    query: z.object({ month, driverUserId: id.optional() }),
    reply: z.array(dutySummary),
  },
  /** The newest records of the caller and of the business, which the app keeps for offline use. */
  recent: { ...read, path: `${BUSINESS_PATH}/duties/recent-records`, reply: safetyRecords },
} as const;

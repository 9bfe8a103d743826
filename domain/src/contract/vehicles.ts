import { z } from 'zod';
import { normalizePlate } from '../vehicles/plate';
import { allowBlank, day, queryBoolean, optionalText, text, normalizeInput, wholeNumber } from './fields';
import { pageQuery, defineRecordRoutes } from './records';

export const MAX_ODOMETER_KM = 9_999_999;

const vehicleInput = z.object({
  plate: normalizeInput(normalizePlate, text(30)),
  model: optionalText(60),
  odometerKm: normalizeInput((input) => input.trim() || 0, wholeNumber(0, MAX_ODOMETER_KM)).default(0),
  /** The expiry of the 車検. */
  shakenExpiresOn: allowBlank(day),
  insuranceExpiresOn: allowBlank(day),
});

const vehicle = z.object({
  id: z.string(),
  plate: z.string(),
  model: z.string(),
  odometerKm: z.number(),
  shakenExpiresOn: z.string().nullable(),
  insuranceExpiresOn: z.string().nullable(),
  archivedAt: z.string().nullable(),
});

export type Vehicle = z.output<typeof vehicle>;

const routes = defineRecordRoutes({
  path: '/vehicles',
  read: 'member',
  write: 'admin',
  input: vehicleInput,
  record: vehicle,
  listQuery: pageQuery.extend({ search: optionalText(100), archived: queryBoolean.default(false) }),
});

export const vehicleRoutes = {
  ...routes,
  restore: { method: 'POST', path: `${routes.get.path}/restore`, access: 'admin', reply: vehicle },
} as const;

import { z } from 'zod';
import { normalizePlate } from '../../vehicles/plate';
import { allowBlank, day, instant, normalizeInput, optionalText, text, wholeNumber } from '../fields';
import { defineRecordRoutes, pageQuery } from '../records';

/** Circumstances that make an accident reportable under 自動車事故報告規則, whatever the injuries. */
export const ACCIDENT_TRIGGERS = [
  'overturn_or_fire',
  'drink_driving',
  'dangerous_goods',
  'driver_illness',
  'breakdown',
  'other_reportable',
] as const;

const personCount = normalizeInput((input) => input.trim() || 0, wholeNumber(0, 999)).default(0);

export const accidentInput = z.object({
  driverName: text(50),
  plate: normalizeInput(normalizePlate, text(30)),
  occurredAt: instant,
  place: text(200),
  otherParties: optionalText(200),
  summary: text(1000),
  cause: optionalText(1000),
  prevention: optionalText(1000),
  deathCount: personCount,
  seriousInjuryCount: personCount,
  minorInjuryCount: personCount,
  triggers: z.array(z.enum(ACCIDENT_TRIGGERS)).max(ACCIDENT_TRIGGERS.length).default([]),
  flashReportedAt: allowBlank(instant),
  reportedOn: allowBlank(day),
});

const accident = accidentInput.extend({
  id: z.string(),
  date: z.string(),
  plate: z.string(),
  occurredAt: z.string(),
  flashReportedAt: z.string().nullable(),
});
export type Accident = z.output<typeof accident>;

export const accidentRoutes = defineRecordRoutes({
  path: '/accidents',
  read: 'admin',
  write: 'admin',
  input: accidentInput,
  record: accident,
  listQuery: pageQuery,
});

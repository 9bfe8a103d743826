import { z } from 'zod';
import { allowBlank, day, instant, optionalText, reportOnField, text, time, wholeNumber } from '../fields';
import { defineRecordRoutes } from '../records';
import { MAX_ODOMETER_KM } from '../vehicles';
import { allowFormerMemberReads, dutyInputFields, dutyListQuery, dutyRecord } from './common';

export const MAX_TRIP_EVENTS = 20;

const odometerKm = wholeNumber(0, MAX_ODOMETER_KM);

/** `date` is the day on which the event began. An end time before its start time is on the next day. */
const event = z.object({ place: text(100), date: day });
const rest = event.extend({ startTime: time, endTime: time });
const handover = event.extend({ time });
const siteWork = event.extend({
  appointedTime: allowBlank(time),
  arrivedTime: allowBlank(time),
  handlingStartTime: allowBlank(time),
  handlingEndTime: allowBlank(time),
  ancillaryStartTime: allowBlank(time),
  ancillaryEndTime: allowBlank(time),
  departedTime: allowBlank(time),
  description: optionalText(200),
  shipperConfirmed: z.boolean().default(false),
});

export const tripInput = z
  .object({
    ...dutyInputFields,
    startAt: instant,
    startKm: odometerKm,
    startPlace: optionalText(100),
    /** `endAt` and `endKm` are both null while the trip is under way. */
    endAt: allowBlank(instant),
    endKm: allowBlank(odometerKm),
    endPlace: optionalText(100),
    stops: z.array(text(100)).max(100).default([]),
    notes: optionalText(1000),
    rests: z.array(rest).max(MAX_TRIP_EVENTS).default([]),
    handovers: z.array(handover).max(MAX_TRIP_EVENTS).default([]),
    siteWork: z.array(siteWork).max(MAX_TRIP_EVENTS).default([]),
    incidentSummary: optionalText(500),
    incidentCause: optionalText(500),
  })
  .refine(({ endAt, endKm }) => endAt === null || endKm !== null, reportOnField('endKm', 'required'))
  .refine(
    ({ startKm, endKm }) => endKm === null || endKm >= startKm,
    reportOnField('endKm', 'safety_below_start_km'),
  )
  .refine(({ endAt, endKm }) => endKm === null || endAt !== null, reportOnField('endAt', 'required'))
  .refine(({ startAt, endAt }) => endAt === null || endAt >= startAt, reportOnField('endAt', 'before_start'));
export type TripInput = z.output<typeof tripInput>;

export const trip = dutyRecord.extend({
  startAt: z.string(),
  startKm: z.number(),
  startPlace: z.string(),
  endAt: z.string().nullable(),
  endKm: z.number().nullable(),
  endPlace: z.string(),
  stops: z.array(z.string()),
  notes: z.string(),
  rests: z.array(rest),
  handovers: z.array(handover),
  siteWork: z.array(siteWork),
  incidentSummary: z.string(),
  incidentCause: z.string(),
  /** The warning that no passing pre-duty roll-call came first. It never refuses a trip. */
  isRollCallMissing: z.boolean(),
});
export type Trip = z.output<typeof trip>;

export const tripRoutes = allowFormerMemberReads(
  defineRecordRoutes({
    path: '/trips',
    read: 'member',
    write: 'member',
    input: tripInput,
    record: trip,
    listQuery: dutyListQuery,
  }),
);

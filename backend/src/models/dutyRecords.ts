import type { Inspection } from '@hakobicho/domain/contract/safety/inspections';
import {
  INSPECTION_STATUSES,
  ROLL_CALL_KINDS,
  ROLL_CALL_METHODS,
} from '@hakobicho/domain/contract/safety/rollCalls';
import type { Trip } from '@hakobicho/domain/contract/safety/trips';
import {
  boolean,
  date,
  type ExtraConfigColumn,
  index,
  integer,
  jsonb,
  numeric,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { businessId } from './businesses';
import { createdAt, instant } from './columns';
import { memberForeignKey, recordColumns, recordPrimaryKey, tenantForeignKey } from './records';
import { vehicles } from './vehicles';

const dutyColumns = () => ({
  ...recordColumns(),
  driverUserId: uuid().notNull(),
  vehicleId: uuid().notNull(),
  driverName: text().notNull(),
  plate: text().notNull(),
  /** The JST day of the roll-call, the inspection or the trip's start. */
  date: date().notNull(),
  enteredAt: instant().notNull(),
  isLateEntry: boolean().notNull().default(false),
  correctedAt: instant(),
});

function buildDutyConstraints(table: Record<keyof ReturnType<typeof dutyColumns>, ExtraConfigColumn>) {
  return [
    recordPrimaryKey(table),
    memberForeignKey(table, table.driverUserId),
    tenantForeignKey(table, table.vehicleId, vehicles),
    index().on(table.businessId, table.date),
    index().on(table.businessId, table.driverUserId, table.date),
    index().on(table.businessId, table.vehicleId, table.date),
  ];
}

export const rollCalls = pgTable(
  'roll_calls',
  {
    ...dutyColumns(),
    kind: text({ enum: ROLL_CALL_KINDS }).notNull(),
    at: instant().notNull(),
    method: text({ enum: ROLL_CALL_METHODS }).notNull(),
    methodDetail: text().notNull().default(''),
    alcoholMgL: numeric({ precision: 4, scale: 3, mode: 'number' }).notNull(),
    detectorUsed: boolean().notNull(),
    alcoholSigns: boolean().notNull().default(false),
    health: text().notNull().default(''),
    illness: boolean().notNull().default(false),
    fatigue: boolean().notNull().default(false),
    sleepShortage: boolean().notNull().default(false),
    inspectionStatus: text({ enum: INSPECTION_STATUSES }),
    instructions: text().notNull().default(''),
    vehicleRoadStatus: text().notNull().default(''),
    handoverNotice: text().notNull().default(''),
    otherNotes: text().notNull().default(''),
    conductorUserId: uuid(),
    conductorName: text().notNull(),
    flagged: boolean().notNull(),
    passed: boolean().notNull(),
  },
  (table) => [...buildDutyConstraints(table), memberForeignKey(table, table.conductorUserId)],
);

export const inspections = pgTable(
  'inspections',
  {
    ...dutyColumns(),
    inspectedAt: instant(),
    items: jsonb().$type<Inspection['items']>().notNull(),
    repairNote: text().notNull().default(''),
    passed: boolean().notNull(),
  },
  buildDutyConstraints,
);

export const trips = pgTable(
  'trips',
  {
    ...dutyColumns(),
    startAt: instant().notNull(),
    startKm: integer().notNull(),
    startPlace: text().notNull().default(''),
    endAt: instant(),
    endKm: integer(),
    endPlace: text().notNull().default(''),
    stops: text().array().notNull().default([]),
    notes: text().notNull().default(''),
    rests: jsonb().$type<Trip['rests']>().notNull().default([]),
    handovers: jsonb().$type<Trip['handovers']>().notNull().default([]),
    siteWork: jsonb().$type<Trip['siteWork']>().notNull().default([]),
    incidentSummary: text().notNull().default(''),
    incidentCause: text().notNull().default(''),
  },
  buildDutyConstraints,
);

/** The ids of applied sync changes, so that a replayed change cannot overwrite a newer one. */
export const syncOperations = pgTable(
  'sync_operations',
  { businessId: businessId(), id: uuid().notNull(), createdAt: createdAt() },
  (table) => [recordPrimaryKey(table)],
);

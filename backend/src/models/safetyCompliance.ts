import type { Accident } from '@hakobicho/domain/contract/safety/accidents';
import type { DriverRegister } from '@hakobicho/domain/contract/safety/driverRegisters';
import type { SafetyManager } from '@hakobicho/domain/contract/safety/safetyManagers';
import { boolean, date, integer, jsonb, pgTable, smallint, text, unique } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { recordColumns, recordPrimaryKey } from './records';

export const safetyManagers = pgTable(
  'safety_managers',
  {
    ...recordColumns(),
    name: text().notNull(),
    birthDate: date(),
    officeName: text().notNull().default(''),
    courseCompletedOn: date(),
    appointedOn: date().notNull(),
    filedOn: date(),
    refreshers: jsonb().$type<SafetyManager['refreshers']>().notNull().default([]),
    isOperationsManager: boolean().notNull().default(false),
    dismissedOn: date(),
  },
  (table) => [recordPrimaryKey(table)],
);

export const driverRegisters = pgTable(
  'driver_registers',
  {
    ...recordColumns(),
    number: integer().notNull(),
    name: text().notNull(),
    address: text().notNull(),
    birthDate: date(),
    firstDutyOn: date(),
    guidance: jsonb().$type<DriverRegister['guidance']>().notNull(),
    aptitudeTests: jsonb().$type<DriverRegister['aptitudeTests']>().notNull(),
    leftOn: date(),
    leftReason: text().notNull(),
  },
  (table) => [recordPrimaryKey(table), unique().on(table.businessId, table.number)],
);

export const accidents = pgTable(
  'accidents',
  {
    ...recordColumns(),
    driverName: text().notNull(),
    plate: text().notNull(),
    date: date().notNull(),
    occurredAt: instant().notNull(),
    place: text().notNull(),
    otherParties: text().notNull(),
    summary: text().notNull(),
    cause: text().notNull(),
    prevention: text().notNull(),
    deathCount: smallint().notNull(),
    seriousInjuryCount: smallint().notNull(),
    minorInjuryCount: smallint().notNull(),
    triggers: jsonb().$type<Accident['triggers']>().notNull(),
    flashReportedAt: instant(),
    reportedOn: date(),
  },
  (table) => [recordPrimaryKey(table)],
);

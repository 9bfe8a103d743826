import { APPLICATION_STATUSES } from '@hakobicho/domain/contract/jobs/applications';
import { JOB_STATUSES, VEHICLE_TYPES } from '@hakobicho/domain/contract/jobs/jobs';
import { REPORT_REASONS } from '@hakobicho/domain/contract/jobs/moderation';
import { PREFECTURES } from '@hakobicho/domain/jobs/prefectures';
import { PAY_UNITS } from '@hakobicho/domain/payUnits';
import { sql } from 'drizzle-orm';
import { date, index, integer, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { businessId } from './businesses';
import { createdAt, instant } from './columns';
import { recordColumns, recordPrimaryKey } from './records';

/** Every business reads this table, so `id` alone is the key. */
export const jobs = pgTable(
  'jobs',
  {
    id: uuid().primaryKey().defaultRandom(),
    posterBusinessId: businessId(),
    area: text().notNull(),
    prefecture: text({ enum: PREFECTURES }),
    date: date().notNull(),
    pay: integer().notNull(),
    payUnit: text({ enum: PAY_UNITS }).notNull(),
    vehicleType: text({ enum: VEHICLE_TYPES }).notNull(),
    description: text().notNull(),
    posterName: text().notNull(),
    posterAddress: text().notNull(),
    posterContact: text().notNull(),
    status: text({ enum: JOB_STATUSES }).notNull().default('open'),
    takenDownAt: instant(),
    createdAt: createdAt(),
    deletedAt: instant(),
  },
  (table) => {
    // The filter columns follow the sort key, so a scan skips non-matching jobs without reading the table.
    const boardKey = [
      table.date,
      table.createdAt,
      table.id,
      table.pay,
      table.payUnit,
      table.vehicleType,
    ] as const;
    const isOpen = sql`status = 'open'`;
    return [
      index('jobs_board')
        .on(...boardKey)
        .where(isOpen),
      index('jobs_board_by_prefecture')
        .on(table.prefecture, ...boardKey)
        .where(isOpen),
      index('jobs_board_by_pay').on(table.payUnit, table.pay).where(isOpen),
      index().on(table.posterBusinessId, table.createdAt, table.id),
    ];
  },
);
export type JobRow = typeof jobs.$inferSelect;

export const applications = pgTable(
  'applications',
  {
    id: uuid().primaryKey().defaultRandom(),
    jobId: uuid()
      .notNull()
      .references(() => jobs.id, { onDelete: 'cascade' }),
    applicantBusinessId: businessId(),
    applicantName: text().notNull(),
    message: text().notNull(),
    status: text({ enum: APPLICATION_STATUSES }).notNull().default('pending'),
    withdrawnAt: instant(),
    createdAt: createdAt(),
  },
  (table) => [
    unique().on(table.jobId, table.applicantBusinessId),
    index().on(table.applicantBusinessId, table.createdAt, table.id),
  ],
);
export type ApplicationRow = typeof applications.$inferSelect;

export const businessBlocks = pgTable(
  'business_blocks',
  {
    ...recordColumns(),
    blockedBusinessId: businessId(),
    /** The name on the advert or the application that led to the block. */
    blockedName: text().notNull(),
  },
  (table) => [
    recordPrimaryKey(table),
    unique().on(table.businessId, table.blockedBusinessId),
    index().on(table.blockedBusinessId),
  ],
);

export const jobReports = pgTable(
  'job_reports',
  {
    businessId: businessId(),
    jobId: uuid()
      .notNull()
      .references(() => jobs.id, { onDelete: 'cascade' }),
    reason: text({ enum: REPORT_REASONS }).notNull(),
    details: text().notNull(),
    createdAt: createdAt(),
  },
  (table) => [primaryKey({ columns: [table.businessId, table.jobId] }), index().on(table.jobId)],
);

import type { Instant } from '@hakobicho/domain/dates';
import { sql } from 'drizzle-orm';
import { customType } from 'drizzle-orm/pg-core';

export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

/** The clock, not the transaction's start, so that rows written together keep their order. */
export const createdAt = () =>
  instant()
    .notNull()
    .default(sql`clock_timestamp()`);

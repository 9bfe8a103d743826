import type { Page, PageQuery } from '@hakobicho/domain/contract/records';
import type { Day } from '@hakobicho/domain/dates';
import { and, eq, getTableColumns, inArray, isNull, lt } from 'drizzle-orm';
import { requireFound } from '../core/errors';
import type { Db } from '../database/connection';
import type { Scope } from '../database/scope';
import { applications, type JobRow, jobs } from '../models/jobs';
import { isPending } from './applications';
import { defineKeyset } from './keyset';
import { toPage } from './records';

type JobValues = typeof jobs.$inferInsert;

const newestFirst = defineKeyset('desc', [jobs.createdAt], jobs.id);

/** Also finds a deleted job. */
export async function findJob(db: Db, id: string): Promise<JobRow | undefined> {
  return (await db.select().from(jobs).where(eq(jobs.id, id)))[0];
}

/** Holds the job's row lock until the transaction `db` ends. */
export async function lockJob(db: Db, id: string): Promise<JobRow> {
  return requireFound((await db.select().from(jobs).where(eq(jobs.id, id)).for('no key update'))[0]);
}

/** Returns the stored row when `values.id` already exists, whichever business posted it. */
export async function insertJob(db: Db, values: JobValues & { id: string }): Promise<JobRow> {
  const [inserted] = await db.insert(jobs).values(values).onConflictDoNothing().returning();
  return inserted ?? requireFound(await findJob(db, values.id));
}

export async function updateJob(db: Db, id: string, values: Partial<JobValues>): Promise<JobRow> {
  return requireFound((await db.update(jobs).set(values).where(eq(jobs.id, id)).returning())[0]);
}

export async function listPostedJobs(
  { db, businessId }: Scope,
  { cursor, limit }: PageQuery,
): Promise<Page<JobRow & { pendingCount: number }>> {
  const pendingCount = db.$count(applications, and(eq(applications.jobId, jobs.id), isPending));
  const rows = await db
    .select({ ...getTableColumns(jobs), pendingCount })
    .from(jobs)
    .where(
      and(eq(jobs.posterBusinessId, businessId), isNull(jobs.deletedAt), newestFirst.filterAfter(cursor)),
    )
    .orderBy(...newestFirst.orderBy)
    .limit(limit + 1);
  return toPage(rows, limit);
}

/** Closes and returns up to `limit` open jobs dated before `today`, skipping those that are locked. */
export function closeJobsBefore(db: Db, today: Day, limit: number): Promise<JobRow[]> {
  const pastJobIds = db
    .select({ id: jobs.id })
    .from(jobs)
    .where(and(eq(jobs.status, 'open'), lt(jobs.date, today)))
    .limit(limit)
    .for('no key update', { skipLocked: true });
  return db.update(jobs).set({ status: 'closed' }).where(inArray(jobs.id, pastJobIds)).returning();
}

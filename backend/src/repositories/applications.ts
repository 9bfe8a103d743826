import type { Page, PageQuery } from '@hakobicho/domain/contract/records';
import { and, eq, getTableColumns, inArray, isNull, notInArray, or, type SQL } from 'drizzle-orm';
import type { Db } from '../database/connection';
import type { Scope } from '../database/scope';
import { type ApplicationRow, applications, type JobRow, jobs } from '../models/jobs';
import { selectBlockedBusinessIds } from './businessBlocks';
import { defineKeyset } from './keyset';
import { toPage } from './records';

type ApplicationValues = typeof applications.$inferInsert;
type Resolution = Pick<ApplicationValues, 'status' | 'withdrawnAt'>;

const { id, jobId, applicantBusinessId, status } = applications;
const newestFirst = defineKeyset('desc', [applications.createdAt], id);
const oldestFirst = defineKeyset('asc', [applications.createdAt], id);

export const isPending = and(eq(status, 'pending'), isNull(applications.withdrawnAt));

/** Finds the application to `job` whose `field` equals `value`. */
export async function findApplication(
  db: Db,
  job: JobRow,
  field: 'id' | 'applicantBusinessId' | 'status',
  value: string,
): Promise<ApplicationRow | undefined> {
  const condition = and(eq(jobId, job.id), eq(applications[field], value));
  return (await db.select().from(applications).where(condition))[0];
}

/** Returns undefined when `values.id` exists or the business has already applied. */
export async function insertApplication(
  db: Db,
  values: ApplicationValues,
): Promise<ApplicationRow | undefined> {
  return (await db.insert(applications).values(values).onConflictDoNothing().returning())[0];
}

export function listPendingApplications(db: Db, job: JobRow): Promise<ApplicationRow[]> {
  return db
    .select()
    .from(applications)
    .where(and(eq(jobId, job.id), isPending));
}

function resolvePending(
  db: Db,
  condition: SQL | undefined,
  resolution: Resolution,
): Promise<ApplicationRow[]> {
  return db.update(applications).set(resolution).where(and(isPending, condition)).returning();
}

/** Returns undefined when the application is no longer pending. */
export async function resolveApplication(
  db: Db,
  applicationId: string,
  resolution: Resolution,
): Promise<ApplicationRow | undefined> {
  return (await resolvePending(db, eq(id, applicationId), resolution))[0];
}

export function rejectPendingApplications(db: Db, jobIds: string[]): Promise<ApplicationRow[]> {
  return resolvePending(db, inArray(jobId, jobIds), { status: 'rejected' });
}

/** Resolves every pending application from `applicantId` to a job of `posterId`. */
export async function resolveApplicationsBetween(
  db: Db,
  { posterId, applicantId }: { posterId: string; applicantId: string },
  resolution: Resolution,
): Promise<void> {
  const postedJobIds = db.select({ id: jobs.id }).from(jobs).where(eq(jobs.posterBusinessId, posterId));
  await resolvePending(
    db,
    and(eq(applicantBusinessId, applicantId), inArray(jobId, postedJobIds)),
    resolution,
  );
}

export async function listSentApplications(
  { db, businessId }: Scope,
  { cursor, limit }: PageQuery,
): Promise<Page<ApplicationRow & { job: JobRow }>> {
  const rows = await db
    .select({ ...getTableColumns(applications), job: jobs })
    .from(applications)
    .innerJoin(jobs, eq(jobs.id, jobId))
    .where(
      and(eq(applicantBusinessId, businessId), isNull(jobs.takenDownAt), newestFirst.filterAfter(cursor)),
    )
    .orderBy(...newestFirst.orderBy)
    .limit(limit + 1);
  return toPage(rows, limit);
}

/** Omits the applications of blocked businesses, except an accepted one. */
export async function listReceivedApplications(
  db: Db,
  job: JobRow,
  { cursor, limit }: PageQuery,
): Promise<Page<ApplicationRow>> {
  const isVisible = or(
    eq(status, 'accepted'),
    notInArray(applicantBusinessId, selectBlockedBusinessIds(job.posterBusinessId)),
  );
  const rows = await db
    .select()
    .from(applications)
    .where(and(eq(jobId, job.id), isVisible, oldestFirst.filterAfter(cursor)))
    .orderBy(...oldestFirst.orderBy)
    .limit(limit + 1);
  return toPage(rows, limit);
}

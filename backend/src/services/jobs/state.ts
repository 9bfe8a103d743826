import { getJstDay } from '@hakobicho/domain/dates';
import type { Services } from '../../core/context';
import { AppError, createNotFoundError } from '../../core/errors';
import { type Db, runInTransaction } from '../../database/connection';
import type { Scope } from '../../database/scope';
import type { JobRow } from '../../models/jobs';
import { lockJob } from '../../repositories/jobs';

/** An open job reads as closed from the day after its date, even before the periodic job stores that. */
export function applyExpiry<Job extends JobRow>({ now }: Services, job: Job): Job {
  return job.status === 'open' && job.date < getJstDay(now()) ? { ...job, status: 'closed' } : job;
}

export function assertJobOpen(services: Services, job: JobRow): void {
  const { status } = applyExpiry(services, job);
  if (status !== 'open') throw new AppError('job_not_open', `Expected job status open, got ${status}`);
}

/** Fails with `not_found` unless `job` is a post of the business that has not been deleted. */
export function requireOwnJob({ businessId }: Scope, job: JobRow | undefined): JobRow {
  if (job?.posterBusinessId !== businessId || job.deletedAt) throw createNotFoundError();
  return job;
}

/** Runs `change` in a transaction that holds the job's row lock, which serializes poster and applicants. */
export function withJobLock<Context extends { db: Db }, Result>(
  context: Context,
  jobId: string,
  change: (context: Context, job: JobRow) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(context.db, async (db) => change({ ...context, db }, await lockJob(db, jobId)));
}

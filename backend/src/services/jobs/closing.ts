import { getJstDay } from '@hakobicho/domain/dates';
import type { Services } from '../../core/context';
import { requireFound } from '../../core/errors';
import { type Db, runInTransaction } from '../../database/connection';
import type { JobRow } from '../../models/jobs';
import { rejectPendingApplications } from '../../repositories/applications';
import { closeJobsBefore, updateJob } from '../../repositories/jobs';
import { notifyInBulk } from '../notifications/notify';
import { buildJobNotification, type JobNotificationType } from './notifications';

const MAX_JOBS_CLOSED_PER_RUN = 5000;

/** Rejects the pending applications to `jobs` and sends each applicant a notification of `type`. */
export async function rejectRemainingApplicants(
  db: Db,
  jobs: JobRow[],
  type: JobNotificationType,
): Promise<void> {
  const jobsById = new Map(jobs.map((job) => [job.id, job]));
  const rejected = await rejectPendingApplications(db, [...jobsById.keys()]);
  await notifyInBulk(
    db,
    rejected.map(({ jobId, applicantBusinessId }) =>
      buildJobNotification(type, requireFound(jobsById.get(jobId)), applicantBusinessId),
    ),
  );
}

/** Call it while holding the job's lock. A job that is not open is returned unchanged. */
export async function closeLockedJob(db: Db, job: JobRow): Promise<JobRow> {
  if (job.status !== 'open') return job;
  await rejectRemainingApplicants(db, [job], 'job_closed');
  return updateJob(db, job.id, { status: 'closed' });
}

export function closePastJobs(services: Services): Promise<void> {
  return runInTransaction(services.db, async (db) => {
    const closedJobs = await closeJobsBefore(db, getJstDay(services.now()), MAX_JOBS_CLOSED_PER_RUN);
    await rejectRemainingApplicants(db, closedJobs, 'job_closed');
  });
}

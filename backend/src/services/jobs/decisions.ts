import { type Application, getApplicationState } from '@hakobicho/domain/contract/jobs/applications';
import type { Page, PageQuery } from '@hakobicho/domain/contract/records';
import type { BusinessContext } from '../../core/context';
import { AppError, requireFound } from '../../core/errors';
import {
  findApplication,
  listReceivedApplications,
  resolveApplication,
} from '../../repositories/applications';
import { findJob, updateJob } from '../../repositories/jobs';
import { notifyInBulk } from '../notifications/notify';
import { rejectRemainingApplicants } from './closing';
import { buildJobNotification } from './notifications';
import { assertJobOpen, requireOwnJob, withJobLock } from './state';

export async function listApplicants(
  context: BusinessContext,
  jobId: string,
  query: PageQuery,
): Promise<Page<Application>> {
  return listReceivedApplications(
    context.db,
    requireOwnJob(context, await findJob(context.db, jobId)),
    query,
  );
}

/** Accepting fills the job and rejects the other applicants. Repeating a decision changes nothing. */
export function decideApplication(
  outerContext: BusinessContext,
  { id: jobId, applicationId }: { id: string; applicationId: string },
  status: 'accepted' | 'rejected',
): Promise<Application> {
  return withJobLock(outerContext, jobId, async (context, job) => {
    const { db } = context;
    const application = requireFound(
      await findApplication(db, requireOwnJob(context, job), 'id', applicationId),
    );
    if (application.status === status) return application;
    assertJobOpen(context, job);
    const decided = await resolveApplication(db, applicationId, { status });
    if (!decided) {
      throw new AppError(
        'wrong_state',
        `Expected application state pending, got ${getApplicationState(application)}`,
      );
    }
    await notifyInBulk(db, [buildJobNotification(`job_${status}`, job, decided.applicantBusinessId)]);
    if (status === 'accepted') {
      await updateJob(db, jobId, { status: 'filled' });
      await rejectRemainingApplicants(db, [job], 'job_rejected');
    }
    return decided;
  });
}

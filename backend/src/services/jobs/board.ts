import type { BusinessContact, JobDetail } from '@hakobicho/domain/contract/jobs/board';
import type { BusinessContext } from '../../core/context';
import { createNotFoundError, requireFound } from '../../core/errors';
import type { ApplicationRow, JobRow } from '../../models/jobs';
import { findApplication } from '../../repositories/applications';
import { isBlocked } from '../../repositories/businessBlocks';
import { findBusinessContact } from '../../repositories/businessContacts';
import { findJob } from '../../repositories/jobs';
import { applyExpiry } from './state';

async function isVisible(context: BusinessContext, job: JobRow, hasApplied: boolean): Promise<boolean> {
  if (job.posterBusinessId === context.businessId) return job.deletedAt === null;
  if (job.takenDownAt) return false;
  return hasApplied || (job.status === 'open' && !(await isBlocked(context, job.posterBusinessId)));
}

/** Once a job has left the board, only its poster and its applicants can read it. */
async function getVisibleJob(
  context: BusinessContext,
  id: string,
): Promise<JobRow & { application: ApplicationRow | null }> {
  const job = applyExpiry(context, requireFound(await findJob(context.db, id)));
  const application = await findApplication(context.db, job, 'applicantBusinessId', context.businessId);
  if (!(await isVisible(context, job, application !== undefined))) throw createNotFoundError();
  return { ...job, application: application ?? null };
}

async function findMatchedContact(
  { db, businessId }: BusinessContext,
  job: JobRow,
): Promise<BusinessContact | null> {
  const accepted = job.status === 'filled' && (await findApplication(db, job, 'status', 'accepted'));
  if (!accepted) return null;
  if (businessId === job.posterBusinessId) return findBusinessContact(db, accepted.applicantBusinessId);
  return businessId === accepted.applicantBusinessId ? findBusinessContact(db, job.posterBusinessId) : null;
}

export async function getJobDetail(context: BusinessContext, id: string): Promise<JobDetail> {
  const job = await getVisibleJob(context, id);
  return {
    ...job,
    isOwn: job.posterBusinessId === context.businessId,
    contact: await findMatchedContact(context, job),
  };
}

import type { Application, SentApplication } from '@hakobicho/domain/contract/jobs/applications';
import type { Page, PageQuery } from '@hakobicho/domain/contract/records';
import type { BusinessContext } from '../../core/context';
import { AppError, createNotFoundError, requireFound } from '../../core/errors';
import type { RateLimit } from '../../database/rateLimits';
import type { JobRow } from '../../models/jobs';
import {
  findApplication,
  insertApplication,
  listSentApplications,
  resolveApplication,
} from '../../repositories/applications';
import { isBlocked } from '../../repositories/businessBlocks';
import { getBusiness } from '../../repositories/businesses';
import { listUserMemberships } from '../../repositories/memberships';
import { notifyInBulk } from '../notifications/notify';
import { assertAcceptableText } from './contentFilter';
import { buildJobNotification } from './notifications';
import { applyExpiry, assertJobOpen, withJobLock } from './state';

const APPLICATIONS_PER_DAY: RateLimit = { name: 'job_apply', points: 200, seconds: 86_400 };

async function assertCanApply(context: BusinessContext, job: JobRow): Promise<void> {
  const memberships = await listUserMemberships(context.db, context.user.id);
  if (memberships.some(({ role, business }) => role === 'admin' && business.id === job.posterBusinessId)) {
    throw new AppError('job_own', `Job ${job.id} was posted by a business of this user`);
  }
  if (await isBlocked(context, job.posterBusinessId)) throw createNotFoundError();
  assertJobOpen(context, job);
}

/** Repeating `input.id` returns the application that it created. */
export async function applyToJob(
  outerContext: BusinessContext,
  jobId: string,
  input: { id?: string; message: string },
): Promise<Application> {
  assertAcceptableText({ message: input.message });
  await outerContext.rateLimits.consume(APPLICATIONS_PER_DAY, outerContext.user.id);
  return withJobLock(outerContext, jobId, async (context, job) => {
    const { db, businessId } = context;
    const existing = await findApplication(db, job, 'applicantBusinessId', businessId);
    if (existing && existing.id === input.id) return existing;
    await assertCanApply(context, job);
    const { name } = await getBusiness(context);
    const application = await insertApplication(db, {
      ...input,
      jobId,
      applicantBusinessId: businessId,
      applicantName: name,
    });
    if (!application)
      throw new AppError('job_already_applied', `The business has already applied to job ${jobId}`);
    await notifyInBulk(db, [buildJobNotification('job_applied', job, job.posterBusinessId, name)]);
    return application;
  });
}

export function withdrawApplication(context: BusinessContext, jobId: string): Promise<Application> {
  return withJobLock(context, jobId, async ({ db, businessId, now }, job) => {
    const application = requireFound(await findApplication(db, job, 'applicantBusinessId', businessId));
    if (application.withdrawnAt) return application;
    const withdrawn = await resolveApplication(db, application.id, { withdrawnAt: now().toISOString() });
    if (!withdrawn)
      throw new AppError('wrong_state', `Cannot withdraw an application with status ${application.status}`);
    await notifyInBulk(db, [
      buildJobNotification('job_application_withdrawn', job, job.posterBusinessId, application.applicantName),
    ]);
    return withdrawn;
  });
}

export async function listOwnApplications(
  context: BusinessContext,
  query: PageQuery,
): Promise<Page<SentApplication>> {
  const page = await listSentApplications(context, query);
  return { ...page, items: page.items.map((item) => ({ ...item, job: applyExpiry(context, item.job) })) };
}

import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Job, JobInput, PostedJob } from '@hakobicho/domain/contract/jobs/jobs';
import { getJstDay } from '@hakobicho/domain/dates';
import { detectPrefecture } from '@hakobicho/domain/jobs/prefectures';
import type { BusinessContext } from '../../core/context';
import { createFieldError, createNotFoundError } from '../../core/errors';
import type { RateLimit } from '../../database/rateLimits';
import type { JobRow } from '../../models/jobs';
import { listPendingApplications } from '../../repositories/applications';
import { getBusiness } from '../../repositories/businesses';
import { findJob, insertJob, listPostedJobs, updateJob } from '../../repositories/jobs';
import { notifyInBulk } from '../notifications/notify';
import type { RecordService } from '../records';
import { closeLockedJob } from './closing';
import { assertAcceptableText } from './contentFilter';
import { buildJobNotification } from './notifications';
import { applyExpiry, assertJobOpen, requireOwnJob, withJobLock } from './state';

const POSTS_PER_DAY: RateLimit = { name: 'job_post', points: 200, seconds: 86_400 };

async function buildAdvert(
  context: BusinessContext,
  input: JobInput,
  before?: JobRow,
): Promise<Required<JobInput>> {
  if (input.date < getJstDay(context.now())) throw createFieldError('date', 'job_date_past');
  const business = await getBusiness(context);
  const poster = {
    posterName: input.posterName ?? before?.posterName ?? business.name,
    posterAddress: input.posterAddress ?? before?.posterAddress ?? business.address,
    posterContact: input.posterContact ?? before?.posterContact ?? (business.phone || context.user.email),
  };
  assertAcceptableText({ ...poster, area: input.area, description: input.description });
  const prefecture =
    input.prefecture ?? detectPrefecture(input.area) ?? detectPrefecture(poster.posterAddress);
  return { ...input, ...poster, prefecture: prefecture ?? null };
}

export const jobService: RecordService<JobInput, Job, PostedJob> = {
  async list(context, query) {
    const page = await listPostedJobs(context, query);
    return { ...page, items: page.items.map((job) => applyExpiry(context, job)) };
  },
  get: async (context, id) => applyExpiry(context, requireOwnJob(context, await findJob(context.db, id))),
  async create(context, { id = randomUUID(), ...input }) {
    const existing = await findJob(context.db, id);
    if (existing) return applyExpiry(context, requireOwnJob(context, existing));
    const advert = await buildAdvert(context, input);
    await context.rateLimits.consume(POSTS_PER_DAY, context.user.id);
    return requireOwnJob(
      context,
      await insertJob(context.db, { ...advert, id, posterBusinessId: context.businessId }),
    );
  },
  update: (outerContext, id, input) =>
    withJobLock(outerContext, id, async (context, before) => {
      assertJobOpen(context, requireOwnJob(context, before));
      const after = await updateJob(context.db, id, await buildAdvert(context, input, before));
      const affected = isDeepStrictEqual(before, after)
        ? []
        : await listPendingApplications(context.db, after);
      await notifyInBulk(
        context.db,
        affected.map(({ applicantBusinessId }) =>
          buildJobNotification('job_changed', after, applicantBusinessId),
        ),
      );
      return after;
    }),
  remove: (outerContext, id) =>
    withJobLock(outerContext, id, async ({ db, businessId, now }, job) => {
      if (job.posterBusinessId !== businessId) throw createNotFoundError();
      await closeLockedJob(db, job);
      await updateJob(db, id, { deletedAt: job.deletedAt ?? now().toISOString() });
    }),
};

export function closeJob(outerContext: BusinessContext, id: string): Promise<Job> {
  return withJobLock(outerContext, id, (context, job) =>
    closeLockedJob(context.db, requireOwnJob(context, job)),
  );
}

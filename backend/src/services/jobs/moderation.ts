import type { BlockInput, ReportInput } from '@hakobicho/domain/contract/jobs/moderation';
import { formatJobArea } from '@hakobicho/domain/jobs/prefectures';
import type { Mail } from '../../adapters/mail';
import type { BusinessContext } from '../../core/context';
import { AppError, requireFound } from '../../core/errors';
import { type Db, runInTransaction } from '../../database/connection';
import type { JobRow } from '../../models/jobs';
import { findApplication, resolveApplicationsBetween } from '../../repositories/applications';
import { insertBlock } from '../../repositories/businessBlocks';
import { hasReportedJob, insertJobReport } from '../../repositories/jobReports';
import { findJob, updateJob } from '../../repositories/jobs';
import { sendExternalMail } from '../externalMail';
import { notifyInBulk } from '../notifications/notify';
import { closeLockedJob } from './closing';
import { buildJobNotification } from './notifications';
import { requireOwnJob, withJobLock } from './state';

/** Includes jobs that have left the board, so that closing a post does not evade a report or a block. */
async function getForeignJob({ db, businessId }: BusinessContext, jobId: string): Promise<JobRow> {
  const job = requireFound(await findJob(db, jobId));
  if (job.posterBusinessId === businessId)
    throw new AppError('job_own', `Job ${jobId} was posted by this business`);
  return job;
}

function buildReportMail(
  { settings, user }: BusinessContext,
  job: JobRow,
  { reason, details }: ReportInput,
): Mail {
  // Quoting keeps users' text distinguishable from the command above it.
  const quoteLines = (text: string): string => text.replace(/^/gm, '> ');
  const advert = [
    `${job.posterName} / ${job.posterAddress} / ${job.posterContact}`,
    `${job.date} / ${formatJobArea(job)} / JPY ${job.pay} per ${job.payUnit}`,
    job.description,
  ];
  const paragraphs = [
    `${user.email} reported job ${job.id} of business ${job.posterBusinessId} as: ${reason}`,
    `To take the post down, run:\nnpm run jobs:take-down -- ${job.id}`,
    `Details from the reporter:\n${quoteLines(details)}`,
    `The advert:\n${quoteLines(advert.join('\n'))}`,
  ];
  return {
    to: settings.REPORT_EMAIL ?? settings.MAIL_FROM,
    subject: `[Hakobicho] Job post reported: ${reason}`,
    text: paragraphs.join('\n\n'),
  };
}

/** Stored after delivery, so a retry after `mail_failed` sends the report and a later repeat does not. */
export async function reportJob(context: BusinessContext, jobId: string, report: ReportInput): Promise<void> {
  const job = await getForeignJob(context, jobId);
  if (await hasReportedJob(context, jobId)) return;
  await sendExternalMail(context, buildReportMail(context, job, report));
  await insertJobReport(context, jobId, report);
}

async function getBlockTarget(
  context: BusinessContext,
  { jobId, applicationId }: BlockInput,
): Promise<{ id: string; name: string }> {
  if (!applicationId) {
    const job = await getForeignJob(context, jobId);
    return { id: job.posterBusinessId, name: job.posterName };
  }
  const ownJob = requireOwnJob(context, await findJob(context.db, jobId));
  const application = requireFound(await findApplication(context.db, ownJob, 'id', applicationId));
  return { id: application.applicantBusinessId, name: application.applicantName };
}

/** Ends the pending applications in both directions. The blocked business is not notified. */
export async function blockBusiness(context: BusinessContext, input: BlockInput): Promise<void> {
  const { businessId } = context;
  const target = await getBlockTarget(context, input);
  const withdrawnAt = context.now().toISOString();
  await runInTransaction(context.db, async (db) => {
    await insertBlock({ db, businessId }, target.id, target.name);
    await resolveApplicationsBetween(
      db,
      { posterId: businessId, applicantId: target.id },
      { status: 'rejected' },
    );
    await resolveApplicationsBetween(db, { posterId: target.id, applicantId: businessId }, { withdrawnAt });
  });
}

/** Hides the job from everyone but its poster, permanently. */
export function takeDownJob(outerDb: Db, jobId: string, now: Date): Promise<JobRow> {
  return withJobLock({ db: outerDb }, jobId, async ({ db }, before) => {
    if (before.takenDownAt) return before;
    const job = await updateJob(db, jobId, { takenDownAt: now.toISOString() });
    const accepted = await findApplication(db, job, 'status', 'accepted');
    const businessIds = accepted
      ? [job.posterBusinessId, accepted.applicantBusinessId]
      : [job.posterBusinessId];
    await notifyInBulk(
      db,
      businessIds.map((businessId) => buildJobNotification('job_taken_down', job, businessId)),
    );
    return closeLockedJob(db, job);
  });
}

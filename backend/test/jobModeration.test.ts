import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { createOwner } from '@hakobicho/dev/actors';
import { applicationRoutes } from '@hakobicho/domain/contract/jobs/applications';
import { jobRoutes } from '@hakobicho/domain/contract/jobs/jobs';
import { moderationRoutes } from '@hakobicho/domain/contract/jobs/moderation';
import { notificationRoutes } from '@hakobicho/domain/contract/notifications/notifications';
import { describe, expect, it } from 'vitest';
import { resolveBackendPath } from '../src/core/paths';
import { takeDownJob } from '../src/services/jobs/moderation';
import {
  applyToJob,
  buildDecisionRequest,
  getJobDetail,
  JOB_INPUT,
  listBoardIds,
  listNotificationTypes,
  postJob,
} from './support/jobs';
import { startTestServer } from './support/server';

const REPORT_EMAIL = 'moderation@example.com';
const server = await startTestServer({ environment: { REPORT_EMAIL, LOG_LEVEL: 'silent' } });
const poster = await createOwner(server);
const seeker = await createOwner(server);

describe('a report', () => {
  const buildReportRequest = ({ id }) => ({
    params: { id },
    body: { reason: 'misleading', details: '報酬が違う' },
  });
  const listReportMails = ({ id }) =>
    server.mail.listMails(REPORT_EMAIL).filter(({ text }) => text.includes(`jobs:take-down -- ${id}`));

  it('is mailed once to REPORT_EMAIL', async () => {
    const job = await postJob(poster);
    await seeker.call(moderationRoutes.report, buildReportRequest(job));
    await seeker.call(moderationRoutes.report, buildReportRequest(job));
    expect(listReportMails(job)).toMatchObject([{ text: expect.stringContaining('> 報酬が違う') }]);
  });

  it('can be retried after an SMTP failure', async () => {
    const job = await postJob(poster);
    server.mail.isRejecting = true;
    expect((await seeker.callForError(moderationRoutes.report, buildReportRequest(job))).code).toBe(
      'mail_failed',
    );
    server.mail.isRejecting = false;
    await seeker.call(moderationRoutes.report, buildReportRequest(job));
    expect(listReportMails(job)).toHaveLength(1);
  });
});

describe('a block', () => {
  async function createBlockedPair() {
    const [blocker, blocked] = [await createOwner(server), await createOwner(server)];
    const [blockerJob, blockedJob] = [await postJob(blocker), await postJob(blocked)];
    await blocker.call(moderationRoutes.block, { body: { jobId: blockedJob.id } });
    return { blocker, blocked, blockerJob, blockedJob };
  }

  it('hides posts in both directions', async () => {
    const { blocker, blocked, blockerJob, blockedJob } = await createBlockedPair();
    expect(await listBoardIds(blocker)).not.toContain(blockedJob.id);
    expect(await listBoardIds(blocked)).not.toContain(blockerJob.id);
  });

  it('does not affect a third business', async () => {
    const { blockedJob } = await createBlockedPair();
    expect(await listBoardIds(seeker)).toContain(blockedJob.id);
  });

  it('stops applications from the blocked business', async () => {
    const { blocked, blockerJob } = await createBlockedPair();
    await expect(applyToJob(blocked, blockerJob)).rejects.toThrow('not_found');
  });

  it('can be removed', async () => {
    const { blocker, blockedJob } = await createBlockedPair();
    const [{ id }] = (await blocker.call(moderationRoutes.listBlocks)).items;
    await blocker.call(moderationRoutes.unblock, { params: { id } });
    expect(await listBoardIds(blocker)).toContain(blockedJob.id);
  });

  it("hides a blocked applicant's application", async () => {
    const applicant = await createOwner(server);
    const job = await postJob(poster);
    const application = await applyToJob(applicant, job);
    await poster.call(moderationRoutes.block, { body: { jobId: job.id, applicationId: application.id } });
    expect((await poster.call(applicationRoutes.listReceived, { params: { id: job.id } })).items).toEqual([]);
  });

  it("rejects a blocked applicant's application", async () => {
    const applicant = await createOwner(server);
    const job = await postJob(poster);
    const application = await applyToJob(applicant, job);
    await poster.call(moderationRoutes.block, { body: { jobId: job.id, applicationId: application.id } });
    expect((await getJobDetail(applicant, job)).application.status).toBe('rejected');
  });
});

describe('the take-down command', async () => {
  const job = await postJob(poster);
  await applyToJob(seeker, job);
  const script = resolveBackendPath('src/commands/takeDownJob.ts');
  await promisify(execFile)(process.execPath, ['--import', 'tsx', script, job.id], {
    env: server.environment,
  });

  it('hides the post, even from an applicant', async () => {
    expect(await listBoardIds(seeker)).not.toContain(job.id);
    expect((await seeker.call(applicationRoutes.listSent)).items).toEqual([]);
    await expect(getJobDetail(seeker, job)).rejects.toThrow('not_found');
  });

  it('notifies the poster', async () => {
    expect(await listNotificationTypes(poster, job.id)).toContain('job_taken_down');
  });

  it('cannot be undone by editing the post', async () => {
    const error = await poster.callForError(jobRoutes.update, { params: { id: job.id }, body: JOB_INPUT });
    expect(error.code).toBe('job_not_open');
  });
});

it('notifies the accepted applicant when a filled job is taken down', async () => {
  const applicant = await createOwner(server);
  const application = await applyToJob(applicant, await postJob(poster));
  await poster.call(applicationRoutes.accept, buildDecisionRequest(application));
  await takeDownJob(server.services.db, application.jobId, new Date());
  const { items } = await applicant.call(notificationRoutes.list);
  expect(items.map(({ type }) => type)).toContain('job_taken_down');
});

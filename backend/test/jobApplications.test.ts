import { randomUUID } from 'node:crypto';
import { createOwner } from '@hakobicho/dev/actors';
import { applicationRoutes } from '@hakobicho/domain/contract/jobs/applications';
import { boardRoutes } from '@hakobicho/domain/contract/jobs/board';
import { describe, expect, it } from 'vitest';
import {
  applyToJob,
  buildDecisionRequest,
  getJobDetail,
  listBoardIds,
  listNotificationTypes,
  postJob,
} from './support/jobs';
import { startTestServer } from './support/server';

const server = await startTestServer();
const poster = await createOwner(server);
const firstApplicant = await createOwner(server, { business: { name: 'みさき便' } });
const secondApplicant = await createOwner(server, { business: { name: 'むさし便' } });

async function createJobWithApplications() {
  const job = await postJob(poster);
  const firstApplication = await applyToJob(firstApplicant, job, { message: '経験3年です' });
  return { job, firstApplication, secondApplication: await applyToJob(secondApplicant, job) };
}

describe('applying', () => {
  it('notifies the poster', async () => {
    const job = await postJob(poster);
    await applyToJob(firstApplicant, job);
    expect(await listNotificationTypes(poster, job.id)).toEqual(['job_applied']);
  });

  it("adds the application to the applicant's list", async () => {
    const { job, firstApplication } = await createJobWithApplications();
    expect((await firstApplicant.call(applicationRoutes.listSent)).items[0]).toMatchObject({
      ...firstApplication,
      job: { id: job.id },
    });
  });

  it("adds the application to the poster's list", async () => {
    const { job, firstApplication, secondApplication } = await createJobWithApplications();
    const { items } = await poster.call(applicationRoutes.listReceived, { params: { id: job.id } });
    expect(items).toEqual([firstApplication, secondApplication]);
  });

  it('succeeds once for concurrent requests', async () => {
    const request = { params: { id: (await postJob(poster)).id }, body: {} };
    const responses = await Promise.all([1, 2].map(() => firstApplicant.send(boardRoutes.apply, request)));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('ignores a repeated id', async () => {
    const job = await postJob(poster);
    const application = await applyToJob(firstApplicant, job, { id: randomUUID() });
    expect(await applyToJob(firstApplicant, job, { id: application.id })).toEqual(application);
  });

  it("is refused for one's own job", async () => {
    await expect(applyToJob(poster, await postJob(poster))).rejects.toThrow('job_own');
  });

  it("is refused from the poster's second business", async () => {
    const secondBusiness = await createOwner(server, { email: poster.user.email });
    await expect(applyToJob(secondBusiness, await postJob(poster))).rejects.toThrow('job_own');
  });

  it.each(['listReceived', 'accept', 'reject'])('gives no access to %s', async (name) => {
    const { firstApplication } = await createJobWithApplications();
    const error = await firstApplicant.callForError(
      applicationRoutes[name],
      buildDecisionRequest(firstApplication),
    );
    expect(error.status).toBe(404);
  });

  it('reveals no contact details', async () => {
    const { job } = await createJobWithApplications();
    expect((await getJobDetail(poster, job)).contact).toBeNull();
    expect((await getJobDetail(firstApplicant, job)).contact).toBeNull();
  });
});

describe('accepting', async () => {
  const { job, firstApplication } = await createJobWithApplications();
  await poster.call(applicationRoutes.accept, buildDecisionRequest(firstApplication));

  it('fills the job', async () => {
    expect((await getJobDetail(poster, job)).status).toBe('filled');
  });

  it('removes the job from the board', async () => {
    expect(await listBoardIds(secondApplicant)).not.toContain(job.id);
  });

  it('notifies every applicant once, even when repeated', async () => {
    await poster.call(applicationRoutes.accept, buildDecisionRequest(firstApplication));
    expect(await listNotificationTypes(firstApplicant, job.id)).toEqual(['job_accepted']);
    expect(await listNotificationTypes(secondApplicant, job.id)).toEqual(['job_rejected']);
  });

  it('shows each side how to reach the other', async () => {
    expect((await getJobDetail(poster, job)).contact).toMatchObject({
      businessName: 'みさき便',
      email: firstApplicant.user.email,
    });
    expect((await getJobDetail(firstApplicant, job)).contact).toMatchObject({
      phone: '03-0000-1234',
      email: poster.user.email,
    });
  });

  it('rejects the other applicant, who gets no contact', async () => {
    expect(await getJobDetail(secondApplicant, job)).toMatchObject({
      application: { status: 'rejected' },
      contact: null,
    });
  });

  it('succeeds once for two concurrent acceptances', async () => {
    const contested = await createJobWithApplications();
    const responses = await Promise.all(
      [contested.firstApplication, contested.secondApplication].map((application) =>
        poster.send(applicationRoutes.accept, buildDecisionRequest(application)),
      ),
    );
    const { items } = await poster.call(applicationRoutes.listReceived, { params: { id: contested.job.id } });
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(items.map(({ status }) => status === 'accepted')).toEqual(responses.map(({ ok }) => ok));
  });

  it('is refused for a withdrawn application', async () => {
    const application = await applyToJob(firstApplicant, await postJob(poster));
    await firstApplicant.call(boardRoutes.withdrawApplication, { params: { id: application.jobId } });
    expect(
      await poster.callForError(applicationRoutes.accept, buildDecisionRequest(application)),
    ).toMatchObject({ code: 'wrong_state' });
  });
});

describe('rejecting', () => {
  it('notifies that applicant', async () => {
    const { job, firstApplication } = await createJobWithApplications();
    await poster.call(applicationRoutes.reject, buildDecisionRequest(firstApplication));
    expect(await listNotificationTypes(firstApplicant, job.id)).toEqual(['job_rejected']);
  });

  it('leaves the other application pending', async () => {
    const { job, firstApplication } = await createJobWithApplications();
    await poster.call(applicationRoutes.reject, buildDecisionRequest(firstApplication));
    expect(await getJobDetail(secondApplicant, job)).toMatchObject({
      status: 'open',
      application: { status: 'pending' },
    });
  });
});

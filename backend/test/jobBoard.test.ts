import { randomUUID } from 'node:crypto';
import { createOwner } from '@hakobicho/dev/actors';
import { boardRoutes } from '@hakobicho/domain/contract/jobs/board';
import { jobRoutes } from '@hakobicho/domain/contract/jobs/jobs';
import { addDays, getToday, toInstant } from '@hakobicho/domain/dates';
import { describe, expect, it } from 'vitest';
import { closePastJobs } from '../src/services/jobs/closing';
import {
  applyToJob,
  getJobDetail,
  JOB_INPUT,
  listBoardIds,
  listNotificationTypes,
  postJob,
} from './support/jobs';
import { startTestServer } from './support/server';

const server = await startTestServer();
const poster = await createOwner(server);
const seeker = await createOwner(server);
const today = getToday();

describe('posting', () => {
  it('completes the advert from the business', async () => {
    expect(await postJob(poster)).toMatchObject({
      ...JOB_INPUT,
      status: 'open',
      posterBusinessId: poster.businessId,
      prefecture: '東京都',
      posterName: 'やまだ軽運送',
      posterAddress: '東京都品川区東品川1-2-3',
      posterContact: '03-0000-1234',
    });
  });

  it("prefers the area's prefecture to the poster's", async () => {
    expect((await postJob(poster, { area: '大阪市北区' })).prefecture).toBe('大阪府');
  });

  it('rejects a past date', async () => {
    await expect(postJob(poster, { date: addDays(today, -1) })).rejects.toThrow('job_date_past');
  });

  it('rejects a prohibited phrase in any character width', async () => {
    await expect(postJob(poster, { description: '白ﾅﾝﾊﾞｰ ＯＫ' })).rejects.toThrow('job_prohibited_phrase');
  });

  it('accepts adjacent words that spell a prohibited phrase', async () => {
    const description = '8時に倉庫で荷受け\n子供服を20店舗へ配送';
    expect(await postJob(poster, { description })).toMatchObject({ description });
  });

  it('is a 404 for its poster once deleted', async () => {
    const job = await postJob(poster);
    await poster.call(jobRoutes.remove, { params: { id: job.id } });
    await expect(getJobDetail(poster, job)).rejects.toThrow('not_found');
  });

  it('ignores a repeated id', async () => {
    const job = await postJob(poster, { id: randomUUID() });
    expect(await postJob(poster, { id: job.id, pay: 1 })).toEqual(job);
  });

  it.each(['create', 'get', 'update', 'remove', 'close'])(
    "is a 404 on %s with another business's id",
    async (name) => {
      const { id } = await postJob(poster);
      const body = jobRoutes[name].body && { ...JOB_INPUT, id };
      expect(await seeker.callForError(jobRoutes[name], { params: { id }, body })).toMatchObject({
        status: 404,
      });
    },
  );
});

describe('a post with a pending application', () => {
  it.each([
    ['update', 'job_changed', { ...JOB_INPUT, pay: 15_000 }],
    ['close', 'job_closed', undefined],
    ['remove', 'job_closed', undefined],
  ])('on %s notifies the applicant with %s', async (name, type, body) => {
    const job = await postJob(poster);
    await applyToJob(seeker, job);
    await poster.call(jobRoutes[name], { params: { id: job.id }, body });
    expect(await listNotificationTypes(seeker, job.id)).toEqual([type]);
  });

  it("shows the count in the poster's list", async () => {
    const job = await postJob(poster);
    await applyToJob(seeker, job);
    expect((await poster.call(jobRoutes.list)).items[0]).toMatchObject({ id: job.id, pendingCount: 1 });
  });
});

describe('the board', async () => {
  const prefecture = '沖縄県';
  const days = [10, 11, 12].map((offset) => addDays(today, offset));
  const truck = await postJob(poster, { prefecture, date: days[2], pay: 25_000, vehicleType: 'kei_truck' });
  const van = await postJob(poster, { prefecture, date: days[0] });
  const anyVehicle = await postJob(poster, {
    prefecture,
    date: days[1],
    pay: 180,
    payUnit: 'parcel',
    vehicleType: 'any',
  });

  it.each([
    [{}, [van, anyVehicle, truck]],
    [{ from: days[1] }, [anyVehicle, truck]],
    [{ to: days[1] }, [van, anyVehicle]],
    [{ minPay: 18_000 }, [van, truck]],
    [{ payUnit: 'parcel' }, [anyVehicle]],
    [{ vehicleType: 'kei_truck' }, [anyVehicle, truck]],
  ])('filters a prefecture by %j, earliest first', async (filters, expected) => {
    expect(await listBoardIds(seeker, { prefecture, ...filters })).toEqual(expected.map(({ id }) => id));
  });

  it('continues after the cursor', async () => {
    const { nextCursor } = await seeker.call(boardRoutes.list, { query: { prefecture, limit: 2 } });
    expect(await listBoardIds(seeker, { prefecture, cursor: nextCursor })).toEqual([truck.id]);
  });

  it('shows nothing of the business beyond the advert', async () => {
    const job = await postJob(poster, {
      prefecture: '高知県',
      posterName: '屋号',
      posterAddress: '高知市',
      posterContact: 'jobs@example.com',
    });
    const replies = JSON.stringify([
      await getJobDetail(seeker, job),
      await seeker.call(boardRoutes.list, { query: { prefecture: '高知県' } }),
    ]);
    const privateValues = [
      poster.businessId,
      poster.user.id,
      poster.user.email,
      '山田',
      'やまだ',
      '東品川',
      '03-0000',
      'T7123',
      '銀行',
    ];
    expect(privateValues.filter((value) => replies.includes(value))).toEqual([]);
  });

  it('hides a closed job from a business that did not apply', async () => {
    const params = { id: (await postJob(poster)).id };
    await poster.call(jobRoutes.close, { params });
    expect(await seeker.callForError(boardRoutes.get, { params })).toMatchObject({ status: 404 });
  });
});

describe('a job dated today', () => {
  const midnight = toInstant(addDays(today, 1));

  it('stays on the board until midnight in Japan', async () => {
    const { id } = await postJob(poster, { date: today });
    server.setTime(toInstant(today, '23:59'));
    expect(await listBoardIds(seeker)).toContain(id);
    server.setTime(midnight);
    expect(await listBoardIds(seeker)).not.toContain(id);
  });

  it('takes no application after midnight', async () => {
    const job = await postJob(poster, { date: today });
    server.setTime(midnight);
    await expect(applyToJob(seeker, job)).rejects.toThrow('job_not_open');
  });

  it('is closed once by concurrent periodic jobs', async () => {
    const job = await postJob(poster, { date: today });
    await applyToJob(seeker, job);
    server.setTime(midnight);
    await Promise.all([closePastJobs(server.services), closePastJobs(server.services)]);
    expect(await getJobDetail(seeker, job)).toMatchObject({
      status: 'closed',
      application: { status: 'rejected' },
    });
    expect(await listNotificationTypes(seeker, job.id)).toEqual(['job_closed']);
  });
});

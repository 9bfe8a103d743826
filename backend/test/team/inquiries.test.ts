import { randomUUID } from 'node:crypto';
import { inquiryRoutes, MAX_INQUIRY_MESSAGES } from '@hakobicho/domain/contract/team/inquiries';
import { beforeEach, describe, expect, it } from 'vitest';
import { inquiryRepository } from '../../src/repositories/inquiries';
import { listNotifications } from '../support/notifications';
import { startTestServer } from '../support/server';
import { createTeam } from './support';

const server = await startTestServer();
let owner, driver, otherDriver, inquiry, params;
beforeEach(async () => {
  ({ owner, driver, otherDriver } = await createTeam(server));
  inquiry = await driver.call(inquiryRoutes.create, {
    body: { subject: '来週のシフト', body: '火曜は休めますか' },
  });
  params = { id: inquiry.id };
});

const addMessage = (actor, body, id?) => actor.call(inquiryRoutes.addMessage, { params, body: { id, body } });
const listSubjects = async (actor, query = {}) =>
  (await actor.call(inquiryRoutes.list, { query })).items.map(({ subject }) => subject);

describe('a new inquiry', () => {
  it('notifies the operator', async () => {
    expect(await listNotifications(owner)).toMatchObject([
      { type: 'inquiry_received', targetRoute: 'InquiryDetail', targetId: inquiry.id },
    ]);
  });

  it('needs only a subject', async () => {
    const { messages } = await driver.call(inquiryRoutes.create, { body: { subject: '明日休みます' } });
    expect(messages).toMatchObject([{ body: '明日休みます' }]);
  });

  it('is created once when the request is repeated with its id', async () => {
    await driver.call(inquiryRoutes.create, { body: { id: inquiry.id, subject: '来週のシフト' } });
    expect(await listSubjects(driver)).toEqual(['来週のシフト']);
  });
});

describe('a message', () => {
  it('is appended to the thread', async () => {
    await addMessage(owner, '大丈夫です');
    expect((await driver.call(inquiryRoutes.get, { params })).messages).toMatchObject([
      { userId: driver.user.id, body: '火曜は休めますか' },
      { userId: owner.user.id, body: '大丈夫です' },
    ]);
  });

  it('from the operator notifies the driver', async () => {
    await addMessage(owner, '大丈夫です');
    expect(await listNotifications(driver)).toMatchObject([
      { type: 'inquiry_replied', targetId: inquiry.id },
    ]);
  });

  it('is stored once when the request is repeated with its id', async () => {
    const messageId = randomUUID();
    await addMessage(owner, '大丈夫です', messageId);
    expect((await addMessage(owner, '大丈夫です', messageId)).messages).toHaveLength(2);
  });

  it('is kept when both sides write in parallel', async () => {
    await Promise.all([addMessage(owner, '大丈夫です'), addMessage(driver, '水曜でも構いません')]);
    expect((await owner.call(inquiryRoutes.get, { params })).messages).toHaveLength(3);
  });

  it('moves its inquiry to the top of the list', async () => {
    await otherDriver.call(inquiryRoutes.create, { body: { subject: '高速代' } });
    await addMessage(owner, '大丈夫です');
    expect(await listSubjects(owner)).toEqual(['来週のシフト', '高速代']);
  });

  it('reopens a closed inquiry', async () => {
    await owner.call(inquiryRoutes.close, { params });
    expect((await addMessage(driver, 'もう一点あります')).status).toBe('open');
  });

  it('is refused in a full thread', async () => {
    const scope = { db: server.services.db, businessId: owner.businessId };
    await inquiryRepository.update(scope, inquiry.id, {
      messages: Array(MAX_INQUIRY_MESSAGES).fill(inquiry.lastMessage),
    });
    const error = await driver.callForError(inquiryRoutes.addMessage, { params, body: { body: '追加' } });
    expect(error.code).toBe('inquiry_full');
  });
});

describe('closing', () => {
  it('moves the inquiry from the open to the closed list', async () => {
    await owner.call(inquiryRoutes.close, { params });
    expect(await listSubjects(owner, { status: 'open' })).toEqual([]);
    expect(await listSubjects(owner, { status: 'closed' })).toEqual(['来週のシフト']);
  });

  it('notifies the driver once when repeated', async () => {
    await owner.call(inquiryRoutes.close, { params });
    await owner.call(inquiryRoutes.close, { params });
    expect(await listNotifications(driver)).toMatchObject([{ type: 'inquiry_closed' }]);
  });
});

describe('deleting', () => {
  it("removes the inquiry from the operator's list", async () => {
    await driver.call(inquiryRoutes.remove, { params });
    expect(await listSubjects(owner)).toEqual([]);
  });

  it('is refused for the operator', async () => {
    expect(await owner.callForError(inquiryRoutes.remove, { params })).toMatchObject({ code: 'forbidden' });
  });
});

describe('another driver', () => {
  it('cannot add a message', async () => {
    const error = await otherDriver.callForError(inquiryRoutes.addMessage, {
      params,
      body: { body: '横から失礼' },
    });
    expect(error.status).toBe(404);
  });

  it('cannot delete the inquiry', async () => {
    expect((await otherDriver.callForError(inquiryRoutes.remove, { params })).status).toBe(404);
  });

  it('cannot read the inquiry by repeating its id in a create', async () => {
    const error = await otherDriver.callForError(inquiryRoutes.create, {
      body: { id: inquiry.id, subject: '別件' },
    });
    expect(error.status).toBe(404);
  });
});

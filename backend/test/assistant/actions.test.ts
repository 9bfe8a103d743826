import { createDriver, createOwner } from '@hakobicho/dev/actors';
import { pendingActionRoutes } from '@hakobicho/domain/contract/assistant/actions';
import { expenseRoutes } from '@hakobicho/domain/contract/expenses';
import { invoiceRoutes } from '@hakobicho/domain/contract/invoices';
import { beforeEach, describe, expect, it } from 'vitest';
import { updateBusiness } from '../../src/repositories/businesses';
import { ASSISTANT_NOW, confirmReply, findBlock, listChoices, sendRequest } from '../support/assistant';
import { createClient, createIssuedInvoice } from '../support/invoices';
import { createAssignment, createWork, selectById } from '../support/monthEnd';
import { startTestServer } from '../support/server';

const server = await startTestServer();
let owner;
let client;

beforeEach(async () => {
  server.setTime(ASSISTANT_NOW);
  owner = await createOwner(server, { plan: 'personal' });
  client = await createClient(owner);
});

const listExpenses = async () => (await owner.call(expenseRoutes.list)).items;
const getStatus = async ({ action }) =>
  (await owner.call(pendingActionRoutes.get, selectById(action))).status;
const getInvoice = (id) => owner.call(invoiceRoutes.get, { params: { id } });

describe('a pending action', () => {
  it('writes nothing until it is confirmed', async () => {
    await sendRequest(owner, 'ガソリン代5000円');
    expect(await listExpenses()).toEqual([]);
  });

  it('is not confirmed by a typed yes', async () => {
    const reply = await sendRequest(owner, 'ガソリン代5000円');
    await sendRequest(owner, 'はい、お願いします');
    expect(await getStatus(reply)).toBe('proposed');
  });

  it('runs once when it is confirmed many times at once', async () => {
    const reply = await sendRequest(owner, 'ガソリン代5000円');
    const results = await Promise.all(Array.from({ length: 8 }, () => confirmReply(owner, reply)));
    expect((await listExpenses()).map(({ id }) => id)).toEqual([
      ...new Set(results.map(({ recordId }) => recordId)),
    ]);
    expect(await listExpenses()).toHaveLength(1);
  });

  it('cannot be confirmed after Cancel', async () => {
    const { action } = await sendRequest(owner, 'ガソリン代5000円');
    await owner.call(pendingActionRoutes.cancel, selectById(action));
    expect(await owner.callForError(pendingActionRoutes.confirm, selectById(action))).toMatchObject({
      code: 'wrong_state',
    });
  });

  it.each([
    '経費を登録して',
    '請求書を作って',
    'ガソリン代0円',
    '先週ガソリン代5000円',
    'ガソリン代-500円',
    'さくら物流に99億円の請求書',
    'さくら物流に1万円の請求書、期限は昨日',
  ])('cannot be confirmed for %s', async (text) => {
    const { action } = await sendRequest(owner, text);
    expect(await owner.callForError(pendingActionRoutes.confirm, selectById(action))).toMatchObject({
      code: 'action_incomplete',
    });
  });

  it('is refused after a downgrade', async () => {
    const { action } = await sendRequest(owner, 'ガソリン代5000円');
    await updateBusiness({ db: server.services.db, businessId: owner.businessId }, { plan: 'free' });
    expect(await owner.callForError(pendingActionRoutes.confirm, selectById(action))).toMatchObject({
      code: 'plan_required',
    });
  });

  it('is refused to a driver', async () => {
    const { action } = await sendRequest(owner, 'ガソリン代5000円');
    const driver = await createDriver(server, owner);
    expect(await driver.callForError(pendingActionRoutes.confirm, selectById(action))).toMatchObject({
      code: 'forbidden',
    });
  });

  it('is replaced by the upgrade card on the free plan', async () => {
    const reply = await sendRequest(await createOwner(server), 'ガソリン代5000円');
    expect(reply).toMatchObject({ action: null, content: [{ type: 'text' }, { type: 'upgrade' }] });
  });

  it.each(['やっぱり5500円', 'やっぱりやめて'])('is cancelled by %s', async (text) => {
    const reply = await sendRequest(owner, 'ガソリン代5000円');
    await sendRequest(owner, text);
    expect(await getStatus(reply)).toBe('cancelled');
  });

  it('stays open beside a second expense', async () => {
    const reply = await sendRequest(owner, 'ガソリン代5000円');
    await sendRequest(owner, '高速代1200円');
    expect(await getStatus(reply)).toBe('proposed');
  });

  it('is not proposed again by a correction after Confirm', async () => {
    await confirmReply(owner, await sendRequest(owner, 'ガソリン代5000円'));
    expect((await sendRequest(owner, 'さっきのガソリン代を5500円に修正して')).action).toBeNull();
  });
});

describe('an expense', () => {
  it('is saved as its card shows', async () => {
    const reply = await sendRequest(owner, '昨日ENEOSでガソリン代5500円');
    await confirmReply(owner, reply);
    const expected = {
      date: '2027-01-06',
      vendor: 'ENEOS',
      amount: 5500,
      tax: 500,
      category: 'fuel',
      note: 'ガソリン代',
    };
    expect(reply.action.payload).toMatchObject(expected);
    expect(await listExpenses()).toMatchObject([{ ...expected, source: 'assistant' }]);
  });

  it.each(['ja', 'en'])('is completed by each category offered in %s', async (language) => {
    for (const choice of listChoices(await sendRequest(owner, '3000円使った', { language }))) {
      await sendRequest(owner, '3000円使った');
      expect((await sendRequest(owner, choice)).action, choice).toMatchObject({ isComplete: true });
    }
  });

  it.each(['ja', 'en'])('can become a fixed asset through the choice offered in %s', async (language) => {
    const [choice] = listChoices(await sendRequest(owner, 'パソコン15万円', { language }));
    await confirmReply(owner, await sendRequest(owner, choice));
    expect(await listExpenses()).toMatchObject([{ amount: 150_000, isAsset: true }]);
  });
});

describe('an invoice', () => {
  it('is saved as a draft that equals its card', async () => {
    const reply = await sendRequest(owner, 'さくら物流に宅配 160円×1200個と待機料2000円の請求書');
    const { workThrough, ...shown } = reply.action.payload;
    const invoice = await getInvoice((await confirmReply(owner, reply)).recordId);
    expect(invoice).toMatchObject({ ...shown, status: 'draft', total: 213_400 });
  });

  it('takes its descriptions and tax rates from the request', async () => {
    const { action } = await sendRequest(
      owner,
      'さくら物流にチャーター2万円、飲料3000円(8%)、高速代立替1200円で請求書',
    );
    expect(action.payload.lines.map(({ description, taxRate }) => [description, taxRate])).toEqual([
      ['チャーター', 10],
      ['飲料', 8],
      ['高速代立替', 0],
    ]);
  });

  it.each(['ja', 'en'])('offers the unbilled work in %s when no lines are stated', async (language) => {
    await createWork(owner, await createAssignment(owner, client));
    const [choice] = listChoices(await sendRequest(owner, 'さくら物流に請求書を作って', { language }));
    const { recordId } = await confirmReply(owner, await sendRequest(owner, choice));
    expect(await getInvoice(recordId)).toMatchObject({ subtotal: 19_000 });
  });

  it('bills work only once', async () => {
    await createWork(owner, await createAssignment(owner, client));
    await confirmReply(owner, await sendRequest(owner, 'さくら物流の未請求分で請求書'));
    expect(findBlock(await sendRequest(owner, 'さくら物流の未請求分で請求書'), 'text').text).toContain(
      '未請求の稼働はありません',
    );
  });

  it('fails when the work has changed since the card was shown', async () => {
    const assignment = await createAssignment(owner, client);
    await createWork(owner, assignment);
    const reply = await sendRequest(owner, 'さくら物流の未請求分で請求書');
    await createWork(owner, assignment, { date: '2026-12-11' });
    expect(await confirmReply(owner, reply)).toMatchObject({
      status: 'failed',
      failureCode: 'action_outdated',
    });
  });
});

describe('a payment', () => {
  const createOtherInvoice = () =>
    createIssuedInvoice(owner, {
      clientId: client.id,
      lines: [{ description: '配送料', qty: 1, unitPrice: 50_000 }],
    });

  it('goes to the invoice that it settles exactly', async () => {
    await createIssuedInvoice(owner, { clientId: client.id });
    const { id } = await createOtherInvoice();
    await confirmReply(owner, await sendRequest(owner, 'さくら物流から54560円入金、手数料440円'));
    expect(await getInvoice(id)).toMatchObject({ status: 'paid' });
  });

  it('asks for the invoice when the amount settles none', async () => {
    await createIssuedInvoice(owner, { clientId: client.id });
    const { id } = await createOtherInvoice();
    const [, secondChoice] = listChoices(await sendRequest(owner, 'さくら物流から5000円入金'));
    await confirmReply(owner, await sendRequest(owner, secondChoice));
    expect(await getInvoice(id)).toMatchObject({ paidAmount: 5000 });
  });

  it.each(['ja', 'en'])('offers the full amount in %s when none is stated', async (language) => {
    await createIssuedInvoice(owner, { clientId: client.id });
    const [choice] = listChoices(await sendRequest(owner, 'さくら物流から入金があった', { language }));
    expect((await sendRequest(owner, choice)).action.payload.amount).toBe(14_240);
  });

  it('fails when the same money was recorded by hand in the meantime', async () => {
    const { id } = await createIssuedInvoice(owner, { clientId: client.id });
    const reply = await sendRequest(owner, 'さくら物流から5000円入金');
    await owner.call(invoiceRoutes.recordPayment, { params: { id }, body: { amount: 5000 } });
    expect(await confirmReply(owner, reply)).toMatchObject({
      status: 'failed',
      failureCode: 'action_outdated',
    });
  });
});

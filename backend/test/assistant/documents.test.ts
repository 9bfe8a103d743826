import { createOwner } from '@hakobicho/dev/actors';
import { chatRoutes } from '@hakobicho/domain/contract/assistant/chat';
import { invoiceRoutes } from '@hakobicho/domain/contract/invoices';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  ASSISTANT_NOW,
  confirmReply,
  createExpense,
  createFinishedTrip,
  findBlock,
  listChoices,
  sendRequest,
} from '../support/assistant';
import { createClient, createIssuedInvoice } from '../support/invoices';
import { extractPdfText } from '../support/pdf';
import { startTestServer } from '../support/server';

const server = await startTestServer();
let owner;
let client;

beforeEach(async () => {
  server.setTime(ASSISTANT_NOW);
  owner = await createOwner(server, { plan: 'personal' });
  client = await createClient(owner, { email: `${owner.businessId}@example.com` });
});

const downloadFile = ({ id }) => owner.call(chatRoutes.file, { params: { id } });
const createOverdueInvoice = () =>
  createIssuedInvoice(owner, { clientId: client.id, issueDate: '2026-11-30', dueDate: '2026-12-31' });

describe('an export', () => {
  it('holds the filtered expenses as CSV, with formulas escaped', async () => {
    await createExpense(owner, { vendor: '=1+1' });
    await createExpense(owner, { category: 'toll' });
    const { bytes } = await downloadFile(await sendRequest(owner, '先月のガソリン代をCSVで'));
    expect(new TextDecoder().decode(bytes)).toBe(
      "日付,科目,支払先,メモ,税率,金額（税込）\r\n2026/12/10,燃料費,'=1+1,,10%,5500\r\n",
    );
  });

  it('totals the invoices in a PDF', async () => {
    await createOverdueInvoice();
    await createOverdueInvoice();
    const { bytes } = await downloadFile(await sendRequest(owner, '去年の請求書一覧をPDFで'));
    expect(await extractPdfText(bytes)).toContain('合計28,480');
  });

  it('uses the audit form for trips', async () => {
    await createFinishedTrip(owner, '2026-12-15');
    const { bytes } = await downloadFile(await sendRequest(owner, '先月の運行記録をPDFで'));
    expect(await extractPdfText(bytes)).toContain('12-34');
  });

  it.each(['ja', 'en'])('builds a different file for each kind of record offered in %s', async (language) => {
    const choices = listChoices(await sendRequest(owner, 'CSVで出して', { language }));
    const names = new Set();
    for (const choice of choices) {
      const otherOwner = await createOwner(server);
      await sendRequest(otherOwner, 'CSVで出して');
      const { id } = await sendRequest(otherOwner, choice);
      names.add((await otherOwner.call(chatRoutes.file, { params: { id } })).name);
    }
    expect(names.size).toBe(choices.length);
  });
});

describe('a payment reminder', () => {
  it('lists the overdue invoice with its amount', async () => {
    const { number } = await createOverdueInvoice();
    const { action } = await sendRequest(owner, 'さくら物流に催促文を書いて');
    expect(action.payload.body).toContain(`請求書 ${number}：14,240円（お支払期限 2026年12月31日）`);
  });

  it('is mailed once, as its card shows', async () => {
    await createOverdueInvoice();
    const reply = await sendRequest(owner, 'さくら物流に催促文を書いて');
    await Promise.all([confirmReply(owner, reply), confirmReply(owner, reply)]);
    const { subject, body } = reply.action.payload;
    expect(server.mail.listMails(client.email).map((mail) => [mail.subject, mail.text.trim()])).toEqual([
      [subject, body],
    ]);
  });

  it('is marked failed when the mail is refused', async () => {
    await createOverdueInvoice();
    const reply = await sendRequest(owner, 'さくら物流に催促文を書いて');
    server.mail.isRejecting = true;
    expect(await confirmReply(owner, reply)).toMatchObject({ status: 'failed', failureCode: 'mail_failed' });
  });

  it('is not sent once the invoice has been paid', async () => {
    const { id, total } = await createOverdueInvoice();
    const reply = await sendRequest(owner, 'さくら物流に催促文を書いて');
    await owner.call(invoiceRoutes.recordPayment, { params: { id }, body: { amount: total } });
    await confirmReply(owner, reply);
    expect(server.mail.listMails(client.email)).toEqual([]);
  });

  it('is not drafted for a client that owes nothing', async () => {
    expect((await sendRequest(owner, 'さくら物流に催促文を書いて')).action).toBeNull();
  });
});

describe('a notice', () => {
  it('cannot be sent while its dates are missing', async () => {
    expect((await sendRequest(owner, 'さくら物流に休業のお知らせ')).action).toBeNull();
  });

  it('takes its dates from a follow-up', async () => {
    await sendRequest(owner, '休業のお知らせを作って');
    const { bytes } = await downloadFile(await sendRequest(owner, '8月13日から16日'));
    expect(await extractPdfText(bytes)).toContain('2027年8月13日（金）から2027年8月16日（月）まで');
  });

  it.each(['4月1日から10%値上げ', 'up 10% from April 1'])('states the price change %s', async (text) => {
    await sendRequest(owner, '値上げのお知らせを作って');
    expect(findBlock(await sendRequest(owner, text), 'letter').body).toContain(
      '改定日：2027年4月1日（木）の配送分より\n改定内容：現行の運賃より10%の引き上げ',
    );
  });

  it('keeps its addressee when the answer repeats its subject', async () => {
    await sendRequest(owner, 'さくら物流に値上げのお知らせを作って');
    expect((await sendRequest(owner, '4月1日から10%値上げ')).action?.payload.to).toBe(client.email);
  });

  it.each(['ja', 'en'])('follows each kind offered in %s', async (language) => {
    const [, ...choices] = listChoices(await sendRequest(owner, 'お知らせを作って', { language }));
    const subjects = new Set();
    for (const choice of choices) subjects.add(findBlock(await sendRequest(owner, choice), 'letter').subject);
    expect(subjects.size).toBe(choices.length);
  });

  it('is drafted but not mailed on the free plan', async () => {
    const freeOwner = await createOwner(server);
    await createClient(freeOwner, { email: 'client@example.com' });
    const reply = await sendRequest(freeOwner, 'さくら物流にお礼状を書いて');
    expect(reply).toMatchObject({
      action: null,
      content: ['text', 'letter', 'file', 'upgrade'].map((type) => ({ type })),
    });
  });
});

import { randomUUID } from 'node:crypto';
import { createOwner } from '@hakobicho/dev/actors';
import { businessRoutes } from '@hakobicho/domain/contract/businesses';
import { invoiceRoutes } from '@hakobicho/domain/contract/invoices';
import { describe, expect, it } from 'vitest';
import { createClient, createIssuedInvoice } from './support/invoices';
import { extractPdfPages, extractPdfText } from './support/pdf';
import { startTestServer } from './support/server';

const server = await startTestServer({ environment: { LOG_LEVEL: 'silent' } });
const owner = await createOwner(server);

const fetchPdf = async ({ id }, actor = owner) =>
  (await actor.call(invoiceRoutes.pdf, { params: { id } })).bytes;

describe('the invoice PDF', async () => {
  const text = await extractPdfText(await fetchPdf(await createIssuedInvoice(owner)));

  it.each([
    ['issuer and registration number', /やまだ軽運送.*登録番号T7123456789012/],
    ['transaction date', /2027\/01\/07配送料/],
    ['reduced-rate mark', /飲料※.*※は軽減税率対象/],
    ['total per rate', /10%対象（税抜）¥10,000.*8%対象（税抜）¥3,000/],
    ['tax per rate', /消費税（10%）¥1,000.*消費税（8%）¥240/],
    ['recipient', /株式会社さくら物流御中/],
  ])('shows the %s', (_, expected) => {
    expect(text).toMatch(expected);
  });

  it.each(['𠮷田髙﨑㈱ﾔﾏﾀﾞ', '#pagebreak()*bold*<b>$x$'])(
    'prints the client name %s literally',
    async (name) => {
      const invoice = await createIssuedInvoice(owner, {
        clientId: (await createClient(owner, { name })).id,
      });
      expect(await extractPdfText(await fetchPdf(invoice))).toContain(name);
    },
  );

  it('repeats the table header on following pages', async () => {
    const lines = Array.from({ length: 80 }, (_, index) => ({
      description: `配送 ${index}`,
      qty: 1,
      unitPrice: 100,
    }));
    const pages = await extractPdfPages(await fetchPdf(await createIssuedInvoice(owner, { lines })));
    expect(pages[1]).toContain('取引年月日');
  });

  it('does not change when the issuer details change', async () => {
    const otherOwner = await createOwner(server);
    const invoice = await createIssuedInvoice(otherOwner);
    const original = await fetchPdf(invoice, otherOwner);
    await otherOwner.call(businessRoutes.update, { body: { name: '新しい屋号' } });
    expect(await fetchPdf(invoice, otherOwner)).toEqual(original);
  });
});

describe('8.2 hours at 1,500 yen', () => {
  const lines = [{ description: '時間制運賃', qty: 8.2, unitPrice: 1500 }];

  it('is 12,300 in the API', async () => {
    expect((await createIssuedInvoice(owner, { lines })).subtotal).toBe(12_300);
  });

  it('is 12,300 in the PDF', async () => {
    const invoice = await createIssuedInvoice(owner, { lines });
    expect(await extractPdfText(await fetchPdf(invoice))).toContain('10%対象（税抜）¥12,300');
  });
});

describe('the payment receipt', () => {
  it('uses its own honorific', async () => {
    const { id } = await createIssuedInvoice(owner);
    const { payments } = await owner.call(invoiceRoutes.recordPayment, {
      params: { id },
      body: { amount: 14_240 },
    });
    const { bytes } = await owner.call(invoiceRoutes.paymentReceipt, {
      params: { id, paymentId: payments[0].id },
      body: { honorific: 'sama' },
    });
    expect(await extractPdfText(bytes)).toContain('株式会社さくら物流様領収金額（税込）¥14,240');
  });
});

describe('mailing an invoice', () => {
  async function createMailRequest() {
    const { id } = await createIssuedInvoice(owner);
    return { params: { id }, body: { id: randomUUID(), to: `${randomUUID()}@example.com` } };
  }

  it('attaches the PDF', async () => {
    const request = await createMailRequest();
    const { number } = await owner.call(invoiceRoutes.mail, request);
    expect(server.mail.listMails(request.body.to)).toMatchObject([
      { attachments: [{ filename: `請求書_${number}.pdf` }] },
    ]);
  });

  it('sends one mail for a repeated request', async () => {
    const request = await createMailRequest();
    await owner.call(invoiceRoutes.mail, request);
    await owner.call(invoiceRoutes.mail, request);
    expect(server.mail.listMails(request.body.to)).toHaveLength(1);
  });

  it('can be retried after an SMTP failure', async () => {
    const request = await createMailRequest();
    server.mail.isRejecting = true;
    expect(await owner.callForError(invoiceRoutes.mail, request)).toMatchObject({ code: 'mail_failed' });
    server.mail.isRejecting = false;
    await owner.call(invoiceRoutes.mail, request);
    expect(server.mail.listMails(request.body.to)).toHaveLength(1);
  });
});

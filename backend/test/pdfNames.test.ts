import { createDriver, createOwner } from '@hakobicho/dev/actors';
import { answerInterview } from '@hakobicho/dev/sample/courierYear';
import { chatRoutes } from '@hakobicho/domain/contract/assistant/chat';
import { invoiceRoutes } from '@hakobicho/domain/contract/invoices';
import { statementRoutes } from '@hakobicho/domain/contract/monthEnd/statements';
import { taxRoutes } from '@hakobicho/domain/contract/tax/returns';
import { beforeAll, describe, expect, it } from 'vitest';
import { ASSISTANT_NOW, createExpense, sendRequest } from './support/assistant';
import { createIssuedInvoice } from './support/invoices';
import { createSentStatement, selectById } from './support/monthEnd';
import { extractPdfText } from './support/pdf';
import { startTestServer } from './support/server';

const RARE_NAME = '𠮷田髙﨑㈱ﾔﾏﾀﾞ';

const server = await startTestServer();

function createRareNameOwner() {
  server.setTime(ASSISTANT_NOW);
  return createOwner(server, { plan: 'team', business: { name: RARE_NAME } });
}

describe('a business name with rare characters', () => {
  it('is printed on a payment receipt', async () => {
    const owner = await createRareNameOwner();
    const { id, total } = await createIssuedInvoice(owner);
    const { payments } = await owner.call(invoiceRoutes.recordPayment, {
      params: { id },
      body: { amount: total },
    });
    const { bytes } = await owner.call(invoiceRoutes.paymentReceipt, {
      params: { id, paymentId: payments[0].id },
      body: { honorific: 'sama' },
    });
    expect(await extractPdfText(bytes)).toContain(RARE_NAME);
  });

  it('is printed on a pay statement', async () => {
    const owner = await createRareNameOwner();
    const statement = await createSentStatement(owner, await createDriver(server, owner));
    const { bytes } = await owner.call(statementRoutes.pdf, selectById(statement));
    expect(await extractPdfText(bytes)).toContain(RARE_NAME);
  });

  it.each([
    ['export', '先月の経費をPDFで'],
    ['notice', 'お礼状を書いて'],
  ])("is printed on the assistant's %s", async (_, requestText) => {
    const owner = await createRareNameOwner();
    await createExpense(owner);
    const { bytes } = await owner.call(chatRoutes.file, selectById(await sendRequest(owner, requestText)));
    expect(await extractPdfText(bytes)).toContain(RARE_NAME);
  });

  describe('in a tax return', () => {
    let owner, files;
    beforeAll(async () => {
      owner = await createRareNameOwner();
      await answerInterview(owner, 2026, {});
      ({ files } = await owner.call(taxRoutes.generate, { params: { year: '2026' } }));
    });

    it.each(['income_return', 'statement', 'consumption_return'])('is printed on the %s', async (kind) => {
      const { id } = files.find((file) => file.kind === kind);
      const { bytes } = await owner.call(taxRoutes.file, { params: { year: '2026', id } });
      expect(await extractPdfText(bytes)).toContain(RARE_NAME);
    });
  });
});

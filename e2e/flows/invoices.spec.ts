import {
  createClient,
  createDraftInvoice,
  createIssuedInvoice,
} from '@hakobicho/backend/test/support/invoices';
import { createOwner } from '@hakobicho/dev/actors';
import { invoiceRoutes } from '@hakobicho/domain/contract/invoices';
import { expect, test } from '../support/fixtures';

test("an invoice is mailed with its PDF to the client's address", async ({ app, server }) => {
  const owner = await createOwner(server);
  const client = await createClient(owner, { email: 'keiri@example.com' });
  const { id } = await createIssuedInvoice(owner, { clientId: client.id });
  await app.openAs(owner, `/invoices/${id}`);

  await app.pressButton('メールで送る');
  await app.pressButton('送信する');

  await expect(app.getText('メール送信')).toBeVisible();
  expect(server.mail.listMails(client.email)).toMatchObject([
    { attachments: [{ mimeType: 'application/pdf' }] },
  ]);
});

test('a voided invoice no longer accepts a payment', async ({ app, server }) => {
  const owner = await createOwner(server);
  const { id } = await createIssuedInvoice(owner);
  await app.openAs(owner, `/invoices/${id}`);

  await app.pressButton('無効にする');
  await app.getField('理由（任意）').fill('宛先の誤り');
  await app.confirmDialog('無効にする');

  await expect(app.getText('無効')).toBeVisible();
  await expect(app.getButton('入金を記録')).toBeHidden();
});

test('a copied invoice is a new draft with the same client and total', async ({ app, server }) => {
  const owner = await createOwner(server);
  const { id, clientName, total } = await createIssuedInvoice(owner);
  await app.openAs(owner, `/invoices/${id}`);

  await app.pressButton('コピーして作成');
  await app.pressButton('保存して確認');

  await expect(app.getButton('発行する')).toBeEnabled();
  const { items } = await owner.call(invoiceRoutes.list, { query: {} });
  expect(items.filter((invoice) => invoice.id !== id)).toMatchObject([
    { status: 'draft', clientName, total },
  ]);
});

test('reversing the only payment makes the invoice unpaid again', async ({ app, server }) => {
  const owner = await createOwner(server);
  const { id } = await createIssuedInvoice(owner);
  await app.openAs(owner, `/invoices/${id}`);
  await app.pressButton('入金を記録');
  await app.pressButton('保存');
  await expect(app.getText('入金済み')).toBeVisible();

  await app.pressButton('入金を取り消す');
  await app.confirmDialog('入金を取り消す');

  await expect(app.getText('取消済み')).toBeVisible();
  expect(await owner.call(invoiceRoutes.get, { params: { id } })).toMatchObject({
    status: 'issued',
    paidAmount: 0,
  });
});

test.describe('the status filter', () => {
  test.beforeEach(async ({ app, server }) => {
    const owner = await createOwner(server);
    await createIssuedInvoice(owner);
    await createDraftInvoice(owner, { clientId: (await createClient(owner, { name: 'みなと商事' })).id });
    await app.openAs(owner, '/invoices');
    await expect(app.getText('株式会社さくら物流')).toBeVisible();
  });

  test('lists only the invoices with the selected status', async ({ app, page }) => {
    await page.getByRole('radio', { name: '下書き' }).click();

    await expect(app.getText('株式会社さくら物流')).toBeHidden();
    await expect(app.getText('みなと商事')).toBeVisible();
  });

  test('can be cleared', async ({ app, page }) => {
    await page.getByRole('radio', { name: '入金済み' }).click();
    await expect(app.getText('条件に合うものがありません')).toBeVisible();

    await page.getByRole('radio', { name: 'すべて' }).click();

    await expect(app.getText(/^(株式会社さくら物流|みなと商事)$/)).toHaveCount(2);
  });
});

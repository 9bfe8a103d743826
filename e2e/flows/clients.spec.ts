import { createIssuedInvoice } from '@hakobicho/backend/test/support/invoices';
import { createOwner } from '@hakobicho/dev/actors';
import { clientRoutes } from '@hakobicho/domain/contract/clients';
import { expect, test } from '../support/fixtures';

test('deleting a client that has an invoice archives it', async ({ app, page, server }) => {
  const owner = await createOwner(server);
  const { clientName } = await createIssuedInvoice(owner);
  await app.openAs(owner, '/clients');

  await app.getText(clientName).click();
  await app.pressButton('削除');
  await app.confirmDialog('削除');

  await expect(app.getText('取引先がまだありません')).toBeVisible();
  await page.getByRole('radio', { name: 'アーカイブ' }).click();
  await expect(app.getText(clientName)).toBeVisible();
});

test('a restored client returns to the active list', async ({ app, page, server }) => {
  const owner = await createOwner(server);
  const { clientId, clientName } = await createIssuedInvoice(owner);
  await owner.call(clientRoutes.remove, { params: { id: clientId }, query: {} });
  await app.openAs(owner, '/clients');
  await page.getByRole('radio', { name: 'アーカイブ' }).click();
  await app.getText(clientName).click();

  await app.pressButton('使用中に戻す');

  await expect(app.getButton('使用中に戻す')).toBeHidden();
  await app.pressButton('戻る');
  await expect(app.getText('条件に合うものがありません')).toBeVisible();
  await page.getByRole('radio', { name: '使用中' }).click();
  await expect(app.getText(clientName)).toBeVisible();
});

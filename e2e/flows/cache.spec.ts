import { createIssuedInvoice } from '@hakobicho/backend/test/support/invoices';
import { createOwner } from '@hakobicho/dev/actors';
import { expect, test } from '../support/fixtures';

test('a revisited list shows its rows while the API has not answered', async ({ app, page, server }) => {
  const owner = await createOwner(server);
  await createIssuedInvoice(owner);
  await app.openAs(owner, '/money');
  await app.pressButton('請求書');
  await app.getText('株式会社さくら物流').waitFor();
  await app.pressButton('戻る');

  await page.route(`${server.url}/**`, () => undefined);
  await app.pressButton('請求書');

  await expect(app.getText('株式会社さくら物流')).toBeVisible();
});

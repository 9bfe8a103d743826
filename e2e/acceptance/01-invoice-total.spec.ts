import { createClient } from '@hakobicho/backend/test/support/invoices';
import { extractPdfText } from '@hakobicho/backend/test/support/pdf';
import { createOwner } from '@hakobicho/dev/actors';
import { expect, test } from '../support/fixtures';

test('an invoice of 10,000 at 10% and 3,000 at 8% is issued for 14,240 with a PDF', async ({
  app,
  page,
  server,
}) => {
  const owner = await createOwner(server);
  await createClient(owner);
  await app.openAs(owner);

  await app.pressButton('請求書を作成');
  await app.selectOption('取引先', '株式会社さくら物流');
  await app.getField('内容').fill('配送料');
  await app.getField('単価').fill('10000');
  await app.pressButton('明細を追加');
  const secondLine = page.getByRole('group', { name: '明細 2' });
  await secondLine.getByLabel('内容').fill('飲料');
  await secondLine.getByLabel('単価').fill('３，０００');
  await secondLine.getByRole('radio', { name: '8%' }).click();
  await expect(app.getText('¥14,240').first()).toBeVisible();
  await app.pressButton('保存して確認');
  await app.pressButton('発行する');
  await app.confirmDialog('発行する');

  await expect(app.getText('発行済み')).toBeVisible();
  expect(await extractPdfText((await app.downloadFile()).bytes)).toContain('ご請求金額（税込）¥14,240');
});

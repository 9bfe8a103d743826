import { createIssuedInvoice } from '@hakobicho/backend/test/support/invoices';
import { createOwner } from '@hakobicho/dev/actors';
import { expect, test } from '../support/fixtures';

test('submitting scrolls to an invalid date field', async ({ app, page, server }) => {
  await app.openAs(await createOwner(server), '/invoice-editor');
  await app.pressButton(/^支払期限/);
  await app.pressButton('前の年');
  await page.getByRole('dialog').getByText('15', { exact: true }).click();
  await app.getField('内容').fill('配送料');
  await app.getField('単価').fill('10000');
  await app.getField('備考').fill('よろしくお願いいたします。');
  await expect(app.getButton(/^支払期限/)).not.toBeInViewport();

  await app.pressButton('保存して確認');
  await expect(app.getButton(/^支払期限/)).toBeInViewport();
});

test('a long option list is filtered by half-width search text', async ({ app, page, server }) => {
  await app.openAs(await createOwner(server), '/expenses/edit');
  await page.getByRole('combobox', { name: '科目' }).click();
  await app.getField('検索').fill('ﾘｰｽ');
  await expect(page.getByRole('dialog', { name: '科目' }).getByRole('radio')).toHaveText(['車両リース料']);
});

test('a payment edited after a lost reply warns that the first amount was saved', async ({
  app,
  page,
  server,
}) => {
  const owner = await createOwner(server);
  const { id } = await createIssuedInvoice(owner);
  await app.openAs(owner, `/invoices/${id}`);
  await app.pressButton('入金を記録');
  await app.getField('入金額').fill('5000');
  await page.route(
    '**/payments',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await app.pressButton('保存');
  await page.getByRole('alert').waitFor();

  await app.getField('入金額').fill('6000');
  await app.pressButton('保存');
  await expect(app.getText(/変更前の内容ですでに記録されていました/)).toBeVisible();
});

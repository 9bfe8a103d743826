import { createOwner } from '@hakobicho/dev/actors';
import { expenseRoutes } from '@hakobicho/domain/contract/expenses';
import { expect, test } from '../support/fixtures';

test('receipt capture on the free plan shows the upgrade prompt and creates no expense', async ({
  app,
  server,
}) => {
  const owner = await createOwner(server);
  await app.openAs(owner, '/expenses');
  await app.pressButton('レシートを撮影');

  await expect(app.getText('プランのアップグレード')).toBeVisible();
  await expect(app.getButton('カメラで撮影')).toBeHidden();
  expect((await owner.call(expenseRoutes.list)).items).toEqual([]);
});

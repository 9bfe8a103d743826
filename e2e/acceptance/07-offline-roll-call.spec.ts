import { createVanOwner, listItems } from '@hakobicho/backend/test/support/safety';
import { rollCallRoutes } from '@hakobicho/domain/contract/safety/rollCalls';
import { expect, test } from '../support/fixtures';
import { enterAlcoholCheck, goOffline, goOnline } from '../support/safetySteps';

test('a roll-call saved offline shows as queued and reaches the server on reconnecting', async ({
  app,
  server,
}) => {
  const owner = await createVanOwner(server);
  await app.openAs(owner);
  await goOffline(app);

  await app.openTab('運行');
  await app.pressButton('点呼');
  await enterAlcoholCheck(app, '0');
  await app.pressButton('保存');
  await expect(app.getText('送信待ち')).toBeVisible();
  expect(await listItems(owner, rollCallRoutes)).toEqual([]);

  await goOnline(app);

  await expect(app.getText('送信待ち')).toBeHidden();
  expect(await listItems(owner, rollCallRoutes)).toMatchObject([
    { driverUserId: owner.user.id, kind: 'pre' },
  ]);
});

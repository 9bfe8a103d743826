import { createVanDriver, createVanOwner, listItems } from '@hakobicho/backend/test/support/safety';
import { rollCallRoutes } from '@hakobicho/domain/contract/safety/rollCalls';
import { expect, test } from '../support/fixtures';
import { enterAlcoholCheck } from '../support/safetySteps';

const RED = 'rgb(185, 28, 28)';

test('a pre-duty roll-call with 0.20 mg/L is saved and flagged red', async ({ app, server }) => {
  const owner = await createVanOwner(server);
  const driver = await createVanDriver(server, owner);
  await app.openAs(owner);

  await app.openTab('運行');
  await app.pressButton('点呼');
  await app.selectOption('運転者', driver.user.displayName);
  await enterAlcoholCheck(app, '0.20');
  await app.pressButton('保存');

  await expect(app.getText('酒気帯び 0.20 mg/L')).toHaveCSS('color', RED);
  await expect(app.getText('運行不可')).toHaveCSS('color', RED);
  expect(await listItems(owner, rollCallRoutes)).toMatchObject([
    { driverUserId: driver.user.id, kind: 'pre', alcoholMgL: 0.2, flagged: true },
  ]);
});

import { createDriver, createOwner } from '@hakobicho/dev/actors';
import { rollCallRoutes } from '@hakobicho/domain/contract/safety/rollCalls';
import { shiftRoutes } from '@hakobicho/domain/contract/team/shifts';
import { vehicleRoutes } from '@hakobicho/domain/contract/vehicles';
import { getToday } from '@hakobicho/domain/dates';
import { buildInterval } from '@hakobicho/domain/team/shifts';
import { expect, test } from '../support/fixtures';

let owner, driver;
test.beforeEach(async ({ server }) => {
  owner = await createOwner(server, { plan: 'team' });
  driver = await createDriver(server, owner);
});

test('Home counts a driver who has not checked in and opens the board', async ({ app, page }) => {
  await owner.call(shiftRoutes.create, {
    body: { driverUserId: driver.user.id, ...buildInterval(getToday(), '00:00', '12:00') },
  });
  await app.openAs(owner);
  await app.pressButton(/^今日のチーム.*未点呼 1/);
  await expect(page.getByRole('group', { name: '佐藤 健' })).toContainText('未点呼');
});

test('a failed check on the board opens its record', async ({ app, page }) => {
  const { id: vehicleId } = await owner.call(vehicleRoutes.create, { body: { plate: '品川 480 り 12-34' } });
  const { id } = await driver.call(rollCallRoutes.create, {
    body: { vehicleId, kind: 'pre', method: 'phone', alcoholMgL: 0.2, detectorUsed: true },
  });
  await app.openAs(owner, '/team-today');
  await app.pressButton(/^前点呼 .* 異常あり$/);
  await expect(page).toHaveURL(new RegExp(id));
});

import { createVanDriver, createVanOwner, listItems } from '@hakobicho/backend/test/support/safety';
import { inspectionRoutes } from '@hakobicho/domain/contract/safety/inspections';
import { rollCallRoutes } from '@hakobicho/domain/contract/safety/rollCalls';
import { tripRoutes } from '@hakobicho/domain/contract/safety/trips';
import { HOUR_MS } from '@hakobicho/domain/dates';
import { expect, test } from '../support/fixtures';
import { goOffline, goOnline, queueRollCall, restartOffline, startDuty } from '../support/safetySteps';

async function signOutFromMenu(app) {
  await app.pressButton('ログアウト');
  await app.confirmDialog('ログアウト');
  await expect(app.getButton('ログイン')).toBeVisible();
}

test('three queued records are stored once each after a lost reply', async ({ app, page, server }) => {
  const owner = await createVanOwner(server);
  await app.openAs(owner);
  await goOffline(app);
  await startDuty(app);
  await page.route(
    '**/sync',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await Promise.all([
    page.waitForEvent('requestfailed', (request) => request.url().endsWith('/sync')),
    goOnline(app),
  ]);
  expect(await listItems(owner, inspectionRoutes)).toHaveLength(1);

  await app.open('/queue');

  await expect(app.getText('すべて送信済みです')).toBeVisible();
  for (const routes of [inspectionRoutes, rollCallRoutes, tripRoutes]) {
    expect(await listItems(owner, routes)).toHaveLength(1);
  }
});

test('a roll-call queued before a restart keeps its original time', async ({ app, page, server }) => {
  const owner = await createVanOwner(server);
  const openedAtMs = new Date(Date.now() - HOUR_MS).setSeconds(0, 0);
  await page.clock.setSystemTime(openedAtMs);
  await queueRollCall(app, owner);
  const queuedAtMs = await page.evaluate(() => Date.now());
  await page.clock.setSystemTime(new Date());
  await restartOffline(app);

  await goOnline(app);

  await expect.poll(() => listItems(owner, rollCallRoutes)).toHaveLength(1);
  const [{ at }] = await listItems(owner, rollCallRoutes);
  expect(Date.parse(at)).toBeGreaterThanOrEqual(openedAtMs);
  expect(Date.parse(at)).toBeLessThanOrEqual(queuedAtMs);
});

test('a trip queued before signing out is sent only when its user returns', async ({ app, server }) => {
  const owner = await createVanOwner(server);
  const driver = await createVanDriver(server, owner);
  await app.openAs(owner);
  await goOffline(app);
  await startDuty(app);
  await app.openTab('メニュー');
  await signOutFromMenu(app);
  await goOnline(app);

  await app.signIn(driver.user.email);
  await app.pressButton('メニュー');
  await signOutFromMenu(app);
  expect(await listItems(owner, tripRoutes)).toEqual([]);

  await app.signIn(owner.user.email);
  await expect.poll(() => listItems(owner, tripRoutes)).toMatchObject([{ driverUserId: owner.user.id }]);
});

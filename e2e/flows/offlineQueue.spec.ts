import {
  createRollCall,
  createTrip,
  createVanDriver,
  createVanOwner,
  listItems,
  PLATE,
  UNDER_WAY,
} from '@hakobicho/backend/test/support/safety';
import { rollCallRoutes } from '@hakobicho/domain/contract/safety/rollCalls';
import { tripRoutes } from '@hakobicho/domain/contract/safety/trips';
import { vehicleRoutes } from '@hakobicho/domain/contract/vehicles';
import { addMilliseconds, HOUR_MS } from '@hakobicho/domain/dates';
import { expect, test } from '../support/fixtures';
import {
  endDuty,
  enterAlcoholCheck,
  goOffline,
  goOnline,
  queueRollCall,
  restartOffline,
  startDuty,
} from '../support/safetySteps';

test('a trip started and ended offline, with a restart between, arrives whole', async ({ app, server }) => {
  const owner = await createVanOwner(server);
  await app.openAs(owner);
  await goOffline(app);
  await startDuty(app);
  await restartOffline(app);
  await endDuty(app, '48290');

  await goOnline(app);

  await expect
    .poll(() => listItems(owner, tripRoutes))
    .toMatchObject([{ startKm: 48_200, endKm: 48_290, correctedAt: null }]);
});

test("ending a trip offline keeps the operator's correction of its start", async ({ app, server }) => {
  const owner = await createVanOwner(server);
  const driver = await createVanDriver(server, owner);
  const trip = await createTrip(driver, { ...UNDER_WAY, startAt: addMilliseconds(new Date(), -HOUR_MS) });
  await app.openAs(driver);
  await goOffline(app);
  await owner.call(tripRoutes.update, { params: { id: trip.id }, body: { ...trip, startKm: 48_210 } });
  await endDuty(app, '48290');

  await goOnline(app);

  await expect.poll(() => listItems(owner, tripRoutes)).toMatchObject([{ startKm: 48_210, endKm: 48_290 }]);
});

test('a queued record that is edited hours later is not a late entry', async ({ app, page, server }) => {
  await queueRollCall(app, await createVanOwner(server));
  await page.clock.setSystemTime(Date.now() + 3 * HOUR_MS);

  await app.pressButton('編集');
  await app.getField('指示事項').fill('凍結に注意');
  await app.pressButton('保存');

  await expect(app.getText('凍結に注意')).toBeVisible();
  await expect(app.getText('事後入力')).toBeHidden();
});

test('an offline start lists both the recent and the queued records', async ({ app, server }) => {
  const owner = await createVanOwner(server);
  await createRollCall(owner);
  await queueRollCall(app, owner);

  await restartOffline(app, '/safety/records');

  await expect(app.getText(`山田 太郎・${PLATE}`)).toHaveCount(2);
  await expect(app.getText('送信待ち')).toHaveCount(1);
});

test('a rejected record shows its reason and is sent once corrected', async ({ app, server }) => {
  const owner = await createVanOwner(server);
  await queueRollCall(app, owner);
  await owner.call(vehicleRoutes.remove, { params: { id: owner.vehicleId } });
  const newVehicle = await owner.call(vehicleRoutes.create, { body: { plate: '足立 480 り 11-11' } });
  await goOnline(app);
  await app.pressButton('戻る');
  await app.pressButton('未送信の記録を見る');
  await expect(app.getText(/選択した項目が見つかりません/)).toBeVisible();

  await app.pressButton('修正する');
  await app.selectOption('車両', newVehicle.plate);
  await app.pressButton('保存');

  await expect(app.getText('すべて送信済みです')).toBeVisible();
  expect(await listItems(owner, rollCallRoutes)).toMatchObject([{ vehicleId: newVehicle.id }]);
});

test('a failed write to storage is an error, and the form keeps its values', async ({
  app,
  page,
  server,
}) => {
  await app.openAs(await createVanOwner(server), '/roll-calls/edit');
  await enterAlcoholCheck(app, '0');
  await page.evaluate(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = function (key, value) {
      if (key.startsWith('queue:')) throw new DOMException('Storage is full', 'QuotaExceededError');
      setItem.call(this, key, value);
    };
  });

  await app.pressButton('保存');

  await expect(app.getText(/空き容量を確認して/)).toBeVisible();
  await expect(app.getField('アルコール測定値')).toHaveValue('0');
});

test('signing out warns about unsent records', async ({ app, server }) => {
  await queueRollCall(app, await createVanOwner(server));
  await app.pressButton('戻る');
  await app.openTab('メニュー');
  await app.pressButton('ログアウト');
  await expect(app.getText(/未送信の記録が1件あります/)).toBeVisible();
});

test('offline, the audit export prints the records on the phone', async ({ app, page, server }) => {
  await queueRollCall(app, await createVanOwner(server));
  await restartOffline(app, '/audit-export');

  await app.pressButton('この端末の記録を印刷');

  await expect(page.frameLocator('iframe').locator('body')).toContainText(/点呼記録簿.*品川 480.*未送信/s);
});

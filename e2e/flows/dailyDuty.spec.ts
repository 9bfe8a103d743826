import { createVanDriver, createVanOwner, listItems } from '@hakobicho/backend/test/support/safety';
import { buildDutyItems } from '@hakobicho/dev/sample/dutyItems';
import { inspectionRoutes } from '@hakobicho/domain/contract/safety/inspections';
import { rollCallRoutes } from '@hakobicho/domain/contract/safety/rollCalls';
import { syncRoutes } from '@hakobicho/domain/contract/safety/sync';
import { tripRoutes } from '@hakobicho/domain/contract/safety/trips';
import { vehicleRoutes } from '@hakobicho/domain/contract/vehicles';
import { addDays, getToday, toInstant } from '@hakobicho/domain/dates';
import { expect, test } from '../support/fixtures';
import { endDuty, enterAlcoholCheck, startDuty } from '../support/safetySteps';

const MAX_TAP_COUNT = 10;

/** Opens Home at 07:30 for an owner with two vans who drove the first one yesterday. */
async function openHomeOnSecondDay(app, server) {
  const owner = await createVanOwner(server);
  await owner.call(vehicleRoutes.create, { body: { plate: '足立 480 り 11-11' } });
  const { user, vehicleId } = owner;
  const date = addDays(getToday(), -1);
  const duty = buildDutyItems({
    date,
    driverUserId: user.id,
    conductorUserId: user.id,
    vehicleId,
    startKm: 48_200,
    endKm: 48_290,
  });
  await owner.call(syncRoutes.push, { body: { items: Object.values(duty) } });
  await app.page.clock.setSystemTime(toInstant(getToday(), '07:30'));
  await app.openAs(owner);
  return owner;
}

/** Clicks the button named `label` as soon as it is mounted. Runs in the page. */
function clickButtonOnMount(label) {
  new MutationObserver((_, observer) => {
    const button = document.querySelector<HTMLElement>(`[aria-label="${label}"]`);
    if (!button) return;
    observer.disconnect();
    button.click();
  }).observe(document.body, { childList: true, subtree: true });
}

test('a second day takes at most 10 taps from Home to a started trip', async ({ app, page, server }) => {
  let tapCount = 0;
  await page.exposeFunction('countTap', () => (tapCount += 1));
  await page.addInitScript(() => addEventListener('pointerdown', () => window.countTap(), true));
  await openHomeOnSecondDay(app, server);

  await startDuty(app);

  expect(tapCount).toBeGreaterThan(0);
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
});

test("a second day starts with yesterday's vehicle, place and odometer", async ({ app, server }) => {
  const owner = await openHomeOnSecondDay(app, server);
  await startDuty(app);
  await expect
    .poll(async () => (await listItems(owner, tripRoutes))[0])
    .toMatchObject({
      vehicleId: owner.vehicleId,
      startKm: 48_290,
      startPlace: '東品川車庫',
      endAt: null,
      isRollCallMissing: false,
    });
});

test("a double tap on the roll-call's save button does not start the trip", async ({ app, page, server }) => {
  const owner = await createVanOwner(server);
  await app.openAs(owner, '/roll-calls/edit?kind=pre&flow=guided');
  await enterAlcoholCheck(app, '0');
  await page.evaluate(clickButtonOnMount, '保存して出発する');

  await app.pressButton('保存して出発へ');

  await expect.poll(() => listItems(owner, rollCallRoutes)).toHaveLength(1);
  await expect(app.getButton('保存して出発する')).toBeEnabled();
  expect(await listItems(owner, tripRoutes)).toEqual([]);
});

test('the reading and the detector tick are never pre-filled', async ({ app, page, server }) => {
  await openHomeOnSecondDay(app, server);
  await app.pressButton('業務前点呼 未実施');
  await expect(app.getField('アルコール測定値')).toHaveValue('');
  await expect(page.getByRole('checkbox', { name: 'アルコール検知器を使用した' })).not.toBeChecked();
});

test("a driver's finished duty offers the work entry", async ({ app, server }) => {
  await app.openAs(await createVanDriver(server, await createVanOwner(server)));
  await startDuty(app);
  await endDuty(app, '48290');
  await expect(app.getButton('稼働を入力する')).toBeVisible();
});

test('only the post-duty roll-call reports on the vehicle and the road', async ({ app, server }) => {
  const owner = await createVanOwner(server);
  await app.openAs(owner);
  await startDuty(app);
  await endDuty(app, '48290');
  await expect
    .poll(() => listItems(owner, rollCallRoutes))
    .toMatchObject([
      { kind: 'post', vehicleRoadStatus: '異常なし' },
      { kind: 'pre', vehicleRoadStatus: '' },
    ]);
});

test('a failed roll-call stops the guided flow', async ({ app, server }) => {
  await app.openAs(await createVanOwner(server), '/roll-calls/edit?flow=guided');
  await enterAlcoholCheck(app, '0.05');
  await app.pressButton('保存');
  await expect(app.getText('酒気帯び 0.05 mg/L')).toBeVisible();
  await app.pressButton('戻る');
  await expect(app.getText('運行不可')).toBeVisible();
});

test('the first roll-call ticks off its first step', async ({ app, server }) => {
  await app.openAs(await createVanOwner(server));
  await app.pressButton(/^はじめての点呼を記録する/);
  await enterAlcoholCheck(app, '0');
  await app.pressButton('保存');
  await expect(app.getText('運行可')).toBeVisible();
  await app.pressButton('戻る');
  await expect(app.getButton(/^はじめての点呼を記録する\s*完了/)).toBeVisible();
});

test('a defect is saved only with its note', async ({ app, page, server }) => {
  const owner = await createVanOwner(server);
  await app.openAs(owner, '/inspections/edit');
  await page.getByRole('radiogroup', { name: 'タイヤ' }).getByRole('radio', { name: '否' }).click();
  await app.pressButton('残りをすべて「良」にする');
  await app.pressButton('保存');
  await expect(app.getText('異状の内容を入力してください')).toBeVisible();

  await app.getField('異状の内容（タイヤ）').fill('右前に釘');
  await app.pressButton('保存');

  await expect.poll(() => listItems(owner, inspectionRoutes)).toMatchObject([{ passed: false }]);
});

test('a trip with no pre-duty roll-call shows a warning', async ({ app, server }) => {
  await app.openAs(await createVanOwner(server), '/trips/edit');
  await expect(app.getText('この運行の前に、運行可となった業務前点呼がありません。')).toBeVisible();
});

test('a past trip across midnight is entered afterwards with its rest', async ({ app, server }) => {
  const owner = await createVanOwner(server);
  await app.openAs(owner, '/trips/edit?date=2026-12-10');
  await app.getField('出発時刻').fill('２２００');
  await app.getField('出発時のメーター').fill('48,200');
  await app.pressButton(/^帰着日/);
  await app.pressButton('2026年12月11日');
  await app.getField('帰着時刻').fill('430');
  await app.getField('帰着時のメーター').fill('48350');
  await app.getField('行き先・主な経過地点').fill('厚木\n\n横浜');
  await app.pressButton('休憩・睡眠');
  await app.pressButton('休憩を追加');
  await app.getField('地点').fill('海老名SA');
  await app.getField('休憩の開始').fill('2345');
  await app.getField('休憩の終了').fill('0020');
  await app.pressButton('保存');

  await expect
    .poll(() => listItems(owner, tripRoutes))
    .toMatchObject([
      {
        startAt: toInstant('2026-12-10', '22:00'),
        endAt: toInstant('2026-12-11', '04:30'),
        stops: ['厚木', '横浜'],
        rests: [{ place: '海老名SA', startTime: '23:45', endTime: '00:20' }],
        isLateEntry: true,
      },
    ]);
});

import { extractPdfText } from '@hakobicho/backend/test/support/pdf';
import {
  createInspection,
  createRollCall,
  createTrip,
  createVanOwner,
  DAY,
  listItems,
  PLATE,
} from '@hakobicho/backend/test/support/safety';
import { rollCallRoutes } from '@hakobicho/domain/contract/safety/rollCalls';
import { toInstant } from '@hakobicho/domain/dates';
import { expect, test } from '../support/fixtures';
import { enterAlcoholCheck } from '../support/safetySteps';

test('the history filters to failed roll-calls', async ({ app, page, server }) => {
  const owner = await createVanOwner(server);
  await createRollCall(owner);
  await createRollCall(owner, { fatigue: true });
  await app.openAs(owner, '/safety/records');
  await expect(app.getText('運行可')).toBeVisible();

  await app.pressButton('絞り込み');
  await page.getByRole('checkbox', { name: '運行不可・不合格だけ' }).click();
  await app.pressButton('この条件で表示');

  await expect(app.getText('運行可')).toBeHidden();
  await expect(app.getText('運行不可')).toBeVisible();
});

test('the calendar marks a day until its missing roll-call is entered', async ({ app, page, server }) => {
  const owner = await createVanOwner(server);
  const places = { startPlace: '東品川車庫', endPlace: '東品川車庫' };
  await Promise.all([createInspection(owner), createRollCall(owner), createTrip(owner, places)]);
  await page.clock.setSystemTime('2026-12-20T12:00:00+09:00');
  await app.openAs(owner, '/safety/calendar');

  await app.pressButton('2026年12月10日 抜けあり');
  await app.pressButton('業務後点呼を入力');
  await app.getField('点呼時刻').fill('1810');
  await enterAlcoholCheck(app, '0');
  await app.pressButton('保存');

  await expect(app.getButton('2026年12月10日 抜けなし')).toBeVisible();
});

test("the calendar marks a day until its trip's places are entered", async ({ app, page, server }) => {
  const owner = await createVanOwner(server);
  await Promise.all([createInspection(owner), createRollCall(owner), createTrip(owner)]);
  await createRollCall(owner, { kind: 'post', at: toInstant(DAY, '18:10') });
  await page.clock.setSystemTime('2026-12-20T12:00:00+09:00');
  await app.openAs(owner, '/safety/calendar');

  await app.pressButton('2026年12月10日 抜けあり');
  await app.pressButton('地点・行き先を入力');
  await app.getField('出発地点').fill('東品川車庫');
  await app.getField('帰着地点').fill('東品川車庫');
  await app.pressButton('保存');

  await expect(app.getButton('2026年12月10日 抜けなし')).toBeVisible();
});

test('a correction appears with its reason in the exported PDF', async ({ app, server }) => {
  const owner = await createVanOwner(server);
  const { id } = await createRollCall(owner, { at: null });
  await app.openAs(owner, `/roll-calls/${id}`);
  await app.pressButton('編集');
  await app.getField('指示事項').fill('凍結に注意');
  await app.getField('変更の理由（履歴に残ります）').fill('記入漏れ');
  await app.pressButton('保存');
  await expect(app.getText('訂正あり')).toBeVisible();

  await app.open('/audit-export');
  await app.pressButton('帳票を作成');

  expect(await extractPdfText((await app.downloadFile()).bytes)).toContain(
    '指示事項「安全運転」→「凍結に注意」記入漏れ',
  );
});

test('a deleted roll-call leaves the history', async ({ app, server }) => {
  const owner = await createVanOwner(server);
  await createRollCall(owner);
  await app.openAs(owner, '/safety/records');
  await app.pressButton(/業務前/);
  await app.pressButton('削除');
  await app.confirmDialog('削除');

  await expect(app.getText('まだ記録がありません')).toBeVisible();
  await expect.poll(() => listItems(owner, rollCallRoutes)).toEqual([]);
});

test('an appointment shows when the next refresher is due', async ({ app, page, server }) => {
  await page.clock.setSystemTime('2027-01-08T12:00:00+09:00');
  await app.openAs(await createVanOwner(server), '/safety-managers');
  await app.getButton('選任を記録').first().click();
  await app.pressButton('保存');
  await expect(app.getText('2029年1月8日')).toBeVisible();
});

test('a driver register stops listing guidance once it is recorded', async ({ app, page, server }) => {
  await app.openAs(await createVanOwner(server), '/driver-registers');
  await app.getButton('台帳を作成').first().click();
  await page.getByRole('radio', { name: '山田 太郎' }).click();
  await app.pressButton('指導の記録');
  await app.pressButton('指導を追加');
  await app.getField('場所').fill('自宅');
  await app.getField('内容').fill('危険予測');
  await app.pressButton('保存');
  await expect(app.getText('未記入: 住所などの基本項目、初任運転者の指導、初任診断')).toBeVisible();
});

test('an accident with a serious injury asks for a flash report', async ({ app, page, server }) => {
  await app.openAs(await createVanOwner(server), '/accidents');
  await app.getButton('事故を記録').first().click();
  await page.getByRole('radio', { name: '山田 太郎' }).click();
  await page.getByRole('radio', { name: PLATE }).click();
  await app.getField('発生時刻').fill('0005');
  await app.getField('発生場所').fill('大井町の交差点');
  await app.getField('概要と損害の程度').fill('自転車と接触');
  await app.getField('重傷者').fill('1');
  await app.pressButton('保存');
  await expect(app.getText('要速報')).toBeVisible();
});

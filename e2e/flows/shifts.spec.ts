import { createDriver, createOwner } from '@hakobicho/dev/actors';
import { shiftRoutes } from '@hakobicho/domain/contract/team/shifts';
import { addDays, getJstDay, getJstTime, getToday } from '@hakobicho/domain/dates';
import { buildInterval } from '@hakobicho/domain/team/shifts';
import { expect, test } from '../support/fixtures';

const MONDAY = '2027-03-01';

let owner, driver;
test.beforeEach(async ({ server }) => {
  owner = await createOwner(server, { plan: 'team' });
  driver = await createDriver(server, owner);
});

const listShifts = async () => (await owner.call(shiftRoutes.list)).items;

function createShift(day, overrides = {}) {
  const body = { driverUserId: driver.user.id, ...buildInterval(day, '08:00', '18:00'), ...overrides };
  return owner.call(shiftRoutes.create, { body });
}

test('the operator adds an overnight shift from the calendar', async ({ app }) => {
  await app.openAs(owner, `/shifts?day=${MONDAY}`);
  await app.pressButton('2027年3月3日');
  await app.pressButton('シフトを追加');
  await app.selectOption('ドライバー', '佐藤 健');
  await app.getField('開始').fill('２２３０');
  await app.getField('終了').fill('6');
  await app.pressButton('保存');
  await expect(app.getText('22:30〜翌06:00')).toBeVisible();
  expect(await listShifts()).toMatchObject([buildInterval('2027-03-03', '22:30', '06:00')]);
});

test('a weekly repeat creates four weeks of the chosen weekdays', async ({ app, page }) => {
  await app.openAs(owner, `/shift-editor?day=${MONDAY}&driverUserId=${driver.user.id}`);
  await page.getByRole('checkbox', { name: '毎週繰り返す' }).click();
  await page.getByRole('checkbox', { name: '木' }).click();
  await app.pressButton('保存');
  await app.getText('保存しました').waitFor();
  const dayNumbers = (await listShifts()).map(({ start }) => getJstDay(start).slice(8));
  expect(dayNumbers).toEqual(['01', '04', '08', '11', '15', '18', '22', '25']);
});

test('the weekday buttons are at least 44 points wide on a narrow phone', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.openAs(owner, '/shift-editor');
  await page.getByRole('checkbox', { name: '毎週繰り返す' }).click();
  const { width } = await page.getByRole('checkbox', { name: '木' }).boundingBox();
  expect(width).toBeGreaterThanOrEqual(44);
});

test('an overlap is warned of in the form and marked in the calendar', async ({ app }) => {
  await createShift(MONDAY);
  await app.openAs(owner, `/shifts?day=${MONDAY}&driverUserId=${driver.user.id}`);
  await app.pressButton('シフトを追加');
  await app.getField('開始').fill('17:00');
  await expect(app.getText(/08:00〜18:00 のシフトと時間が重なります/)).toBeVisible();
  await app.pressButton('保存');
  await expect(app.getButton('2027年3月1日 重複・辞退あり')).toBeVisible();
});

test('an edit applies to the following shifts when chosen', async ({ app, page }) => {
  await createShift(MONDAY, { repeatUntil: '2027-03-15' });
  await app.openAs(owner, `/shifts/${(await listShifts())[1].id}`);
  await app.pressButton('シフトを編集');
  await app.getField('開始').fill('930');
  await page.getByRole('radio', { name: 'この回以降すべて' }).click();
  await app.pressButton('保存');
  await app.getText('09:30〜18:00').waitFor();
  expect((await listShifts()).map(({ start }) => getJstTime(start))).toEqual(['08:00', '09:30', '09:30']);
});

test('deleting the following shifts keeps the earlier ones', async ({ app }) => {
  const { id } = await createShift(MONDAY, { repeatUntil: '2027-03-15' });
  await app.openAs(owner, `/shifts/${(await listShifts())[1].id}`);
  await app.pressButton('この回以降をすべて削除');
  await app.confirmDialog('削除');
  await expect.poll(listShifts).toMatchObject([{ id }]);
});

test('a driver declines a shift from Home', async ({ app }) => {
  await createShift(addDays(getToday(), 2));
  await app.openAs(driver);
  await app.pressButton(/08:00〜18:00/);
  await app.pressButton('このシフトを辞退する');
  await app.getField('理由（任意）').fill('通院のため');
  await app.confirmDialog('辞退する');
  await expect.poll(listShifts).toMatchObject([{ declineReason: '通院のため' }]);
});

test("Driver Home shows today's shift after a restart without the API", async ({ app, page, server }) => {
  await createShift(getToday(), { note: '平和島センター' });
  await app.openAs(driver);
  await page.waitForFunction(() => localStorage.getItem('query-cache')?.includes('平和島センター'));
  await page.route(`${server.url}/**`, (route) => route.abort());
  await app.open();
  await app.pressButton('オフラインで続ける');
  await expect(app.getButton(/^今日のシフト 08:00〜18:00 平和島センター/)).toBeVisible();
});

test.describe('with the phone in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('resaving a shift keeps its times', async ({ app }) => {
    const { id, start, end } = await createShift(MONDAY);
    await app.openAs(owner, `/shift-editor/${id}`);
    await app.getField('メモ（コース・集合場所など）').fill('豊洲');
    await app.pressButton('保存');
    await expect.poll(listShifts).toMatchObject([{ start, end, note: '豊洲' }]);
  });
});

import { createDriver, createOwner } from '@hakobicho/dev/actors';
import { inquiryRoutes } from '@hakobicho/domain/contract/team/inquiries';
import { expect, test } from '../support/fixtures';

let owner, driver;
test.beforeEach(async ({ server }) => {
  owner = await createOwner(server, { plan: 'team' });
  driver = await createDriver(server, owner);
});

const createInquiry = () =>
  driver.call(inquiryRoutes.create, { body: { subject: '来週のシフト', body: '火曜は休めますか' } });

test('a driver sends an inquiry and finds it in their list', async ({ app }) => {
  await app.openAs(driver);
  await app.openTab('問い合わせ');
  await app.getButton('新しい問い合わせ').first().click();
  await app.getField('件名').fill('来週のシフト');
  await app.getField('内容').fill('火曜は休めますか');
  await app.pressButton('送信');
  await app.getField('メッセージ').waitFor();
  await app.pressButton('戻る');
  await expect(app.getButton(/^来週のシフト 返信待ち 火曜は休めますか/)).toBeVisible();
});

test('the operator answers and closes an inquiry', async ({ app }) => {
  const { id } = await createInquiry();
  await app.openAs(owner, '/inquiries');
  await app.pressButton(/^来週のシフト 未返信/);
  await app.getField('メッセージ').fill('大丈夫です');
  await app.pressButton('送信');
  await expect(app.getField('メッセージ')).toHaveValue('');
  await app.pressButton('対応済みにする');
  await expect
    .poll(() => driver.call(inquiryRoutes.get, { params: { id } }))
    .toMatchObject({ status: 'closed', lastMessage: { body: '大丈夫です' } });
});

test('a message that cannot be sent stays in the field', async ({ app, context }) => {
  await app.openAs(driver, `/inquiries/${(await createInquiry()).id}`);
  await app.getField('メッセージ').fill('水曜でも構いません');
  await context.setOffline(true);
  await app.pressButton('送信');
  await expect(app.getText(/接続が必要です。/)).toBeVisible();
  await expect(app.getField('メッセージ')).toHaveValue('水曜でも構いません');
});

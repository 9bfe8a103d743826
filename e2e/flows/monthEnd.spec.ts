import { createClient } from '@hakobicho/backend/test/support/invoices';
import {
  createAssignment,
  createCarrier,
  createWork,
  FULL_STATEMENT,
} from '@hakobicho/backend/test/support/monthEnd';
import { extractPdfText } from '@hakobicho/backend/test/support/pdf';
import { createOwner } from '@hakobicho/dev/actors';
import { incomeRoutes } from '@hakobicho/domain/contract/incomes';
import { payeeRoutes } from '@hakobicho/domain/contract/monthEnd/payees';
import { workRecordRoutes } from '@hakobicho/domain/contract/monthEnd/workRecords';
import { expect, test } from '../support/fixtures';

const CLOSING_DAY_EVENING = '2026-12-31T11:00:00Z';

test.beforeEach(async ({ page, server }) => {
  server.setTime(CLOSING_DAY_EVENING);
  await page.clock.setSystemTime(CLOSING_DAY_EVENING);
});
test.afterEach(({ server }) => server.setTime());

test("one work entry becomes the invoice, the confirmed statement and the driver's own dashboard", async ({
  app: driverApp,
  createApp,
  server,
}) => {
  const { owner, driver } = await createCarrier(server);
  const driverAsOwner = await createOwner(server, {
    email: driver.user.email,
    business: { name: 'さとう便' },
  });
  await owner.call(payeeRoutes.setTerms, {
    params: { userId: driver.user.id },
    body: { deductions: FULL_STATEMENT.deductions },
  });
  const ownerApp = await createApp();
  await ownerApp.page.clock.setSystemTime(CLOSING_DAY_EVENING);

  await test.step('the driver enters the only figures', async () => {
    await driverApp.openAs(driver);
    await driverApp.openTab('稼働入力');
    await driverApp.pressButton('稼働を入力');
    await driverApp.getField('配達個数').fill('２６４０');
    await driverApp.getField('立て替えた高速代').fill('3960');
    await driverApp.pressButton('保存');
    await expect.poll(async () => (await owner.call(workRecordRoutes.list)).items).toHaveLength(1);
  });

  await test.step('the owner closes the month', async () => {
    await ownerApp.openAs(owner, '/money');
    await ownerApp.pressButton('月末締め');
    await ownerApp.pressButton('下書きを作成（2件）');
    await expect(ownerApp.getText('¥321,636')).toBeVisible();
    await ownerApp.pressButton('まとめて発行・送付（2件）');
    await ownerApp.confirmDialog('発行・送付する');
    await ownerApp.pressButton('請求書');
    await ownerApp.pressButton(/さくら物流.*発行済み/);
    expect(await extractPdfText((await ownerApp.downloadFile()).bytes)).toContain(
      'ご請求金額（税込）¥555,720',
    );
  });

  await test.step('the driver confirms and books the statement', async () => {
    await driverApp.pressButton('支払明細');
    await driverApp.pressButton(/¥321,636/);
    await driverApp.pressButton('内容を確認しました');
    await expect(driverApp.getText('確認済み')).toBeVisible();
    await driverApp.pressButton('「さとう便」の帳簿に取り込む');
    await expect(driverApp.getText('「さとう便」の帳簿に取り込み済みです。')).toBeVisible();
  });

  await driverApp.openAs(driverAsOwner);
  await expect(driverApp.page.getByRole('group', { name: '売上 ¥464,640' })).toBeVisible();
  await expect(driverApp.page.getByRole('group', { name: '経費 ¥96,964' })).toBeVisible();
});

test('work entered offline is queued and then synced', async ({ app, context, server }) => {
  const { owner, driver, assignment } = await createCarrier(server);
  await createWork(driver, assignment);
  await app.openAs(driver, '/driver/work');
  await app.getButton(/宅配/).waitFor();

  await context.setOffline(true);
  await app.pressButton('稼働を入力');
  await app.getField('配達個数').fill('120');
  await app.pressButton('保存');
  await expect(app.getButton(/120個.*送信待ち/)).toBeVisible();

  await context.setOffline(false);
  await expect
    .poll(async () => (await owner.call(workRecordRoutes.list)).items[0])
    .toMatchObject({ date: '2026-12-31', deliveries: 120, assignmentId: assignment.id });
});

test("the owner's entry for a driver takes that driver's last assignment", async ({ app, server }) => {
  const { owner, driver, client, assignment } = await createCarrier(server);
  await createWork(driver, assignment);
  await createWork(owner, await createAssignment(owner, client, { name: 'チャーター' }));
  await app.openAs(owner, '/work-records/edit');
  await app.selectOption('ドライバー', '佐藤 健');
  await app.getField('配達個数').fill('120');
  await app.pressButton('保存');
  await expect
    .poll(async () => (await driver.call(workRecordRoutes.list)).items[0])
    .toMatchObject({ deliveries: 120, assignmentId: assignment.id });
});

test("a free-plan operator's own work becomes an income record", async ({ app, server }) => {
  const owner = await createOwner(server);
  await createClient(owner, { billingMethod: 'notice' });
  await app.openAs(owner, '/month-end');
  await app.pressButton('案件を追加');
  await app.getField('案件名').fill('企業配');
  await app.selectOption('取引先', '株式会社さくら物流');
  await app.page.getByRole('radio', { name: '時間' }).click();
  await app.getField('請求単価').fill('1500');
  await app.pressButton('保存');
  await app.getText('この月に締めるものはありません').waitFor();

  await app.pressButton('戻る');
  await app.openTab('お金');
  await app.pressButton('稼働記録');
  await app.getButton('稼働を入力').first().click();
  await app.getField('稼働時間').fill('8.2');
  await app.pressButton('保存');
  await expect.poll(async () => (await owner.call(workRecordRoutes.list)).items).toHaveLength(1);

  await app.open('/month-end');
  await app.pressButton('下書きを作成（1件）');
  await app.pressButton(/売上の記録/);
  await app.pressButton('保存して確定');
  await expect
    .poll(async () => (await owner.call(incomeRoutes.list)).items)
    .toMatchObject([{ gross: 13_530, isDraft: false }]);
});

test('an assignment added from the work form is selected there', async ({ app, server }) => {
  const owner = await createOwner(server);
  await createClient(owner);
  await app.openAs(owner, '/work-records/edit');
  await app.pressButton('案件を追加');
  await app.getField('案件名').fill('企業配');
  await app.selectOption('取引先', '株式会社さくら物流');
  await app.getField('請求単価').fill('190');
  await app.pressButton('保存');
  await expect(app.getText('企業配')).toBeVisible();
});

test('a driver whose pay rate is missing starts unselected', async ({ app, page, server }) => {
  const { owner, driver, client } = await createCarrier(server);
  await createWork(driver, await createAssignment(owner, client, { rates: [{ billRate: 190 }] }));
  await app.openAs(owner, '/month-end');
  await expect(page.getByRole('checkbox', { name: '佐藤 健' })).not.toBeChecked();
});

test('the income form warns of income already booked for the payer and period', async ({ app, server }) => {
  const owner = await createOwner(server);
  await owner.call(incomeRoutes.create, {
    body: { payer: 'Amazon Flex', gross: 80_000, workFrom: '2026-12-01', workDate: '2026-12-31' },
  });
  await app.openAs(owner, '/incomes/edit');
  await app.getField('支払元').fill('ａｍａｚｏｎ ｆｌｅｘ');
  await expect(app.getText(/同じ相手・期間の売上がすでにあります.*¥80,000/)).toBeVisible();
});

import { randomUUID } from 'node:crypto';
import { notifyUsers } from '@hakobicho/backend/services/notifications/notify';
import { createIssuedInvoice } from '@hakobicho/backend/test/support/invoices';
import { buildNotification } from '@hakobicho/backend/test/support/notifications';
import { createDriver, createOwner } from '@hakobicho/dev/actors';
import { addDays, DAY_MS, getToday } from '@hakobicho/domain/dates';
import { expect, test } from '../support/fixtures';

function notifyActor(server, { businessId, user }, fields = {}) {
  return notifyUsers({ db: server.services.db, businessId }, [user.id], buildNotification(fields));
}

/** Headless Chromium shows no notifications, so the Notification API is replaced by a recorder. */
function recordBrowserNotifications(page) {
  return page.addInitScript(`
    window.shownNotifications = [];
    window.Notification = class {
      static permission = 'granted';
      constructor(title) { shownNotifications.push(Object.assign(this, { title })); }
      close() {}
    };`);
}

async function tapBrowserNotification(page, title: string) {
  const handle = await page.waitForFunction(
    (expected) => window.shownNotifications.find((shown) => shown.title === expected),
    title,
  );
  await handle.evaluate((notification) => notification.onclick());
}

test('a notification whose record is gone says so', async ({ app, server }) => {
  const owner = await createOwner(server);
  await notifyActor(server, owner, { targetId: randomUUID() });
  await app.openAs(owner, '/notifications');
  await app.pressButton('詳細を見る');
  await expect(app.getText('見つかりません')).toBeVisible();
});

test('a notification of the user’s own business opens there from a driver’s tabs', async ({
  app,
  server,
}) => {
  const owner = await createOwner(server);
  const driver = await createDriver(server, await createOwner(server), { email: owner.user.email });
  await notifyActor(server, owner, { targetId: (await createIssuedInvoice(owner)).id });
  await app.openAs(driver, '/driver/notifications');
  await app.pressButton('詳細を見る');
  await expect(app.getButton('入金を記録')).toBeVisible();
  await app.pressButton('戻る');
  await expect(app.page.getByRole('tab', { name: 'お金' })).toBeVisible();
});

test('a notification can open a tab of another business', async ({ app, page, server }) => {
  const owner = await createOwner(server);
  const driver = await createDriver(server, await createOwner(server), { email: owner.user.email });
  await notifyActor(server, owner, { targetRoute: 'Money' });
  await app.openAs(driver, '/notifications');
  await app.pressButton('詳細を見る');
  await expect(page.getByRole('tab', { name: 'お金', selected: true })).toBeVisible();
});

test('marking all as read clears the driver’s tab badge', async ({ app, page, server }) => {
  const driver = await createDriver(server, await createOwner(server));
  await notifyActor(server, driver);
  await notifyActor(server, driver);
  await app.openAs(driver);
  await app.openTab('お知らせ（未読2件）');
  await app.pressButton('すべて既読');
  await expect(page.getByRole('tab', { name: 'お知らせ', exact: true })).toBeVisible();
});

test('a scheduled reminder fires, and tapping it opens the invoice', async ({ app, page, server }) => {
  const owner = await createOwner(server);
  const invoice = await createIssuedInvoice(owner, {
    issueDate: getToday(),
    dueDate: addDays(getToday(), 5),
  });
  await recordBrowserNotifications(page);
  await page.clock.install();
  const scheduleResponse = page.waitForResponse(/\/reminders/);
  await app.openAs(owner, '/plan');
  await scheduleResponse;
  await expect(app.getButton('7日間無料で試す')).toBeVisible();

  await page.clock.fastForward(3 * DAY_MS);
  await tapBrowserNotification(page, '請求書の支払期限が近づいています');

  await expect(page).toHaveURL(`${app.webUrl}/invoices/${invoice.id}`);
});

import { notifyMonthlySummaries } from '@hakobicho/backend/services/assistant/moneyAlerts';
import { notifyMissingPostRollCalls } from '@hakobicho/backend/services/assistant/workAlerts';
import {
  ASSISTANT_NOW,
  createExpense,
  createFinishedTrip,
  sendRequest,
} from '@hakobicho/backend/test/support/assistant';
import { createClient, createIssuedInvoice } from '@hakobicho/backend/test/support/invoices';
import { createOwner } from '@hakobicho/dev/actors';
import { chatRoutes } from '@hakobicho/domain/contract/assistant/chat';
import { sendChatRequest } from '../support/chat';
import { expect, test } from '../support/fixtures';

let owner;

test.beforeEach(async ({ server }) => {
  server.setTime(ASSISTANT_NOW);
  owner = await createOwner(server, { plan: 'personal' });
  const client = await createClient(owner, { email: 'sakura@example.com' });
  await createIssuedInvoice(owner, { clientId: client.id, issueDate: '2026-12-01', dueDate: '2026-12-31' });
  await createExpense(owner);
});

test.afterEach(({ server }) => {
  server.setTime();
  server.mail.isRejecting = false;
});

test('a total shows its numbers and the period that it used', async ({ app, page }) => {
  await app.openAs(owner, '/assistant');
  await sendChatRequest(app, '先月の利益は？');
  await expect(page.getByRole('group', { name: '利益 ¥8,740' })).toBeVisible();
  await expect(app.getText('2026/12/01〜12/31・絞り込みなし・税込')).toBeVisible();
});

test('a suggested request shows a chart', async ({ app, page }) => {
  await app.openAs(owner, '/assistant');
  await app.pressButton('直近6ヶ月の売上をグラフで');
  await expect(page.getByRole('img', { name: /12月 売上 14,240/ })).toBeVisible();
});

test('an answer taller than the screen is shown from its start', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.openAs(owner, '/assistant');
  await sendChatRequest(app, '去年の売上をグラフで');
  await expect(app.getText(/^2026年の売上の推移です/).first()).toBeInViewport({ ratio: 1 });
});

test('a table row opens its invoice', async ({ app }) => {
  await app.openAs(owner, '/assistant');
  await sendChatRequest(app, '未入金は？');
  await app.pressButton(/さくら物流.*14,240/);
  await expect(app.getButton('入金を記録')).toBeVisible();
});

test('a file can be shared', async ({ app }) => {
  await app.openAs(owner, '/assistant');
  await sendChatRequest(app, '先月の経費をCSVで');
  expect((await app.downloadFile()).bytes.toString()).toContain('2026/12/10,燃料費,ENEOS');
});

test('a notice shows its letter', async ({ app }) => {
  await app.openAs(owner, '/assistant');
  await sendChatRequest(app, '8月13日から16日まで休業のお知らせ');
  await expect(app.getText(/休業期間：2027年8月13日/)).toBeVisible();
});

test('Confirm stays disabled until a choice and an answer fill the gaps', async ({ app }) => {
  await app.openAs(owner, '/assistant');
  await app.pressButton('請求書を作って');
  await expect(app.getButton('確定')).toBeDisabled();
  await app.pressButton('株式会社さくら物流');
  await sendChatRequest(app, '配送料5万円');
  await expect(app.getText('¥55,000')).toBeVisible();
  await expect(app.getButton('確定')).toHaveCount(1);
  await expect(app.getButton('確定')).toBeEnabled();
});

test('a confirmed card links to its record', async ({ app }) => {
  await app.openAs(owner, '/assistant');
  await sendChatRequest(app, 'タイムズで駐車場代800円');
  await app.pressButton('確定');
  await app.pressButton('経費を開く');
  await expect(app.getField('支払先')).toHaveValue('タイムズ');
});

test('a failed card says why', async ({ app, server }) => {
  await app.openAs(owner, '/assistant');
  await sendChatRequest(app, 'さくら物流に催促して');
  server.mail.isRejecting = true;
  await app.pressButton('確定');
  await expect(app.getText(/メールを送信できませんでした/)).toBeVisible();
});

test('a write on the free plan shows the upgrade card', async ({ app, server }) => {
  await app.openAs(await createOwner(server), '/assistant');
  await app.pressButton('経費を登録して');
  await expect(app.getButton('プランを見る')).toBeVisible();
});

test('the stored history is shown until it is cleared', async ({ app }) => {
  await sendRequest(owner, '先月の売上');
  await app.openAs(owner, '/assistant');
  await expect(app.getText('先月の売上')).toBeVisible();
  await app.pressButton('履歴を削除');
  await app.confirmDialog('削除');
  await expect(app.getText('何をお手伝いしましょう？')).toBeVisible();
});

const CONVERSION_ENTER_EVENTS = {
  Chromium: { isComposing: true },
  Safari: { isComposing: false, keyCode: 229 },
};

for (const [browserName, event] of Object.entries(CONVERSION_ENTER_EVENTS)) {
  test(`the Enter that ends a kana conversion in ${browserName} sends nothing`, async ({ app }) => {
    await app.openAs(owner, '/assistant');
    const field = app.getField('メッセージ');
    await field.fill('せいきゅうしょ');
    await field.dispatchEvent('keydown', { key: 'Enter', ...event });
    await field.fill('請求書');
    await field.press('Enter');

    await expect(app.getButton('確定')).toBeVisible();
    const requests = (await owner.call(chatRoutes.list)).items.filter(({ role }) => role === 'user');
    expect(requests.map(({ content }) => content[0].text)).toEqual(['請求書']);
  });
}

test('offline, the chat needs a connection and keeps the typed text', async ({ app, context }) => {
  await app.openAs(owner, '/assistant');
  await app.getField('メッセージ').fill('先月の売上');
  await context.setOffline(true);
  await expect(app.getText('接続が必要です')).toBeVisible();
  await app.getField('メッセージ').press('Enter');
  await expect(app.getField('メッセージ')).toHaveValue('先月の売上');
});

test('a failed request can be retried', async ({ app, page }) => {
  await app.openAs(owner, '/assistant');
  await app.getText('何をお手伝いしましょう？').waitFor();
  const failure = { status: 503, json: { success: false, error: { code: 'unavailable' } } };
  await page.route('**/assistant/messages', (route) => route.fulfill(failure), { times: 1 });
  await sendChatRequest(app, '先月の売上');
  await app.pressButton('再試行');
  await expect(page.getByRole('group', { name: '売上 ¥14,240' })).toBeVisible();
});

test("the notification of last month's summary opens that month", async ({ app, page, server }) => {
  await notifyMonthlySummaries(server.services);
  await app.openAs(owner, '/notifications');
  await app.pressButton(/詳細を見る/);
  await expect(page.getByRole('group', { name: '利益 ¥8,740' })).toBeVisible();
});

test('the notification of a missing roll-call opens its month', async ({ app, server }) => {
  server.setTime('2027-01-02T01:00:00Z');
  await createFinishedTrip(owner, '2026-12-31');
  await notifyMissingPostRollCalls(server.services);
  await app.openAs(owner, '/notifications');
  await app.pressButton(/詳細を見る/);
  await expect(app.getText('2026年12月')).toBeVisible();
});

import { expect } from '@playwright/test';
import type { AppDriver } from './appDriver';

export async function enterAlcoholCheck(app: AppDriver, reading: string) {
  await app.getField('アルコール測定値').fill(reading);
  await app.page.getByRole('checkbox', { name: 'アルコール検知器を使用した' }).click();
}

/** The guided flow from Home to a started trip, by taps alone. */
export async function startDuty(app: AppDriver) {
  await app.pressButton('日常点検を始める');
  await app.pressButton('すべて「良」にする');
  await app.pressButton('保存して点呼へ');
  await app.pressButton('0.00を入力');
  await app.page.getByRole('checkbox', { name: 'アルコール検知器を使用した' }).click();
  await app.pressButton('保存して出発へ');
  await app.pressButton('保存して出発する');
  await expect(app.getButton('運行を終了する')).toBeVisible();
}

export async function endDuty(app: AppDriver, endKm: string) {
  await app.pressButton('運行を終了する');
  await app.getField('帰着時のメーター').fill(endKm);
  await app.pressButton('保存して点呼へ');
  await enterAlcoholCheck(app, '0');
  await app.pressButton('保存して業務を終える');
  await expect(app.getText('業務終了')).toBeVisible();
}

/** Waits until the app has stored its vehicles, members and recent records, then cuts the connection. */
export async function goOffline({ page }: AppDriver) {
  await page.waitForFunction(() =>
    ['/vehicles', '/members', '/recent-records'].every((path) =>
      localStorage.getItem('query-cache')?.includes(path),
    ),
  );
  await page.context().setOffline(true);
}

export const goOnline = ({ page }: AppDriver) => page.context().setOffline(false);

/** Cold-starts the app offline. A phone holds its own bundle, so the test process serves the scripts and fonts. */
export async function restartOffline(app: AppDriver, path = '/') {
  const { page, webUrl } = app;
  await page.route('**/closed', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto(`${webUrl}/closed`);
  await goOnline(app);
  await page.route(`${webUrl}/**`, async (route) => {
    if (route.request().isNavigationRequest()) return route.continue();
    // Not for fonts: a late one would cut the connection again after `goOnline`.
    if (route.request().resourceType() === 'script') await page.context().setOffline(true);
    await route.fulfill({ response: await route.fetch() });
  });
  await app.open(path);
  await expect(app.getText('オフラインです')).toBeVisible();
}

export async function queueRollCall(app: AppDriver, owner) {
  await app.openAs(owner, '/roll-calls/edit');
  await goOffline(app);
  await enterAlcoholCheck(app, '0');
  await app.pressButton('保存');
  await expect(app.getText('送信待ち')).toBeVisible();
}

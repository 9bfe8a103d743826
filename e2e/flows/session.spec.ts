import { createOwner } from '@hakobicho/dev/actors';
import { authRoutes } from '@hakobicho/domain/contract/auth';
import { expect, test } from '../support/fixtures';

test('a new user registers, sets up a business and reaches an empty Home', async ({ app }) => {
  await app.open();
  await app.pressButton('新規登録');
  await app.getField('お名前').fill('田中 一郎');
  await app.getField('メールアドレス').fill('Tanaka@Example.com');
  await app.pressButton('確認コードを送る');
  await app.enterMailedCode('tanaka@example.com');
  await app.getField('屋号・会社名').fill('たなか便');
  await app.pressButton('はじめる');
  await expect(app.getText('まだ記録がありません')).toBeVisible();
});

test('signing out returns to Welcome and revokes the token', async ({ app, server }) => {
  const owner = await createOwner(server);
  await app.openAs(owner, '/menu');
  await app.pressButton('ログアウト');
  await app.confirmDialog('ログアウト');
  await expect(app.getButton('新規登録')).toBeVisible();
  await expect.poll(async () => (await owner.send(authRoutes.me)).status).toBe(401);
});

test('a link opened while signed out is followed after signing in', async ({ app, server }) => {
  const owner = await createOwner(server);
  await app.open('/expenses');
  await app.signIn(owner.user.email);
  await expect(app.getText('経費がまだありません')).toBeVisible();
  await app.pressButton('戻る');
  await expect(app.getText('まだ記録がありません')).toBeVisible();
});

test('a 401 leads to Welcome', async ({ app, server }) => {
  const owner = await createOwner(server);
  await app.openAs(owner, '/menu');
  await app.getButton('取引先').waitFor();
  // Closes the app, so that none of its requests receives the 401 before the next start.
  await app.page.goto(`${app.webUrl}/metadata.json`);
  await owner.call(authRoutes.signOut);
  await app.open('/clients');
  await expect(app.getText(/ログインの有効期限が切れました/)).toBeVisible();
  await expect(app.getButton('ログイン')).toBeVisible();
});

test('a half-filled form survives a 401 and signing in again', async ({ app, page, server }) => {
  const owner = await createOwner(server);
  await app.openAs(owner, '/clients/edit');
  await app.getField('取引先名').fill('入力途中の会社');
  await page.waitForLoadState('networkidle');
  await owner.call(authRoutes.signOut);
  await app.pressButton('保存');
  await app.signIn(owner.user.email);
  await expect(app.getField('取引先名')).toHaveValue('入力途中の会社');
});

test('an unreachable API leads to Welcome, which offers continuing offline', async ({
  app,
  page,
  server,
}) => {
  await page.route(`${server.url}/**`, (route) => route.abort());
  await app.openAs(await createOwner(server));
  await app.pressButton('オフラインで続ける');
  await expect(app.getText('山田 太郎さん、お疲れさまです')).toBeVisible();
});

test('saving without a connection shows an error and keeps the input', async ({ app, context, server }) => {
  await app.openAs(await createOwner(server), '/clients/edit');
  await app.getField('取引先名').fill('圏外商事');
  await context.setOffline(true);
  await app.pressButton('保存');
  await expect(app.getText(/接続が必要です。/)).toBeVisible();
  await expect(app.getField('取引先名')).toHaveValue('圏外商事');
});

test('a rejected code is cleared from the input', async ({ app }) => {
  await app.open('/code/taro@example.com');
  await app.getField('確認コード').fill('123456');
  await expect(app.getText('コードが違うか、有効期限が切れています。')).toBeVisible();
  await expect(app.getField('確認コード')).toHaveValue('');
});

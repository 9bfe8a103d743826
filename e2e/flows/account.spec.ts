import { createOwner } from '@hakobicho/dev/actors';
import { authRoutes } from '@hakobicho/domain/contract/auth';
import { expect, test } from '../support/fixtures';

test('exporting downloads a ZIP archive with the business', async ({ app, server }) => {
  await app.openAs(await createOwner(server), '/account');
  const { name, bytes } = await app.downloadFile(app.getButton('データを書き出す'));
  expect(name).toMatch(/\.zip$/);
  expect(bytes.includes('やまだ軽運送')).toBe(true);
});

test('deleting the account returns to Welcome', async ({ app, server }) => {
  const owner = await createOwner(server);
  await app.openAs(owner, '/account');
  await app.pressButton('アカウントの削除');
  await app.getField('確認のためメールアドレスを入力').fill(owner.user.email);
  await app.pressButton('アカウントを完全に削除');
  await expect(app.getButton('新規登録')).toBeVisible();
  expect((await owner.send(authRoutes.me)).status).toBe(401);
});

import { createDriver, createOwner } from '@hakobicho/dev/actors';
import { sendInvitation } from '@hakobicho/dev/invitations';
import { statementRoutes } from '@hakobicho/domain/contract/monthEnd/statements';
import { driverRoutes } from '@hakobicho/domain/contract/team/drivers';
import { getToday } from '@hakobicho/domain/dates';
import { expect, test } from '../support/fixtures';

test('a plan without drivers shows the upgrade card instead of the invite form', async ({ app, server }) => {
  await app.openAs(await createOwner(server, { plan: 'personal' }), '/drivers');
  await expect(app.getButton('プランを見る')).toBeVisible();
  await expect(app.getField('メールアドレス')).toBeHidden();
});

test('an invitation whose mail failed is marked and can be resent', async ({ app, server }) => {
  await app.openAs(await createOwner(server, { plan: 'team' }), '/drivers');
  await app.getField('メールアドレス').fill('unsent@example.com');
  server.mail.isRejecting = true;
  await app.pressButton('招待メールを送る');
  await expect(app.getText('メール未送信')).toBeVisible();
  server.mail.isRejecting = false;
  await app.pressButton('再送する');
  await expect(app.getText('招待中')).toBeVisible();
  expect(server.mail.listMails('unsent@example.com')).toHaveLength(1);
});

test('inviting an address twice shows the reason beside the field', async ({ app, server }) => {
  const owner = await createOwner(server, { plan: 'team' });
  const { email } = await sendInvitation(server, owner);
  await app.openAs(owner, '/drivers');
  await app.getField('メールアドレス').fill(email);
  await app.pressButton('招待メールを送る');
  await expect(app.getText(/このメールアドレスは招待済みです/)).toBeVisible();
});

test('revoking an invitation frees its seat', async ({ app, server }) => {
  const owner = await createOwner(server, { plan: 'team' });
  await sendInvitation(server, owner);
  await app.openAs(owner, '/drivers');
  await app.pressButton('取り消す');
  await app.confirmDialog('取り消す');
  await expect(app.getText('0 / 5人')).toBeVisible();
});

test('removing a driver moves them to the former drivers', async ({ app, server }) => {
  const owner = await createOwner(server, { plan: 'team' });
  await createDriver(server, owner);
  await app.openAs(owner, '/drivers');
  await app.pressButton(/^佐藤 健/);
  await app.pressButton('登録を解除する');
  await app.confirmDialog('解除する');
  await app.pressButton('戻る');
  await expect(app.getText('以前のドライバー（1人）')).toBeVisible();
});

test('a removed driver who signs in can still open their statement', async ({ app, server }) => {
  const owner = await createOwner(server, { plan: 'team' });
  const { user } = await createDriver(server, owner);
  const lines = [{ description: '宅配 100個', qty: 1, unitPrice: 16_000, taxRate: 10 }];
  const { id } = await owner.call(statementRoutes.create, {
    body: { driverUserId: user.id, periodStart: getToday(), periodEnd: getToday(), lines },
  });
  await owner.call(statementRoutes.send, { params: { id } });
  await owner.call(driverRoutes.remove, { params: { id: user.id } });

  await app.open();
  await app.signIn(user.email);
  await app.pressButton(/^支払明細/);
  await app.pressButton(/¥17,600/);

  await expect(app.getText('宅配 100個')).toBeVisible();
});

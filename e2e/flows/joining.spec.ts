import { createDriver, createOwner, createUser } from '@hakobicho/dev/actors';
import { sendInvitation } from '@hakobicho/dev/invitations';
import { driverRoutes } from '@hakobicho/domain/contract/team/drivers';
import { invitationRoutes, joinRoutes } from '@hakobicho/domain/contract/team/invitations';
import { expect, test } from '../support/fixtures';

const createTeamOwner = (server) => createOwner(server, { plan: 'team' });
const expectDriverHome = (app) => expect(app.getText('今日のシフトはありません')).toBeVisible();

test('the link survives registering', async ({ app, server }) => {
  const { link, email } = await sendInvitation(server, await createTeamOwner(server));
  await app.open(link.pathname);
  await expect(app.getText('やまだ軽運送')).toBeVisible();
  await app.pressButton('新規登録');
  await app.getField('お名前').fill('田中 一郎');
  await app.getField('メールアドレス').fill(email);
  await app.pressButton('確認コードを送る');
  await app.enterMailedCode(email);
  await app.pressButton('参加する');
  await expectDriverHome(app);
});

test('signing in with a pending invitation opens Join without the link', async ({ app, server }) => {
  const invitee = await createOwner(server, { business: { name: 'たなか便' } });
  await sendInvitation(server, await createTeamOwner(server), invitee.user.email);
  await app.open();
  await app.signIn(invitee.user.email);
  await app.pressButton('参加する');
  await expectDriverHome(app);
});

test('a postponed invitation stays available in the business switcher', async ({ app, server }) => {
  const invitee = await createOwner(server, { business: { name: 'たなか便' } });
  await sendInvitation(server, await createTeamOwner(server), invitee.user.email);
  await app.openAs(invitee);
  await app.pressButton('あとで');
  await app.open();
  await app.pressButton(/事業者の切り替え/);
  await app.pressButton(/^やまだ軽運送/);
  await expect(app.getButton('参加する')).toBeVisible();
});

test('joining asks before it discards an open form', async ({ app, page, server }) => {
  const invitee = await createUser(server);
  await sendInvitation(server, await createTeamOwner(server), invitee.user.email);
  await app.openAs(invitee);
  await app.pressButton('あとで');
  await page.getByRole('textbox').first().fill('たなか便');
  await app.pressButton(/^やまだ軽運送/);
  await app.pressButton('参加する');
  await app.confirmDialog('破棄する');
  await expectDriverHome(app);
});

test('signing in with another address from the link explains the mismatch', async ({ app, server }) => {
  const { link } = await sendInvitation(server, await createTeamOwner(server));
  await app.open(link.pathname);
  await app.getText('やまだ軽運送').waitFor();
  await app.signIn((await createUser(server)).user.email);
  await expect(app.getText('別のメールアドレス宛ての招待です')).toBeVisible();
});

test('a used link says so', async ({ app, server }) => {
  const invitee = await createUser(server);
  const { link, token } = await sendInvitation(server, await createTeamOwner(server), invitee.user.email);
  await invitee.call(joinRoutes.accept, { params: { token } });
  await app.openAs(invitee, link.pathname);
  await expect(app.getText('この招待はすでに使われています')).toBeVisible();
});

test('an invitation revoked while Join is open says so on accepting', async ({ app, server }) => {
  const owner = await createTeamOwner(server);
  const invitee = await createUser(server);
  const { id, link } = await sendInvitation(server, owner, invitee.user.email);
  await app.openAs(invitee, link.pathname);
  await app.getButton('参加する').waitFor();
  await owner.call(invitationRoutes.revoke, { params: { id } });
  await app.pressButton('参加する');
  await expect(app.getText('招待した事業者にお問い合わせください。')).toBeVisible();
});

test('a removed driver can join again', async ({ app, server }) => {
  const owner = await createTeamOwner(server);
  const driver = await createDriver(server, owner);
  await owner.call(driverRoutes.remove, { params: { id: driver.user.id } });
  const { link } = await sendInvitation(server, owner, driver.user.email);
  await app.openAs(driver, link.pathname);
  await app.pressButton('参加する');
  await expectDriverHome(app);
});

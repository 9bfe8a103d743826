import { createOwner, createUser } from '@hakobicho/dev/actors';
import { getMailedJoinLink } from '@hakobicho/dev/invitations';
import { authRoutes } from '@hakobicho/domain/contract/auth';
import { expect, test } from '../support/fixtures';

test('the mailed link leads to an active driver membership and Driver Home', async ({
  app,
  createApp,
  server,
}) => {
  const owner = await createOwner(server, { plan: 'team' });
  const invitee = await createUser(server, { displayName: '佐藤 健' });

  await app.openAs(owner, '/menu');
  await app.pressButton('ドライバー');
  await app.getField('メールアドレス').fill(invitee.user.email);
  await app.pressButton('招待メールを送る');
  await expect(app.getText('1 / 5人')).toBeVisible();

  const driverApp = await createApp();
  await driverApp.openAs(invitee, getMailedJoinLink(server, invitee.user.email).link.pathname);
  await expect(driverApp.getText('やまだ軽運送')).toBeVisible();
  await driverApp.pressButton('参加する');

  await expect(driverApp.getText('今日のシフトはありません')).toBeVisible();
  await expect(driverApp.page).toHaveURL(/\/driver\/home$/);
  expect((await invitee.call(authRoutes.me)).memberships).toMatchObject([
    { businessId: owner.businessId, role: 'driver', status: 'active' },
  ]);
});

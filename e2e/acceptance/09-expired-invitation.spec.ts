import { createOwner, createUser } from '@hakobicho/dev/actors';
import { sendInvitation } from '@hakobicho/dev/invitations';
import { authRoutes } from '@hakobicho/domain/contract/auth';
import { addMilliseconds, DAY_MS } from '@hakobicho/domain/dates';
import { expect, test } from '../support/fixtures';

test('an invitation older than 7 days shows an expired error and creates no membership', async ({
  app,
  server,
}) => {
  const owner = await createOwner(server, { plan: 'team' });
  const invitee = await createUser(server);
  server.setTime(addMilliseconds(new Date(), -8 * DAY_MS));
  const { link } = await sendInvitation(server, owner, invitee.user.email);
  server.setTime();

  await app.openAs(invitee, link.pathname);

  await expect(app.getText('この招待は有効期限が切れています')).toBeVisible();
  await expect(app.getButton('参加する')).toBeHidden();
  expect((await invitee.call(authRoutes.me)).memberships).toEqual([]);
});

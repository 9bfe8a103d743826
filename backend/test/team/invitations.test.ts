import { randomUUID } from 'node:crypto';
import { createDriver, createOwner, generateEmail } from '@hakobicho/dev/actors';
import { getMailedJoinLink, sendInvitation } from '@hakobicho/dev/invitations';
import { driverRoutes } from '@hakobicho/domain/contract/team/drivers';
import { invitationRoutes, joinRoutes } from '@hakobicho/domain/contract/team/invitations';
import { addMilliseconds, DAY_MS } from '@hakobicho/domain/dates';
import { describe, expect, it } from 'vitest';
import { startTestServer } from '../support/server';

const server = await startTestServer();
const createTeamOwner = () => createOwner(server, { plan: 'team' });
const getSeats = async (owner) => (await owner.call(driverRoutes.list)).seats;
const listInvitations = async (owner) => (await owner.call(invitationRoutes.list)).items;
const createDrivers = (owner, length) =>
  Promise.all(Array.from({ length }, () => createDriver(server, owner)));

describe('inviting', () => {
  it('mails a link on the public host', async () => {
    const { link } = await sendInvitation(server, await createTeamOwner());
    expect(link.href).toMatch(/^https:\/\/hakobicho\.example\/join\/[\w-]{43}$/);
  });

  it('sets the expiry seven days ahead', async () => {
    const now = new Date().toISOString();
    server.setTime(now);
    const { expiresAt } = await sendInvitation(server, await createTeamOwner());
    expect(expiresAt).toBe(addMilliseconds(now, 7 * DAY_MS));
  });

  it('mails once when a request is repeated with its id', async () => {
    const owner = await createTeamOwner();
    const body = { id: randomUUID(), email: generateEmail() };
    await Promise.all([
      owner.call(invitationRoutes.create, { body }),
      owner.call(invitationRoutes.create, { body }),
    ]);
    expect(server.mail.listMails(body.email)).toHaveLength(1);
  });

  it('refuses an address that is already invited, in any letter case or width', async () => {
    const owner = await createTeamOwner();
    await sendInvitation(server, owner, 'jiro@example.com');
    const error = await owner.callForError(invitationRoutes.create, {
      body: { email: ' Ｊｉｒｏ＠Example.com' },
    });
    expect(error.details).toEqual([{ field: 'email', problem: 'invitee_is_invited' }]);
  });

  it('refuses the address of a member', async () => {
    const owner = await createTeamOwner();
    const error = await owner.callForError(invitationRoutes.create, { body: { email: owner.user.email } });
    expect(error.details).toEqual([{ field: 'email', problem: 'invitee_is_member' }]);
  });

  it('keeps a line break in the business name out of the mail headers', async () => {
    const owner = await createOwner(server, { plan: 'team', business: { name: '山田便\r\nX-Extra: 1' } });
    const { email } = await sendInvitation(server, owner);
    expect(server.mail.listMails(email)[0].headers.map(({ key }) => key)).not.toContain('x-extra');
  });

  it('stores the invitation as not mailed when the mail fails', async () => {
    const owner = await createTeamOwner();
    server.mail.isRejecting = true;
    await owner.call(invitationRoutes.create, { body: { email: generateEmail() } });
    expect(await listInvitations(owner)).toMatchObject([{ status: 'pending', mailedAt: null }]);
  });

  it('replaces an expired invitation for the same address', async () => {
    const owner = await createTeamOwner();
    const expired = await sendInvitation(server, owner);
    server.setTime(expired.expiresAt);
    const { id } = await sendInvitation(server, owner, expired.email);
    expect(await listInvitations(owner)).toMatchObject([{ id, status: 'pending' }]);
  });
});

describe('resending', () => {
  it('mails the same link again', async () => {
    const owner = await createTeamOwner();
    const { id, email, token } = await sendInvitation(server, owner);
    await owner.call(invitationRoutes.resend, { params: { id } });
    expect(server.mail.listMails(email)).toHaveLength(2);
    expect(getMailedJoinLink(server, email).token).toBe(token);
  });

  it('makes an expired link valid again', async () => {
    const owner = await createTeamOwner();
    const { id, token, expiresAt } = await sendInvitation(server, owner);
    server.setTime(expiresAt);
    await owner.call(invitationRoutes.resend, { params: { id } });
    const preview = await server.guest.call(joinRoutes.preview, { params: { token } });
    expect(preview.expiresAt).toBe(addMilliseconds(expiresAt, 7 * DAY_MS));
  });

  it('reports a failed mail', async () => {
    const owner = await createTeamOwner();
    const { id } = await sendInvitation(server, owner);
    server.mail.isRejecting = true;
    expect(await owner.callForError(invitationRoutes.resend, { params: { id } })).toMatchObject({
      code: 'mail_failed',
    });
  });
});

describe('seats', () => {
  it('count drivers and pending invitations, but not the admin', async () => {
    const owner = await createTeamOwner();
    await createDriver(server, owner);
    await sendInvitation(server, owner);
    expect(await getSeats(owner)).toEqual({ used: 2, limit: 5 });
  });

  it('admit exactly 5 of 20 parallel invitations on the team plan', async () => {
    const owner = await createTeamOwner();
    const responses = await Promise.all(
      Array.from({ length: 20 }, () =>
        owner.send(invitationRoutes.create, { body: { email: generateEmail() } }),
      ),
    );
    const statuses = responses.map(({ status }) => status).sort();
    expect(statuses).toEqual([...Array(5).fill(200), ...Array(15).fill(403)]);
  });

  it('offer no upgrade when the largest plan is full', async () => {
    const owner = await createOwner(server, { plan: 'business' });
    await createDrivers(owner, 30);
    const error = await owner.callForError(invitationRoutes.create, { body: { email: generateEmail() } });
    expect(error).toMatchObject({ status: 409, code: 'seats_full' });
  });

  it('are released by revoking', async () => {
    const owner = await createTeamOwner();
    const { id } = await sendInvitation(server, owner);
    await owner.call(invitationRoutes.revoke, { params: { id } });
    expect((await getSeats(owner)).used).toBe(0);
  });

  it('are released by expiry', async () => {
    const owner = await createTeamOwner();
    server.setTime((await sendInvitation(server, owner)).expiresAt);
    expect((await getSeats(owner)).used).toBe(0);
  });

  it('are required to resend an expired invitation', async () => {
    const owner = await createTeamOwner();
    const { id, expiresAt } = await sendInvitation(server, owner);
    server.setTime(expiresAt);
    await createDrivers(owner, 5);
    expect(await owner.callForError(invitationRoutes.resend, { params: { id } })).toMatchObject({
      code: 'plan_required',
    });
  });
});

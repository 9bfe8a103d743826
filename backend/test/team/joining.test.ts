import { createOwner, createUser } from '@hakobicho/dev/actors';
import { sendInvitation } from '@hakobicho/dev/invitations';
import { authRoutes } from '@hakobicho/domain/contract/auth';
import { notificationRoutes } from '@hakobicho/domain/contract/notifications/notifications';
import { driverRoutes } from '@hakobicho/domain/contract/team/drivers';
import { invitationRoutes, joinRoutes } from '@hakobicho/domain/contract/team/invitations';
import { addMilliseconds } from '@hakobicho/domain/dates';
import { describe, expect, it } from 'vitest';
import { updateBusiness } from '../../src/repositories/businesses';
import { startTestServer } from '../support/server';

const server = await startTestServer();

async function createInvitee() {
  const owner = await createOwner(server, { plan: 'team' });
  const invitation = await sendInvitation(server, owner);
  const invitee = await createUser(server, { email: invitation.email });
  return { owner, invitation, invitee, request: { params: { token: invitation.token } } };
}

const listMemberships = async (actor) => (await actor.call(authRoutes.me)).memberships;

describe('accepting an invitation', () => {
  it('creates an active driver membership', async () => {
    const { owner, invitee, request } = await createInvitee();
    await invitee.call(joinRoutes.accept, request);
    expect(await listMemberships(invitee)).toMatchObject([
      { businessId: owner.businessId, role: 'driver', status: 'active' },
    ]);
  });

  it('ignores the letter case of the invited address and uses one seat', async () => {
    const owner = await createOwner(server, { plan: 'team' });
    const { token } = await sendInvitation(server, owner, 'Taro@Example.com');
    const invitee = await createUser(server, { email: 'taro@example.com' });
    await invitee.call(joinRoutes.accept, { params: { token } });
    expect(await owner.call(driverRoutes.list)).toMatchObject({
      seats: { used: 1 },
      drivers: [{ email: 'taro@example.com' }],
    });
  });

  it('notifies the operator', async () => {
    const { owner, invitee, request } = await createInvitee();
    await invitee.call(joinRoutes.accept, request);
    expect((await owner.call(notificationRoutes.list)).items).toMatchObject([
      { type: 'driver_joined', targetRoute: 'DriverDetail', targetId: invitee.user.id },
    ]);
  });

  it('succeeds once under parallel requests', async () => {
    const { invitee, request } = await createInvitee();
    const responses = await Promise.all([1, 2, 3].map(() => invitee.send(joinRoutes.accept, request)));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  });

  it('succeeds in the last millisecond before the expiry', async () => {
    const { invitation, invitee, request } = await createInvitee();
    server.setTime(addMilliseconds(invitation.expiresAt, -1));
    expect((await invitee.send(joinRoutes.accept, request)).status).toBe(200);
  });

  it('is refused after a downgrade that leaves no seat', async () => {
    const { owner, invitee, request } = await createInvitee();
    await updateBusiness({ db: server.services.db, businessId: owner.businessId }, { plan: 'personal' });
    expect(await invitee.callForError(joinRoutes.accept, request)).toMatchObject({ code: 'seats_full' });
  });
});

describe.each([
  ['get', joinRoutes.get],
  ['accept', joinRoutes.accept],
])('the %s route', (_name, route) => {
  it('reports an expired invitation', async () => {
    const { invitation, invitee, request } = await createInvitee();
    server.setTime(invitation.expiresAt);
    expect(await invitee.callForError(route, request)).toMatchObject({ code: 'invitation_expired' });
  });

  it('reports a used invitation', async () => {
    const { invitee, request } = await createInvitee();
    await invitee.call(joinRoutes.accept, request);
    expect(await invitee.callForError(route, request)).toMatchObject({ code: 'invitation_used' });
  });

  it('reports a revoked invitation', async () => {
    const { owner, invitation, invitee, request } = await createInvitee();
    await owner.call(invitationRoutes.revoke, { params: { id: invitation.id } });
    expect(await invitee.callForError(route, request)).toMatchObject({ code: 'invitation_revoked' });
  });

  it('reports an invitation for another address', async () => {
    const { request } = await createInvitee();
    const otherUser = await createUser(server);
    expect(await otherUser.callForError(route, request)).toMatchObject({ code: 'invitation_wrong_address' });
  });

  it('reports an unknown token', async () => {
    const user = await createUser(server);
    expect(await user.callForError(route, { params: { token: 'unknown' } })).toMatchObject({
      code: 'not_found',
    });
  });
});

describe("a user's received invitations", () => {
  it('include a pending invitation', async () => {
    const { invitation, invitee } = await createInvitee();
    expect(await invitee.call(joinRoutes.list)).toMatchObject([
      { token: invitation.token, businessName: 'やまだ軽運送' },
    ]);
  });

  it('exclude an expired invitation', async () => {
    const { invitation, invitee } = await createInvitee();
    server.setTime(invitation.expiresAt);
    expect(await invitee.call(joinRoutes.list)).toEqual([]);
  });

  it('exclude invitations for other addresses', async () => {
    await createInvitee();
    expect(await (await createUser(server)).call(joinRoutes.list)).toEqual([]);
  });
});

it('previews only the business name and the expiry without a session', async () => {
  const { invitation, request } = await createInvitee();
  expect(await server.guest.call(joinRoutes.preview, request)).toEqual({
    businessName: 'やまだ軽運送',
    expiresAt: invitation.expiresAt,
  });
});

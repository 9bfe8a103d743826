import { getEffectivePlan, PLAN_TABLE } from '@hakobicho/domain/plans';
import { getInvitationStatus } from '@hakobicho/domain/team/invitations';
import type { Services, UserContext } from '../../core/context';
import { AppError, requireFound } from '../../core/errors';
import { type Scope, withBusinessLock } from '../../database/scope';
import { getBusiness } from '../../repositories/businesses';
import {
  findInvitationByToken,
  invitationRepository,
  listPendingInvitationsByEmail,
  type ReceivedInvitationRow,
} from '../../repositories/invitations';
import { addMember, listMembers } from '../../repositories/memberships';
import { notifyAdmins } from '../notifications/notify';
import { countActiveDrivers } from './seats';

export function listReceivedInvitations({ db, now, user }: UserContext): Promise<ReceivedInvitationRow[]> {
  return listPendingInvitationsByEmail(db, user.email, now().toISOString());
}

/** Throws the reason why `token` cannot be accepted by anyone. */
export async function getPendingInvitation(
  { db, now }: Services,
  token: string,
): Promise<ReceivedInvitationRow> {
  const invitation = requireFound(await findInvitationByToken(db, token));
  const status = getInvitationStatus(invitation, now());
  if (status === 'accepted')
    throw new AppError('invitation_used', 'The invitation has already been accepted');
  if (status === 'expired')
    throw new AppError('invitation_expired', `The invitation expired at ${invitation.expiresAt}`);
  if (invitation.deletedAt) throw new AppError('invitation_revoked', 'The invitation has been revoked');
  return invitation;
}

export async function getReceivedInvitation(
  context: UserContext,
  token: string,
): Promise<ReceivedInvitationRow> {
  const invitation = await getPendingInvitation(context, token);
  if (invitation.email !== context.user.email)
    throw new AppError('invitation_wrong_address', "The invitation's email differs from the caller's email");
  return invitation;
}

/** The plan may have lapsed or been downgraded since the invitation took its seat. */
async function assertSeatAvailable(scope: Scope, now: Date): Promise<void> {
  const { driverSeats } = PLAN_TABLE[getEffectivePlan(await getBusiness(scope), now)];
  if (countActiveDrivers(await listMembers(scope)) >= driverSeats)
    throw new AppError('seats_full', 'The business has no free driver seat');
}

export async function acceptInvitation(
  userContext: UserContext,
  token: string,
): Promise<ReceivedInvitationRow> {
  const { businessId } = await getReceivedInvitation(userContext, token);
  return withBusinessLock({ ...userContext, businessId }, async (context) => {
    // Read again under the lock: a parallel request may have accepted or revoked it.
    const invitation = await getReceivedInvitation(context, token);
    const { id: userId, displayName } = context.user;
    await assertSeatAvailable(context, context.now());
    await addMember(context, { userId, role: 'driver' });
    await invitationRepository.update(context, invitation.id, { acceptedAt: context.now().toISOString() });
    await notifyAdmins(context, {
      type: 'driver_joined',
      title: { ja: 'ドライバーが参加しました', en: 'A driver has joined' },
      body: {
        ja: `${displayName}さんが招待を承諾しました。`,
        en: `${displayName} accepted your invitation.`,
      },
      targetRoute: 'DriverDetail',
      targetId: userId,
    });
    return invitation;
  });
}

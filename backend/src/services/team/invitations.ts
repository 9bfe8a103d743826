import { randomUUID } from 'node:crypto';
import type { Page, PageQuery } from '@hakobicho/domain/contract/records';
import type { Invitation, InvitationInput } from '@hakobicho/domain/contract/team/invitations';
import { getInvitationExpiry, getInvitationStatus } from '@hakobicho/domain/team/invitations';
import type { BusinessContext } from '../../core/context';
import { AppError, createFieldError, requireFound } from '../../core/errors';
import { generateToken } from '../../core/secrets';
import { withBusinessLock } from '../../database/scope';
import {
  invitationRepository,
  type InvitationRow,
  listUnacceptedInvitations,
} from '../../repositories/invitations';
import { mailInvitation, mailInvitations } from './invitationMail';
import { checkInvitees, createSeatLimitError } from './seats';

type NewInvitation = InvitationInput & { id?: string };

function toInvitation({ now }: BusinessContext, row: InvitationRow): Invitation {
  return { ...row, status: getInvitationStatus(row, now()) };
}

async function assertInvitable(context: BusinessContext, emails: string[]): Promise<void> {
  const problem = (await checkInvitees(context, emails)).find(Boolean);
  if (problem === 'invitee_has_no_seat') throw createSeatLimitError(context.plan);
  if (problem) throw createFieldError('email', problem);
}

function assertNotAccepted({ id, acceptedAt }: InvitationRow): void {
  if (acceptedAt) throw new AppError('invitation_used', `Invitation ${id} has already been accepted`);
}

/**
 * Stores one invitation per invitee, or none if `checkInvitees` reports a problem. Joins an open
 * `withBusinessLock`. Pass the result to `mailInvitations` after the commit.
 */
export function createInvitations(
  outerContext: BusinessContext,
  invitees: NewInvitation[],
): Promise<InvitationRow[]> {
  return withBusinessLock(outerContext, async (context) => {
    const emails = invitees.map(({ email }) => email);
    await assertInvitable(context, emails);
    const superseded = (await listUnacceptedInvitations(context)).filter(({ email }) =>
      emails.includes(email),
    );
    for (const { id } of superseded) await invitationRepository.softDelete(context, id, context.now());

    const expiresAt = getInvitationExpiry(context.now());
    const rows: InvitationRow[] = [];
    for (const invitee of invitees)
      rows.push(
        await invitationRepository.insert(context, { ...invitee, token: generateToken(), expiresAt }),
      );
    return rows;
  });
}

export async function inviteDriver(context: BusinessContext, input: NewInvitation): Promise<Invitation> {
  const { id = randomUUID() } = input;
  const created = await withBusinessLock(context, async (lockedContext) => {
    const isRetry = (await invitationRepository.find(lockedContext, id)) !== undefined;
    return isRetry ? [] : createInvitations(lockedContext, [{ ...input, id }]);
  });
  await mailInvitations(context, created);
  return toInvitation(context, requireFound(await invitationRepository.find(context, id)));
}

export async function listInvitations(context: BusinessContext, query: PageQuery): Promise<Page<Invitation>> {
  const { items, nextCursor } = await invitationRepository.list(context, { ...query, isAccepted: false });
  return { items: items.map((row) => toInvitation(context, row)), nextCursor };
}

function renewInvitation(outerContext: BusinessContext, id: string): Promise<InvitationRow> {
  return withBusinessLock(outerContext, async (context) => {
    const invitation = await invitationRepository.get(context, id);
    assertNotAccepted(invitation);
    // An expired invitation has released its seat and needs a new one.
    if (getInvitationStatus(invitation, context.now()) === 'expired')
      await assertInvitable(context, [invitation.email]);
    return invitationRepository.update(context, id, { expiresAt: getInvitationExpiry(context.now()) });
  });
}

export async function resendInvitation(context: BusinessContext, id: string): Promise<Invitation> {
  return toInvitation(context, await mailInvitation(context, await renewInvitation(context, id)));
}

export function revokeInvitation(outerContext: BusinessContext, id: string): Promise<void> {
  return withBusinessLock(outerContext, async (context) => {
    const invitation = requireFound(await invitationRepository.find(context, id));
    assertNotAccepted(invitation);
    if (!invitation.deletedAt) await invitationRepository.softDelete(context, id, context.now());
  });
}

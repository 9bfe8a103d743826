import type { Seats } from '@hakobicho/domain/contract/team/drivers';
import { type Plan, PLAN_TABLE, PLANS } from '@hakobicho/domain/plans';
import { getInvitationStatus } from '@hakobicho/domain/team/invitations';
import type { BusinessContext } from '../../core/context';
import { AppError } from '../../core/errors';
import { listUnacceptedInvitations } from '../../repositories/invitations';
import { listMembers, type MemberRow } from '../../repositories/memberships';

/** Why an address cannot be invited. Each is also a field problem that the app can translate. */
type InviteeProblem = 'invitee_is_member' | 'invitee_is_invited' | 'invitee_has_no_seat';

interface Roster {
  members: MemberRow[];
  invitedEmails: string[];
  seats: Seats;
}

export const countActiveDrivers = (members: MemberRow[]): number =>
  members.filter(({ role, status }) => role === 'driver' && status === 'active').length;

export async function getRoster(context: BusinessContext): Promise<Roster> {
  const members = await listMembers(context);
  const invitedEmails = (await listUnacceptedInvitations(context))
    .filter((invitation) => getInvitationStatus(invitation, context.now()) === 'pending')
    .map(({ email }) => email);
  const used = countActiveDrivers(members) + invitedEmails.length;
  return { members, invitedEmails, seats: { used, limit: PLAN_TABLE[context.plan].driverSeats } };
}

/** Returns a problem or null for each of the normalized `emails`. Earlier addresses take seats first. */
export async function checkInvitees(
  context: BusinessContext,
  emails: string[],
): Promise<(InviteeProblem | null)[]> {
  const { members, invitedEmails, seats } = await getRoster(context);
  const memberEmails = new Set(members.filter(({ status }) => status === 'active').map(({ email }) => email));
  const seatedEmails = new Set(invitedEmails);
  let freeSeatCount = seats.limit - seats.used;
  return emails.map((email) => {
    if (memberEmails.has(email)) return 'invitee_is_member';
    if (seatedEmails.has(email)) return 'invitee_is_invited';
    if (freeSeatCount <= 0) return 'invitee_has_no_seat';
    seatedEmails.add(email);
    freeSeatCount -= 1;
    return null;
  });
}

/** A plan gate if an upgrade would add seats, and otherwise a conflict. */
export function createSeatLimitError(plan: Plan): AppError {
  const { driverSeats } = PLAN_TABLE[plan];
  const message = `All ${driverSeats} driver seats of the ${plan} plan are in use`;
  const canUpgrade = PLANS.some((other) => PLAN_TABLE[other].driverSeats > driverSeats);
  if (!canUpgrade) return new AppError('seats_full', message);
  return new AppError('plan_required', message, { details: [{ field: 'feature', problem: 'drivers' }] });
}

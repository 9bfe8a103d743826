import { type Invitation, INVITATION_VALID_DAYS } from '../contract/team/invitations';
import { addMilliseconds, DAY_MS, type Instant } from '../dates';

export const getInvitationExpiry = (now: Date): Instant =>
  addMilliseconds(now, INVITATION_VALID_DAYS * DAY_MS);

export function getInvitationStatus(
  { acceptedAt, expiresAt }: { acceptedAt: Instant | null; expiresAt: Instant },
  now: Date,
): Invitation['status'] {
  if (acceptedAt !== null) return 'accepted';
  return expiresAt <= now.toISOString() ? 'expired' : 'pending';
}

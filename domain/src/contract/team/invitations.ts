import { z } from 'zod';
import { email, optionalText } from '../fields';
import { pageQuery, pageSchema, withOptionalId } from '../records';
import { BUSINESS_PATH, noReply } from '../route';

export const INVITATION_VALID_DAYS = 7;
const INVITATION_STATUSES = ['pending', 'accepted', 'expired'] as const;

export const invitationInput = z.object({
  email,
  /** Labels the invitation until the driver joins under their own name. */
  name: optionalText(50),
});
export type InvitationInput = z.output<typeof invitationInput>;

const invitation = z.object({
  id: z.string(),
  email: z.string(),
  name: z.string(),
  status: z.enum(INVITATION_STATUSES),
  expiresAt: z.string(),
  /** Null until the mail server has accepted the mail. */
  mailedAt: z.string().nullable(),
});
export type Invitation = z.output<typeof invitation>;

const invitationPreview = z.object({ businessName: z.string(), expiresAt: z.string() });
export type InvitationPreview = z.output<typeof invitationPreview>;

const receivedInvitation = invitationPreview.extend({ token: z.string(), businessId: z.string() });
export type ReceivedInvitation = z.output<typeof receivedInvitation>;

const LIST_PATH = `${BUSINESS_PATH}/invitations`;

export const invitationRoutes = {
  /** Pending and expired invitations. An accepted one is listed as a driver instead. */
  list: { method: 'GET', path: LIST_PATH, access: 'admin', query: pageQuery, reply: pageSchema(invitation) },
  /** Succeeds even when the mail fails; `mailedAt` is then null. */
  create: {
    method: 'POST',
    path: LIST_PATH,
    access: 'admin',
    feature: 'drivers',
    body: withOptionalId(invitationInput),
    reply: invitation,
  },
  /** Mails the same link again and restarts its validity period. */
  resend: {
    method: 'POST',
    path: `${LIST_PATH}/:id/resend`,
    access: 'admin',
    feature: 'drivers',
    reply: invitation,
  },
  revoke: { method: 'DELETE', path: `${LIST_PATH}/:id`, access: 'admin', reply: noReply },
} as const;

export const joinRoutes = {
  /** The pending invitations addressed to the caller. */
  list: { method: 'GET', path: '/invitations', access: 'user', reply: z.array(receivedInvitation) },
  /** For someone who has the link but no session yet. Fails with the reason when the link is unusable. */
  preview: {
    method: 'GET',
    path: '/invitations/:token/preview',
    access: 'public',
    reply: invitationPreview,
  },
  /** Fails with the reason when the caller cannot accept the invitation. */
  get: { method: 'GET', path: '/invitations/:token', access: 'user', reply: receivedInvitation },
  accept: { method: 'POST', path: '/invitations/:token/accept', access: 'user', reply: receivedInvitation },
} as const;

import { randomUUID } from 'node:crypto';
import { type Invitation, invitationRoutes } from '@hakobicho/domain/contract/team/invitations';
import type { Actor } from './actors';
import type { TemporaryServer } from './temporaryServer';

/** The invitation link in the latest mail to `email` that has one. */
export function getMailedJoinLink({ mail }: TemporaryServer, email: string): { link: URL; token: string } {
  const matches = mail.listMails(email).map(({ text }) => text?.match(/^\S+\/join\/(\S+)$/m));
  const [link, token] = matches.findLast(Boolean) ?? [];
  if (!link || !token) throw new Error(`No mail to ${email} contains an invitation link`);
  return { link: new URL(link), token };
}

/** Invites `email` through the API, and reads the link from the mail. */
export async function sendInvitation(
  server: TemporaryServer,
  owner: Actor,
  email = `${randomUUID()}@example.com`,
): Promise<Invitation & { link: URL; token: string }> {
  const invitation = await owner.call(invitationRoutes.create, { body: { email } });
  return { ...invitation, ...getMailedJoinLink(server, invitation.email) };
}

import { formatJapaneseDay, getJstDay, getJstTime, type Instant } from '@hakobicho/domain/dates';
import type { BusinessContext } from '../../core/context';
import { AppError } from '../../core/errors';
import { getBusiness } from '../../repositories/businesses';
import { invitationRepository, type InvitationRow } from '../../repositories/invitations';
import { sendExternalMail } from '../externalMail';

export const formatExpiry = (expiresAt: Instant): string =>
  `${formatJapaneseDay(getJstDay(expiresAt))} ${getJstTime(expiresAt)}`;

/** Call outside a transaction. The mail is bilingual because the invitee's language is unknown. */
export async function mailInvitation(
  context: BusinessContext,
  { id, email, name, token, expiresAt }: InvitationRow,
): Promise<InvitationRow> {
  const business = await getBusiness(context);
  const paragraphs = [
    name && `${name} 様`,
    `${business.name}の${context.user.displayName}さんから、ドライバーとして「はこび帳」に招待されました。\n点呼・点検・シフト・稼働をスマートフォンで記録し、確認できます。`,
    `スマートフォンで次のリンクを開いて参加してください。\n${context.settings.PUBLIC_URL}/join/${token}`,
    `有効期限: ${formatExpiry(expiresAt)}\nこのメールが届いたアドレス（${email}）でログインまたは新規登録してください。\nお心当たりがない場合は、このメールを破棄してください。`,
    `${business.name} invites you to Hakobicho as a driver. Open the link above on your phone, then sign in or register with this address.`,
  ];
  await sendExternalMail(context, {
    to: email,
    subject: `【はこび帳】${business.name}からドライバーの招待が届いています`,
    text: paragraphs.filter(Boolean).join('\n\n'),
  });
  return invitationRepository.update(context, id, { mailedAt: context.now().toISOString() });
}

/** Call after the commit. An invitation whose mail fails keeps `mailedAt` null and can be resent. */
export function mailInvitations(
  context: BusinessContext,
  invitations: InvitationRow[],
): Promise<InvitationRow[]> {
  return Promise.all(
    invitations.map((invitation) =>
      mailInvitation(context, invitation).catch((error: unknown) => {
        if (!(error instanceof AppError)) throw error;
        context.log.warn({ error }, 'An invitation mail was not sent');
        return invitation;
      }),
    ),
  );
}

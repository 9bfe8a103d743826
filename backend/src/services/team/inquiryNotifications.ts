import type { Inquiry } from '@hakobicho/domain/contract/team/inquiries';
import type { BusinessContext } from '../../core/context';
import { notifyAdmins, notifyUsers } from '../notifications/notify';

function buildTarget({ id, subject }: Inquiry) {
  return { body: { ja: subject, en: subject }, targetRoute: 'InquiryDetail', targetId: id } as const;
}

/** Notifies the other side of the inquiry's last message. */
export async function notifyInquiryMessage(context: BusinessContext, inquiry: Inquiry): Promise<void> {
  const { id: senderId, displayName } = context.user;
  if (senderId === inquiry.driverUserId) {
    await notifyAdmins(context, {
      ...buildTarget(inquiry),
      type: 'inquiry_received',
      title: { ja: `${displayName}さんから問い合わせが届きました`, en: `${displayName} sent an inquiry` },
    });
  } else {
    await notifyUsers(context, [inquiry.driverUserId], {
      ...buildTarget(inquiry),
      type: 'inquiry_replied',
      title: { ja: '問い合わせに返信がありました', en: 'Your inquiry has a reply' },
    });
  }
}

export async function notifyInquiryClosed(context: BusinessContext, inquiry: Inquiry): Promise<void> {
  await notifyUsers(context, [inquiry.driverUserId], {
    ...buildTarget(inquiry),
    type: 'inquiry_closed',
    title: { ja: '問い合わせが対応済みになりました', en: 'Your inquiry was closed' },
  });
}

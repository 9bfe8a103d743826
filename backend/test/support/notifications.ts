import { notificationRoutes } from '@hakobicho/domain/contract/notifications/notifications';

export function buildNotification(fields = {}) {
  return {
    type: 'invoice_test',
    title: { ja: '請求書をご確認ください', en: 'Check an invoice' },
    body: { ja: '入金がまだありません。', en: 'It is unpaid.' },
    targetRoute: 'InvoiceDetail',
    ...fields,
  };
}

/** Newest first. */
export async function listNotifications(actor) {
  return (await actor.call(notificationRoutes.list)).items;
}

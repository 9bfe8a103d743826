import type { BusinessInput } from '../contract/businesses';
import type { Invoice } from '../contract/invoices';
import { formatJapaneseDay } from '../dates';
import { formatYen } from '../money';
import { formatAddressee } from './honorific';

/** The covering letter, which the user may reword before sending. */
export function buildInvoiceMail(invoice: Invoice, issuer: BusinessInput): { subject: string; text: string } {
  const lines = [
    formatAddressee(invoice.clientName, invoice.honorific),
    '',
    `いつもお世話になっております。${issuer.name}です。`,
    '請求書を添付にてお送りいたします。ご査収のほどよろしくお願い申し上げます。',
    '',
    `請求書番号: ${invoice.number}`,
    `ご請求金額: ${formatYen(invoice.total)}（税込）`,
    `お支払期限: ${formatJapaneseDay(invoice.dueDate)}`,
    '',
    ...[issuer.name, issuer.address, issuer.phone].filter(Boolean),
  ];
  return { subject: `請求書（${invoice.number}）送付のご案内｜${issuer.name}`, text: lines.join('\n') };
}

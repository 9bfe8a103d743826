import type { BusinessInput } from '../contract/businesses';
import type { Invoice, Payment } from '../contract/invoices';
import { formatJapaneseDay, formatPeriod } from '../dates';
import type { Block, PrintedDocument } from '../documents/blocks';
import { formatYen } from '../money';
import { buildIssuerBlocks, buildRateTable, buildTwoColumns } from './documentParts';
import { formatAddressee, type Honorific } from './honorific';
import { calculateTotals } from './totals';

interface PaymentReceipt {
  invoice: Invoice;
  payment: Payment;
  issuer: BusinessInput;
  honorific: Honorific;
  isReissue: boolean;
}

export function buildPaymentReceiptDocument(receipt: PaymentReceipt): PrintedDocument {
  const { invoice, payment, issuer, honorific, isReissue } = receipt;
  const number = `${invoice.number}-${invoice.payments.findIndex(({ id }) => id === payment.id) + 1}`;
  const workDays = invoice.lines.flatMap((line) => [line.workFrom, line.workTo]).sort();
  const workPeriod = { from: workDays[0] ?? invoice.issueDate, to: workDays.at(-1) ?? invoice.issueDate };
  // Tax is rounded once for each invoice, so any other amount points to the invoice instead of rounding again.
  const breakdown: Block =
    payment.amount === invoice.total
      ? buildTwoColumns([buildRateTable(calculateTotals(invoice), true)], [])
      : {
          type: 'text',
          text: `ご請求金額 ${formatYen(invoice.total)} に対するご入金です。税率ごとの内訳は請求書 ${invoice.number} をご覧ください。`,
        };
  return {
    title: `領収書 ${number}`,
    blocks: [
      { type: 'title', text: isReissue ? '領収書（再発行）' : '領収書' },
      buildTwoColumns(
        [
          { type: 'text', text: formatAddressee(invoice.clientName, honorific), size: 'large', bold: true },
          { type: 'amount', label: '領収金額（税込）', value: formatYen(payment.amount) },
          {
            type: 'text',
            text: `但し、請求書 ${invoice.number} の代金として\n上記の金額を正に領収いたしました。`,
          },
        ],
        [
          {
            type: 'pairs',
            rows: [
              ['領収書番号', number],
              ['領収日', formatJapaneseDay(payment.date)],
              ['取引年月日', formatPeriod(workPeriod)],
            ],
          },
          ...buildIssuerBlocks(issuer),
        ],
      ),
      { type: 'heading', text: '内訳' },
      breakdown,
    ],
  };
}

import type { BusinessInput } from '../contract/businesses';
import type { Invoice } from '../contract/invoices';
import { formatJapaneseDay } from '../dates';
import type { PrintedDocument } from '../documents/blocks';
import { formatYen } from '../money';
import {
  buildIssuerBlocks,
  buildLineTable,
  buildRateTable,
  buildReducedRateLegend,
  buildTwoColumns,
  buildTextSection,
} from './documentParts';
import { formatAddressee } from './honorific';
import { calculateTotals } from './totals';

export function buildInvoiceDocument(
  invoice: Omit<Invoice, 'payments'> & { number: string },
  issuer: BusinessInput,
  clientAddress: string,
): PrintedDocument {
  const { lines, taxIncluded } = invoice;
  // The client of an unregistered issuer needs tax-inclusive totals by rate for its partial credit.
  const showsGrossByRate = taxIncluded || !issuer.invoiceRegNo;
  return {
    title: `請求書 ${invoice.number}`,
    blocks: [
      { type: 'title', text: '請求書' },
      buildTwoColumns(
        [
          {
            type: 'text',
            text: formatAddressee(invoice.clientName, invoice.honorific),
            size: 'large',
            bold: true,
          },
          { type: 'text', text: clientAddress },
          { type: 'text', text: '下記のとおりご請求申し上げます。' },
          { type: 'amount', label: 'ご請求金額（税込）', value: formatYen(invoice.total) },
        ],
        [
          {
            type: 'pairs',
            rows: [
              ['請求書番号', invoice.number],
              ['発行日', formatJapaneseDay(invoice.issueDate)],
              ['お支払期限', formatJapaneseDay(invoice.dueDate)],
            ],
          },
          ...buildIssuerBlocks(issuer),
        ],
      ),
      buildLineTable(lines, taxIncluded),
      buildTwoColumns(
        [...buildReducedRateLegend(lines), ...buildTextSection('お振込先', issuer.bankInfo)],
        [buildRateTable(calculateTotals(invoice), showsGrossByRate)],
      ),
      ...buildTextSection('備考', invoice.notes),
    ],
  };
}

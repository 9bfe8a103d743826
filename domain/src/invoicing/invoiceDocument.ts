import type { BusinessInput } from '../contract/businesses';
import type { Invoice, InvoiceLine } from '../contract/invoices';
import { formatJapaneseDay, formatPeriod } from '../dates';
import type { Block, PrintedDocument } from '../documents/blocks';
import { formatNumber, formatYen, REDUCED_RATE, UNTAXED } from '../money';
import { buildIssuerBlocks, buildRateTable, buildTwoColumns, buildTextSection } from './documentParts';
import { formatAddressee } from './honorific';
import { calculateLineAmount, calculateTotals } from './totals';

function buildLineTable(lines: InvoiceLine[], taxIncluded: boolean): Block {
  const basis = taxIncluded ? '税込' : '税抜';
  return {
    type: 'table',
    columns: [
      { label: '取引年月日', width: 21 },
      { label: '内容', width: 35 },
      { label: '数量', width: 9, align: 'right' },
      { label: `単価（${basis}）`, width: 14, align: 'right' },
      { label: '税率', width: 9, align: 'center' },
      { label: `金額（${basis}）`, width: 15, align: 'right' },
    ],
    rows: lines.map((line) => [
      formatPeriod({ from: line.workFrom, to: line.workTo }),
      line.taxRate === REDUCED_RATE ? `${line.description} ※` : line.description,
      formatNumber(line.qty),
      formatNumber(line.unitPrice),
      line.taxRate === UNTAXED ? '対象外' : `${line.taxRate}%`,
      formatNumber(calculateLineAmount(line)),
    ]),
  };
}

export function buildInvoiceDocument(
  invoice: Omit<Invoice, 'payments'> & { number: string },
  issuer: BusinessInput,
  clientAddress: string,
): PrintedDocument {
  const { lines, taxIncluded } = invoice;
  const legend: Block[] = lines.some((line) => line.taxRate === REDUCED_RATE)
    ? [{ type: 'text', text: '※は軽減税率対象です。', size: 'small' }]
    : [];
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
        [...legend, ...buildTextSection('お振込先', issuer.bankInfo)],
        [buildRateTable(calculateTotals(invoice), showsGrossByRate)],
      ),
      ...buildTextSection('備考', invoice.notes),
    ],
  };
}

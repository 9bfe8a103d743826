import type { BusinessInput } from '../contract/businesses';
import type { InvoiceLine } from '../contract/invoices';
import { formatPeriod } from '../dates';
import type { Block, Cell } from '../documents/blocks';
import { formatNumber, formatYen, REDUCED_RATE, type TaxRate, UNTAXED } from '../money';
import { calculateLineAmount, type Totals } from './totals';

export function buildIssuerBlocks({ name, address, phone, invoiceRegNo }: BusinessInput): Block[] {
  const details = [address, phone && `TEL ${phone}`, invoiceRegNo && `登録番号 ${invoiceRegNo}`];
  return [
    { type: 'text', text: name, bold: true },
    { type: 'text', text: details.filter(Boolean).join('\n') },
  ];
}

export const formatTaxRate = (rate: TaxRate): string => (rate === UNTAXED ? '対象外' : `${rate}%`);

export function buildLineTable(lines: InvoiceLine[], taxIncluded: boolean): Block {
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
      formatTaxRate(line.taxRate),
      formatNumber(calculateLineAmount(line)),
    ]),
  };
}

export function buildReducedRateLegend(lines: InvoiceLine[]): Block[] {
  if (!lines.some((line) => line.taxRate === REDUCED_RATE)) return [];
  return [{ type: 'text', text: '※は軽減税率対象です。', size: 'small' }];
}

/** The total and the tax for each rate, which a qualified invoice must show. */
export function buildRateTable(
  { rates, total }: Totals,
  taxIncluded: boolean,
  untaxedLabel = '立替金（消費税対象外）',
): Block {
  const rows = rates.flatMap(({ rate, net, tax, gross }): Cell[][] => {
    if (rate === UNTAXED) return [[untaxedLabel, formatYen(gross)]];
    return [
      [`${rate}%対象（${taxIncluded ? '税込' : '税抜'}）`, formatYen(taxIncluded ? gross : net)],
      [`${taxIncluded ? 'うち' : ''}消費税（${rate}%）`, formatYen(tax)],
    ];
  });
  return {
    type: 'table',
    columns: [
      { label: '', width: 3 },
      { label: '', width: 2, align: 'right' },
    ],
    rows: [...rows, ['合計', formatYen(total)].map((text) => ({ text, bold: true, tone: 'shaded' }))],
  };
}

/** A heading with its text, or nothing when there is no text. */
export function buildTextSection(heading: string, text: string): Block[] {
  if (!text) return [];
  return [
    { type: 'heading', text: heading },
    { type: 'text', text },
  ];
}

export function buildTwoColumns(left: Block[], right: Block[]): Block {
  return {
    type: 'columns',
    columns: [
      { width: 5, blocks: left },
      { width: 4, blocks: right },
    ],
  };
}

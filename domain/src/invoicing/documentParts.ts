import type { BusinessInput } from '../contract/businesses';
import type { Block, Cell } from '../documents/blocks';
import { formatYen, UNTAXED } from '../money';
import type { Totals } from './totals';

export function buildIssuerBlocks({ name, address, phone, invoiceRegNo }: BusinessInput): Block[] {
  const details = [address, phone && `TEL ${phone}`, invoiceRegNo && `登録番号 ${invoiceRegNo}`];
  return [
    { type: 'text', text: name, bold: true },
    { type: 'text', text: details.filter(Boolean).join('\n') },
  ];
}

/** The total and the tax for each rate, which a qualified invoice must show. */
export function buildRateTable({ rates, total }: Totals, taxIncluded: boolean): Block {
  const rows = rates.flatMap(({ rate, net, tax, gross }): Cell[][] => {
    if (rate === UNTAXED) return [['立替金（消費税対象外）', formatYen(gross)]];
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

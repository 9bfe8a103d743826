import type { Block, Cell, Column } from '../../documents/blocks';
import { formatNumber } from '../../money';
import type { FormLine, FormSection } from './form';

/** Tax forms leave 0 blank and mark a negative amount with △. */
export function formatFormAmount(amount: number): string {
  if (amount === 0) return '';
  return amount < 0 ? `△${formatNumber(-amount)}` : formatNumber(amount);
}

function buildAmountCell({ amount, isTotal }: FormLine): Cell {
  return isTotal ? { text: formatFormAmount(amount) || '0', bold: true } : formatFormAmount(amount);
}

/** Label, box number and amount, as on the official forms. */
export function buildBoxTable(sections: FormSection[]): Block {
  return {
    type: 'table',
    dense: true,
    columns: [
      { label: '', width: 61 },
      { label: '', width: 13, align: 'center' },
      { label: '', width: 26, align: 'right' },
    ],
    rows: sections.flatMap(({ title, lines }): Cell[][] => [
      [{ text: title, bold: true, span: 3, tone: 'shaded' }],
      ...lines.map((line) => [{ text: line.label, bold: line.isTotal }, line.box, buildAmountCell(line)]),
    ]),
  };
}

export function buildSideBySide(left: Block[], right: Block[]): Block {
  return { type: 'columns', columns: [left, right].map((blocks) => ({ width: 1, blocks })) };
}

export function buildRateSchedule({ title, lines }: FormSection): Block[] {
  const amountColumns = ['税率6.24％適用分 A', '税率7.8％適用分 B', '合計 C'].map((label): Column => ({
    label,
    width: 16,
    align: 'right',
  }));
  const rows = lines.map((line) => [
    line.label,
    line.box,
    formatFormAmount(line.amountByRate?.[8] ?? 0),
    formatFormAmount(line.amountByRate?.[10] ?? 0),
    buildAmountCell(line),
  ]);
  const columns: Column[] = [
    { label: '区分', width: 46 },
    { label: '欄', width: 6, align: 'center' },
    ...amountColumns,
  ];
  return [
    { type: 'heading', text: title },
    { type: 'table', dense: true, columns, rows },
  ];
}

/** `columnWidths` is keyed by column label. A number is printed as an amount, and no rows print nothing. */
export function buildDetailTable(
  title: string,
  columnWidths: Record<string, number>,
  rows: (string | number)[][],
): Block[] {
  if (rows.length === 0) return [];
  const columns = Object.entries(columnWidths).map(([label, width], index): Column => ({
    label,
    width,
    align: rows.some((row) => typeof row[index] === 'number') ? 'right' : 'left',
  }));
  const cells = rows.map((row) =>
    row.map((value) => (typeof value === 'number' ? formatFormAmount(value) : value)),
  );
  return [
    { type: 'heading', text: title },
    { type: 'table', dense: true, columns, rows: cells },
  ];
}

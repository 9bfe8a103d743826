import type { ImportLayout } from '@hakobicho/domain/contract/imports/imports';
import type { Option } from '../../components/Chips';
import { t } from '../../i18n/messages/imports';

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const EXAMPLE_COUNT = 2;

const getColumnLetter = (column: number): string =>
  LETTERS.charAt(Math.floor(column / LETTERS.length) - 1) + LETTERS.charAt(column % LETTERS.length);

export function getColumnOptions({ firstRows, headerRow }: ImportLayout): Option<number>[] {
  const headers = firstRows.find(({ rowNumber }) => rowNumber === headerRow)?.cells ?? [];
  const columnCount = Math.max(...firstRows.map(({ cells }) => cells.length));
  return Array.from({ length: columnCount }, (_, column) => ({
    value: column,
    label: [t('column', { letter: getColumnLetter(column) }), headers[column]].filter(Boolean).join(': '),
  }));
}

export function formatExamples(
  { firstRows, headerRow }: ImportLayout,
  column: number | null | undefined,
): string | undefined {
  if (typeof column !== 'number') return undefined;
  const cells = firstRows.filter(({ rowNumber }) => rowNumber > headerRow).map((row) => row.cells[column]);
  const values = [...new Set(cells.filter(Boolean))].slice(0, EXAMPLE_COUNT).join('・');
  return values ? t('example', { values }) : undefined;
}

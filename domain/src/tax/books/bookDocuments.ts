import { splitIntoChunks } from '../../collections';
import { formatSlashedDay } from '../../dates';
import type { Block, Cell, Column, PrintedDocument } from '../../documents/blocks';
import { formatNumber, sumAmounts, sumBy } from '../../money';
import { formatReiwaYear } from '../years';
import type { AccountLedger } from './generalLedger';
import type { JournalRow } from './journalRows';

/** Bounds the memory of one rendering, and lets workers render a long journal in parallel. */
const JOURNAL_ROWS_PER_VOLUME = 5000;
const LINES_PER_TABLE_ROW = 10;
/** Full-width characters that fit on one line of a dense table, per 100 units of column width. */
const CHARACTERS_PER_PAGE_WIDTH = 67;

interface BookHeader {
  year: number;
  businessName: string;
}

/**
 * Layout time grows with the cell count, so each table row holds several lines. The description, which is
 * the last cell, is wrapped here so that the columns stay aligned.
 */
function buildBookTable(columns: Column[], rows: string[][], totalRow: string[]): Block {
  const lineLength = Math.floor(((columns.at(-1)?.width ?? 100) * CHARACTERS_PER_PAGE_WIDTH) / 100);
  const lines = rows.flatMap((row) => {
    const description = row.at(-1) ?? '';
    if (description.length <= lineLength) return [row];
    return splitIntoChunks([...description], lineLength).map((characters, index) => [
      ...row.slice(0, -1).map((cell) => (index === 0 ? cell : '')),
      characters.join(''),
    ]);
  });
  // A no-break space gives an empty line its full height.
  const tableRows: Cell[][] = splitIntoChunks(lines, LINES_PER_TABLE_ROW).map((chunk) =>
    columns.map((_, columnIndex) => chunk.map((line) => line[columnIndex] || '\u00a0').join('\n')),
  );
  const totalCells = totalRow.map((text): Cell => ({ text, bold: true, tone: 'shaded' }));
  return { type: 'table', dense: true, columns, rows: [...tableRows, totalCells] };
}

function buildBookDocument(
  name: string,
  { year, businessName }: BookHeader,
  note: string,
  blocks: Block[],
): PrintedDocument {
  const title = `${formatReiwaYear(year)}分 ${name}`;
  return {
    title,
    blocks: [
      { type: 'title', text: title },
      { type: 'text', text: businessName, bold: true },
      { type: 'text', text: `${year}年1月1日〜12月31日（税込経理・単位：円）${note}`, size: 'small' },
      ...blocks,
    ],
  };
}

const formatMonthDay = (date: string): string => formatSlashedDay(date.slice(5));
const formatSideAmount = (amount: number): string => (amount === 0 ? '' : formatNumber(amount));

function buildJournalTable(rows: JournalRow[], totalRow: string[]): Block {
  return buildBookTable(
    [
      { label: '日付', width: 6 },
      { label: '借方', width: 11 },
      { label: '貸方', width: 11 },
      { label: '金額', width: 13, align: 'right' },
      { label: '摘要', width: 59 },
    ],
    rows.map(({ date, debit, credit, amount, description }) => [
      formatMonthDay(date),
      debit.account,
      credit.account,
      formatNumber(amount),
      description + formatTaxNote(debit.taxClass ?? credit.taxClass),
    ]),
    totalRow,
  );
}

/** Each volume ends with the running total from 1 January. An empty journal has one volume. */
export function buildJournalVolumes(header: BookHeader, rows: JournalRow[]): PrintedDocument[] {
  const volumes = rows.length === 0 ? [[]] : splitIntoChunks(rows, JOURNAL_ROWS_PER_VOLUME);
  return volumes.map((volumeRows, index) => {
    const volumeNumber = index + 1;
    const cumulativeRows = rows.slice(0, volumeNumber * JOURNAL_ROWS_PER_VOLUME);
    const table = buildJournalTable(volumeRows, [
      volumeNumber === volumes.length ? '合計' : '累計',
      '',
      '',
      formatNumber(sumAmounts(cumulativeRows)),
      `${formatNumber(cumulativeRows.length)}件`,
    ]);
    const name = volumes.length === 1 ? '仕訳帳' : `仕訳帳（第${volumeNumber}分冊）`;
    return buildBookDocument(name, header, '', [table]);
  });
}

/** The books must mark reduced-rate items and purchases under the transitional credit. */
function formatTaxNote(taxClass: JournalRow['debit']['taxClass']): string {
  const rateNote = taxClass?.rate === 8 ? '［軽減8%］' : '';
  const isTransitional = taxClass?.kind === 'purchase' && taxClass.creditPercent < 100;
  return isTransitional ? `${rateNote}［${taxClass.creditPercent}%控除対象］` : rateNote;
}

function buildAccountBlocks({ account, opening, lines }: AccountLedger): Block[] {
  const openingRows = opening === 0 ? [] : [['01/01', '', '', '', formatNumber(opening), '前年から繰越']];
  const rows = lines.map(({ date, counterAccount, debit, credit, balance, description }) => [
    formatMonthDay(date),
    counterAccount,
    formatSideAmount(debit),
    formatSideAmount(credit),
    formatNumber(balance),
    description,
  ]);
  const totals = [
    sumBy(lines, ({ debit }) => debit),
    sumBy(lines, ({ credit }) => credit),
    lines.at(-1)?.balance ?? opening,
  ];
  const columns: Column[] = [
    { label: '日付', width: 6 },
    { label: '相手科目', width: 11 },
    ...['借方', '貸方', '残高'].map((label): Column => ({ label, width: 12, align: 'right' })),
    { label: '摘要', width: 47 },
  ];
  return [
    { type: 'heading', text: account },
    buildBookTable(columns, [...openingRows, ...rows], ['合計', '', ...totals.map(formatNumber), '']),
  ];
}

export function buildGeneralLedgerDocument(header: BookHeader, ledgers: AccountLedger[]): PrintedDocument {
  const note = '同じ日・同じ相手科目の取引は合計で転記しています。明細は仕訳帳にあります。';
  return buildBookDocument('総勘定元帳', header, note, ledgers.flatMap(buildAccountBlocks));
}

import { formatSlashedDay } from '../../dates';
import { REDUCED_RATE } from '../../money';
import { FULL_CREDIT } from '../rules/purchaseCredit';
import type { TaxClass } from './journalEntry';
import type { JournalRow, JournalSide } from './journalRows';

type CsvRow = (string | number)[];

const YAYOI_SINGLE_ENTRY_FLAG = 2000;
const YAYOI_DESCRIPTION_LENGTH = 30;

/** The tax class under the name that 弥生 gives it in tax-inclusive books. */
function formatTaxClass(taxClass: TaxClass | undefined): string {
  if (!taxClass) return '対象外';
  const rate = taxClass.rate === REDUCED_RATE ? '軽減8%' : '10%';
  if (taxClass.kind !== 'purchase') return `課税売上込${rate}`;
  return `課対仕入込${rate}${taxClass.creditPercent === FULL_CREDIT ? '適格' : `区分${taxClass.creditPercent}%`}`;
}

export function buildJournalCsvRows(rows: JournalRow[]): CsvRow[] {
  return [
    [
      'No.',
      '日付',
      '借方勘定科目',
      '借方税区分',
      '借方金額',
      '貸方勘定科目',
      '貸方税区分',
      '貸方金額',
      '摘要',
      '決算整理',
    ],
    ...rows.map(({ number, date, debit, credit, amount, description, isClosing }) => [
      number,
      formatSlashedDay(date),
      ...[debit, credit].flatMap(({ account, taxClass }) => [account, formatTaxClass(taxClass), amount]),
      description,
      isClosing ? '決算' : '',
    ]),
  ];
}

/** 勘定科目, 補助科目, 部門, 税区分, 金額, 税金額. */
function buildYayoiSide({ account, taxClass }: JournalSide, amount: number): CsvRow {
  return [account, '', '', formatTaxClass(taxClass), amount, ''];
}

/** 番号, 期日, タイプ, 生成元, 仕訳メモ, 付箋1, 付箋2, 調整. */
const YAYOI_TRAILING_COLUMNS = ['', '', 0, '', '', '', '', 'no'];

/** 弥生インポート形式: 25 columns and no header. */
export function buildYayoiRows(rows: JournalRow[]): CsvRow[] {
  return rows.map(({ number, date, debit, credit, amount, description, isClosing }) => [
    YAYOI_SINGLE_ENTRY_FLAG,
    number,
    isClosing ? '本決' : '',
    formatSlashedDay(date),
    ...buildYayoiSide(debit, amount),
    ...buildYayoiSide(credit, amount),
    [...description].slice(0, YAYOI_DESCRIPTION_LENGTH).join(''),
    ...YAYOI_TRAILING_COLUMNS,
  ]);
}

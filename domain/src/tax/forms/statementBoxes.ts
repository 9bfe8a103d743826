import { sumAmounts } from '../../money';
import type { ExpenseAccount } from '../books/accounts';
import type { Balances } from '../books/books';
import type { TaxCalculation } from '../filing/calculation';
import { defineSection, type FormSection, type LineDefinition } from './form';

/** Accounts that neither statement prints, which go on its blank lines. */
const FREE_LINE_ACCOUNTS: ExpenseAccount[] = ['燃料費', 'リース料', '支払手数料'];

export function listFreeLines(balances: Balances): { account: ExpenseAccount; amount: number }[] {
  return FREE_LINE_ACCOUNTS.map((account) => ({ account, amount: balances[account] })).filter(
    ({ amount }) => amount !== 0,
  );
}

function defineExpenseLines(
  balances: Balances,
  rows: [box: string, label: string, tag?: string][],
): LineDefinition[] {
  return rows.map(([box, label, tag]) => [box, label, tag, tag ? balances[label as ExpenseAccount] : 0]);
}

function defineFreeLines(balances: Balances, boxes: string[]): LineDefinition[] {
  return listFreeLines(balances).map(({ account, amount }, index) => [
    boxes[index] ?? '',
    account,
    '',
    amount,
  ]);
}

/** 損益計算書 of 青色申告決算書: revenue, expenses and income. */
export function buildBlueStatementSections({
  books,
  profitAndLoss,
  incomeTax,
}: TaxCalculation): [FormSection, FormSection, FormSection] {
  const { closing } = books;
  return [
    defineSection('売上（収入）', [
      ['1', '売上（収入）金額（雑収入を含む）', 'AMF00100', profitAndLoss.revenue],
      ['2〜6', '売上原価'],
      ['7', '差引金額（1－6）', 'AMF00170', profitAndLoss.revenue, 'total'],
    ]),
    defineSection('経費', [
      ...defineExpenseLines(closing, [
        ['8', '租税公課', 'AMF00190'],
        ['9', '荷造運賃'],
        ['10', '水道光熱費'],
        ['11', '旅費交通費', 'AMF00220'],
        ['12', '通信費', 'AMF00230'],
        ['13', '広告宣伝費'],
        ['14', '接待交際費', 'AMF00250'],
        ['15', '損害保険料', 'AMF00260'],
        ['16', '修繕費', 'AMF00270'],
        ['17', '消耗品費', 'AMF00280'],
        ['18', '減価償却費', 'AMF00290'],
        ['19', '福利厚生費'],
        ['20', '給料賃金', 'AMF00310'],
        ['21', '外注工賃', 'AMF00320'],
        ['22', '利子割引料', 'AMF00330'],
        ['23', '地代家賃', 'AMF00340'],
        ['24', '貸倒金'],
      ]),
      ...defineFreeLines(closing, ['25', '26', '27']),
      ['31', '雑費', 'AMF00370', closing.雑費],
      ['32', '計', 'AMF00380', profitAndLoss.expenseTotal, 'total'],
    ]),
    defineSection('所得金額の計算', [
      ['33', '差引金額（7－32）', 'AMF00390', profitAndLoss.operatingProfit],
      ['34〜37', '各種引当金・準備金等 繰戻額等'],
      ['38', '専従者給与', 'AMF00460', closing.専従者給与],
      ['39', '貸倒引当金'],
      ['42', '繰入額等 計', 'AMF00490', closing.専従者給与],
      ['43', '青色申告特別控除前の所得金額', 'AMF00500', profitAndLoss.profit],
      ['44', '青色申告特別控除額', 'AMF00510', incomeTax.blueDeduction],
      ['45', '所得金額（43－44）', 'AMF00530', incomeTax.businessIncome, 'total'],
    ]),
  ];
}

/** 収支内訳書: revenue, expenses and income. */
export function buildWhiteStatementSections(
  calculation: TaxCalculation,
): [FormSection, FormSection, FormSection] {
  const {
    books: { closing },
    profitAndLoss,
    familyWorkers,
    incomeTax,
  } = calculation;
  const numberedExpenses =
    closing.給料賃金 + closing.外注工賃 + closing.減価償却費 + closing.地代家賃 + closing.利子割引料;
  return [
    defineSection('収入金額', [
      ['1', '売上（収入）金額', 'AIG00030', closing.売上高],
      ['2', '家事消費'],
      ['3', 'その他の収入', 'AIG00050', closing.雑収入],
      ['4', '計（1＋2＋3）', 'AIG00060', profitAndLoss.revenue],
      ['5〜9', '売上原価'],
      ['10', '差引金額（4－9）', 'AIG00130', profitAndLoss.revenue, 'total'],
    ]),
    defineSection('経費', [
      ...defineExpenseLines(closing, [
        ['11', '給料賃金', 'AIG00150'],
        ['12', '外注工賃', 'AIG00160'],
        ['13', '減価償却費', 'AIG00170'],
        ['14', '貸倒金'],
        ['15', '地代家賃', 'AIG00190'],
        ['16', '利子割引料', 'AIG00200'],
        ['イ', '租税公課', 'AIG00220'],
        ['ロ', '荷造運賃'],
        ['ハ', '水道光熱費'],
        ['ニ', '旅費交通費', 'AIG00250'],
        ['ホ', '通信費', 'AIG00260'],
        ['ヘ', '広告宣伝費'],
        ['ト', '接待交際費', 'AIG00280'],
        ['チ', '損害保険料', 'AIG00290'],
        ['リ', '修繕費', 'AIG00300'],
        ['ヌ', '消耗品費', 'AIG00310'],
        ['ル', '福利厚生費'],
      ]),
      ...defineFreeLines(closing, ['ヲ', 'ワ', 'カ']),
      ['レ', '雑費', 'AIG00340', closing.雑費],
      ['17', 'その他の経費 小計（イ〜レ）', 'AIG00350', profitAndLoss.expenseTotal - numberedExpenses],
      ['18', '経費計', 'AIG00360', profitAndLoss.expenseTotal, 'total'],
    ]),
    defineSection('所得金額の計算', [
      ['19', '専従者控除前の所得金額（10－18）', 'AIG00370', profitAndLoss.operatingProfit],
      ['20', '専従者控除', 'AIG00380', sumAmounts(familyWorkers)],
      ['21', '所得金額（19－20）', 'AIG00400', incomeTax.businessIncome, 'total'],
    ]),
  ];
}

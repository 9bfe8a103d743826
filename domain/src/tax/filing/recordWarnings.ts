import { groupBy } from '../../collections';
import { formatSlashedDay } from '../../dates';
import { mayBeAsset } from '../../expenses/categories';
import { toNameKey } from '../../imports/rowRules';
import { formatYen, sumAmounts, UNTAXED } from '../../money';
import { isExpenseCategory } from '../books/accounts';
import type { PostedEntry } from '../source';
import { formatShortList, type WarningCheck } from './ledgerWarnings';

function formatEntries(entries: PostedEntry[], separator: string): string {
  return formatShortList(
    entries.map(
      ({ workDate, counterparty, amount }) =>
        `${formatSlashedDay(workDate)} ${counterparty} ${formatYen(amount)}`,
    ),
    separator,
  );
}

/** An imported expense was never asked whether it is an asset. */
const checkPossibleAssets: WarningCheck = ({ source: { entries } }) => {
  const purchases = entries.filter(
    ({ sourceType, debit, amount }) =>
      sourceType === 'expense' && isExpenseCategory(debit) && mayBeAsset(debit, amount),
  );
  const message = {
    ja: `10万円以上の支出（${formatEntries(purchases, '、')}）を全額経費にしています。車や長く使う備品の購入なら、経費を開いて固定資産に変更してください。`,
    en: `Purchases of ¥100,000 or more are deducted in full: ${formatEntries(purchases, ', ')}. If one is a vehicle or lasting equipment, open the expense and mark it as an asset.`,
  };
  return (
    purchases.length > 0 && { code: 'possible_assets', severity: 'caution', target: 'expenses', message }
  );
};

/** Pay recorded before a driver's first statement of the year cannot be the transfer of one. */
const checkDuplicateDriverPay: WarningCheck = ({ source: { entries } }) => {
  const outsourcing = entries.filter(({ debit }) => debit === 'outsourcing');
  const statementsByDriver = groupBy(
    outsourcing.filter(({ sourceType }) => sourceType === 'statement'),
    ({ counterparty }) => toNameKey(counterparty),
  );
  const duplicates = outsourcing.filter(({ sourceType, counterparty, workDate }) => {
    if (sourceType !== 'expense') return false;
    const firstStatement = statementsByDriver.get(toNameKey(counterparty))?.[0];
    return firstStatement !== undefined && workDate >= firstStatement.workDate;
  });
  const message = {
    ja: `支払明細書を出したドライバーへの外注費が、経費にも記録されています（${formatEntries(duplicates, '、')}）。明細書の金額は自動で経費に入るため、同じ支払いなら経費のほうを削除してください。`,
    en: `Drivers who have statements also appear in your expenses: ${formatEntries(duplicates, ', ')}. A statement already counts as an expense, so delete any record of the same payment.`,
  };
  return (
    duplicates.length > 0 && {
      code: 'duplicate_driver_pay',
      severity: 'caution',
      target: 'expenses',
      message,
    }
  );
};

/** Pay to a relative in the household is deductible only as 専従者給与, which the interview takes. */
const checkFamilyWages: WarningCheck = ({ source: { entries }, settings: { deductions } }) => {
  const relativeNames = new Set(deductions.relatives.map(({ name }) => toNameKey(name)));
  const wages = entries.filter(
    ({ debit, counterparty }) => debit === 'wages' && relativeNames.has(toNameKey(counterparty)),
  );
  const amount = formatYen(sumAmounts(wages));
  const message = {
    ja: `家族への給料${amount}が経費に入っています。生計が同じ家族への給料は経費にできません。経費から削除し、控除の質問で事業専従者として入力してください。`,
    en: `${amount} of wages to family is in your expenses, where it is not deductible. Delete it there, and enter the person as a family worker in the deductions question.`,
  };
  return wages.length > 0 && { code: 'family_wages', severity: 'danger', target: 'expenses', message };
};

const checkUntaxedSales: WarningCheck = ({ source: { entries }, settings: { consumption } }) => {
  if (!consumption.method) return false;
  const sales = entries.filter(
    ({ credit, taxRate, workDate }) =>
      credit === 'sales' && taxRate === UNTAXED && workDate >= consumption.taxableFrom,
  );
  const amount = formatYen(sumAmounts(sales));
  const message = {
    ja: `売上のうち${amount}（${formatEntries(sales, '、')}）は税率がなく、消費税の計算に入れていません。運送の報酬なら税率を10%に直してください。`,
    en: `${amount} of sales has no tax rate and is left out of consumption tax: ${formatEntries(sales, ', ')}. If it is pay for deliveries, set the rate to 10%.`,
  };
  return sales.length > 0 && { code: 'untaxed_sales', severity: 'caution', target: 'incomes', message };
};

/** Records that, entered as they are, may understate the tax. */
export const RECORD_CHECKS = [
  checkPossibleAssets,
  checkDuplicateDriverPay,
  checkFamilyWages,
  checkUntaxedSales,
];

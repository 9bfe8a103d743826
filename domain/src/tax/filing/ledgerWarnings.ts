import type { TaxWarning } from '../../contract/tax/preview';
import { getMonth, getMonthNumber, getYear, getYearPeriod, type Month } from '../../dates';
import { formatYen, sumAmounts } from '../../money';
import { isExpenseCategory, isRevenueEntry } from '../books/accounts';
import { MONTHLY_TOTAL_SOURCE } from '../books/monthlyTotals';
import type { PostedEntry, YearEndInvoice } from '../source';
import { listYearMonths } from '../years';
import type { TaxCalculation } from './calculation';

export type WarningCheck = (calculation: TaxCalculation) => TaxWarning | false;

const MAX_LISTED_RECORDS = 5;
const ENGLISH_MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

function formatMonths(months: Month[]): TaxWarning['message'] {
  const numbers = months.map(getMonthNumber);
  return {
    ja: `${numbers.join('・')}月`,
    en: numbers.map((number) => ENGLISH_MONTHS[number - 1]).join(', '),
  };
}

const collectMonths = (entries: PostedEntry[]): Set<Month> =>
  new Set(entries.map(({ workDate }) => getMonth(workDate)));

const checkMonthsWithoutSales: WarningCheck = ({ source: { year, today, entries } }) => {
  const salesMonths = collectMonths(entries.filter(isRevenueEntry));
  const emptyMonths = listYearMonths(year).filter(
    (month) => month < getMonth(today) && !salesMonths.has(month),
  );
  const { ja, en } = formatMonths(emptyMonths);
  const message = {
    ja: `${ja}の売上がありません。仕事をした月なら、月ごとの合計で入力できます。`,
    en: `There are no sales in ${en}. If you worked then, enter the monthly totals.`,
  };
  return (
    emptyMonths.length > 0 && {
      code: 'months_without_sales',
      severity: 'caution',
      target: 'monthlyTotals',
      message,
    }
  );
};

const checkMonthsWithoutExpenses: WarningCheck = ({ source: { entries } }) => {
  const expenseMonths = collectMonths(entries.filter(({ debit }) => isExpenseCategory(debit)));
  const emptyMonths = [...collectMonths(entries.filter(isRevenueEntry))].filter(
    (month) => !expenseMonths.has(month),
  );
  const { ja, en } = formatMonths(emptyMonths);
  const message = {
    ja: `${ja}は売上があるのに経費がありません。入力もれがあると税額が多くなります。`,
    en: `There are sales but no expenses in ${en}. Missing expenses raise your tax.`,
  };
  return (
    emptyMonths.length > 0 && {
      code: 'months_without_expenses',
      severity: 'caution',
      target: 'monthlyTotals',
      message,
    }
  );
};

const checkOverlappingTotals: WarningCheck = ({ source: { entries } }) => {
  const getKey = (entry: PostedEntry): string =>
    `${getMonth(entry.workDate)} ${isRevenueEntry(entry) ? entry.credit : entry.debit}`;
  const totals = entries.filter(
    ({ sourceType, debit }) => sourceType === MONTHLY_TOTAL_SOURCE && debit !== 'owner_drawings',
  );
  if (totals.length === 0) return false;
  const itemizedKeys = new Set(
    entries.filter(({ sourceType }) => sourceType !== MONTHLY_TOTAL_SOURCE).map(getKey),
  );
  const months = [...collectMonths(totals.filter((entry) => itemizedKeys.has(getKey(entry))))];
  const { ja, en } = formatMonths(months);
  const message = {
    ja: `${ja}は、月ごとの合計と1件ずつの記録の両方があり、足し合わせています。二重になっていないか確認してください。`,
    en: `Monthly totals and individual records are added together in ${en}. Check that nothing is entered twice.`,
  };
  return (
    months.length > 0 && { code: 'overlapping_totals', severity: 'caution', target: 'monthlyTotals', message }
  );
};

export function formatShortList(labels: string[], separator: string): string {
  return (
    labels.slice(0, MAX_LISTED_RECORDS).join(separator) + (labels.length > MAX_LISTED_RECORDS ? '…' : '')
  );
}

function formatInvoices(invoices: YearEndInvoice[], separator: string): string {
  return formatShortList(
    invoices.map(({ number, clientName, total }) => `${number} ${clientName} ${formatYen(total)}`),
    separator,
  );
}

/** True if a line spans the new year, or if its work date is merely an issue date in January. */
function mayIncludeDecemberWork({ issueDate, lines }: YearEndInvoice, year: number): boolean {
  return lines.some(({ workFrom, workTo }) => {
    const spansNewYear = getYear(workFrom) <= year && getYear(workTo) > year;
    return spansNewYear || (workFrom === issueDate && getMonthNumber(issueDate) === 1);
  });
}

const checkJanuaryInvoices: WarningCheck = ({ source: { year, yearEndInvoices } }) => {
  const invoices = yearEndInvoices.filter(
    (invoice) => invoice.status !== 'draft' && mayIncludeDecemberWork(invoice, year),
  );
  const message = {
    ja: `年明けに発行した請求書${invoices.length}件（${formatInvoices(invoices, '、')}）は、${year + 1}年の売上になっています。12月の仕事が含まれるなら${year}年の売上です。取引日を12月分と1月分に分けて発行し直してください。`,
    en: `These invoices count as ${year + 1} sales: ${formatInvoices(invoices, ', ')}. Any December work on them belongs to ${year}. Reissue them with December and January work on separate lines.`,
  };
  return (
    invoices.length > 0 && { code: 'january_invoices', severity: 'caution', target: 'invoices', message }
  );
};

const checkDraftInvoices: WarningCheck = ({ source: { year, yearEndInvoices } }) => {
  const draftCount = yearEndInvoices.filter(
    ({ status, lines }) => status === 'draft' && lines.some(({ workTo }) => getYear(workTo) === year),
  ).length;
  const message = {
    ja: `${year}年の仕事の請求書が${draftCount}件、下書きのままです。発行するまで売上に入りません。`,
    en: `Draft invoices for work in ${year}: ${draftCount}. They are not sales until you issue them.`,
  };
  return draftCount > 0 && { code: 'draft_invoices', severity: 'caution', target: 'invoices', message };
};

const checkUnclosedMonths: WarningCheck = ({ source: { unclosedMonths } }) => {
  const { ja, en } = formatMonths(unclosedMonths);
  const message = {
    ja: `${ja}の稼働に、請求書や支払明細書を出していないものがあります。月末締めを済ませるまで、売上と外注費に入りません。`,
    en: `Some work in ${en} is not on an invoice or driver statement yet. It is in neither sales nor outsourcing until you close the month.`,
  };
  return (
    unclosedMonths.length > 0 && { code: 'unclosed_months', severity: 'caution', target: 'monthEnd', message }
  );
};

const checkPassThroughOffset: WarningCheck = ({ books }) => {
  const offsets = books.journal.filter(
    ({ isClosing, credit, amount }) => isClosing && credit === '立替金' && amount < 0,
  );
  const amount = formatYen(-sumAmounts(offsets));
  const message = {
    ja: `立替金として返してもらう${amount}は、売上に入れず、経費（高速代など）からも除きました。`,
    en: `${amount} repaid to you as pass-through costs is in neither sales nor expenses.`,
  };
  return offsets.length > 0 && { code: 'pass_through_offset', severity: 'info', target: 'balances', message };
};

const checkUnmatchedPassThrough: WarningCheck = ({ books, settings }) => {
  const amount = sumAmounts(books.journal.filter(({ isClosing, debit }) => isClosing && debit === '立替金'));
  const message = {
    ja: `立替金として請求した${formatYen(amount)}には対応する経費がなく、売上にも入れていません。仕事の報酬なら、税率を付けた明細で発行し直してください。`,
    en: `${formatYen(amount)} billed as pass-through costs has no matching expense and is not in sales. If it is pay for work, reissue it as a taxed line.`,
  };
  return (
    amount > 0 &&
    settings.balances.isPassThroughExpensed && {
      code: 'pass_through_unmatched',
      severity: 'caution',
      target: 'invoices',
      message,
    }
  );
};

const checkTotalsUnderBlue: WarningCheck = ({ source, settings }) => {
  const hasTotals = source.entries.some(({ sourceType }) => sourceType === MONTHLY_TOTAL_SOURCE);
  const message = {
    ja: '55万円・65万円の控除には、取引1件ずつの帳簿が必要です。合計で入力した月の帳簿が手元になければ、「簡易な帳簿」を選んでください。',
    en: 'The larger blue deduction needs books of each transaction. If you have none for the months entered as totals, choose simple books.',
  };
  return (
    hasTotals &&
    settings.isBlue &&
    !settings.hasSimpleBooks && { code: 'totals_under_blue', severity: 'caution', target: 'filing', message }
  );
};

/** Receivables above the last quarter's billing suggest that payments were not recorded. */
const checkOldReceivables: WarningCheck = ({ books, settings }) => {
  const lastQuarterBilling = books.journal.filter(
    ({ debit, date }) => debit === '売掛金' && getMonthNumber(date) >= 10,
  );
  const amount = formatYen(books.closing.売掛金);
  const message = {
    ja: `年末の売掛金（未入金の売上）が${amount}あります。入金済みのものは入金日を記録すると、貸借対照表が正しくなります。税額は変わりません。`,
    en: `${amount} of sales is unpaid at the year end. Record any payments you received to correct the balance sheet. The tax does not change.`,
  };
  const isSuspect = settings.isBlue && books.closing.売掛金 > Math.max(0, sumAmounts(lastQuarterBilling));
  return isSuspect && { code: 'old_receivables', severity: 'info', target: null, message };
};

const checkUnrecordedTaxPayment: WarningCheck = ({
  source: { year, entries },
  settings: { consumption },
}) => {
  const isTaxableAllYear =
    consumption.method !== null && consumption.taxableFrom === getYearPeriod(year).from;
  const hasTaxPayment = entries.some(({ debit }) => debit === 'taxes');
  const message = {
    ja: `${year}年中に納めた消費税と個人事業税は経費になります。納めた方は「事業税・印紙など」の科目で記録してください。`,
    en: `Consumption and business tax paid during ${year} are expenses. If you paid any, record it under Business taxes.`,
  };
  return (
    isTaxableAllYear &&
    !hasTaxPayment && { code: 'tax_payment_unrecorded', severity: 'info', target: null, message }
  );
};

export const LEDGER_CHECKS = [
  checkMonthsWithoutSales,
  checkMonthsWithoutExpenses,
  checkOverlappingTotals,
  checkTotalsUnderBlue,
  checkUnclosedMonths,
  checkJanuaryInvoices,
  checkDraftInvoices,
  checkUnmatchedPassThrough,
  checkPassThroughOffset,
  checkOldReceivables,
  checkUnrecordedTaxPayment,
];

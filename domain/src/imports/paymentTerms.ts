import { MONTH_END } from '../invoicing/terms';
import { normalizeText } from '../normalize';
import type { Cells } from './cells';

type TermField = 'closingDay' | 'paymentMonths' | 'paymentDay';

const COMBINED_TERMS = /^(?<closing>.+?)締め?(?<payment>.*[\d末].*)$/;
const DAY_COUNT = /(\d+)日?(?:サイト|後|以内)|サイト(\d+)/;
const DAYS_PER_MONTH = 30;

/** Reads the day in `20日`, `月末` or `翌月10日払い`. */
function parseDayOfMonth(cell: string | undefined): number | string | undefined {
  if (!cell) return undefined;
  return /末|end/i.test(cell) ? MONTH_END : (/(\d+)\D*$/.exec(normalizeText(cell))?.[1] ?? cell);
}

/** Reads the month in `翌月`, `翌々月末` or `3か月後`. */
function parseMonthOffset(cell: string | undefined): number | undefined {
  const text = normalizeText(cell ?? '');
  const count = /(\d)[かヶケカヵ]月/.exec(text)?.[1];
  if (count) return Number(count);
  return text.includes('当月') ? 0 : text.match(/[翌々]/g)?.length;
}

const splitTerms = (cell = ''): Cells<'closing' | 'payment'> =>
  COMBINED_TERMS.exec(normalizeText(cell))?.groups ?? {};

/**
 * Reads terms from separate cells or from one, as in `20日締め翌月末払い`. Text that is not understood is
 * returned for validation to reject.
 */
export function parsePaymentTerms(cells: Cells<TermField>): Partial<Record<TermField, number | string>> {
  const inClosingCell = splitTerms(cells.closingDay);
  const inPaymentCell = splitTerms(cells.paymentDay);
  const closingDay = parseDayOfMonth(inClosingCell.closing ?? cells.closingDay ?? inPaymentCell.closing);
  const payment = inPaymentCell.payment ?? cells.paymentDay ?? inClosingCell.payment;

  const dayCountMatch = DAY_COUNT.exec(normalizeText(payment ?? ''));
  if (dayCountMatch) {
    // By convention 30日サイト is one month after the closing day. Other counts have no fixed day of the month.
    const paymentMonths = Number(dayCountMatch[1] ?? dayCountMatch[2]) / DAYS_PER_MONTH;
    return Number.isInteger(paymentMonths)
      ? { closingDay, paymentMonths, paymentDay: closingDay }
      : { closingDay, paymentDay: payment };
  }
  return {
    closingDay,
    paymentMonths: parseMonthOffset(cells.paymentMonths ?? payment) ?? cells.paymentMonths,
    paymentDay: parseDayOfMonth(payment),
  };
}

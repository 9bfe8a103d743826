import { addDays, addMonths, type Day, getDayInMonth, type Month, getMonth, type Period } from '../dates';

export const MONTH_END = 31;

/** 20日締め翌月末払い is `{ closingDay: 20, paymentMonths: 1, paymentDay: 31 }`. */
export interface Terms {
  closingDay: number;
  paymentMonths: number;
  paymentDay: number;
}

export const DEFAULT_TERMS: Terms = { closingDay: MONTH_END, paymentMonths: 1, paymentDay: MONTH_END };

/** The billing period that closes in the given month. */
export function getBillingPeriod(month: Month, closingDay: number): Period {
  return {
    from: addDays(getDayInMonth(addMonths(month, -1), closingDay), 1),
    to: getDayInMonth(month, closingDay),
  };
}

/** The closing day itself counts as closed, since many bill that evening. */
export function getLastClosedPeriod(closingDay: number, today: Day): Period {
  const current = getBillingPeriod(getMonth(today), closingDay);
  return current.to <= today ? current : getBillingPeriod(addMonths(getMonth(today), -1), closingDay);
}

/** The payment day for a period. A bill sent after that day falls due on the next one. */
export function calculateDueDate(terms: Terms, closedOn: Day, issueDate: Day): Day {
  let month = addMonths(getMonth(closedOn), terms.paymentMonths);
  while (getDayInMonth(month, terms.paymentDay) < issueDate) month = addMonths(month, 1);
  return getDayInMonth(month, terms.paymentDay);
}

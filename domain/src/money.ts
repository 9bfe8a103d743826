import Big from 'big.js';

/** The largest amount of one record. It fits a 32-bit column and the nine digits of accounting files. */
export const MAX_YEN = 999_999_999;

export const STANDARD_RATE = 10;
export const REDUCED_RATE = 8;
export const UNTAXED = 0;
export const TAX_RATES = [STANDARD_RATE, REDUCED_RATE, UNTAXED] as const;
export type TaxRate = (typeof TAX_RATES)[number];

export function sumBy<Item>(items: readonly Item[], getAmount: (item: Item) => number): number {
  return items.reduce((total, item) => total + getAmount(item), 0);
}

export function sumAmounts(items: readonly { amount: number }[]): number {
  return sumBy(items, ({ amount }) => amount);
}

/** Decimal arithmetic, because floats floor 8.2 × 1,500 to 12,299. Fractions of a yen are dropped. */
export function calculatePrice(quantity: number, unitPrice: number): number {
  // Adding zero turns -0 into 0.
  return new Big(quantity).times(unitPrice).round(0, Big.roundDown).toNumber() + 0;
}

export function calculateExclusiveTax(netAmount: number, rate: number): number {
  return Math.floor((netAmount * rate) / 100);
}

export function calculateInclusiveTax(grossAmount: number, rate: number): number {
  return Math.floor((grossAmount * rate) / (100 + rate));
}

/** Groups digits without Intl, which Hermes has only in part. */
export function formatNumber(value: number): string {
  return String(value).replace(/\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));
}

export function formatYen(amount: number): string {
  return `${amount < 0 ? '-' : ''}¥${formatNumber(Math.abs(amount))}`;
}

/** `amount × numerator ÷ denominator`, truncated toward zero. BigInt keeps large products exact. */
export function multiplyRoundingDown(amount: number, numerator: number, denominator: number): number {
  return Number((BigInt(amount) * BigInt(numerator)) / BigInt(denominator));
}

export const applyPercent = (amount: number, percent: number): number =>
  multiplyRoundingDown(amount, percent, 100);

export const roundDownTo = (amount: number, unit: number): number => Math.floor(amount / unit) * unit;

/** Tax to pay is rounded down to 100 yen. A refund, which is negative, is exact. */
export const roundPayable = (amount: number): number => (amount > 0 ? roundDownTo(amount, 100) : amount);

/** Rows in ascending order of their inclusive upper limit. */
export type Bands<Value = number, Limit = number> = readonly (readonly [upperLimit: Limit, value: Value])[];

export function findBandValue<Value, Limit>(bands: Bands<Value, Limit>, key: Limit): Value | undefined {
  return bands.find(([upperLimit]) => key <= upperLimit)?.[1];
}

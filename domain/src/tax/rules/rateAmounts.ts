import { multiplyRoundingDown } from './arithmetic';

export type TaxedRate = 8 | 10;
export type RateAmounts = Record<TaxedRate, number>;

/** The national part of each rate, in hundredths of a percent. */
const NATIONAL_RATES: RateAmounts = { 8: 624, 10: 780 };

export function mapRates(getAmount: (rate: TaxedRate) => number): RateAmounts {
  return { 8: getAmount(8), 10: getAmount(10) };
}

export const sumRates = (amounts: RateAmounts): number => amounts[8] + amounts[10];

export function removeTax(grossAmounts: Partial<RateAmounts> = {}): RateAmounts {
  return mapRates((rate) => multiplyRoundingDown(grossAmounts[rate] ?? 0, 100, 100 + rate));
}

/** `percent` of the national tax contained in `grossAmounts`, rounded down once. */
export function extractNationalTax(grossAmounts: Partial<RateAmounts> = {}, percent = 100): RateAmounts {
  return mapRates((rate) =>
    multiplyRoundingDown(grossAmounts[rate] ?? 0, NATIONAL_RATES[rate] * percent, (100 + rate) * 10_000),
  );
}

export function applyNationalRate(taxBase: RateAmounts): RateAmounts {
  return mapRates((rate) => multiplyRoundingDown(taxBase[rate], NATIONAL_RATES[rate], 10_000));
}

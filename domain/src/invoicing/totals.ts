import {
  calculatePrice,
  sumBy,
  TAX_RATES,
  calculateExclusiveTax,
  type TaxRate,
  calculateInclusiveTax,
  UNTAXED,
} from '../money';

export interface PricedLine {
  qty: number;
  unitPrice: number;
  taxRate: TaxRate;
}

interface Priced<Line extends PricedLine> {
  lines: readonly Line[];
  taxIncluded: boolean;
}

interface RateTotal {
  rate: TaxRate;
  net: number;
  tax: number;
  gross: number;
}

export interface Totals {
  /** Only the rates that some line uses. */
  rates: RateTotal[];
  subtotal: number;
  taxByRate: Record<string, number>;
  total: number;
}

export const calculateLineAmount = (line: PricedLine): number => calculatePrice(line.qty, line.unitPrice);

/** The qualified-invoice rule: tax is calculated once for each rate, on that rate's sum, and rounded down. */
export function calculateTotals({ lines, taxIncluded }: Priced<PricedLine>): Totals {
  const rates = TAX_RATES.flatMap((rate) => {
    const atRate = lines.filter((line) => line.taxRate === rate);
    if (atRate.length === 0) return [];
    const sum = sumBy(atRate, calculateLineAmount);
    const tax = taxIncluded ? calculateInclusiveTax(sum, rate) : calculateExclusiveTax(sum, rate);
    const net = taxIncluded ? sum - tax : sum;
    return { rate, net, tax, gross: net + tax };
  });
  return {
    rates,
    subtotal: sumBy(rates, ({ net }) => net),
    taxByRate: Object.fromEntries(
      rates.filter(({ rate }) => rate !== UNTAXED).map(({ rate, tax }) => [rate, tax]),
    ),
    total: sumBy(rates, ({ gross }) => gross),
  };
}

/** Gives each line its share of the tax. Rounding running sums makes the shares add up to the total. */
export function addGrossAmounts<Line extends PricedLine>(priced: Priced<Line>): (Line & { gross: number })[] {
  const running = new Map<TaxRate, number>();
  return priced.lines.map((line) => {
    const before = running.get(line.taxRate) ?? 0;
    const after = before + calculateLineAmount(line);
    running.set(line.taxRate, after);
    const tax = priced.taxIncluded
      ? 0
      : calculateExclusiveTax(after, line.taxRate) - calculateExclusiveTax(before, line.taxRate);
    return { ...line, gross: after - before + tax };
  });
}

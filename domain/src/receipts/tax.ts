import { REDUCED_RATE, STANDARD_RATE, type TaxRate } from '../money';
import { type AmountLine, getValues } from './amountLines';
import type { Extracted } from './extracted';

export interface PrintedTax {
  tax: number;
  taxRate: TaxRate;
  reducedAmount: number | null;
  untaxedAmount: number | null;
}

type TaxedPart = Extracted<Omit<PrintedTax, 'untaxedAmount'>>;

/** Registers round in either direction. */
const isTaxOf = (tax: number, gross: number, rate: number): boolean =>
  Math.abs((gross * rate) / (100 + rate) - tax) < 1;

function findSingleRateTax(lines: AmountLine[], gross: number): TaxedPart | undefined {
  const rates: TaxRate[] = [STANDARD_RATE, REDUCED_RATE];
  // A tax of a few yen fits both rates, so the printed rate goes first.
  if (lines.some(({ rate, value }) => rate === REDUCED_RATE && value > 0)) rates.reverse();
  for (const taxRate of rates) {
    const tax = getValues(lines, 'tax').find((value) => value > 0 && isTaxOf(value, gross, taxRate));
    if (tax) return { value: { tax, taxRate, reducedAmount: null }, isDoubtful: false };
  }
  return undefined;
}

/** Finds a printed base that splits `gross` so that both parts match a printed tax. */
function findMixedRateTax(lines: AmountLine[], gross: number): TaxedPart | undefined {
  // The tax on a part of a few yen, such as a carrier bag, is zero and often not printed.
  const labelledTaxes = [...getValues(lines, 'tax'), 0];
  // Some registers label a tax with its rate alone, as in `外8% ¥71`.
  const ratedLines = lines.filter(({ rate }) => rate !== undefined);
  const taxes = [...labelledTaxes, ...getValues(ratedLines, 'unlabelled')];
  for (const { role, value, rate, isNet } of lines) {
    const isOnlyBase = labelledTaxes.includes(gross - value);
    if (rate === undefined || role === 'tax' || isOnlyBase) continue;
    // A base is printed with or without its tax.
    for (const part of [value, ...taxes.map((tax) => value + tax)]) {
      const reducedAmount = rate === REDUCED_RATE ? part : gross - part;
      if (reducedAmount <= 0 || reducedAmount >= gross) continue;
      const reducedTax = taxes.find((tax) => isTaxOf(tax, reducedAmount, REDUCED_RATE));
      const standardTax = taxes.find((tax) => isTaxOf(tax, gross - reducedAmount, STANDARD_RATE));
      if (reducedTax === undefined || standardTax === undefined) continue;
      const ownTax = rate === REDUCED_RATE ? reducedTax : standardTax;
      if ((isNet || part !== value) && part - value !== ownTax) continue;
      return {
        value: { tax: reducedTax + standardTax, taxRate: STANDARD_RATE, reducedAmount },
        isDoubtful: false,
      };
    }
  }
  return undefined;
}

/** Accepts a printed sum, or one tax per rate, that lies between the taxes at the two rates. */
function findPlausibleTax(lines: AmountLine[], gross: number): TaxedPart | undefined {
  const getTaxes = (rate?: number): number[] =>
    getValues(
      lines.filter((line) => line.rate === rate),
      'tax',
    );
  const unratedTaxes = getTaxes().filter((tax) => tax > 0 && tax < gross / STANDARD_RATE);
  const sum = Math.max(...getTaxes(REDUCED_RATE)) + Math.max(...getTaxes(STANDARD_RATE));
  // With two unrated lines, the larger may be one rate's share instead of the sum.
  const candidates = unratedTaxes.length === 2 ? [sum] : [sum, Math.max(...unratedTaxes)];
  const tax = candidates.find((value) => value > (gross * 8) / 108 - 2 && value < gross / 11 + 1);
  return tax ? { value: { tax, taxRate: STANDARD_RATE, reducedAmount: null }, isDoubtful: true } : undefined;
}

/** On a curled receipt an amount can land beside the wrong label, so any exactly matching amount is accepted. */
function findMislabelledTax(lines: AmountLine[], gross: number): TaxedPart | undefined {
  if (!lines.some(({ role, rate }) => role === 'tax' || role === 'taxBase' || rate !== undefined))
    return undefined;
  const relabelled = lines
    .filter(({ role, hasCurrency }) => hasCurrency && (role === 'unlabelled' || role === 'taxBase'))
    .map((line): AmountLine => ({ ...line, role: 'tax' }));
  const result = findSingleRateTax(relabelled, gross);
  return result && { ...result, isDoubtful: true };
}

/** The printed consumption tax that is consistent with `total`. ガソリン税 is far too large to qualify. */
export function extractTax(lines: AmountLine[], total: number): Extracted<PrintedTax> | undefined {
  const untaxedAmounts = [...getValues(lines, 'untaxed').filter((value) => value < total), 0];
  for (const findTax of [findMixedRateTax, findSingleRateTax, findMislabelledTax, findPlausibleTax]) {
    for (const untaxedAmount of untaxedAmounts) {
      const result = findTax(lines, total - untaxedAmount);
      if (result) return { ...result, value: { ...result.value, untaxedAmount: untaxedAmount || null } };
    }
  }
  return undefined;
}

import { sumBy } from '../money';
import { type AmountLine, type AmountRole, getValues } from './amountLines';
import { type Extracted, tallyVotes } from './extracted';
import { extractTax } from './tax';

const ROLE_WEIGHTS: Partial<Record<AmountRole, number>> = {
  total: 5,
  charge: 3,
  payment: 2,
  subtotal: 1,
  taxBase: 1,
  unlabelled: 1,
};
const ARITHMETIC_WEIGHT = 3;
const MIN_SCORE = 3;
const CONFIRMED_SCORE = 6;
const CONFIRMED_MARGIN = 3;

/** Each role votes once per value, so that repeated item prices cannot outvote the total. */
function collectLabelVotes(lines: AmountLine[]): { value: number; weight: number }[] {
  const eligibleLines = lines.filter(
    ({ role, value, hasCurrency }) => value > 0 && (hasCurrency || (role !== 'unlabelled' && value >= 10)),
  );
  return Object.entries(ROLE_WEIGHTS).flatMap(([role, weight]) =>
    getValues(eligibleLines, role as AmountRole).map((value) => ({ value, weight })),
  );
}

/** The number of sums on the receipt that equal `total`. */
function countMatchingSums(lines: AmountLine[], total: number): number {
  const tax = extractTax(lines, total);
  const bases = getValues(lines, 'taxBase').filter((value) => value > 0);
  const changes = getValues(lines, 'change').filter((value) => value > 0);
  const discounts = getValues(lines, 'discount').filter((value) => value > 0);
  return [
    tax?.isDoubtful === false,
    bases.length > 1 && sumBy(bases, (value) => value) === total,
    tax && getValues(lines, 'subtotal').includes(total - tax.value.tax),
    changes.some((change) => lines.some(({ value }) => value - change === total)),
    discounts.some((discount) => getValues(lines, 'charge').includes(total + discount)),
  ].filter(Boolean).length;
}

/** Labels and sums vote on the total. A tie, or a weak winner, gives no amount. */
export function extractTotal(lines: AmountLine[]): Extracted<number> | undefined {
  const labelVotes = collectLabelVotes(lines);
  const sumVotes = tallyVotes(labelVotes).map(({ value }) => ({
    value,
    weight: countMatchingSums(lines, value) * ARITHMETIC_WEIGHT,
  }));
  const [best, runnerUp] = tallyVotes([...labelVotes, ...sumVotes]);
  if (!best) return undefined;

  const margin = best.score - (runnerUp?.score ?? 0);
  if (runnerUp && (best.score < MIN_SCORE || margin === 0)) return undefined;
  const isConfirmed = best.score >= CONFIRMED_SCORE && margin >= CONFIRMED_MARGIN;
  const hasPrintedTax = lines.some(
    ({ role, value, hasCurrency }) => role === 'tax' && hasCurrency && value > 0 && value !== best.value,
  );
  const contradictsTax = hasPrintedTax && !extractTax(lines, best.value);
  if (contradictsTax && !isConfirmed) return undefined;
  return { value: best.value, isDoubtful: contradictsTax || !isConfirmed };
}

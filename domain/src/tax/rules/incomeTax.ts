import { sumBy } from '../../money';
import type { TaxYear } from '../years';
import {
  applyPercent,
  type Bands,
  findBandValue,
  multiplyRoundingDown,
  roundDownTo,
  roundPayable,
} from './arithmetic';
import { calculateDeductions, type DeductionInput, type Deductions } from './deductions';
import { calculateSalaryIncome } from './salary';
import { YEAR_RULES } from './yearRules';

const TOP_BRACKET = { percent: 45, subtraction: 4_796_000 };
const BRACKETS: Bands<typeof TOP_BRACKET> = [
  [1_950_000, { percent: 5, subtraction: 0 }],
  [3_300_000, { percent: 10, subtraction: 97_500 }],
  [6_950_000, { percent: 20, subtraction: 427_500 }],
  [9_000_000, { percent: 23, subtraction: 636_000 }],
  [18_000_000, { percent: 33, subtraction: 1_536_000 }],
  [40_000_000, { percent: 40, subtraction: 2_796_000 }],
];

export interface IncomeTaxInput extends DeductionInput {
  /** Before 青色申告特別控除. Negative for a loss. */
  businessProfit?: number;
  blueLimit?: number;
  salary?: number;
  lossBroughtForward?: number;
  withheld?: number;
  prepaidTax?: number;
}

export interface IncomeTax {
  blueDeduction: number;
  businessIncome: number;
  salaryIncome: number;
  /** 合計所得金額. Negative when the business loss exceeds the salary income. */
  incomeBeforeLoss: number;
  lossDeducted: number;
  incomeAfterLoss: number;
  deductions: Deductions;
  totalDeductions: number;
  taxableIncome: number;
  incomeTax: number;
  surtax: number;
  taxWithSurtax: number;
  /** 申告納税額: after withholding and before prepaid tax. */
  assessedTax: number;
  /** Negative for a refund. */
  payable: number;
}

export function calculateBracketTax(taxableIncome: number): number {
  const roundedIncome = roundDownTo(taxableIncome, 1000);
  const { percent, subtraction } = findBandValue(BRACKETS, roundedIncome) ?? TOP_BRACKET;
  return applyPercent(roundedIncome, percent) - subtraction;
}

export function calculateIncomeTax(year: TaxYear, input: IncomeTaxInput): IncomeTax {
  const {
    businessProfit = 0,
    blueLimit = 0,
    salary = 0,
    lossBroughtForward = 0,
    withheld = 0,
    prepaidTax = 0,
  } = input;
  const blueDeduction = Math.min(blueLimit, Math.max(0, businessProfit));
  const businessIncome = businessProfit - blueDeduction;
  const salaryIncome = calculateSalaryIncome(year, salary);
  const incomeBeforeLoss = businessIncome + salaryIncome;
  const lossDeducted = Math.min(lossBroughtForward, Math.max(0, incomeBeforeLoss));
  const incomeAfterLoss = incomeBeforeLoss - lossDeducted;

  const deductions = calculateDeductions(year, input, incomeBeforeLoss, incomeAfterLoss);
  const totalDeductions = sumBy(Object.values(deductions), (amount: number) => amount);
  const taxableIncome = roundDownTo(Math.max(0, incomeAfterLoss - totalDeductions), 1000);
  const incomeTax = calculateBracketTax(taxableIncome);
  const surtax = multiplyRoundingDown(incomeTax, YEAR_RULES[year].surtaxPerMille, 1000);
  const taxWithSurtax = incomeTax + surtax;
  const assessedTax = roundPayable(taxWithSurtax - withheld);
  return {
    blueDeduction,
    businessIncome,
    salaryIncome,
    incomeBeforeLoss,
    lossDeducted,
    incomeAfterLoss,
    deductions,
    totalDeductions,
    taxableIncome,
    incomeTax,
    surtax,
    taxWithSurtax,
    assessedTax,
    payable: roundPayable(assessedTax - prepaidTax),
  };
}

export interface CarriedLoss {
  year: number;
  amount: number;
}

/** Spreads `lossDeducted` over `losses`, which are oldest first. */
export function allocateLosses(
  losses: CarriedLoss[],
  lossDeducted: number,
): (CarriedLoss & { deducted: number })[] {
  let unallocated = lossDeducted;
  return losses.map((loss) => {
    const deducted = Math.min(loss.amount, unallocated);
    unallocated -= deducted;
    return { ...loss, deducted };
  });
}

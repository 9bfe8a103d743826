import type { TaxYear } from '../years';
import { applyPercent, findBandValue, roundDownTo } from './arithmetic';
import { YEAR_RULES } from './yearRules';

/** 給与所得 from the gross pay of all employers. */
export function calculateSalaryIncome(year: TaxYear, grossPay: number): number {
  const { minimumSalaryDeduction, minimumSalaryDeductionLimit, salarySteps } = YEAR_RULES[year];
  if (grossPay < minimumSalaryDeduction + 1000) return 0;
  if (grossPay <= minimumSalaryDeductionLimit) return grossPay - minimumSalaryDeduction;

  const fixedIncome = findBandValue(salarySteps, grossPay);
  if (fixedIncome !== undefined) return fixedIncome;

  const roundedPay = roundDownTo(grossPay, 4000);
  if (grossPay < 3_600_000) return applyPercent(roundedPay, 70) - 80_000;
  if (grossPay < 6_600_000) return applyPercent(roundedPay, 80) - 440_000;
  if (grossPay < 8_500_000) return applyPercent(grossPay, 90) - 1_100_000;
  return grossPay - 1_950_000;
}

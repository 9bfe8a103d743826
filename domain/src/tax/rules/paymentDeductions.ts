import type { TaxYear } from '../years';
import { applyPercent } from './arithmetic';
import { YEAR_RULES } from './yearRules';

export type LifePremiums = Partial<
  Record<'newGeneral' | 'oldGeneral' | 'care' | 'newPension' | 'oldPension', number>
>;

const NEW_CONTRACT_UNIT = 20_000;
const OLD_CONTRACT_UNIT = 25_000;

const clampDeduction = (amount: number, cap: number): number => Math.max(0, Math.min(amount, cap));

function calculateLifePremiumDeduction(premium: number, unit: number): number {
  if (premium <= unit) return premium;
  if (premium <= 2 * unit) return Math.ceil((premium + unit) / 2);
  return Math.min(Math.ceil(premium / 4) + unit, 2 * unit);
}

function calculateLifeCategory(newPremium = 0, oldPremium = 0, newUnit = NEW_CONTRACT_UNIT): number {
  const oldDeduction = calculateLifePremiumDeduction(oldPremium, OLD_CONTRACT_UNIT);
  return Math.max(
    oldDeduction,
    Math.min(calculateLifePremiumDeduction(newPremium, newUnit) + oldDeduction, 2 * newUnit),
  );
}

export function calculateLifeInsuranceDeduction(
  year: TaxYear,
  premiums: LifePremiums,
  hasDependantUnder23: boolean,
): number {
  const generalUnit = hasDependantUnder23 ? YEAR_RULES[year].parentLifeInsuranceUnit : NEW_CONTRACT_UNIT;
  const total =
    calculateLifeCategory(premiums.newGeneral, premiums.oldGeneral, generalUnit) +
    calculateLifeCategory(premiums.care) +
    calculateLifeCategory(premiums.newPension, premiums.oldPension);
  return clampDeduction(total, 120_000);
}

export function calculateEarthquakeDeduction(premium: number, oldLongTermPremium: number): number {
  const oldLongTerm =
    oldLongTermPremium <= 10_000 ? oldLongTermPremium : Math.ceil(oldLongTermPremium / 2) + 5000;
  return clampDeduction(premium + clampDeduction(oldLongTerm, 15_000), 50_000);
}

/** The part of medical costs that is not deductible. */
export function calculateMedicalThreshold(incomeAfterLoss: number): {
  incomeShare: number;
  threshold: number;
} {
  const incomeShare = applyPercent(Math.max(0, incomeAfterLoss), 5);
  return { incomeShare, threshold: Math.min(incomeShare, 100_000) };
}

export function calculateMedicalDeduction(paid: number, reimbursed: number, incomeAfterLoss: number): number {
  return clampDeduction(paid - reimbursed - calculateMedicalThreshold(incomeAfterLoss).threshold, 2_000_000);
}

export const calculateSelfMedicationDeduction = (paid: number): number =>
  clampDeduction(paid - 12_000, 88_000);

export function calculateDonationDeduction(paid: number, incomeAfterLoss: number): number {
  return Math.max(0, Math.min(paid, applyPercent(incomeAfterLoss, 40)) - 2000);
}

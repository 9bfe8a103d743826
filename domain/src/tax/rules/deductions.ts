import type { DeductionsAnswer } from '../../contract/tax/answers';
import { sumBy } from '../../money';
import type { TaxYear } from '../years';
import {
  calculateDonationDeduction,
  calculateEarthquakeDeduction,
  calculateLifeInsuranceDeduction,
  calculateMedicalDeduction,
  calculateSelfMedicationDeduction,
  type LifePremiums,
} from './paymentDeductions';
import {
  calculateBasicDeduction,
  calculateDependantDeduction,
  calculateDisabilityDeduction,
  calculateParentDeduction,
  calculateSpecifiedRelativeDeduction,
  calculateSpouseDeduction,
  calculateWorkingStudentDeduction,
  calculateYearEndAge,
  type FamilyMember,
  isDependant,
} from './personalDeductions';

/** A missing amount is 0. */
export interface DeductionInput extends Partial<
  Pick<
    DeductionsAnswer,
    | 'smallEnterprise'
    | 'earthquake'
    | 'oldLongTerm'
    | 'selfMedication'
    | 'parentStatus'
    | 'disability'
    | 'isWorkingStudent'
  >
> {
  socialInsurance?: number;
  life?: LifePremiums;
  spouse?: FamilyMember;
  relatives?: FamilyMember[];
  medicalPaid?: number;
  medicalReimbursed?: number;
  donations?: number;
}

export interface Deductions {
  socialInsurance: number;
  smallEnterprise: number;
  lifeInsurance: number;
  earthquake: number;
  parent: number;
  workingStudent: number;
  disability: number;
  spouse: number;
  dependants: number;
  specifiedRelatives: number;
  basic: number;
  /** At most one of `medical` and `selfMedication` is above 0. */
  medical: number;
  selfMedication: number;
  donations: number;
}

/** Income tests use the income before a carried loss; the medical and donation limits use the income after it. */
export function calculateDeductions(
  year: TaxYear,
  input: DeductionInput,
  incomeBeforeLoss: number,
  incomeAfterLoss: number,
): Deductions {
  const { spouse, relatives = [] } = input;
  const dependants = relatives.filter((relative) => isDependant(year, relative));
  const supportedMembers = spouse && isDependant(year, spouse) ? [spouse, ...dependants] : dependants;
  const hasDependantUnder23 = dependants.some(({ birthDate }) => calculateYearEndAge(year, birthDate) < 23);
  const medical = calculateMedicalDeduction(
    input.medicalPaid ?? 0,
    input.medicalReimbursed ?? 0,
    incomeAfterLoss,
  );
  const selfMedication = calculateSelfMedicationDeduction(input.selfMedication ?? 0);
  return {
    socialInsurance: input.socialInsurance ?? 0,
    smallEnterprise: input.smallEnterprise ?? 0,
    lifeInsurance: calculateLifeInsuranceDeduction(year, input.life ?? {}, hasDependantUnder23),
    earthquake: calculateEarthquakeDeduction(input.earthquake ?? 0, input.oldLongTerm ?? 0),
    parent: calculateParentDeduction(year, input.parentStatus ?? 'none', incomeBeforeLoss),
    workingStudent: input.isWorkingStudent ? calculateWorkingStudentDeduction(year, incomeBeforeLoss) : 0,
    disability:
      calculateDisabilityDeduction(input.disability) +
      sumBy(supportedMembers, (member) =>
        calculateDisabilityDeduction(member.disability, member.isCohabiting),
      ),
    spouse: spouse ? calculateSpouseDeduction(year, spouse, incomeBeforeLoss) : 0,
    dependants: sumBy(relatives, (relative) => calculateDependantDeduction(year, relative)),
    specifiedRelatives: sumBy(relatives, (relative) => calculateSpecifiedRelativeDeduction(year, relative)),
    basic: calculateBasicDeduction(year, incomeBeforeLoss),
    medical: medical >= selfMedication ? medical : 0,
    selfMedication: medical >= selfMedication ? 0 : selfMedication,
    donations: calculateDonationDeduction(input.donations ?? 0, incomeAfterLoss),
  };
}

import type { DeductionsAnswer } from '../../contract/tax/answers';
import { type Day, getYear } from '../../dates';
import type { TaxYear } from '../years';
import { type Bands, findBandValue } from './arithmetic';
import { YEAR_RULES } from './yearRules';

type Disability = DeductionsAnswer['disability'];

export interface FamilyMember {
  birthDate: Day;
  income: number;
  isParent?: boolean;
  isCohabiting?: boolean;
  disability?: Disability;
}

const SPOUSE_FILER_LIMITS = [9_000_000, 9_500_000, 10_000_000];
/** Each spouse row has one amount per entry of `SPOUSE_FILER_LIMITS`. */
const ELDERLY_SPOUSE_AMOUNTS = [480_000, 320_000, 160_000];
const SPOUSE_AMOUNTS: Bands<number[]> = [
  [950_000, [380_000, 260_000, 130_000]],
  [1_000_000, [360_000, 240_000, 120_000]],
  [1_050_000, [310_000, 210_000, 110_000]],
  [1_100_000, [260_000, 180_000, 90_000]],
  [1_150_000, [210_000, 140_000, 70_000]],
  [1_200_000, [160_000, 110_000, 60_000]],
  [1_250_000, [110_000, 80_000, 40_000]],
  [1_300_000, [60_000, 40_000, 20_000]],
  [1_330_000, [30_000, 20_000, 10_000]],
];

const SPECIFIED_RELATIVE_AMOUNTS: Bands = [
  [850_000, 630_000],
  [900_000, 610_000],
  [950_000, 510_000],
  [1_000_000, 410_000],
  [1_050_000, 310_000],
  [1_100_000, 210_000],
  [1_150_000, 110_000],
  [1_200_000, 60_000],
  [1_230_000, 30_000],
];

/** The age on 31 December. By law a person ages on the eve of the birthday, so 1 January counts. */
export function calculateYearEndAge(year: number, birthDate: Day): number {
  return year - getYear(birthDate) + (birthDate.endsWith('-01-01') ? 1 : 0);
}

export function isDependant(year: TaxYear, { birthDate, income }: FamilyMember): boolean {
  return getYear(birthDate) <= year && income <= YEAR_RULES[year].dependantIncomeLimit;
}

export function calculateBasicDeduction(year: TaxYear, incomeBeforeLoss: number): number {
  return findBandValue(YEAR_RULES[year].basicDeduction, incomeBeforeLoss) ?? 0;
}

/** 配偶者控除 or 配偶者特別控除. */
export function calculateSpouseDeduction(year: TaxYear, spouse: FamilyMember, filerIncome: number): number {
  const isElderly = isDependant(year, spouse) && calculateYearEndAge(year, spouse.birthDate) >= 70;
  const amounts = isElderly ? ELDERLY_SPOUSE_AMOUNTS : findBandValue(SPOUSE_AMOUNTS, spouse.income);
  return amounts?.[SPOUSE_FILER_LIMITS.findIndex((limit) => filerIncome <= limit)] ?? 0;
}

export function calculateDependantDeduction(year: TaxYear, relative: FamilyMember): number {
  const age = calculateYearEndAge(year, relative.birthDate);
  if (!isDependant(year, relative) || age < 16) return 0;
  if (age >= 70) return relative.isParent && relative.isCohabiting ? 580_000 : 480_000;
  return age >= 19 && age <= 22 ? 630_000 : 380_000;
}

/** 特定親族特別控除. */
export function calculateSpecifiedRelativeDeduction(year: TaxYear, relative: FamilyMember): number {
  const age = calculateYearEndAge(year, relative.birthDate);
  if (isDependant(year, relative) || age < 19 || age > 22) return 0;
  return findBandValue(SPECIFIED_RELATIVE_AMOUNTS, relative.income) ?? 0;
}

export function calculateDisabilityDeduction(
  disability: Disability = 'none',
  isCohabitingRelative = false,
): number {
  if (disability === 'special') return isCohabitingRelative ? 750_000 : 400_000;
  return disability === 'ordinary' ? 270_000 : 0;
}

/** 寡婦控除 or ひとり親控除. */
export function calculateParentDeduction(
  year: TaxYear,
  status: DeductionsAnswer['parentStatus'],
  incomeBeforeLoss: number,
): number {
  if (status === 'none' || incomeBeforeLoss > 5_000_000) return 0;
  return status === 'widow' ? 270_000 : YEAR_RULES[year].singleParentDeduction;
}

/** Business and salary income both come from work, so the limit on other income always holds. */
export function calculateWorkingStudentDeduction(year: TaxYear, incomeBeforeLoss: number): number {
  return incomeBeforeLoss <= YEAR_RULES[year].workingStudentIncomeLimit ? 270_000 : 0;
}

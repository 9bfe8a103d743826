import type { TaxYear } from '../years';
import type { Bands } from './arithmetic';

interface YearRules {
  minimumSalaryDeduction: number;
  /** The highest gross pay at which the minimum deduction applies. */
  minimumSalaryDeductionLimit: number;
  /** Fixed salary incomes just above that limit. */
  salarySteps: Bands;
  basicDeduction: Bands;
  /** The highest income of a spouse or dependant. */
  dependantIncomeLimit: number;
  workingStudentIncomeLimit: number;
  singleParentDeduction: number;
  /** The step of the new general life-insurance scale for a filer with a dependant under 23. */
  parentLifeInsuranceUnit: number;
  surtaxPerMille: number;
  /** Limits of 青色申告特別控除 for double-entry books filed on time. `certified` is 優良な電子帳簿. */
  blueLimits: Record<'etax' | 'paper', { standard: number; certified: number }>;
  /** Simple books lose their deduction when revenue two years earlier exceeded this. */
  simpleBooksRevenueLimit: number;
}

const HIGH_INCOME_BASIC_DEDUCTION: Bands = [
  [24_000_000, 480_000],
  [24_500_000, 320_000],
  [25_000_000, 160_000],
];

const RULES_2025: YearRules = {
  minimumSalaryDeduction: 650_000,
  minimumSalaryDeductionLimit: 1_899_999,
  salarySteps: [],
  basicDeduction: [
    [1_320_000, 950_000],
    [3_360_000, 880_000],
    [4_890_000, 680_000],
    [6_550_000, 630_000],
    [23_500_000, 580_000],
    ...HIGH_INCOME_BASIC_DEDUCTION,
  ],
  dependantIncomeLimit: 580_000,
  workingStudentIncomeLimit: 850_000,
  singleParentDeduction: 350_000,
  parentLifeInsuranceUnit: 20_000,
  surtaxPerMille: 21,
  blueLimits: {
    etax: { standard: 650_000, certified: 650_000 },
    paper: { standard: 550_000, certified: 650_000 },
  },
  simpleBooksRevenueLimit: Infinity,
};

const RULES_2026: YearRules = {
  ...RULES_2025,
  minimumSalaryDeduction: 740_000,
  minimumSalaryDeductionLimit: 2_190_999,
  salarySteps: [
    [2_192_999, 1_451_000],
    [2_195_999, 1_453_000],
    [2_199_999, 1_456_000],
  ],
  basicDeduction: [
    [4_890_000, 1_040_000],
    [6_550_000, 670_000],
    [23_500_000, 620_000],
    ...HIGH_INCOME_BASIC_DEDUCTION,
  ],
  dependantIncomeLimit: 620_000,
  workingStudentIncomeLimit: 890_000,
  parentLifeInsuranceUnit: 30_000,
};

const RULES_2027: YearRules = {
  ...RULES_2026,
  singleParentDeduction: 380_000,
  // 復興 1.1% plus 防衛 1%. Their rounding is unpublished, so they are rounded once, together.
  surtaxPerMille: 21,
  blueLimits: {
    etax: { standard: 650_000, certified: 750_000 },
    paper: { standard: 100_000, certified: 100_000 },
  },
  simpleBooksRevenueLimit: 10_000_000,
};

export const YEAR_RULES: Record<TaxYear, YearRules> = {
  2025: RULES_2025,
  2026: RULES_2026,
  2027: RULES_2027,
};

import { describe, expect, it } from 'vitest';
import { calculateFamilyWorkerDeduction, getBlueLimit } from '../src/tax/rules/businessDeductions';
import { calculateConsumptionTax } from '../src/tax/rules/consumptionTax';
import {
  buildDepreciationSchedule,
  calculatePrivateUseDecline,
  calculateUsedAssetLife,
} from '../src/tax/rules/depreciation';
import { allocateLosses, calculateBracketTax, calculateIncomeTax } from '../src/tax/rules/incomeTax';
import { getTransitionalPercent } from '../src/tax/rules/purchaseCredit';
import { calculateSalaryIncome } from '../src/tax/rules/salary';
import { buildAsset } from './support/taxSource';

describe('income tax', () => {
  it.each([
    [2025, 61_100],
    [2026, 52_900],
  ])('of a blue courier in %i is %i', (year, expected) => {
    const input = { businessProfit: 3_288_540, blueLimit: 650_000, socialInsurance: 560_000 };
    expect(calculateIncomeTax(year, input).payable).toBe(expected);
  });

  it.each([
    [1_950_000, 97_500],
    [3_300_000, 232_500],
    [6_950_000, 962_500],
    [18_000_000, 4_404_000],
    [40_001_000, 13_204_450],
  ])('on taxable income %i is %i', (taxableIncome, expected) => {
    expect(calculateBracketTax(taxableIncome)).toBe(expected);
  });

  it.each([
    [2025, 650_999, 0],
    [2025, 1_899_999, 1_249_999],
    [2025, 1_903_999, 1_250_000],
    [2026, 2_191_000, 1_451_000],
    [2026, 6_599_999, 4_836_800],
    [2026, 8_500_000, 6_550_000],
  ])('counts a %i salary of %i as %i', (year, salary, expected) => {
    expect(calculateSalaryIncome(year, salary)).toBe(expected);
  });

  it('refunds withheld tax to the yen', () => {
    expect(calculateIncomeTax(2026, { businessProfit: 2_040_000, withheld: 60_001 }).payable).toBe(-8951);
  });

  it('rounds the assessed tax before it subtracts prepaid tax', () => {
    expect(calculateIncomeTax(2026, { businessProfit: 2_040_000, prepaidTax: 60_000 }).payable).toBe(-9000);
  });

  it('offsets a business loss against salary', () => {
    expect(calculateIncomeTax(2026, { businessProfit: -560_000, salary: 5_000_000 }).incomeBeforeLoss).toBe(
      3_000_000,
    );
  });

  it('deducts the oldest loss first', () => {
    const losses = [2023, 2024, 2025].map((year) => ({ year, amount: 100 }));
    expect(allocateLosses(losses, 150).map(({ deducted }) => deducted)).toEqual([100, 50, 0]);
  });
});

describe('deductions', () => {
  const child = { birthDate: '2016-04-01', income: 0 };

  it.each([
    ['a single parent in 2026', 2026, { parentStatus: 'single_parent' }, { parent: 350_000 }],
    ['a single parent in 2027', 2027, { parentStatus: 'single_parent' }, { parent: 380_000 }],
    [
      'a widow over the income limit',
      2026,
      { parentStatus: 'widow', businessProfit: 5_000_001 },
      { parent: 0 },
    ],
    [
      'a student at the income limit',
      2026,
      { isWorkingStudent: true, businessProfit: 890_000 },
      { workingStudent: 270_000 },
    ],
    [
      'a severely disabled child under 16',
      2026,
      { relatives: [{ ...child, disability: 'special', isCohabiting: true }] },
      { disability: 750_000, dependants: 0 },
    ],
    [
      'a child who turns 16 on 1 January',
      2026,
      { relatives: [{ ...child, birthDate: '2011-01-01' }] },
      { dependants: 380_000 },
    ],
    [
      'life insurance of a parent in 2025',
      2025,
      { life: { newGeneral: 120_000 }, relatives: [child] },
      { lifeInsurance: 40_000 },
    ],
    [
      'life insurance of a parent in 2026',
      2026,
      { life: { newGeneral: 120_000 }, relatives: [child] },
      { lifeInsurance: 60_000 },
    ],
    [
      'self-medication above the medical deduction',
      2026,
      { medicalPaid: 110_000, selfMedication: 50_000 },
      { medical: 0, selfMedication: 38_000 },
    ],
    [
      'an elderly spouse above the dependant limit',
      2025,
      { spouse: { birthDate: '1950-05-05', income: 580_001 } },
      { spouse: 380_000 },
    ],
    [
      'income before a carried loss',
      2026,
      { businessProfit: 5_000_000, lossBroughtForward: 3_200_000, medicalPaid: 150_000 },
      { basic: 670_000, medical: 60_000 },
    ],
  ])('follow the rule for %s', (_, year, input, expected) => {
    expect(calculateIncomeTax(year, { businessProfit: 3_000_000, ...input }).deductions).toMatchObject(
      expected,
    );
  });

  it.each([
    [2026, { basis: 'etax' }, 650_000],
    [2026, { basis: 'paper' }, 550_000],
    [2026, { basis: 'etax', isLate: true }, 100_000],
    [2027, { basis: 'paper' }, 100_000],
    [2027, { basis: 'etax', isCertified: true }, 750_000],
    [2027, { basis: 'simple', revenueTwoYearsAgo: 10_000_001 }, 0],
  ])('limit the %i blue deduction with %o to %i', (year, conditions, expected) => {
    expect(getBlueLimit(year, conditions)).toBe(expected);
  });

  it('limit a white family worker to an equal share of the profit', () => {
    expect(calculateFamilyWorkerDeduction('spouse', 1_500_000, 1)).toBe(750_000);
  });
});

describe('depreciation', () => {
  it.each([
    ['a new van', {}, [330_660, 440_880, 440_880, 107_579]],
    [
      'a used van',
      { cost: 598_000, acquiredOn: '2025-08-31', elapsedMonths: 60 },
      [124_584, 299_000, 174_415],
    ],
    ['a van sold in March', { disposedOn: '2026-03-02' }, [330_660, 110_220]],
    [
      'a van converted after two private years',
      { acquiredOn: '2024-01-05', convertedOn: '2026-01-05' },
      [440_880, 285_119],
    ],
    ['a pooled asset', { cost: 100_000, method: 'pooled' }, [33_334, 33_334, 33_332]],
    ['an immediate write-off', { cost: 250_000, method: 'immediate' }, [250_000]],
  ])('schedules %s', (_, fields, expected) => {
    expect(buildDepreciationSchedule(buildAsset(fields)).map(({ depreciation }) => depreciation)).toEqual(
      expected,
    );
  });

  it('drops the fraction of a used life', () => {
    expect(calculateUsedAssetLife(6, 34)).toBe(3);
  });

  it('keeps 5% of the cost after long private use', () => {
    expect(calculatePrivateUseDecline(1_000_000, 3, 120)).toBe(950_000);
  });
});

describe('consumption tax', () => {
  it.each([
    ['general', 343_400],
    ['simplified', 240_000],
    ['special20', 95_800],
    ['special30', 143_900],
  ])('of a courier under %s is %i', (method, expected) => {
    expect(
      calculateConsumptionTax(method, { sales: { 10: 5_280_000 }, purchases: { 10: 1_501_000 } })
        .totalPayable,
    ).toBe(expected);
  });

  it('does not round a refund to hundreds', () => {
    expect(calculateConsumptionTax('general', { purchases: { 10: 1_000_000 } })).toMatchObject({
      national: -70_909,
      local: -19_999,
    });
  });

  it('rounds the credit on unregistered purchases only once', () => {
    const transitionalPurchases = [{ rate: 10, creditPercent: 70, amount: 401_000 }];
    // 401,000 × 7.8/110 × 70% = 19,904.18
    expect(calculateConsumptionTax('general', { transitionalPurchases }).transitionalCredit[10]).toBe(19_904);
  });

  it('credits an asset sale at 60% under the simplified method', () => {
    const input = { sales: { 10: 5_500_000 }, assetSales: { 10: 1_100_000 } };
    expect(calculateConsumptionTax('simplified', input).inputCredit[10]).toBe(156_000 + 46_800);
  });

  it.each([
    ['2026-09-30', 80],
    ['2026-10-01', 70],
    ['2028-10-01', 50],
    ['2030-10-01', 30],
    ['2031-10-01', 0],
  ])('credits an unregistered purchase on %s at %i%%', (date, expected) => {
    expect(getTransitionalPercent(date)).toBe(expected);
  });
});

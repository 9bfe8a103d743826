import { describe, expect, it } from 'vitest';
import { buildPreview } from '../src/tax/preview';
import {
  buildAsset,
  buildCost,
  buildEntry,
  buildSale,
  calculateSource,
  listWarningCodes,
} from './support/taxSource';

const UNREGISTERED = { name: 'みさき便', address: '', invoiceRegNo: null };
const GENERAL = { consumption: { choice: 'general' } };

describe('the consumption tax status', () => {
  it.each([
    ['unregistered with low sales', { business: UNREGISTERED }, 10_000_000, {}, null],
    ['unregistered with high sales', { business: UNREGISTERED }, 10_000_001, {}, 'general'],
    ['registered with low net sales', {}, 11_000_000, {}, 'special20'],
    ['registered with high net sales', {}, 11_000_002, {}, 'general'],
    ['high sales but a low base period', {}, 30_000_000, { baseSalesOverLimit: 'no' }, 'special20'],
    ['low sales but a high base period', {}, 1_000_000, { baseSalesOverLimit: 'yes' }, 'general'],
    ['taxable by election', { business: UNREGISTERED }, 1_000_000, { isOtherwiseTaxable: true }, 'general'],
    ['registered only next year', {}, 1_000_000, { registeredFrom: '2027-01-01' }, null],
    [
      'an election above 50 million',
      {},
      1_000_000,
      { choice: 'simplified', baseSales: 50_000_001 },
      'general',
    ],
  ])('when %s', (_, fields, sales, answer, expectedMethod) => {
    const answers = { consumption: { choice: 'unknown', ...answer } };
    expect(
      calculateSource({ ...fields, entries: [buildSale(sales)], answers }).settings.consumption.method,
    ).toBe(expectedMethod);
  });

  it('taxes only what follows a mid-year registration', () => {
    const entries = ['2026-06-30', '2026-07-01'].flatMap((workDate) => [
      buildSale(1_100_000, { workDate }),
      buildCost('fuel', 110_000, { workDate }),
    ]);
    const { consumptionTaxInput } = calculateSource({
      entries,
      answers: { consumption: { choice: 'general', registeredFrom: '2026-07-01' } },
    });
    expect(consumptionTaxInput).toMatchObject({ sales: { 10: 1_100_000 }, purchases: { 10: 110_000 } });
  });

  it('fully credits only an unregistered purchase under 10,000 yen', () => {
    const entries = [9999, 10_000].map((amount) =>
      buildCost('outsourcing', amount, { supplierRegistered: false }),
    );
    expect(calculateSource({ entries, answers: GENERAL }).consumptionTaxInput.purchases[10]).toBe(9999);
  });

  it('is a draft when the assumed general method is cheaper than a possible election', () => {
    expect(
      listWarningCodes({ entries: [buildSale(22_000_000), buildCost('outsourcing', 16_500_000)] }),
    ).toContain('consumption_draft');
  });
});

describe('the vehicle share', () => {
  const entries = [buildSale(500_000), buildCost('fuel', 100_001), buildCost('toll', 10_000)];
  const mileage = [{ months: ['2026-06'], tripKm: 8590, odometerKm: 10_000 }];

  it('comes from trips that cover every working month', () => {
    expect(calculateSource({ entries, mileage }).books.closing).toMatchObject({
      燃料費: 85_000,
      旅費交通費: 10_000,
    });
  });

  it('is 100% when a working month has no trip', () => {
    const julySale = buildSale(1, { workDate: '2026-07-01' });
    expect(calculateSource({ entries: [...entries, julySale], mileage }).settings.vehiclePercent).toBe(100);
  });

  it('also limits the consumption tax credit', () => {
    const assets = [buildAsset({ cost: 1_000_000, acquiredOn: '2026-06-01' })];
    expect(
      calculateSource({ entries, mileage, assets, answers: GENERAL }).consumptionTaxInput.purchases[10],
    ).toBe(945_000);
  });
});

describe('a pass-through toll', () => {
  const billedToll = buildEntry('receivable', 'pass_through', 7920, { taxRate: 0 });
  const driverToll = buildEntry('pass_through', 'payable', 7920, { taxRate: 0 });

  it.each([
    ['paid as an expense and billed', [buildCost('toll', 7920), billedToll], 0],
    ['billed without an expense', [billedToll], 0],
    [
      'paid by a driver and billed, beside an own toll',
      [driverToll, billedToll, buildCost('toll', 1000)],
      -1000,
    ],
    ['paid by a driver and never billed', [driverToll], -7920],
  ])('%s gives the right profit', (_, entries, expectedProfit) => {
    expect(calculateSource({ entries }).profitAndLoss.profit).toBe(expectedProfit);
  });

  it('gives no consumption tax credit', () => {
    expect(
      calculateSource({ entries: [buildCost('toll', 9020), billedToll], answers: GENERAL })
        .consumptionTaxInput.purchases[10],
    ).toBe(1100);
  });

  it('leaves own tolls alone when the user never records passed-through ones', () => {
    const answers = { balances: { isPassThroughExpensed: false } };
    expect(
      calculateSource({ entries: [buildCost('toll', 1000), billedToll], answers }).profitAndLoss.profit,
    ).toBe(-1000);
  });
});

describe('an immediate write-off', () => {
  const asset = { cost: 360_000, acquiredOn: '2026-12-01', method: 'immediate' };

  it('falls back to straight line on a white return', () => {
    expect(calculateSource({ assets: [buildAsset(asset)] }).books.closing.減価償却費).toBe(10_020);
  });

  it('stops at 3 million yen a year', () => {
    const assets = Array.from({ length: 9 }, () => buildAsset(asset));
    expect(
      calculateSource({ assets, answers: { filing: { choice: 'blue' } } }).books.closing.減価償却費,
    ).toBe(8 * 360_000 + 10_020);
  });
});

describe('the return', () => {
  const entries = [buildSale(3_000_000)];

  it('does not claim a family worker as a spouse', () => {
    const relatives = [{ name: '花子', relation: 'spouse', birthDate: '1987-02-03', isFamilyWorker: true }];
    const { incomeTax } = calculateSource({
      entries,
      answers: { deductions: { choice: 'entered', relatives } },
    });
    expect(incomeTax).toMatchObject({ businessIncome: 2_140_000, deductions: { spouse: 0 } });
  });

  it.each([
    ['2027-03-15', 650_000],
    ['2027-03-16', 100_000],
  ])('calculated on %s has a blue deduction of %i', (today, expected) => {
    expect(
      calculateSource({ entries, today, answers: { filing: { choice: 'blue' } } }).incomeTax.blueDeduction,
    ).toBe(expected);
  });

  it('states what a blue return would save', () => {
    expect(buildPreview(calculateSource({ entries })).defaults[0].effect.ja).toContain('¥33,700減ります');
  });

  it('warns when the gain on a van exceeds the allowance', () => {
    const assets = [buildAsset({ acquiredOn: '2020-01-01', disposedOn: '2026-05-01', salePrice: 600_000 })];
    expect(listWarningCodes({ assets })).toContain('asset_gain_taxable');
  });

  it('names the months without sales', () => {
    const { warnings } = buildPreview(calculateSource({ entries }));
    expect(warnings.find(({ code }) => code === 'months_without_sales').message.ja).toContain(
      '1・2・3・4・5・7・8・9・10・11・12月',
    );
  });

  it('refuses an earlier loss without an amount', () => {
    expect(() => calculateSource({ answers: { loss: { choice: 'entered' } } })).toThrow('lastYear');
  });

  it('marks 2027 as an estimate', () => {
    expect(listWarningCodes({ year: 2027 })).toContain('estimate');
  });
});

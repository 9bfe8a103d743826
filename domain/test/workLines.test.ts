import { describe, expect, it } from 'vitest';
import { buildWorkLines, priceWork } from '../src/monthEnd/workLines';

const WORK = { date: '2026-12-10', deliveries: 100, hours: 8.2, runs: 3, tolls: 0, isRepeat: false };
const RATES = [{ from: null, billRate: 190, payRate: 160 }];

function buildLines(records, { unit = 'parcel', rates = RATES, closingDay = 31 } = {}) {
  const work = records.map((record) =>
    priceWork({ ...WORK, ...record }, { name: '配送', unit, rates }, 'billRate'),
  );
  return buildWorkLines(work, closingDay);
}

describe('work lines', () => {
  it.each([
    ['parcel', 300],
    ['day', 3],
    ['hour', 24.6],
    ['run', 9],
  ])('sum three days by the %s to %d', (unit, qty) => {
    const records = [{ date: '2026-12-01' }, { date: '2026-12-02' }, { date: '2026-12-03' }];
    expect(buildLines(records, { unit })).toMatchObject([
      { qty, workFrom: '2026-12-01', workTo: '2026-12-03' },
    ]);
  });

  it('split where the rate changes', () => {
    const rates = [...RATES, { from: '2026-12-16', billRate: 200, payRate: 170 }];
    const lines = buildLines([{ date: '2026-12-15' }, { date: '2026-12-16' }], { rates });
    expect(lines.map(({ unitPrice }) => unitPrice)).toEqual([190, 200]);
  });

  it('split at 31 December', () => {
    const lines = buildLines([{ date: '2026-12-21' }, { date: '2026-12-31' }, { date: '2027-01-01' }], {
      closingDay: 20,
    });
    expect(lines).toMatchObject([
      { qty: 200, workTo: '2026-12-31' },
      { qty: 100, workFrom: '2027-01-01' },
    ]);
  });

  it('split where the transitional tax credit changes', () => {
    expect(buildLines([{ date: '2026-09-30' }, { date: '2026-10-01' }], { closingDay: 20 })).toHaveLength(2);
  });

  it('split at the closing day', () => {
    expect(buildLines([{ date: '2026-11-20' }, { date: '2026-11-21' }], { closingDay: 20 })).toHaveLength(2);
  });

  it('of one assignment stay together across a rate change', () => {
    const work = [
      { date: '2026-12-01', description: '宅配', qty: 1, unitPrice: 190 },
      { date: '2026-12-02', description: '企業配', qty: 1, unitPrice: 300 },
      { date: '2026-12-16', description: '宅配', qty: 1, unitPrice: 200 },
    ];
    expect(buildWorkLines(work, 31).map(({ description }) => description)).toEqual([
      '宅配',
      '宅配',
      '企業配',
    ]);
  });

  it('sum tolls on one untaxed line', () => {
    expect(buildLines([{ tolls: 1320 }, { tolls: 500 }])[1]).toMatchObject({
      qty: 1,
      unitPrice: 1820,
      taxRate: 0,
    });
  });

  it('count a daily rate once for a day with two records', () => {
    expect(buildLines([{}, { isRepeat: true }], { unit: 'day' })).toMatchObject([{ qty: 1 }]);
  });
});

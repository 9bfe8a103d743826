import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addGrossAmounts, calculateTotals } from '../src/invoicing/totals';
import { calculatePrice, sumBy, TAX_RATES } from '../src/money';

const createLine = (unitPrice, taxRate = 10, qty = 1) => ({ qty, unitPrice, taxRate });

describe('calculateTotals', () => {
  it('totals 10,000 at 10% and 3,000 at 8% as 14,240', () => {
    const totals = calculateTotals({ lines: [createLine(10_000), createLine(3000, 8)], taxIncluded: false });
    expect(totals).toMatchObject({ subtotal: 13_000, taxByRate: { 10: 1000, 8: 240 }, total: 14_240 });
  });

  it('rounds once per rate, not per line', () => {
    const lines = [createLine(105), createLine(105), createLine(105)];
    expect(calculateTotals({ lines, taxIncluded: false }).taxByRate).toEqual({ 10: 31 });
  });

  it('multiplies a decimal quantity without floating-point error', () => {
    expect(calculateTotals({ lines: [createLine(1500, 10, 8.2)], taxIncluded: false }).subtotal).toBe(12_300);
  });

  it('extracts the tax from a tax-inclusive price', () => {
    expect(calculateTotals({ lines: [createLine(3300)], taxIncluded: true })).toMatchObject({
      subtotal: 3000,
      total: 3300,
    });
  });

  it('does not tax a pass-through line', () => {
    expect(calculateTotals({ lines: [createLine(1320, 0)], taxIncluded: false }).total).toBe(1320);
  });
});

describe('money properties', () => {
  const thousandths = fc.integer({ min: 1, max: 1_000_000 });
  const unitPrice = fc.integer({ min: 0, max: 100_000 });
  const line = fc.record({
    qty: thousandths.map((value) => value / 1000),
    unitPrice,
    taxRate: fc.constantFrom(...TAX_RATES),
  });
  const invoice = fc.record({ lines: fc.array(line), taxIncluded: fc.boolean() });

  it('prices a line as integer arithmetic does', () => {
    fc.assert(
      fc.property(thousandths, unitPrice, (quantity, price) => {
        expect(calculatePrice(quantity / 1000, price)).toBe(
          Number((BigInt(quantity) * BigInt(price)) / 1000n),
        );
      }),
    );
  });

  it('makes the total equal the subtotal plus the taxes', () => {
    fc.assert(
      fc.property(invoice, (draft) => {
        const { subtotal, taxByRate, total } = calculateTotals(draft);
        expect(total).toBe(subtotal + sumBy(Object.values(taxByRate), Number));
      }),
    );
  });

  it('rounds each tax down by less than one yen', () => {
    fc.assert(
      fc.property(fc.array(line), (lines) => {
        for (const { rate, net, tax } of calculateTotals({ lines, taxIncluded: false }).rates) {
          expect(BigInt(tax)).toBe((BigInt(net) * BigInt(rate)) / 100n);
        }
      }),
    );
  });

  it('does not depend on the order of lines', () => {
    fc.assert(
      fc.property(invoice, (draft) => {
        expect(calculateTotals({ ...draft, lines: draft.lines.toReversed() })).toEqual(
          calculateTotals(draft),
        );
      }),
    );
  });

  it('splits the total over the lines without a remainder', () => {
    fc.assert(
      fc.property(invoice, (draft) => {
        expect(sumBy(addGrossAmounts(draft), ({ gross }) => gross)).toBe(calculateTotals(draft).total);
      }),
    );
  });
});

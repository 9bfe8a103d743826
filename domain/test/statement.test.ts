import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { deductionInput } from '../src/contract/monthEnd/deductions';
import { statementInput } from '../src/contract/monthEnd/statements';
import { calculateNetIncome } from '../src/contract/incomes';
import { DEFAULT_TERMS } from '../src/invoicing/terms';
import { sumBy } from '../src/money';
import { DEDUCTION_KINDS } from '../src/monthEnd/deductions';
import { splitIntoIncomes } from '../src/monthEnd/incomeParts';
import { completeStatement, getLatestDueDate, getStatementStage } from '../src/monthEnd/statement';

function buildStatement(lines, deductions) {
  const period = { periodStart: '2026-12-21', periodEnd: '2027-01-20' };
  const input = statementInput.parse({ driverUserId: crypto.randomUUID(), ...period, lines, deductions });
  return completeStatement(input, DEFAULT_TERMS, '2027-01-21');
}

describe('the transfer', () => {
  it('is 269,500 for pay of 300,000 less a royalty of 30,000 and a lease of 25,000', () => {
    const deductions = [
      { kind: 'royalty', amount: 30_000 },
      { kind: 'lease', amount: 25_000 },
    ];
    expect(buildStatement([{ description: '配送', qty: 1, unitPrice: 300_000 }], deductions).total).toBe(
      269_500,
    );
  });

  it('cannot be reduced by a line for the bank fee', () => {
    const lines = [
      { description: '配送', qty: 1, unitPrice: 300_000 },
      { description: '振込手数料', qty: 1, unitPrice: -400 },
    ];
    expect(() => buildStatement(lines, [])).toThrow('deduction_is_bank_fee');
  });

  it("equals the net of the driver's income records", () => {
    const line = fc.record({
      description: fc.constant('配送'),
      qty: fc.integer({ min: 1, max: 999 }),
      unitPrice: fc.integer({ min: 1, max: 999 }),
      taxRate: fc.constantFrom(10, 8, 0),
      workTo: fc.constantFrom('2026-12-31', '2027-01-20'),
    });
    const deduction = fc.record({ kind: fc.constantFrom(...DEDUCTION_KINDS), amount: fc.nat(99_999) });
    fc.assert(
      fc.property(fc.array(line), fc.array(deduction), (lines, deductions) => {
        const statement = buildStatement(
          [{ description: '配送', qty: 1, unitPrice: 105 }, ...lines],
          deductions,
        );
        expect(sumBy(splitIntoIncomes(statement.lines, statement.deductions), calculateNetIncome)).toBe(
          statement.total,
        );
      }),
    );
  });
});

describe('a deduction', () => {
  it("is booked in December as far as it exceeds the driver's January pay", () => {
    const { lines, deductions } = buildStatement(
      [
        { description: '配送', qty: 1, unitPrice: 200_000, workTo: '2026-12-31' },
        { description: '配送', qty: 1, unitPrice: 10_000, workTo: '2027-01-05' },
      ],
      [{ kind: 'lease', amount: 35_000 }],
    );
    expect(splitIntoIncomes(lines, deductions)).toMatchObject([
      { gross: 220_000, deductions: [{ category: 'lease', amount: 27_500 }] },
      { gross: 11_000, deductions: [{ category: 'lease', amount: 11_000 }] },
    ]);
  });

  it('takes its share of the pay only, rounded down', () => {
    const lines = [
      { description: '配送', qty: 1, unitPrice: 1999 },
      { description: '高速代', qty: 1, unitPrice: 5000, taxRate: 0 },
    ];
    expect(buildStatement(lines, [{ kind: 'royalty', percent: 12.5 }]).deductions[0].amount).toBe(249);
  });

  it.each(['振込手数料', '振り込み 手数料', 'Bank fee'])('cannot be labelled %s', (note) => {
    const { error } = deductionInput.safeParse({ kind: 'royalty', amount: 440, note });
    expect(error.issues).toMatchObject([{ message: 'deduction_is_bank_fee' }]);
  });
});

describe('the latest lawful due date', () => {
  it.each([
    ['2027-01-01', '2027-02-28'],
    ['2026-12-21', '2027-02-20'],
    ['2026-12-31', '2027-02-28'],
  ])('for work from %s is %s', (periodStart, expected) => {
    expect(getLatestDueDate({ periodStart, lines: [] })).toBe(expected);
  });

  it('counts from late work that precedes the period', () => {
    expect(getLatestDueDate({ periodStart: '2027-01-01', lines: [{ workFrom: '2026-12-10' }] })).toBe(
      '2027-02-09',
    );
  });
});

describe('an unconfirmed statement sent on 8 January', () => {
  const statement = { sentAt: '2027-01-08T01:00:00Z' };

  it.each([
    ['2027-01-15', 'awaiting'],
    ['2027-01-16', 'deemed'],
  ])('on %s is %s', (today, expected) => {
    expect(getStatementStage(statement, today)).toBe(expected);
  });

  it('is never deemed confirmed once questioned', () => {
    expect(getStatementStage({ ...statement, questionedAt: '2027-01-09T01:00:00Z' }, '2027-03-01')).toBe(
      'questioned',
    );
  });
});

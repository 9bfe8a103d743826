import { describe, expect, it } from 'vitest';
import { getJstDay } from '../src/dates';
import { calculateDueDate, DEFAULT_TERMS, getLastClosedPeriod } from '../src/invoicing/terms';

describe('payment terms', () => {
  it('makes 翌月末 after February 28 fall on March 31', () => {
    expect(calculateDueDate(DEFAULT_TERMS, '2027-02-28', '2027-02-28')).toBe('2027-03-31');
  });

  it('moves a due date that precedes the issue date to the next payment day', () => {
    expect(calculateDueDate({ ...DEFAULT_TERMS, paymentDay: 5 }, '2026-12-31', '2027-01-08')).toBe(
      '2027-02-05',
    );
  });

  it('finds the last closed period for closing day 20', () => {
    expect(getLastClosedPeriod(20, '2027-01-08')).toEqual({ from: '2026-11-21', to: '2026-12-20' });
  });
});

describe('getJstDay', () => {
  it('changes day at midnight in Japan', () => {
    expect(['2026-12-31T14:59:59Z', '2026-12-31T15:00:00Z'].map(getJstDay)).toEqual([
      '2026-12-31',
      '2027-01-01',
    ]);
  });
});

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addMilliseconds, getJstDay, HOUR_MS, toInstant } from '../src/dates';
import {
  buildInterval,
  expandWeekly,
  findOverlappingShiftIds,
  isOverlapping,
  isTodayShift,
} from '../src/team/shifts';

describe('buildInterval', () => {
  it('puts an earlier end time on the next day', () => {
    expect(buildInterval('2027-01-31', '22:00', '06:00').end).toBe(toInstant('2027-02-01', '06:00'));
  });
});

describe('expandWeekly', () => {
  it('takes the weekday in Japan for a shift that starts on the previous day in UTC', () => {
    const mondayMorning = buildInterval('2027-03-01', '05:00', '12:00');
    const intervals = expandWeekly(mondayMorning, { repeatUntil: '2027-03-09', repeatWeekdays: [1] });
    expect(intervals.map(({ start }) => getJstDay(start))).toEqual(['2027-03-01', '2027-03-08']);
  });
});

describe('isTodayShift', () => {
  const overnightShift = buildInterval('2027-03-01', '22:00', '06:00');

  it.each([
    ['2027-02-28', '23:59', false],
    ['2027-03-01', '00:00', true],
    ['2027-03-02', '05:59', true],
    ['2027-03-02', '06:00', false],
  ])('for an overnight shift on 03-01, at %s %s, is %s', (day, time, expected) => {
    expect(isTodayShift(overnightShift, toInstant(day, time))).toBe(expected);
  });
});

describe('findOverlappingShiftIds', () => {
  const toTimestamp = (hourCount) => addMilliseconds(toInstant('2027-03-01'), hourCount * HOUR_MS);
  const arbitraryShift = fc
    .tuple(fc.constantFrom('a', 'b'), fc.nat(100), fc.integer({ min: 1, max: 24 }))
    .map(([driverUserId, startHour, hourCount]) => ({
      driverUserId,
      start: toTimestamp(startHour),
      end: toTimestamp(startHour + hourCount),
      declinedAt: null,
    }));

  it('agrees with comparing every pair', () => {
    fc.assert(
      fc.property(fc.array(arbitraryShift), (unsorted) => {
        const shifts = unsorted
          .toSorted((first, second) => first.start.localeCompare(second.start))
          .map((shift, index) => ({ ...shift, id: String(index) }));
        const expected = shifts.filter((shift) =>
          shifts.some(
            (other) =>
              other !== shift && other.driverUserId === shift.driverUserId && isOverlapping(shift, other),
          ),
        );
        expect(findOverlappingShiftIds(shifts)).toEqual(new Set(expected.map(({ id }) => id)));
      }),
    );
  });
});

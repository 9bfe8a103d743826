import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays, addMilliseconds, HOUR_MS, toInstant } from '../src/dates';
import { buildDeviceSchedule } from '../src/notifications/deviceSchedule';
import {
  getDueRange,
  getDueTime,
  listCurrentReminders,
  listReminders,
  REMINDER_KINDS,
} from '../src/notifications/reminders';

const NOW = toInstant('2027-01-08', '12:00');

const buildSubject = (kind, dueAt, id = 'id') => ({ kind, dueAt, id, businessId: 'business' });
const getFireTimes = (reminders) => reminders.map(({ fireAt }) => fireAt);

describe('reminder times', () => {
  it('fall on the previous day for a shift just after midnight', () => {
    const subject = buildSubject('shift', toInstant('2027-01-01', '00:10'));
    expect(getFireTimes(listReminders(subject))).toEqual([toInstant('2026-12-31', '23:40')]);
  });

  it('are 09:00 in Japan, 3 days before and on an invoice’s due date', () => {
    const subject = buildSubject('invoice', getDueTime('2028-03-01'));
    expect(getFireTimes(listReminders(subject))).toEqual([
      '2028-02-27T00:00:00.000Z',
      '2028-03-01T00:00:00.000Z',
    ]);
  });
});

describe('current reminders', () => {
  const kinds = fc.constantFrom(...REMINDER_KINDS);
  const times = fc.integer({ min: -2000, max: 2000 }).map((hours) => addMilliseconds(NOW, hours * HOUR_MS));

  it('are only the latest for a subject that is entered late', () => {
    const subject = buildSubject('vehicle_shaken', getDueTime('2027-01-10'));
    expect(getFireTimes(listCurrentReminders(subject, { from: NOW, to: NOW }))).toEqual([
      getDueTime('2027-01-03'),
    ]);
  });

  it('cover every reminder, however the sweeps are spaced', () => {
    fc.assert(
      fc.property(kinds, fc.array(times), (kind, sweepTimes) => {
        const subject = buildSubject(kind, NOW);
        const bounds = [toInstant('2026-01-01'), ...sweepTimes.toSorted(), toInstant('2028-01-01')];
        const found = bounds
          .slice(1)
          .flatMap((to, index) => listCurrentReminders(subject, { from: bounds[index], to }));
        expect([...new Set(getFireTimes(found))]).toEqual(getFireTimes(listReminders(subject)));
      }),
    );
  });

  it('are none for a subject outside the due range', () => {
    fc.assert(
      fc.property(kinds, times, (kind, dueAt) => {
        const range = { from: NOW, to: NOW };
        const dueRange = getDueRange(kind, range);
        fc.pre(dueAt < dueRange.from || dueAt > dueRange.to);
        expect(listCurrentReminders(buildSubject(kind, dueAt), range)).toEqual([]);
      }),
    );
  });
});

describe('the device schedule', () => {
  it('holds the 60 earliest reminders', () => {
    const days = Array.from({ length: 100 }, (_, index) => addDays('2027-01-09', index));
    const subjects = days.toReversed().map((day) => buildSubject('shift', toInstant(day, '08:00')));
    expect(getFireTimes(buildDeviceSchedule(subjects, NOW, 'ja'))).toEqual(
      days.slice(0, 60).map((day) => toInstant(day, '07:30')),
    );
  });

  it('omits reminders that have already fired', () => {
    const schedule = buildDeviceSchedule([buildSubject('invoice', getDueTime('2027-01-10'))], NOW, 'ja');
    expect(getFireTimes(schedule)).toEqual([getDueTime('2027-01-10')]);
  });

  it('merges invoices that are due together into one alert that opens the list', () => {
    const subjects = ['a', 'b', 'c'].map((id) => buildSubject('invoice', getDueTime('2027-01-10'), id));
    expect(buildDeviceSchedule(subjects, NOW, 'en')).toMatchObject([
      { targetRoute: 'Notifications', body: expect.stringContaining('and 2 more') },
    ]);
  });
});

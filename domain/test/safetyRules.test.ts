import { describe, expect, it } from 'vitest';
import { renderDocumentHtml } from '../src/documents/documentHtml';
import { getReportDeadlines } from '../src/safety/accidentReports';
import { listRegisterGaps } from '../src/safety/driverRegister';
import { getRefresherDueDay, isQualified } from '../src/safety/safetyManager';
import { calculateWaitMinutes, calculateWorkedHours } from '../src/safety/tripEvents';

describe('a safety manager', () => {
  const manager = {
    appointedOn: '2027-03-01',
    refreshers: [],
    isOperationsManager: false,
    dismissedOn: null,
  };

  it.each([
    [{}, '2029-03-01'],
    [{ refreshers: [{ completedOn: '2028-02-29' }] }, '2030-02-28'],
    [{ isOperationsManager: true }, null],
  ])('with %j has a refresher due on %s', (overrides, expected) => {
    expect(getRefresherDueDay({ ...manager, ...overrides })).toBe(expected);
  });

  it.each([
    [{ courseCompletedOn: '2025-03-01' }, true],
    [{ courseCompletedOn: '2025-02-28' }, false],
    [{ courseCompletedOn: '2025-02-28', refreshers: [{ completedOn: '2027-01-10' }] }, true],
    [{ courseCompletedOn: null }, false],
  ])('with %j is qualified: %s', (overrides, expected) => {
    expect(isQualified({ ...manager, ...overrides })).toBe(expected);
  });
});

describe('a driver register', () => {
  const register = {
    address: '東京都',
    birthDate: '1962-01-09',
    firstDutyOn: '2025-06-01',
    guidance: [
      { kind: 'new_driver', date: '2025-05-30' },
      { kind: 'general', date: '2026-01-09' },
    ],
    aptitudeTests: [{ kind: 'new_driver', date: '2025-05-30' }],
    leftOn: null,
  };

  it.each([
    ['2027-01-08', []],
    ['2027-01-09', ['elderly_test', 'elderly_guidance']],
    ['2027-01-10', ['general_guidance', 'elderly_test', 'elderly_guidance']],
  ])('on %s lacks %j', (today, expected) => {
    expect(listRegisterGaps(register, today)).toEqual(expected);
  });
});

describe('an accident', () => {
  const accident = {
    occurredAt: '2026-12-31T16:00:00.000Z',
    deathCount: 0,
    seriousInjuryCount: 0,
    minorInjuryCount: 0,
    triggers: [],
  };

  it.each([
    [{ minorInjuryCount: 1 }, { flashDueAt: null, reportDueOn: null }],
    [{ triggers: ['breakdown'] }, { flashDueAt: null, reportDueOn: '2027-01-31' }],
    [{ seriousInjuryCount: 1 }, { flashDueAt: '2027-01-01T16:00:00.000Z', reportDueOn: '2027-01-31' }],
  ])('with %j has the deadlines %j', (overrides, expected) => {
    expect(getReportDeadlines({ ...accident, ...overrides })).toEqual(expected);
  });
});

describe('waiting time', () => {
  const site = {
    arrivedTime: '23:20',
    handlingStartTime: '00:30',
    handlingEndTime: '01:00',
    departedTime: '01:00',
  };

  it.each([
    [null, 70],
    ['00:00', 30],
    ['23:00', 70],
  ])('with an appointment at %s is %i minutes', (appointedTime, expected) => {
    expect(calculateWaitMinutes({ ...site, appointedTime })).toBe(expected);
  });
});

it('takes rests out of the worked hours', () => {
  const rests = [{ startTime: '12:00', endTime: '12:45' }];
  expect(
    calculateWorkedHours([{ startAt: '2027-01-07T23:00:00Z', endAt: '2027-01-08T09:00:00Z', rests }]),
  ).toBe(9.25);
});

it("escapes users' text in a document that the phone prints", () => {
  const table = { type: 'table', columns: [{ label: '備考', width: 1 }], rows: [['<b>急ぎ</b>']] };
  expect(renderDocumentHtml({ title: '業務記録', blocks: [table] })).toContain('&lt;b&gt;急ぎ&lt;/b&gt;');
});

import { describe, expect, it } from 'vitest';
import { toInstant } from '../src/dates';
import { groupDuties, isRollCallMissing } from '../src/safety/duties';
import { getDutyProgress, listMissingSteps } from '../src/safety/dutySteps';

/** Times are written `DD HH:mm`, in December 2026. */
const getDay = (time) => `2026-12-${time.slice(0, 2)}`;
const parseTime = (time) => toInstant(getDay(time), time.slice(3));
const buildBase = (time) => ({ id: time, driverUserId: 'driver', vehicleId: 'van', date: getDay(time) });

const buildPre = (time, passed = true) => ({ ...buildBase(time), kind: 'pre', at: parseTime(time), passed });
const buildPost = (time) => ({ ...buildPre(time), kind: 'post' });
const buildTrip = (start, end) => ({
  ...buildBase(start),
  startAt: parseTime(start),
  endAt: end ? parseTime(end) : null,
});
const buildInspection = (time, passed = true) => ({
  ...buildBase(time),
  inspectedAt: parseTime(time),
  passed,
});

function splitByType(records) {
  return {
    rollCalls: records.filter(({ at }) => at),
    trips: records.filter(({ startAt }) => startAt),
    inspections: records.filter(({ inspectedAt }) => inspectedAt),
  };
}

const MORNING = [buildInspection('10 07:30'), buildPre('10 07:45')];
const DAY_TRIP = buildTrip('10 08:00', '10 18:00');
const WHOLE_DAY = [...MORNING, DAY_TRIP, buildPost('10 18:10')];
const NIGHT = [buildInspection('10 21:30'), buildPre('10 21:45'), buildTrip('10 22:00', '11 06:00')];

describe('listMissingSteps', () => {
  it.each([
    ['a whole day', WHOLE_DAY, '12 09:00', [[]]],
    ['a duty across midnight', [...NIGHT, buildPost('11 06:10')], '12 09:00', [[]]],
    ['a forgotten post-duty roll-call', [...MORNING, DAY_TRIP], '11 09:00', [['postRollCall']]],
    [
      'two nights, the first with no post-duty roll-call',
      [
        ...NIGHT,
        buildInspection('11 21:30'),
        buildPre('11 21:45'),
        buildTrip('11 22:00', '12 06:00'),
        buildPost('12 06:10'),
      ],
      '13 09:00',
      [['postRollCall'], []],
    ],
    [
      'two duties that begin on one day, the first with no post-duty roll-call',
      [
        buildInspection('10 00:20'),
        buildPre('10 00:30'),
        buildTrip('10 00:40', '10 08:00'),
        buildPre('10 23:30'),
      ],
      '11 00:05',
      [['postRollCall'], []],
    ],
    ['a duty still under way', [...MORNING, buildTrip('10 08:00')], '10 12:00', [[]]],
    [
      'a trip that was never ended',
      [...MORNING, buildTrip('10 08:00')],
      '11 09:00',
      [['tripEnd', 'postRollCall']],
    ],
    ['a departure with no checks', [buildTrip('10 08:00')], '10 09:00', [['inspection', 'preRollCall']]],
    ['a driver who was sent home', [buildPre('10 07:45', false)], '12 09:00', [[]]],
    [
      'a trip after a failed retest',
      [...WHOLE_DAY, buildPre('10 07:50', false)],
      '12 09:00',
      [['preRollCall']],
    ],
    [
      'a second duty with no roll-call',
      [...WHOLE_DAY, buildTrip('10 20:00')],
      '10 21:00',
      [[], ['preRollCall']],
    ],
  ])('handles %s', (_, records, now, expected) => {
    const { rollCalls, trips, inspections } = splitByType(records);
    expect(
      groupDuties(rollCalls, trips).map((duty) => listMissingSteps(duty, inspections, parseTime(now))),
    ).toEqual(expected);
  });
});

describe('getDutyProgress', () => {
  const getProgress = (records, now) => getDutyProgress(splitByType(records), 'driver', parseTime(now));

  it.each([
    ['a new day', WHOLE_DAY, '11 07:00', 'inspection'],
    ['a failed inspection', [buildInspection('10 07:30', false)], '10 07:40', 'inspection'],
    ['an inspection just before midnight', [buildInspection('10 23:58')], '11 00:01', 'preRollCall'],
    ['a failed roll-call', [MORNING[0], buildPre('10 07:45', false)], '10 07:50', 'preRollCall'],
    ['the morning checks', MORNING, '10 07:50', 'tripStart'],
    ['a trip left open for days', [...MORNING, buildTrip('10 08:00')], '13 07:00', 'tripEnd'],
    ['a night trip', NIGHT, '11 06:05', 'postRollCall'],
    ["yesterday's forgotten roll-call", [...MORNING, DAY_TRIP], '11 07:00', 'inspection'],
    ["last night's forgotten roll-call", NIGHT, '11 21:00', 'inspection'],
    ['the rest that follows a night duty', [...NIGHT, buildPost('11 06:10')], '11 21:00', 'inspection'],
    ['a whole day', WHOLE_DAY, '10 22:00', undefined],
  ])('finds the next step after %s', (_, records, now, expected) => {
    expect(getProgress(records, now).nextStep).toBe(expected);
  });

  it.each([
    [[...MORNING, buildTrip('10 08:00')], '10 21:00', ['long_duty']],
    [[...MORNING, buildTrip('10 08:00', '10 23:00')], '10 23:05', ['excessive_duty']],
    [[...WHOLE_DAY, buildPre('11 03:00')], '11 03:05', ['short_rest']],
    [WHOLE_DAY, '10 23:00', []],
  ])('warns about working time in case %#', (records, now, expected) => {
    expect(getProgress(records, now).warnings).toEqual(expected);
  });
});

describe('isRollCallMissing', () => {
  it.each([
    ['a passing retest', [buildPre('10 07:30', false), buildPre('10 07:45')], false],
    [
      'a roll-call in the minute of departure',
      [{ ...buildPre('10 08:00'), at: '2026-12-09T23:00:40.000Z' }],
      false,
    ],
    ['a roll-call after departure', [buildPre('10 08:01')], true],
    ["yesterday's roll-call", [buildPre('09 08:30')], true],
    ["another driver's roll-call", [{ ...buildPre('10 07:45'), driverUserId: 'other' }], true],
    ['the roll-call of a finished duty', [buildPre('10 03:00'), buildPost('10 06:00')], true],
  ])('judges %s', (_, rollCalls, expected) => {
    expect(isRollCallMissing(DAY_TRIP, rollCalls)).toBe(expected);
  });
});

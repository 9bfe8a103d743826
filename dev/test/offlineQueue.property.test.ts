import { createVanDriver, createVanOwner } from '@hakobicho/backend/test/support/safety';
import { startTestServer } from '@hakobicho/backend/test/support/server';
import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { FAULTS, RECORD_TYPES, SimulatedPhone } from './support/simulatedPhone';

const SCHEDULE_COUNT = Number(process.env.QUEUE_SCHEDULES ?? 100);
const SEED = Number(process.env.QUEUE_SEED ?? 20270108);
const MINUTES_PER_WEEK = 7 * 24 * 60;

// Every request reads the clock, so a clock that throws produces a real 500.
const now = vi.fn(() => new Date());
const server = await startTestServer({ overrides: { now }, environment: { LOG_LEVEL: 'silent' } });
const api = {
  url: server.url,
  failNextRequest: () =>
    now.mockImplementationOnce(() => {
      throw new Error('Injected server fault');
    }),
};
const owner = await createVanOwner(server);
const users = [owner, await createVanDriver(server, owner), await createVanOwner(server)];

const defineCommand = (name, ...parameters) => fc.tuple(fc.constant(name), ...parameters);
const schedule = fc.array(
  fc.oneof(
    { weight: 4, arbitrary: defineCommand('createRecord', fc.constantFrom(...RECORD_TYPES)) },
    { weight: 3, arbitrary: defineCommand('updateLatestTrip') },
    { weight: 5, arbitrary: defineCommand('syncWithFault', fc.constantFrom(...FAULTS)) },
    { weight: 1, arbitrary: defineCommand('failNextWrite') },
    { weight: 2, arbitrary: defineCommand('restartApp') },
    { weight: 2, arbitrary: defineCommand('switchUser') },
    {
      weight: 2,
      arbitrary: defineCommand('jumpClock', fc.integer({ min: -MINUTES_PER_WEEK, max: MINUTES_PER_WEEK })),
    },
  ),
  { maxLength: 30, size: 'max' },
);

/** Deletes and returns every record, so that the next schedule starts with none. */
async function drainServerRecords() {
  const { rows } = await server.services.db.execute(`with
    a as (delete from roll_calls returning id, business_id, driver_user_id, at as time, null::int as end_km),
    b as (delete from inspections returning id, business_id, driver_user_id, inspected_at, null::int),
    c as (delete from trips returning id, business_id, driver_user_id, start_at, end_km),
    d as (delete from work_records returning id, business_id, driver_user_id, note::timestamptz, null::int)
    table a union all table b union all table c union all table d order by id`);
  return rows.map((row) => ({
    id: row.id,
    businessId: row.business_id,
    userId: row.driver_user_id,
    time: new Date(row.time).toISOString(),
    endKm: row.end_km,
  }));
}

/** Every saved record must be on the server once, with its user and time, and the queue must be empty. */
async function assertScheduleDelivers(commands) {
  const phone = new SimulatedPhone(api, users);
  for (const [name, parameter] of commands) await phone[name](parameter);
  await phone.syncEveryUser();

  expect({ records: await drainServerRecords(), storageKeys: await phone.storage.getAllKeys() }).toEqual({
    records: phone.listSavedRecords(),
    storageKeys: [],
  });
}

it('stores three records once each after a lost reply', async () => {
  await assertScheduleDelivers([
    ['createRecord', 'inspection'],
    ['createRecord', 'roll_call'],
    ['createRecord', 'trip'],
    ['syncWithFault', 'lostReply'],
  ]);
});

it('keeps the time of a roll-call over a restart', async () => {
  await assertScheduleDelivers([['createRecord', 'roll_call'], ['jumpClock', 180], ['restartApp']]);
});

it('never sends a trip as the next user who signs in', async () => {
  await assertScheduleDelivers([['createRecord', 'trip'], ['switchUser'], ['syncWithFault', 'none']]);
});

it(
  'delivers every saved record exactly once, under its user and with its original time',
  { timeout: 60_000 + 1000 * SCHEDULE_COUNT },
  async () => {
    await fc.assert(fc.asyncProperty(schedule, assertScheduleDelivers), {
      seed: SEED,
      numRuns: SCHEDULE_COUNT,
    });
  },
);

import { randomUUID } from 'node:crypto';
import { workRecordRoutes } from '@hakobicho/domain/contract/monthEnd/workRecords';
import { rollCallRoutes } from '@hakobicho/domain/contract/safety/rollCalls';
import { syncRoutes } from '@hakobicho/domain/contract/safety/sync';
import { tripRoutes } from '@hakobicho/domain/contract/safety/trips';
import { toInstant } from '@hakobicho/domain/dates';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { memberships } from '../src/models/businesses';
import {
  buildRollCall,
  buildTrip,
  createRollCall,
  createVanDriver,
  createVanOwner,
  DAY,
  listItems,
  UNDER_WAY,
} from './support/safety';
import { startTestServer } from './support/server';

const server = await startTestServer();
let owner;
beforeEach(async () => {
  owner = await createVanOwner(server);
});

const buildItem = (type, record, overrides = {}) => ({ id: randomUUID(), type, record, ...overrides });
const buildTripEnd = (start, endKm) =>
  buildItem('trip', { endAt: toInstant(DAY, '18:00'), endKm }, { recordId: start.id });
const syncItems = async (actor, ...items) => (await actor.call(syncRoutes.push, { body: { items } })).results;
const getStatuses = (results) => results.map(({ status }) => status);

it('stores one record when the same item arrives five times at once', async () => {
  const item = buildItem('roll_call', buildRollCall(owner));
  await Promise.all(Array.from({ length: 5 }, () => syncItems(owner, item)));
  expect(await listItems(owner, rollCallRoutes)).toMatchObject([{ id: item.id }]);
});

it('keeps the fields that a change leaves out', async () => {
  const start = buildItem('trip', buildTrip(owner, UNDER_WAY));
  await syncItems(owner, start, buildTripEnd(start, 48_290));
  expect(await listItems(owner, tripRoutes)).toMatchObject([buildTrip(owner)]);
});

it('ignores a change that is replayed after a newer one', async () => {
  const start = buildItem('trip', buildTrip(owner, UNDER_WAY));
  const olderChange = buildTripEnd(start, 48_290);
  await syncItems(owner, start, olderChange, buildTripEnd(start, 48_300));
  await syncItems(owner, start, olderChange);
  expect(await listItems(owner, tripRoutes)).toMatchObject([{ endKm: 48_300 }]);
});

it('does not restore a deleted record when its create is replayed', async () => {
  const create = buildItem('roll_call', buildRollCall(owner));
  await syncItems(
    owner,
    create,
    buildItem('roll_call', {}, { recordId: create.id, isDeletion: true }),
    create,
  );
  expect(await listItems(owner, rollCallRoutes)).toEqual([]);
});

it('blocks only the later changes to a rejected record', async () => {
  const start = buildItem('trip', buildTrip(owner, { ...UNDER_WAY, vehicleId: randomUUID() }));
  const results = await syncItems(
    owner,
    start,
    buildTripEnd(start, 48_290),
    buildItem('roll_call', buildRollCall(owner)),
  );
  expect(getStatuses(results)).toEqual(['rejected', 'blocked', 'saved']);
});

it('names the invalid field of a rejected item', async () => {
  const [{ error }] = await syncItems(owner, buildItem('trip', buildTrip(owner, { endKm: 1 })));
  expect(error).toEqual({
    code: 'validation_failed',
    details: [{ field: 'endKm', problem: 'safety_below_start_km' }],
  });
});

it('accepts a corrected change under the id that was rejected', async () => {
  const start = buildItem('trip', buildTrip(owner, UNDER_WAY));
  const invalidEnd = buildTripEnd(start, 1);
  await syncItems(owner, start, invalidEnd);
  await syncItems(owner, { ...buildTripEnd(start, 48_290), id: invalidEnd.id });
  expect(await listItems(owner, tripRoutes)).toMatchObject([{ endKm: 48_290 }]);
});

it("rejects another business's vehicle", async () => {
  const { vehicleId } = await createVanOwner(server);
  const [{ error }] = await syncItems(owner, buildItem('roll_call', buildRollCall(owner, { vehicleId })));
  expect(error.details).toEqual([{ field: 'vehicleId', problem: 'unknown_record' }]);
});

it('carries work records', async () => {
  await syncItems(owner, buildItem('work_record', { date: DAY, deliveries: 120, hours: 9.5 }));
  expect(await listItems(owner, workRecordRoutes)).toMatchObject([{ deliveries: 120, hours: 9.5 }]);
});

it.each([
  { enteredAt: toInstant(DAY, '07:46'), isLateEntry: false },
  { enteredAt: undefined, isLateEntry: false },
  { enteredAt: toInstant(DAY, '12:00'), isLateEntry: true },
])(
  'sets isLateEntry to $isLateEntry for a late sync with enteredAt $enteredAt',
  async ({ enteredAt, isLateEntry }) => {
    await syncItems(owner, buildItem('roll_call', buildRollCall(owner), { enteredAt }));
    expect(await listItems(owner, rollCallRoutes)).toMatchObject([{ isLateEntry }]);
  },
);

describe('a driver who was removed at noon', () => {
  let driver;
  let rollCall;
  beforeEach(async () => {
    driver = await createVanDriver(server, owner);
    rollCall = await createRollCall(driver);
    await server.services.db
      .update(memberships)
      .set({ status: 'removed', removedAt: toInstant(DAY, '12:00') })
      .where(eq(memberships.userId, driver.user.id));
  });

  it("syncs that morning's record", async () => {
    const item = buildItem('roll_call', buildRollCall(driver), { enteredAt: toInstant(DAY, '07:45') });
    expect(getStatuses(await syncItems(driver, item))).toEqual(['saved']);
  });

  it("cannot sync that afternoon's record", async () => {
    const item = buildItem('roll_call', buildRollCall(driver, { at: toInstant(DAY, '13:00') }));
    expect(await syncItems(driver, item)).toMatchObject([{ error: { code: 'safety_after_removal' } }]);
  });

  it('cannot delete an earlier record afterwards', async () => {
    const item = buildItem('roll_call', {}, { recordId: rollCall.id, isDeletion: true });
    expect(getStatuses(await syncItems(driver, item))).toEqual(['rejected']);
  });

  it('still reads their own records', async () => {
    expect(await listItems(driver, rollCallRoutes)).toEqual([rollCall]);
  });
});

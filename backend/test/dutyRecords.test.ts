import { historyRoutes } from '@hakobicho/domain/contract/history';
import { notificationRoutes } from '@hakobicho/domain/contract/notifications/notifications';
import { dutyRoutes } from '@hakobicho/domain/contract/safety/duties';
import { inspectionRoutes } from '@hakobicho/domain/contract/safety/inspections';
import { rollCallRoutes } from '@hakobicho/domain/contract/safety/rollCalls';
import { tripRoutes } from '@hakobicho/domain/contract/safety/trips';
import { vehicleRoutes } from '@hakobicho/domain/contract/vehicles';
import { workRecordRoutes } from '@hakobicho/domain/contract/monthEnd/workRecords';
import { toInstant } from '@hakobicho/domain/dates';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  buildInspection,
  buildRollCall,
  buildTrip,
  createInspection,
  createRollCall,
  createTrip,
  createVanDriver,
  createVanOwner,
  DAY,
  listItems,
  PLATE,
  UNDER_WAY,
} from './support/safety';
import { startTestServer } from './support/server';

const server = await startTestServer();
let owner;
let driver;
beforeEach(async () => {
  owner = await createVanOwner(server);
  driver = await createVanDriver(server, owner);
});

const getCreateProblems = async (routes, body) => (await owner.callForError(routes.create, { body })).details;
const updateRecord = (routes, record, changes) =>
  owner.call(routes.update, { params: { id: record.id }, body: { ...record, ...changes } });
const getOdometerKm = async () =>
  (await owner.call(vehicleRoutes.get, { params: { id: owner.vehicleId } })).odometerKm;

describe('a roll-call', () => {
  it.each([
    [{ alcoholMgL: 0 }, { passed: true, flagged: false }],
    [{ alcoholMgL: 0.001 }, { passed: false, flagged: false }],
    [{ alcoholMgL: 0.149 }, { passed: false, flagged: false }],
    [{ alcoholMgL: '０．１５' }, { passed: false, flagged: true }],
    [{ alcoholSigns: true }, { passed: false, flagged: false }],
    [{ sleepShortage: true }, { passed: false, flagged: false }],
  ])('with %j is saved as %j', async (check, expected) => {
    expect(await createRollCall(owner, check)).toMatchObject(expected);
  });

  it('requires the detector', async () => {
    const body = buildRollCall(owner, { detectorUsed: false });
    expect(await getCreateProblems(rollCallRoutes, body)).toMatchObject([{ field: 'detectorUsed' }]);
  });

  it('does not read a blank reading as zero', async () => {
    const body = buildRollCall(owner, { alcoholMgL: '' });
    expect(await getCreateProblems(rollCallRoutes, body)).toEqual([
      { field: 'alcoholMgL', problem: 'required' },
    ]);
  });

  it('gets the time of saving when it names none', async () => {
    server.setTime('2026-12-31T15:30:00.000Z');
    expect(await createRollCall(owner, { at: undefined })).toMatchObject({
      at: '2026-12-31T15:30:00.000Z',
      date: '2027-01-01',
    });
  });

  it("takes the result of the vehicle's inspection that day", async () => {
    await createInspection(owner);
    expect(await createRollCall(driver)).toMatchObject({ inspectionStatus: 'passed' });
  });

  it('keeps the plate as it was when it is corrected later', async () => {
    const rollCall = await createRollCall(owner);
    await updateRecord(vehicleRoutes, { id: owner.vehicleId }, { plate: '足立 480 り 11-11' });
    expect(await updateRecord(rollCallRoutes, rollCall, { health: '普通' })).toMatchObject({ plate: PLATE });
  });

  it('notifies the admin of a positive reading', async () => {
    const { id } = await createRollCall(driver, { alcoholMgL: 0.05 });
    expect(await listItems(owner, notificationRoutes)).toMatchObject([
      { targetRoute: 'RollCall', targetId: id },
    ]);
  });
});

describe('an inspection', () => {
  it('passes when all ten items are ok', async () => {
    expect(await createInspection(owner)).toMatchObject({ passed: true });
  });

  it('fails with one defect', async () => {
    expect(await createInspection(owner, { defects: { tires: '釘' } })).toMatchObject({ passed: false });
  });

  it('notifies the admin when it fails', async () => {
    const { id } = await createInspection(driver, { defects: { tires: '釘' } });
    expect(await listItems(owner, notificationRoutes)).toMatchObject([
      { targetRoute: 'Inspection', targetId: id },
    ]);
  });

  it('requires a note for a defect', async () => {
    const body = buildInspection(owner, { defects: { tires: ' ' } });
    expect(await getCreateProblems(inspectionRoutes, body)).toMatchObject([{ field: 'items.3.note' }]);
  });

  it('rejects ten copies of one item', async () => {
    const body = buildInspection(owner, { items: Array(10).fill({ key: 'tires', ok: true }) });
    expect(await getCreateProblems(inspectionRoutes, body)).toMatchObject([{ field: 'items' }]);
  });
});

describe('a trip', () => {
  it.each([
    ['endKm', 48_199],
    ['endKm', null],
    ['endAt', toInstant(DAY, '07:59')],
  ])('rejects %s of %s', async (field, value) => {
    expect(await getCreateProblems(tripRoutes, buildTrip(owner, { [field]: value }))).toMatchObject([
      { field },
    ]);
  });

  it('moves the odometer', async () => {
    await createTrip(driver);
    expect(await getOdometerKm()).toBe(48_290);
  });

  it('does not lower the odometer when it is entered late', async () => {
    await createTrip(owner, { startKm: 47_000, endKm: 47_100 });
    expect(await getOdometerKm()).toBe(48_200);
  });

  it('restores the odometer when a mistyped reading is corrected', async () => {
    await updateRecord(tripRoutes, await createTrip(owner, { endKm: 482_900 }), { endKm: 48_290 });
    expect(await getOdometerKm()).toBe(48_290);
  });

  it('loses its warning when the earlier roll-call arrives', async () => {
    expect(await createTrip(owner)).toMatchObject({ isRollCallMissing: true });
    await createRollCall(owner);
    expect(await listItems(owner, tripRoutes)).toMatchObject([{ isRollCallMissing: false }]);
  });

  it('is ended without an entry in the history', async () => {
    await updateRecord(tripRoutes, await createTrip(owner, UNDER_WAY), buildTrip(owner));
    expect(await listItems(owner, historyRoutes)).toEqual([]);
  });

  describe('under way with a wait recorded', () => {
    const site = { date: DAY, place: '平和島センター', arrivedTime: '08:20' };

    it.each([
      { change: 'completing the wait', siteWork: [{ ...site, departedTime: '09:40' }], entryCount: 0 },
      { change: 'adding a second wait', siteWork: [site, site], entryCount: 0 },
      { change: 'changing its time', siteWork: [{ ...site, arrivedTime: '09:00' }], entryCount: 1 },
      { change: 'removing it', siteWork: [], entryCount: 1 },
    ])('has $entryCount history entries after $change', async ({ siteWork, entryCount }) => {
      await updateRecord(tripRoutes, await createTrip(owner, { ...UNDER_WAY, siteWork: [site] }), {
        siteWork,
      });
      expect(await listItems(owner, historyRoutes)).toHaveLength(entryCount);
    });
  });

  it('records a changed start as a correction, even while under way', async () => {
    await updateRecord(tripRoutes, await createTrip(owner, UNDER_WAY), { startAt: toInstant(DAY, '09:00') });
    expect(await listItems(owner, historyRoutes)).toMatchObject([{ recordType: 'trip', action: 'edited' }]);
  });
});

describe.each([
  ['roll-calls', rollCallRoutes, buildRollCall],
  ['inspections', inspectionRoutes, buildInspection],
  ['trips', tripRoutes, buildTrip],
])('a driver and %s', (_, routes, buildBody) => {
  const createRecord = (actor) => actor.call(routes.create, { body: buildBody(actor) });

  it("lists only their own, even when asking for another's", async () => {
    await createRecord(owner);
    const { id } = await createRecord(driver);
    expect(await listItems(driver, routes, { driverUserId: owner.user.id })).toMatchObject([{ id }]);
  });

  it.each(['get', 'create', 'update', 'remove'])("gets 404 from %s with another's id", async (action) => {
    const { id } = await createRecord(owner);
    const body = routes[action].body && { ...buildBody(driver), id };
    expect(await driver.callForError(routes[action], { params: { id }, body })).toMatchObject({
      status: 404,
    });
  });

  it('cannot create one for another driver', async () => {
    expect(await driver.callForError(routes.create, { body: buildBody(owner) })).toMatchObject({
      status: 403,
    });
  });

  it('cannot delete their own without the admin being told', async () => {
    await driver.call(routes.remove, { params: { id: (await createRecord(driver)).id } });
    expect(await listItems(owner, notificationRoutes)).toMatchObject([{ type: 'driver_record_deleted' }]);
  });
});

describe('the duty list', () => {
  const listDuties = (actor) => actor.call(dutyRoutes.list, { query: { month: '2026-12' } });

  it('reports a day that has a work record and nothing else', async () => {
    await driver.call(workRecordRoutes.create, { body: { date: DAY, deliveries: 80 } });
    expect(await listDuties(owner)).toMatchObject([
      { date: DAY, missingSteps: ['inspection', 'preRollCall', 'tripStart', 'postRollCall'] },
    ]);
  });

  it("accepts another member's inspection from just before midnight", async () => {
    await createInspection(owner, { date: '2026-11-30', inspectedAt: toInstant('2026-11-30', '23:50') });
    await createTrip(driver, {
      startAt: toInstant('2026-12-01', '00:10'),
      endAt: toInstant('2026-12-01', '06:00'),
    });
    expect(await listDuties(driver)).toMatchObject([{ missingSteps: ['preRollCall', 'postRollCall'] }]);
  });

  it('reports an ended trip that has no start or end place', async () => {
    const { id } = await createTrip(driver);
    expect(await listDuties(owner)).toMatchObject([{ incompleteTripId: id }]);
  });

  it('does not report a trip that has its places and stops', async () => {
    await createTrip(driver, { startPlace: '東品川車庫', endPlace: '東品川車庫' });
    expect(await listDuties(owner)).toMatchObject([{ incompleteTripId: null }]);
  });

  it("hides other drivers' duties from a driver", async () => {
    await createTrip(owner);
    expect(await listDuties(driver)).toEqual([]);
  });
});

it("keeps other drivers' records out of a driver's offline copy", async () => {
  await Promise.all([createRollCall(owner), createInspection(owner), createTrip(owner)]);
  expect(await driver.call(dutyRoutes.recent)).toEqual({ rollCalls: [], inspections: [], trips: [] });
});

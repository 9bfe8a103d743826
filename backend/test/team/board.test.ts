import { INSPECTION_KEYS, inspectionRoutes } from '@hakobicho/domain/contract/safety/inspections';
import { rollCallRoutes } from '@hakobicho/domain/contract/safety/rollCalls';
import { tripRoutes } from '@hakobicho/domain/contract/safety/trips';
import { boardRoutes } from '@hakobicho/domain/contract/team/board';
import { driverRoutes } from '@hakobicho/domain/contract/team/drivers';
import { shiftRoutes } from '@hakobicho/domain/contract/team/shifts';
import { vehicleRoutes } from '@hakobicho/domain/contract/vehicles';
import { toInstant } from '@hakobicho/domain/dates';
import { beforeEach, describe, expect, it } from 'vitest';
import { startTestServer } from '../support/server';
import { buildShiftBody, createShift, createTeam } from './support';

const YESTERDAY = '2027-03-01';
const TODAY = '2027-03-02';

const server = await startTestServer();
let owner, driver, otherDriver, vehicleId;
beforeEach(async () => {
  server.setTime(toInstant(TODAY, '12:00'));
  ({ owner, driver, otherDriver } = await createTeam(server));
  vehicleId = (await owner.call(vehicleRoutes.create, { body: { plate: '品川 480 り 12-34' } })).id;
});

const listEntries = async () => (await owner.call(boardRoutes.get)).entries;
const getEntry = async () => (await listEntries()).find(({ userId }) => userId === driver.user.id);
const getStatus = async () => (await getEntry()).status;

function createRollCall(kind, time, { alcoholMgL = 0 } = {}) {
  const body = {
    vehicleId,
    kind,
    at: toInstant(TODAY, time),
    method: 'phone',
    alcoholMgL,
    detectorUsed: true,
  };
  return driver.call(rollCallRoutes.create, { body });
}

function createTrip(startAt, endAt = null) {
  return driver.call(tripRoutes.create, {
    body: { vehicleId, startAt, startKm: 100, endAt, endKm: endAt && 150 },
  });
}

describe("a driver's status at noon", () => {
  it('is off without a shift today', async () => {
    await createShift(owner, driver, YESTERDAY);
    expect(await getStatus()).toBe('off');
  });

  it('is scheduled before the shift starts', async () => {
    await owner.call(shiftRoutes.create, { body: buildShiftBody(driver, TODAY, '13:00') });
    expect(await getStatus()).toBe('scheduled');
  });

  it('is not_checked_in once the shift has started', async () => {
    await createShift(owner, driver, TODAY);
    expect(await getStatus()).toBe('not_checked_in');
  });

  it('is declined after declining the shift', async () => {
    const { id } = await createShift(owner, driver, TODAY);
    await driver.call(shiftRoutes.decline, { params: { id }, body: {} });
    expect(await getStatus()).toBe('declined');
  });

  it('is checked_in after a passing pre-duty roll-call', async () => {
    await createRollCall('pre', '07:50');
    expect(await getStatus()).toBe('checked_in');
  });

  it('is failed after any alcohol reading above zero', async () => {
    await createRollCall('pre', '07:50', { alcoholMgL: 0.05 });
    expect(await getStatus()).toBe('failed');
  });

  it('is failed after an inspection with a defect', async () => {
    const items = INSPECTION_KEYS.map((key) => ({ key, ok: key !== 'lights', note: '球切れ' }));
    await driver.call(inspectionRoutes.create, { body: { vehicleId, date: TODAY, items } });
    expect(await getStatus()).toBe('failed');
  });

  it('is out during a trip', async () => {
    await createTrip(toInstant(TODAY, '08:00'));
    expect(await getStatus()).toBe('out');
  });

  it('is returned after the trip has ended', async () => {
    await createTrip(toInstant(TODAY, '08:00'), toInstant(TODAY, '11:00'));
    expect(await getStatus()).toBe('returned');
  });

  it('is finished after the post-duty roll-call', async () => {
    await createShift(owner, driver, TODAY);
    await createRollCall('post', '11:10');
    expect(await getStatus()).toBe('finished');
  });

  it('is scheduled again when a second shift follows a finished duty', async () => {
    await owner.call(shiftRoutes.create, { body: buildShiftBody(driver, TODAY, '15:00') });
    await createRollCall('post', '11:10');
    expect(await getStatus()).toBe('scheduled');
  });

  it('ignores a deleted roll-call', async () => {
    const { id } = await createRollCall('pre', '07:50');
    await driver.call(rollCallRoutes.remove, { params: { id } });
    expect(await getStatus()).toBe('off');
  });
});

describe('a trip that began yesterday', () => {
  it('counts as out during the night', async () => {
    server.setTime(toInstant(TODAY, '03:00'));
    await createTrip(toInstant(YESTERDAY, '22:00'));
    expect(await getStatus()).toBe('out');
  });

  it("does not hide today's missing check-in when it was left open", async () => {
    await createTrip(toInstant(YESTERDAY, '08:00'));
    await createShift(owner, driver, TODAY);
    expect(await getStatus()).toBe('not_checked_in');
  });

  it("does not hide today's failed roll-call when it was left open", async () => {
    await createTrip(toInstant(YESTERDAY, '22:00'));
    await createRollCall('pre', '11:00', { alcoholMgL: 0.2 });
    expect(await getStatus()).toBe('failed');
  });
});

describe('the board', () => {
  it('keeps a failed roll-call visible after a passing one', async () => {
    const failed = await createRollCall('pre', '07:30', { alcoholMgL: 0.05 });
    const passed = await createRollCall('pre', '07:50');
    expect((await getEntry()).steps).toMatchObject([
      { id: failed.id, passed: false },
      { id: passed.id, passed: true },
    ]);
  });

  it('lists the most urgent status first', async () => {
    await createRollCall('pre', '07:50');
    await createShift(owner, otherDriver, TODAY);
    expect((await listEntries()).map(({ status }) => status)).toEqual([
      'not_checked_in',
      'checked_in',
      'off',
    ]);
  });

  it('omits a removed driver', async () => {
    await owner.call(driverRoutes.remove, { params: { id: driver.user.id } });
    expect(await getEntry()).toBeUndefined();
  });
});

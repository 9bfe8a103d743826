import { randomUUID } from 'node:crypto';
import { authRoutes } from '@hakobicho/domain/contract/auth';
import { statementRoutes } from '@hakobicho/domain/contract/monthEnd/statements';
import { syncRoutes } from '@hakobicho/domain/contract/safety/sync';
import { driverRoutes } from '@hakobicho/domain/contract/team/drivers';
import { shiftRoutes } from '@hakobicho/domain/contract/team/shifts';
import { vehicleRoutes } from '@hakobicho/domain/contract/vehicles';
import { addDays, addMilliseconds, getToday, HOUR_MS } from '@hakobicho/domain/dates';
import { describe, expect, it } from 'vitest';
import { listNotifications } from '../support/notifications';
import { startTestServer } from '../support/server';
import { buildDriverBodies, createDriverRecords, DRIVER_RECORD_ROUTES } from './privateRecords';
import { buildShiftBody, createShift, createTeam } from './support';

const server = await startTestServer();
const { owner, driver } = await createTeam(server);
const params = { id: driver.user.id };
const { id: vehicleId } = await owner.call(vehicleRoutes.create, { body: { plate: '品川 480 り 12-34' } });
const recordIds = await createDriverRecords(owner, driver, {
  vehicleId,
  text: '本人の記録',
  payAmount: 1000,
});
await createShift(owner, driver, addDays(getToday(), 2));
await owner.call(driverRoutes.remove, { params });
const { removedAt } = await owner.call(driverRoutes.get, { params });

async function syncRollCall(enteredAt) {
  const record = { ...buildDriverBodies(vehicleId, '良好').rollCall, at: enteredAt };
  const items = [{ id: randomUUID(), type: 'roll_call', record, enteredAt }];
  return (await driver.call(syncRoutes.push, { body: { items } })).results[0];
}

describe('removing a driver', () => {
  it('releases their seat', async () => {
    expect((await owner.call(driverRoutes.list)).seats.used).toBe(1);
  });

  it('cancels only the shifts that have not started', async () => {
    expect((await owner.call(shiftRoutes.list)).items).toMatchObject([{ id: recordIds.shift }]);
  });

  it('keeps the time of removal when repeated', async () => {
    server.setTime(addMilliseconds(removedAt, HOUR_MS));
    await owner.call(driverRoutes.remove, { params });
    expect(await owner.call(driverRoutes.get, { params })).toMatchObject({ removedAt });
  });

  it('notifies them once when repeated', async () => {
    await owner.call(driverRoutes.remove, { params });
    const notifications = await listNotifications(driver);
    expect(notifications.filter(({ type }) => type === 'driver_removed')).toHaveLength(1);
  });

  it('prevents new shifts for them', async () => {
    const error = await owner.callForError(shiftRoutes.create, { body: buildShiftBody(driver, getToday()) });
    expect(error.details).toEqual([{ field: 'driverUserId', problem: 'shift_driver_inactive' }]);
  });

  it('is refused for the admin', async () => {
    expect(await owner.callForError(driverRoutes.remove, { params: { id: owner.user.id } })).toMatchObject({
      status: 404,
    });
  });
});

describe('a removed driver', () => {
  it('keeps the business in their account', async () => {
    expect((await driver.call(authRoutes.me)).memberships).toMatchObject([
      { businessId: owner.businessId, status: 'removed' },
    ]);
  });

  it.each(Object.keys(DRIVER_RECORD_ROUTES))('still lists their own %s', async (name) => {
    const { items } = await driver.call(DRIVER_RECORD_ROUTES[name].list);
    expect(items.map(({ id }) => id)).toContain(recordIds[name]);
  });

  it("still downloads their statement's PDF", async () => {
    const file = await driver.call(statementRoutes.pdf, { params: { id: recordIds.statement } });
    expect(file.contentType).toBe('application/pdf');
  });

  it('syncs a record queued before the removal', async () => {
    expect(await syncRollCall(addMilliseconds(removedAt, -1))).toMatchObject({ status: 'saved' });
  });

  it('cannot sync a record made after the removal', async () => {
    expect(await syncRollCall(addMilliseconds(removedAt, 1))).toMatchObject({ status: 'rejected' });
  });
});

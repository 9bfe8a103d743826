import { createDriver, createOwner } from '@hakobicho/dev/actors';
import { shiftRoutes } from '@hakobicho/domain/contract/team/shifts';
import { buildInterval } from '@hakobicho/domain/team/shifts';

export async function createTeam(server) {
  const owner = await createOwner(server, { plan: 'team' });
  return {
    owner,
    driver: await createDriver(server, owner),
    otherDriver: await createDriver(server, owner, { displayName: '鈴木 花子' }),
  };
}

export function buildShiftBody(driver, day, startTime = '08:00', endTime = '18:00') {
  return { driverUserId: driver.user.id, ...buildInterval(day, startTime, endTime) };
}

/** Creates an 08:00 to 18:00 shift on `day`. `overrides` are added to the request body. */
export function createShift(owner, driver, day, overrides = {}) {
  return owner.call(shiftRoutes.create, { body: { ...buildShiftBody(driver, day), ...overrides } });
}

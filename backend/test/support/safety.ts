import { type Actor, createDriver, createOwner } from '@hakobicho/dev/actors';
import { INSPECTION_KEYS, inspectionRoutes } from '@hakobicho/domain/contract/safety/inspections';
import { rollCallRoutes } from '@hakobicho/domain/contract/safety/rollCalls';
import { tripRoutes } from '@hakobicho/domain/contract/safety/trips';
import { vehicleRoutes } from '@hakobicho/domain/contract/vehicles';
import { toInstant } from '@hakobicho/domain/dates';

export const DAY = '2026-12-10';
export const PLATE = '品川 480 り 12-34';

type VanActor = Actor & { vehicleId: string };

/** An owner on the free plan whose only van has run 48,200 km. */
export async function createVanOwner(server, options = {}): Promise<VanActor> {
  const owner = await createOwner(server, options);
  const vehicle = await owner.call(vehicleRoutes.create, { body: { plate: PLATE, odometerKm: 48_200 } });
  return { ...owner, vehicleId: vehicle.id };
}

export async function createVanDriver(server, owner: VanActor): Promise<VanActor> {
  return { ...(await createDriver(server, owner)), vehicleId: owner.vehicleId };
}

export function buildRollCall({ user, vehicleId }: VanActor, overrides = {}) {
  return {
    driverUserId: user.id,
    vehicleId,
    kind: 'pre',
    at: toInstant(DAY, '07:45'),
    method: 'in_person',
    alcoholMgL: 0,
    detectorUsed: true,
    health: '良好',
    instructions: '安全運転',
    conductorUserId: user.id,
    ...overrides,
  };
}

/** `defects` maps an item's key to its note. */
export function buildInspection({ user, vehicleId }: VanActor, { defects = {}, ...overrides } = {}) {
  const items = INSPECTION_KEYS.map((key) => ({ key, ok: !(key in defects), note: defects[key] ?? '' }));
  return { driverUserId: user.id, vehicleId, date: DAY, items, ...overrides };
}

export function buildTrip({ user, vehicleId }: VanActor, overrides = {}) {
  return {
    driverUserId: user.id,
    vehicleId,
    startAt: toInstant(DAY, '08:00'),
    endAt: toInstant(DAY, '18:00'),
    startKm: 48_200,
    endKm: 48_290,
    stops: ['大井町'],
    notes: '宅配便',
    ...overrides,
  };
}

export const UNDER_WAY = { endAt: null, endKm: null };

export const createRollCall = (actor: VanActor, overrides = {}) =>
  actor.call(rollCallRoutes.create, { body: buildRollCall(actor, overrides) });
export const createInspection = (actor: VanActor, overrides = {}) =>
  actor.call(inspectionRoutes.create, { body: buildInspection(actor, overrides) });
export const createTrip = (actor: VanActor, overrides = {}) =>
  actor.call(tripRoutes.create, { body: buildTrip(actor, overrides) });

export async function listItems(actor: Actor, routes, query = {}) {
  return (await actor.call(routes.list, { query })).items;
}

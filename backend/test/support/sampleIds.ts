import { randomUUID } from 'node:crypto';
import { allRoutes } from '@hakobicho/domain/contract/index';
import { assignmentRoutes } from '@hakobicho/domain/contract/monthEnd/assignments';
import { getParamNames } from '@hakobicho/domain/contract/route';

/** Ids of the sample business, by the name of the field that references them. */
export async function getSampleIds({ owner, drivers, clients, vehicles }) {
  return {
    clientId: clients.carrier.id,
    vehicleId: vehicles[0].id,
    userId: drivers[0].user.id,
    driverUserId: drivers[0].user.id,
    conductorUserId: owner.user.id,
    assignmentId: (await owner.call(assignmentRoutes.list)).items[0].id,
  };
}

/** Path parameters for `route`. `id` is that of a record in the matching list, when there is one. */
export async function findParams(actor, route, knownIds) {
  const listRoute = allRoutes.find(
    ({ method, path }) => method === 'GET' && route.path.startsWith(`${path}/:id`),
  );
  const page = listRoute && (await actor.call(listRoute));
  const values = { ...knownIds, businessId: actor.businessId, year: '2026', id: page?.items?.[0]?.id };
  return Object.fromEntries(getParamNames(route).map((name) => [name, values[name] ?? randomUUID()]));
}

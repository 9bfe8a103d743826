import { randomUUID } from 'node:crypto';
import { createDriver, createOwner } from '@hakobicho/dev/actors';
import { createApiClient } from '@hakobicho/dev/apiClient';
import { allRoutes } from '@hakobicho/domain/contract/index';
import { API_PREFIX, getParamNames } from '@hakobicho/domain/contract/route';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { endpoints } from '../src/api/v1';
import { memberships } from '../src/models/businesses';
import { startTestServer } from './support/server';

const server = await startTestServer();
const owner = await createOwner(server, { plan: 'business' });
const driver = await createDriver(server, owner);
const freeOwner = await createOwner(server);
const outsider = createApiClient(server.url, freeOwner.token, owner.businessId);
const removedDriver = await createDriver(server, owner);
await server.services.db
  .update(memberships)
  .set({ status: 'removed' })
  .where(eq(memberships.userId, removedDriver.user.id));

const businessRoutes = allRoutes.filter(({ access }) => access === 'member' || access === 'admin');
const formatRoute = ({ method, path }) => `${method} ${path}`;

/** Authorization runs before validation, so the request needs no body. */
function callWithRandomIds(client, route) {
  const names = getParamNames(route).filter((name) => name !== 'businessId');
  return client.callForError(route, {
    params: Object.fromEntries(names.map((name) => [name, randomUUID()])),
  });
}

describe('the contract', () => {
  it('has exactly one endpoint per route', () => {
    expect(endpoints.map(({ route }) => formatRoute(route)).sort()).toEqual(
      allRoutes.map(formatRoute).sort(),
    );
  });

  it('checks membership on every route that has a businessId', () => {
    expect(allRoutes.filter(({ path }) => path.includes(':businessId'))).toEqual(businessRoutes);
  });

  it('is fully described by OpenAPI', async () => {
    const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
    const isDescribed = ({ path, method }) =>
      paths[API_PREFIX + path.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()];
    expect(allRoutes.filter((route) => !isDescribed(route)).map(formatRoute)).toEqual([]);
  });
});

describe('a signed-out caller', () => {
  it.each(allRoutes.filter(({ access }) => access !== 'public'))(
    'gets 401 from $method $path',
    async (route) => {
      const guest = createApiClient(server.url, undefined, owner.businessId);
      expect(await callWithRandomIds(guest, route)).toMatchObject({ status: 401 });
    },
  );
});

describe('the admin of another business', () => {
  it.each(businessRoutes)('gets 404 from $method $path', async (route) => {
    expect(await callWithRandomIds(outsider, route)).toMatchObject({ status: 404 });
  });
});

describe('a driver', () => {
  it.each(allRoutes.filter(({ access }) => access === 'admin'))(
    'gets 403 from $method $path',
    async (route) => {
      expect(await callWithRandomIds(driver, route)).toMatchObject({ status: 403, code: 'forbidden' });
    },
  );
});

describe('a removed driver', () => {
  it.each(businessRoutes.filter(({ formerMembers }) => !formerMembers))(
    'gets 404 from $method $path',
    async (route) => {
      expect(await callWithRandomIds(removedDriver, route)).toMatchObject({ status: 404 });
    },
  );
});

describe('an admin on the free plan', () => {
  it.each(businessRoutes.filter(({ method, feature }) => feature || method === 'GET'))(
    'is gated on $method $path only if it names a feature',
    async (route) => {
      const params = Object.fromEntries(getParamNames(route).map((name) => [name, randomUUID()]));
      const response = await freeOwner.send(route, {
        params: { ...params, businessId: freeOwner.businessId },
      });
      expect(response.status === 403).toBe(route.feature !== undefined);
    },
  );
});

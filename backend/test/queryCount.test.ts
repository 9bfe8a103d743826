import { createApiStandIns } from '@hakobicho/dev/apiStandIns';
import { findParams } from '@hakobicho/dev/exampleRequests';
import { seedSampleData } from '@hakobicho/dev/sample/index';
import { allRoutes } from '@hakobicho/domain/contract/index';
import pg from 'pg';
import { expect, it, vi } from 'vitest';
import { startTestServer } from './support/server';

const server = await startTestServer({ overrides: createApiStandIns() });
const { owner } = await seedSampleData(server);
const querySpy = vi.spyOn(pg.Client.prototype, 'query');

async function countQueries(route, limit) {
  const params = await findParams(owner, route, {});
  querySpy.mockClear();
  await owner.call(route, { params, query: { limit } });
  return querySpy.mock.calls.length;
}

it.each(allRoutes.filter(({ query }) => query?.shape?.limit))(
  '$path runs as many queries for 100 rows as for 1',
  async (route) => {
    expect(await countQueries(route, 100)).toBe(await countQueries(route, 1));
  },
);

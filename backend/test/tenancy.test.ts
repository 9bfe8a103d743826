import { createDriver, createOwner } from '@hakobicho/dev/actors';
import { createApiStandIns } from '@hakobicho/dev/apiStandIns';
import { buildExample, findParams, getSampleIds } from '@hakobicho/dev/exampleRequests';
import { seedSampleData } from '@hakobicho/dev/sample/index';
import { allRoutes } from '@hakobicho/domain/contract/index';
import { assignmentRoutes } from '@hakobicho/domain/contract/monthEnd/assignments';
import { vehicleRoutes } from '@hakobicho/domain/contract/vehicles';
import { describe, expect, it } from 'vitest';
import { createClient } from './support/invoices';
import { startTestServer } from './support/server';

const server = await startTestServer({ overrides: createApiStandIns() });
const sample = await seedSampleData(server);
const ownIds = await getSampleIds(sample);

const otherOwner = await createOwner(server, { plan: 'team' });
const otherClient = await createClient(otherOwner);
await otherOwner.call(assignmentRoutes.create, {
  body: buildExample(assignmentRoutes.create.body, { clientId: otherClient.id }),
});
const foreignIds = await getSampleIds({
  owner: otherOwner,
  drivers: [await createDriver(server, otherOwner)],
  clients: { carrier: otherClient },
  vehicles: [await otherOwner.call(vehicleRoutes.create, { body: { plate: '練馬 480 り 11-11' } })],
});

const references = allRoutes.flatMap((route) => {
  const body = buildExample(route.body, ownIds) ?? {};
  return Object.keys(body)
    .filter((field) => field in foreignIds)
    .map((field) => ({ route, body, field }));
});

describe('another business’s id in a body', () => {
  it.each(references)(
    'is rejected as $field by $route.method $route.path',
    async ({ route, body, field }) => {
      const params = await findParams(sample.owner, route, ownIds);
      const error = await sample.owner.callForError(route, {
        params,
        body: { ...body, [field]: foreignIds[field] },
      });
      expect([404, 409, 422]).toContain(error.status);
    },
  );
});

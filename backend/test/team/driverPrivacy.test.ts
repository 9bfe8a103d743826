import { randomUUID } from 'node:crypto';
import { createDriver } from '@hakobicho/dev/actors';
import { allRoutes } from '@hakobicho/domain/contract/index';
import { invoiceRoutes } from '@hakobicho/domain/contract/invoices';
import { statementRoutes } from '@hakobicho/domain/contract/monthEnd/statements';
import { getParamNames } from '@hakobicho/domain/contract/route';
import { AUDIT_TYPES, auditExportRoutes } from '@hakobicho/domain/contract/safety/auditExports';
import { syncItem } from '@hakobicho/domain/contract/safety/sync';
import { driverRoutes } from '@hakobicho/domain/contract/team/drivers';
import { vehicleRoutes } from '@hakobicho/domain/contract/vehicles';
import { getMonth, getToday } from '@hakobicho/domain/dates';
import { describe, expect, it } from 'vitest';
import { extractPdfText } from '../support/pdf';
import { startTestServer } from '../support/server';
import {
  buildDriverBodies,
  createDriverRecords,
  createMoneyRecords,
  DRIVER_RECORD_ROUTES,
  setRegistrationNumber,
} from './privateRecords';
import { createTeam } from './support';

const PRIVATE_TEXT = '非公開の内容';
const PRIVATE_AMOUNT = 87_654;
const PRIVATE_REGISTRATION_NUMBER = 'T9876543210987';

const server = await startTestServer();
const { owner, driver, otherDriver } = await createTeam(server);
const removedDriver = await createDriver(server, owner, { displayName: '伊藤 翔' });

// All three drivers share a vehicle, so a query by vehicle reaches the other driver's records.
const { id: vehicleId } = await owner.call(vehicleRoutes.create, { body: { plate: '品川 480 り 12-34' } });
for (const caller of [driver, removedDriver])
  await createDriverRecords(owner, caller, { vehicleId, text: '本人の記録', payAmount: 1000 });
await owner.call(driverRoutes.remove, { params: { id: removedDriver.user.id } });

const period = { from: getToday(), to: getToday(), month: getMonth(getToday()) };
await setRegistrationNumber(otherDriver, PRIVATE_REGISTRATION_NUMBER);
const otherRecordIds = await createDriverRecords(owner, otherDriver, {
  vehicleId,
  text: PRIVATE_TEXT,
  payAmount: PRIVATE_AMOUNT,
});
const exportJob = await owner.call(auditExportRoutes.startJob, {
  body: { ...period, type: 'roll_call', format: 'csv' },
});
const privateIds = [
  otherDriver.user.id,
  exportJob.id,
  ...Object.values(otherRecordIds),
  ...(await createMoneyRecords(owner, { text: PRIVATE_TEXT, amount: PRIVATE_AMOUNT })),
];
const { displayName, email } = otherDriver.user;
const privatePattern = new RegExp(
  [
    ...privateIds,
    displayName,
    email,
    PRIVATE_TEXT,
    PRIVATE_REGISTRATION_NUMBER,
    `\\b${PRIVATE_AMOUNT}\\b`,
  ].join('|'),
  'g',
);

const QUERIES = AUDIT_TYPES.flatMap((type) => [
  { ...period, type, format: 'csv' },
  { ...period, type, format: 'csv', driverUserId: otherDriver.user.id },
]);

/** Request bodies that name `id`, as a retry or a change of that record would. */
function buildBodies(id) {
  const changes = syncItem.shape.type.options.flatMap((type) => [
    { items: [{ id: randomUUID(), type, recordId: id, record: {} }] },
    { items: [{ id: randomUUID(), type, recordId: id, record: {}, isDeletion: true }] },
  ]);
  const actions = [{ ...period, type: 'trip', format: 'csv' }, { message: '質問' }, { targetBusinessId: id }];
  return [...Object.values(buildDriverBodies(vehicleId, '再送')), ...changes, ...actions].map((body) => ({
    ...body,
    id,
  }));
}

/** The `candidates` that `schema` accepts, one for each distinct parsed value. */
function selectValidInputs(schema, candidates) {
  if (!schema) return [undefined];
  const valid = candidates.filter((candidate) => schema.safeParse(candidate).success);
  if (valid.length === 0)
    throw new Error('No candidate matches the schema; add one to QUERIES or buildBodies');
  return [
    ...new Map(valid.map((candidate) => [JSON.stringify(schema.parse(candidate)), candidate])).values(),
  ];
}

/** Every valid request to `route` that names one of `targetIds` in its path, query or body. */
function buildRequests(route, targetIds = privateIds) {
  const paramNames = getParamNames(route).filter((name) => name !== 'businessId');
  const ids = paramNames.length > 0 || route.body ? targetIds : [undefined];
  return ids.flatMap((id) => {
    const params = Object.fromEntries(paramNames.map((name) => [name, id]));
    return selectValidInputs(route.query, QUERIES).flatMap((query) =>
      selectValidInputs(route.body, buildBodies(id)).map((body) => ({ params, query, body })),
    );
  });
}

async function readResponseText(response) {
  if (response.headers.get('content-type') !== 'application/pdf') return response.text();
  return extractPdfText(await response.arrayBuffer());
}

/** The private values in `route`'s responses, except those that a request itself supplied. */
async function findLeaks(caller, route) {
  const leaks = [];
  for (const request of buildRequests(route)) {
    const matches = (await readResponseText(await caller.send(route, request))).match(privatePattern) ?? [];
    leaks.push(...matches.filter((value) => !JSON.stringify(request).includes(value)));
  }
  return leaks;
}

const readOtherRecords = () =>
  Promise.all(
    Object.entries(otherRecordIds).map(([name, id]) =>
      owner.call(DRIVER_RECORD_ROUTES[name].get, { params: { id } }),
    ),
  );

const originalRecords = await readOtherRecords();

const readRoutes = allRoutes.filter(({ method, access }) => method === 'GET' && access !== 'admin');
const writeRoutes = allRoutes.filter(({ method, access }) => method !== 'GET' && access === 'member');

describe('the admin, as a control for the leak detection,', () => {
  const recordRoutes = Object.values(DRIVER_RECORD_ROUTES).flatMap(({ list, get }) => [list, get]);

  it.each([...recordRoutes, invoiceRoutes.get, statementRoutes.pdf, auditExportRoutes.download])(
    'reads private values from $method $path',
    async (route) => {
      expect(await findLeaks(owner, route)).toContain(PRIVATE_TEXT);
    },
  );
});

// Admin routes refuse a driver outright, which access.test.ts covers.
describe.each([
  ['a driver', driver],
  ['a removed driver', removedDriver],
])('%s', (_name, caller) => {
  it.each(readRoutes)('reads no money and no other driver from $method $path', async (route) => {
    expect(await findLeaks(caller, route)).toEqual([]);
  });
});

// These run last: a create gives the driver a record of their own under the private id of another type.
describe('a driver who names a private id in a write', () => {
  it.each(writeRoutes)('reads nothing private from $method $path', async (route) => {
    expect(await findLeaks(driver, route)).toEqual([]);
  });

  it.each(writeRoutes)("changes no other driver's record by $method $path", async (route) => {
    for (const request of buildRequests(route, Object.values(otherRecordIds)))
      await readResponseText(await driver.send(route, request));
    expect(await readOtherRecords()).toEqual(originalRecords);
  });
});

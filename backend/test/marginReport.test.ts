import { marginReportRoutes } from '@hakobicho/domain/contract/monthEnd/marginReport';
import { beforeEach, describe, expect, it } from 'vitest';
import { createClient, createIssuedInvoice } from './support/invoices';
import {
  closeMonth,
  createAssignment,
  createCarrier,
  createSentStatement,
  createWork,
  draftMonth,
  FULL_STATEMENT,
} from './support/monthEnd';
import { startTestServer } from './support/server';

const server = await startTestServer();
let owner, driver, client, assignment;
beforeEach(async () => {
  server.setTime('2027-01-08T01:00:00Z');
  ({ owner, driver, client, assignment } = await createCarrier(server));
});

const getReport = () =>
  owner.call(marginReportRoutes.get, { query: { from: '2026-12-01', to: '2026-12-31' } });

describe('the margin report', () => {
  it('sums by client, before tax and without tolls', async () => {
    await createWork(driver, assignment, { tolls: 1320 });
    await createWork(owner, assignment, { deliveries: 10 });
    await closeMonth(owner);
    expect((await getReport()).clients).toMatchObject([
      {
        id: client.id,
        name: client.name,
        sales: 20_900,
        pay: 16_000,
        charges: 0,
        margin: 4900,
        pendingSales: 0,
      },
    ]);
  });

  it('sums by driver', async () => {
    await createWork(driver, assignment);
    await createWork(owner, assignment, { deliveries: 10 });
    await closeMonth(owner);
    expect((await getReport()).drivers).toMatchObject([
      { id: driver.user.id, sales: 19_000, pay: 16_000, margin: 3000 },
      { id: owner.user.id, sales: 1900, pay: 0, margin: 1900 },
    ]);
  });

  it('counts work on drafts as pending', async () => {
    await createWork(driver, assignment);
    await draftMonth(owner);
    expect((await getReport()).total).toMatchObject({
      margin: 3000,
      pendingSales: 19_000,
      pendingPay: 16_000,
    });
  });

  it("counts paid work after the client's closing day as pending sales", async () => {
    const route = await createAssignment(owner, await createClient(owner, { closingDay: 20 }));
    await createWork(driver, route, { date: '2026-12-25' });
    await closeMonth(owner);
    expect((await getReport()).total).toMatchObject({ margin: 3000, pendingSales: 19_000, pendingPay: 0 });
  });

  it('dates work by its own day when an invoice spans two months', async () => {
    const route = await createAssignment(owner, await createClient(owner, { closingDay: 20 }));
    await createWork(owner, route, { date: '2026-11-25' });
    await createWork(owner, route, { date: '2026-12-05' });
    await closeMonth(owner);
    expect((await getReport()).total.sales).toBe(19_000);
  });

  it('lists a manual invoice under no driver', async () => {
    await createIssuedInvoice(owner, { clientId: client.id, issueDate: '2026-12-31' });
    expect((await getReport()).drivers).toMatchObject([{ id: null, sales: 13_000 }]);
  });

  it("adds royalty and lease to the driver's margin", async () => {
    await createSentStatement(owner, driver, FULL_STATEMENT);
    expect((await getReport()).drivers).toMatchObject([
      { pay: 422_400, charges: 77_240, margin: 77_240 - 422_400 },
    ]);
  });
});

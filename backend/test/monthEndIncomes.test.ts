import { dashboardRoutes } from '@hakobicho/domain/contract/dashboard';
import { incomeRoutes } from '@hakobicho/domain/contract/incomes';
import { invoiceRoutes } from '@hakobicho/domain/contract/invoices';
import { closingRoutes } from '@hakobicho/domain/contract/monthEnd/closing';
import { beforeEach, describe, expect, it } from 'vitest';
import { createIssuedInvoice } from './support/invoices';
import { closeMonth, createCarrier, createWork, draftMonth, selectById } from './support/monthEnd';
import { startTestServer } from './support/server';

const server = await startTestServer();
let owner, client, assignment;
beforeEach(async () => {
  server.setTime('2027-01-25T01:00:00Z');
  ({ owner, client, assignment } = await createCarrier(server, { billingMethod: 'notice', closingDay: 20 }));
});

const getOverview = () => owner.call(closingRoutes.overview, { query: { month: '2026-12' } });
const getDashboard = () => owner.call(dashboardRoutes.get, { query: { month: '2026-12' } });

describe('a client that pays by its own notice', () => {
  it('gets a draft income record instead of an invoice', async () => {
    await createWork(owner, assignment);
    expect((await draftMonth(owner)).drafts).toMatchObject([{ documentType: 'income', total: 20_900 }]);
  });

  it('adds nothing to sales while the record is a draft', async () => {
    await createWork(owner, assignment);
    await draftMonth(owner);
    expect((await getDashboard()).sales).toBe(0);
  });

  it('adds the pay without its tolls to sales once confirmed', async () => {
    await createWork(owner, assignment, { tolls: 1320 });
    await closeMonth(owner);
    expect((await getDashboard()).sales).toBe(20_900);
  });

  it('gets one record for each side of 31 December', async () => {
    await createWork(owner, assignment, { date: '2026-12-31' });
    await createWork(owner, assignment, { date: '2027-01-01' });
    const { drafts } = await draftMonth(owner, { month: '2027-01' });
    expect(drafts.map(({ period }) => period.to)).toEqual(['2026-12-31', '2027-01-01']);
  });

  it('has its work released when the record is deleted', async () => {
    await createWork(owner, assignment);
    await owner.call(incomeRoutes.remove, selectById((await closeMonth(owner)).income));
    expect((await getOverview()).clients).toHaveLength(1);
  });
});

describe('overlapping income', () => {
  const body = { payer: '㈱さくら物流', gross: 50_000, workFrom: '2026-12-01', workDate: '2026-12-15' };
  const listOverlaps = (query) =>
    owner.call(incomeRoutes.overlaps, { query: { payer: client.name, ...query } });

  it("is found however the payer's legal form is written", async () => {
    const { id } = await owner.call(incomeRoutes.create, { body });
    expect(await listOverlaps({ from: '2026-12-15', to: '2026-12-31' })).toMatchObject([
      { id, total: 50_000 },
    ]);
  });

  it('excludes an adjacent period', async () => {
    await owner.call(incomeRoutes.create, { body });
    expect(await listOverlaps({ from: '2026-12-16', to: '2026-12-31' })).toEqual([]);
  });

  it('excludes the record that is being edited', async () => {
    const { id } = await owner.call(incomeRoutes.create, { body });
    expect(await listOverlaps({ from: '2026-12-01', to: '2026-12-15', recordId: id })).toEqual([]);
  });

  it('includes an invoice', async () => {
    await createIssuedInvoice(owner, { clientId: client.id });
    expect(await listOverlaps({ from: '2027-01-01', to: '2027-01-31' })).toMatchObject([
      { documentType: 'invoice' },
    ]);
  });

  it('excludes a void invoice', async () => {
    await owner.call(
      invoiceRoutes.void,
      selectById(await createIssuedInvoice(owner, { clientId: client.id })),
    );
    expect(await listOverlaps({ from: '2027-01-01', to: '2027-01-31' })).toEqual([]);
  });

  it("is flagged on the client's open work", async () => {
    await owner.call(incomeRoutes.create, { body });
    await createWork(owner, assignment);
    expect((await getOverview()).clients[0].warnings).toEqual(['overlap']);
  });

  it('is flagged on the draft', async () => {
    await owner.call(incomeRoutes.create, { body });
    await createWork(owner, assignment);
    expect((await draftMonth(owner)).income.warnings).toEqual(['overlap']);
  });

  it('is not flagged between two documents drafted from work', async () => {
    await createWork(owner, assignment);
    await closeMonth(owner);
    await createWork(owner, assignment, { date: '2026-12-11' });
    expect((await getOverview()).clients[0].warnings).toEqual([]);
  });
});

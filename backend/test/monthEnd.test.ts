import { dashboardRoutes } from '@hakobicho/domain/contract/dashboard';
import { invoiceRoutes } from '@hakobicho/domain/contract/invoices';
import { closingRoutes } from '@hakobicho/domain/contract/monthEnd/closing';
import { payeeRoutes } from '@hakobicho/domain/contract/monthEnd/payees';
import { statementRoutes } from '@hakobicho/domain/contract/monthEnd/statements';
import { workRecordRoutes } from '@hakobicho/domain/contract/monthEnd/workRecords';
import { toInstant } from '@hakobicho/domain/dates';
import { beforeEach, describe, expect, it } from 'vitest';
import { shifts } from '../src/models/shifts';
import { createClient } from './support/invoices';
import {
  closeMonth,
  createAssignment,
  createCarrier,
  createSentStatement,
  createWork,
  draftMonth,
  FULL_STATEMENT,
  selectById,
} from './support/monthEnd';
import { startTestServer } from './support/server';

const server = await startTestServer();
let owner, driver, client, assignment;
beforeEach(async () => {
  server.setTime('2027-01-08T01:00:00Z');
  ({ owner, driver, client, assignment } = await createCarrier(server, { email: 'keiri@sakura.example' }));
});

const getOverview = (month = '2026-12') => owner.call(closingRoutes.overview, { query: { month } });
const setDeductions = (deductions) =>
  owner.call(payeeRoutes.setTerms, { params: { userId: driver.user.id }, body: { deductions } });

function insertShift(date, fields = {}) {
  const times = { start: toInstant(date, '07:00'), end: toInstant(date, '18:00') };
  return server.services.db
    .insert(shifts)
    .values({ businessId: owner.businessId, driverUserId: driver.user.id, ...times, ...fields });
}

describe('the overview', () => {
  it('totals open work by client and by driver', async () => {
    await createWork(driver, assignment, { tolls: 500 });
    expect(await getOverview()).toMatchObject({
      clients: [{ partyId: client.id, recordCount: 1, total: 21_400 }],
      drivers: [{ partyId: driver.user.id, recordCount: 1, total: 18_100 }],
    });
  });

  it("bills the admin's own work without paying it", async () => {
    await createWork(owner, assignment);
    expect(await getOverview()).toMatchObject({ clients: [{ total: 20_900 }], drivers: [] });
  });

  it('lists shifts that have no work record', async () => {
    await insertShift('2026-12-10');
    await insertShift('2026-12-11');
    await createWork(driver, assignment, { date: '2026-12-10' });
    expect((await getOverview()).shiftsWithoutWork).toEqual([
      { driverUserId: driver.user.id, date: '2026-12-11' },
    ]);
  });

  it('ignores a declined shift', async () => {
    await insertShift('2026-12-11', { declinedAt: '2026-12-01T00:00:00Z' });
    expect((await getOverview()).shiftsWithoutWork).toEqual([]);
  });

  it('lists days whose work names no assignment', async () => {
    await createWork(driver, { id: null });
    expect(await getOverview()).toMatchObject({ unassignedWork: [{ date: '2026-12-10' }], clients: [] });
  });

  it('lists a day that was entered twice', async () => {
    await createWork(driver, assignment);
    await createWork(driver, assignment);
    expect((await getOverview()).repeatedWork).toEqual([
      { driverUserId: driver.user.id, date: '2026-12-10' },
    ]);
  });

  it('warns of an assignment without a pay rate', async () => {
    await createWork(driver, await createAssignment(owner, client, { rates: [{ billRate: 190 }] }));
    expect((await getOverview()).drivers[0].warnings).toEqual(['zero_rate']);
  });

  it('warns when a manual statement already pays the driver for the period', async () => {
    await createWork(driver, assignment);
    await createSentStatement(owner, driver);
    expect((await getOverview()).drivers[0].warnings).toEqual(['overlap']);
  });

  it('defaults to the previous month while it has open work', async () => {
    await createWork(driver, assignment);
    expect((await owner.call(closingRoutes.overview)).month).toBe('2026-12');
  });

  it('defaults to the previous month when its only work names no assignment', async () => {
    await createWork(driver, { id: null });
    expect((await owner.call(closingRoutes.overview)).month).toBe('2026-12');
  });

  it("prefers a closed period of the current month to the previous month's unassigned work", async () => {
    await createWork(driver, { id: null });
    const route = await createAssignment(owner, await createClient(owner, { closingDay: 5 }));
    await createWork(owner, route, { date: '2027-01-04' });
    expect((await owner.call(closingRoutes.overview)).month).toBe('2027-01');
  });

  it('defaults to the current month once the previous one is closed', async () => {
    await createWork(driver, assignment);
    await closeMonth(owner);
    expect((await owner.call(closingRoutes.overview)).month).toBe('2027-01');
  });
});

describe('drafting', () => {
  it('turns 2,640 parcels and the recurring deductions into a transfer of 321,636', async () => {
    await setDeductions(FULL_STATEMENT.deductions);
    await createWork(driver, assignment, { date: '2026-12-01', deliveries: 1320, tolls: 1980 });
    await createWork(driver, assignment, { date: '2026-12-31', deliveries: 1320, tolls: 1980 });
    expect((await draftMonth(owner)).statement.total).toBe(321_636);
  });

  it("takes the period and the due date from the client's terms", async () => {
    const wholesaler = await createClient(owner, { closingDay: 20, paymentMonths: 2, paymentDay: 10 });
    const route = await createAssignment(owner, wholesaler);
    for (const date of ['2026-11-21', '2026-12-20', '2026-12-21']) await createWork(owner, route, { date });
    const { invoice } = await draftMonth(owner);
    expect(await owner.call(invoiceRoutes.get, selectById(invoice))).toMatchObject({
      dueDate: '2027-02-10',
      lines: [{ qty: 200, workFrom: '2026-11-21', workTo: '2026-12-20' }],
    });
  });

  it('skips a period that has not closed', async () => {
    await createWork(driver, assignment, { date: '2027-01-05' });
    expect((await draftMonth(owner, { month: '2027-01' })).drafts).toEqual([]);
  });

  it('drafts only the named parties, even before their closing day', async () => {
    await createWork(driver, assignment, { date: '2027-01-05' });
    const { drafts } = await draftMonth(owner, { month: '2027-01', partyIds: [client.id] });
    expect(drafts).toMatchObject([{ documentType: 'invoice' }]);
  });

  it('adds new work to the drafts of its period', async () => {
    await createWork(driver, assignment);
    await draftMonth(owner);
    await createWork(driver, assignment, { date: '2026-12-11' });
    expect((await draftMonth(owner)).drafts.map(({ total }) => total)).toEqual([41_800, 35_200]);
  });

  it('gives late work its own dated line in the next run', async () => {
    await createWork(driver, assignment);
    await closeMonth(owner);
    await createWork(driver, assignment, { date: '2026-12-28' });
    await createWork(driver, assignment, { date: '2027-01-05' });
    const { invoice } = await draftMonth(owner, { month: '2027-01', partyIds: [client.id] });
    const { lines } = await owner.call(invoiceRoutes.get, selectById(invoice));
    expect(lines).toMatchObject([
      { qty: 100, workTo: '2026-12-28' },
      { qty: 100, workTo: '2027-01-05' },
    ]);
  });

  it('charges a fixed deduction once when a month has two statements', async () => {
    await setDeductions([
      { kind: 'royalty', percent: 10 },
      { kind: 'lease', amount: 1000 },
    ]);
    await createWork(driver, assignment);
    await closeMonth(owner);
    await createWork(driver, assignment, { date: '2026-12-28' });
    const { statement } = await draftMonth(owner);
    expect((await owner.call(statementRoutes.get, selectById(statement))).deductions).toMatchObject([
      { kind: 'royalty' },
    ]);
  });

  it("warns when the driver's terms exceed 60 days", async () => {
    await owner.call(payeeRoutes.setTerms, {
      params: { userId: driver.user.id },
      body: { paymentMonths: 2 },
    });
    await createWork(driver, assignment);
    expect((await draftMonth(owner)).statement.warnings).toEqual(['due_date_late']);
  });

  it('refuses a total above the limit', async () => {
    await createWork(owner, await createAssignment(owner, client, { rates: [{ billRate: 999_999 }] }), {
      deliveries: 9999,
    });
    const error = await owner.callForError(closingRoutes.draft, { body: { month: '2026-12' } });
    expect(error.code).toBe('draft_too_large');
  });
});

describe('work on a document', () => {
  let record;
  beforeEach(async () => {
    record = await createWork(driver, assignment);
  });

  it('is drafted once by concurrent requests', async () => {
    await Promise.all(Array.from({ length: 8 }, () => draftMonth(owner)));
    expect((await getOverview()).drafts.map(({ total }) => total)).toEqual([20_900, 17_600]);
  });

  it('cannot be edited', async () => {
    await draftMonth(owner);
    const error = await driver.callForError(workRecordRoutes.update, { ...selectById(record), body: record });
    expect(error.code).toBe('work_locked');
  });

  it('cannot be deleted', async () => {
    await draftMonth(owner);
    expect((await owner.callForError(workRecordRoutes.remove, selectById(record))).code).toBe('work_locked');
  });

  it('is unlocked when its drafts are deleted', async () => {
    const { invoice, statement } = await draftMonth(owner);
    await owner.call(invoiceRoutes.remove, selectById(invoice));
    await owner.call(statementRoutes.remove, selectById(statement));
    expect((await driver.call(workRecordRoutes.get, selectById(record))).isLocked).toBe(false);
  });

  it('is unbilled again, but still paid, when its invoice is voided', async () => {
    await owner.call(invoiceRoutes.void, selectById((await closeMonth(owner)).invoice));
    expect(await getOverview()).toMatchObject({ clients: [{ total: 20_900 }], drivers: [] });
  });

  it('is unpaid again when its statement is voided', async () => {
    await owner.call(statementRoutes.void, selectById((await closeMonth(owner)).statement));
    expect(await getOverview()).toMatchObject({ clients: [], drivers: [{ total: 17_600 }] });
  });

  it('stays paid when its statement is reissued', async () => {
    await owner.call(statementRoutes.reissue, selectById((await closeMonth(owner)).statement));
    expect((await getOverview()).drivers).toEqual([]);
  });

  it('cannot move to another client with its draft', async () => {
    const draft = await owner.call(invoiceRoutes.get, selectById((await draftMonth(owner)).invoice));
    const body = { ...draft, clientId: (await createClient(owner)).id };
    const { details } = await owner.callForError(invoiceRoutes.update, { ...selectById(draft), body });
    expect(details).toEqual([{ field: 'clientId', problem: 'work_linked' }]);
  });

  it('earns no second daily rate from a late record of the same day', async () => {
    const route = await createAssignment(owner, client, { unit: 'day' });
    await createWork(driver, route);
    await closeMonth(owner);
    await createWork(driver, route);
    expect(await getOverview()).toMatchObject({ clients: [], drivers: [] });
  });
});

describe('issuing together', () => {
  beforeEach(() => createWork(driver, assignment));
  const issueDrafts = (documents) =>
    owner.call(closingRoutes.issue, { body: { documents, shouldMail: true } });

  it('posts each document once under concurrent requests', async () => {
    const { drafts } = await draftMonth(owner);
    await Promise.all([issueDrafts(drafts), issueDrafts(drafts)]);
    expect(await owner.call(dashboardRoutes.get)).toMatchObject({ sales: 20_900, expenses: 17_600 });
  });

  it('mails the invoice to its client', async () => {
    const { drafts, invoice } = await draftMonth(owner);
    await issueDrafts(drafts);
    expect((await owner.call(invoiceRoutes.get, selectById(invoice))).mailedAt).not.toBeNull();
  });

  it('reports an invoice whose mail failed', async () => {
    const { drafts, invoice } = await draftMonth(owner);
    server.mail.isRejecting = true;
    expect(await issueDrafts(drafts)).toEqual({ failedMails: [{ id: invoice.id, clientName: client.name }] });
  });

  it('issues nothing when one document no longer exists', async () => {
    const { drafts, invoice } = await draftMonth(owner);
    await owner.call(invoiceRoutes.remove, selectById(invoice));
    await owner.callForError(closingRoutes.issue, { body: { documents: drafts } });
    expect((await driver.call(statementRoutes.list)).items).toEqual([]);
  });
});

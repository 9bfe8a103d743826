import { createOwner } from '@hakobicho/dev/actors';
import { notificationRoutes } from '@hakobicho/domain/contract/notifications/notifications';
import { beforeEach, describe, expect, it } from 'vitest';
import { notifyMonthlySummaries, notifyOverdueInvoices } from '../../src/services/assistant/moneyAlerts';
import { assistantPeriodicJobs } from '../../src/services/assistant/periodicJobs';
import { notifyMissingPostRollCalls, notifyUnbilledWork } from '../../src/services/assistant/workAlerts';
import { ASSISTANT_NOW, createExpense, createFinishedTrip } from '../support/assistant';
import { createIssuedInvoice } from '../support/invoices';
import { createCarrier, createWork } from '../support/monthEnd';
import { startTestServer } from '../support/server';

const server = await startTestServer();
beforeEach(() => server.setTime(ASSISTANT_NOW));

/** Runs `job` twice, because it must be idempotent. */
async function listNotificationsAfter(job, owner) {
  await job(server.services);
  await job(server.services);
  return (await owner.call(notificationRoutes.list)).items.filter(({ type }) =>
    type.startsWith('assistant_'),
  );
}

describe('an unpaid invoice', () => {
  it('is reported the day after it is due', async () => {
    const owner = await createOwner(server);
    const { id } = await createIssuedInvoice(owner, { issueDate: '2027-01-01', dueDate: '2027-01-06' });
    expect(await listNotificationsAfter(notifyOverdueInvoices, owner)).toMatchObject([
      { targetRoute: 'InvoiceDetail', targetId: id },
    ]);
  });

  it('is not reported on its due date', async () => {
    const owner = await createOwner(server);
    await createIssuedInvoice(owner, { dueDate: '2027-01-07' });
    expect(await listNotificationsAfter(notifyOverdueInvoices, owner)).toEqual([]);
  });
});

describe("last month's summary", () => {
  it('gives the figures of that month', async () => {
    const owner = await createOwner(server);
    await createIssuedInvoice(owner, { issueDate: '2026-12-31' });
    await createExpense(owner);
    expect(await listNotificationsAfter(notifyMonthlySummaries, owner)).toMatchObject([
      { targetId: '2026-12', body: expect.stringContaining('売上 ¥14,240、経費 ¥5,500、利益 ¥8,740') },
    ]);
  });

  it('is not sent for a month without records', async () => {
    expect(await listNotificationsAfter(notifyMonthlySummaries, await createOwner(server))).toEqual([]);
  });
});

describe('unbilled work', () => {
  it('is reported after the closing day', async () => {
    const { owner, driver, assignment } = await createCarrier(server);
    await createWork(driver, assignment);
    expect(await listNotificationsAfter(notifyUnbilledWork, owner)).toMatchObject([
      { targetRoute: 'MonthEnd', body: expect.stringContaining('¥20,900') },
    ]);
  });

  it('is not reported on the closing day', async () => {
    const { owner, driver, assignment } = await createCarrier(server, { closingDay: 7 });
    await createWork(driver, assignment);
    expect(await listNotificationsAfter(notifyUnbilledWork, owner)).toEqual([]);
  });
});

it("reports yesterday's trip that has no post-duty roll-call", async () => {
  const owner = await createOwner(server);
  await createFinishedTrip(owner, '2027-01-06');
  expect(await listNotificationsAfter(notifyMissingPostRollCalls, owner)).toMatchObject([
    { targetRoute: 'SafetyCalendar', targetId: '2027-01-06' },
  ]);
});

it('scans work from the periodic jobs', async () => {
  const owner = await createOwner(server);
  await createFinishedTrip(owner, '2027-01-06');
  const runAllJobs = (services) => Promise.all(assistantPeriodicJobs.map((job) => job(services)));
  expect(await listNotificationsAfter(runAllJobs, owner)).toHaveLength(1);
});

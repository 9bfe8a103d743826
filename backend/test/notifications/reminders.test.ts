import { createDriver, createOwner, createUser } from '@hakobicho/dev/actors';
import { createApiStandIns } from '@hakobicho/dev/apiStandIns';
import { createStandInProof } from '@hakobicho/dev/standInStore/proof';
import { invoiceRoutes } from '@hakobicho/domain/contract/invoices';
import { notificationRoutes } from '@hakobicho/domain/contract/notifications/notifications';
import { toInstant } from '@hakobicho/domain/dates';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { memberships } from '../../src/models/businesses';
import { reminderSweeps } from '../../src/models/notifications';
import { safetyManagers } from '../../src/models/safetyCompliance';
import { shifts } from '../../src/models/shifts';
import { vehicles } from '../../src/models/vehicles';
import { sweepReminders } from '../../src/services/notifications/reminders';
import { createDraftInvoice, createIssuedInvoice } from '../support/invoices';
import { listNotifications } from '../support/notifications';
import { startTestServer } from '../support/server';
import { submitPurchase } from '../support/stores/requests';

const server = await startTestServer({ overrides: createApiStandIns() });
const { db } = server.services;

const DUE_DATE = '2027-01-20';

let owner;
beforeEach(async () => {
  server.setTime(toInstant('2027-01-10'));
  await db.delete(reminderSweeps);
  owner = await createOwner(server);
});

function runSweepAt(day: string, time: string) {
  server.setTime(toInstant(day, time));
  return sweepReminders(server.services);
}

const insertRecord = (table, values) => db.insert(table).values({ businessId: owner.businessId, ...values });
const getSchedule = (actor) => actor.call(notificationRoutes.listReminders);

describe('an unpaid invoice', () => {
  let invoice;
  beforeEach(async () => {
    invoice = await createIssuedInvoice(owner, { dueDate: DUE_DATE });
  });
  const recordPayment = (amount) =>
    owner.call(invoiceRoutes.recordPayment, { params: { id: invoice.id }, body: { amount } });

  it('is not listed before the first reminder time', async () => {
    await runSweepAt('2027-01-17', '08:59');
    expect(await listNotifications(owner)).toEqual([]);
  });

  it('is listed 3 days before its due date with the amount still owed', async () => {
    await recordPayment(5000);
    await runSweepAt('2027-01-17', '09:00');
    expect(await listNotifications(owner)).toMatchObject([
      { targetRoute: 'InvoiceDetail', targetId: invoice.id, body: expect.stringContaining('9,240') },
    ]);
  });

  it('is listed once by parallel and repeated sweeps', async () => {
    await Promise.all(Array.from({ length: 4 }, () => runSweepAt('2027-01-17', '09:00')));
    await runSweepAt('2027-01-18', '09:00');
    expect(await listNotifications(owner)).toHaveLength(1);
  });

  it('gets both reminders after downtime that spans them', async () => {
    await runSweepAt('2027-01-16', '09:00');
    await runSweepAt('2027-01-25', '09:00');
    const titles = (await listNotifications(owner)).map(({ title }) => title);
    expect(titles).toEqual(['請求書の支払期限になりました', '請求書の支払期限が近づいています']);
  });

  it('is on the admin’s device schedule twice', async () => {
    expect((await getSchedule(owner)).filter(({ targetId }) => targetId === invoice.id)).toMatchObject([
      { fireAt: toInstant('2027-01-17', '09:00') },
      { fireAt: toInstant(DUE_DATE, '09:00') },
    ]);
  });

  it('is not on a driver’s device schedule', async () => {
    expect(await getSchedule(await createDriver(server, owner))).toEqual([]);
  });

  it('is not on the device schedule of another business', async () => {
    expect((await getSchedule(await createOwner(server))).map(({ targetId }) => targetId)).not.toContain(
      invoice.id,
    );
  });

  it('gets no reminder once it is paid', async () => {
    await recordPayment(invoice.total);
    await runSweepAt(DUE_DATE, '09:00');
    expect(await listNotifications(owner)).toEqual([]);
  });
});

describe('an invoice of 110,000 with 109,560 paid and a bank fee of 440', () => {
  let invoice;
  beforeEach(async () => {
    const lines = [{ description: '配送料', qty: 1, unitPrice: 100_000 }];
    const { id } = await createIssuedInvoice(owner, { dueDate: DUE_DATE, lines });
    invoice = await owner.call(invoiceRoutes.recordPayment, {
      params: { id },
      body: { amount: 109_560, fee: 440 },
    });
  });

  it('is paid', () => {
    expect(invoice).toMatchObject({ total: 110_000, status: 'paid' });
  });

  it('gets no reminder', async () => {
    await runSweepAt(DUE_DATE, '09:00');
    expect(await listNotifications(owner)).toEqual([]);
  });
});

it('does not remind of a draft invoice', async () => {
  await createDraftInvoice(owner, { dueDate: DUE_DATE });
  await runSweepAt(DUE_DATE, '09:00');
  expect(await listNotifications(owner)).toEqual([]);
});

describe('a shift', () => {
  let driver;
  beforeEach(async () => {
    driver = await createDriver(server, owner);
    await insertRecord(shifts, {
      driverUserId: driver.user.id,
      start: toInstant(DUE_DATE, '08:00'),
      end: toInstant(DUE_DATE, '18:00'),
    });
  });
  const updateShift = (values) =>
    db.update(shifts).set(values).where(eq(shifts.businessId, owner.businessId));

  it('reminds its driver alone, 30 minutes ahead', async () => {
    await runSweepAt(DUE_DATE, '07:30');
    expect(await listNotifications(driver)).toMatchObject([
      { type: 'shift_reminder', body: expect.stringContaining('08:00') },
    ]);
    expect(await listNotifications(owner)).toEqual([]);
  });

  it('is on the device schedule of its driver alone', async () => {
    expect(await getSchedule(driver)).toMatchObject([{ fireAt: toInstant(DUE_DATE, '07:30') }]);
    expect(await getSchedule(await createDriver(server, owner))).toEqual([]);
  });

  it('reminds again after it is moved', async () => {
    await runSweepAt(DUE_DATE, '07:30');
    await updateShift({ start: toInstant(DUE_DATE, '13:00') });
    await runSweepAt(DUE_DATE, '12:30');
    expect(await listNotifications(driver)).toHaveLength(2);
  });

  it.each(['declinedAt', 'deletedAt'])('does not remind once %s is set', async (field) => {
    await updateShift({ [field]: toInstant('2027-01-11') });
    await runSweepAt(DUE_DATE, '07:30');
    expect(await listNotifications(driver)).toEqual([]);
  });

  it('does not remind a removed driver', async () => {
    await db.update(memberships).set({ status: 'removed' }).where(eq(memberships.userId, driver.user.id));
    expect(await getSchedule(driver)).toEqual([]);
  });
});

describe('a vehicle', () => {
  it.each([
    ['shakenExpiresOn', 'vehicle_shaken_reminder'],
    ['insuranceExpiresOn', 'vehicle_insurance_reminder'],
  ])('reminds 30 days before %s', async (field, type) => {
    await insertRecord(vehicles, { plate: '品川 480 り 12-34', [field]: '2027-02-14' });
    await runSweepAt('2027-01-15', '09:00');
    expect(await listNotifications(owner)).toMatchObject([{ type, targetRoute: 'VehicleForm' }]);
  });

  it('does not remind once it is archived', async () => {
    await insertRecord(vehicles, {
      plate: '品川 480 り 12-34',
      shakenExpiresOn: DUE_DATE,
      archivedAt: toInstant('2027-01-10'),
    });
    await runSweepAt(DUE_DATE, '09:00');
    expect(await listNotifications(owner)).toEqual([]);
  });
});

describe('safety-manager dates', () => {
  it('remind a business without a manager of the appointment deadline', async () => {
    await runSweepAt('2027-01-30', '09:00');
    expect(await listNotifications(owner)).toMatchObject([{ type: 'manager_appointment_reminder' }]);
  });

  it('do not remind a business that has just appointed one', async () => {
    await insertRecord(safetyManagers, { name: '山田 太郎', appointedOn: '2027-01-05' });
    await runSweepAt('2027-01-30', '09:00');
    expect(await listNotifications(owner)).toEqual([]);
  });

  it('remind of the refresher course two years after the appointment', async () => {
    await insertRecord(safetyManagers, { name: '山田 太郎', appointedOn: '2025-02-14' });
    await runSweepAt('2027-01-15', '09:00');
    expect(await listNotifications(owner)).toMatchObject([
      { body: '山田 太郎さんの受講期限は2027年2月14日です。' },
    ]);
  });
});

it.each([
  ['team', 1],
  [null, 0],
])('gives a trial with renewalPlan %s %i reminders of its end', async (renewalPlan, expectedCount) => {
  const trial = {
    businessId: owner.businessId,
    plan: 'team',
    renewalPlan,
    isTrial: true,
    expiresAt: toInstant('2099-01-08'),
  };
  await submitPurchase(owner, { proof: createStandInProof(trial) });
  await runSweepAt('2099-01-06', '00:00');
  // The first session has expired by this time.
  const signedInOwner = await createUser(server, { email: owner.user.email });
  expect(await listNotifications(signedInOwner)).toHaveLength(expectedCount);
});

import { workRecords } from '@hakobicho/backend/models/workRecords';
import { assignmentRoutes } from '@hakobicho/domain/contract/monthEnd/assignments';
import { closingRoutes } from '@hakobicho/domain/contract/monthEnd/closing';
import { payeeRoutes } from '@hakobicho/domain/contract/monthEnd/payees';
import { transferRoutes } from '@hakobicho/domain/contract/monthEnd/transfers';
import { addDays, getDayNumber, getMonth, getToday, getWeekday } from '@hakobicho/domain/dates';
import { getBillingPeriod } from '@hakobicho/domain/invoicing/terms';
import type { Sample } from './business';
import { seedPastStatements } from './statements';
import { getFirstWorkMonth, PARCEL_RATES, ROUTE_RATES } from './volumes';

const SUNDAY = 0;
const FRIDAY = 5;
const ROUTE_WEEKDAYS = [1, 2, 4, FRIDAY];

async function seedPayees({ owner, drivers: [parcelDriver, routeDriver] }: Sample): Promise<void> {
  await owner.call(transferRoutes.setRemitter, {
    body: {
      remitterCode: '0012345678',
      bankAccount: {
        bankCode: '0005',
        branchCode: '001',
        accountNumber: '1234567',
        holderName: 'ヤマダ タロウ',
      },
    },
  });
  await parcelDriver.call(payeeRoutes.setProfile, {
    params: { userId: parcelDriver.user.id },
    body: {
      invoiceRegNo: 'T8810123456789',
      bankAccount: {
        bankCode: '0001',
        branchCode: '100',
        accountNumber: '2345678',
        holderName: 'サトウ ケン',
      },
    },
  });
  await routeDriver.call(payeeRoutes.setProfile, {
    params: { userId: routeDriver.user.id },
    body: {
      bankAccount: {
        bankCode: '9900',
        branchCode: '018',
        accountNumber: '3456789',
        holderName: 'スズキ ハナコ',
      },
    },
  });
  await owner.call(payeeRoutes.setTerms, {
    params: { userId: parcelDriver.user.id },
    body: {
      deductions: [
        { kind: 'royalty', percent: 10 },
        { kind: 'lease', amount: 35_000 },
        { kind: 'insurance', amount: 12_000 },
      ],
    },
  });
  await owner.call(payeeRoutes.setTerms, {
    params: { userId: routeDriver.user.id },
    body: { deductions: [{ kind: 'lease', amount: 30_000 }] },
  });
}

/** Every day but Sunday up to yesterday. One driver alternates between the store route and parcels. */
async function seedWorkRecords({ server, owner, drivers, clients }: Sample): Promise<void> {
  const parcels = await owner.call(assignmentRoutes.create, {
    body: { name: '宅配業務', clientId: clients.carrier.id, unit: 'parcel', rates: [PARCEL_RATES] },
  });
  const route = await owner.call(assignmentRoutes.create, {
    body: { name: '店舗ルート配送', clientId: clients.wholesaler.id, unit: 'day', rates: [ROUTE_RATES] },
  });
  const firstMonth = getFirstWorkMonth();
  const firstDay = getBillingPeriod(firstMonth, clients.wholesaler.closingDay).from;

  const rows: (typeof workRecords.$inferInsert)[] = [];
  for (let date = firstDay; date < getToday(); date = addDays(date, 1)) {
    const weekday = getWeekday(date);
    const isRouteDay = ROUTE_WEEKDAYS.includes(weekday);
    // The drivers' pay and the parcels before `firstMonth` are already on manual documents.
    const isBeforeFirstMonth = getMonth(date) < firstMonth;
    const day = { businessId: owner.businessId, date, hours: 9 + (getDayNumber(date) % 3) / 2 };
    if (isRouteDay) {
      const driverUserId = (isBeforeFirstMonth ? owner : drivers[1]).user.id;
      rows.push({ ...day, driverUserId, assignmentId: route.id, tolls: weekday === FRIDAY ? 1980 : 0 });
    }
    if (isBeforeFirstMonth || weekday === SUNDAY) continue;

    const parcelDay = { ...day, assignmentId: parcels.id };
    const variation = (getDayNumber(date) * 7) % 23;
    rows.push({ ...parcelDay, driverUserId: owner.user.id, deliveries: 60 + variation });
    rows.push({ ...parcelDay, driverUserId: drivers[0].user.id, deliveries: 90 + variation });
    if (!isRouteDay)
      rows.push({ ...parcelDay, driverUserId: drivers[1].user.id, deliveries: 75 + variation });
  }
  await server.services.db.insert(workRecords).values(rows);
}

/** Closes last month for one client and one driver, and leaves the others open for trying month-end. */
export async function seedMonthEnd(sample: Sample): Promise<void> {
  const { owner, drivers, clients } = sample;
  await seedPayees(sample);
  await seedPastStatements(sample);
  await seedWorkRecords(sample);
  const partyIds = [clients.wholesaler.id, drivers[0].user.id];
  const { drafts } = await owner.call(closingRoutes.draft, {
    body: { month: getFirstWorkMonth(), partyIds, isDatedAtClosing: true },
  });
  await owner.call(closingRoutes.issue, { body: { documents: drafts } });
}

import { clientRoutes } from '@hakobicho/domain/contract/clients';
import { expenseRoutes } from '@hakobicho/domain/contract/expenses';
import { incomeRoutes } from '@hakobicho/domain/contract/incomes';
import { invoiceRoutes } from '@hakobicho/domain/contract/invoices';
import { assignmentRoutes } from '@hakobicho/domain/contract/monthEnd/assignments';
import { payeeRoutes } from '@hakobicho/domain/contract/monthEnd/payees';
import { statementRoutes } from '@hakobicho/domain/contract/monthEnd/statements';
import { workRecordRoutes } from '@hakobicho/domain/contract/monthEnd/workRecords';
import { INSPECTION_KEYS, inspectionRoutes } from '@hakobicho/domain/contract/safety/inspections';
import { rollCallRoutes } from '@hakobicho/domain/contract/safety/rollCalls';
import { tripRoutes } from '@hakobicho/domain/contract/safety/trips';
import { inquiryRoutes } from '@hakobicho/domain/contract/team/inquiries';
import { shiftRoutes } from '@hakobicho/domain/contract/team/shifts';
import { getToday, toInstant } from '@hakobicho/domain/dates';
import { createShift } from './support';

/** The route groups of the records that belong to one driver. */
export const DRIVER_RECORD_ROUTES = {
  rollCall: rollCallRoutes,
  inspection: inspectionRoutes,
  trip: tripRoutes,
  workRecord: workRecordRoutes,
  inquiry: inquiryRoutes,
  shift: shiftRoutes,
  statement: statementRoutes,
};

/** The bodies of the records that a driver creates. `text` fills a free-text field of each. */
export function buildDriverBodies(vehicleId, text) {
  const date = getToday();
  return {
    rollCall: { vehicleId, kind: 'pre', method: 'phone', alcoholMgL: 0.2, detectorUsed: true, health: text },
    inspection: { vehicleId, date, items: INSPECTION_KEYS.map((key) => ({ key, ok: false, note: text })) },
    trip: { vehicleId, startAt: toInstant(date), startKm: 100, notes: text },
    workRecord: { date, deliveries: 1, note: text },
    inquiry: { subject: text, body: text },
  };
}

/** Creates one record for each key of `DRIVER_RECORD_ROUTES`, and returns their ids under those keys. */
export async function createDriverRecords(owner, driver, { vehicleId, text, payAmount }) {
  const today = getToday();
  const ids = {};
  for (const [name, body] of Object.entries(buildDriverBodies(vehicleId, text)))
    ids[name] = (await driver.call(DRIVER_RECORD_ROUTES[name].create, { body })).id;
  const shift = await createShift(owner, driver, today, { start: toInstant(today), note: text });
  const lines = [{ description: text, qty: 1, unitPrice: payAmount, taxRate: 10 }];
  const statement = await owner.call(statementRoutes.create, {
    body: { driverUserId: driver.user.id, periodStart: today, periodEnd: today, lines },
  });
  await owner.call(statementRoutes.send, { params: { id: statement.id } });
  return { ...ids, shift: shift.id, statement: statement.id };
}

export function setRegistrationNumber(driver, invoiceRegNo) {
  return driver.call(payeeRoutes.setProfile, { params: { userId: driver.user.id }, body: { invoiceRegNo } });
}

/** Creates one of each money record of the business, all for `amount`, and returns their ids. */
export async function createMoneyRecords(owner, { text, amount }) {
  const today = getToday();
  const { id: clientId } = await owner.call(clientRoutes.create, { body: { name: text } });
  const lines = [{ description: text, qty: 1, unitPrice: amount, taxRate: 10 }];
  const invoice = await owner.call(invoiceRoutes.create, {
    body: { clientId, issueDate: today, dueDate: today, lines },
  });
  await owner.call(invoiceRoutes.issue, { params: { id: invoice.id } });
  const expense = await owner.call(expenseRoutes.create, {
    body: { date: today, vendor: text, amount, category: 'fuel' },
  });
  const income = await owner.call(incomeRoutes.create, {
    body: { workDate: today, payer: text, gross: amount },
  });
  // Drivers choose an assignment by name, so only its rates are private.
  await owner.call(assignmentRoutes.create, {
    body: { name: '宅配', clientId, unit: 'run', rates: [{ billRate: amount, payRate: amount }] },
  });
  return [clientId, invoice.id, expense.id, income.id];
}

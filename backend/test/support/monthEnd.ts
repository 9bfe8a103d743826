import { createDriver, createOwner } from '@hakobicho/dev/actors';
import { assignmentRoutes } from '@hakobicho/domain/contract/monthEnd/assignments';
import { closingRoutes } from '@hakobicho/domain/contract/monthEnd/closing';
import { statementRoutes } from '@hakobicho/domain/contract/monthEnd/statements';
import { workRecordRoutes } from '@hakobicho/domain/contract/monthEnd/workRecords';
import { createClient } from './invoices';

export const BANK_ACCOUNT = {
  bankCode: '0005',
  branchCode: '001',
  accountNumber: '1234567',
  holderName: 'サトウ ケン',
};

/** 2,640 parcels at 160 yen, with tolls and every kind of deduction. */
export const FULL_STATEMENT = {
  lines: [
    { description: '宅配', qty: 2640, unitPrice: 160 },
    { description: '高速代', qty: 1, unitPrice: 3960, taxRate: 0 },
  ],
  deductions: [
    { kind: 'royalty', percent: 10 },
    { kind: 'lease', amount: 35_000 },
    { kind: 'insurance', amount: 12_000 },
    { kind: 'advance', amount: 50_000 },
  ],
};

/** By default a parcel is billed at 190 yen and paid at 160. */
export function createAssignment(owner, client, fields = {}) {
  const body = {
    name: '宅配',
    clientId: client.id,
    unit: 'parcel',
    rates: [{ billRate: 190, payRate: 160 }],
    ...fields,
  };
  return owner.call(assignmentRoutes.create, { body });
}

/** An owner with one driver, one client and one assignment. */
export async function createCarrier(server, clientFields = {}) {
  const owner = await createOwner(server, { plan: 'team' });
  const driver = await createDriver(server, owner);
  const client = await createClient(owner, clientFields);
  return { owner, driver, client, assignment: await createAssignment(owner, client) };
}

export function createWork(actor, assignment, fields = {}) {
  const body = { date: '2026-12-10', deliveries: 100, hours: 8, assignmentId: assignment.id, ...fields };
  return actor.call(workRecordRoutes.create, { body });
}

/** Returns the first draft of each document type. */
export async function draftMonth(owner, fields = {}) {
  const { drafts } = await owner.call(closingRoutes.draft, { body: { month: '2026-12', ...fields } });
  const findDraft = (type) => drafts.find(({ documentType }) => documentType === type);
  return {
    drafts,
    invoice: findDraft('invoice'),
    income: findDraft('income'),
    statement: findDraft('statement'),
  };
}

export async function closeMonth(owner, fields = {}) {
  const result = await draftMonth(owner, fields);
  await owner.call(closingRoutes.issue, { body: { documents: result.drafts } });
  return result;
}

export function createDraftStatement(owner, driver, fields = {}) {
  const body = {
    driverUserId: driver.user.id,
    periodStart: '2026-12-01',
    periodEnd: '2026-12-31',
    lines: [{ description: '配送業務', qty: 1, unitPrice: 300_000 }],
    ...fields,
  };
  return owner.call(statementRoutes.create, { body });
}

export async function createSentStatement(owner, driver, fields = {}) {
  const { id } = await createDraftStatement(owner, driver, fields);
  return owner.call(statementRoutes.send, { params: { id } });
}

/** The request for a route whose only input is the record's id. */
export const selectById = ({ id }) => ({ params: { id } });

import { createOwner } from '@hakobicho/dev/actors';
import { buildExpenseRows, buildWorkbook } from '@hakobicho/dev/workbooks';
import { clientRoutes } from '@hakobicho/domain/contract/clients';
import { dashboardRoutes } from '@hakobicho/domain/contract/dashboard';
import { expenseRoutes } from '@hakobicho/domain/contract/expenses';
import { importRoutes } from '@hakobicho/domain/contract/imports/imports';
import { incomeRoutes } from '@hakobicho/domain/contract/incomes';
import { vehicleRoutes } from '@hakobicho/domain/contract/vehicles';
import { getImportFields, IMPORT_KINDS } from '@hakobicho/domain/imports/fields';
import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { startTestServer } from '../support/server';

const FILES = {
  vehicles: '車両番号,車種\n品川480り1234,エブリイ',
  clients: '取引先名,敬称\nさくら物流,御中',
  drivers: '氏名,メール\n佐藤,sato@example.com',
  incomes: '日付,取引先,売上,手数料\n2026/3/31,さくら物流,330000,33000',
  expenses: '日付,支払先,金額,科目\n2026/3/5,ENEOS,5500,燃料費',
};
const ROUND_TRIP = '日付,支払先,金額\n2026/3/5,首都高,1070\n2026/3/5,首都高,1070';

const server = await startTestServer({ environment: { LOG_LEVEL: 'silent' } });
let owner;
beforeEach(async () => {
  owner = await createOwner(server, { plan: 'team' });
});

const buildRequest = (kind, content = FILES[kind], query = {}) => ({
  file: Buffer.from(content),
  query: { kind, ...query },
});
const importFile = (...request) => owner.call(importRoutes.commit, buildRequest(...request));
const listRecords = async (routes) => (await owner.call(routes.list)).items;
const listProblems = ({ failedRows }) =>
  failedRows.map(({ rowNumber, problems }) => [rowNumber, problems[0].problem]);

describe.each(IMPORT_KINDS)('%s', (kind) => {
  it('are added once when a file is imported twice at the same time', async () => {
    const reports = await Promise.all([importFile(kind), importFile(kind)]);
    expect(reports.map(({ validCount }) => validCount).sort()).toEqual([0, 1]);
  });

  it('have a template whose every column is recognized', async () => {
    const { bytes } = await owner.call(importRoutes.template, { query: { kind } });
    const { mapping } = await owner.call(importRoutes.inspect, buildRequest(kind, bytes));
    expect(mapping).toEqual(Object.fromEntries(getImportFields(kind).map((field, index) => [field, index])));
  });
});

it('writes nothing in a preview', async () => {
  await owner.call(importRoutes.preview, buildRequest('vehicles'));
  expect(await listRecords(vehicleRoutes)).toEqual([]);
});

it('follows a mapping that differs from the suggestion', async () => {
  await importFile('vehicles', '甲,乙\nエブリイ,1号車', { mapping: 'plate:1,model:0' });
  expect(await listRecords(vehicleRoutes)).toMatchObject([{ plate: '1号車', model: 'エブリイ' }]);
});

it('names a required field that has no column', async () => {
  const { details } = await owner.callForError(
    importRoutes.commit,
    buildRequest('expenses', '日付,支払先\n2026/3/5,ENEOS'),
  );
  expect(details).toEqual([{ field: 'amount', problem: 'import_column_needed' }]);
});

it('suggests the sheet that holds the list', async () => {
  const file = buildWorkbook({
    表紙: [['台帳']],
    車両: [
      ['車両番号', '車種'],
      ['品川480り1234', 'エブリイ'],
    ],
  });
  expect(await owner.call(importRoutes.inspect, buildRequest('vehicles', file))).toMatchObject({
    sheetIndex: 1,
    rowCount: 1,
  });
});

describe('past books', () => {
  it('reach the dashboard', async () => {
    await importFile('incomes');
    await importFile('expenses');
    expect(await owner.call(dashboardRoutes.get, { query: { month: '2026-03' } })).toMatchObject({
      expenses: 38_500,
      profit: 291_500,
    });
  });

  it('link income to the client of the same name', async () => {
    const { id } = await owner.call(clientRoutes.create, { body: { name: 'さくら物流' } });
    await importFile('incomes');
    expect(await listRecords(incomeRoutes)).toMatchObject([{ clientId: id }]);
  });

  it('report an identical row as a repeat', async () => {
    expect(listProblems(await importFile('expenses', ROUND_TRIP))).toEqual([[3, 'import_repeated:2']]);
  });

  it('add only the missing repeat when repeats are kept', async () => {
    await importFile('expenses', ROUND_TRIP);
    await importFile('expenses', ROUND_TRIP, { keepsRepeats: true });
    await importFile('expenses', ROUND_TRIP, { keepsRepeats: true });
    expect(await listRecords(expenseRoutes)).toHaveLength(2);
  });

  it('accept a file at the row limit', async () => {
    expect((await importFile('expenses', buildExpenseRows(10_000).join('\n'))).validCount).toBe(10_000);
  });

  it('are rolled back when posting to the ledger fails', async () => {
    const { db } = server.services;
    await db.execute(sql`alter table ledger_entries add constraint reject_all check (false) not valid`);
    onTestFinished(() => db.execute(sql`alter table ledger_entries drop constraint reject_all`));
    await owner.callForError(importRoutes.commit, buildRequest('expenses'));
    expect(await listRecords(expenseRoutes)).toEqual([]);
  });
});

describe('drivers', () => {
  it('are invited up to the seats of the plan', async () => {
    const emails = Array.from({ length: 6 }, (_, index) => `driver${index}@example.com`);
    expect(listProblems(await importFile('drivers', ['メール', ...emails].join('\n')))).toEqual([
      [7, 'invitee_has_no_seat'],
    ]);
  });

  it('are counted when their mail fails', async () => {
    server.mail.isRejecting = true;
    expect(await importFile('drivers')).toMatchObject({ validCount: 1, unsentMailCount: 1 });
  });

  it('need a plan with seats', async () => {
    const soloOwner = await createOwner(server, { plan: 'personal' });
    expect(await soloOwner.callForError(importRoutes.commit, buildRequest('drivers'))).toMatchObject({
      code: 'plan_required',
    });
  });
});

it.each([
  ['an empty file', '', 'import_empty'],
  ['a file of blank rows', ',,\n,,\n', 'import_empty'],
  ['a PDF', '%PDF-1.7\n1 0 obj', 'import_unreadable'],
  ['a photo', Buffer.from('ffd8ffe000104a46494600010100000100010000', 'hex'), 'import_unreadable'],
  ['a truncated workbook', buildWorkbook({ Sheet1: [['a']] }).subarray(0, 500), 'import_unreadable'],
])('refuses %s', async (_, content, code) => {
  expect(await owner.callForError(importRoutes.inspect, buildRequest('vehicles', content))).toMatchObject({
    code,
  });
});

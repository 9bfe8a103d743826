import { randomUUID } from 'node:crypto';
import { createOwner } from '@hakobicho/dev/actors';
import { clientRoutes } from '@hakobicho/domain/contract/clients';
import { expenseRoutes } from '@hakobicho/domain/contract/expenses';
import { historyRoutes } from '@hakobicho/domain/contract/history';
import { vehicleRoutes } from '@hakobicho/domain/contract/vehicles';
import { beforeEach, describe, expect, it } from 'vitest';
import { createClient, createDraftInvoice } from './support/invoices';
import { startTestServer } from './support/server';

const server = await startTestServer();
let owner;
beforeEach(async () => {
  owner = await createOwner(server);
});

const EXPENSE = { date: '2027-01-01', vendor: 'ENEOS', amount: 5500, category: 'fuel' };
const createExpense = (fields = {}) => owner.call(expenseRoutes.create, { body: { ...EXPENSE, ...fields } });
const listExpenses = (query = {}) => owner.call(expenseRoutes.list, { query });

describe('expenses', () => {
  it('calculates an omitted tax', async () => {
    expect(await createExpense()).toMatchObject({ tax: 500, taxRate: 10 });
  });

  it('creates one record for a repeated id', async () => {
    const id = randomUUID();
    await Promise.all([createExpense({ id }), createExpense({ id })]);
    expect((await listExpenses()).items).toHaveLength(1);
  });

  it('names the invalid field in a 422', async () => {
    const error = await owner.callForError(expenseRoutes.create, { body: { ...EXPENSE, amount: 'abc' } });
    expect(error).toMatchObject({ status: 422, details: [{ field: 'amount', problem: 'not_number' }] });
  });

  it.each([
    { search: 'ｅｎｅｏｓ' },
    { from: '2027-01-01', to: '2027-01-01' },
    { minAmount: 5000, maxAmount: 6000 },
  ])('filters by %j', async (query) => {
    const { id } = await createExpense();
    await createExpense({ date: '2026-12-31', vendor: '出光', amount: 100 });
    expect((await listExpenses(query)).items).toMatchObject([{ id }]);
  });

  it('pages through records of the same date without overlap', async () => {
    const created = [await createExpense(), await createExpense(), await createExpense()];
    const firstPage = await listExpenses({ limit: 2 });
    const secondPage = await listExpenses({ limit: 2, cursor: firstPage.nextCursor });
    expect([...firstPage.items, ...secondPage.items]).toEqual(created.toReversed());
  });

  it('keeps an edit in the history', async () => {
    const { id } = await createExpense();
    await owner.call(expenseRoutes.update, {
      params: { id },
      query: { reason: '金額の誤り' },
      body: { ...EXPENSE, amount: 6600 },
    });
    expect((await owner.call(historyRoutes.list)).items).toMatchObject([
      {
        action: 'edited',
        reason: '金額の誤り',
        userName: '山田 太郎',
        before: { amount: 5500 },
        after: { amount: 6600 },
      },
    ]);
  });

  it('moves a deleted record from the list to the history', async () => {
    const { id } = await createExpense();
    await owner.call(expenseRoutes.remove, { params: { id } });
    expect((await listExpenses()).items).toEqual([]);
    expect((await owner.call(historyRoutes.list)).items).toMatchObject([{ action: 'deleted', recordId: id }]);
  });
});

describe('clients', () => {
  it('deletes an unreferenced client', async () => {
    const { id } = await createClient(owner);
    await owner.call(clientRoutes.remove, { params: { id } });
    expect(await owner.callForError(clientRoutes.get, { params: { id } })).toMatchObject({ status: 404 });
  });

  it('archives a client that an invoice references', async () => {
    const { clientId: id } = await createDraftInvoice(owner);
    await owner.call(clientRoutes.remove, { params: { id } });
    expect((await owner.call(clientRoutes.list, { query: { archived: true } })).items).toMatchObject([
      { id },
    ]);
  });
});

describe('vehicles', () => {
  it('rejects a duplicate plate in another format', async () => {
    await owner.call(vehicleRoutes.create, { body: { plate: '品川 480 り 12-34' } });
    const error = await owner.callForError(vehicleRoutes.create, { body: { plate: '品川４８０り１２３４' } });
    expect(error.details).toEqual([{ field: 'plate', problem: 'plate_taken' }]);
  });
});

describe('an id of another business', () => {
  it('is not found in a path', async () => {
    const { id } = await createClient(await createOwner(server));
    expect(await owner.callForError(clientRoutes.get, { params: { id } })).toMatchObject({ status: 404 });
  });

  it('is rejected as the clientId of an invoice', async () => {
    const { id: clientId } = await createClient(await createOwner(server));
    await expect(createDraftInvoice(owner, { clientId })).rejects.toThrow('not_found');
  });

  it('is rejected as the vehicleId of an expense', async () => {
    const otherOwner = await createOwner(server);
    const { id: vehicleId } = await otherOwner.call(vehicleRoutes.create, {
      body: { plate: '品川 480 り 12-34' },
    });
    await expect(createExpense({ vehicleId })).rejects.toThrow('not_found');
  });
});

import { createOwner } from '@hakobicho/dev/actors';
import { dashboardRoutes } from '@hakobicho/domain/contract/dashboard';
import { expenseRoutes } from '@hakobicho/domain/contract/expenses';
import { incomeRoutes } from '@hakobicho/domain/contract/incomes';
import { invoiceRoutes } from '@hakobicho/domain/contract/invoices';
import { beforeEach, describe, expect, it } from 'vitest';
import { createClient, createDraftInvoice, createIssuedInvoice } from './support/invoices';
import { startTestServer } from './support/server';

const server = await startTestServer();
let owner;
beforeEach(async () => {
  owner = await createOwner(server);
});

const EXPENSE = { date: '2027-01-05', vendor: 'ENEOS', amount: 4000, category: 'fuel' };
const getDashboard = () => owner.call(dashboardRoutes.get, { query: { month: '2027-01' } });

describe('the dashboard', () => {
  it('subtracts expenses from issued invoice totals', async () => {
    await createIssuedInvoice(owner);
    await owner.call(expenseRoutes.create, { body: EXPENSE });
    expect(await getDashboard()).toMatchObject({ sales: 14_240, expenses: 4000, profit: 10_240 });
  });

  it('excludes drafts', async () => {
    await createDraftInvoice(owner);
    expect((await getDashboard()).sales).toBe(0);
  });

  it('excludes void invoices', async () => {
    const { id } = await createIssuedInvoice(owner);
    await owner.call(invoiceRoutes.void, { params: { id } });
    expect((await getDashboard()).sales).toBe(0);
  });

  it('counts a deducted bank fee as an expense', async () => {
    const { id } = await createIssuedInvoice(owner);
    await owner.call(invoiceRoutes.recordPayment, {
      params: { id },
      body: { amount: 13_800, fee: 440, date: '2027-01-20' },
    });
    expect((await getDashboard()).expenses).toBe(440);
  });

  it('counts gross income as sales and its deductions as expenses', async () => {
    const body = {
      payer: '配送アプリ',
      gross: 50_000,
      deductions: [{ category: 'fees', amount: 5000 }],
      workDate: '2027-01-03',
    };
    await owner.call(incomeRoutes.create, { body });
    expect(await getDashboard()).toMatchObject({ sales: 50_000, otherIncome: 50_000, expenses: 5000 });
  });

  it('excludes private spending', async () => {
    await owner.call(expenseRoutes.create, { body: { ...EXPENSE, category: 'private' } });
    expect((await getDashboard()).expenses).toBe(0);
  });

  it('moves an edited expense to its new month', async () => {
    const { id } = await owner.call(expenseRoutes.create, { body: EXPENSE });
    await owner.call(expenseRoutes.update, { params: { id }, body: { ...EXPENSE, date: '2026-12-31' } });
    expect((await getDashboard()).months.map(({ expenses }) => expenses)).toEqual([0, 0, 0, 0, 4000, 0]);
  });
});

describe('first steps', () => {
  it('marks only the completed steps', async () => {
    await createClient(owner);
    expect(await owner.call(dashboardRoutes.firstSteps)).toMatchObject({
      issuer: true,
      client: true,
      vehicle: false,
    });
  });
});

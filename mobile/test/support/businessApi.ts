import { authRoutes } from '@hakobicho/domain/contract/auth';
import { businessRoutes } from '@hakobicho/domain/contract/businesses';
import { clientRoutes } from '@hakobicho/domain/contract/clients';
import { expenseRoutes } from '@hakobicho/domain/contract/expenses';
import { incomeRoutes } from '@hakobicho/domain/contract/incomes';
import { invoiceRoutes } from '@hakobicho/domain/contract/invoices';
import { memberRoutes } from '@hakobicho/domain/contract/members';
import { vehicleRoutes } from '@hakobicho/domain/contract/vehicles';
import { getYear } from '@hakobicho/domain/dates';
import { resolveExpenseTax } from '@hakobicho/domain/expenses/tax';
import { completeDraft } from '@hakobicho/domain/invoicing/draft';
import { formatInvoiceNumber } from '@hakobicho/domain/invoicing/status';
import { randomUUID } from 'expo-crypto';
import { InMemoryApi } from './inMemoryApi';
import { handleWorkRoutes } from './workApi';

/** An in-memory API holding one user with one business. */
export function createBusinessApi({ role = 'admin', plan = 'free' } = {}) {
  const api = new InMemoryApi();
  const business = {
    id: randomUUID(),
    name: 'やまだ軽運送',
    invoiceRegNo: null,
    address: '',
    phone: '',
    bankInfo: '',
    plan,
    trialEndsAt: null,
  };
  const membership = { businessId: business.id, businessName: business.name, role, status: 'active', plan };
  const account = {
    id: randomUUID(),
    email: 'taro@example.com',
    displayName: '山田 太郎',
    memberships: [membership],
  };
  api.handleRoute(authRoutes.me, () => account);
  api.handleRoute(businessRoutes.get, () => business);
  api.handleRoute(memberRoutes.list, () => [
    { ...membership, userId: account.id, displayName: account.displayName },
  ]);

  const clients = api.handleRecords(clientRoutes, (body) => ({ ...body, archivedAt: null }));
  const vehicles = api.handleRecords(vehicleRoutes, (body) => ({ ...body, archivedAt: null }));
  const incomes = api.handleRecords(incomeRoutes, (body) => ({ ...body, isDraft: false }));
  const expenses = api.handleRecords(expenseRoutes, (body) => ({
    ...body,
    ...resolveExpenseTax(body),
    receiptPath: null,
  }));
  const invoices = api.handleRecords(invoiceRoutes, (body) => ({
    ...completeDraft(body, clients.get(body.clientId)),
    status: 'draft',
    number: null,
    paidAmount: 0,
    payments: [],
    pdfPath: null,
    mailedAt: null,
  }));
  let issuedCount = 0;
  api.handleRoute(invoiceRoutes.issue, ({ params }) => {
    const draft = invoices.get(params.id);
    issuedCount += 1;
    return Object.assign(draft, {
      status: 'issued',
      number: formatInvoiceNumber(getYear(draft.issueDate), issuedCount),
    });
  });
  return {
    api,
    account,
    business,
    clients,
    vehicles,
    incomes,
    expenses,
    invoices,
    ...handleWorkRoutes(api, account),
  };
}

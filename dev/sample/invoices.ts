import type { Client } from '@hakobicho/domain/contract/clients';
import { type InvoiceLine, invoiceRoutes } from '@hakobicho/domain/contract/invoices';
import { addDays, getMonthNumber, getToday, type Month } from '@hakobicho/domain/dates';
import { calculateDueDate, getBillingPeriod } from '@hakobicho/domain/invoicing/terms';
import type { Sample } from './business';
import {
  getFirstWorkMonth,
  getParcelCount,
  getRouteDayCount,
  MONTHLY_ROUTE_TOLLS,
  PARCEL_RATES,
  ROUTE_RATES,
} from './volumes';

type Line = Omit<InvoiceLine, 'workFrom' | 'workTo'>;

export async function seedInvoices({ owner, clients }: Sample, month: Month): Promise<void> {
  const today = getToday();
  const monthNumber = getMonthNumber(month);

  async function issueInvoice(client: Client, lines: Line[], paymentDelayDays = 0): Promise<void> {
    const { from: workFrom, to: workTo } = getBillingPeriod(month, client.closingDay);
    if (workTo > today) return;
    const dueDate = calculateDueDate(client, workTo, workTo);
    const body = {
      clientId: client.id,
      issueDate: workTo,
      dueDate,
      lines: lines.map((line) => ({ ...line, workFrom, workTo })),
    };
    const { id, total } = await owner.call(invoiceRoutes.create, { body });
    await owner.call(invoiceRoutes.issue, { params: { id } });
    const date = addDays(dueDate, paymentDelayDays);
    if (date <= today)
      await owner.call(invoiceRoutes.recordPayment, { params: { id }, body: { amount: total, date } });
  }

  // This client pays late, so that one invoice is always overdue.
  await issueInvoice(
    clients.florist,
    [{ description: '生花のスポット配送', qty: 3 + (monthNumber % 4), unitPrice: 6500, taxRate: 10 }],
    35,
  );
  if (month >= getFirstWorkMonth()) return;

  await issueInvoice(clients.wholesaler, [
    {
      description: '店舗ルート配送（日当）',
      qty: getRouteDayCount(month),
      unitPrice: ROUTE_RATES.billRate,
      taxRate: 10,
    },
    { description: '高速道路料金', qty: 1, unitPrice: MONTHLY_ROUTE_TOLLS, taxRate: 0 },
  ]);
  await issueInvoice(clients.carrier, [
    {
      description: '宅配業務（個建）',
      qty: getParcelCount(month),
      unitPrice: PARCEL_RATES.billRate,
      taxRate: 10,
    },
  ]);
}

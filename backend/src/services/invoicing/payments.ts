import type { Invoice, PaymentInput } from '@hakobicho/domain/contract/invoices';
import { getJstDay, formatSlashedDay } from '@hakobicho/domain/dates';
import { getAmountDue, isUnpaid, getPaymentStatus } from '@hakobicho/domain/invoicing/status';
import { buildPaymentEntries } from '@hakobicho/domain/ledger/posting';
import { formatYen, sumBy } from '@hakobicho/domain/money';
import type { BusinessContext } from '../../core/context';
import { AppError, requireFound, createFieldError } from '../../core/errors';
import { withBusinessLock } from '../../database/scope';
import type { InvoiceRow } from '../../models/invoices';
import { invoiceRepository } from '../../repositories/invoices';
import { paymentRepository, type PaymentRow, listInvoicePayments } from '../../repositories/payments';
import { repostEntries } from '../../repositories/ledger';
import { appendHistory } from '../history';
import { attachPayments } from './invoices';

export async function getInvoicePayment(
  context: BusinessContext,
  invoiceId: string,
  id: string,
): Promise<PaymentRow> {
  const payment = await paymentRepository.get(context, id);
  return requireFound(payment.invoiceId === invoiceId ? payment : undefined);
}

async function applyPaymentChange(
  context: BusinessContext,
  invoice: InvoiceRow,
  changed: PaymentRow,
): Promise<Invoice> {
  await repostEntries(context, 'payment', changed.id, buildPaymentEntries(changed, invoice));
  const payments = await listInvoicePayments(context, invoice.id);
  const paidAmount = sumBy(payments, ({ amount, fee, reversedAt }) => (reversedAt ? 0 : amount + fee));
  const status = getPaymentStatus(invoice.total, paidAmount);
  return { ...(await invoiceRepository.update(context, invoice.id, { paidAmount, status })), payments };
}

export function recordPayment(
  outerContext: BusinessContext,
  invoiceId: string,
  input: PaymentInput & { id?: string },
): Promise<Invoice> {
  return withBusinessLock(outerContext, async (context) => {
    const invoice = await invoiceRepository.get(context, invoiceId);
    const existing = input.id && (await paymentRepository.find(context, input.id));
    if (existing && existing.invoiceId !== invoiceId) throw createFieldError('id', 'invalid');
    if (existing) return attachPayments(context, invoice);
    if (!isUnpaid(invoice))
      throw new AppError(
        'wrong_state',
        `Cannot record a payment on invoice ${invoiceId} with status ${invoice.status}`,
      );
    const shortfall = Math.max(0, getAmountDue(invoice) - input.amount);
    if (input.fee > shortfall) throw createFieldError('fee', `too_big:${shortfall}`);

    const date = input.date ?? getJstDay(context.now());
    return applyPaymentChange(
      context,
      invoice,
      await paymentRepository.insert(context, { ...input, invoiceId, date }),
    );
  });
}

export function reversePayment(
  outerContext: BusinessContext,
  invoiceId: string,
  id: string,
  reason: string,
): Promise<Invoice> {
  return withBusinessLock(outerContext, async (context) => {
    const invoice = await invoiceRepository.get(context, invoiceId);
    const before = await getInvoicePayment(context, invoiceId, id);
    if (before.reversedAt) return attachPayments(context, invoice);

    const label = `${invoice.number} ${formatSlashedDay(before.date)} ${formatYen(before.amount)}`;
    await appendHistory(context, { recordType: 'payment', label, action: 'reversed', before, reason });
    const reversedAt = context.now().toISOString();
    return applyPaymentChange(context, invoice, await paymentRepository.update(context, id, { reversedAt }));
  });
}

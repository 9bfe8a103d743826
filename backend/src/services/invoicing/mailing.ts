import { randomUUID } from 'node:crypto';
import type { Invoice, InvoiceMailInput } from '@hakobicho/domain/contract/invoices';
import { buildInvoiceMail } from '@hakobicho/domain/invoicing/invoiceMail';
import type { BusinessContext } from '../../core/context';
import { AppError, requireFound, createFieldError } from '../../core/errors';
import { withBusinessLock } from '../../database/scope';
import { getBusiness } from '../../repositories/businesses';
import { clientRepository } from '../../repositories/clients';
import { invoiceRepository } from '../../repositories/invoices';
import { sendExternalMail } from '../externalMail';
import { getInvoicePdf } from './documents';
import { invoiceService, attachPayments } from './invoices';

function claimMail(outerContext: BusinessContext, id: string, mailId: string): Promise<boolean> {
  return withBusinessLock(outerContext, async (context) => {
    if ((await invoiceRepository.get(context, id)).mailId === mailId) return false;
    await invoiceRepository.update(context, id, { mailId });
    return true;
  });
}

export async function mailInvoice(
  context: BusinessContext,
  id: string,
  input: InvoiceMailInput & { id?: string },
): Promise<Invoice> {
  const invoice = await invoiceService.get(context, id);
  if (invoice.status === 'void')
    throw new AppError('wrong_state', `Cannot mail invoice ${id} with status void`);
  const attachment = await getInvoicePdf(context, id);
  const to = input.to ?? (await clientRepository.get(context, requireFound(invoice.clientId))).email;
  if (!to) throw createFieldError('to', 'required');
  const { subject, text } = buildInvoiceMail(invoice, await getBusiness(context));

  if (!(await claimMail(context, id, input.id ?? randomUUID()))) return invoice;
  try {
    await sendExternalMail(context, { to, subject, text: input.message || text, attachments: [attachment] });
  } catch (error) {
    await invoiceRepository.update(context, id, { mailId: null });
    throw error;
  }
  const mailedAt = context.now().toISOString();
  return attachPayments(context, await invoiceRepository.update(context, id, { mailedAt }));
}

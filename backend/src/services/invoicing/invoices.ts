import type { Invoice, InvoiceInput, InvoiceSummary } from '@hakobicho/domain/contract/invoices';
import { addDays, getJstDay } from '@hakobicho/domain/dates';
import { completeDraft } from '@hakobicho/domain/invoicing/draft';
import { UNPAID_STATUSES } from '@hakobicho/domain/invoicing/status';
import type { BusinessContext } from '../../core/context';
import { AppError, createFieldError } from '../../core/errors';
import type { InvoiceRow } from '../../models/invoices';
import { clientRepository } from '../../repositories/clients';
import { invoiceRepository, listInvoiceSummaries } from '../../repositories/invoices';
import { listInvoicePayments } from '../../repositories/payments';
import { countLinkedWork, releaseWork } from '../../repositories/workLinks';
import { createRecordService, type RecordService } from '../records';

export async function attachPayments(context: BusinessContext, invoice: InvoiceRow): Promise<Invoice> {
  return {
    ...invoice,
    payments: invoice.status === 'draft' ? [] : await listInvoicePayments(context, invoice.id),
  };
}

const draftService = createRecordService({
  type: 'invoice',
  repository: invoiceRepository,
  async toValues(context, input: InvoiceInput, before) {
    const isClientChanged = before && before.clientId !== input.clientId;
    if (isClientChanged && (await countLinkedWork(context, 'invoice', before.id)) > 0)
      throw createFieldError('clientId', 'work_linked');
    return completeDraft(
      input,
      input.clientId ? await clientRepository.get(context, input.clientId) : undefined,
    );
  },
  assertChangeable(_, { status }) {
    if (status !== 'draft')
      throw new AppError('invoice_locked', `Expected invoice status draft, got ${status}`);
  },
  afterRemove: (context, { id }) => releaseWork(context, 'invoice', id),
});

export const invoiceService: RecordService<InvoiceInput, Invoice, InvoiceSummary> = {
  list: (context, { status, ...query }) =>
    listInvoiceSummaries(context, {
      ...query,
      statuses: status === 'unpaid' || status === 'overdue' ? UNPAID_STATUSES : status && [status],
      dueBy: status === 'overdue' ? addDays(getJstDay(context.now()), -1) : undefined,
    }),
  get: async (context, id) => attachPayments(context, await draftService.get(context, id)),
  create: async (context, input) => attachPayments(context, await draftService.create(context, input)),
  update: async (context, id, input) =>
    attachPayments(context, await draftService.update(context, id, input)),
  remove: draftService.remove,
};

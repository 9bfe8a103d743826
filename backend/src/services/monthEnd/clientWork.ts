import type { Client } from '@hakobicho/domain/contract/clients';
import type { Invoice, InvoiceInput } from '@hakobicho/domain/contract/invoices';
import type { Day, Period } from '@hakobicho/domain/dates';
import { getLastClosedPeriod } from '@hakobicho/domain/invoicing/terms';
import { getWorkPeriod } from '@hakobicho/domain/monthEnd/workLines';
import type { BusinessContext } from '../../core/context';
import { AppError } from '../../core/errors';
import { type Scope, withBusinessLock } from '../../database/scope';
import { invoiceRepository } from '../../repositories/invoices';
import { listUnbilledRecords } from '../../repositories/openWork';
import { linkWork } from '../../repositories/workLinks';
import { attachPayments, invoiceService } from '../invoicing/invoices';
import { buildClientBatches, type ClientBatch, insertInvoiceDraft, toInvoiceInput } from './clientBatches';
import { calculateGrossTotal } from './workBatch';

interface UnbilledWork {
  clientId: string;
  clientName: string;
  billingMethod: Client['billingMethod'];
  period: Period;
  recordCount: number;
  firstDate: Day;
  total: number;
}

interface ClientInvoiceRequest {
  clientId: string;
  /** The invoice takes all unbilled work up to this day. */
  through: Day;
  issueDate: Day;
}

/** Each client's unbilled work up to its last closing day. */
export async function listUnbilledWork(scope: Scope, today: Day): Promise<UnbilledWork[]> {
  const records = await listUnbilledRecords(scope, today);
  const batches = await buildClientBatches(scope, records, (closingDay) =>
    getLastClosedPeriod(closingDay, today),
  );
  return batches.map(({ client, period, work, lines }) => ({
    clientId: client.id,
    clientName: client.name,
    billingMethod: client.billingMethod,
    period,
    recordCount: work.length,
    firstDate: getWorkPeriod(lines).from,
    total: calculateGrossTotal(lines),
  }));
}

async function findClientBatch(
  scope: Scope,
  { clientId, through }: ClientInvoiceRequest,
): Promise<ClientBatch | undefined> {
  const records = await listUnbilledRecords(scope, through);
  const batches = await buildClientBatches(scope, records, () => ({ from: through, to: through }));
  return batches.find(({ client }) => client.id === clientId);
}

/** The invoice that `draftClientInvoice` would create, or undefined when there is no unbilled work. */
export async function previewClientInvoice(
  scope: Scope,
  request: ClientInvoiceRequest,
): Promise<InvoiceInput | undefined> {
  const batch = await findClientBatch(scope, request);
  return batch && toInvoiceInput(batch, request.issueDate);
}

/** Creates a draft invoice and links its work. Repeating `request.id` returns that invoice. */
export function draftClientInvoice(
  outerContext: BusinessContext,
  request: ClientInvoiceRequest & { id?: string },
): Promise<Invoice> {
  return withBusinessLock(outerContext, async (context) => {
    const existing = request.id && (await invoiceRepository.find(context, request.id));
    if (existing) return attachPayments(context, existing);
    const batch = await findClientBatch(context, request);
    if (!batch)
      throw new AppError(
        'no_unbilled_work',
        `Client ${request.clientId} has no unbilled work through ${request.through}`,
      );

    const id = await insertInvoiceDraft(context, batch, request.issueDate, request.id);
    await linkWork(context, 'invoice', [{ id, work: batch.work }]);
    return invoiceService.get(context, id);
  });
}

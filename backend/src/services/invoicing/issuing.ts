import type { Invoice, InvoiceNumbering } from '@hakobicho/domain/contract/invoices';
import { getYear } from '@hakobicho/domain/dates';
import { buildInvoiceDocument } from '@hakobicho/domain/invoicing/invoiceDocument';
import { formatInvoiceNumber, validateForIssue, getPaymentStatus } from '@hakobicho/domain/invoicing/status';
import { buildInvoiceEntries } from '@hakobicho/domain/ledger/posting';
import { formatYen } from '@hakobicho/domain/money';
import type { BusinessContext } from '../../core/context';
import { AppError, requireFound, createFieldError, createValidationError } from '../../core/errors';
import { withBusinessLock } from '../../database/scope';
import { getBusiness } from '../../repositories/businesses';
import { clientRepository } from '../../repositories/clients';
import { getNumbering, getMaxIssuedNumber, saveNumbering } from '../../repositories/invoiceCounters';
import { invoiceRepository } from '../../repositories/invoices';
import { postEntries, repostEntries } from '../../repositories/ledger';
import { appendHistory } from '../history';
import { attachPayments } from './invoices';

async function allocateNumber(context: BusinessContext, year: number): Promise<string> {
  const { nextNumber } = await getNumbering(context, year);
  await saveNumbering(context, { year, nextNumber: nextNumber + 1 });
  return formatInvoiceNumber(year, nextNumber);
}

/** The PDF is on disk before the commit, so a failure uses up no number and leaves a draft. */
export function issueInvoice(outerContext: BusinessContext, id: string): Promise<Invoice> {
  return withBusinessLock(outerContext, async (context) => {
    const draft = await invoiceRepository.get(context, id);
    if (draft.status === 'void')
      throw new AppError('wrong_state', `Cannot issue invoice ${id} with status void`);
    if (draft.status !== 'draft') return attachPayments(context, draft);
    const problems = validateForIssue(draft);
    if (problems.length > 0) throw createValidationError(problems);

    const client = await clientRepository.get(context, requireFound(draft.clientId));
    const number = await allocateNumber(context, getYear(draft.issueDate));
    const document = buildInvoiceDocument({ ...draft, number }, await getBusiness(context), client.address);
    const pdfPath = await context.files.save(context.businessId, await context.pdf.render(document), 'pdf');
    const status = getPaymentStatus(draft.total, 0);
    const issued = await invoiceRepository.update(context, id, { number, pdfPath, status });
    await postEntries(context, 'invoice', [{ id, entries: buildInvoiceEntries(issued) }]);
    return { ...issued, payments: [] };
  });
}

export function voidInvoice(outerContext: BusinessContext, id: string, reason: string): Promise<Invoice> {
  return withBusinessLock(outerContext, async (context) => {
    const before = await invoiceRepository.get(context, id);
    if (before.status === 'void') return attachPayments(context, before);
    if (before.status === 'draft')
      throw new AppError('wrong_state', `Cannot void invoice ${id} with status draft`);
    if (before.paidAmount > 0)
      throw new AppError(
        'invoice_has_payments',
        `Cannot void invoice ${id} with paidAmount ${before.paidAmount}`,
      );

    const after = await invoiceRepository.update(context, id, { status: 'void' });
    await repostEntries(context, 'invoice', id, buildInvoiceEntries(after));
    const label = `${before.number} ${before.clientName} ${formatYen(before.total)}`;
    await appendHistory(context, { recordType: 'invoice', label, action: 'voided', before, reason });
    return attachPayments(context, after);
  });
}

/** Lets a newcomer carry on from the numbers that they sent before using the app. */
export function setNumbering(
  outerContext: BusinessContext,
  numbering: InvoiceNumbering,
): Promise<InvoiceNumbering> {
  return withBusinessLock(outerContext, async (context) => {
    const minimum = (await getMaxIssuedNumber(context, numbering.year)) + 1;
    if (numbering.nextNumber < minimum) throw createFieldError('nextNumber', `too_small:${minimum}`);
    await saveNumbering(context, numbering);
    return numbering;
  });
}

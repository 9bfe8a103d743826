import type { Invoice, InvoiceNumbering } from '@hakobicho/domain/contract/invoices';
import { getYear } from '@hakobicho/domain/dates';
import { buildInvoiceDocument } from '@hakobicho/domain/invoicing/invoiceDocument';
import { formatInvoiceNumber, validateForIssue, getPaymentStatus } from '@hakobicho/domain/invoicing/status';
import { buildInvoiceEntries } from '@hakobicho/domain/ledger/posting';
import { formatYen } from '@hakobicho/domain/money';
import type { BusinessContext } from '../../core/context';
import { AppError, requireFound, createFieldError, createValidationError } from '../../core/errors';
import { withBusinessLock } from '../../database/scope';
import type { InvoiceRow } from '../../models/invoices';
import { getBusiness } from '../../repositories/businesses';
import { clientRepository } from '../../repositories/clients';
import { getNumbering, getMaxIssuedNumber, saveNumbering } from '../../repositories/invoiceCounters';
import { invoiceRepository } from '../../repositories/invoices';
import { postEntries, repostEntries } from '../../repositories/ledger';
import { releaseWork } from '../../repositories/workLinks';
import { appendHistory } from '../history';
import { attachPdfs } from '../storedPdfs';
import { attachPayments, invoiceService } from './invoices';

async function allocateNumber(context: BusinessContext, year: number): Promise<string> {
  const { nextNumber } = await getNumbering(context, year);
  await saveNumbering(context, { year, nextNumber: nextNumber + 1 });
  return formatInvoiceNumber(year, nextNumber);
}

type NumberedDraft = InvoiceRow & { number: string; clientAddress: string };

/** Skips invoices that are already issued. */
async function numberDrafts(context: BusinessContext, ids: string[]): Promise<NumberedDraft[]> {
  const drafts: NumberedDraft[] = [];
  for (const id of new Set(ids)) {
    const draft = await invoiceRepository.get(context, id);
    if (draft.status === 'void')
      throw new AppError('wrong_state', `Cannot issue invoice ${id} with status void`);
    if (draft.status !== 'draft') continue;
    const problems = validateForIssue(draft);
    if (problems.length > 0) throw createValidationError(problems);

    const client = await clientRepository.get(context, requireFound(draft.clientId));
    const number = await allocateNumber(context, getYear(draft.issueDate));
    drafts.push({ ...draft, number, clientAddress: client.address });
  }
  return drafts;
}

/** The PDFs are on disk before the commit, so a failure uses up no number and leaves every draft. */
export function issueInvoices(outerContext: BusinessContext, ids: string[]): Promise<void> {
  return withBusinessLock(outerContext, async (context) => {
    const issuer = await getBusiness(context);
    const drafts = await attachPdfs(context, await numberDrafts(context, ids), (draft) =>
      buildInvoiceDocument(draft, issuer, draft.clientAddress),
    );
    const sources = [];
    for (const { id, number, pdfPath, total } of drafts) {
      const issued = await invoiceRepository.update(context, id, {
        number,
        pdfPath,
        status: getPaymentStatus(total, 0),
      });
      sources.push({ id, entries: buildInvoiceEntries(issued) });
    }
    await postEntries(context, 'invoice', sources);
  });
}

export async function issueInvoice(context: BusinessContext, id: string): Promise<Invoice> {
  await issueInvoices(context, [id]);
  return invoiceService.get(context, id);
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
    await releaseWork(context, 'invoice', id);
    const label = `${before.number} ${before.clientName} ${formatYen(before.total)}`;
    await appendHistory(context, { recordType: 'invoice', label, action: 'voided', before, reason });
    return attachPayments(context, after);
  });
}

/** Lets a business continue the invoice number sequence that it used before the app. */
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

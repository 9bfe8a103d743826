import { isDeepStrictEqual } from 'node:util';
import type { Payload, PendingAction } from '@hakobicho/domain/contract/assistant/actions';
import { expenseInput } from '@hakobicho/domain/contract/expenses';
import { invoiceInput } from '@hakobicho/domain/contract/invoices';
import { completeDraft } from '@hakobicho/domain/invoicing/draft';
import { getAmountDue } from '@hakobicho/domain/invoicing/status';
import { sumBy } from '@hakobicho/domain/money';
import type { BusinessContext } from '../../core/context';
import { AppError, requireFound } from '../../core/errors';
import { listUnpaidInvoices } from '../../repositories/assistantExports';
import { invoiceRepository } from '../../repositories/invoices';
import { expenseService } from '../expenses';
import { invoiceService } from '../invoicing/invoices';
import { recordPayment } from '../invoicing/payments';
import { draftClientInvoice, previewClientInvoice } from '../monthEnd/clientWork';

/** Refuses to act on a card that no longer shows what would happen. */
function assertUnchanged(field: string, proposed: unknown, current: unknown): void {
  if (!isDeepStrictEqual(proposed, current))
    throw new AppError('action_outdated', `${field} changed after the action was proposed`);
}

async function createInvoice(context: BusinessContext, payload: Payload<'draft_invoice'>): Promise<string> {
  const input = invoiceInput.parse(payload);
  if (!payload.workThrough) return (await invoiceService.create(context, input)).id;

  const work = {
    clientId: requireFound(payload.clientId),
    through: payload.workThrough,
    issueDate: payload.issueDate,
  };
  const preview = await previewClientInvoice(context, work);
  assertUnchanged('lines', input.lines, preview && invoiceInput.parse(completeDraft(preview)).lines);
  const { id } = await draftClientInvoice(context, work);
  // The card can carry a due date that the user chose.
  return (await invoiceService.update(context, id, input)).id;
}

async function createPayment(context: BusinessContext, payload: Payload<'record_payment'>): Promise<string> {
  const { id, amountDue } = requireFound(payload.invoice);
  assertUnchanged('amountDue', amountDue, getAmountDue(await invoiceRepository.get(context, id)));
  await recordPayment(context, id, {
    amount: requireFound(payload.amount),
    fee: payload.fee,
    date: requireFound(payload.date),
  });
  return id;
}

async function verifyNotice(
  context: BusinessContext,
  { clientId, unpaidBalance }: Payload<'draft_notice'>,
): Promise<string> {
  if (unpaidBalance !== null)
    assertUnchanged(
      'unpaidBalance',
      unpaidBalance,
      sumBy(await listUnpaidInvoices(context, clientId), getAmountDue),
    );
  return clientId;
}

/** Runs the database part of `action` through the ordinary services, and returns the id that its card links to. */
export async function applyAction(context: BusinessContext, action: PendingAction): Promise<string> {
  switch (action.kind) {
    case 'draft_invoice':
      return createInvoice(context, action.payload);
    case 'add_expense':
      return (
        await expenseService.create(context, expenseInput.parse({ ...action.payload, source: 'assistant' }))
      ).id;
    case 'record_payment':
      return createPayment(context, action.payload);
    case 'draft_notice':
      return verifyNotice(context, action.payload);
  }
}

import type { ToolCall } from '@hakobicho/domain/assistant/tools';
import type { ChatBlock } from '@hakobicho/domain/contract/assistant/blocks';
import { positiveYen, yen } from '@hakobicho/domain/contract/fields';
import type { InvoiceSummary } from '@hakobicho/domain/contract/invoices';
import { getAmountDue } from '@hakobicho/domain/invoicing/status';
import { formatYen } from '@hakobicho/domain/money';
import { listUnpaidInvoices } from '../../../repositories/assistantExports';
import {
  type Answer,
  askForDate,
  askForName,
  buildChoices,
  buildText,
  proposeAction,
  type ToolContext,
} from '../answer';
import { findIdByName } from '../directory';

type PaymentCall = ToolCall<'record_payment'>;

/** The only candidate, or the only one that the payment settles exactly. */
function selectInvoice(
  candidates: InvoiceSummary[],
  { amount = 0, fee = 0 }: PaymentCall,
): InvoiceSummary | undefined {
  const matches =
    candidates.length === 1
      ? candidates
      : candidates.filter((invoice) => getAmountDue(invoice) === amount + fee);
  return matches.length === 1 ? matches[0] : undefined;
}

function askForInvoice({ localize }: ToolContext, candidates: InvoiceSummary[]): ChatBlock[] {
  if (candidates.length === 0) {
    return [
      buildText(
        localize(
          '該当する入金待ちの請求書がありません。請求書のない収入は「お金」タブから記録できます。',
          'No unpaid invoice matches. Record income without an invoice from the Money tab.',
        ),
      ),
    ];
  }
  const options = candidates.map((invoice) => ({
    label: `${invoice.number}・${formatYen(getAmountDue(invoice))}`,
    text: invoice.number ?? '',
  }));
  return [
    buildText(localize('どの請求書への入金ですか？', 'Which invoice was paid?')),
    ...buildChoices(options),
  ];
}

function askForAmount({ localize }: ToolContext): ChatBlock[] {
  return [
    buildText(localize('入金額はいくらですか？', 'How much was paid?')),
    ...buildChoices([localize('全額', 'The full amount')]),
  ];
}

export async function answerRecordPayment(context: ToolContext, call: PaymentCall): Promise<Answer> {
  const isClientMissing = context.gap?.field === 'client';
  const unpaid = isClientMissing
    ? []
    : await listUnpaidInvoices(context, findIdByName(context.directory.client, call.client));
  const candidates = unpaid.filter(({ number }) => !call.invoiceNumber || number === call.invoiceNumber);
  const invoice = selectInvoice(candidates, call);
  const fee = yen.safeParse(call.fee).data ?? 0;
  const fullAmount = invoice && call.isFullAmount ? getAmountDue(invoice) - fee : undefined;
  const payload = {
    clientName: isClientMissing ? null : (invoice?.clientName ?? call.client ?? null),
    invoice: invoice
      ? { id: invoice.id, number: invoice.number ?? '', amountDue: getAmountDue(invoice) }
      : null,
    amount: positiveYen.safeParse(call.amount ?? fullAmount).data ?? null,
    fee,
    date: call.date ?? null,
  };
  const proposal = { kind: 'record_payment', payload } as const;

  if (isClientMissing) return proposeAction(context, proposal, askForName(context, 'client'));
  if (!invoice) return proposeAction(context, proposal, askForInvoice(context, candidates));
  if (payload.amount === null) return proposeAction(context, proposal, askForAmount(context));
  return proposeAction(context, proposal, payload.date === null ? askForDate(context) : undefined);
}

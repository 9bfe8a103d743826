import type { ToolCall } from '@hakobicho/domain/assistant/tools';
import type { ChatBlock } from '@hakobicho/domain/contract/assistant/blocks';
import type { Client } from '@hakobicho/domain/contract/clients';
import { type InvoiceInput, invoiceInput } from '@hakobicho/domain/contract/invoices';
import type { Day } from '@hakobicho/domain/dates';
import { completeDraft } from '@hakobicho/domain/invoicing/draft';
import { calculateDueDate, DEFAULT_TERMS, getLastClosedPeriod } from '@hakobicho/domain/invoicing/terms';
import { STANDARD_RATE } from '@hakobicho/domain/money';
import { clientRepository } from '../../../repositories/clients';
import { previewClientInvoice } from '../../monthEnd/clientWork';
import { type Answer, askForName, buildChoices, buildText, proposeAction, type ToolContext } from '../answer';
import { findIdByName } from '../directory';

type InvoiceCall = ToolCall<'draft_invoice'>;

interface UnbilledWork {
  input: InvoiceInput;
  through: Day;
}

/** Dates that the call leaves out follow the client's terms, as in the invoice editor. */
function buildStatedInput(call: InvoiceCall, client: Client | undefined, issueDate: Day): InvoiceInput {
  const terms = client ?? DEFAULT_TERMS;
  const period = call.from
    ? { from: call.from, to: call.to ?? call.from }
    : getLastClosedPeriod(terms.closingDay, issueDate);
  return {
    clientId: client?.id ?? null,
    issueDate,
    dueDate: call.dueDate ?? calculateDueDate(terms, period.to, issueDate),
    taxIncluded: call.taxIncluded ?? false,
    lines: (call.lines ?? []).map((line) => ({
      ...line,
      taxRate: line.taxRate ?? STANDARD_RATE,
      workFrom: period.from,
      workTo: period.to,
    })),
    notes: '',
  };
}

/** The work up to the stated day. Without one, up to the last closing day, or else up to `issueDate`. */
async function findUnbilledWork(
  context: ToolContext,
  call: InvoiceCall,
  client: Client,
  issueDate: Day,
): Promise<UnbilledWork | undefined> {
  const lastDays = [
    call.to ?? getLastClosedPeriod(client.closingDay, issueDate).to,
    ...(call.to ? [] : [issueDate]),
  ];
  for (const through of lastDays) {
    const input = await previewClientInvoice(context, { clientId: client.id, through, issueDate });
    if (input) return { input: { ...input, dueDate: call.dueDate ?? input.dueDate }, through };
  }
  return undefined;
}

function askForLines({ localize }: ToolContext, call: InvoiceCall, hasUnbilledWork: boolean): ChatBlock[] {
  const noWork = call.isFromWork
    ? localize('この取引先に未請求の稼働はありません。', 'This client has no unbilled work. ')
    : '';
  const question = localize(
    '請求する内容と金額をお知らせください。例：「配送料 5万円」「宅配 160円×1,200個」',
    'What should it bill? For example “50,000 yen” or “1,200 parcels at 160 yen”.',
  );
  return [
    buildText(noWork + question),
    ...buildChoices(hasUnbilledWork ? [localize('未請求の稼働から作る', 'Use the unbilled work')] : []),
  ];
}

function askForCorrection({ localize }: ToolContext, input: InvoiceInput): ChatBlock[] | undefined {
  if (invoiceInput.safeParse(input).success) return undefined;
  const text =
    input.dueDate < input.issueDate
      ? localize(
          '支払期限が発行日より前です。「期限は来月末」のようにお知らせください。',
          'The due date is before the issue date. Give another, such as “due end of next month”.',
        )
      : localize(
          'この金額や数量では請求書を作れません。内容をもう一度お知らせください。',
          'An invoice cannot have that price or quantity. State the lines again.',
        );
  return [buildText(text)];
}

export async function answerDraftInvoice(context: ToolContext, call: InvoiceCall): Promise<Answer> {
  const clientId = findIdByName(context.directory.client, call.client);
  const client = clientId ? await clientRepository.get(context, clientId) : undefined;
  const issueDate = call.issueDate ?? context.today;
  const unbilledWork =
    client && !call.lines?.length ? await findUnbilledWork(context, call, client, issueDate) : undefined;
  const billedWork = call.isFromWork ? unbilledWork : undefined;
  const input = billedWork?.input ?? buildStatedInput(call, client, issueDate);
  const proposal = {
    kind: 'draft_invoice',
    payload: { ...completeDraft(input, client), workThrough: billedWork?.through ?? null },
  } as const;

  if (!client) return proposeAction(context, proposal, askForName(context, 'client'));
  if (input.lines.length === 0)
    return proposeAction(context, proposal, askForLines(context, call, unbilledWork !== undefined));
  return proposeAction(context, proposal, askForCorrection(context, input));
}

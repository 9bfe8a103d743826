import type { ToolCall } from '@hakobicho/domain/assistant/tools';
import type { ChatBlock } from '@hakobicho/domain/contract/assistant/blocks';
import type { InvoiceSummary } from '@hakobicho/domain/contract/invoices';
import { formatPeriod, formatSlashedDay } from '@hakobicho/domain/dates';
import { getAmountDue, isOverdue } from '@hakobicho/domain/invoicing/status';
import { formatYen, sumBy } from '@hakobicho/domain/money';
import { listUnpaidInvoices } from '../../../repositories/assistantExports';
import { type Answer, buildChoices, buildTable, buildText, type ToolContext } from '../answer';
import { findIdByName } from '../directory';
import { describeFilters } from './conditions';

type UnpaidCall = ToolCall<'unpaid'>;

function isInPeriod(invoice: InvoiceSummary, { from, to, isByDueDate }: UnpaidCall): boolean {
  const date = isByDueDate ? invoice.dueDate : invoice.issueDate;
  return !from || !to || (from <= date && date <= to);
}

function describeConditions(context: ToolContext, { client, from, to, isByDueDate }: UnpaidCall): string {
  const { localize, today } = context;
  const asOf = localize(`${formatSlashedDay(today)} 時点`, `As of ${formatSlashedDay(today)}`);
  const filters = describeFilters(context, { client });
  if (!from || !to) return `${asOf}・${filters}`;
  const dateLabel = isByDueDate ? localize('支払期限', 'Due') : localize('発行日', 'Issued');
  return [asOf, `${dateLabel}: ${formatPeriod({ from, to })}`, ...(client ? [filters] : [])].join('・');
}

function buildInvoiceBlocks(context: ToolContext, call: UnpaidCall, invoices: InvoiceSummary[]): ChatBlock[] {
  const { localize, today } = context;
  const { client, isOverdueOnly } = call;
  const unpaid = { kind: 'unpaid', label: localize('未入金', 'Unpaid'), invoices } as const;
  const overdue = {
    kind: 'overdue',
    label: localize('期限超過', 'Overdue'),
    invoices: invoices.filter((invoice) => isOverdue(invoice, today)),
  } as const;
  const { label, invoices: listed } = isOverdueOnly ? overdue : unpaid;

  const conditions = describeConditions(context, call);
  if (listed.length === 0)
    return [
      buildText(
        localize(`${label}の請求書はありません。`, `No invoice is ${label.toLowerCase()}.`),
        conditions,
      ),
    ];

  const figures = [unpaid, overdue].map((group) => {
    const value = sumBy(group.invoices, getAmountDue);
    const note = localize(`${group.invoices.length}件`, `Invoices: ${group.invoices.length}`);
    return { kind: group.kind, label: group.label, value, text: formatYen(value), note };
  });
  const rows = listed.map((invoice) => ({
    cells: [invoice.clientName, formatYen(getAmountDue(invoice))],
    note: `${invoice.number}・${isOverdue(invoice, today) ? overdue.label : localize('期限', 'Due')} ${formatSlashedDay(invoice.dueDate)}`,
    isAlert: isOverdue(invoice, today),
    invoiceId: invoice.id,
  }));
  const total = formatYen(sumBy(listed, getAmountDue));
  const reminderRequest = client
    ? localize(`${client}に催促文を書く`, `Write a payment reminder to ${client}`)
    : localize('催促文を書く', 'Write a payment reminder');
  const summary = localize(
    `${label}の請求書は${listed.length}件、合計 ${total} です。`,
    `${label} invoices: ${listed.length}, for ${total} in all.`,
  );
  return [
    buildText(summary, conditions),
    { type: 'numbers', figures },
    ...buildTable(context, [localize('取引先', 'Client'), localize('残額', 'Amount due')], rows),
    ...buildChoices(overdue.invoices.length > 0 ? [reminderRequest] : []),
  ];
}

export async function answerUnpaid(context: ToolContext, call: UnpaidCall): Promise<Answer> {
  const invoices = await listUnpaidInvoices(context, findIdByName(context.directory.client, call.client));
  const blocks = buildInvoiceBlocks(
    context,
    call,
    invoices.filter((invoice) => isInPeriod(invoice, call)),
  );
  const outsidePeriod = invoices.filter((invoice) => !isInPeriod(invoice, call));
  if (outsidePeriod.length === 0) return { blocks };
  const total = formatYen(sumBy(outsidePeriod, getAmountDue));
  const note = context.localize(
    `この期間のほかに、未入金が${outsidePeriod.length}件（${total}）あります。`,
    `Unpaid invoices outside this period: ${outsidePeriod.length}, for ${total}.`,
  );
  return {
    blocks: [
      ...blocks,
      buildText(note),
      ...buildChoices([context.localize('未入金をすべて見る', 'All unpaid invoices')]),
    ],
  };
}

import type { ToolCall } from '@hakobicho/domain/assistant/tools';
import { formatSlashedDay } from '@hakobicho/domain/dates';
import { getAmountDue, isOverdue } from '@hakobicho/domain/invoicing/status';
import { formatYen, sumBy } from '@hakobicho/domain/money';
import { listUnpaidInvoices } from '../../../repositories/assistantExports';
import { type Answer, buildChoices, buildTable, buildText, type ToolContext } from '../answer';
import { findIdByName } from '../directory';
import { describeFilters } from './conditions';

export async function answerUnpaid(
  context: ToolContext,
  { client, isOverdueOnly }: ToolCall<'unpaid'>,
): Promise<Answer> {
  const { localize, today, directory } = context;
  const invoices = await listUnpaidInvoices(context, findIdByName(directory.client, client));
  const unpaid = { kind: 'unpaid', label: localize('未入金', 'Unpaid'), invoices } as const;
  const overdue = {
    kind: 'overdue',
    label: localize('期限超過', 'Overdue'),
    invoices: invoices.filter((invoice) => isOverdue(invoice, today)),
  } as const;
  const { label, invoices: listed } = isOverdueOnly ? overdue : unpaid;

  const asOf = localize(`${formatSlashedDay(today)} 時点`, `As of ${formatSlashedDay(today)}`);
  const conditions = `${asOf}・${describeFilters(context, { client })}`;
  if (listed.length === 0) {
    return {
      blocks: [
        buildText(
          localize(`${label}の請求書はありません。`, `No invoice is ${label.toLowerCase()}.`),
          conditions,
        ),
      ],
    };
  }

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
  return {
    blocks: [
      buildText(
        localize(
          `${label}の請求書は${listed.length}件、合計 ${total} です。`,
          `${label} invoices: ${listed.length}, for ${total} in all.`,
        ),
        conditions,
      ),
      { type: 'numbers', figures },
      ...buildTable(context, [localize('取引先', 'Client'), localize('残額', 'Amount due')], rows),
      ...buildChoices(overdue.invoices.length > 0 ? [reminderRequest] : []),
    ],
  };
}

import { addDays, addMonths, formatSlashedDay, getJstDay, getMonth } from '@hakobicho/domain/dates';
import { getAmountDue } from '@hakobicho/domain/invoicing/status';
import { calculateFigures } from '@hakobicho/domain/ledger/measures';
import { formatYen } from '@hakobicho/domain/money';
import type { Services } from '../../core/context';
import { listUnnotifiedInvoices, listUnnotifiedMonthSums } from '../../repositories/assistantAlerts';
import { notifyInBulk } from '../notifications/notify';
import { formatMonth, LOCALIZERS } from './format';

const OVERDUE_KEY_PREFIX = 'assistant_overdue_invoice:';
const OVERDUE_LOOKBACK_DAYS = 90;

export async function notifyOverdueInvoices({ db, now }: Services): Promise<void> {
  const today = getJstDay(now());
  const duePeriod = { from: addDays(today, -OVERDUE_LOOKBACK_DAYS), to: addDays(today, -1) };
  const invoices = await listUnnotifiedInvoices(db, duePeriod, OVERDUE_KEY_PREFIX);
  const notifications = invoices.map((invoice) => {
    const { businessId, id, clientName, number } = invoice;
    const [amountDue, dueDate] = [formatYen(getAmountDue(invoice)), formatSlashedDay(invoice.dueDate)];
    return {
      businessId,
      type: 'assistant_overdue_invoice',
      title: { ja: '支払期限を過ぎた請求書があります', en: 'An invoice is overdue' },
      body: {
        ja: `${clientName}の請求書 ${number}（残額 ${amountDue}）は ${dueDate} が期限でした。催促文はアシスタントで作れます。`,
        en: `Invoice ${number} to ${clientName} (${amountDue} unpaid) was due on ${dueDate}. The assistant can draft a reminder.`,
      },
      targetRoute: 'InvoiceDetail',
      targetId: id,
      deduplicationKey: OVERDUE_KEY_PREFIX + id,
    };
  });
  await notifyInBulk(db, notifications);
}

export async function notifyMonthlySummaries({ db, now }: Services): Promise<void> {
  const month = addMonths(getMonth(getJstDay(now())), -1);
  const deduplicationKey = `assistant_monthly_summary:${month}`;
  const title = {
    ja: `${formatMonth(LOCALIZERS.ja, month)}のまとめ`,
    en: `Your summary for ${formatMonth(LOCALIZERS.en, month)}`,
  };
  const notifications = (await listUnnotifiedMonthSums(db, month, deduplicationKey)).map(
    ({ businessId, sums }) => {
      const { sales, expenses, profit } = calculateFigures(sums);
      const body = {
        ja: `現時点の記録では、売上 ${formatYen(sales)}、経費 ${formatYen(expenses)}、利益 ${formatYen(profit)} です。`,
        en: `As recorded so far: sales ${formatYen(sales)}, expenses ${formatYen(expenses)}, profit ${formatYen(profit)}.`,
      };
      return {
        businessId,
        type: 'assistant_monthly_summary',
        title,
        body,
        targetRoute: 'MonthlySummary',
        targetId: month,
        deduplicationKey,
      };
    },
  );
  await notifyInBulk(db, notifications);
}

import { listIntervalKeys } from '@hakobicho/domain/assistant/periods';
import type { RecordQuery } from '@hakobicho/domain/assistant/queries';
import { formatSlashedDay, getMonthNumber, getYear } from '@hakobicho/domain/dates';
import { formatTaxRate } from '@hakobicho/domain/invoicing/documentParts';
import { getAmountDue } from '@hakobicho/domain/invoicing/status';
import type { Scope } from '../../database/scope';
import { listIssuedInvoices, listLedgerRows, listWorkRows } from '../../repositories/assistantExports';
import { listMembers } from '../../repositories/memberships';
import { EXPENSE_ACCOUNT_LABELS } from './labels';
import { METRIC_MEASURES, sumMetricByInterval } from './tools/metricSums';

/** Text columns come first, then number columns, which a PDF totals. */
export interface ExportTable {
  /** Each label with its relative width. */
  textColumns: Record<string, number>;
  numberColumns: string[];
  rows: { texts: string[]; numbers: number[] }[];
}

type TableLoader = (scope: Scope, query: RecordQuery, limit: number) => Promise<ExportTable>;

export const TABLE_LOADERS = {
  expenses: async (scope, query, limit) => ({
    textColumns: { 日付: 3, 科目: 4, 支払先: 5, メモ: 5, 税率: 2 },
    numberColumns: ['金額（税込）'],
    rows: (await listLedgerRows(scope, query, METRIC_MEASURES.expenses, limit)).map((row) => ({
      texts: [
        formatSlashedDay(row.documentDate),
        EXPENSE_ACCOUNT_LABELS[row.debit]?.[0] ?? row.debit,
        row.counterparty,
        row.memo,
        formatTaxRate(row.taxRate),
      ],
      numbers: [row.amount],
    })),
  }),
  sales: async (scope, query, limit) => ({
    textColumns: { 日付: 3, 取引先: 6, 内容: 8, 税率: 2 },
    numberColumns: ['金額（税込）'],
    rows: (await listLedgerRows(scope, query, METRIC_MEASURES.sales, limit)).map((row) => ({
      texts: [formatSlashedDay(row.documentDate), row.counterparty, row.memo, formatTaxRate(row.taxRate)],
      numbers: [row.amount],
    })),
  }),
  invoices: async (scope, query, limit) => ({
    textColumns: { 請求書番号: 3, 発行日: 3, 支払期限: 3, 取引先: 6 },
    numberColumns: ['請求額', '入金額', '残額'],
    rows: (await listIssuedInvoices(scope, query, limit)).map((invoice) => ({
      texts: [
        invoice.number ?? '',
        formatSlashedDay(invoice.issueDate),
        formatSlashedDay(invoice.dueDate),
        invoice.clientName,
      ],
      numbers: [invoice.total, invoice.paidAmount, getAmountDue(invoice)],
    })),
  }),
  async summary(scope, query) {
    const metrics = ['sales', 'expenses', 'profit'] as const;
    const columns = await Promise.all(
      metrics.map((metric) => sumMetricByInterval(scope, metric, query, 'month')),
    );
    return {
      textColumns: { 月: 3 },
      numberColumns: ['売上', '経費', '利益'],
      rows: listIntervalKeys(query, 'month').map((month, index) => ({
        texts: [`${getYear(month)}年${getMonthNumber(month)}月`],
        numbers: columns.map((values) => values[index] ?? 0),
      })),
    };
  },
  async work_records(scope, query, limit) {
    const names = new Map((await listMembers(scope)).map(({ userId, displayName }) => [userId, displayName]));
    return {
      textColumns: { 日付: 3, ドライバー: 5, メモ: 8 },
      numberColumns: ['配達個数', '稼働時間'],
      rows: (await listWorkRows(scope, query, limit)).map((row) => ({
        texts: [formatSlashedDay(row.date), names.get(row.driverUserId) ?? '', row.note],
        numbers: [row.deliveries, row.hours],
      })),
    };
  },
} satisfies Record<string, TableLoader>;

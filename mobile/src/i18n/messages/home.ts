import { defineMessages } from '../defineMessages';

export const t = defineMessages('home', {
  greeting: ['{{name}}さん、お疲れさまです', 'Hello, {{name}}'],
  sales: ['売上', 'Sales'],
  expenses: ['経費', 'Expenses'],
  profit: ['利益', 'Profit'],
  otherIncome: ['うち請求書のない売上', 'Income without an invoice'],
  passThrough: ['うち立替金', 'Pass-through'],
  trend: ['6か月の推移', 'Last six months'],
  emptyTitle: ['まだ記録がありません', 'No records yet'],
  emptyHint: [
    '売上や経費を入力すると、ここに推移が表示されます。',
    'Add sales or expenses to see the trend here.',
  ],
  receivables: ['入金待ちの請求書', 'Unpaid invoices'],
  invoiceCount: ['{{count}}件', '{{count}} open'],
  overdueCount: ['期限超過 {{count}}件', '{{count}} overdue'],
});

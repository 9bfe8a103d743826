import { defineMessages, type Messages } from '../defineMessages';

export const t = defineMessages('history', {
  title: ['変更履歴', 'Change history'],
  emptyTitle: ['変更履歴はありません', 'No changes yet'],
  emptyHint: [
    'お金や安全の記録を訂正・削除すると、だれが・いつ・なぜ変えたかがここに残ります。',
    'When a money or safety record is corrected or deleted, who, when and why are kept here.',
  ],
  reason: ['理由', 'Reason'],
  'action.edited': ['訂正', 'Edited'],
  'action.deleted': ['削除', 'Deleted'],
  'action.voided': ['無効', 'Voided'],
  'action.reversed': ['取消', 'Reversed'],
});

const names = {
  invoice: ['請求書', 'Invoice'],
  payment: ['入金', 'Payment'],
  expense: ['経費', 'Expense'],
  income: ['売上', 'Income'],

  'field.date': ['日付', 'Date'],
  'field.vendor': ['支払先', 'Vendor'],
  'field.amount': ['金額', 'Amount'],
  'field.tax': ['消費税', 'Tax'],
  'field.taxRate': ['税率', 'Tax rate'],
  'field.category': ['科目', 'Category'],
  'field.note': ['メモ', 'Note'],
  'field.payer': ['支払元', 'Payer'],
  'field.gross': ['総額', 'Gross'],
  'field.workDate': ['稼働日', 'Day of the work'],
  'field.paidDate': ['入金日', 'Day paid'],
} satisfies Messages;

const translateName = defineMessages('historyNames', names);

/** The label of a record type or of `field.<name>`, or undefined when it has none. */
export function findHistoryName(key: string): string | undefined {
  return key in names ? translateName(key as keyof typeof names) : undefined;
}

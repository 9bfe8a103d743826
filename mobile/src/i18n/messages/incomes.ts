import { defineMessages } from '../defineMessages';

export const t = defineMessages('incomes', {
  title: ['請求書のない売上', 'Income without an invoice'],
  add: ['売上を入力', 'Add income'],
  edit: ['売上を編集', 'Edit income'],
  searchPlaceholder: ['支払元や金額で検索', 'Search by payer or amount'],
  emptyTitle: ['売上がまだありません', 'No income yet'],
  emptyHint: [
    '配送アプリや元請けの支払通知で受け取る報酬を入力します。',
    'Enter pay from delivery platforms and carriers that you do not invoice.',
  ],
  payer: ['支払元', 'Payer'],
  gross: ['総額（税込・差引前）', 'Gross amount with tax'],
  workDate: ['稼働日・締め日', 'Day of the work'],
  workFrom: ['期間の開始日', 'Period start'],
  tolls: ['立替金（高速代）', 'Tolls reimbursed'],
  paidDate: ['入金日', 'Day paid'],
  deductions: ['差し引かれた金額', 'Deductions'],
  deductionAmount: ['差引額', 'Amount'],
  addDeduction: ['手数料やリース料を追加', 'Add a fee or lease'],
  removeDeduction: ['この差引額を削除', 'Remove this deduction'],
  net: ['振込額', 'Net received'],
  paidOn: ['{{day}} 入金', 'Paid {{day}}'],
  draft: ['下書き', 'Draft'],
  draftNotice: [
    '稼働記録から作った下書きです。支払通知と見比べ、違いがあれば直して確定してください。',
    'This draft comes from work records. Compare it with the payment notice, correct it and confirm.',
  ],
  confirm: ['保存して確定', 'Save and confirm'],
  'overlap.invoice': [
    '同じ相手・期間の請求書がすでにあります（{{period}}、{{total}}）。',
    'An invoice already covers this payer and period ({{period}}, {{total}}).',
  ],
  'overlap.income': [
    '同じ相手・期間の売上がすでにあります（{{period}}、{{total}}）。',
    'Income is already booked for this payer and period ({{period}}, {{total}}).',
  ],
  openOverlap: ['その記録を開く', 'Open that record'],
  unpaid: ['入金日は未入力', 'No payment date'],
});

import { defineMessages } from '../defineMessages';

export const t = defineMessages('transfers', {
  title: ['ドライバーへの振込', 'Driver transfers'],
  emptyTitle: ['振込を待つ明細はありません', 'Nothing to transfer'],
  emptyHint: [
    '支払明細を送付すると、ここで全銀ファイルを作り、支払済みにできます。',
    'Send a statement, then make its bank file and mark it paid here.',
  ],
  date: ['振込日', 'Transfer date'],
  unpaidStatements: ['未払いの支払明細', 'Unpaid statements'],
  selectedTotal: ['{{selectedCount}}件の合計', 'Total of {{selectedCount}}'],
  exportFile: ['全銀ファイルを作成', 'Make the Zengin file'],
  fileHint: [
    'ファイルはネットバンキングの「総合振込」で読み込みます。振込が済んだら支払済みにしてください。',
    'Upload the file as a bulk transfer in online banking, then mark the statements paid.',
  ],
  missingAccount: [
    '振込先が未登録のため、ファイルに含められません',
    'No bank account, so the file cannot include it',
  ],
  missingAccountOf: [
    '{{name}}さんの振込先を登録するか、選択を外してください',
    'Enter the bank account of {{name}}, or deselect them',
  ],
  notExported: ['ファイル作成前（{{statementCount}}）', 'No file yet ({{statementCount}})'],
  exported: ['作成済み（{{statementCount}}）', 'In a file ({{statementCount}})'],
  exportedFor: ['振込日 {{day}}', 'Transfer on {{day}}'],
  exportedNotice: [
    'ファイルは作成済みです。振込が済んだら支払済みにしてください。作り直すときは、二重振込にならないよう先に銀行で前の振込を取り消してください。',
    'These are in a file. Mark them paid once the bank has paid. Before you remake the file, cancel the earlier transfer at the bank, or it pays twice.',
  ],
  exportAgain: ['全銀ファイルを作り直す', 'Remake the Zengin file'],
  markPaid: ['支払済みにする', 'Mark as paid'],
  markPaidTitle: ['支払済みにしますか？', 'Mark these as paid?'],
  markPaidMessage: [
    '{{day}}に {{total}} を支払ったものとして記録し、ドライバーに通知します。',
    'This records {{total}} as paid on {{day}} and notifies the drivers.',
  ],
  markedPaid: ['支払済みにしました', 'Marked as paid'],

  remitter: ['振込元の口座', 'Account to pay from'],
  notEntered: ['未登録', 'Not entered'],
  remitterCode: ['委託者コード', 'Remitter code'],
  remitterCodeHint: [
    '総合振込の契約時に銀行から通知される10桁の番号です。',
    'The 10 digits that your bank issued for bulk transfers.',
  ],

  profile: ['振込先と登録番号', 'Bank and tax details'],
  profileMissing: ['報酬の振込先が未登録です。', 'You have not entered the account for your pay.'],
  enterProfile: ['振込先を登録する', 'Enter it now'],
  bankAccountOf: ['{{name}}さんの振込先', 'Account of {{name}}'],
  bankCode: ['金融機関コード', 'Bank code'],
  branchCode: ['支店コード', 'Branch code'],
  'find.bankCode': ['金融機関を名前で探す', 'Find a bank by name'],
  'find.branchCode': ['支店を名前で探す', 'Find a branch by name'],
  searchPlaceholder: ['名前やよみがなで検索', 'Search by name or reading'],
  unknownCode: [
    '一覧にないコードです。通帳でご確認ください。',
    'This code is not in the directory. Check your passbook.',
  ],
  postalBankHint: [
    'ゆうちょ銀行は記号・番号ではなく、通帳にある振込用の店番と口座番号を入力します。',
    'For Japan Post Bank, enter the branch and account number for transfers, not the 記号 and 番号.',
  ],
  accountType: ['口座の種類', 'Account type'],
  'accountType.ordinary': ['普通', 'Ordinary'],
  'accountType.current': ['当座', 'Current'],
  'accountType.savings': ['貯蓄', 'Savings'],
  accountNumber: ['口座番号', 'Account number'],
  holderName: ['口座名義（カナ）', 'Account holder in kana'],
  holderNameHint: ['例: ヤマダ タロウ、カ)ヤマダウンソウ', 'For example ヤマダ タロウ or カ)ヤマダウンソウ'],
});

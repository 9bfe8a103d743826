import { defineMessages } from '../defineMessages';

export const t = defineMessages('account', {
  title: ['データとセキュリティ', 'Data and security'],
  export: ['データを書き出す', 'Export your data'],
  exportTitle: ['データの書き出し', 'Export'],
  exportHint: [
    'すべての記録（CSV・JSON）と、PDFやレシートの写真を1つのZIPファイルにまとめ、ブラウザで保存します。',
    'Your browser saves one ZIP file with all your records as CSV and JSON, and all PDFs and receipt photos.',
  ],
  devicesTitle: ['ほかの端末', 'Other devices'],
  devicesHint: [
    'スマートフォンをなくしたときや買い替えたときに使います。この端末はログインしたままです。',
    'Use this after losing or replacing a phone. This device stays signed in.',
  ],
  signOutOthers: ['ほかの端末をログアウト', 'Sign out other devices'],
  signedOutOthers: ['ほかの端末をログアウトしました', 'Other devices were signed out'],
  deleteTitle: ['アカウントの削除', 'Delete account'],
  deleteWarning: [
    '削除すると元に戻せません。請求書や点呼記録には法律で保存期間が定められています。先にデータを書き出してください。',
    'This cannot be undone. The law requires you to keep invoices and roll-call records, so export your data first.',
  ],
  deletedHeading: ['削除されるもの', 'What is deleted'],
  deletedItems: [
    'メールアドレス、振込口座、お知らせ、あなたが管理者である事業のすべての記録とファイル。その事業のドライバーも記録を見られなくなります。',
    'Your e-mail address, bank account and notifications, and every record and file of the businesses you own. Their drivers lose access too.',
  ],
  retainedHeading: ['相手の事業に残るもの', 'What other businesses keep'],
  retainedItems: [
    'ドライバーとして残した点呼・点検・業務の記録と支払明細、署名済みの契約書。お名前も残ります。',
    'The safety records, work records and statements from your work as their driver, and signed contracts, with your name.',
  ],
  subscriptionWarning: [
    '有料プランの課金は、アカウントを削除しても止まりません。先にプランを解約してください。',
    'Deleting the account does not stop the store’s billing. Cancel your plan first.',
  ],
  openPlan: ['プランを開く', 'Open Plan'],
  unsentWarning: [
    '送信待ちの記録が{{recordCount}}件あります。いま削除すると、送信されずに消えます。',
    'Records still waiting to be sent: {{recordCount}}. Deleting the account now discards them.',
  ],
  confirmEmail: ['確認のためメールアドレスを入力', 'Enter your e-mail address to confirm'],
  delete: ['アカウントを完全に削除', 'Delete my account for good'],
  deleted: ['アカウントを削除しました', 'Your account was deleted'],
});

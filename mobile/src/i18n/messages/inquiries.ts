import { defineMessages } from '../defineMessages';

export const t = defineMessages('inquiries', {
  title: ['問い合わせ', 'Inquiries'],
  detailTitle: ['問い合わせ', 'Inquiry'],
  add: ['新しい問い合わせ', 'New inquiry'],
  emptyTitle: ['問い合わせはまだありません', 'No inquiries yet'],
  'emptyHint.driver': [
    'シフトや支払いのことなどを、事業者に直接相談できます。',
    'Ask the operator about shifts, pay or anything else.',
  ],
  'emptyHint.admin': [
    'ドライバーから問い合わせが届くと、ここに表示されます。',
    'Inquiries from your drivers appear here.',
  ],
  open: ['対応中', 'Open'],
  closed: ['対応済み', 'Closed'],
  'unanswered.driver': ['返信待ち', 'Waiting'],
  'unanswered.admin': ['未返信', 'Needs a reply'],
  'answered.driver': ['返信あり', 'Answered'],
  'answered.admin': ['返信済み', 'Answered'],
  recipient: ['{{businessName}}の管理者に届きます。', 'This goes to the operator of {{businessName}}.'],
  subject: ['件名', 'Subject'],
  body: ['内容', 'Details'],
  message: ['メッセージ', 'Message'],
  send: ['送信', 'Send'],
  sent: ['問い合わせを送りました', 'The inquiry was sent'],
  close: ['対応済みにする', 'Close the inquiry'],
  closeDone: ['対応済みにしました', 'The inquiry was closed'],
  reopenHint: ['メッセージを送ると、対応中に戻ります。', 'Sending a message reopens this inquiry.'],
  deleteMessage: ['やり取りは事業者の画面からも消えます。', 'The operator will no longer see it either.'],
});

import { defineMessages } from '../defineMessages';

export const t = defineMessages('queue', {
  title: ['未送信の記録', 'Unsent records'],
  queued: ['送信待ち', 'Queued'],
  rejected: ['要修正', 'Needs correction'],
  rejectedBecause: ['送信できませんでした。{{reason}}', 'This could not be sent. {{reason}}'],
  queuedBanner: [
    '{{recordCount}}件をこの端末に保存しています。電波が戻ると自動で送信します。',
    'Saved on this phone: {{recordCount}}. They are sent when the signal is back.',
  ],
  rejectedBanner: [
    '送信できなかった記録が{{rejectedCount}}件あります。',
    'Records that could not be sent: {{rejectedCount}}.',
  ],
  review: ['未送信の記録を見る', 'See unsent records'],
  sendNow: ['今すぐ送信', 'Send now'],
  correct: ['修正する', 'Correct'],
  discardTitle: ['未送信の内容を破棄しますか？', 'Discard the unsent changes?'],
  discardMessage: [
    'この端末にしかない内容です。破棄すると元に戻せません。',
    'They exist only on this phone and cannot be restored.',
  ],
  deletion: ['{{name}}の削除', '{{name}}: deletion'],
  emptyTitle: ['すべて送信済みです', 'Everything has been sent'],
  emptyHint: [
    '電波のない場所で保存した記録は、送信されるまでここに表示されます。',
    'Records saved with no signal stay here until they are sent.',
  ],
  signOutWarning: [
    '未送信の記録が{{recordCount}}件あります。この端末に残り、同じアカウントで次にログインしたときに送信されます。',
    'Unsent records: {{recordCount}}. They stay on this phone and are sent when you next sign in with this account.',
  ],
});

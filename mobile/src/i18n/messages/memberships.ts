import { defineMessages } from '../defineMessages';

export const t = defineMessages('memberships', {
  joinTitle: ['招待', 'Invitation'],
  invitedAsDriver: ['ドライバーとして招待されています', 'invites you to join as a driver'],
  benefitSafety: [
    '点呼と点検を、電波がなくても記録',
    'Record roll-calls and inspections, even with no signal',
  ],
  benefitShifts: ['シフトの確認と、開始前のお知らせ', 'See your shifts and get a reminder before each'],
  benefitPay: ['稼働の入力と、支払明細の受け取り', 'Enter your work and receive your statements'],
  sharingNote: [
    '参加すると、お名前、メールアドレス、この事業者のもとで入力した記録が事業者に共有されます。',
    'When you join, this business sees your name, your e-mail address and the records that you make for it.',
  ],
  signInNote: [
    '招待メールが届いたアドレスをお使いください。',
    'Use the address that received the invitation.',
  ],
  accept: ['参加する', 'Join'],
  later: ['あとで', 'Not now'],
  joined: ['{{businessName}}に参加しました', 'You have joined {{businessName}}'],
  invitationMissing: ['招待が見つかりません', 'This invitation was not found'],
  'hint.not_found': [
    'メールのリンクが途中で切れていないかご確認ください。',
    'Check that the link in the mail is complete.',
  ],
  'hint.invitation_expired': [
    '招待の有効期間は{{days}}日間です。招待した事業者に再送を依頼してください。',
    'An invitation is valid for {{days}} days. Ask the business to resend it.',
  ],
  'hint.invitation_used': [
    '招待のリンクは一度だけ使えます。参加済みの方は、そのときのアカウントでそのまま使えます。',
    'A link works once. If you have joined, carry on with the account that you joined with.',
  ],
  'hint.invitation_revoked': [
    '招待した事業者にお問い合わせください。',
    'Contact the business that invited you.',
  ],
  'hint.invitation_wrong_address': [
    'いまは {{email}} でログインしています。招待メールが届いたアドレスでログインし直してください。',
    'You are signed in as {{email}}. Sign in with the address that received the invitation.',
  ],
  changeAccount: ['別のアドレスでログイン', 'Use another address'],

  switchTitle: ['事業者の切り替え', 'Switch business'],
  switchHint: [
    '記録は事業者ごとに分かれていて、ほかの事業者からは見えません。',
    'Each business has its own records and cannot see those of another.',
  ],
  switched: ['{{businessName}}に切り替えました', 'Switched to {{businessName}}'],
  selected: ['選択中', 'Current'],
  formerMember: ['登録解除済み（閲覧のみ）', 'Removed (read only)'],
  receivedInvitations: ['届いている招待', 'Your invitations'],
  addBusiness: ['自分の事業を登録する', 'Set up your own business'],
  addBusinessHint: ['請求・経費・確定申告を管理', 'Keep your own invoices, expenses and tax return'],

  removedNotice: [
    '{{businessName}}のドライバー登録は解除されています。これまでの記録と支払明細は引き続き確認できます。',
    'You no longer drive for {{businessName}}. You can still read your records and statements.',
  ],
});

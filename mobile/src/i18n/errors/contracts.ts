import type { Messages } from '../defineMessages';

export const contractErrorMessages = {
  contract_locked: [
    '送信済みの契約は変更・削除できません。',
    'A contract that has been sent cannot be changed or deleted.',
  ],
  contract_link_expired: [
    'このリンクは使えません。再送を依頼してください。',
    'This link no longer works. Ask for a new one.',
  ],
  contract_own_address: ['自分のアドレスには送れません', 'You cannot send a contract to your own address'],
  contract_payment_before_closing: ['締め日以降にしてください', 'This cannot be before the closing day'],
  contract_too_many_lines: ['{{value}}行以内で入力してください', 'Use at most {{value}} lines'],
  signature_empty: ['枠の中に名前を書いてください', 'Write your name in the frame'],
  signature_too_long: [
    '線が多すぎます。書き直してください',
    'There are too many strokes. Clear and sign again',
  ],
} satisfies Messages;

import type { Messages } from '../defineMessages';

export const billingErrorMessages = {
  store_not_configured: [
    'ただいまプランのお申し込みを受け付けていません。お支払い済みの場合は、後日「購入を復元」をお試しください。',
    'Plans cannot be bought at present. If you have paid, try “Restore purchase” later.',
  ],
  store_unavailable: [
    'ストアでの手続きを完了できませんでした。お支払い済みの場合は「購入を復元」をお試しください。',
    'The store could not complete that. If you have paid, try “Restore purchase”.',
  ],
  purchase_invalid: [
    'ストアで購入を確認できませんでした。プランは変更されていません。',
    'The store did not confirm this purchase. Your plan is unchanged.',
  ],
  purchase_inactive: [
    'この購入は、期限切れ・返金済み・お支払い待ちのいずれかのため使えません。',
    'This purchase has expired, was refunded or is still unpaid.',
  ],
  purchase_used_elsewhere: [
    'このストアアカウントの購入は、別の事業で使われています。',
    'This store account’s subscription belongs to another business.',
  ],
} satisfies Messages;

import type { Messages } from '../defineMessages';

export const coreErrorMessages = {
  offline: [
    '接続が必要です。電波の届く場所でもう一度お試しください。',
    'Needs connection. Try again when you have a signal.',
  ],
  unreachable: [
    'サーバーに接続できません。しばらくしてからもう一度お試しください。',
    'The server cannot be reached. Try again shortly.',
  ],
  timeout: ['応答がありません。もう一度お試しください。', 'The server took too long. Try again.'],
  device_failed: [
    'この端末で処理できませんでした。空き容量を確認して、もう一度お試しください。',
    'This device could not do that. Check its free space and try again.',
  ],

  unauthorized: [
    'ログインの有効期限が切れました。もう一度ログインしてください。',
    'Your sign-in has expired. Sign in again.',
  ],
  forbidden: ['この操作は管理者のみ行えます。', 'Only the operator can do this.'],
  plan_required: ['現在のプランではご利用いただけません。', 'Your plan does not include this.'],
  not_found: ['削除されたか、表示する権限がありません。', 'It was deleted, or you have no access to it.'],
  wrong_state: [
    '状態が変わったため、この操作はできません。最新の内容をご確認ください。',
    'This record has changed, so that is no longer possible.',
  ],
  too_large: ['サイズが上限を超えています。', 'That is over the size limit.'],
  validation_failed: ['入力内容をご確認ください。', 'Check what you entered.'],
  rate_limited: [
    '回数の上限に達しました。しばらく待ってからお試しください。',
    'Too many attempts. Wait a while and try again.',
  ],
  internal: [
    'サーバーで問題が発生しました。もう一度お試しください。',
    'Something went wrong on the server. Try again.',
  ],
  mail_failed: [
    'メールを送信できませんでした。宛先を確認して、もう一度お試しください。',
    'The mail could not be sent. Check the address and try again.',
  ],
  unavailable: [
    'ただいま混み合っています。しばらくしてからお試しください。',
    'The service is busy. Try again shortly.',
  ],
  code_invalid: ['コードが違うか、有効期限が切れています。', 'The code is wrong or has expired.'],
  business_limit: ['これ以上事業を追加できません。', 'You cannot add another business.'],
  invoice_locked: [
    '発行済みの請求書は変更できません。無効にしてから作り直してください。',
    'An issued invoice cannot change. Void it and make a new one.',
  ],
  invoice_has_payments: [
    '入金があるため無効にできません。先に入金を取り消してください。',
    'Reverse its payments before voiding it.',
  ],
} satisfies Messages;

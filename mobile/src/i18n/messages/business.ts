import { defineMessages } from '../defineMessages';

export const t = defineMessages('business', {
  setup: ['事業の登録', 'Business setup'],
  setupIntro: [
    '請求書などの書類に印字されます。屋号だけで始められ、あとから変更できます。',
    'These details are printed on your documents. A name is enough to start, and you can change them later.',
  ],
  start: ['はじめる', 'Get started'],
  issuer: ['発行者情報', 'Issuer details'],
  issuerIntro: [
    'これから発行する書類に印字されます。発行済みの書類は変わりません。',
    'These details are printed on new documents. Issued ones do not change.',
  ],
  name: ['屋号・会社名', 'Business name'],
  registrationNumber: ['インボイス登録番号', 'Invoice registration number'],
  registrationHint: [
    '「T」と13桁の数字。未登録の場合は空欄にします。',
    'T and 13 digits. Leave it empty if you are not registered.',
  ],
  checkDigitWarning: [
    '登録番号に入力ミスがあるかもしれません。登録通知書と見比べてください。',
    'This number may contain a typing error. Compare it with the registration notice.',
  ],
  address: ['住所', 'Address'],
  phone: ['電話番号', 'Phone'],
  bankInfo: ['振込先', 'Bank details'],
  bankHint: ['銀行名、支店名、口座の種類と番号、名義', 'Bank, branch, account type and number, and holder'],
  active: ['使用中', 'In use'],
  archived: ['アーカイブ', 'Archived'],
  archivedNotice: [
    'アーカイブ済みのため、選択肢には表示されません。',
    'This is archived, so pickers do not offer it.',
  ],
  restore: ['使用中に戻す', 'Restore'],
  archiveOnDelete: [
    '記録に使われている場合は、削除せずアーカイブに移します。',
    'If records refer to it, it is archived instead.',
  ],
});

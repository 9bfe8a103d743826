import { defineMessages } from '../defineMessages';

export const t = defineMessages('settings', {
  title: ['表示と言語', 'Theme and language'],
  theme: ['テーマ', 'Theme'],
  language: ['言語 / Language', 'Language / 言語'],
  languageHint: [
    '請求書などの書類は常に日本語で作成されます。',
    'Invoices and other documents are always in Japanese.',
  ],
  system: ['端末の設定', 'Device'],
  light: ['ライト', 'Light'],
  dark: ['ダーク', 'Dark'],
  ja: ['日本語', '日本語'],
  en: ['English', 'English'],
  profile: ['プロフィール', 'Profile'],
  profileHint: ['点呼記録などに表示される名前です。', 'This name appears on roll-calls and other records.'],
  version: ['はこび帳 バージョン {{version}}', 'Hakobicho version {{version}}'],
  'group.sales': ['売上', 'Sales'],
  'group.costs': ['経費と支払い', 'Expenses and pay'],
  'group.books': ['帳簿と申告', 'Books and tax'],
  'group.team': ['チームと仕事', 'Team and work'],
  'group.business': ['事業の情報', 'Business'],
  'group.account': ['アカウント', 'Account'],
  'group.support': ['サポート', 'Support'],
});

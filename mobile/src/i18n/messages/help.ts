import { defineMessages } from '../defineMessages';

export const FAQ_TOPICS = ['invoice', 'correction', 'income', 'profit', 'code'] as const;

export const t = defineMessages('help', {
  title: ['ヘルプ', 'Help'],
  faq: ['よくある質問', 'Common questions'],
  'invoice.question': ['インボイス制度に対応していますか？', 'Are the invoices qualified invoices?'],
  'invoice.answer': [
    'はい。「発行者情報」に登録番号を入力すると、税率ごとの合計と消費税額を記載した適格請求書になります。消費税は税率ごとに1回計算し、1円未満を切り捨てます。',
    'Yes, once your registration number is in Issuer details. Tax is calculated once for each rate and rounded down.',
  ],
  'correction.question': ['発行した請求書を直したい', 'How do I correct an issued invoice?'],
  'correction.answer': [
    '発行済みの請求書は変更できません。請求書を開いて「無効にする」を選び、「コピーして作成」から作り直してください。入金がある場合は、先に入金を取り消します。',
    'An issued invoice never changes. Void it, then copy it to a new one. If it has payments, reverse them first.',
  ],
  'income.question': ['請求書を出さない報酬はどこに入力しますか？', 'Where does pay without an invoice go?'],
  'income.answer': [
    '「お金」の「請求書のない売上」に、差し引かれる前の総額を入力します。手数料やリース料は「差し引かれた金額」に入れると、経費として集計されます。',
    'In Money, under Income without an invoice. Enter the gross amount; fees and lease taken from it count as expenses.',
  ],
  'profit.question': ['ホームの利益はどう計算されますか？', 'How is profit on Home calculated?'],
  'profit.answer': [
    'その月に発行した請求書の合計と請求書のない売上から、経費を引いた税込の金額です。確定申告は稼働日を基準に集計するため、金額が異なることがあります。',
    'Invoices issued in the month plus other income, less expenses, all including tax. Tax returns go by the day of the work, so their figures can differ.',
  ],
  'code.question': ['確認コードのメールが届きません', 'The code does not arrive'],
  'code.answer': [
    '迷惑メールフォルダと、携帯会社の受信設定をご確認ください。コードは60秒後に再送でき、10分間有効です。',
    'Check your spam folder and your carrier’s mail filter. You can resend after 60 seconds, and a code lasts 10 minutes.',
  ],
});

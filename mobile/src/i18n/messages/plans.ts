import { defineMessages } from '../defineMessages';

export const t = defineMessages('plans', {
  'plan.free': ['フリー', 'Free'],
  'plan.personal': ['パーソナル', 'Personal'],
  'plan.team': ['チーム', 'Team'],
  'plan.business': ['ビジネス', 'Business'],
  'feature.assistant_writes': ['アシスタントで請求書・経費を作成', 'Invoices and expenses by assistant'],
  'feature.receipt_recognition': ['レシートの自動読み取り', 'Receipt recognition'],
  'feature.tax_filing': ['確定申告の書類作成', 'Tax return documents'],
  'feature.import': ['Excel・CSVの一括取り込み', 'Import from Excel and CSV'],
  'feature.drivers': ['ドライバーの招待', 'Driver invitations'],
  'benefit.assistant_writes': [
    '話しかけるだけで請求書や経費の下書きができ、確認してから保存できます。',
    'Ask for an invoice or an expense, check the draft, and save it.',
  ],
  'benefit.receipt_recognition': [
    '撮るだけで、日付・支払先・金額・科目が入ります。',
    'One photo fills in the date, vendor, amount and category.',
  ],
  'benefit.tax_filing': [
    '5つの質問に答えるだけで、帳簿から申告書類ができます。',
    'Answer five questions and get your tax documents from your books.',
  ],
  'benefit.import': [
    'お手元の車両・取引先の一覧を、ファイルからまとめて登録できます。',
    'Bring in your lists of vehicles and clients from a file.',
  ],
  'benefit.drivers': [
    'ドライバーを招待して、シフト・点呼・稼働をまとめて管理できます。',
    'Invite drivers and keep their shifts, roll-calls and work in one place.',
  ],
  upgradeTitle: ['プランのアップグレード', 'Upgrade your plan'],
  availableFrom: ['{{plan}}プラン以上でご利用いただけます', 'Available from the {{plan}} plan'],
  seatsFull: ['ドライバーの枠がいっぱいです', 'All driver seats are in use'],
  seatsFullHint: [
    '現在のプランは、招待中を含めて{{seatCount}}人までです。',
    'Your plan has {{seatCount}} seats, and pending invitations count too.',
  ],
  moreSeats: [
    '{{plan}}プランなら{{seatCount}}人まで招待できます',
    'The {{plan}} plan has {{seatCount}} seats',
  ],
  seePlans: ['プランを見る', 'See plans'],
  notNow: ['あとで', 'Not now'],
});

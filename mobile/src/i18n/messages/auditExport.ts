import { defineMessages } from '../defineMessages';

const ONE_YEAR_RETENTION = ['1年間の保存が必要です。', 'The law says to keep it for 1 year.'] as const;

export const t = defineMessages('auditExport', {
  form: ['帳票', 'Form'],
  'type.roll_call': ['点呼記録簿', 'Roll-call book'],
  'type.inspection': ['日常点検表', 'Daily inspection sheet'],
  'type.trip': ['業務記録（運行記録）', 'Trip record'],
  'type.safety_manager': ['安全管理者の選任記録', 'Safety manager appointment'],
  'type.driver_register': ['運転者等台帳', 'Driver register'],
  'type.accident': ['事故の記録', 'Accident record'],
  'retention.roll_call': ONE_YEAR_RETENTION,
  'retention.inspection': [
    '点呼記録簿と一緒に1年間の保存をおすすめします。',
    'Keep it for 1 year with the roll-call book.',
  ],
  'retention.trip': ONE_YEAR_RETENTION,
  'retention.safety_manager': [
    '期間内に在任していた管理者を出力します。',
    'Covers the managers who served in the period.',
  ],
  'retention.driver_register': [
    '運転者でなくなってから3年間の保存が必要です。',
    'The law says to keep it for 3 years after the driver leaves.',
  ],
  'retention.accident': ['3年間の保存が必要です。', 'The law says to keep it for 3 years.'],
  period: ['期間', 'Period'],
  thisMonth: ['今月', 'This month'],
  lastMonth: ['先月', 'Last month'],
  oneYear: ['過去1年', '1 year'],
  threeYears: ['過去3年', '3 years'],
  format: ['形式', 'Format'],
  trailHint: [
    '訂正・削除・事後入力の履歴も一緒に出力されます。CSVはExcelでそのまま開けます。',
    'Corrections, deletions and late entries are shown too. The CSV opens directly in Excel.',
  ],
  create: ['帳票を作成', 'Create the form'],
  progress: ['作成しています… {{percent}}%', 'Creating… {{percent}}%'],
  ready: ['帳票ができました（{{recordCount}}件）', 'The form is ready. Records: {{recordCount}}'],
  printHeld: ['この端末の記録を印刷', 'Print the records on this phone'],
  offlineHint: [
    '接続がないため、この端末にある最近の記録と未送信の記録だけを印刷します。',
    'With no connection, only the recent and unsent records on this phone are printed.',
  ],
  needsConnection: ['この帳票の作成には接続が必要です。', 'This form needs a connection.'],
});

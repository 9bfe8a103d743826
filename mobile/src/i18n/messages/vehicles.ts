import { defineMessages } from '../defineMessages';

export const t = defineMessages('vehicles', {
  title: ['車両', 'Vehicles'],
  vehicle: ['車両', 'Vehicle'],
  add: ['車両を追加', 'Add a vehicle'],
  edit: ['車両を編集', 'Edit vehicle'],
  searchPlaceholder: ['ナンバーや車種で検索', 'Search by plate or model'],
  emptyTitle: ['車両がまだありません', 'No vehicles yet'],
  emptyHint: [
    '車両を登録すると、点呼や点検を記録できます。',
    'Add your van to record roll-calls and inspections.',
  ],
  plate: ['ナンバー', 'Plate'],
  plateHint: ['例: 品川 480 り 12-34', 'For example 品川 480 り 12-34'],
  model: ['車種', 'Model'],
  odometer: ['走行距離', 'Odometer'],
  shaken: ['車検', '車検'],
  insurance: ['保険', 'Insurance'],
  shakenExpiresOn: ['車検の満了日', '車検 expires on'],
  insuranceExpiresOn: ['保険の満了日', 'Insurance expires on'],
  expiryHint: ['満了日が近づくとお知らせします。', 'You are reminded before each date.'],
  expiresSoon: ['{{subject}}は{{day}}に満了します。', '{{subject}} expires on {{day}}.'],
  expired: ['{{subject}}は{{day}}で切れています。', '{{subject}} expired on {{day}}.'],
});

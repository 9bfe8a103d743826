import { defineMessages } from '../defineMessages';

export const t = defineMessages('clients', {
  title: ['取引先', 'Clients'],
  client: ['取引先', 'Client'],
  add: ['取引先を追加', 'Add a client'],
  edit: ['取引先を編集', 'Edit client'],
  searchPlaceholder: ['名前や住所で検索', 'Search by name or address'],
  emptyTitle: ['取引先がまだありません', 'No clients yet'],
  emptyHint: ['荷主や元請けを登録すると、請求書を作れます。', 'Add a shipper or carrier to start invoicing.'],
  name: ['取引先名', 'Client name'],
  address: ['住所', 'Address'],
  email: ['請求書の送付先メール', 'E-mail for invoices'],
  honorific: ['敬称', 'Honorific'],
  'honorific.onchu': ['御中', '御中 company'],
  'honorific.sama': ['様', '様 person'],
  'honorific.none': ['なし', 'None'],
  terms: ['締め日と支払条件', 'Closing day and terms'],
  closingDay: ['締め日', 'Closing day'],
  paymentMonths: ['支払月', 'Payment month'],
  paymentDay: ['支払日', 'Payment day'],
  monthEnd: ['末日', 'last day'],
  dayNumber: ['{{day}}日', 'day {{day}}'],
  monthOffsets: ['当月,翌月,翌々月,3か月後', 'same month,next month,in 2 months,in 3 months'],
  termsSummary: [
    '{{closingDay}}締め・{{paymentMonth}}{{paymentDay}}払い',
    'Closes {{closingDay}}, pays {{paymentDay}} {{paymentMonth}}',
  ],
});

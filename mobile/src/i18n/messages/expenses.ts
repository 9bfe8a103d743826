import { CATEGORY_LABELS } from '@hakobicho/domain/expenses/categoryLabels';
import { defineMessages } from '../defineMessages';

export const t = defineMessages('expenses', {
  title: ['経費', 'Expenses'],
  add: ['経費を入力', 'Add an expense'],
  edit: ['経費を編集', 'Edit expense'],
  searchPlaceholder: ['支払先や金額で検索', 'Vendor or amount'],
  emptyTitle: ['経費がまだありません', 'No expenses yet'],
  emptyHint: [
    'ガソリン代や高速代を入力すると、利益に反映されます。',
    'Enter fuel and tolls to see your real profit.',
  ],
  filter: ['日付・金額で絞り込む', 'Filter by date and amount'],
  filterActive: ['日付・金額で絞り込み中です。', 'Filtered by date or amount.'],
  applyFilter: ['絞り込む', 'Apply'],
  from: ['開始日', 'From'],
  to: ['終了日', 'To'],
  minAmount: ['金額の下限', 'Lowest amount'],
  maxAmount: ['金額の上限', 'Highest amount'],
  date: ['日付', 'Date'],
  vendor: ['支払先', 'Vendor'],
  amount: ['金額（税込）', 'Amount with tax'],
  category: ['科目', 'Category'],
  taxDetails: ['消費税とインボイス', 'Tax and supplier registration'],
  tax: ['うち消費税', 'Tax included'],
  taxHint: ['空欄なら金額と税率から計算します。', 'Leave it empty to calculate it from the amount and rate.'],
  taxAutomatic: ['自動計算', 'Auto'],
  taxRate: ['税率', 'Tax rate'],
  untaxed: ['対象外', 'No tax'],
  reducedAmount: ['うち8%対象', 'Part at 8%'],
  untaxedAmount: ['うち対象外', 'Untaxed part'],
  supplierRegistered: ['支払先はインボイス登録事業者', 'The supplier is a registered issuer'],
  supplierRegNo: ['支払先の登録番号', 'Supplier’s registration number'],
  isAsset: ['1年以上使う固定資産である', 'This is an asset that lasts over a year'],
  isAssetHint: [
    '10万円以上の車両や機材は、確定申告で減価償却します。',
    'A van or equipment of ¥100,000 or more is depreciated on the tax return.',
  ],
  notDeductible: [
    'この科目は事業の経費にならないため、利益からは引かれません。',
    'This category is not a business expense, so it does not reduce profit.',
  ],
});

export const tCategory = defineMessages('expenseCategories', CATEGORY_LABELS);

import type { ExpenseCategory } from '../expenses/categories';

/** The first match wins. Kanji come first in each pattern, since the first pass reads no kana. */
const CATEGORY_KEYWORDS: [ExpenseCategory, RegExp][] = [
  ['fuel', /給油|軽油|揮発油|燃料|数量\s*\d+\.\s?\d+\s?L|ガソリン|レギュラー[\s\S]{0,30}\dL|ハイオク/],
  ['toll', /通行料|料金所|高速道路|高速(代|料)|道路公社|有料道路|\bETC\b/],
  ['garage', /月極/],
  ['parking', /駐車(料|時間|券|代|場代)|[入人]庫|出庫|パーキング(?!エリア)/],
  ['repair', /車検|整備|工賃|修理|洗車|オイル交換|タイヤ/],
  ['travel', /乗車|運賃|鉄道|地下鉄|交通局|宿泊|タクシー|電車/],
];

/** The category that the words of a receipt or a memo point to. */
export function inferCategory(text: string): ExpenseCategory | undefined {
  return CATEGORY_KEYWORDS.find(([, pattern]) => pattern.test(text))?.[0];
}

import { EXPENSE_CATEGORIES, type ExpenseCategory } from '../expenses/categories';
import { inferCategory } from '../receipts/category';
import { findChainByName } from '../receipts/chains';

/** The first match wins, so specific words come before the account names that contain them. */
const CATEGORY_WORDS: [ExpenseCategory, RegExp][] = [
  ['private', /事業主貸|経費外|私用|家事|反則金|罰金|元本|所得税|住民税|private/],
  ['social_insurance', /国保|健康保険|年金|社会保険|pension/],
  ['cargo_insurance', /貨物保険|運送保険|賠償|cargo/],
  ['insurance', /保険|自賠責|insurance/],
  ['vehicle_tax', /自動車税|重量税|vehicle tax/],
  ['taxes', /租税|公課|事業税|印紙|税金|taxes/],
  ['fuel', /燃料|ガソリン|ガス代|軽油|給油|fuel|gasoline/],
  ['toll', /高速|通行|有料道路|^etc|toll/],
  ['garage', /月極|地代|家賃|車庫|garage/],
  ['parking', /駐車|パーキング|parking/],
  ['travel', /旅費|交通費|電車|タクシー|宿泊|travel/],
  ['repair', /修繕|修理|整備|車検|オイル|タイヤ|洗車|車両(関係|維持)?費|repair/],
  ['lease', /リース|賃借|レンタ|lease/],
  ['interest', /利子|利息|interest/],
  ['phone', /通信|携帯|電話|切手|phone/],
  ['supplies', /消耗|備品|事務用|supplies/],
  ['outsourcing', /外注|委託|傭車|outsourcing/],
  ['fees', /手数料|ロイヤリティ|fee/],
  ['entertainment', /接待|交際|entertainment/],
  ['wages', /給料|給与|賃金|wage/],
  ['other', /雑費|その他|会議|光熱|広告|図書|会費|研修|荷造|福利|other/],
];

/** Account names that cover several of the app's categories. */
const BROAD_ACCOUNT = /^(旅費|交通費|車両(関係|維持)?費)/;

/** Returns undefined for a category cell that is not understood. A blank one follows from the row's other text. */
export function resolveCategory(
  cell: string | undefined,
  vendor = '',
  note = '',
): ExpenseCategory | undefined {
  const inferFromRow = (): ExpenseCategory | undefined =>
    inferCategory(`${vendor} ${note}`.normalize('NFKC')) ?? findChainByName(vendor)?.category;
  if (!cell) return inferFromRow() ?? 'other';

  const text = cell.normalize('NFKC').toLowerCase();
  const category =
    EXPENSE_CATEGORIES.find((key) => key === text) ??
    CATEGORY_WORDS.find(([, pattern]) => pattern.test(text))?.[0];
  const inferred = BROAD_ACCOUNT.test(text) ? inferFromRow() : undefined;
  return inferred && ['fuel', 'toll', 'parking'].includes(inferred) ? inferred : category;
}

import type { ExpenseCategory } from '../../expenses/categories';
import { findKey } from './vocabulary';

/** The first match wins, so 月極駐車場 precedes 駐車場 and 貨物保険 precedes 保険. */
export const CATEGORY_WORDS: Record<ExpenseCategory, RegExp> = {
  private:
    /反則金|罰金|違反|所得税|住民税|元本|私用|経費外|\b(fines?|(parking|speeding) tickets?|income tax|private)\b/i,
  social_insurance: /国保|健康保険|年金|社会保険|\b(pension|(health|social) insurance)\b/i,
  cargo_insurance: /(貨物|運送|賠償|賠償責任)保険|\bcargo insurance\b/i,
  insurance: /保険|自賠責|\binsurance\b/i,
  vehicle_tax: /自動車税|重量税|車の税金|\b(vehicle|car|road|weight) tax\b/i,
  taxes: /事業税|印紙|租税|公課|\b(business tax(es)?|stamp duty|revenue stamps?)\b/i,
  garage: /月極|月ぎめ|月決め|車庫|ガレージ|地代|家賃|\b(garage|monthly parking)\b/i,
  lease: /リース|レンタカー|レンタル|\b(leas(e|ing)|rental)\b/i,
  interest: /利息|利子|金利|\binterest\b/i,
  parking: /駐車|パーキング|コインパ|\bparking\b/i,
  toll: /高速|有料道路|通行料|首都高|アクアライン|東名|圏央道|(?<![a-z])ETC(?![a-z.])|\b(tolls?|highway|expressway)\b/i,
  repair:
    /修理|修繕|整備|車検|オイル|タイヤ|スタッドレス|パンク|(?<!モバイル)バッテリー|ワイパー|ブレーキ|板金|メンテ|交換|部品|ウォッシャー|点検[代費料]|\b(repairs?|maintenance|oil|t[iy]res?|brakes?|servicing)\b/i,
  fuel: /ガソリン|ガス代|ガソ代|給油|燃料|軽油|レギュラー|ハイオク|満タン|(?<!スマホ)スタンド|リットル|リッター|油代|\b(fuel|gas|gasoline|petrol|diesel|refuel\w*|fill(ed)?[ -]up)\b/i,
  supplies:
    /消耗品|備品|軍手|手袋|台車|テープ|文房具|文具|事務用品|用紙|インク|[段ダ]ン?ボール|梱包|作業[着服]|安全靴|工具|ロープ|ホルダー|充電器|ケーブル|パソコン|プリンター?|ドラレコ|ドライブレコーダー|カーナビ|ボールペン|\b(supplies|gloves|stationery|tape|trolley|equipment|laptop)\b/i,
  phone:
    /通信|携帯|ケータイ|スマホ|電話|ネット代|インターネット|切手|\b(phone|mobile|internet|wi-?fi|postage)\b/i,
  travel:
    /電車|タクシー|バス代|新幹線|宿泊|ホテル|旅費|交通費|フェリー|\b(travel|train|taxi|hotel|bus|ferry)\b/i,
  outsourcing: /外注|委託[費料]|傭車|\b(outsourc|subcontract)\w*/i,
  entertainment:
    /接待|交際|会食|飲み会|手土産|お歳暮|お中元|\b(entertainment|client (dinner|lunch)|gifts?)\b/i,
  wages: /給料|給与|賃金|バイト代|人件費|\b(wages?|salary|salaries|payroll)\b/i,
  fees: /手数料|ロイヤリティ|ロイヤルティ|\b((bank|transfer) (fees?|charges?)|fees|royalty|commission)\b/i,
  other: /雑費|その他|洗車|\b(misc\w*|car wash|other)\b/i,
};

/** Chains whose name implies the category when the request gives none. */
const VENDOR_NAMES: Partial<Record<ExpenseCategory, RegExp>> = {
  fuel: /ENEOS|エネオス|出光|コスモ石油|宇佐美/i,
  parking: /タイムズ|リパーク/,
  toll: /NEXCO|ネクスコ/i,
};

export function findCategory(text: string): ExpenseCategory | undefined {
  return findKey(CATEGORY_WORDS, text) ?? findKey(VENDOR_NAMES, text);
}

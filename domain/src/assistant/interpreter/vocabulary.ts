import type { Metric } from '../../contract/assistant/blocks';
import type { Dimension, ExportRecords, Interval, NoticeKind } from '../tools';

/** The first key, in declaration order, whose pattern occurs in `text`. */
export function findKey<Key extends string>(
  patterns: Partial<Record<Key, RegExp>>,
  text: string,
): Key | undefined {
  return (Object.keys(patterns) as Key[]).find((key) => patterns[key]?.test(text));
}

export const METRIC_NOUNS: Record<Metric, RegExp> = {
  profit:
    /利益|儲|粗利|純益|損益|収支|黒字|赤字|[赤黒](?=だ|か|\?)|手取り|手残り|所得(?!税)|\b(profit\w*|net income|bottom line|margin|loss|p&l|take[ -]home)\b/i,
  sales:
    /売上|収入|収益|[月年日][商収]|水揚げ|の上がり|取引[額高]|報酬|請求(総?額|金額)|\b(sales|revenues?|turnover|income|earnings|takings)\b/i,
  expenses:
    /経費|出てい?った|支出|出費|費用|コスト(?!コ)|\b(expenses?|costs?|spending|expenditures?|outgoings)\b/i,
  distance: /距離|走行|何キロ|なんキロ|キロ数|何km|\b(distance|mileage|kilomet\w+|kms?|miles)\b/i,
  hours: /時間|\bhours?\b/i,
  deliveries: /個数|件数|何個|何件|なんこ|配達|配送数|配完|\b(deliveries|parcels|packages)\b/i,
};

/** Weaker evidence than a noun or an expense category. */
export const METRIC_VERBS: Record<Metric, RegExp> = {
  profit: /プラス|マイナス|残っ|残る|残り|\b(left over|clear(ed)?|net)\b/i,
  distance: /走っ|走り|走れ|運転し|移動し|travell?ed|\b(how far|dr[io]ven?)\b/i,
  deliveries: /配っ|配り|配れ|配送し|宅配し|運ん|届け|荷物|\bdeliver\w*/i,
  hours: /働い|働き|稼働|勤務|労働|\b(how long|work(ed)?)\b/i,
  expenses: /使っ|使い(?!方)|かかっ|掛かっ|かかり|払っ|支払|\b(spen[dt]|money go|went out|pa(y|id))\b/i,
  sales:
    /稼[いぎげぐ]|入ってき|\bmy take\b|売れ|売っ|請求|\b(earn\w*|(i|we) (make|made)|sell|sold|bill(ed)?|invoiced?|(br(ing|ought)|c[ao]me|t(ake|ook)) in)\b/i,
};

export const DIMENSION_NOUNS: Record<Dimension, RegExp> = {
  client:
    /取引先|得意先?|顧客|客先?|荷主|請求先|元請け?|会社|相手先?|\b(clients?|customers?|compan(y|ies))\b/i,
  category: /科目|費目|項目|種類|種別|用途|カテゴリー?|ジャンル|\b(categor(y|ies)|types?)\b/i,
  driver:
    /ドライバー?|運転[手者]|配達員|スタッフ|メンバー|担当者?|[一1]人(ひとり|一人|ずつ)|みんな|個?人(?=別|ごと)|\b(drivers?|person)\b/i,
  vehicle:
    /車[両輌]|(?<![駐洗電動傭台])車(?![検庫])|クルマ|1台(ずつ|ごと)|\b(vehicles?|vans?|cars?|trucks?)\b/i,
};

export const INTERVAL_WORDS: Record<Interval, RegExp> = {
  month:
    /月別|月ごと|月毎|毎月|月次|月々|各月|月単位|つき別|どの月|何月|[いた]月|\b(monthly|(by|per|each|every|which|best|worst) month)\b/i,
  day: /日別|日ごと|日毎|毎日|日次|日々|\b(daily|(by|per|each|which) day)\b/i,
  year: /年別|年ごと|年毎|毎年|年次|\b(yearly|(by|per|each) year)\b/i,
};

export const RECORD_WORDS: Record<ExportRecords, RegExp> = {
  roll_calls: /点呼|アルコールチェック|\b(roll[ -]?calls?|alcohol checks?|tenko)\b/i,
  inspections: /点検|\b(inspections?|vehicle checks?)\b/i,
  trips: /運行|乗務|業務記録|日報|走行|運転記録|\b(trips?|driving|mileage)\b/i,
  work_records: /稼働|配達|\b(work|deliveries|hours)\b/i,
  invoices: /請求|インボイス|\binvoices?\b/i,
  summary: /利益|収支|損益|売上と経費|\b(profit|summary)\b/i,
  expenses: METRIC_NOUNS.expenses,
  sales: METRIC_NOUNS.sales,
};

export const NOTICE_WORDS: Record<NoticeKind, RegExp> = {
  bank_change: /振込先|口座|\bbank (account|details)\b/i,
  address_change: /移転|住所|引っ?越|\b(address|moving|moved|relocat\w+)\b/i,
  price_change:
    /値上|値下|改定|サーチャージ|(料金|運賃|[配運]送料|単価|価格|値段).{0,8}(変更|変わ|交渉|見直|上げ|上が|アップ)|\b(prices?|pricing|rates?|fares?)\b/i,
  closure:
    /休業|休み|休む|休暇|休止|連休|年末年始|お盆|ゴールデンウィーク|運休|\b(clos(ure|ed|ing)|holidays?|vacation|(days?|time) off)\b/i,
  thanks: /お礼|御礼|礼状|感謝|\bthank/i,
  apology: /詫び|おわび|謝罪|\bapolog/i,
  payment_reminder:
    /催促|督促|リマイン|入金|支払|未払|振込|払っ|\b(remind\w*|overdue|unpaid|pay\w*|chase|dunning)\b/i,
};

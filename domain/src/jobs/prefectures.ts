import { normalizeText } from '../normalize';

// prettier-ignore
export const PREFECTURES = [
  '北海道', '青森県', '岩手県', '宮城県', '秋田県', '山形県', '福島県',
  '茨城県', '栃木県', '群馬県', '埼玉県', '千葉県', '東京都', '神奈川県',
  '新潟県', '富山県', '石川県', '福井県', '山梨県', '長野県', '岐阜県', '静岡県', '愛知県',
  '三重県', '滋賀県', '京都府', '大阪府', '兵庫県', '奈良県', '和歌山県',
  '鳥取県', '島根県', '岡山県', '広島県', '山口県', '徳島県', '香川県', '愛媛県', '高知県',
  '福岡県', '佐賀県', '長崎県', '熊本県', '大分県', '宮崎県', '鹿児島県', '沖縄県',
] as const;
export type Prefecture = (typeof PREFECTURES)[number];

/** Designated cities that are not named after their prefecture. Addresses in them usually omit it. */
const CITY_PREFECTURES: Record<string, Prefecture> = {
  札幌: '北海道',
  仙台: '宮城県',
  さいたま: '埼玉県',
  横浜: '神奈川県',
  川崎: '神奈川県',
  相模原: '神奈川県',
  浜松市: '静岡県',
  名古屋: '愛知県',
  堺市: '大阪府',
  神戸: '兵庫県',
  北九州: '福岡県',
};

/** Follows a name that only resembles a prefecture's, as in 福島区 (Osaka) or 石川町 (Yokohama). */
const DISTRICT_SUFFIX = /^[区町村]/;

/** The prefecture that `address` starts with, as in `〒140-0002 東京都品川区`, `大阪市北区` or `横浜市内`. */
export function detectPrefecture(address: string): Prefecture | undefined {
  const locality = normalizeText(address).replace(/^[〒\d\s-]+/, '');
  const startsWithName = (name: string): boolean =>
    locality.startsWith(name) && !DISTRICT_SUFFIX.test(locality.slice(name.length));
  return (
    PREFECTURES.find((name) => startsWithName(name.slice(0, -1))) ??
    Object.entries(CITY_PREFECTURES).find(([city]) => locality.startsWith(city))?.[1]
  );
}

/** Prefixes `area` with `prefecture` unless it already names it. */
export function formatJobArea({ prefecture, area }: { prefecture: string | null; area: string }): string {
  return !prefecture || area.includes(prefecture) ? area : `${prefecture} ${area}`;
}

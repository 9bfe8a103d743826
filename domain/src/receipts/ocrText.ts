import type { TextBox, TextRow } from './rows';

// The packaged model is Chinese. Each pair is what it emits, then the Japanese character that was printed.
const CHARACTER_PAIRS = `费費 对対 额額 领領 镇領 达込 预預 驻駐 车車 计計 针計 钓釣 钱銭 证証 證証 錄録 绿録 书書 话話
  电電 场場 拔抜 壳売 轻軽 鞋軽 减減 课課 铁鉄 东東 岛島 爱愛 职駅 员員 买買 请請 现現 单単 价価 时時 间間 库庫
  给給 运運 赁賃 乘乗 秉乗 发発 业業 营営 机機 关関 马馬 龙竜 长長 门門 丰豊 广広 冈岡 泽沢 滨浜 桥橋 馆館 药薬
  饮飲 鱼魚 鸟鳥 烧焼 乐楽 园園 银銀 邮郵 产産 纳納 樣様 釀醸 稅税 兑税 內内 扎払 愿願 汤湯 团団 叶葉 宫宮`;
const JAPANESE_CHARACTERS = new Map(CHARACTER_PAIRS.split(/\s+/).map(([from, to]) => [from, to]));

/** A double-width character is often read as its two halves. */
const SPLIT_CHARACTERS: [RegExp, string][] = [
  [/[言営信]\s?[十計]|(?<=[合小]\s?)十/g, '計'],
  [/客[真頁页具]/g, '額'],
  [/馬主/g, '駐'],
  [/其月?限/g, '期限'],
];

export function normalizeOcrText(text: string): string {
  const japanese = text
    .normalize('NFKC')
    .replace(/./g, (character) => JAPANESE_CHARACTERS.get(character) ?? character);
  return SPLIT_CHARACTERS.reduce((result, [halves, whole]) => result.replace(halves, whole), japanese).trim();
}

/** The model has no 円 and may emit a digit for it, so `2209` gives way to a second reading of `220円`. */
function getBoxText({ text, japanese }: TextBox): string {
  const digits = japanese?.text.replace(/[\s,.]/g, '').match(/(\d+)円/)?.[1];
  return text.replace(/\d[\d,. ]*\d/, (number) =>
    number.replace(/\D/g, '') === `${digits}9` ? `${digits}円` : number,
  );
}

/** Boxes are separated by tabs. */
export const getRowText = (row: TextRow): string => normalizeOcrText(row.map(getBoxText).join('\t'));

/** Reduces a name to what OCR reads reliably: no case, punctuation, voicing, or small, similar or doubled kana. */
export function toMatchKey(text: string): string {
  const shiftCodePoint = (offset: number) => (character: string) =>
    String.fromCharCode(character.charCodeAt(0) + offset);
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]|[ー一]/gu, '')
    .replace(/[ぁ-ん]/g, shiftCodePoint(0x60))
    .replace(/[ァィゥェォッャュョ]/g, shiftCodePoint(1))
    .replaceAll('ル', 'レ')
    .replaceAll('ワ', 'フ')
    .replace(/([ア-ン])\1+/g, '$1');
}

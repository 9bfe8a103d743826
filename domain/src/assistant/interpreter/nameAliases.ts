import type { NameField } from '../gaps';
import { spellLetters, toRomaji } from './transliteration';

// prettier-ignore
const KANJI_VARIANTS: Record<string, string> = {
  髙: '高', 﨑: '崎', 邊: '辺', 邉: '辺', 齋: '斎', 齊: '斎', 斉: '斎', 澤: '沢', 濱: '浜', 嶋: '島', 廣: '広', 櫻: '桜',
};

/** Common surnames and company words, for names that are typed or transcribed in kana. */
// prettier-ignore
const READINGS: Record<string, string> = {
  佐藤: 'さとう', 鈴木: 'すずき', 高橋: 'たかはし', 田中: 'たなか', 伊藤: 'いとう', 渡辺: 'わたなべ', 山本: 'やまもと', 中村: 'なかむら',
  小林: 'こばやし', 加藤: 'かとう', 吉田: 'よしだ', 山田: 'やまだ', 佐々木: 'ささき', 山口: 'やまぐち', 松本: 'まつもと', 井上: 'いのうえ',
  木村: 'きむら', 斎藤: 'さいとう', 清水: 'しみず', 山崎: 'やまざき', 池田: 'いけだ', 橋本: 'はしもと', 阿部: 'あべ', 石川: 'いしかわ',
  山下: 'やました', 中島: 'なかじま', 石井: 'いしい', 小川: 'おがわ', 前田: 'まえだ', 岡田: 'おかだ', 長谷川: 'はせがわ', 藤田: 'ふじた',
  後藤: 'ごとう', 近藤: 'こんどう', 村上: 'むらかみ', 遠藤: 'えんどう', 青木: 'あおき', 坂本: 'さかもと', 福田: 'ふくだ', 太田: 'おおた',
  田村: 'たむら', 佐川: 'さがわ', 青葉: 'あおば', 若葉: 'わかば', 大和: 'やまと', 日本: 'にほん', 東京: 'とうきょう', 関東: 'かんとう', 中央: 'ちゅうおう', 桜: 'さくら',
  運送: 'うんそう', 運輸: 'うんゆ', 物流: 'ぶつりゅう', 急便: 'きゅうびん', 商事: 'しょうじ', 商会: 'しょうかい', 商店: 'しょうてん',
  食品: 'しょくひん', 産業: 'さんぎょう', 工業: 'こうぎょう', 通運: 'つううん', 倉庫: 'そうこ', 配送: 'はいそう',
};
const READABLE_WORD = new RegExp(Object.keys(READINGS).join('|'), 'g');

export const CORPORATE_FORM = /株式会社|有限会社|合同会社|合資会社|\([株有同]\)/;
export const TRADE_SUFFIX =
  /軽?運送|運輸|物流|急便|通運|倉庫|商事|商会|商店|物産|食品|産業|工業|興業|建設|製作所|フーズ|ロジスティクス|エクスプレス|ホールディングス/;
const NAME_ENDING = new RegExp(`(${TRADE_SUFFIX.source}|配送|デリバリー|サービス|ネット|スーパー| ).*$`);

/** Removes differences of letter case, kana script, vowel size and kanji variant. The length does not change. */
export function foldCharacters(text: string): string {
  return text
    .replace(/[A-Z]/g, (letter) => letter.toLowerCase())
    .replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - 0x60))
    .replace(/[ぁぃぅぇぉ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) + 1))
    .replace(/\p{sc=Han}/gu, (kanji) => KANJI_VARIANTS[kanji] ?? kanji);
}

const toAliasKey = (text: string): string => foldCharacters(text).replace(/[\s・]/g, '');

function removeQualifiers(name: string): string {
  return name
    .normalize('NFKC')
    .replace(CORPORATE_FORM, '')
    .replace(/\(.*\)|,? \b(inc|ltd|llc|co)\b.*$/i, '')
    .trim();
}

/** The comparable form of a name, without 株式会社 and the like. */
export const getCoreKey = (name: string): string => toAliasKey(removeQualifiers(name));

function listShortForms(field: NameField, name: string): string[] {
  const core = removeQualifiers(name);
  if (field === 'client') return [core.replace(NAME_ENDING, '')];
  if (field === 'driver')
    return /^\p{sc=Han}{3,}$/u.test(core) ? [core.slice(0, 2), core.slice(0, 3)] : core.split(' ');
  const model = /\((.*)\)/.exec(name.normalize('NFKC'))?.[1] ?? '';
  return [/\d+-\d+$/.exec(core)?.[0] ?? '', ...model.split(' ')];
}

export const toReading = (key: string): string =>
  key.replace(READABLE_WORD, (word) => READINGS[word] ?? word);

/** `key` as written, partly or wholly in kana, and in romaji. */
function listSpellings(key: string): string[] {
  const firstWordInKana = key.replace(READABLE_WORD, (word, index: number) =>
    index === 0 ? toReading(word) : word,
  );
  const kana = toReading(key);
  return [key, firstWordInKana, kana, toRomaji(kana), ...[key, kana].map(spellLetters).map(foldCharacters)];
}

export interface Alias {
  name: string;
  key: string;
  /** Only a part of the name, such as 山田 for 山田運送. */
  isShortForm: boolean;
}

export function listAliases(field: NameField, name: string): Alias[] {
  const fullKeys = new Set([toAliasKey(name.normalize('NFKC')), ...listSpellings(getCoreKey(name))]);
  // Two kana or letters occur by chance inside ordinary words.
  const shortKeys = listShortForms(field, name)
    .flatMap((form) => listSpellings(toAliasKey(form)))
    .filter((key) => key.length > 2 || /^\p{sc=Han}{2}$/u.test(key));
  return [...new Set([...fullKeys, ...shortKeys])]
    .filter((key) => key !== '')
    .map((key) => ({ name, key, isShortForm: !fullKeys.has(key) }));
}

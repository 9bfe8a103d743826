import { type Chain, findChain } from './chains';
import type { Extracted } from './extracted';
import { getRowText, normalizeOcrText, toMatchKey } from './ocrText';
import { getBoxHeight, getBoxWidth, type TextBox, type TextRow } from './rows';

const HEADER_ROW_COUNT = 6;
const FOOTER_ROW_COUNT = 5;
const MIN_NAME_CONFIDENCE = 0.6;
const MAX_NAME_LENGTH = 40;

const COMMON_WORDS = ['パーキング', 'タクシー', 'ショップ', 'ドラッグ', 'サービス', 'ガレージ'];
const COMPANY = /株式|有限会社|合同会社|\([株有]\)|公社/;
const TRADE =
  /タクシー|交通|鉄道|地下鉄|駐車場|パーキング|ショップ|ストア|商店|書店|石油|ホテル|食堂|薬局|自動車/;
const BOILERPLATE =
  /[領收収][収书書証]|納品|明細|明書|レシート|売上|客様|加盟店|レギュラー|ハイオク|番号|電話|TEL|FAX|No\W|利用|来店|毎度|買上|担当|税|[合小]計|点数|支払|期限|注意|ありがと|ます|ました|さい|カード|取引|内容|購入|年月日|Receip|CARD|^但|様$|[。、¥]/i;
const ADDRESS = /([都道府県市区郡].*(区|丁目|番地|\d)|\d[F階])(?!.*(店|駐車場)$)/;
/** A line that names a chain without being its receipt: a card, a point scheme or an advertisement. */
const PROMOTION = /カード|ポイント|マネー|アプリ|クーポン|CARD|PAY/i;

const LONG_NUMBER = /(\d\D*){5}/;

/** A card slip prints this before the issuer's name. */
const NAME_LABEL = /^加盟店名[\s:]*(?=\p{L})/u;

const mayBeName = (text: string): boolean =>
  ![BOILERPLATE, ADDRESS, LONG_NUMBER].some((pattern) => pattern.test(text.replace(NAME_LABEL, '')));

/** The boxes where a receipt names its issuer, most likely first. */
export function selectNameBoxes<Box extends TextBox>(rows: TextRow<Box>[]): Box[] {
  const companyRows = rows.filter((row) => COMPANY.test(getRowText(row)));
  const nameRows = new Set([
    ...rows.slice(0, HEADER_ROW_COUNT),
    ...companyRows,
    ...rows.slice(-FOOTER_ROW_COUNT),
  ]);
  return [...nameRows]
    .filter((row) => !getRowText(row).includes('¥'))
    .flat()
    .filter((box) => getBoxWidth(box) > getBoxHeight(box))
    .filter(({ text }) => mayBeName(normalizeOcrText(text)));
}

/** Tesseract puts a space between Japanese words. */
export function getJapaneseText({ japanese }: TextBox): string {
  return (japanese?.text ?? '')
    .normalize('NFKC')
    .replace(/(?<![A-Za-z]) | (?![A-Za-z])/g, '')
    .replace(NAME_LABEL, '');
}

/** Restores the voicing marks and small kana of common words, which OCR often drops. */
function correctCommonWords(name: string): string {
  return name.replace(/[ァ-ー]+/g, (katakana) => {
    const word = COMMON_WORDS.find(
      (candidate) => toMatchKey(katakana.slice(-candidate.length)) === toMatchKey(candidate),
    );
    return word ? katakana.slice(0, -word.length) + word : katakana;
  });
}

/** Prefers the first engine for Latin letters and the second for Japanese. */
function getNameText(box: TextBox): string {
  const text = normalizeOcrText(box.text).replace(NAME_LABEL, '');
  const isLatin = /^[ -~]{4,}$/.test(text) && box.confidence > 0.85;
  if (!isLatin && (box.japanese?.confidence ?? 0) >= MIN_NAME_CONFIDENCE)
    return correctCommonWords(getJapaneseText(box));
  return box.confidence >= MIN_NAME_CONFIDENCE ? text : '';
}

export function extractChain(rows: TextRow[]): Extracted<Chain> | undefined {
  const boxes = new Set([...rows.slice(0, HEADER_ROW_COUNT / 2).flat(), ...selectNameBoxes(rows)]);
  return findChain(
    [...boxes]
      .map((box) => [normalizeOcrText(box.text), getJapaneseText(box)])
      .filter((texts) => !texts.some((text) => PROMOTION.test(text)))
      .flat(),
  );
}

/** The line that looks most like a business name: large, near the top, or with a word such as 株式会社. */
export function extractVendorName(rows: TextRow[]): string | undefined {
  const heights = rows
    .flat()
    .map(getBoxHeight)
    .sort((first, second) => first - second);
  const medianHeight = heights[Math.floor(heights.length / 2)] ?? 1;
  const candidates = selectNameBoxes(rows).flatMap((box) => {
    const name = getNameText(box).replace(/^[^\p{L}\p{N}(]+|[^\p{L}\p{N})]+$/gu, '');
    const isName = /\p{L}{3}/u.test(name) && name.length <= MAX_NAME_LENGTH && mayBeName(name);
    const rowIndex = rows.findIndex((row) => row.includes(box));
    const positionScore = Math.max(0, 1 - rowIndex / HEADER_ROW_COUNT);
    const sizeScore = Math.min(1, getBoxHeight(box) / medianHeight - 1);
    const wordScore =
      Number(COMPANY.test(name) || TRADE.test(name)) + (/[ぁ-ン]{2}|[a-z]{4}/.test(name) ? 0.8 : 0);
    const branchPenalty = /[^商書]店$/.test(name) ? 0.7 : 0;
    return isName ? { name, score: positionScore + sizeScore + wordScore - branchPenalty } : [];
  });
  return candidates.sort((first, second) => second.score - first.score).find(({ score }) => score > 0.5)
    ?.name;
}

import { recognizeNumber } from '@microsoft/recognizers-text-number';

const KANJI_DIGITS = '〇一二三四五六七八九';
const JAPANESE_NUMERAL =
  /(?:\d+(?:\.\d+)?)?[〇一二三四五六七八九十百千万億][\d〇一二三四五六七八九十百千万億]*/g;
const COUNTER =
  /^(円|えん|個|件|回|便|台|本|日(?!市)|月|がつ|年|週|時間|[ヶケかカヵ箇]月|四半期|キロ|リットル|割|%|パーセント)/;

/** 3万5 is short for 3万5千. */
const OMITTED_THOUSAND =
  /(?<=[\d一二三四五六七八九十])万[1-9一二三四五六七八九](?=$|[\s、。\p{sc=Hiragana}])/gu;

const NUMBER_WORD =
  '(?:one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|(?:thir|four|fif|six|seven|eigh|nine)teen|(?:twen|thir|for|fif|six|seven|eigh|nine)ty|hundred|thousand|million)';
const ENGLISH_NUMERAL = new RegExp(
  `\\b(?:${NUMBER_WORD}(?:[ -]${NUMBER_WORD})*|\\d+(?:\\.\\d+)?(?:k| thousand| million))\\b`,
  'gi',
);

// prettier-ignore
const KANA_NUMERALS: Record<string, string> = {
  いち: '一', いっ: '一', に: '二', さん: '三', よん: '四', ご: '五', ろく: '六', ろっ: '六', なな: '七', しち: '七',
  はち: '八', はっ: '八', きゅう: '九', じゅう: '十', ひゃく: '百', びゃく: '百', ぴゃく: '百', せん: '千', ぜん: '千', まん: '万',
};
const KANA_DIGIT = new RegExp(Object.keys(KANA_NUMERALS).join('|'), 'g');
// After a name, さん is the honorific and に is the particle.
const KANA_NUMERAL = new RegExp(
  `(■(?:さん)?に?)?((?:${KANA_DIGIT.source}){1,12})(?=えん|円|がつ|かげつ)`,
  'g',
);

function parseNumeral(numeral: string, culture: string): string {
  const [result] = recognizeNumber(numeral, culture);
  return result?.text.length === numeral.length ? String(result.resolution.value) : numeral;
}

function convertJapaneseNumeral(numeral: string, index: number, text: string): string {
  // Without a counter, 千葉, 一番 and 万一 are words.
  const isNumber = COUNTER.test(text.slice(index + numeral.length)) || /^[^万]+万|\d[千百]/.test(numeral);
  if (!isNumber) return numeral;
  // The recognizer reads neither positional digits (二〇二六) nor a bare 千 or 万.
  if (!/[十百千万億]/.test(numeral))
    return numeral.replace(/[^\d.]/g, (digit) => String(KANJI_DIGITS.indexOf(digit)));
  return parseNumeral(numeral.replace(/^[百千万]/, '一$&'), 'ja-jp');
}

/** Rewrites every number as plain digits, and every amount of money as digits followed by 円. */
export function normalizeNumerals(text: string): string {
  return text
    .replace(/(?<=\d)(?<!\/\d{1,2}),(?=\d{3}(?!\d))/g, '')
    .replace(
      KANA_NUMERAL,
      (_, prefix: string | undefined, numeral: string) =>
        (prefix ?? '') + numeral.replace(KANA_DIGIT, (digit) => KANA_NUMERALS[digit] ?? digit),
    )
    .replace(/(?<=\d) ?(まん|マン|万)/g, '万')
    .replace(/(?<=\d)せん/g, '千')
    .replace(/(?<=万) (?=\d千|\d{3,4}円)/g, '')
    .replace(OMITTED_THOUSAND, '$&千')
    .replace(/第([一二三四])四半期/g, (_, digit: string) => `第${KANJI_DIGITS.indexOf(digit)}四半期`)
    .replace(JAPANESE_NUMERAL, convertJapaneseNumeral)
    .replace(ENGLISH_NUMERAL, (numeral) => parseNumeral(numeral.toLowerCase(), 'en-us'))
    .replace(/(?:[¥\\]|\bJPY) ?(\d+(?:\.\d+)?)円?/gi, '$1円')
    .replace(/(?<=\d) ?(円|えん|yen\b|jpy\b)/gi, '円');
}

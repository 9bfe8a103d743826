import { CATEGORY_WORDS } from './categories';
import { CUES } from './cues';
import { DIMENSION_NOUNS, INTERVAL_WORDS, METRIC_NOUNS, METRIC_VERBS, RECORD_WORDS } from './vocabulary';

const NOUN = '[\\p{sc=Han}\\p{sc=Katakana}ーA-Za-z\\d-]';
const WHOLE_NOUN = `(?<!${NOUN})(${NOUN}+)`;
const MASKED_PHRASE = '(?:[、 ]*■+分?[のには]?)*[、 ]*';

/** Group 1 is a qualifier. Group 2, where present, is the noun that it qualifies. */
const QUALIFIER_PATTERNS = [
  new RegExp(`${WHOLE_NOUN}(?=(?:(?:から|[へでと]|向け)?の|(?<!\\w) )${MASKED_PHRASE}(${NOUN}+))`, 'gu'),
  new RegExp(
    `${WHOLE_NOUN}(?=(?:[にで]は?|から|[はが]|って)${MASKED_PHRASE}(?:もう|まだ)?(?:いくら|何[個件キ時k]|どれ[くぐだ]|どの[くぐ]|払っ|請求し|走っ|配[達っ]|入金|振り?込))`,
    'gu',
  ),
  /([ァ-ーA-Za-z]{3,})(売上)/g,
  /\b([A-Z][a-z]+(?<!ed|ing|ly|ize|ate)|[a-z]+(?='s))(?='?s? (\w+))/g,
  /\b(?:for|from|at|on) ([a-z]+)(?= (?:in )?■|[?.]?$)/gi,
];

const SUBJECT_WORDS = [
  ...[METRIC_NOUNS, RECORD_WORDS, CATEGORY_WORDS].flatMap((patterns) => Object.values(patterns)),
  CUES.unpaid,
  /合計|総額/,
];

/** Words that qualify a figure without narrowing it. */
const NEUTRAL_WORDS =
  /^[分間中度頃今金額数私僕俺月年週日朝夜方前後末上下期人皆様殿宛]$|..[前後上中内的時化]$|通年|帳簿|案件|チーム|宅配|軽バン|^[\d-]+円?$|期[限日]|発行|^全|用$|累計|通算|トータル|[当弊自]社|事業|仕事|商売|業務|配送|運送|軽貨物|現[在状]|時点|段階|最[近新終]|直近|過去|実[際質]|本当|結[局果]|大体|一体|概算|暫定|税込|[年月週期日]間|時期|同[期月週]|以[降来]|単月|\d[ヶ年]|金額|自分|手元|税理士|会計|申告|提出|至急|質問|[始終]業|明細|データ|\b(total|gross|overall|all|any|the|my|our|me|us|now|current|recent|average|get|give|tell|see|view|check|display|sum|open|everyone|it|that|let|there|tax(es)?|please|and|or|is|are|was|were|do|does|team|year|month|week)\b/i;

const KNOWN_WORDS = [
  ...SUBJECT_WORDS,
  ...[METRIC_VERBS, DIMENSION_NOUNS, INTERVAL_WORDS, CUES].flatMap((patterns) => Object.values(patterns)),
  NEUTRAL_WORDS,
];

const matchesAny = (patterns: RegExp[], word: string): boolean =>
  patterns.some((pattern) => pattern.test(word));

/** A word outside the vocabulary that narrows the subject of `words`, such as 佐川 in 先月の佐川の売上. */
export function findUnknownQualifier(words: string): string | undefined {
  return QUALIFIER_PATTERNS.flatMap((pattern) => [...words.matchAll(pattern)]).find(
    ([, qualifier = '', subject]) =>
      !matchesAny(KNOWN_WORDS, qualifier) && (subject === undefined || matchesAny(SUBJECT_WORDS, subject)),
  )?.[1];
}

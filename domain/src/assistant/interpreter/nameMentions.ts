import { distance } from 'fastest-levenshtein';
import type { NameField } from '../gaps';
import { findCategory } from './categories';
import { CUES } from './cues';
import { translateEnglishDates } from './englishDates';
import {
  type Alias,
  CORPORATE_FORM,
  foldCharacters,
  getCoreKey,
  listAliases,
  toReading,
  TRADE_SUFFIX,
} from './nameAliases';
import { type Span, toSpan } from './spans';
import { findKey, METRIC_NOUNS } from './vocabulary';

export interface NameMention extends Span {
  /** The known name, or else the words as typed. */
  name: string;
  isKnown: boolean;
}

const NAME_CHARACTER = '(?:(?![月年週円分])[\\p{sc=Han}\\p{sc=Katakana}ーA-Za-z])';
const COMPANY_NAME = new RegExp(
  `(?:(?![今昨本]日|(?<=[今昨本\\d])日)${NAME_CHARACTER}){1,20}(?:${TRADE_SUFFIX.source}|${CORPORATE_FORM.source})(?![料費代業]|保険|収入|会社)` +
    `|(?:${CORPORATE_FORM.source}) ?${NAME_CHARACTER}{1,20}` +
    `|^\\p{sc=Hiragana}{2,6}(?<!の)(?:${TRADE_SUFFIX.source})`,
  'u',
);
const HONORED_NAME = new RegExp(
  `${NAME_CHARACTER}{2,20}(?=さん|さま|様|くん|御中)|\\p{sc=Han}(?=さん|くん)`,
  'u',
);
const NAME_ENDING =
  /^(?![様宛殿分今先去昨来未]|御中|一昨|令和|請求|入金|配送料|催促)(\p{sc=Han}{2}|[ァ-ー]+)/u;
const ENGLISH_NAME = /(?<=\b(?:to|for|from|did) )[A-Z][a-z]{2,}(?: [A-Z][a-z]+)*/;
const ENGLISH_TRADE_SUFFIX = /^ (foods?|transport|logistics|trading|express|shipping|corp|co|inc|ltd)\b/i;
const VEHICLE_NAME = /\d+号車|N-?VAN|エブリ[イィー]|ハイゼット|アトレー|クリッパー|ミニキャブ|サンバー/i;
const COMMON_NOUN =
  /客|皆|士$|経理|担当|疲|苦労|ドライバー|運転手|取引先|得意|荷主|元請|業者|会社$|屋$|スタッフ/;

/** `names` from the most to the least similar to `typedName`. */
export function rankNames(typedName: string, names: string[]): { name: string; editDistance: number }[] {
  const typedKey = getCoreKey(typedName);
  return names
    .map((name) => ({ name, editDistance: distance(typedKey, getCoreKey(name)) }))
    .sort((first, second) => first.editDistance - second.editDistance);
}

/** Accepts one wrong character, unless it is in the leading kanji: 山川運送 is not 山田運送. */
function correctTypo(typedName: string, names: string[]): string | undefined {
  const [nearest, rival] = rankNames(typedName, names).filter(({ editDistance }) => editDistance <= 1);
  if (!nearest || rival) return undefined;
  const typedKey = getCoreKey(typedName);
  const hasSameStart = typedKey.length > 1 && getCoreKey(nearest.name).startsWith(typedKey.slice(0, 2));
  return hasSameStart || /^\p{sc=Hiragana}{3}/u.test(typedKey) ? nearest.name : undefined;
}

/** The only name that `typedName` spells another way or abbreviates: 桜物流, アマゾン for アマゾンジャパン. */
function completeName(typedName: string, field: NameField, names: string[]): string | undefined {
  const typedKey = getCoreKey(typedName);
  const matchesAlias = ({ key }: Alias): boolean =>
    key === toReading(typedKey) || (typedKey.length > 1 && key.startsWith(typedKey));
  const matches = names.filter(
    (name) =>
      name.split(/\s/).map(getCoreKey).includes(typedKey) || listAliases(field, name).some(matchesAlias),
  );
  return matches.length === 1 ? matches[0] : undefined;
}

export function findSimilarName(typedName: string, field: NameField, names: string[]): string | undefined {
  return completeName(typedName, field, names) ?? correctTypo(typedName, names);
}

/** The aliases that occur in `text`, longest first. Spaces inside a name are ignored. */
function findAliases(text: string, aliases: Alias[]): (Alias & Span)[] {
  const characters = [...foldCharacters(text).matchAll(/[^\s・]/g)];
  const compactText = characters.map(([character]) => character).join('');
  const splitsWord = (index: number): boolean => index > 0 && /^([a-z]{2}|\d\d)/i.test(text.slice(index - 1));
  return aliases
    .flatMap((alias) => {
      const index = compactText.indexOf(alias.key);
      const [first, last] = [characters[index], characters[index + alias.key.length - 1]];
      if (!first || !last || splitsWord(first.index) || splitsWord(last.index + 1)) return [];
      return [{ ...alias, start: first.index, end: last.index + 1 }];
    })
    .filter(({ isShortForm, start, end }) => !isShortForm || !findCategory(text.slice(start, end)))
    .sort((first, second) => second.key.length - first.key.length);
}

function isVocabulary(words: string): boolean {
  const isDate = translateEnglishDates(words) !== words;
  return isDate || CUES.file.test(words) || Boolean(findCategory(words) ?? findKey(METRIC_NOUNS, words));
}

function findNameLikeSpan(text: string, field: NameField): Span | undefined {
  if (field === 'vehicle') {
    const vehicle = VEHICLE_NAME.exec(text);
    return vehicle ? toSpan(vehicle) : undefined;
  }
  const company = field === 'client' ? COMPANY_NAME.exec(text) : null;
  if (company) return toSpan(company);
  const honored = HONORED_NAME.exec(text);
  if (honored && !COMMON_NOUN.test(honored[0])) return toSpan(honored);
  const english = ENGLISH_NAME.exec(text);
  return english && !isVocabulary(english[0]) ? toSpan(english) : undefined;
}

/** Finds which of `names` the NFKC `text` refers to, or else the words that look like such a name. */
export function findNameMention(text: string, field: NameField, names: string[]): NameMention | undefined {
  function toMention({ start, end }: Span, knownName: string | undefined): NameMention {
    return { start, end, name: knownName ?? text.slice(start, end), isKnown: knownName !== undefined };
  }
  const resolveLoosely = (span: Span): NameMention =>
    toMention(span, findSimilarName(text.slice(span.start, span.end), field, names));

  const matches = findAliases(
    text,
    names.flatMap((name) => listAliases(field, name)),
  );
  const [longest] = matches;
  if (!longest) {
    const span = findNameLikeSpan(text, field);
    return span && resolveLoosely(span);
  }
  const tied = matches.filter(({ key }) => key === longest.key);
  const exact = tied.filter(({ isShortForm }) => !isShortForm);
  const [best = longest, rival] = exact.length > 0 ? exact : tied;
  if (field === 'client' && best.isShortForm) {
    // 山田 followed by another trade word may be another company.
    const ending = NAME_ENDING.exec(text.slice(best.end))?.[0];
    if (ending && !isVocabulary(ending))
      return resolveLoosely({ start: best.start, end: best.end + ending.length });
  }
  const suffixLength = ENGLISH_TRADE_SUFFIX.exec(text.slice(best.end))?.[0].length ?? 0;
  return toMention({ start: best.start, end: best.end + suffixLength }, rival ? undefined : best.name);
}

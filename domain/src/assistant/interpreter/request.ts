import type { Day, Period } from '../../dates';
import type { ExpenseCategory } from '../../expenses/categories';
import { CATEGORY_LABELS } from '../../expenses/categoryLabels';
import { type KnownNames, NAME_FIELDS, type NameField } from '../gaps';
import type { Dimension } from '../tools';
import { normalizeNumericDates } from './calendarDates';
import { findCategory } from './categories';
import { CUES } from './cues';
import { translateEnglishDates } from './englishDates';
import { findNameMention, type NameMention } from './nameMentions';
import { normalizeNumerals } from './numerals';
import { findPeriodMentions, type PeriodMention } from './periodMentions';
import { maskSpans } from './spans';
import { normalizeSpelling } from './spelling';

interface ListedGroups {
  dimension: Dimension;
  /** Names, or expense categories. */
  groups: string[];
  labels: string[];
}

/** A request split into the parts that every intent is composed from. */
export interface ParsedRequest {
  today: Day;
  /** The request as typed, in NFKC. */
  original: string;
  /** Normalized, with names masked. `periodMentions` index into this and into `words`. */
  text: string;
  /** `text` with dates masked too. */
  words: string;
  names: Partial<Record<NameField, string>>;
  /** Set when the request lists several values of one dimension. `names` then has none of them. */
  listed: ListedGroups | undefined;
  /** The same words, such as 山田さん, match both a client and a driver. */
  isNameShared: boolean;
  category: ExpenseCategory | undefined;
  invoiceNumber: string | undefined;
  periodMentions: PeriodMention[];
  /** The valid periods, read as past ones. */
  periods: Period[];
}

type FieldMention = NameMention & { field: NameField };

const INVOICE_NUMBER = /(?<!\d)20\d\d-\d{4,6}(?![\d年])/;
const LIST_ITEM = /■(さん|様)? ?(と|や|か(?!ら)|、|,|and|or|vs)|(と|や|か|、|,|\band|\bor|vs) ?■/;
const LIST_SEPARATOR = /[とや、,・+]|\b(?:and|plus|vs)\b/i;
const RETRACTED_VALUE = /[^\s、はをにの]+(じゃなくて?|ではなくて?)/g;

/** A known name takes precedence over an unknown one, and 山田運送 over its substring 山田. */
function isOutranked(mention: FieldMention, rival: FieldMention): boolean {
  const isInside = rival.start <= mention.start && mention.end <= rival.end;
  const isShorter = mention.end - mention.start < rival.end - rival.start;
  // スズキ is the driver rather than the make of a van.
  if (mention.field === 'vehicle' && rival.field === 'driver' && rival.isKnown && isInside) return true;
  if (mention.isKnown) return isInside && isShorter && (rival.isKnown || rival.end > mention.end);
  const overlaps = rival.start < mention.end && mention.start < rival.end;
  return (overlaps && rival.isKnown && rival.end >= mention.end) || (isInside && isShorter);
}

function findFieldMentions(text: string, field: NameField, names: string[]): FieldMention[] {
  const mentions: FieldMention[] = [];
  let mention = findNameMention(text, field, names);
  while (mention) {
    mentions.push({ ...mention, field });
    const rest = maskSpans(text, mentions);
    const next = LIST_ITEM.test(rest) ? findNameMention(rest, field, names) : undefined;
    mention = next?.isKnown && mentions.every(({ name }) => name !== next.name) ? next : undefined;
  }
  return mentions;
}

function findNameMentions(text: string, knownNames: KnownNames): FieldMention[] {
  const mentions = NAME_FIELDS.flatMap((field) => findFieldMentions(text, field, knownNames[field]));
  return mentions.filter((mention) => !mentions.some((rival) => isOutranked(mention, rival)));
}

function findListedGroups(mentions: FieldMention[], words: string): ListedGroups | undefined {
  for (const dimension of NAME_FIELDS) {
    const names = mentions.filter(({ field }) => field === dimension).map(({ name }) => name);
    if (names.length > 1) return { dimension, groups: names, labels: names };
  }
  const categories = [...new Set(words.split(LIST_SEPARATOR).flatMap((item) => findCategory(item) ?? []))];
  if (categories.length < 2) return undefined;
  return {
    dimension: 'category',
    groups: categories,
    labels: categories.map((category) => CATEGORY_LABELS[category][0]),
  };
}

export function parseRequest(input: string, today: Day, knownNames: KnownNames): ParsedRequest {
  const original = input
    .normalize('NFKC')
    .replaceAll('’', "'")
    .replace(/\s+/g, ' ')
    .replace(RETRACTED_VALUE, '$1')
    .trim();
  // Names go first, because they can contain numerals and month names.
  const mentions = findNameMentions(original, knownNames);
  const withoutNames = maskSpans(original, mentions).replace(INVOICE_NUMBER, '■').replace(/■+/g, '■');
  const text = normalizeNumericDates(
    translateEnglishDates(normalizeSpelling(normalizeNumerals(withoutNames))),
  ).replace(CUES.yearOnYear, '昨対');
  const periodMentions = findPeriodMentions(text, today);
  const words = maskSpans(text, periodMentions);
  const listed = findListedGroups(mentions, words);
  return {
    today,
    original,
    text,
    words,
    names: Object.fromEntries(
      mentions.filter(({ field }) => field !== listed?.dimension).map(({ field, name }) => [field, name]),
    ),
    listed,
    isNameShared: new Set(mentions.map(({ start }) => start)).size < mentions.length,
    category: findCategory(words),
    invoiceNumber: INVOICE_NUMBER.exec(original)?.[0],
    periodMentions,
    periods: periodMentions.flatMap(({ past }) => past ?? []),
  };
}

/** The period that covers every period in the request. */
export function getOverallPeriod({ periods }: ParsedRequest): Period | undefined {
  const days = periods.flatMap(({ from, to }) => [from, to]).sort();
  const [from, to] = [days[0], days.at(-1)];
  return from && to ? { from, to } : undefined;
}

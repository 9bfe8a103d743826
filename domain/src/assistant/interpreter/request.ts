import type { Day, Period } from '../../dates';
import type { ExpenseCategory } from '../../expenses/categories';
import { type KnownNames, NAME_FIELDS, type NameField } from '../gaps';
import { normalizeNumericDates } from './calendarDates';
import { findCategory } from './categories';
import { CUES } from './cues';
import { translateEnglishDates } from './englishDates';
import { findNameMention, type NameMention } from './nameMentions';
import { normalizeNumerals } from './numerals';
import { findPeriodMentions, type PeriodMention } from './periodMentions';
import { maskSpans } from './spans';
import { normalizeSpelling } from './spelling';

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
  /** Set when the request names several clients, drivers or vehicles. `names` then has none of them. */
  repeatedField: NameField | undefined;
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
const RETRACTED_VALUE = /[^\s、はをにの]+(じゃなくて?|ではなくて?)/g;

/** A known name beats an unknown one, and 山田運送 beats the 山田 inside it. */
function isOutranked(mention: NameMention, rival: NameMention): boolean {
  const isInside = rival.start <= mention.start && mention.end <= rival.end;
  const isShorter = mention.end - mention.start < rival.end - rival.start;
  if (mention.isKnown) return isInside && isShorter && (rival.isKnown || rival.end > mention.end);
  const overlaps = rival.start < mention.end && mention.start < rival.end;
  return (overlaps && rival.isKnown && rival.end >= mention.end) || (isInside && isShorter);
}

function findNameMentions(text: string, knownNames: KnownNames): FieldMention[] {
  const mentions = NAME_FIELDS.flatMap((field) => {
    const first = findNameMention(text, field, knownNames[field]);
    if (!first) return [];
    const rest = maskSpans(text, [first]);
    const second = LIST_ITEM.test(rest) ? findNameMention(rest, field, knownNames[field]) : undefined;
    const isListed = second?.isKnown && second.name !== first.name;
    return (isListed ? [first, second] : [first]).map((mention) => ({ ...mention, field }));
  });
  return mentions.filter((mention) => !mentions.some((rival) => isOutranked(mention, rival)));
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
  const repeatedField = NAME_FIELDS.find(
    (field) => mentions.filter((mention) => mention.field === field).length > 1,
  );
  return {
    today,
    original,
    text,
    words,
    names: Object.fromEntries(
      mentions.filter(({ field }) => field !== repeatedField).map(({ field, name }) => [field, name]),
    ),
    repeatedField,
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

import { type Day, getDayNumber, getMonthNumber, getYearPeriod } from '../../dates';
import { toEraYear } from '../forms/eras';
import type { FormLine, FormSection } from '../forms/form';
import type { EtaxId } from './versions';

/** Child elements in document order. A key that starts with `@` is an attribute, `#` is text, and an array repeats. */
export interface XmlTree {
  [name: string]: XmlValue;
}
export type XmlValue = XmlTree | XmlTree[] | string | number | false | null | undefined;

export interface EtaxForm {
  id: EtaxId;
  content: XmlTree;
}

/** A pointer to a shared value in the IT section. */
export const buildReference = (id: string): XmlTree => ({ '@IDREF': id });

export function buildReferences(idByTag: Record<string, string>): XmlTree {
  return Object.fromEntries(Object.entries(idByTag).map(([tag, id]) => [tag, buildReference(id)]));
}

export const buildCode = (code: number): XmlTree => ({ kubun_CD: code });

/** A tick box, which is omitted when it does not apply. */
export const buildCheck = (isChecked: boolean): XmlValue => isChecked && buildCode(1);

function buildEraYear(day: Day): XmlTree {
  const { code, year } = toEraYear(day);
  return { 'gen:era': code, 'gen:yy': year };
}

export const buildYear = (year: number): XmlTree => buildEraYear(getYearPeriod(year).to);
export const buildYearMonth = (day: Day): XmlTree => ({
  ...buildEraYear(day),
  'gen:mm': getMonthNumber(day),
});
export const buildMonthDay = (day: Day): XmlTree => ({
  'gen:mm': getMonthNumber(day),
  'gen:dd': getDayNumber(day),
});
export const buildDate = (day: Day): XmlTree => ({ ...buildEraYear(day), ...buildMonthDay(day) });

/** `offsetTag('AMF00590', 10)` is `AMF00600`. */
export function offsetTag(tag: string, offset: number): string {
  return tag.slice(0, 3) + String(Number(tag.slice(3)) + offset).padStart(5, '0');
}

/** A schedule's row is a group whose next three elements are the 6.24%, 7.8% and total columns. */
function buildLineValue({ tag, amount, amountByRate }: FormLine): XmlValue {
  if (!amountByRate) return amount;
  return {
    [offsetTag(tag, 10)]: amountByRate[8],
    [offsetTag(tag, 20)]: amountByRate[10],
    [offsetTag(tag, 30)]: amount,
  };
}

/** Takes space-separated tags and returns their boxes as elements, in that order. */
export type BoxPicker = (tags: string) => XmlTree;

export function createBoxPicker(sections: FormSection[]): BoxPicker {
  const lineByTag = new Map(sections.flatMap(({ lines }) => lines).map((line) => [line.tag, line]));
  return (tags) =>
    Object.fromEntries(
      tags.split(' ').map((tag) => {
        const line = lineByTag.get(tag);
        if (!line) throw new Error(`No form line has tag ${tag}`);
        return [tag, buildLineValue(line)];
      }),
    );
}

function pruneValue(value: XmlValue): XmlValue {
  if (!value || typeof value !== 'object') return value;
  const pruned = Array.isArray(value)
    ? value.map(removeEmptyElements).filter((item) => Object.keys(item).length > 0)
    : removeEmptyElements(value);
  return Object.keys(pruned).length > 0 && pruned;
}

/** e-Tax omits a field that is empty or 0, and a group that has no fields left. */
export function removeEmptyElements(tree: XmlTree): XmlTree {
  const entries = Object.entries(tree).map(([name, value]) => [name, pruneValue(value)] as const);
  return Object.fromEntries(entries.filter(([, value]) => value));
}

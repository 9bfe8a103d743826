import escapeHtml from 'escape-html';

/** Markup in which every interpolated string has been escaped. */
export interface Html {
  readonly markup: string;
}

type HtmlValue = string | number | Html | false | null | undefined | readonly HtmlValue[];

function toMarkup(value: HtmlValue): string {
  if (typeof value === 'string' || typeof value === 'number') return escapeHtml(String(value));
  if (!value) return '';
  return 'markup' in value ? value.markup : value.map(toMarkup).join('');
}

/** A template tag that escapes strings, nests other `Html` and omits false, null and undefined. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: strings.map((string, index) => string + toMarkup(values[index])).join('') };
}

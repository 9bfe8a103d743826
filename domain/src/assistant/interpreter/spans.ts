export interface Span {
  start: number;
  /** Exclusive. */
  end: number;
}

export const toSpan = (match: RegExpExecArray): Span => ({
  start: match.index,
  end: match.index + match[0].length,
});

/** Overwrites each span with `■`, so later steps skip it and every index stays valid. */
export function maskSpans(text: string, spans: Span[]): string {
  return spans.reduce(
    (masked, { start, end }) => masked.slice(0, start) + '■'.repeat(end - start) + masked.slice(end),
    text,
  );
}

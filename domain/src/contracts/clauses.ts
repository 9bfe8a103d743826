export interface Clause {
  /** Such as `第1条（目的）`. Empty for a preamble, or an article that has no heading line. */
  heading: string;
  text: string;
}

const CLAUSE_START = /^(?=第[\d０-９]{1,3}条[（(\s])/m;
const HEADING_LINE = /^第[\d０-９]{1,3}条[^\n。]{0,40}(?=\n|$)/;

/** Splits `body` before each line that starts an article. */
export function splitClauses(body: string): Clause[] {
  return body.split(CLAUSE_START).map((source) => {
    const heading = HEADING_LINE.exec(source)?.[0] ?? '';
    return { heading: heading.trim(), text: source.slice(heading.length).trim() };
  });
}

export const formatClause = ({ heading, text }: Clause): string => `${heading}\n${text}`.trim();

/** Returns `body` with the clause at `clauseIndex` replaced by `source`. An empty `source` removes the clause. */
export function replaceClause(body: string, clauseIndex: number, source: string): string {
  return splitClauses(body)
    .map((clause, index) => (index === clauseIndex ? source : formatClause(clause)))
    .filter(Boolean)
    .join('\n\n');
}

export interface Clause {
  /** Such as `第1条（目的）` or `（目的）`. Empty for a preamble, or an article that has no heading line. */
  heading: string;
  text: string;
}

const ARTICLE_NUMBER = '第[0-9０-９一二三四五六七八九十]{1,3}条';
const CAPTION = '[（(][^（()）\n]{1,40}[）)]';
/** `第1条（目的）`, or `第1条 …` with `（目的）` on the line above. */
const CLAUSE_START = new RegExp(`^(?:${CAPTION}\n${ARTICLE_NUMBER}\\s|${ARTICLE_NUMBER}[（(\\s])`, 'gm');
const HEADING_LINE = new RegExp(`^(?:${CAPTION}|${ARTICLE_NUMBER}[^\n。]{0,40})(?=\n|$)`);

/** Splits `body` before each line that starts an article. */
export function splitClauses(body: string): Clause[] {
  const articleOffsets = Array.from(body.matchAll(CLAUSE_START), ({ index }) => index);
  const offsets = articleOffsets[0] === 0 ? articleOffsets : [0, ...articleOffsets];
  return offsets.map((offset, index) => {
    const source = body.slice(offset, offsets[index + 1]);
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

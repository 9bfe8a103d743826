export type Align = 'left' | 'center' | 'right';

export type Cell =
  | string
  | { text: string; bold?: boolean; span?: number; align?: Align; tone?: 'shaded' | 'alert' | 'struck' };

export interface Column {
  /** A table whose columns all have empty labels has no header row. */
  label: string;
  /** Adjacent columns with the same group get one heading above their labels. */
  group?: string;
  /** A share of the table's width. */
  width: number;
  align?: Align;
}

/** Every string is drawn as it is: no block takes markup. */
export type Block =
  | { type: 'title'; text: string }
  | { type: 'heading'; text: string }
  | { type: 'text'; text: string; size?: 'small' | 'large'; bold?: boolean; align?: Align }
  | { type: 'amount'; label: string; value: string }
  | { type: 'pairs'; rows: [label: string, value: string][] }
  | { type: 'table'; columns: Column[]; rows: Cell[][]; dense?: boolean }
  /** Side by side, and never split over two pages. */
  | { type: 'columns'; columns: { width: number; blocks: Block[] }[] }
  /** A framed signature. `path` is SVG path data in `SIGNATURE_BOX`; an empty one draws the frame alone. */
  | { type: 'signature'; path: string }
  | { type: 'pageBreak' };

/** An A4 document, described once for every renderer. */
export interface PrintedDocument {
  /** Also printed at the foot of each page. */
  title: string;
  landscape?: boolean;
  blocks: Block[];
}

/** Omits empty `lines`. */
export const joinLines = (...lines: (string | false | null | undefined)[]): string =>
  lines.filter(Boolean).join('\n');

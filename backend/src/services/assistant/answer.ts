import type { Gap, NameField } from '@hakobicho/domain/assistant/gaps';
import { rankNames } from '@hakobicho/domain/assistant/interpreter/nameMentions';
import type { Proposal } from '@hakobicho/domain/contract/assistant/actions';
import type { ChatBlock } from '@hakobicho/domain/contract/assistant/blocks';
import type { Day } from '@hakobicho/domain/dates';
import type { BusinessContext } from '../../core/context';
import type { FileSource } from '../../models/chat';
import type { Directory } from './directory';
import { DIMENSION_LABELS } from './labels';

export interface ToolContext extends BusinessContext {
  today: Day;
  directory: Directory;
  /** The first argument that the call lacks. */
  gap: Gap | undefined;
  /** Selects the text in the user's language. */
  localize: (japanese: string, english: string) => string;
}

/** What a tool returns. A tool only reads: a write is a `proposal` for the user to confirm. */
export interface Answer {
  blocks: ChatBlock[];
  proposal?: Proposal & { isComplete: boolean };
  fileSource?: FileSource;
}

const MAX_CHOICES = 8;
const MAX_TABLE_ROWS = 100;

export const buildText = (text: string, conditions?: string): ChatBlock => ({
  type: 'text',
  text,
  conditions,
});

/** No block for no options. An option given as a string is sent as it is labelled. */
export function buildChoices(options: (string | { label: string; text: string })[]): ChatBlock[] {
  if (options.length === 0) return [];
  const shown = options.slice(0, MAX_CHOICES);
  return [
    {
      type: 'choices',
      options: shown.map((option) => (typeof option === 'string' ? { label: option, text: option } : option)),
    },
  ];
}

export function buildTable(
  { localize }: ToolContext,
  columns: string[],
  rows: ChatBlock<'table'>['rows'],
): ChatBlock[] {
  const table: ChatBlock = { type: 'table', columns, rows: rows.slice(0, MAX_TABLE_ROWS) };
  if (rows.length <= MAX_TABLE_ROWS) return [table];
  const note = localize(
    `全${rows.length}行のうち、先頭の${MAX_TABLE_ROWS}行を表示しています。`,
    `The table shows the first ${MAX_TABLE_ROWS} of ${rows.length} rows.`,
  );
  return [table, buildText(note)];
}

/** Asks which client, driver or vehicle is meant, offering the most similar names first. */
export function askForName({ directory, gap, localize }: ToolContext, field: NameField): ChatBlock[] {
  const label = localize(...DIMENSION_LABELS[field]).toLowerCase();
  const names = directory[field].filter(({ isActive }) => isActive).map(({ name }) => name);
  const typedName = gap?.unresolvedName;
  if (names.length === 0) {
    return [
      buildText(
        localize(
          `${label}がまだ登録されていません。メニューから登録してください。`,
          `You have no ${label} yet. Add one from the menu.`,
        ),
      ),
    ];
  }
  if (!typedName)
    return [buildText(localize(`どの${label}ですか？`, `Which ${label}?`)), ...buildChoices(names)];
  const question = localize(
    `「${typedName}」はどの${label}ですか？見当たらないときは、先にメニューから登録してください。`,
    `Which ${label} is “${typedName}”? If it is new, add it from the menu first.`,
  );
  return [buildText(question), ...buildChoices(rankNames(typedName, names).map(({ name }) => name))];
}

export function askForDate({ localize }: ToolContext): ChatBlock[] {
  return [buildText(localize('日付はいつですか？例：「12月25日」', 'On which day? For example “Dec 25”.'))];
}

/** Shows the card of `proposal`. It can be confirmed only when no `question` is open. */
export function proposeAction(
  { localize }: ToolContext,
  proposal: Proposal,
  question: ChatBlock[] | undefined,
): Answer {
  const prompt = localize(
    '内容をご確認ください。「確定」を押すまで保存されません。',
    'Check the details. Nothing is saved until you confirm.',
  );
  return { blocks: question ?? [buildText(prompt)], proposal: { ...proposal, isComplete: !question } };
}

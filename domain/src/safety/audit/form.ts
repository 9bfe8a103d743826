import type { HistoryEntry } from '../../contract/history';
import { formatSlashedDay, getJstDay, getJstTime, type Day, type Instant, type Period } from '../../dates';
import { type Block, type Cell, joinLines, type PrintedDocument } from '../../documents/blocks';
import { ENTRY_TOLERANCE_MS } from '../recordValues';

export type Change = Pick<HistoryEntry, 'label' | 'before' | 'after' | 'reason' | 'userName' | 'createdAt'>;

/** What an auditor sees of a record besides its values. */
export interface AuditTrail {
  id: string;
  /** When the server received the record. Null while the phone holds unsent values. */
  createdAt: Instant | null;
  deletedAt: Instant | null;
  changes: Change[];
  enteredAt?: Instant;
  isLateEntry?: boolean;
  correctedAt?: Instant | null;
}

export type Audited<Item> = Item & AuditTrail;
export type AuditField<Item> = [label: string, getValue: (record: Item) => string | number | null];

export interface AuditHeader {
  businessName: string;
  /** Empty when the office is unknown. */
  officeName: string;
  period: Period;
  /** Printed offline from the records that a phone holds. */
  isPartial?: boolean;
}

export interface AuditForm<Item> {
  title: string;
  landscape: boolean;
  /** The CSV columns, which also name what a correction changed. */
  fields: AuditField<Item>[];
  /** Absent for records that have no single time, such as a register. */
  getEventTime?: (record: Item) => Instant;
  buildBlocks(records: Audited<Item>[], header: AuditHeader): Block[];
}

export const formatOptionalDay = (day: Day | null): string => (day ? formatSlashedDay(day) : '');
export const formatPresence = (isPresent: boolean): string => (isPresent ? '有' : '無');

export function formatTimestamp(timestamp: Instant | null | undefined): string {
  return timestamp ? `${formatSlashedDay(getJstDay(timestamp))} ${getJstTime(timestamp)}` : '';
}

export function formatOperator({ businessName, officeName, isPartial }: AuditHeader): string {
  return joinLines(
    isPartial && '※端末に保存されている記録のみ（訂正・削除の履歴を除く）',
    `事業者名: ${businessName}${officeName && `／営業所: ${officeName}`}`,
  );
}

export function describeChange<Item>(fields: AuditField<Item>[], { before, after }: Change): string {
  if (!after) return '削除';
  const differences = fields.flatMap(([label, getValue]) => {
    const [oldValue, newValue] = [before, after].map((snapshot) => String(getValue(snapshot as Item) ?? ''));
    return oldValue === newValue ? [] : `${label}「${oldValue}」→「${newValue}」`;
  });
  return `訂正 ${differences.join('、')}`;
}

/** Empty for a record that was saved at about `eventTime`. */
export function formatEntryTiming(
  { isLateEntry, enteredAt }: AuditTrail,
  eventTime: Instant | undefined,
): string {
  if (isLateEntry) return '事後入力';
  if (!eventTime || !enteredAt) return '';
  return Date.parse(eventTime) - Date.parse(enteredAt) > ENTRY_TOLERANCE_MS ? '事前入力' : '';
}

/** The remarks that mark a record as deleted, corrected, entered late or early, or unsent. */
export function formatTrailMarks(trail: AuditTrail, eventTime: Instant): string {
  const entryTiming = formatEntryTiming(trail, eventTime);
  return joinLines(
    trail.deletedAt && '削除済み',
    trail.correctedAt && '訂正あり',
    entryTiming && `${entryTiming} ${formatTimestamp(trail.enteredAt)}`,
    trail.createdAt === null && '未送信',
  );
}

/** An alert outranks the strike-through, so that deleting a record cannot hide a positive result. */
export function toCell(trail: AuditTrail, text: string, isAlert = false): Cell {
  if (isAlert) return { text, tone: 'alert', bold: true };
  return trail.deletedAt ? { text, tone: 'struck' } : text;
}

export function buildChangeBlocks<Item>(fields: AuditField<Item>[], records: AuditTrail[]): Block[] {
  const changes = records.flatMap((record) => record.changes);
  if (changes.length === 0) return [];
  const columns = [
    { label: '対象の記録', width: 3 },
    { label: '変更日時', width: 2 },
    { label: '変更者', width: 2 },
    { label: '変更内容', width: 6 },
    { label: '理由', width: 3 },
  ];
  const rows = changes.map((change) => [
    change.label,
    formatTimestamp(change.createdAt),
    change.userName,
    describeChange(fields, change),
    change.reason,
  ]);
  return [
    { type: 'heading', text: '訂正・削除の履歴' },
    { type: 'table', dense: true, columns, rows },
  ];
}

export function buildAuditDocument<Item>(
  form: AuditForm<Item>,
  records: Audited<Item>[],
  header: AuditHeader,
): PrintedDocument {
  const period = `${formatSlashedDay(header.period.from)}〜${formatSlashedDay(header.period.to)}`;
  const emptyBlocks: Block[] = [
    { type: 'title', text: form.title },
    { type: 'text', text: formatOperator(header) },
    { type: 'text', text: `${period} の記録はありません。` },
  ];
  return {
    title: `${form.title} ${period}`,
    landscape: form.landscape,
    blocks: records.length > 0 ? form.buildBlocks(records, header) : emptyBlocks,
  };
}

import {
  type Audited,
  type AuditField,
  type AuditForm,
  describeChange,
  formatEntryTiming,
  formatTimestamp,
} from './form';

/** The form's own fields, followed by the audit trail. */
export function listCsvFields<Item>({ fields, getEventTime }: AuditForm<Item>): AuditField<Audited<Item>>[] {
  const formatChanges = ({ changes }: Audited<Item>): string =>
    changes
      .map((change) => {
        const reason = change.reason && `（理由: ${change.reason}）`;
        return `${formatTimestamp(change.createdAt)} ${change.userName} ${describeChange(fields, change)}${reason}`;
      })
      .join('\n');
  const formatStatus = ({ deletedAt, changes }: Audited<Item>): string => {
    if (deletedAt) return '削除済み';
    return changes.length > 0 ? '訂正あり' : '有効';
  };
  return [
    ...fields,
    ['状態', formatStatus],
    ['入力区分', (record) => formatEntryTiming(record, getEventTime?.(record))],
    ['入力日時', ({ enteredAt, createdAt }) => formatTimestamp(enteredAt ?? createdAt)],
    ['サーバー受信日時', ({ createdAt }) => formatTimestamp(createdAt)],
    ['変更履歴', formatChanges],
    ['記録ID', ({ id }) => id],
  ];
}

import type { HistoryEntry } from '@hakobicho/domain/contract/history';
import { formatNumber } from '@hakobicho/domain/money';
import type { ReactNode } from 'react';
import { Badge } from '../../components/Badge';
import { Box, Row } from '../../components/Box';
import { Card } from '../../components/Card';
import { type DetailRow, DetailRows } from '../../components/DetailRows';
import { Text } from '../../components/Text';
import { formatInstant } from '../../i18n/format';
import { findHistoryName, t } from '../../i18n/messages/history';
import { getCategoryOptions } from '../expenses/options';

const TIMESTAMP_FIELD = /(^at|At)$/;

function formatValue(field: string, value: unknown): string {
  if (typeof value === 'number') return formatNumber(value);
  if (field === 'category')
    return getCategoryOptions().find((option) => option.value === value)?.label ?? '—';
  if (typeof value === 'boolean') return findHistoryName(`value.${value}`) ?? '';
  if (!value) return '—';
  if (TIMESTAMP_FIELD.test(field)) return formatInstant(String(value));
  return findHistoryName(`${field}.${String(value)}`) ?? String(value);
}

function listChangedFields({ before, after }: HistoryEntry): DetailRow[] {
  return Object.entries(after ?? {}).flatMap(([field, value]) => {
    const label = findHistoryName(`field.${field}`);
    if (!label || JSON.stringify(value) === JSON.stringify(before[field])) return [];
    if (Array.isArray(value)) return { label, value: t('changed') };
    return { label, value: `${formatValue(field, before[field])} → ${formatValue(field, value)}` };
  });
}

export function HistoryCard({ entry }: { entry: HistoryEntry }): ReactNode {
  return (
    <Card className="gap-2">
      <Row>
        <Box className="flex-1">
          <Text variant="label">{findHistoryName(entry.recordType)}</Text>
          <Text variant="strong">{entry.label}</Text>
        </Box>
        <Badge tone={entry.action === 'edited' ? 'info' : 'danger'} label={t(`action.${entry.action}`)} />
      </Row>
      <DetailRows rows={[...listChangedFields(entry), { label: t('reason'), value: entry.reason }]} />
      <Text variant="caption">{`${formatInstant(entry.createdAt)}・${entry.userName}`}</Text>
    </Card>
  );
}

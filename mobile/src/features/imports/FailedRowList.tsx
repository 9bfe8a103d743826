import type { FailedRow, RowProblem } from '@hakobicho/domain/contract/imports/imports';
import { getImportFields, type ImportKind } from '@hakobicho/domain/imports/fields';
import { formatNumber } from '@hakobicho/domain/money';
import type { PropsWithChildren, ReactNode } from 'react';
import { FlatList } from 'react-native';
import { Badge } from '../../components/Badge';
import { Box, Row } from '../../components/Box';
import { Card, Section } from '../../components/Card';
import { CONTENT_CLASSES } from '../../components/Screen';
import { Text } from '../../components/Text';
import { translateProblem } from '../../i18n/errors';
import { t } from '../../i18n/messages/imports';
import { useTheme } from '../../theme/useTheme';

interface Props {
  kind: ImportKind;
  title: string;
  rows: FailedRow[];
}

function formatProblem(kind: ImportKind, { field, problem, value }: RowProblem): string {
  const importField = getImportFields(kind).find((candidate) => candidate === field);
  const reason = translateProblem(problem);
  if (!importField) return reason;
  return t(value ? 'invalidCell' : 'emptyCell', { field: t(`field.${importField}`), value, reason });
}

/** A virtualized list of every failed row, below `children`. */
export function FailedRowList({ kind, title, rows, children }: PropsWithChildren<Props>): ReactNode {
  const { toStyle } = useTheme();
  return (
    <FlatList
      data={rows}
      keyExtractor={({ rowNumber }) => String(rowNumber)}
      tabIndex={0}
      contentContainerStyle={toStyle(CONTENT_CLASSES, 'pb-8')}
      ListHeaderComponent={
        <Box className="gap-3">
          {children}
          {rows.length > 0 && <Section title={title} />}
        </Box>
      }
      renderItem={({ item: { rowNumber, summary, problems } }) => (
        <Card className="gap-2">
          <Row className="gap-2">
            <Badge tone="danger" label={t('row', { rowNumber: formatNumber(rowNumber) })} />
            <Text variant="caption" numberOfLines={1} className="flex-1">
              {summary}
            </Text>
          </Row>
          {problems.map((problem, index) => (
            <Text key={index} className="text-sm">
              {formatProblem(kind, problem)}
            </Text>
          ))}
        </Card>
      )}
    />
  );
}

import type { ChatBlock } from '@hakobicho/domain/contract/assistant/blocks';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { Box, Row } from '../../../components/Box';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { t } from '../../../i18n/messages/assistant';

const COLLAPSED_ROW_COUNT = 6;
const ROW_CLASSES = 'gap-1 border-t border-line py-2';
const COLUMN_CLASSES = ['flex-1', 'text-right', 'min-w-12 text-right'];
const COLUMN_VARIANTS = ['body', 'strong', 'caption'] as const;

function TableRow({ cells, note, share, isAlert, invoiceId }: ChatBlock<'table'>['rows'][number]): ReactNode {
  const navigation = useNavigation();
  const content = (
    <>
      <Row className="gap-2">
        {cells.map((cell, index) => (
          <Text key={index} variant={COLUMN_VARIANTS[index]} className={COLUMN_CLASSES[index]}>
            {cell}
          </Text>
        ))}
        {invoiceId !== undefined && <Icon name="chevron-forward" size={16} />}
      </Row>
      {note !== undefined && (
        <Text className={['text-xs', isAlert ? 'text-danger' : 'text-muted']}>{note}</Text>
      )}
      {share !== undefined && <ProgressBar label={cells[0] ?? ''} fraction={share} />}
    </>
  );
  if (invoiceId === undefined) return <Box className={ROW_CLASSES}>{content}</Box>;
  return (
    <Touchable
      className={ROW_CLASSES}
      onPress={() => navigation.navigate('InvoiceDetail', { id: invoiceId })}
    >
      {content}
    </Touchable>
  );
}

export function TableBlock({ columns, rows }: ChatBlock<'table'>): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Card className="gap-0 py-2">
      <Row className="gap-2 pb-2 pt-1">
        {columns.map((column, index) => (
          <Text key={index} variant="label" className={COLUMN_CLASSES[index]}>
            {column}
          </Text>
        ))}
      </Row>
      {visibleRows.map((row, index) => (
        <TableRow key={index} {...row} />
      ))}
      {visibleRows.length < rows.length && (
        <Button
          variant="text"
          label={t('showAllRows', { rowCount: rows.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}

import type { Invoice } from '@hakobicho/domain/contract/invoices';
import { formatPeriod } from '@hakobicho/domain/dates';
import { calculateLineAmount, calculateTotals } from '@hakobicho/domain/invoicing/totals';
import { formatNumber, formatYen, UNTAXED } from '@hakobicho/domain/money';
import type { ReactNode } from 'react';
import { Box, Row } from '../../components/Box';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { t } from '../../i18n/messages/invoices';
import { TotalsRows } from './TotalsRows';

export function LinesCard({
  lines,
  taxIncluded,
  notes,
}: Pick<Invoice, 'lines' | 'taxIncluded' | 'notes'>): ReactNode {
  return (
    <Card>
      {lines.map((line, index) => (
        <Row key={index} className="items-start border-b border-line pb-3">
          <Box className="flex-1">
            <Text variant="strong">{line.description}</Text>
            <Text variant="caption">{formatPeriod({ from: line.workFrom, to: line.workTo })}</Text>
            <Text variant="caption">
              {`${formatNumber(line.qty)} × ${formatYen(line.unitPrice)}・${line.taxRate === UNTAXED ? t('passThrough') : `${line.taxRate}%`}`}
            </Text>
          </Box>
          <Text variant="strong">{formatYen(calculateLineAmount(line))}</Text>
        </Row>
      ))}
      <TotalsRows totals={calculateTotals({ lines, taxIncluded })} />
      {notes !== '' && <Text variant="caption">{notes}</Text>}
    </Card>
  );
}

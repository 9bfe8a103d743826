import { formatYen } from '@hakobicho/domain/money';
import type { ReactNode } from 'react';
import { Badge } from '../../../components/Badge';
import { Box, Row } from '../../../components/Box';
import { Card, Section } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n/messages/tax';
import type { PreviewProps } from './TaxSummary';

export function MethodComparison({
  preview: { methodComparison, consumptionTax },
}: Pick<PreviewProps, 'preview'>): ReactNode {
  if (methodComparison.length < 2) return null;
  const lowestAmount = Math.min(...methodComparison.map(({ totalPayable }) => totalPayable));
  return (
    <Section title={t('comparison')}>
      <Card>
        {!consumptionTax && <Text variant="caption">{t('comparisonIfTaxable')}</Text>}
        {methodComparison.map(({ method, totalPayable, needsElection }, index) => (
          <Row key={method} className={index > 0 && 'border-t border-line pt-3'}>
            <Box className="flex-1 gap-1">
              <Text variant="strong">{t(`method.${method}`)}</Text>
              <Row className="flex-wrap gap-1">
                {method === consumptionTax?.method && <Badge tone="accent" label={t('inUse')} />}
                {totalPayable === lowestAmount && <Badge tone="success" label={t('lowest')} />}
                {needsElection && <Badge tone="muted" label={t('needsElection')} />}
              </Row>
            </Box>
            <Text variant="heading" className="max-w-1/2 text-right">
              {totalPayable < 0
                ? t('refundAmount', { amount: formatYen(-totalPayable) })
                : formatYen(totalPayable)}
            </Text>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

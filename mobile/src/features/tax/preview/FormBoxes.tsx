import type { TaxPreview } from '@hakobicho/domain/contract/tax/preview';
import { formatNumber } from '@hakobicho/domain/money';
import type { ReactNode } from 'react';
import { Box, Row } from '../../../components/Box';
import { Card, Section } from '../../../components/Card';
import { Text } from '../../../components/Text';

/** A form's filled boxes. Labels stay in Japanese, as on the official form. */
export function FormBoxes({ sections }: Pick<TaxPreview['forms'][number], 'sections'>): ReactNode {
  return sections.map(({ title, lines }) => (
    <Section key={title} title={title}>
      <Card className="gap-0 py-1">
        {lines.map(({ box, label, amount, isTotal }, index) => (
          <Row key={index} className={['gap-2 py-2.5', index > 0 && 'border-t border-line']}>
            <Box className="min-w-8 items-center rounded-lg bg-accent-wash px-1.5 py-1">
              <Text className="text-xs font-bold text-accent">{box}</Text>
            </Box>
            <Text className={['flex-1 text-sm', isTotal && 'font-bold']}>{label}</Text>
            <Text selectable variant={isTotal ? 'strong' : 'body'}>
              {formatNumber(amount)}
            </Text>
          </Row>
        ))}
      </Card>
    </Section>
  ));
}

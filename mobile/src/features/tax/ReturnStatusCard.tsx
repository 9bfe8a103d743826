import { QUESTIONS } from '@hakobicho/domain/contract/tax/answers';
import type { TaxReturn } from '@hakobicho/domain/contract/tax/returns';
import { FILING_CALENDAR, formatReiwaYear } from '@hakobicho/domain/tax/years';
import type { ReactNode } from 'react';
import { Badge, type BadgeProps } from '../../components/Badge';
import { Box, Row } from '../../components/Box';
import { Card } from '../../components/Card';
import { DetailRows } from '../../components/DetailRows';
import { IconTile } from '../../components/Icon';
import { Text } from '../../components/Text';
import { formatDay } from '../../i18n/format';
import { t } from '../../i18n/messages/tax';
import type { TaxFormProps } from './TaxReturnLoader';

const CALENDAR_FIELDS = ['opensOn', 'incomeTaxDeadline', 'consumptionTaxDeadline'] as const;

function getStatusBadge({ answers, status, changedSince }: TaxReturn): BadgeProps {
  if (changedSince) return { tone: 'caution', label: t('status.outdated') };
  if (status === 'generated') return { tone: 'success', label: t('status.generated') };
  const count = QUESTIONS.filter((question) => answers[question]).length;
  return count === 0
    ? { tone: 'muted', label: t('status.notStarted') }
    : { tone: 'info', label: t('status.answering', { count }) };
}

export function ReturnStatusCard({ taxReturn }: TaxFormProps): ReactNode {
  const { year } = taxReturn;
  return (
    <Card>
      <Row>
        <IconTile name="calculator-outline" size={52} />
        <Box className="flex-1 gap-1">
          <Text variant="heading">{t('yearTitle', { year, era: formatReiwaYear(year) })}</Text>
          <Badge {...getStatusBadge(taxReturn)} />
        </Box>
      </Row>
      {taxReturn.status === 'draft' && <Text>{t('intro')}</Text>}
      <DetailRows
        rows={CALENDAR_FIELDS.map((field) => ({
          label: t(field),
          value: formatDay(FILING_CALENDAR[year][field]),
        }))}
      />
    </Card>
  );
}

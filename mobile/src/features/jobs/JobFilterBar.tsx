import { boardFilters, type BoardFilters } from '@hakobicho/domain/contract/jobs/board';
import { formatYen } from '@hakobicho/domain/money';
import { type ReactNode, useState } from 'react';
import { Row } from '../../components/Box';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { INPUT_CLASSES } from '../../components/Input';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatShortDay } from '../../i18n/format';
import { t } from '../../i18n/messages/jobs';
import { JobFilterSheet } from './JobFilterSheet';

export const NO_FILTERS = boardFilters.parse({});

function formatFilters({ prefecture, from, to, minPay, payUnit, vehicleType }: BoardFilters): string {
  const parts = [
    prefecture,
    (from ?? to) && [from, to].map((day) => day && formatShortDay(day)).join('〜'),
    minPay && t('atLeast', { pay: formatYen(minPay) }),
    payUnit && t(`unit.${payUnit}`),
    vehicleType && t(`vehicle.${vehicleType}`),
  ];
  return parts.filter(Boolean).join(' / ');
}

export function JobFilterBar({
  filters,
  onChange,
}: {
  filters: BoardFilters;
  onChange: (filters: BoardFilters) => void;
}): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const summary = formatFilters(filters);

  return (
    <Row className="gap-1">
      <Touchable
        onPress={() => setIsSheetOpen(true)}
        className={[
          INPUT_CLASSES,
          'flex-1 flex-row items-center py-2',
          summary && 'border-accent bg-accent-wash',
        ]}
      >
        <Icon name="options-outline" color="accent" />
        <Text variant={summary ? 'label' : 'caption'} className={['flex-1', summary && 'text-accent']}>
          {summary || t('filterPrompt')}
        </Text>
      </Touchable>
      {summary !== '' && (
        <IconButton
          icon="close-circle-outline"
          color="muted"
          label={t('clearFilter')}
          onPress={() => onChange(NO_FILTERS)}
        />
      )}
      {isSheetOpen && (
        <JobFilterSheet filters={filters} onApply={onChange} onClose={() => setIsSheetOpen(false)} />
      )}
    </Row>
  );
}

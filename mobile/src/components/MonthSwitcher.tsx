import { addMonths, type Month } from '@hakobicho/domain/dates';
import type { ReactNode } from 'react';
import { formatMonth } from '../i18n/format';
import { tCommon } from '../i18n/messages/common';
import { Row } from './Box';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  month: Month;
  onChange: (month: Month) => void;
  hasYearButtons?: boolean;
}

export function MonthSwitcher({ month, onChange, hasYearButtons }: Props): ReactNode {
  const shiftMonth = (monthCount: number): void => onChange(addMonths(month, monthCount));
  return (
    <Row className="gap-0 rounded-2xl bg-quiet">
      {hasYearButtons && (
        <IconButton
          icon="play-back-outline"
          color="accent"
          label={tCommon('previousYear')}
          onPress={() => shiftMonth(-12)}
        />
      )}
      <IconButton
        icon="chevron-back"
        color="accent"
        label={tCommon('previousMonth')}
        onPress={() => shiftMonth(-1)}
      />
      <Text variant="heading" aria-live="polite" className="flex-1 text-center">
        {formatMonth(month)}
      </Text>
      <IconButton
        icon="chevron-forward"
        color="accent"
        label={tCommon('nextMonth')}
        onPress={() => shiftMonth(1)}
      />
      {hasYearButtons && (
        <IconButton
          icon="play-forward-outline"
          color="accent"
          label={tCommon('nextYear')}
          onPress={() => shiftMonth(12)}
        />
      )}
    </Row>
  );
}

import { getJstDay } from '@hakobicho/domain/dates';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Section } from '../../components/Card';
import { Text } from '../../components/Text';
import { t } from '../../i18n/messages/shifts';
import { useCurrentMinute } from '../../services/clock';
import { formatShiftDay } from './format';
import { ShiftCard } from './ShiftCard';
import { useOwnShifts } from './useOwnShifts';

const VISIBLE_SHIFT_COUNT = 3;

export function UpcomingShifts(): ReactNode {
  const navigation = useNavigation();
  const today = getJstDay(useCurrentMinute());
  const shifts = useOwnShifts().data?.filter(({ start }) => getJstDay(start) > today);
  if (!shifts) return null;
  return (
    <Section
      title={t('upcoming')}
      action={
        <Button
          label={t('calendar')}
          variant="text"
          onPress={() => navigation.navigate('Shifts')}
          className="px-0"
        />
      }
    >
      {shifts.length === 0 && <Text variant="caption">{t('noneUpcoming')}</Text>}
      {shifts.slice(0, VISIBLE_SHIFT_COUNT).map((shift) => (
        <ShiftCard key={shift.id} shift={shift} title={formatShiftDay(shift)} />
      ))}
    </Section>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/IconButton';
import { t } from '../../i18n/messages/shifts';

/** A header button that opens the shift calendar. */
export function ShiftCalendarButton(): ReactNode {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="calendar-outline"
      color="accent"
      label={t('title')}
      onPress={() => navigation.navigate('Shifts')}
    />
  );
}

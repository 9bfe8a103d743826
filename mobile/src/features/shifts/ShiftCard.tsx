import type { Shift } from '@hakobicho/domain/contract/team/shifts';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Badge } from '../../components/Badge';
import { Box } from '../../components/Box';
import { Icon } from '../../components/Icon';
import { RecordCard } from '../../components/RecordCard';
import { t } from '../../i18n/messages/shifts';
import { formatShiftTime } from './format';

interface Props {
  shift: Shift;
  /** The driver's name or the day, whichever the list does not already show. */
  title: string;
  hasOverlap?: boolean;
}

function ShiftIndicator({ shift, hasOverlap }: Omit<Props, 'title'>): ReactNode {
  if (shift.declinedAt) return <Badge tone="danger" icon="close-circle-outline" label={t('declined')} />;
  if (hasOverlap) return <Badge tone="caution" icon="warning-outline" label={t('overlapping')} />;
  return <Icon name="chevron-forward" size={18} />;
}

export function ShiftCard({ shift, title, hasOverlap }: Props): ReactNode {
  const navigation = useNavigation();
  return (
    <RecordCard
      title={title}
      subtitle={[formatShiftTime(shift), shift.note].filter(Boolean).join('・')}
      trailing={
        <Box>
          <ShiftIndicator shift={shift} hasOverlap={hasOverlap} />
        </Box>
      }
      onPress={() => navigation.navigate('ShiftDetail', { id: shift.id })}
    />
  );
}

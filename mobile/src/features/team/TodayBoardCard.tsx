import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { PressableCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { t } from '../../i18n/messages/board';
import { useBoard } from './board';
import { BoardSummary } from './BoardSummary';
import { useMembers } from './useMembers';

/** Summarizes today's board on the operator's Home. Renders nothing without drivers. */
export function TodayBoardCard(): ReactNode {
  const navigation = useNavigation();
  const members = useMembers().data ?? [];
  const hasDrivers = members.some(({ role, status }) => role === 'driver' && status === 'active');
  const { data, isError } = useBoard({ enabled: hasDrivers });
  if (!hasDrivers) return null;
  return (
    <PressableCard onPress={() => navigation.navigate('TodayBoard')}>
      <BoardSummary
        title={t('title')}
        entries={isError ? undefined : data?.entries}
        trailing={<Icon name="chevron-forward" size={18} />}
      />
    </PressableCard>
  );
}

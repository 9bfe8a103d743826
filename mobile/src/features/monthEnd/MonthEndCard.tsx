import { closingRoutes, type OpenWork } from '@hakobicho/domain/contract/monthEnd/closing';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/queries';
import { Icon, IconTile } from '../../components/Icon';
import { RecordCard } from '../../components/RecordCard';
import { formatMonth } from '../../i18n/format';
import { t } from '../../i18n/messages/monthEnd';

const countClosedPeriods = (openWork: OpenWork[]): number =>
  openWork.filter(({ isClosed }) => isClosed).length;

/** Renders nothing unless a closed period has work or drafts left. */
export function MonthEndCard(): ReactNode {
  const navigation = useNavigation();
  const overview = useApiQuery(closingRoutes.overview, { query: {} }).data;
  if (!overview) return null;
  const { month, clients, drivers, drafts } = overview;
  const tasks = [
    { key: 'clientCount', value: countClosedPeriods(clients) },
    { key: 'driverCount', value: countClosedPeriods(drivers) },
    { key: 'draftCount', value: drafts.length },
  ] as const;
  const taskLabels = tasks.filter(({ value }) => value > 0).map(({ key, value }) => t(key, { value }));
  if (taskLabels.length === 0) return null;
  return (
    <RecordCard
      leading={<IconTile name="checkmark-done-outline" />}
      title={t('cardTitle', { month: formatMonth(month) })}
      subtitle={taskLabels.join('・')}
      trailing={<Icon name="chevron-forward" size={18} />}
      onPress={() => navigation.navigate('MonthEnd', { month })}
    />
  );
}

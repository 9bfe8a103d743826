import { historyRoutes } from '@hakobicho/domain/contract/history';
import type { ReactNode } from 'react';
import { useApiList } from '../../api/queries';
import { ListScreen } from '../../components/ListScreen';
import { HistoryCard } from '../../features/history/HistoryCard';
import { t } from '../../i18n/messages/history';

export function HistoryScreen(): ReactNode {
  return (
    <ListScreen
      title={t('title')}
      query={useApiList(historyRoutes.list, {})}
      empty={{ icon: 'time-outline', title: t('emptyTitle'), hint: t('emptyHint') }}
      renderItem={(entry) => <HistoryCard entry={entry} />}
    />
  );
}

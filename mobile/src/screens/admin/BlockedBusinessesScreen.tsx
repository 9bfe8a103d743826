import { moderationRoutes } from '@hakobicho/domain/contract/jobs/moderation';
import type { ReactNode } from 'react';
import { mutateApi, useAction } from '../../api/mutations';
import { useApiList } from '../../api/queries';
import { Button } from '../../components/Button';
import { ListScreen } from '../../components/ListScreen';
import { RecordCard } from '../../components/RecordCard';
import { formatInstant } from '../../i18n/format';
import { t } from '../../i18n/messages/jobs';

export function BlockedBusinessesScreen(): ReactNode {
  const unblocking = useAction((id: string) => mutateApi(moderationRoutes.unblock, { params: { id } }));
  return (
    <ListScreen
      title={t('blocks')}
      query={useApiList(moderationRoutes.listBlocks, {})}
      empty={{ icon: 'ban-outline', title: t('blocksEmptyTitle'), hint: t('blocksEmptyHint') }}
      renderItem={({ id, blockedName, createdAt }) => (
        <RecordCard
          title={blockedName}
          subtitle={formatInstant(createdAt)}
          trailing={
            <Button
              label={t('unblock')}
              variant="tinted"
              isLoading={unblocking.isPending && unblocking.variables === id}
              onPress={() => unblocking.mutate(id)}
              className="px-5"
            />
          }
        />
      )}
    />
  );
}

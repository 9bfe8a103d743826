import { dutyRoutes } from '@hakobicho/domain/contract/safety/duties';
import { type ReactNode, useEffect } from 'react';
import { queryClient } from '../../api/queryClient';
import { useAccount, useMembership } from '../../store/session';
import { useSentItems } from '../queue/queue';
import { useHeldRecords } from './useLocalRecords';

function BusinessCacheUpdater({ businessId }: { businessId: string }): null {
  const userId = useAccount()?.id;
  const records = useHeldRecords();
  const hasSentItems = useSentItems(({ items }) => items.length > 0);

  // The connection can drop between a sync and its refetch, and a trip that was just sent must stay on the phone.
  useEffect(() => {
    if (hasSentItems)
      queryClient.setQueriesData({ queryKey: [userId, businessId, dutyRoutes.recent.path] }, records);
  }, [hasSentItems, records, userId, businessId]);

  return null;
}

/** Keeps the vehicles, the members and the recent records stored on the phone, whichever screen is open. */
export function OfflineCacheUpdater(): ReactNode {
  const membership = useMembership();
  return membership && <BusinessCacheUpdater businessId={membership.businessId} />;
}

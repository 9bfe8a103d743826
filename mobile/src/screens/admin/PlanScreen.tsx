import { billingRoutes } from '@hakobicho/domain/contract/billing/billing';
import { type ReactNode, useEffect } from 'react';
import { useApiQuery } from '../../api/queries';
import { queryClient } from '../../api/queryClient';
import { QueryScreen } from '../../components/QueryView';
import { PlanOverview } from '../../features/billing/PlanOverview';
import { t } from '../../i18n/messages/subscription';
import { useMembership } from '../../store/session';
import type { ScreenProps } from '../../types/navigation';

/** A change made on the store's own page reaches the API as a notice, a few seconds later. */
const POLL_INTERVAL_MS = 5000;

export function PlanScreen({ route }: ScreenProps<'Plan'>): ReactNode {
  const membership = useMembership();
  const query = useApiQuery(billingRoutes.getPlan, {}, { refetchInterval: POLL_INTERVAL_MS });
  const isSessionPlanStale = query.data !== undefined && query.data.plan !== membership?.plan;

  useEffect(() => {
    if (isSessionPlanStale) void queryClient.invalidateQueries();
  }, [isSessionPlanStale]);

  if (!membership) return null;
  return (
    <QueryScreen title={t('title')} query={query}>
      {(status) => (
        <PlanOverview businessId={membership.businessId} status={status} initialPlan={route.params?.plan} />
      )}
    </QueryScreen>
  );
}

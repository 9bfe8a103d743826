import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queryClient } from '../../api/queryClient';
import type { StorePurchase } from '../../services/billing';
import { useIsOnline } from '../../services/connectivity';
import { getDeviceServices } from '../../services/device';
import { useMembership } from '../../store/session';
import { submitPurchase, syncStorePlan } from './purchases';

/** Silently delivers a purchase that was interrupted, approved later or made outside the app. */
export function PurchaseSync(): null {
  const membership = useMembership();
  const isOnline = useIsOnline();
  const ownedBusinessId = membership?.role === 'admin' ? membership.businessId : undefined;
  const { mutate: syncPlan } = useMutation({
    mutationFn: ({ businessId, purchase }: { businessId: string; purchase?: StorePurchase }) =>
      purchase ? submitPurchase(businessId, purchase) : syncStorePlan(businessId),
    onSuccess(status) {
      if (status && status.plan !== membership?.plan) void queryClient.invalidateQueries();
    },
  });

  useEffect(() => {
    if (!ownedBusinessId || !isOnline) return;
    const unsubscribe = getDeviceServices().billing.onPurchase((purchase) =>
      syncPlan({ businessId: ownedBusinessId, purchase }),
    );
    syncPlan({ businessId: ownedBusinessId });
    return unsubscribe;
  }, [ownedBusinessId, isOnline, syncPlan]);

  return null;
}

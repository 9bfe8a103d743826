import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { StorePurchase } from '../../services/billing';
import { getDeviceServices } from '../../services/device';
import { useMembership } from '../../store/session';
import { syncStorePlan } from './purchases';

/** Silently delivers a purchase that was interrupted, approved later or made outside the app. */
export function PurchaseSync(): null {
  const membership = useMembership();
  const businessId = membership?.role === 'admin' ? membership.businessId : undefined;
  const { mutate: syncPlan } = useMutation({
    mutationFn: (input: { businessId: string; purchase?: StorePurchase }) =>
      syncStorePlan(input.businessId, input.purchase),
    // Waits for a connection. Nothing is lost if the app closes first, because the store keeps the purchase.
    networkMode: 'online',
  });

  useEffect(() => {
    if (!businessId) return;
    const unsubscribe = getDeviceServices().billing.onPurchase((purchase) =>
      syncPlan({ businessId, purchase }),
    );
    syncPlan({ businessId });
    return unsubscribe;
  }, [businessId, syncPlan]);

  return null;
}

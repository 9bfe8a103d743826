import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queryClient } from '../../api/queryClient';
import type { StorePurchase } from '../../services/billing';
import { useIsOnline } from '../../services/connectivity';
import { getDeviceServices } from '../../services/device';
import { selectMembership, useMembership, useSession } from '../../store/session';
import { submitPurchase } from './purchases';

/** The store account's purchase, if its plan differs from the plan of the selected business. */
async function findUnappliedPurchase(): Promise<StorePurchase | null> {
  const purchase = await getDeviceServices().billing.getPlan();
  return purchase?.plan === selectMembership(useSession.getState())?.plan ? null : purchase;
}

async function applyPurchase(input: { businessId: string; purchase?: StorePurchase }): Promise<void> {
  const purchase = input.purchase ?? (await findUnappliedPurchase());
  if (!purchase) return;
  await submitPurchase(input.businessId, purchase);
  await queryClient.invalidateQueries();
}

/** Silently delivers a purchase that was interrupted, approved later or made outside the app. */
export function PurchaseSync(): null {
  const membership = useMembership();
  const isOnline = useIsOnline();
  const businessId = membership?.role === 'admin' ? membership.businessId : undefined;
  const { mutate: syncPurchase } = useMutation({ mutationFn: applyPurchase });

  useEffect(() => {
    if (!businessId || !isOnline) return;
    const unsubscribe = getDeviceServices().billing.onPurchase((purchase) =>
      syncPurchase({ businessId, purchase }),
    );
    syncPurchase({ businessId });
    return unsubscribe;
  }, [businessId, isOnline, syncPurchase]);

  return null;
}

import { TRIAL_DAYS } from '@hakobicho/domain/billing/products';
import type { PlanStatus } from '@hakobicho/domain/contract/billing/billing';
import { comparePlans, type Plan } from '@hakobicho/domain/plans';
import type { ReactNode } from 'react';
import { useAction } from '../../api/mutations';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { t as tPlans } from '../../i18n/messages/plans';
import { t } from '../../i18n/messages/subscription';
import type { PlanOffer } from '../../services/billing';
import { useIsOnline } from '../../services/connectivity';
import { buyPlan } from './purchases';

function getPurchaseKind(currentPlan: Plan, newPlan: Plan): 'subscribe' | 'upgrade' | 'downgrade' {
  if (currentPlan === 'free') return 'subscribe';
  return comparePlans(newPlan, currentPlan) > 0 ? 'upgrade' : 'downgrade';
}

interface Props {
  businessId: string;
  status: PlanStatus;
  offer: PlanOffer;
}

export function PurchaseFooter({ businessId, status, offer }: Props): ReactNode {
  const isOnline = useIsOnline();
  const isTrial = status.isTrialAvailable && offer.hasTrial;
  const purchase = useAction(() => buyPlan(businessId, offer.plan, isTrial));
  const kind = isTrial ? 'startTrial' : getPurchaseKind(status.plan, offer.plan);
  const values = { plan: tPlans(`plan.${offer.plan}`), price: offer.displayPrice, dayCount: TRIAL_DAYS };
  return (
    <>
      {kind === 'downgrade' && <Text className="text-xs text-muted">{t('fewerSeats')}</Text>}
      <Text variant="strong" className="text-center">
        {t(isTrial ? 'trialPriceSummary' : 'priceSummary', values)}
      </Text>
      <Button
        label={t(kind, values)}
        isLoading={purchase.isPending}
        disabled={!isOnline}
        onPress={purchase.mutate}
      />
    </>
  );
}

import type { PlanStatus } from '@hakobicho/domain/contract/billing/billing';
import { PLANS } from '@hakobicho/domain/plans';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { Box } from '../../components/Box';
import { Section } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { tCommon } from '../../i18n/messages/common';
import { t } from '../../i18n/messages/subscription';
import { getDeviceServices } from '../../services/device';
import { PermissionBanner } from '../notifications/PermissionBanner';
import { CurrentPlanCard } from './CurrentPlanCard';
import { PlanCard } from './PlanCard';
import { PurchaseFooter } from './PurchaseFooter';
import { PurchaseTerms } from './PurchaseTerms';
import { SubscriptionActions } from './SubscriptionActions';

interface Props {
  businessId: string;
  status: PlanStatus;
  initialPlan: string | undefined;
}

export function PlanOverview({ businessId, status, initialPlan }: Props): ReactNode {
  const { billing } = getDeviceServices();
  const { plan: currentPlan, subscription } = status;
  const [selectedPlan, setSelectedPlan] = useState(
    initialPlan ?? (currentPlan === 'free' ? 'personal' : undefined),
  );
  const offersQuery = useQuery({ queryKey: ['planOffers'], queryFn: () => billing.getOffers() });
  const offers = offersQuery.data ?? [];

  const isStoreEnabled = status.enabledStores.includes(billing.store);
  // A second subscription in this device's store would be billed on top of the first.
  const otherStore = subscription?.store === billing.store ? undefined : subscription?.store;
  const canPurchase = isStoreEnabled && !otherStore;
  const purchasableOffers = offers.filter(
    ({ plan }) => canPurchase && plan !== currentPlan && plan !== subscription?.renewalPlan,
  );
  const selectedOffer = purchasableOffers.find(({ plan }) => plan === selectedPlan);
  const isTrialOffered = status.isTrialAvailable && purchasableOffers.some(({ hasTrial }) => hasTrial);

  return (
    <Screen
      title={t('title')}
      isRefreshable
      footer={
        selectedOffer && <PurchaseFooter businessId={businessId} status={status} offer={selectedOffer} />
      }
    >
      <PermissionBanner />
      <CurrentPlanCard status={status} isTrialOffered={isTrialOffered}>
        {otherStore && <Notice tone="info" message={t('otherStore', { store: t(`store.${otherStore}`) })} />}
        {subscription && currentPlan !== 'free' && !otherStore && (
          <SubscriptionActions businessId={businessId} plan={currentPlan} subscription={subscription} />
        )}
      </CurrentPlanCard>
      <Section title={t('comparePlans')}>
        {!isStoreEnabled && <Notice tone="info" message={t('purchasesDisabled')} />}
        {!offersQuery.isPending && offers.length === 0 && (
          <Notice
            tone="danger"
            message={t('pricesUnavailable')}
            action={{ label: tCommon('retry'), onPress: offersQuery.refetch }}
          />
        )}
        <Box role="radiogroup" aria-label={t('title')} className="gap-3">
          {PLANS.map((plan) => (
            <PlanCard
              key={plan}
              plan={plan}
              displayPrice={
                plan === 'free' ? t('freePrice') : offers.find((offer) => offer.plan === plan)?.displayPrice
              }
              isCurrent={plan === currentPlan}
              isSelected={plan === selectedPlan}
              onSelect={
                purchasableOffers.some((offer) => offer.plan === plan)
                  ? () => setSelectedPlan(plan)
                  : undefined
              }
            />
          ))}
        </Box>
      </Section>
      <PurchaseTerms businessId={businessId} />
    </Screen>
  );
}

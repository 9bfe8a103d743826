import { TRIAL_DAYS } from '@hakobicho/domain/billing/products';
import type { PlanStatus, Subscription } from '@hakobicho/domain/contract/billing/billing';
import { DAY_MS, getJstDay, type Instant } from '@hakobicho/domain/dates';
import type { Plan } from '@hakobicho/domain/plans';
import type { PropsWithChildren, ReactNode } from 'react';
import { Badge } from '../../components/Badge';
import { Box, Row } from '../../components/Box';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { formatDay, formatInstant } from '../../i18n/format';
import { t as tPlans } from '../../i18n/messages/plans';
import { t } from '../../i18n/messages/subscription';

function describeRenewal(plan: Plan, { renewalPlan, expiresAt, isTrial }: Subscription): string {
  const day = formatDay(getJstDay(expiresAt));
  if (renewalPlan === null) return t('endsOn', { time: formatInstant(expiresAt) });
  if (renewalPlan !== plan) return t('changesOn', { day, plan: tPlans(`plan.${renewalPlan}`) });
  return t(isTrial ? 'billingStartsOn' : 'renewsOn', { day });
}

function describeFreePlan(trialEndsAt: Instant | null, isTrialOffered: boolean): string {
  if (isTrialOffered) return t('trialAvailable', { dayCount: TRIAL_DAYS });
  const hasTrialEnded = trialEndsAt !== null && Date.parse(trialEndsAt) <= Date.now();
  return hasTrialEnded ? t('trialEnded', { day: formatDay(getJstDay(trialEndsAt)) }) : t('freeForever');
}

function countTrialDaysLeft(expiresAt: Instant): number {
  // Clamped because the device's clock can differ from the store's.
  return Math.min(TRIAL_DAYS, Math.max(1, Math.ceil((Date.parse(expiresAt) - Date.now()) / DAY_MS)));
}

function SubscriptionStatus({ plan, subscription }: { plan: Plan; subscription: Subscription }): ReactNode {
  const { expiresAt, isTrial, isInGracePeriod } = subscription;
  if (isInGracePeriod) {
    return <Notice tone="danger" message={t('paymentFailed', { day: formatDay(getJstDay(expiresAt)) })} />;
  }
  const dayCount = countTrialDaysLeft(expiresAt);
  return (
    <Box className="gap-2">
      {isTrial && (
        <>
          <Text variant="strong">{t('trialDaysLeft', { dayCount })}</Text>
          <ProgressBar label={t('trialDaysLeft', { dayCount })} fraction={dayCount / TRIAL_DAYS} />
        </>
      )}
      <Text variant="caption">{describeRenewal(plan, subscription)}</Text>
    </Box>
  );
}

export function CurrentPlanCard({
  status,
  isTrialOffered,
  children,
}: PropsWithChildren<{ status: PlanStatus; isTrialOffered: boolean }>): ReactNode {
  const { plan, subscription, trialEndsAt } = status;
  return (
    <Card>
      <Row>
        <IconTile name={plan === 'free' ? 'leaf-outline' : 'diamond-outline'} size={48} />
        <Box className="flex-1">
          <Text variant="caption">{t('currentPlan')}</Text>
          <Text variant="title" role="heading">
            {tPlans(`plan.${plan}`)}
          </Text>
        </Box>
        {subscription?.renewalPlan === null && <Badge tone="caution" label={t('cancelled')} />}
        {subscription?.isTrial && subscription.renewalPlan !== null && (
          <Badge tone="info" label={t('inTrial')} />
        )}
      </Row>
      {plan === 'free' && <Text variant="caption">{describeFreePlan(trialEndsAt, isTrialOffered)}</Text>}
      {subscription && <SubscriptionStatus plan={plan} subscription={subscription} />}
      {children}
    </Card>
  );
}

import type { Subscription } from '@hakobicho/domain/contract/billing/billing';
import type { PaidPlan } from '@hakobicho/domain/plans';
import type { ReactNode } from 'react';
import { useAction } from '../../api/mutations';
import { Box } from '../../components/Box';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { t } from '../../i18n/messages/subscription';
import { setAutoRenewal } from './purchases';

interface Props {
  businessId: string;
  plan: PaidPlan;
  subscription: Subscription;
}

export function SubscriptionActions({ businessId, plan, subscription }: Props): ReactNode {
  const cancel = useAction(() => setAutoRenewal(businessId, plan, false));
  const resume = useAction(() => setAutoRenewal(businessId, plan, true));
  const resumeProps = { variant: 'tinted', isLoading: resume.isPending, onPress: resume.mutate } as const;
  if (subscription.renewalPlan === null) return <Button label={t('resume')} {...resumeProps} />;
  return (
    <Box className="border-t border-line pt-2">
      {subscription.isInGracePeriod && <Button label={t('openStore')} {...resumeProps} />}
      <Button label={t('cancel')} variant="dangerText" isLoading={cancel.isPending} onPress={cancel.mutate} />
      <Text className="text-center text-xs text-muted">{t('cancelHint')}</Text>
    </Box>
  );
}

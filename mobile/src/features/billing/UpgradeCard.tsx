import { type Feature, getUpgradePlan, PLAN_TABLE } from '@hakobicho/domain/plans';
import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { Box } from '../../components/Box';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { type IconName, IconTile } from '../../components/Icon';
import { Text } from '../../components/Text';
import { t } from '../../i18n/messages/plans';
import { useMembership } from '../../store/session';
import { closeUpgradePrompt } from '../../store/upgradePrompt';

const FEATURE_ICONS: Record<Feature, IconName> = {
  assistant_writes: 'sparkles-outline',
  receipt_recognition: 'scan-outline',
  tax_filing: 'calculator-outline',
  import: 'cloud-upload-outline',
  drivers: 'people-outline',
};

/** Explains a `feature` that the plan lacks, and leads to the Plan screen. `children` are further actions. */
export function UpgradeCard({ feature, children }: PropsWithChildren<{ feature: Feature }>): ReactNode {
  const navigation = useNavigation();
  const membership = useMembership();
  const currentPlan = membership?.plan ?? 'free';
  const upgradePlan = getUpgradePlan(currentPlan, feature);
  const seatCount = PLAN_TABLE[currentPlan].driverSeats;
  const isOutOfSeats = feature === 'drivers' && seatCount > 0;
  const upgrade = { plan: t(`plan.${upgradePlan}`), seatCount: PLAN_TABLE[upgradePlan].driverSeats };

  function openPlans(): void {
    closeUpgradePrompt();
    navigation.navigate('Plan', { plan: upgradePlan });
  }

  return (
    <Card className="items-center rounded-3xl p-5">
      <IconTile name={FEATURE_ICONS[feature]} size={64} />
      <Box>
        <Text role="heading" className="text-center text-xs font-bold text-muted">
          {t('upgradeTitle')}
        </Text>
        <Text variant="heading" className="text-center">
          {isOutOfSeats ? t('seatsFull') : t(`feature.${feature}`)}
        </Text>
      </Box>
      <Text variant="caption" className="text-center">
        {isOutOfSeats ? t('seatsFullHint', { seatCount }) : t(`benefit.${feature}`)}
      </Text>
      <Text variant="label" className="text-center text-accent">
        {t(isOutOfSeats ? 'moreSeats' : 'availableFrom', upgrade)}
      </Text>
      {membership?.role === 'admin' && (
        <Button label={t('seePlans')} onPress={openPlans} className="self-stretch" />
      )}
      {children}
    </Card>
  );
}

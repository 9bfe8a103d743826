import { type Feature, getLowestPlanWith } from '@hakobicho/domain/plans';
import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { type IconName, IconTile } from '../../components/Icon';
import { Text } from '../../components/Text';
import { t } from '../../i18n/messages/plans';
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

  function openPlans(): void {
    closeUpgradePrompt();
    navigation.navigate('Plan', { feature });
  }

  return (
    <Card className="items-center rounded-3xl p-5">
      <IconTile name={FEATURE_ICONS[feature]} size={64} />
      <Text variant="heading" role="heading" className="text-center">
        {t(`feature.${feature}`)}
      </Text>
      <Text variant="caption" className="text-center">
        {t(`benefit.${feature}`)}
      </Text>
      <Text variant="label" className="text-center text-accent">
        {t('availableFrom', { plan: t(`plan.${getLowestPlanWith(feature)}`) })}
      </Text>
      <Button label={t('seePlans')} onPress={openPlans} className="self-stretch" />
      {children}
    </Card>
  );
}

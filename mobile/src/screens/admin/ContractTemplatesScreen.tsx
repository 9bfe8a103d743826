import { CONTRACT_TEMPLATES } from '@hakobicho/domain/contracts/terms';
import type { ReactNode } from 'react';
import { Icon, IconTile } from '../../components/Icon';
import { RecordCard } from '../../components/RecordCard';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { t } from '../../i18n/messages/contracts';
import type { ScreenProps } from '../../types/navigation';

const ICONS = {
  services: 'people-outline',
  transport: 'cube-outline',
  vehicle_lease: 'car-outline',
  none: 'create-outline',
} as const;

export function ContractTemplatesScreen({ navigation }: ScreenProps<'ContractTemplates'>): ReactNode {
  return (
    <Screen title={t('chooseTemplate')}>
      {[...CONTRACT_TEMPLATES, 'none' as const].map((template) => (
        <RecordCard
          key={template}
          leading={<IconTile name={ICONS[template]} />}
          title={t(`template.${template}`)}
          subtitle={t(`templateHint.${template}`)}
          trailing={<Icon name="chevron-forward" size={18} />}
          onPress={() => navigation.replace('ContractForm', { template })}
        />
      ))}
      <Text variant="caption">{t('templateNote')}</Text>
    </Screen>
  );
}

import {
  getImportFields,
  IMPORT_KINDS,
  type ImportKind,
  isMoneyKind,
} from '@hakobicho/domain/imports/fields';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { MenuGroup, type MenuRow } from '../../components/MenuGroup';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { UpgradeCard } from '../../features/billing/UpgradeCard';
import { useFeatureGate } from '../../features/billing/useFeatureGate';
import { KIND_ICONS } from '../../features/imports/kinds';
import { t } from '../../i18n/messages/imports';

const HINT_FIELD_COUNT = 3;

export function ImportsScreen(): ReactNode {
  const navigation = useNavigation();
  const { isAvailable } = useFeatureGate('import');
  const toMenuRow = (kind: ImportKind): MenuRow => ({
    icon: KIND_ICONS[kind],
    label: t(`kind.${kind}`),
    hint: getImportFields(kind)
      .slice(0, HINT_FIELD_COUNT)
      .map((field) => t(`field.${field}`))
      .join('・'),
    onPress: () => navigation.navigate('Import', { kind }),
  });
  return (
    <Screen title={t('title')}>
      {isAvailable ? (
        <>
          <Text variant="caption" className="px-1">
            {t('intro')}
          </Text>
          <MenuGroup
            title={t('lists')}
            rows={IMPORT_KINDS.filter((kind) => !isMoneyKind(kind)).map(toMenuRow)}
          />
          <MenuGroup title={t('money')} rows={IMPORT_KINDS.filter(isMoneyKind).map(toMenuRow)} />
        </>
      ) : (
        <UpgradeCard feature="import" />
      )}
    </Screen>
  );
}

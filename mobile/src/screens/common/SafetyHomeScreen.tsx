import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Row } from '../../components/Box';
import { PressableCard } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { MenuGroup } from '../../components/MenuGroup';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { ComplianceMenu } from '../../features/compliance/ComplianceMenu';
import { RECORD_TYPES } from '../../features/safety/recordTypes';
import { TodayCard } from '../../features/safety/TodayCard';
import { tCommon } from '../../i18n/messages/common';
import { t } from '../../i18n/messages/safety';
import { useMembership } from '../../store/session';

const RECORD_LINKS = [
  { key: 'records', icon: 'list-outline', screen: 'SafetyRecords' },
  { key: 'calendar', icon: 'calendar-outline', screen: 'SafetyCalendar' },
  { key: 'export', icon: 'document-text-outline', screen: 'AuditExport' },
] as const;

function NewRecordButtons(): ReactNode {
  const navigation = useNavigation();
  return (
    <>
      <Text variant="label" role="heading" className="-mb-1 mt-2 px-1">
        {t('addRecord')}
      </Text>
      <Row className="items-stretch gap-2">
        {(['inspection', 'roll_call', 'trip'] as const).map((type) => (
          <PressableCard
            key={type}
            onPress={() => navigation.navigate(RECORD_TYPES[type].formScreen)}
            className="flex-1 items-center gap-2 px-1 py-3"
          >
            <IconTile name={RECORD_TYPES[type].icon} />
            <Text className="text-center text-sm font-bold">{t(`type.${type}`)}</Text>
          </PressableCard>
        ))}
      </Row>
    </>
  );
}

/** The operator's 運行 tab, which a driver opens as a screen. */
export function SafetyHomeScreen(): ReactNode {
  const navigation = useNavigation();
  const membership = useMembership();
  const isAdmin = membership?.role === 'admin';
  const rows = RECORD_LINKS.map(({ key, icon, screen }) => ({
    icon,
    label: t(key),
    hint: t(`${key}Hint`),
    onPress: () => navigation.navigate(screen),
  }));
  return (
    <Screen title={isAdmin ? tCommon('tabOperations') : t('title')} isRefreshable>
      <TodayCard />
      {membership?.status === 'active' && <NewRecordButtons />}
      <MenuGroup title={t('review')} rows={rows} />
      {isAdmin && <ComplianceMenu />}
    </Screen>
  );
}

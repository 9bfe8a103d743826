import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { MenuGroup, type MenuRow } from '../../components/MenuGroup';
import { t } from '../../i18n/messages/compliance';
import { useIsManagerVacant } from './AppointmentNotice';

const LINKS = [
  { key: 'managers', icon: 'ribbon-outline', screen: 'SafetyManagers' },
  { key: 'registers', icon: 'id-card-outline', screen: 'DriverRegisters' },
  { key: 'accidents', icon: 'warning-outline', screen: 'Accidents' },
  { key: 'vehicles', icon: 'car-outline', screen: 'Vehicles' },
] as const;

export function ComplianceMenu(): ReactNode {
  const navigation = useNavigation();
  const isManagerVacant = useIsManagerVacant();
  const rows = LINKS.map(({ key, icon, screen }): MenuRow => {
    const row = { icon, label: t(key), hint: t(`${key}Hint`), onPress: () => navigation.navigate(screen) };
    return key === 'managers' && isManagerVacant ? { ...row, tone: 'caution', hint: t('vacant') } : row;
  });
  return <MenuGroup title={t('title')} rows={rows} />;
}

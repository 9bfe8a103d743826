import { dashboardRoutes } from '@hakobicho/domain/contract/dashboard';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/queries';
import { MenuGroup, type MenuRow } from '../../components/MenuGroup';
import { t } from '../../i18n/messages/firstSteps';

const STEPS = [
  { key: 'issuer', icon: 'id-card-outline', screen: 'Issuer' },
  { key: 'vehicle', icon: 'car-outline', screen: 'VehicleForm' },
  { key: 'client', icon: 'business-outline', screen: 'ClientForm' },
  { key: 'rollCall', icon: 'shield-checkmark-outline', screen: 'RollCallForm' },
] as const;

export function FirstStepsCard({ isHiddenWhenDone }: { isHiddenWhenDone?: boolean }): ReactNode {
  const navigation = useNavigation();
  const progress = useApiQuery(dashboardRoutes.firstSteps, {}, { isPersisted: true }).data;
  const doneCount = STEPS.filter(({ key }) => progress?.[key]).length;
  if (isHiddenWhenDone && (!progress || doneCount === STEPS.length)) return null;

  const rows = STEPS.map(({ key, icon, screen }): MenuRow => {
    const row = { icon, label: t(key), hint: t(`${key}.hint`), onPress: () => navigation.navigate(screen) };
    return progress?.[key] ? { ...row, icon: 'checkmark-circle', tone: 'success', hint: t('done') } : row;
  });
  return <MenuGroup title={t('title', { doneCount, stepCount: STEPS.length })} rows={rows} />;
}

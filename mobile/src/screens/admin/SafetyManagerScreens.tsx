import { type SafetyManager, safetyManagerRoutes } from '@hakobicho/domain/contract/safety/safetyManagers';
import { getToday } from '@hakobicho/domain/dates';
import { getRefresherDueDay, isQualified } from '@hakobicho/domain/safety/safetyManager';
import type { ReactNode } from 'react';
import { useApiList } from '../../api/queries';
import { Badge, type BadgeProps } from '../../components/Badge';
import { RecordLoader } from '../../components/form/RecordLoader';
import { ListScreen } from '../../components/ListScreen';
import { RecordCard } from '../../components/RecordCard';
import { AppointmentNotice } from '../../features/compliance/AppointmentNotice';
import { ExportButton } from '../../features/compliance/ExportButton';
import { SafetyManagerForm } from '../../features/compliance/SafetyManagerForm';
import { formatDay } from '../../i18n/format';
import { t } from '../../i18n/messages/compliance';
import type { ScreenProps } from '../../types/navigation';

function getStatusBadge(manager: SafetyManager): BadgeProps {
  const dueDay = getRefresherDueDay(manager);
  if (manager.dismissedOn) return { tone: 'muted', label: t('dismissed') };
  if (!isQualified(manager) || (dueDay && dueDay < getToday()))
    return { tone: 'danger', label: t('courseNeeded') };
  return manager.filedOn
    ? { tone: 'success', label: t('serving') }
    : { tone: 'caution', label: t('notFiled') };
}

function ManagerCard({ manager, onPress }: { manager: SafetyManager; onPress: () => void }): ReactNode {
  const dueDay = getRefresherDueDay(manager);
  return (
    <RecordCard
      title={manager.name}
      subtitle={[t('appointed', { day: formatDay(manager.appointedOn) }), manager.officeName]
        .filter(Boolean)
        .join('・')}
      trailing={<Badge {...getStatusBadge(manager)} />}
      footer={dueDay ? { label: t('refresherDue'), value: formatDay(dueDay) } : undefined}
      onPress={onPress}
    />
  );
}

export function SafetyManagersScreen({ navigation }: ScreenProps<'SafetyManagers'>): ReactNode {
  const query = useApiList(safetyManagerRoutes.list, {});
  return (
    <ListScreen
      title={t('managers')}
      query={query}
      add={{ label: t('addManager'), onPress: () => navigation.navigate('SafetyManagerForm') }}
      empty={{ icon: 'ribbon-outline', title: t('vacant'), hint: t('managersEmptyHint') }}
      footer={Boolean(query.data?.length) && <ExportButton type="safety_manager" />}
      renderItem={(manager) => (
        <ManagerCard
          manager={manager}
          onPress={() => navigation.navigate('SafetyManagerForm', { id: manager.id })}
        />
      )}
    >
      <AppointmentNotice />
    </ListScreen>
  );
}

export function SafetyManagerFormScreen({ route }: ScreenProps<'SafetyManagerForm'>): ReactNode {
  return (
    <RecordLoader title={t('managers')} route={safetyManagerRoutes.get} id={route.params?.id}>
      {(manager) => <SafetyManagerForm manager={manager} />}
    </RecordLoader>
  );
}

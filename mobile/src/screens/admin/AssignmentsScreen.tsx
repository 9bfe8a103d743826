import { type Assignment, assignmentRoutes } from '@hakobicho/domain/contract/monthEnd/assignments';
import { getToday } from '@hakobicho/domain/dates';
import { formatYen } from '@hakobicho/domain/money';
import { findRate } from '@hakobicho/domain/monthEnd/rates';
import type { ReactNode } from 'react';
import { Badge } from '../../components/Badge';
import { RecordCard } from '../../components/RecordCard';
import { ArchivableList } from '../../features/business/ArchivableList';
import { useClients } from '../../features/clients/options';
import { t } from '../../i18n/messages/workRecords';
import type { ScreenProps } from '../../types/navigation';

function formatCurrentRates({ rates }: Assignment): string {
  const { billRate = 0, payRate = 0 } = findRate(rates, getToday()) ?? {};
  return `${formatYen(billRate)} / ${formatYen(payRate)}`;
}

export function AssignmentsScreen({ navigation }: ScreenProps<'Assignments'>): ReactNode {
  const clients = useClients().data ?? [];
  return (
    <ArchivableList
      route={assignmentRoutes.list}
      title={t('assignments')}
      searchPlaceholder={t('assignmentSearch')}
      add={{ label: t('addAssignment'), onPress: () => navigation.navigate('AssignmentForm') }}
      empty={{ icon: 'pricetags-outline', title: t('noAssignmentsTitle'), hint: t('noAssignmentsHint') }}
      renderItem={(assignment) => (
        <RecordCard
          title={assignment.name}
          subtitle={clients.find(({ id }) => id === assignment.clientId)?.name}
          trailing={<Badge tone="accent" label={t(`unit.${assignment.unit}`)} />}
          footer={{ label: t('currentRates'), value: formatCurrentRates(assignment) }}
          onPress={() => navigation.navigate('AssignmentForm', { id: assignment.id })}
        />
      )}
    />
  );
}

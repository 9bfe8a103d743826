import { type Accident, accidentRoutes } from '@hakobicho/domain/contract/safety/accidents';
import { getReportDeadlines } from '@hakobicho/domain/safety/accidentReports';
import type { ReactNode } from 'react';
import { useApiList } from '../../api/queries';
import { Badge, type BadgeProps } from '../../components/Badge';
import { RecordLoader } from '../../components/form/RecordLoader';
import { ListScreen } from '../../components/ListScreen';
import { RecordCard } from '../../components/RecordCard';
import { AccidentForm } from '../../features/compliance/AccidentForm';
import { ExportButton } from '../../features/compliance/ExportButton';
import { formatInstant } from '../../i18n/format';
import { t } from '../../i18n/messages/accidents';
import { t as tCompliance } from '../../i18n/messages/compliance';
import type { ScreenProps } from '../../types/navigation';

function getStatusBadge(accident: Accident): BadgeProps {
  const { flashDueAt, reportDueOn } = getReportDeadlines(accident);
  if (flashDueAt && !accident.flashReportedAt) return { tone: 'danger', label: t('flashNeeded') };
  if (reportDueOn && !accident.reportedOn) return { tone: 'danger', label: t('reportNeeded') };
  if (!accident.cause || !accident.prevention) return { tone: 'caution', label: tCompliance('unfinished') };
  return { tone: 'success', label: tCompliance('finished') };
}

export function AccidentsScreen({ navigation }: ScreenProps<'Accidents'>): ReactNode {
  const query = useApiList(accidentRoutes.list, {});
  return (
    <ListScreen
      title={tCompliance('accidents')}
      query={query}
      add={{ label: t('add'), onPress: () => navigation.navigate('AccidentForm') }}
      empty={{
        icon: 'shield-checkmark-outline',
        tone: 'success',
        title: t('emptyTitle'),
        hint: t('emptyHint'),
      }}
      footer={Boolean(query.data?.length) && <ExportButton type="accident" />}
      renderItem={(accident) => (
        <RecordCard
          title={formatInstant(accident.occurredAt)}
          subtitle={`${accident.driverName}・${accident.plate}\n${accident.summary}`}
          trailing={<Badge {...getStatusBadge(accident)} />}
          onPress={() => navigation.navigate('AccidentForm', { id: accident.id })}
        />
      )}
    />
  );
}

export function AccidentFormScreen({ route }: ScreenProps<'AccidentForm'>): ReactNode {
  return (
    <RecordLoader title={tCompliance('accidents')} route={accidentRoutes.get} id={route.params?.id}>
      {(accident) => <AccidentForm accident={accident} />}
    </RecordLoader>
  );
}

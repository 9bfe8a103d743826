import type { DutyRecordType } from '@hakobicho/domain/contract/safety/auditExports';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { QueryFallback } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { t } from '../../i18n/messages/safety';
import { t as tVehicles } from '../../i18n/messages/vehicles';
import { useMembership } from '../../store/session';
import { useVehicles } from '../vehicles/useVehicles';
import type { DutyRecords } from './recordTypes';
import { useDutyRecord, useRecentRecordsQuery } from './useLocalRecords';

function NoVehicleState(): ReactNode {
  const navigation = useNavigation();
  const isAdmin = useMembership()?.role === 'admin';
  return (
    <EmptyState
      icon="car-outline"
      title={tVehicles('emptyTitle')}
      hint={isAdmin ? tVehicles('emptyHint') : t('askForVehicle')}
      action={
        isAdmin ? { label: tVehicles('add'), onPress: () => navigation.navigate('VehicleForm') } : undefined
      }
    />
  );
}

interface Props<Type extends DutyRecordType> {
  type: Type;
  /** Undefined for a new record. */
  id: string | undefined;
  children: (record: DutyRecords[Type] | undefined) => ReactNode;
}

/** `RecordLoader` that works offline: it waits for the network only for data that the phone does not hold. */
export function DutyFormLoader<Type extends DutyRecordType>({ type, id, children }: Props<Type>): ReactNode {
  const vehicles = useVehicles();
  const recentRecords = useRecentRecordsQuery();
  const { record, query } = useDutyRecord(type, id);
  const [loaded, setLoaded] = useState<{ record: typeof record }>();
  if (loaded) return children(loaded.record);

  function renderFallback(): ReactNode {
    if (id !== undefined) return record ? null : <QueryFallback query={query} />;
    if (!vehicles.data) return <QueryFallback query={vehicles} />;
    if (vehicles.data.length === 0) return <NoVehicleState />;
    return recentRecords.isLoading ? <QueryFallback query={recentRecords} /> : null;
  }

  const fallback = renderFallback();
  if (!fallback) setLoaded({ record });
  return <Screen title={t(`type.${type}`)}>{fallback}</Screen>;
}

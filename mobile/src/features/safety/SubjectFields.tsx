import { sortBy } from '@hakobicho/domain/collections';
import type { DutyRecord } from '@hakobicho/domain/contract/safety/common';
import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { SelectField } from '../../components/form/SelectField';
import { t } from '../../i18n/messages/safety';
import { useAccount, useMembership } from '../../store/session';
import type { DutyFormParams } from '../../types/navigation';
import { useMemberOptions } from '../team/useMembers';
import { useVehicles } from '../vehicles/useVehicles';
import { useHeldRecords } from './useLocalRecords';

/** The driver and the vehicle that a new record starts with: the link's, or else the ones last used. */
export function useDefaultSubject(params: DutyFormParams): {
  driverUserId: string;
  vehicleId: string | undefined;
} {
  const ownUserId = useAccount()?.id ?? '';
  const { rollCalls, inspections, trips } = useHeldRecords();
  const vehicleIds = (useVehicles().data ?? []).map(({ id }) => id);
  const driverUserId = params.driverUserId ?? ownUserId;
  const lastRecord = sortBy(
    [...rollCalls, ...inspections, ...trips],
    ({ date, enteredAt }) => date + enteredAt,
  ).findLast((record) => record.driverUserId === driverUserId && vehicleIds.includes(record.vehicleId));
  const onlyVehicleId = vehicleIds.length === 1 ? vehicleIds[0] : undefined;
  return { driverUserId, vehicleId: params.vehicleId ?? lastRecord?.vehicleId ?? onlyVehicleId };
}

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  /** Its driver and vehicle stay selectable after they are removed or archived. */
  record: DutyRecord | undefined;
  onVehicleSelect?: (vehicleId: string) => void;
}

export function SubjectFields<Values extends { vehicleId: string }, Output>({
  control,
  record,
  onVehicleSelect,
}: Props<Values, Output>): ReactNode {
  const ownUserId = useAccount()?.id;
  const isAdmin = useMembership()?.role === 'admin';
  const driverOptions = useMemberOptions(record?.driverUserId).filter(
    ({ value }) => isAdmin || value === ownUserId,
  );
  const vehicleOptions = (useVehicles().data ?? []).map(({ id, plate }) => ({ value: id, label: plate }));
  if (record?.plate && !vehicleOptions.some(({ value }) => value === record.vehicleId))
    vehicleOptions.push({ value: record.vehicleId, label: record.plate });
  return (
    <>
      <SelectField
        control={control}
        name={'driverUserId' as FieldPath<Values>}
        label={t('driver')}
        options={driverOptions}
      />
      <SelectField
        control={control}
        name={'vehicleId' as FieldPath<Values>}
        label={t('vehicle')}
        options={vehicleOptions}
        onSelect={onVehicleSelect}
        isRequired
      />
    </>
  );
}

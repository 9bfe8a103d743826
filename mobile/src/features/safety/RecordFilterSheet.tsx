import type { DutyRecord } from '@hakobicho/domain/contract/safety/common';
import type { Day } from '@hakobicho/domain/dates';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { CheckboxField } from '../../components/form/CheckboxField';
import { DateField } from '../../components/form/DateField';
import { FieldRow } from '../../components/form/Field';
import { FilterSheet } from '../../components/form/FilterSheet';
import { SelectField } from '../../components/form/SelectField';
import { tCommon } from '../../i18n/messages/common';
import { t } from '../../i18n/messages/safety';
import { useVehicles } from '../vehicles/useVehicles';
import { useDriverFilterOptions } from './useDriverFilterOptions';

export interface RecordFilter {
  from: Day | null;
  to: Day | null;
  driverUserId: string | null;
  vehicleId: string | null;
  /** Does not apply to trips, which neither pass nor fail. */
  isFailedOnly: boolean;
}

export const NO_FILTER: RecordFilter = {
  from: null,
  to: null,
  driverUserId: null,
  vehicleId: null,
  isFailedOnly: false,
};

/** The API's list filter, for records that exist only on the phone. */
export function matchesFilter(record: DutyRecord & { passed?: boolean }, filter: RecordFilter): boolean {
  return (
    (!filter.from || record.date >= filter.from) &&
    (!filter.to || record.date <= filter.to) &&
    (!filter.driverUserId || record.driverUserId === filter.driverUserId) &&
    (!filter.vehicleId || record.vehicleId === filter.vehicleId) &&
    !(filter.isFailedOnly && record.passed)
  );
}

interface Props {
  filter: RecordFilter;
  hasResultFilter: boolean;
  onApply: (filter: RecordFilter) => void;
  onClose: () => void;
}

export function RecordFilterSheet({ filter, hasResultFilter, onApply, onClose }: Props): ReactNode {
  const form = useForm({ defaultValues: filter });
  const { control } = form;
  const driverOptions = useDriverFilterOptions();
  const vehicleOptions = (useVehicles().data ?? []).map(({ id, plate }) => ({ value: id, label: plate }));
  return (
    <FilterSheet
      title={t('filter')}
      applyLabel={t('applyFilter')}
      form={form}
      onApply={onApply}
      onClose={onClose}
    >
      <FieldRow>
        <DateField control={control} name="from" label={t('from')} className="flex-1" />
        <DateField control={control} name="to" label={t('to')} className="flex-1" />
      </FieldRow>
      {driverOptions.length > 0 && (
        <SelectField control={control} name="driverUserId" label={t('driver')} options={driverOptions} />
      )}
      <SelectField
        control={control}
        name="vehicleId"
        label={t('vehicle')}
        options={[{ value: null, label: tCommon('all') }, ...vehicleOptions]}
      />
      {hasResultFilter && <CheckboxField control={control} name="isFailedOnly" label={t('failedOnly')} />}
    </FilterSheet>
  );
}

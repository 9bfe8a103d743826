import { boardFilters, type BoardFilters } from '@hakobicho/domain/contract/jobs/board';
import type { ReactNode } from 'react';
import type { Option } from '../../components/Chips';
import { DateField } from '../../components/form/DateField';
import { FieldRow } from '../../components/form/Field';
import { FilterSheet } from '../../components/form/FilterSheet';
import { SelectField } from '../../components/form/SelectField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { YenField } from '../../components/form/YenField';
import { tCommon } from '../../i18n/messages/common';
import { t } from '../../i18n/messages/jobs';
import { getPayUnitOptions, getPrefectureOptions, getVehicleTypeOptions } from './options';

const prependAllOption = (options: Option<string>[]): Option<string | null>[] => [
  { value: null, label: tCommon('all') },
  ...options,
];

interface Props {
  filters: BoardFilters;
  onApply: (filters: BoardFilters) => void;
  onClose: () => void;
}

export function JobFilterSheet({ filters, onApply, onClose }: Props): ReactNode {
  const form = useSchemaForm(boardFilters, filters);
  const { control } = form;
  const vehicleOptions = getVehicleTypeOptions().filter(({ value }) => value !== 'any');
  return (
    <FilterSheet
      title={t('filter')}
      applyLabel={t('applyFilter')}
      form={form}
      onApply={onApply}
      onClose={onClose}
    >
      <SelectField
        control={control}
        name="prefecture"
        label={t('prefecture')}
        options={prependAllOption(getPrefectureOptions())}
      />
      <FieldRow>
        <DateField control={control} name="from" label={t('from')} className="flex-1" />
        <DateField control={control} name="to" label={t('to')} className="flex-1" />
      </FieldRow>
      <FieldRow>
        <YenField control={control} name="minPay" label={t('minPay')} className="flex-1" />
        <SelectField
          control={control}
          name="payUnit"
          label={t('payUnit')}
          options={prependAllOption(getPayUnitOptions())}
          className="flex-1"
        />
      </FieldRow>
      <SelectField
        control={control}
        name="vehicleType"
        label={t('vehicleType')}
        options={prependAllOption(vehicleOptions)}
      />
    </FilterSheet>
  );
}

import { expenseRanges, type ExpenseRanges } from '@hakobicho/domain/contract/expenses';
import type { ReactNode } from 'react';
import { DateField } from '../../components/form/DateField';
import { FieldRow } from '../../components/form/Field';
import { FilterSheet } from '../../components/form/FilterSheet';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { YenField } from '../../components/form/YenField';
import { t } from '../../i18n/messages/expenses';

interface Props {
  ranges: Partial<ExpenseRanges>;
  onApply: (ranges: ExpenseRanges) => void;
  onClose: () => void;
}

export function ExpenseFilterSheet({ ranges, onApply, onClose }: Props): ReactNode {
  const form = useSchemaForm(expenseRanges, ranges);
  const { control } = form;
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
      <FieldRow>
        <YenField control={control} name="minAmount" label={t('minAmount')} className="flex-1" />
        <YenField control={control} name="maxAmount" label={t('maxAmount')} className="flex-1" />
      </FieldRow>
    </FilterSheet>
  );
}

import { expenseRanges, type ExpenseRanges } from '@hakobicho/domain/contract/expenses';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { DateField } from '../../components/form/DateField';
import { FieldRow } from '../../components/form/Field';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { YenField } from '../../components/form/YenField';
import { Sheet } from '../../components/Sheet';
import { t } from '../../i18n/messages/expenses';

interface Props {
  ranges: Partial<ExpenseRanges>;
  onApply: (ranges: ExpenseRanges) => void;
  onClose: () => void;
}

export function ExpenseFilterSheet({ ranges, onApply, onClose }: Props): ReactNode {
  const { control, handleSubmit } = useSchemaForm(expenseRanges, ranges);
  const applyFilter = handleSubmit((values) => {
    onApply(values);
    onClose();
  });
  return (
    <Sheet title={t('filter')} onClose={onClose}>
      <FieldRow>
        <DateField control={control} name="from" label={t('from')} className="flex-1" />
        <DateField control={control} name="to" label={t('to')} className="flex-1" />
      </FieldRow>
      <FieldRow>
        <YenField control={control} name="minAmount" label={t('minAmount')} className="flex-1" />
        <YenField control={control} name="maxAmount" label={t('maxAmount')} className="flex-1" />
      </FieldRow>
      <Button label={t('applyFilter')} onPress={applyFilter} />
    </Sheet>
  );
}

import type { expenseInput } from '@hakobicho/domain/contract/expenses';
import { useEffect } from 'react';
import { useFormState } from 'react-hook-form';
import type { SchemaForm } from '../../components/form/useSchemaForm';

const TAX_INPUT_FIELDS = ['amount', 'taxRate', 'reducedAmount', 'untaxedAmount'] as const;

/** Clears a pre-filled tax once a field that it depends on is edited, so that the API calculates it again. */
export function useStaleTaxReset({ control, setValue }: SchemaForm<typeof expenseInput>): void {
  const { defaultValues, dirtyFields } = useFormState({ control });
  const isPrefilled = typeof defaultValues?.tax === 'number' && !dirtyFields.tax;
  const isStale = isPrefilled && TAX_INPUT_FIELDS.some((field) => dirtyFields[field]);
  useEffect(() => {
    if (isStale) setValue('tax', null, { shouldDirty: true });
  }, [isStale, setValue]);
}

import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { SelectField } from '../../../components/form/SelectField';

export interface PrefillSource {
  id: string;
  label: string;
  fillFields: () => void;
}

/** For `setValue`: a prefilled value counts as an edit and clears the field's error. */
export const PREFILL_OPTIONS = { shouldDirty: true, shouldValidate: true };

/** Copies a stored record into other fields. The selection itself is not part of the contract. */
export function PrefillSelect({ label, sources }: { label: string; sources: PrefillSource[] }): ReactNode {
  const { control } = useForm<{ sourceId: string }>();
  if (sources.length === 0) return null;
  return (
    <SelectField
      control={control}
      name="sourceId"
      label={label}
      options={sources.map((source) => ({ value: source.id, label: source.label }))}
      onSelect={(sourceId) => sources.find(({ id }) => id === sourceId)?.fillFields()}
    />
  );
}

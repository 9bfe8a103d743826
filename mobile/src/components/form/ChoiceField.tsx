import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import type { Option } from '../Chips';
import { SegmentedControl } from '../SegmentedControl';
import { Field, type FieldProps } from './Field';

type Props<Values extends FieldValues, Output> = FieldProps<Values, Output> & { options: Option<unknown>[] };

/** For two to four options. Use `SelectField` for more. */
export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...layout
}: Props<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <Field {...layout} fieldRef={ref} problem={fieldState.error?.message}>
      <SegmentedControl label={layout.label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}

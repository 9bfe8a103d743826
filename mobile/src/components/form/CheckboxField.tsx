import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Checkbox } from '../Checkbox';
import { FieldError, type FieldProps } from './Field';
import { FocusTarget } from './FocusTarget';

export function CheckboxField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  className,
}: FieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <FocusTarget fieldRef={ref} className={className}>
      <Checkbox label={label} hint={hint} isChecked={value === true} onChange={onChange} />
      <FieldError problem={fieldState.error?.message} />
    </FocusTarget>
  );
}

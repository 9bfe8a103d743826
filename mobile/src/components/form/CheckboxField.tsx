import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Box } from '../Box';
import { Checkbox } from '../Checkbox';
import { FieldError, type FieldProps } from './Field';

export function CheckboxField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  className,
}: FieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Box className={className}>
      <Checkbox label={label} hint={hint} isChecked={field.value === true} onChange={field.onChange} />
      <FieldError problem={fieldState.error?.message} />
    </Box>
  );
}

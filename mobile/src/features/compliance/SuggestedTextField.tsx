import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Chips } from '../../components/Chips';
import type { FieldProps } from '../../components/form/Field';
import { TextField } from '../../components/form/TextField';

type Props<Values extends FieldValues, Output> = FieldProps<Values, Output> & { suggestions: string[] };

/** Free text, because the person or vehicle need not be in the app. Offers `suggestions` while it is empty. */
export function SuggestedTextField<Values extends FieldValues, Output>({
  suggestions,
  ...props
}: Props<Values, Output>): ReactNode {
  const { field } = useController({ control: props.control, name: props.name });
  const options = [...new Set(suggestions)].map((value) => ({ value, label: value }));
  return (
    <>
      <TextField {...props} />
      {!field.value && options.length > 0 && <Chips options={options} value="" onChange={field.onChange} />}
    </>
  );
}

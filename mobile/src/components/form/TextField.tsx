import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Platform } from 'react-native';
import { Input, type InputProps } from '../Input';
import { Field, type FieldProps } from './Field';

const KEYBOARDS = {
  text: {},
  email: { keyboardType: 'email-address', autoCapitalize: 'none', autoCorrect: false },
  phone: { keyboardType: 'phone-pad' },
  integer: { keyboardType: 'number-pad' },
  decimal: { keyboardType: 'decimal-pad' },
  // The iOS number pads have no minus key.
  signed: { keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric' },
} satisfies Record<string, InputProps>;

type Props<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  InputProps & { keyboard?: keyof typeof KEYBOARDS };

/** Holds the raw text. The form's schema parses numbers and times on submit. */
export function TextField<Values extends FieldValues, Output>(props: Props<Values, Output>): ReactNode {
  const { control, name, label, hint, isRequired, className, keyboard = 'text', ...inputProps } = props;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      label={label}
      hint={hint}
      isRequired={isRequired}
      className={className}
      problem={fieldState.error?.message}
    >
      <Input
        ref={ref}
        aria-label={label}
        value={String(value ?? '')}
        onChangeText={onChange}
        onBlur={onBlur}
        hasError={fieldState.invalid}
        // iOS scrolls a focused multiline input above the keyboard only if the input itself cannot scroll.
        scrollEnabled={false}
        {...KEYBOARDS[keyboard]}
        {...inputProps}
      />
    </Field>
  );
}

import type { ComponentProps, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { tCommon } from '../../i18n/messages/common';
import { TextField } from './TextField';

export function YenField<Values extends FieldValues, Output>(
  props: ComponentProps<typeof TextField<Values, Output>>,
): ReactNode {
  return <TextField keyboard="integer" unit={tCommon('yen')} {...props} />;
}

import type { ReactNode } from 'react';
import { tCommon } from '../../i18n/messages/common';
import { Card } from '../Card';
import { Input } from '../Input';
import { Field } from './Field';

export function EditReasonField({
  value,
  onChange,
}: {
  value: string;
  onChange: (reason: string) => void;
}): ReactNode {
  return (
    <Card>
      <Field label={tCommon('editReason')}>
        <Input aria-label={tCommon('editReason')} maxLength={200} value={value} onChangeText={onChange} />
      </Field>
    </Card>
  );
}

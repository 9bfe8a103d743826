import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { Collapsible } from '../../../components/Collapsible';
import { DateField } from '../../../components/form/DateField';
import { t } from '../../../i18n/messages/contractTerms';
import { type TermFieldsProps, TermTextFields } from './TermTextFields';

export function OtherTermFields(props: TermFieldsProps): ReactNode {
  const { control } = props.form;
  const { errors } = useFormState({ control });
  return (
    <Collapsible title={t('otherTerms')} hasError={errors.terms !== undefined}>
      {props.template === 'services' && (
        <TermTextFields
          {...props}
          names={['harassmentContact', 'inspection', 'primeClient', 'primeDueDate']}
        />
      )}
      <TermTextFields {...props} names={['undecidedReason']} />
      <DateField control={control} name="terms.undecidedUntil" label={t('undecidedUntil')} />
    </Collapsible>
  );
}

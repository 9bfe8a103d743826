import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { FieldRow } from '../../components/form/Field';
import { SelectField } from '../../components/form/SelectField';
import { t } from '../../i18n/messages/clients';
import { getDayNumberOptions, getMonthOffsetOptions } from './options';

/** Edits the closing day and payment terms of the form in the enclosing `FormProvider`. */
export function TermsFields({ namePrefix = '' }: { namePrefix?: string }): ReactNode {
  const { control } = useFormContext();
  return (
    <>
      <SelectField
        control={control}
        name={`${namePrefix}closingDay`}
        label={t('closingDay')}
        options={getDayNumberOptions()}
      />
      <FieldRow>
        <SelectField
          control={control}
          name={`${namePrefix}paymentMonths`}
          label={t('paymentMonths')}
          options={getMonthOffsetOptions()}
          className="flex-1"
        />
        <SelectField
          control={control}
          name={`${namePrefix}paymentDay`}
          label={t('paymentDay')}
          options={getDayNumberOptions()}
          className="flex-1"
        />
      </FieldRow>
    </>
  );
}

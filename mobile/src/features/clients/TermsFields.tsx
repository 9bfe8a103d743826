import type { Terms } from '@hakobicho/domain/invoicing/terms';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { FieldRow } from '../../components/form/Field';
import { SelectField } from '../../components/form/SelectField';
import { t } from '../../i18n/messages/clients';
import { getDayNumberOptions, getMonthOffsetOptions } from './options';

/** Edits the closing day and payment terms of the form in the enclosing `FormProvider`. */
export function TermsFields(): ReactNode {
  const { control } = useFormContext<Terms>();
  return (
    <>
      <SelectField
        control={control}
        name="closingDay"
        label={t('closingDay')}
        options={getDayNumberOptions()}
      />
      <FieldRow>
        <SelectField
          control={control}
          name="paymentMonths"
          label={t('paymentMonths')}
          options={getMonthOffsetOptions()}
          className="flex-1"
        />
        <SelectField
          control={control}
          name="paymentDay"
          label={t('paymentDay')}
          options={getDayNumberOptions()}
          className="flex-1"
        />
      </FieldRow>
    </>
  );
}

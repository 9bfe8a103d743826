import { exceedsPaymentLimit } from '@hakobicho/domain/contracts/terms';
import type { ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { Card, Section } from '../../../components/Card';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { FieldRow } from '../../../components/form/Field';
import { SelectField } from '../../../components/form/SelectField';
import { TextField } from '../../../components/form/TextField';
import { YenField } from '../../../components/form/YenField';
import { Notice } from '../../../components/Notice';
import { t } from '../../../i18n/messages/contractTerms';
import { TermsFields } from '../../clients/TermsFields';
import { getPayUnitOptions } from '../../jobs/options';
import { RatePrefillSelect } from './RatePrefillSelect';
import { getTermLabel, type TermFieldsProps, TermTextFields } from './TermTextFields';

function DueDateFields({ form, template }: TermFieldsProps): ReactNode {
  const [closingDay, paymentMonths, paymentDay] = useWatch({
    control: form.control,
    name: ['terms.closingDay', 'terms.paymentMonths', 'terms.paymentDay'],
  });
  const isLate = exceedsPaymentLimit({
    closingDay: Number(closingDay),
    paymentMonths: Number(paymentMonths),
    paymentDay: Number(paymentDay),
  });
  return (
    <>
      <FormProvider {...form}>
        <TermsFields namePrefix="terms." />
      </FormProvider>
      {isLate && template !== 'vehicle_lease' && <Notice tone="caution" message={t('paymentTooLate')} />}
    </>
  );
}

export function PaymentFields(props: TermFieldsProps): ReactNode {
  const { template } = props;
  const { control } = props.form;
  const taxOptions = [
    { value: true, label: t('taxIncluded') },
    { value: false, label: t('taxExcluded') },
  ];
  return (
    <Section title={t('paymentSection')}>
      <Card>
        {template !== 'vehicle_lease' && <RatePrefillSelect form={props.form} />}
        <FieldRow>
          <YenField
            control={control}
            name="terms.fee"
            label={getTermLabel(template, 'fee')}
            className="flex-1"
          />
          <SelectField
            control={control}
            name="terms.feeUnit"
            label={t('feeUnit')}
            options={getPayUnitOptions()}
            className="flex-1"
          />
        </FieldRow>
        <ChoiceField control={control} name="terms.isTaxIncluded" label={t('tax')} options={taxOptions} />
        {template === 'vehicle_lease' ? (
          <YenField control={control} name="terms.deposit" label={t('deposit')} />
        ) : (
          <TextField
            control={control}
            name="terms.feeFormula"
            label={t('feeFormula')}
            placeholder={t('feeFormulaExample')}
          />
        )}
        {template === 'transport' && <TermTextFields {...props} names={['ancillaryWork', 'waitingFee']} />}
        <TermTextFields {...props} names={['expenses']} />
      </Card>
      <Card>
        <DueDateFields {...props} />
        <TermTextFields {...props} names={['paymentMethod']} />
      </Card>
    </Section>
  );
}

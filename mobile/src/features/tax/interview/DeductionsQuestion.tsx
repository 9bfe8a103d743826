import { deductionsAnswer } from '@hakobicho/domain/contract/tax/answers';
import { formatYen } from '@hakobicho/domain/money';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { Card } from '../../../components/Card';
import { Collapsible } from '../../../components/Collapsible';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { Notice } from '../../../components/Notice';
import { t } from '../../../i18n/messages/taxInterview';
import { OptionalAmountField } from '../fields';
import type { TaxFormProps } from '../TaxReturnLoader';
import { DonationFields, InsuranceFields, MedicalFields, PersonalFields } from './DeductionFields';
import { FamilyFields } from './FamilyFields';
import { QuestionForm } from './QuestionForm';

export function DeductionsQuestion({ taxReturn }: TaxFormProps): ReactNode {
  const { answers, recordedSocialInsurance } = taxReturn;
  const initialValues = answers.deductions ?? {
    ...deductionsAnswer.parse({ choice: 'none' }),
    choice: undefined,
  };
  const form = useSchemaForm(deductionsAnswer, initialValues);
  const { control } = form;
  const { errors } = useFormState({ control });
  const hasDeductions = useWatch({ control, name: 'choice' }) === 'entered';
  const hasError = (...names: (keyof typeof errors)[]): boolean => names.some((name) => errors[name]);
  return (
    <QuestionForm taxReturn={taxReturn} question="deductions" form={form}>
      {(hasDeductions || Object.keys(errors).some((name) => name !== 'choice')) && (
        <>
          <Card>
            {recordedSocialInsurance > 0 && (
              <Notice
                tone="info"
                message={t('recordedSocialInsurance', { amount: formatYen(recordedSocialInsurance) })}
              />
            )}
            <OptionalAmountField
              control={control}
              name="healthInsurance"
              label={t('healthInsurance')}
              hint={t('healthInsuranceHint')}
            />
            <OptionalAmountField control={control} name="pension" label={t('pension')} />
            <OptionalAmountField control={control} name="smallEnterprise" label={t('smallEnterprise')} />
          </Card>
          <Collapsible
            title={t('family')}
            isInitiallyOpen={initialValues.relatives.length > 0}
            hasError={hasError('relatives')}
          >
            <FamilyFields control={control} isBlue={answers.filing?.choice === 'blue'} />
          </Collapsible>
          <Collapsible title={t('insurance')} hasError={hasError('life', 'earthquake', 'oldLongTerm')}>
            <InsuranceFields control={control} />
          </Collapsible>
          <Collapsible
            title={t('medical')}
            isInitiallyOpen={initialValues.medical.length > 0}
            hasError={hasError('medical', 'selfMedication')}
          >
            <MedicalFields control={control} />
          </Collapsible>
          <Collapsible
            title={t('donations')}
            hasError={hasError('hometownDonations', 'otherDonations', 'donationRecipient')}
          >
            <DonationFields control={control} />
          </Collapsible>
          <Collapsible title={t('personal')}>
            <PersonalFields control={control} />
          </Collapsible>
        </>
      )}
    </QuestionForm>
  );
}

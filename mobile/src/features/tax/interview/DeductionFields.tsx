import { deductionsAnswer, DISABILITIES, MAX_MEDICAL_ROWS } from '@hakobicho/domain/contract/tax/answers';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { Button } from '../../../components/Button';
import type { Option } from '../../../components/Chips';
import { CheckboxField } from '../../../components/form/CheckboxField';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { TextField } from '../../../components/form/TextField';
import type { SchemaForm } from '../../../components/form/useSchemaForm';
import { YenField } from '../../../components/form/YenField';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n/messages/taxInterview';
import { OptionalAmountField, RemovableGroup } from '../fields';

export type DeductionFieldsProps = Pick<SchemaForm<typeof deductionsAnswer>, 'control'>;

const INSURANCE_FIELDS = [
  'life.newGeneral',
  'life.oldGeneral',
  'life.care',
  'life.newPension',
  'life.oldPension',
  'earthquake',
  'oldLongTerm',
] as const;

export function getDisabilityOptions(): Option<string>[] {
  return DISABILITIES.map((value) => ({ value, label: t(`disability.${value}`) }));
}

export function InsuranceFields({ control }: DeductionFieldsProps): ReactNode {
  return (
    <>
      <Text variant="caption">{t('insuranceHint')}</Text>
      {INSURANCE_FIELDS.map((name) => (
        <OptionalAmountField key={name} control={control} name={name} label={t(name)} />
      ))}
    </>
  );
}

export function MedicalFields({ control }: DeductionFieldsProps): ReactNode {
  const { fields, append, remove } = useFieldArray({ control, name: 'medical' });
  return (
    <>
      {fields.map(({ id }, index) => (
        <RemovableGroup
          key={id}
          title={t('medicalRow', { number: index + 1 })}
          onRemove={() => remove(index)}
        >
          <TextField control={control} name={`medical.${index}.patient`} label={t('patient')} isRequired />
          <TextField control={control} name={`medical.${index}.provider`} label={t('provider')} isRequired />
          <YenField control={control} name={`medical.${index}.paid`} label={t('medicalPaid')} isRequired />
          <OptionalAmountField
            control={control}
            name={`medical.${index}.reimbursed`}
            label={t('reimbursed')}
          />
        </RemovableGroup>
      ))}
      {fields.length < MAX_MEDICAL_ROWS && (
        <Button
          label={t('addMedicalRow')}
          icon="add"
          variant="tinted"
          onPress={() => append({ patient: '', provider: '', paid: '', reimbursed: '' })}
        />
      )}
      <OptionalAmountField
        control={control}
        name="selfMedication"
        label={t('selfMedication')}
        hint={t('selfMedicationHint')}
      />
    </>
  );
}

export function DonationFields({ control }: DeductionFieldsProps): ReactNode {
  return (
    <>
      <OptionalAmountField
        control={control}
        name="hometownDonations"
        label={t('hometownDonations')}
        hint={t('hometownDonationsHint')}
      />
      <OptionalAmountField control={control} name="otherDonations" label={t('otherDonations')} />
      <TextField control={control} name="donationRecipient" label={t('donationRecipient')} />
    </>
  );
}

export function PersonalFields({ control }: DeductionFieldsProps): ReactNode {
  const parentOptions = deductionsAnswer.shape.parentStatus
    .unwrap()
    .options.map((value) => ({ value, label: t(`parentStatus.${value}`) }));
  return (
    <>
      <ChoiceField control={control} name="parentStatus" label={t('parentStatus')} options={parentOptions} />
      <ChoiceField
        control={control}
        name="disability"
        label={t('disability')}
        options={getDisabilityOptions()}
      />
      <CheckboxField control={control} name="isWorkingStudent" label={t('isWorkingStudent')} />
    </>
  );
}

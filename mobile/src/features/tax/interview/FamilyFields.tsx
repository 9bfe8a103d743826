import { MAX_RELATIVES, RELATIONS } from '@hakobicho/domain/contract/tax/answers';
import type { ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { CheckboxField } from '../../../components/form/CheckboxField';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { TextField } from '../../../components/form/TextField';
import { t as tTax } from '../../../i18n/messages/tax';
import { t } from '../../../i18n/messages/taxInterview';
import { BirthDateField, OptionalAmountField, RemovableGroup } from '../fields';
import { type DeductionFieldsProps, getDisabilityOptions } from './DeductionFields';

type Props = DeductionFieldsProps & { isBlue: boolean };

const NEW_RELATIVE = {
  name: '',
  birthDate: '',
  income: 0,
  isCohabiting: true,
  disability: 'none',
  isFamilyWorker: false,
  workMonths: 12,
  wages: 0,
} as const;

function RelativeFields({ control, isBlue, index }: Props & { index: number }): ReactNode {
  const path = `relatives.${index}` as const;
  const isFamilyWorker = useWatch({ control, name: `${path}.isFamilyWorker` });
  const relationOptions = RELATIONS.map((value) => ({ value, label: t(`relation.${value}`) }));
  return (
    <>
      <TextField control={control} name={`${path}.name`} label={tTax('name')} isRequired />
      <ChoiceField
        control={control}
        name={`${path}.relation`}
        label={t('relation')}
        options={relationOptions}
      />
      <BirthDateField control={control} name={`${path}.birthDate`} />
      <OptionalAmountField
        control={control}
        name={`${path}.income`}
        label={t('relativeIncome')}
        hint={t('relativeIncomeHint')}
      />
      <ChoiceField
        control={control}
        name={`${path}.disability`}
        label={t('disability')}
        options={getDisabilityOptions()}
      />
      <CheckboxField control={control} name={`${path}.isCohabiting`} label={t('isCohabiting')} />
      <CheckboxField
        control={control}
        name={`${path}.isFamilyWorker`}
        label={t('isFamilyWorker')}
        hint={t('isFamilyWorkerHint')}
      />
      {isFamilyWorker && (
        <TextField control={control} name={`${path}.workMonths`} label={t('workMonths')} keyboard="integer" />
      )}
      {isFamilyWorker && isBlue && (
        <OptionalAmountField
          control={control}
          name={`${path}.wages`}
          label={t('wages')}
          hint={t('wagesHint')}
        />
      )}
    </>
  );
}

export function FamilyFields({ control, isBlue }: Props): ReactNode {
  const { fields, append, remove } = useFieldArray({ control, name: 'relatives' });
  return (
    <>
      {fields.map(({ id }, index) => (
        <RemovableGroup
          key={id}
          title={t('familyMember', { number: index + 1 })}
          onRemove={() => remove(index)}
        >
          <RelativeFields control={control} isBlue={isBlue} index={index} />
        </RemovableGroup>
      ))}
      {fields.length < MAX_RELATIVES && (
        <Button
          label={t('addFamilyMember')}
          icon="add"
          variant="tinted"
          onPress={() => append({ ...NEW_RELATIVE, relation: fields.length === 0 ? 'spouse' : 'child' })}
        />
      )}
    </>
  );
}

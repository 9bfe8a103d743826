import {
  type driverRegisterInput,
  GUIDANCE_KINDS,
  MAX_REGISTER_ENTRIES,
  SPECIAL_DRIVER_KINDS,
} from '@hakobicho/domain/contract/safety/driverRegisters';
import { getToday } from '@hakobicho/domain/dates';
import type { ReactNode } from 'react';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { FieldRow } from '../../components/form/Field';
import { RepeatedFields } from '../../components/form/RepeatedFields';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import type { SchemaForm } from '../../components/form/useSchemaForm';
import { t } from '../../i18n/messages/compliance';
import { useAccount } from '../../store/session';

type Props = Pick<SchemaForm<typeof driverRegisterInput>, 'control'>;

export function GuidanceFields({ control }: Props): ReactNode {
  const instructor = useAccount()?.displayName ?? '';
  const options = GUIDANCE_KINDS.map((value) => ({ value, label: t(`guidance.${value}`) }));
  return (
    <RepeatedFields
      control={control}
      name="guidance"
      title={t('guidance')}
      hint={t('guidanceHint')}
      addLabel={t('addGuidance')}
      maxCount={MAX_REGISTER_ENTRIES}
      newItem={{ kind: 'general', date: getToday(), place: '', content: '', instructor }}
    >
      {(index) => (
        <>
          <SelectField
            control={control}
            name={`guidance.${index}.kind`}
            label={t('guidanceKind')}
            options={options}
          />
          <DateField control={control} name={`guidance.${index}.date`} label={t('guidanceDate')} isRequired />
          <FieldRow>
            <TextField
              control={control}
              name={`guidance.${index}.time`}
              label={t('guidanceTime')}
              keyboard="integer"
              className="flex-1"
            />
            <TextField
              control={control}
              name={`guidance.${index}.hours`}
              label={t('hours')}
              keyboard="decimal"
              unit={t('hoursUnit')}
              className="flex-1"
            />
          </FieldRow>
          <TextField
            control={control}
            name={`guidance.${index}.place`}
            label={t('guidancePlace')}
            isRequired
          />
          <TextField
            control={control}
            name={`guidance.${index}.instructor`}
            label={t('instructor')}
            isRequired
          />
          <TextField
            control={control}
            name={`guidance.${index}.content`}
            label={t('content')}
            multiline
            isRequired
          />
        </>
      )}
    </RepeatedFields>
  );
}

export function AptitudeTestFields({ control }: Props): ReactNode {
  const options = SPECIAL_DRIVER_KINDS.map((value) => ({ value, label: t(`test.${value}`) }));
  return (
    <RepeatedFields
      control={control}
      name="aptitudeTests"
      title={t('aptitudeTests')}
      hint={t('aptitudeTestsHint')}
      addLabel={t('addAptitudeTest')}
      maxCount={MAX_REGISTER_ENTRIES}
      newItem={{ kind: 'new_driver', date: getToday() }}
    >
      {(index) => (
        <>
          <ChoiceField
            control={control}
            name={`aptitudeTests.${index}.kind`}
            label={t('testKind')}
            options={options}
          />
          <DateField
            control={control}
            name={`aptitudeTests.${index}.date`}
            label={t('testDate')}
            isRequired
          />
          <TextField control={control} name={`aptitudeTests.${index}.provider`} label={t('provider')} />
        </>
      )}
    </RepeatedFields>
  );
}

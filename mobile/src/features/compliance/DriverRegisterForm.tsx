import {
  type DriverRegister,
  driverRegisterInput,
  driverRegisterRoutes,
} from '@hakobicho/domain/contract/safety/driverRegisters';
import { getToday } from '@hakobicho/domain/dates';
import { listRegisterGaps } from '@hakobicho/domain/safety/driverRegister';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { Card } from '../../components/Card';
import { Collapsible } from '../../components/Collapsible';
import { DateField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useRecordEditor } from '../../components/form/useRecordEditor';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Notice } from '../../components/Notice';
import { t } from '../../i18n/messages/compliance';
import { useMemberOptions } from '../team/useMembers';
import { SuggestedTextField } from './SuggestedTextField';
import { AptitudeTestFields, GuidanceFields } from './TrainingFields';

export function describeRegisterGaps(register: DriverRegister): string | undefined {
  const gaps = listRegisterGaps(register, getToday()).map((gap) => t(`gap.${gap}`));
  return gaps.length > 0 ? t('gaps', { gaps: gaps.join(t('listSeparator')) }) : undefined;
}

export function DriverRegisterForm({ register }: { register: DriverRegister | undefined }): ReactNode {
  const form = useSchemaForm(driverRegisterInput, register ?? {});
  const { saveRecord, deletion, reasonField } = useRecordEditor(driverRegisterRoutes, register?.id);
  const { control } = form;
  const { errors } = useFormState({ control });
  const memberNames = useMemberOptions().map(({ label }) => label);
  const gapMessage = register && describeRegisterGaps(register);
  return (
    <FormScreen title={t('registers')} form={form} onSubmit={saveRecord} deletion={deletion}>
      {gapMessage !== undefined && <Notice tone="caution" message={gapMessage} />}
      <Card>
        <SuggestedTextField
          control={control}
          name="name"
          label={t('name')}
          suggestions={memberNames}
          isRequired
        />
        <TextField control={control} name="address" label={t('address')} />
        <TextField
          control={control}
          name="birthDate"
          label={t('birthDate')}
          placeholder={t('birthDateExample')}
          keyboard="integer"
        />
        <DateField control={control} name="firstDutyOn" label={t('firstDutyOn')} />
      </Card>
      <GuidanceFields control={control} />
      <AptitudeTestFields control={control} />
      <Collapsible
        title={t('leaving')}
        isInitiallyOpen={Boolean(register?.leftOn)}
        hasError={Boolean(errors.leftReason)}
      >
        <DateField control={control} name="leftOn" label={t('leftOn')} hint={t('leftOnHint')} />
        <TextField control={control} name="leftReason" label={t('leftReason')} />
      </Collapsible>
      {reasonField}
    </FormScreen>
  );
}

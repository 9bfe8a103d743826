import {
  MAX_REFRESHERS,
  type SafetyManager,
  safetyManagerInput,
  safetyManagerRoutes,
} from '@hakobicho/domain/contract/safety/safetyManagers';
import { getToday } from '@hakobicho/domain/dates';
import { isQualified } from '@hakobicho/domain/safety/safetyManager';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Card } from '../../components/Card';
import { CheckboxField } from '../../components/form/CheckboxField';
import { DateField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { RepeatedFields } from '../../components/form/RepeatedFields';
import { TextField } from '../../components/form/TextField';
import { useRecordEditor } from '../../components/form/useRecordEditor';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Notice } from '../../components/Notice';
import { t } from '../../i18n/messages/compliance';
import { useAccount } from '../../store/session';

export function SafetyManagerForm({ manager }: { manager: SafetyManager | undefined }): ReactNode {
  const ownName = useAccount()?.displayName;
  const form = useSchemaForm(safetyManagerInput, manager ?? { name: ownName, appointedOn: getToday() });
  const { saveRecord, deletion, reasonField } = useRecordEditor(safetyManagerRoutes, manager?.id);
  const { control } = form;
  const draft = safetyManagerInput.safeParse(useWatch({ control })).data;
  return (
    <FormScreen title={t('managers')} form={form} onSubmit={saveRecord} deletion={deletion}>
      <Card>
        <TextField control={control} name="name" label={t('name')} isRequired />
        <TextField
          control={control}
          name="birthDate"
          label={t('birthDate')}
          placeholder={t('birthDateExample')}
          keyboard="integer"
        />
        <TextField control={control} name="officeName" label={t('officeName')} hint={t('officeNameHint')} />
      </Card>
      <Card>
        <DateField control={control} name="appointedOn" label={t('appointedOn')} isRequired />
        <DateField control={control} name="courseCompletedOn" label={t('courseCompletedOn')} />
        <CheckboxField
          control={control}
          name="isOperationsManager"
          label={t('isOperationsManager')}
          hint={t('isOperationsManagerHint')}
        />
        {draft && !isQualified(draft) && <Notice tone="caution" message={t('notQualified')} />}
        <DateField control={control} name="filedOn" label={t('filedOn')} hint={t('filedOnHint')} />
        {manager && <DateField control={control} name="dismissedOn" label={t('dismissedOn')} />}
      </Card>
      <RepeatedFields
        control={control}
        name="refreshers"
        title={t('refreshers')}
        hint={t('refreshersHint')}
        addLabel={t('addRefresher')}
        maxCount={MAX_REFRESHERS}
        newItem={{ completedOn: getToday() }}
      >
        {(index) => (
          <DateField
            control={control}
            name={`refreshers.${index}.completedOn`}
            label={t('completedOn')}
            isRequired
          />
        )}
      </RepeatedFields>
      {reasonField}
    </FormScreen>
  );
}

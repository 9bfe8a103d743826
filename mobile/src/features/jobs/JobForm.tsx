import type { Business } from '@hakobicho/domain/contract/businesses';
import {
  DEFAULT_JOB_DESCRIPTION,
  type Job,
  jobInput,
  type JobInput,
  jobRoutes,
} from '@hakobicho/domain/contract/jobs/jobs';
import { addDays, getToday } from '@hakobicho/domain/dates';
import { detectPrefecture } from '@hakobicho/domain/jobs/prefectures';
import { type ReactNode, useState } from 'react';
import { Card, Section } from '../../components/Card';
import { DateField } from '../../components/form/DateField';
import { FieldRow } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { useRecordEditor } from '../../components/form/useRecordEditor';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { YenField } from '../../components/form/YenField';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { tCommon } from '../../i18n/messages/common';
import { t } from '../../i18n/messages/jobs';
import { useAccount } from '../../store/session';
import { getPayUnitOptions, getPrefectureOptions, getVehicleTypeOptions } from './options';

interface Props {
  business: Business;
  /** The post to edit, or with `isCopy` the post to start from. */
  job: Job | undefined;
  isCopy: boolean;
  onSaved: (job: Job) => void;
}

function buildInitialValues({ business, job, isCopy }: Props, email: string | undefined): Partial<JobInput> {
  const tomorrow = addDays(getToday(), 1);
  if (job)
    return { ...job, posterAddress: job.posterAddress || undefined, date: isCopy ? tomorrow : job.date };
  return {
    prefecture: detectPrefecture(business.address),
    date: tomorrow,
    payUnit: 'day',
    vehicleType: 'kei_van',
    description: DEFAULT_JOB_DESCRIPTION,
    posterName: business.name,
    posterAddress: business.address || undefined,
    posterContact: business.phone || email,
  };
}

export function JobForm(props: Props): ReactNode {
  const jobId = props.isCopy ? undefined : props.job?.id;
  const initialValues = buildInitialValues(props, useAccount()?.email);
  const form = useSchemaForm(jobInput, initialValues);
  const { saveRecord } = useRecordEditor(jobRoutes, jobId);
  const { control } = form;
  const [isPrefectureSelected, setIsPrefectureSelected] = useState(false);

  function selectDetectedPrefecture(area: string): void {
    if (isPrefectureSelected) return;
    form.setValue('prefecture', detectPrefecture(area) ?? initialValues.prefecture ?? null);
  }

  return (
    <FormScreen
      title={t(jobId ? 'edit' : 'add')}
      form={form}
      submitLabel={jobId ? tCommon('save') : t('publish')}
      onSubmit={saveRecord}
      onSuccess={props.onSaved}
    >
      <Card>
        <TextField
          control={control}
          name="area"
          label={t('area')}
          placeholder={t('areaExample')}
          onChange={({ nativeEvent }) => selectDetectedPrefecture(nativeEvent.text)}
          isRequired
        />
        <FieldRow>
          <SelectField
            control={control}
            name="prefecture"
            label={t('prefecture')}
            options={getPrefectureOptions()}
            onSelect={() => setIsPrefectureSelected(true)}
            className="flex-1"
          />
          <DateField control={control} name="date" label={t('date')} isRequired className="flex-1" />
        </FieldRow>
        <FieldRow>
          <YenField control={control} name="pay" label={t('pay')} isRequired className="flex-1" />
          <SelectField
            control={control}
            name="payUnit"
            label={t('payUnit')}
            options={getPayUnitOptions()}
            className="flex-1"
          />
        </FieldRow>
        <SelectField
          control={control}
          name="vehicleType"
          label={t('vehicleType')}
          options={getVehicleTypeOptions()}
          isRequired
        />
        <TextField
          control={control}
          name="description"
          label={t('description')}
          hint={t('descriptionHint')}
          multiline
          isRequired
        />
      </Card>
      <Section title={t('poster')}>
        <Card>
          <Notice tone="info" message={t('posterNote')} />
          <TextField control={control} name="posterName" label={t('posterName')} isRequired />
          <TextField control={control} name="posterAddress" label={t('posterAddress')} isRequired />
          <TextField
            control={control}
            name="posterContact"
            label={t('posterContact')}
            autoCapitalize="none"
            isRequired
          />
        </Card>
      </Section>
      <Text variant="caption">{t('rules')}</Text>
    </FormScreen>
  );
}

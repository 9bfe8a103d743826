import { type Accident, accidentInput, accidentRoutes } from '@hakobicho/domain/contract/safety/accidents';
import { getToday } from '@hakobicho/domain/dates';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { InstantField } from '../../components/form/InstantField';
import { TextField } from '../../components/form/TextField';
import { useRecordEditor } from '../../components/form/useRecordEditor';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { t } from '../../i18n/messages/accidents';
import { t as tCompliance } from '../../i18n/messages/compliance';
import { useMemberOptions } from '../team/useMembers';
import { useVehicles } from '../vehicles/useVehicles';
import { AccidentReportFields } from './AccidentReportFields';
import { SuggestedTextField } from './SuggestedTextField';

export function AccidentForm({ accident }: { accident: Accident | undefined }): ReactNode {
  const form = useSchemaForm(accidentInput, accident ?? { occurredAt: getToday() });
  const { saveRecord, deletion, reasonField } = useRecordEditor(accidentRoutes, accident?.id);
  const memberNames = useMemberOptions().map(({ label }) => label);
  const plates = (useVehicles().data ?? []).map(({ plate }) => plate);
  const { control } = form;
  return (
    <FormScreen title={tCompliance('accidents')} form={form} onSubmit={saveRecord} deletion={deletion}>
      <Card>
        <SuggestedTextField
          control={control}
          name="driverName"
          label={t('driverName')}
          suggestions={memberNames}
          isRequired
        />
        <SuggestedTextField
          control={control}
          name="plate"
          label={t('plate')}
          suggestions={plates}
          isRequired
        />
        <InstantField control={control} name="occurredAt" dayLabel={t('day')} label={t('time')} isRequired />
        <TextField control={control} name="place" label={t('place')} isRequired />
        <TextField control={control} name="otherParties" label={t('otherParties')} />
      </Card>
      <Card>
        <TextField control={control} name="summary" label={t('summary')} multiline isRequired />
        <TextField control={control} name="cause" label={t('cause')} multiline />
        <TextField control={control} name="prevention" label={t('prevention')} multiline />
      </Card>
      <AccidentReportFields control={control} />
      {reasonField}
    </FormScreen>
  );
}

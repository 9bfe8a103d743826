import { moderationRoutes, REPORT_REASONS, reportInput } from '@hakobicho/domain/contract/jobs/moderation';
import type { ReactNode } from 'react';
import { mutateApi } from '../../api/mutations';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Notice } from '../../components/Notice';
import { t } from '../../i18n/messages/jobs';
import type { ScreenProps } from '../../types/navigation';

export function JobReportScreen({ route: { params } }: ScreenProps<'JobReport'>): ReactNode {
  const form = useSchemaForm(reportInput, {});
  const reasonOptions = REPORT_REASONS.map((value) => ({ value, label: t(`reason.${value}`) }));
  return (
    <FormScreen
      title={t('report')}
      form={form}
      submitLabel={t('sendReport')}
      successMessage={t('reported')}
      onSubmit={(body) => mutateApi(moderationRoutes.report, { params, body })}
    >
      <Card>
        <SelectField
          control={form.control}
          name="reason"
          label={t('reportReason')}
          options={reasonOptions}
          isRequired
        />
        <TextField control={form.control} name="details" label={t('reportDetails')} multiline />
      </Card>
      <Notice tone="info" message={t('reportNote')} />
    </FormScreen>
  );
}

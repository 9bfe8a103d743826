import { boardRoutes } from '@hakobicho/domain/contract/jobs/board';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { mutateApi } from '../../api/mutations';
import { useApiQuery } from '../../api/queries';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { JobCard } from '../../features/jobs/JobCard';
import { t } from '../../i18n/messages/jobs';
import type { ScreenProps } from '../../types/navigation';

export function JobApplyScreen({ route: { params } }: ScreenProps<'JobApply'>): ReactNode {
  const [id] = useState(randomUUID);
  const form = useSchemaForm(boardRoutes.apply.body, { id, message: '' });
  return (
    <FormScreen
      title={t('applyTitle')}
      form={form}
      submitLabel={t('sendApplication')}
      successMessage={t('applied')}
      onSubmit={(body) => mutateApi(boardRoutes.apply, { params, body })}
    >
      <QueryView query={useApiQuery(boardRoutes.get, { params })}>{(job) => <JobCard job={job} />}</QueryView>
      <Card>
        <TextField
          control={form.control}
          name="message"
          label={t('message')}
          hint={t('messageHint')}
          multiline
        />
      </Card>
      <Notice tone="info" message={t('applyNote')} />
    </FormScreen>
  );
}

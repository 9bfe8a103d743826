import { businessRoutes } from '@hakobicho/domain/contract/businesses';
import { type Job, jobRoutes } from '@hakobicho/domain/contract/jobs/jobs';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/queries';
import { FormLoader, RecordLoader } from '../../components/form/RecordLoader';
import { JobForm } from '../../features/jobs/JobForm';
import { tCommon } from '../../i18n/messages/common';
import { t } from '../../i18n/messages/jobs';
import { showToast } from '../../store/toast';
import type { ScreenProps } from '../../types/navigation';

export function JobFormScreen({ navigation, route }: ScreenProps<'JobForm'>): ReactNode {
  const { id, copyFromId } = route.params ?? {};
  const title = t(id ? 'edit' : 'add');

  function showSavedJob(job: Job): void {
    showToast(id ? tCommon('saved') : t('published'));
    navigation.popTo('JobDetail', { id: job.id });
  }

  return (
    <FormLoader title={title} query={useApiQuery(businessRoutes.get, {})}>
      {(business) => (
        <RecordLoader title={title} route={jobRoutes.get} id={id ?? copyFromId}>
          {(job) => (
            <JobForm business={business} job={job} isCopy={id === undefined} onSaved={showSavedJob} />
          )}
        </RecordLoader>
      )}
    </FormLoader>
  );
}

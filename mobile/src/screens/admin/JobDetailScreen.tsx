import { boardRoutes, type JobDetail } from '@hakobicho/domain/contract/jobs/board';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/queries';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { QueryScreen } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { OwnJobView } from '../../features/jobs/OwnJobView';
import { SeekerJobView } from '../../features/jobs/SeekerJobView';
import { t } from '../../i18n/messages/jobs';
import type { ScreenProps } from '../../types/navigation';

export function JobDetailScreen({ navigation, route: { params } }: ScreenProps<'JobDetail'>): ReactNode {
  const editButton = (
    <IconButton
      icon="create-outline"
      color="accent"
      label={t('edit')}
      onPress={() => navigation.navigate('JobForm', params)}
    />
  );

  function renderMainAction({ contact, isOwn, application }: JobDetail): ReactNode {
    if (contact) {
      return (
        <Button
          label={t('createContract')}
          onPress={() => navigation.navigate('ContractForm', { jobId: params.id })}
        />
      );
    }
    return (
      !isOwn &&
      !application && <Button label={t('apply')} onPress={() => navigation.navigate('JobApply', params)} />
    );
  }

  return (
    <QueryScreen title={t('job')} query={useApiQuery(boardRoutes.get, { params })}>
      {(job) => (
        <Screen
          key={job.id}
          title={t('job')}
          isScrollable={!job.isOwn}
          isRefreshable
          headerRight={job.isOwn && job.status === 'open' && editButton}
          footer={renderMainAction(job)}
        >
          {job.isOwn ? <OwnJobView job={job} /> : <SeekerJobView job={job} />}
        </Screen>
      )}
    </QueryScreen>
  );
}

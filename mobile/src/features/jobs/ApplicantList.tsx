import { applicationRoutes } from '@hakobicho/domain/contract/jobs/applications';
import type { JobDetail } from '@hakobicho/domain/contract/jobs/board';
import type { ReactNode } from 'react';
import { useApiList } from '../../api/queries';
import { Button } from '../../components/Button';
import { Section } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { t } from '../../i18n/messages/jobs';
import { ApplicantActions } from './ApplicantActions';
import { ApplicationCard } from './ApplicationCard';

export function ApplicantList({ job }: { job: JobDetail }): ReactNode {
  const query = useApiList(applicationRoutes.listReceived, { params: { id: job.id } });
  return (
    <Section title={t('applicants')}>
      <QueryView query={query}>
        {(applications) =>
          applications.map((application) => (
            <ApplicationCard key={application.id} application={application}>
              <ApplicantActions application={application} />
            </ApplicationCard>
          ))
        }
      </QueryView>
      {query.data?.length === 0 && (
        <Notice tone="info" message={t(job.status === 'open' ? 'awaitingApplicants' : 'noApplicants')} />
      )}
      {query.hasNextPage && (
        <Button
          label={t('moreApplicants')}
          variant="tinted"
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </Section>
  );
}

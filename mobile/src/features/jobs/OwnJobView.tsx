import { applicationRoutes } from '@hakobicho/domain/contract/jobs/applications';
import type { JobDetail } from '@hakobicho/domain/contract/jobs/board';
import type { ReactNode } from 'react';
import { useApiList } from '../../api/queries';
import { Section } from '../../components/Card';
import { Collapsible } from '../../components/Collapsible';
import { Notice } from '../../components/Notice';
import { PagedList } from '../../components/PagedList';
import { t } from '../../i18n/messages/jobs';
import { AdvertCard, PosterRows } from './AdvertCards';
import { ApplicantActions } from './ApplicantActions';
import { ApplicationCard } from './ApplicationCard';
import { MatchCard } from './MatchCard';
import { OwnJobActions } from './OwnJobActions';

/** The poster's view of `job`. It scrolls by itself: the applications are its rows and the rest is its header. */
export function OwnJobView({ job }: { job: JobDetail }): ReactNode {
  const isOpen = job.status === 'open';
  return (
    <PagedList
      query={useApiList(applicationRoutes.listReceived, { params: { id: job.id } })}
      header={
        <>
          {job.takenDownAt !== null && <Notice tone="danger" message={t('takenDownNote')} />}
          {isOpen && job.posterAddress === '' && <Notice tone="caution" message={t('addressMissing')} />}
          {job.contact && <MatchCard contact={job.contact} />}
          <AdvertCard job={job} />
          <Collapsible title={t('posterDetails')}>
            <PosterRows job={job} />
          </Collapsible>
          <OwnJobActions job={job} />
          <Section title={t('applicants')} />
        </>
      }
      empty={{
        icon: 'people-outline',
        title: t(isOpen ? 'applicationsEmptyTitle' : 'noApplicants'),
        hint: t(isOpen ? 'awaitingApplicantsHint' : 'noApplicantsHint'),
      }}
      renderItem={(application) => (
        <ApplicationCard application={application}>
          <ApplicantActions application={application} />
        </ApplicationCard>
      )}
    />
  );
}

import { applicationRoutes, getApplicationState } from '@hakobicho/domain/contract/jobs/applications';
import { type BoardFilters, type BoardJob, boardRoutes } from '@hakobicho/domain/contract/jobs/board';
import { jobRoutes } from '@hakobicho/domain/contract/jobs/jobs';
import type { ReactNode } from 'react';
import { useApiList } from '../../api/queries';
import type { EmptyStateProps } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { t } from '../../i18n/messages/jobs';
import { getJobBadgeState, type JobBadgeState } from './JobBadge';
import { JobCard } from './JobCard';

interface ListProps {
  header: ReactNode;
  emptyAction: EmptyStateProps['action'];
  onOpenJob: (id: string) => void;
}

function getBoardBadgeState({ isOwn, application }: BoardJob): JobBadgeState | undefined {
  if (application) return getApplicationState(application);
  return isOwn ? 'own' : undefined;
}

export function BoardList({
  header,
  emptyAction,
  onOpenJob,
  filters,
}: ListProps & { filters: BoardFilters }): ReactNode {
  return (
    <PagedList
      header={header}
      query={useApiList(boardRoutes.list, { query: filters })}
      empty={{
        icon: 'briefcase-outline',
        title: t('boardEmptyTitle'),
        hint: t('boardEmptyHint'),
        action: emptyAction,
      }}
      isFiltered={Object.values(filters).some((value) => value !== null)}
      renderItem={(job) => (
        <JobCard job={job} badge={getBoardBadgeState(job)} onPress={() => onOpenJob(job.id)} />
      )}
    />
  );
}

export function PostedJobList({ header, emptyAction, onOpenJob }: ListProps): ReactNode {
  return (
    <PagedList
      header={header}
      query={useApiList(jobRoutes.list, {})}
      empty={{
        icon: 'megaphone-outline',
        title: t('postsEmptyTitle'),
        hint: t('postsEmptyHint'),
        action: emptyAction,
      }}
      renderItem={(job) => (
        <JobCard
          job={job}
          badge={getJobBadgeState(job)}
          caption={job.status === 'open' ? t('pendingCount', { total: job.pendingCount }) : undefined}
          onPress={() => onOpenJob(job.id)}
        />
      )}
    />
  );
}

export function SentApplicationList({ header, emptyAction, onOpenJob }: ListProps): ReactNode {
  return (
    <PagedList
      header={header}
      query={useApiList(applicationRoutes.listSent, {})}
      empty={{
        icon: 'paper-plane-outline',
        title: t('applicationsEmptyTitle'),
        hint: t('applicationsEmptyHint'),
        action: emptyAction,
      }}
      renderItem={(application) => (
        <JobCard
          job={application.job}
          badge={getApplicationState(application)}
          onPress={() => onOpenJob(application.jobId)}
        />
      )}
    />
  );
}

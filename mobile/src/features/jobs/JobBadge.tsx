import { getApplicationState } from '@hakobicho/domain/contract/jobs/applications';
import type { BoardJob } from '@hakobicho/domain/contract/jobs/board';
import type { Advert } from '@hakobicho/domain/contract/jobs/jobs';
import type { ReactNode } from 'react';
import { Badge, type BadgeProps } from '../../components/Badge';
import { t } from '../../i18n/messages/jobs';

const STYLES = {
  open: { tone: 'info', icon: 'megaphone-outline' },
  filled: { tone: 'success', icon: 'checkmark-circle-outline' },
  closed: { tone: 'muted', icon: 'remove-circle-outline' },
  takenDown: { tone: 'danger', icon: 'alert-circle-outline' },
  own: { tone: 'accent' },
  pending: { tone: 'caution', icon: 'time-outline' },
  accepted: { tone: 'success', icon: 'checkmark-circle-outline' },
  rejected: { tone: 'muted', icon: 'close-circle-outline' },
  withdrawn: { tone: 'muted', icon: 'arrow-undo-outline' },
} satisfies Record<string, Omit<BadgeProps, 'label'>>;

export type JobBadgeState = keyof typeof STYLES;

/** The state of the viewer's application if there is one, otherwise that of the job. */
export function getJobBadgeState(job: Advert & Partial<Pick<BoardJob, 'application'>>): JobBadgeState {
  if (job.application) return getApplicationState(job.application);
  return job.takenDownAt ? 'takenDown' : job.status;
}

export function JobBadge({ state }: { state: JobBadgeState }): ReactNode {
  return <Badge {...STYLES[state]} label={t(`status.${state}`)} />;
}

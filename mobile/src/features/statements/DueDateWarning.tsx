import type { Day } from '@hakobicho/domain/dates';
import { getLatestDueDate } from '@hakobicho/domain/monthEnd/statement';
import type { ReactNode } from 'react';
import { Notice } from '../../components/Notice';
import { formatDay } from '../../i18n/format';
import { t } from '../../i18n/messages/statements';

type Props = Parameters<typeof getLatestDueDate>[0] & { dueDate: Day | null | undefined };

export function DueDateWarning({ dueDate, ...statement }: Props): ReactNode {
  const latestDueDate = getLatestDueDate(statement);
  if (!dueDate || dueDate <= latestDueDate) return null;
  return <Notice tone="caution" message={t('dueDateLate', { day: formatDay(latestDueDate) })} />;
}

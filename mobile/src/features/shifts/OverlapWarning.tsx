import { shiftRoutes } from '@hakobicho/domain/contract/team/shifts';
import type { ReactNode } from 'react';
import type { ApiRequest } from '../../api/client';
import { useApiQuery } from '../../api/queries';
import { Notice } from '../../components/Notice';
import { t } from '../../i18n/messages/shifts';
import { formatShiftDay, formatShiftTime } from './format';

export function OverlapWarning({
  body,
}: Pick<ApiRequest<typeof shiftRoutes.findOverlaps>, 'body'>): ReactNode {
  const overlaps = useApiQuery(shiftRoutes.findOverlaps, { body }).data ?? [];
  const [first] = overlaps;
  if (!first) return null;
  const values = { shift: `${formatShiftDay(first)} ${formatShiftTime(first)}`, shiftCount: overlaps.length };
  return (
    <Notice
      tone="caution"
      message={t(overlaps.length === 1 ? 'overlapWarning' : 'overlapsWarning', values)}
    />
  );
}

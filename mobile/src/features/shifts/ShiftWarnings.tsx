import { shiftRoutes } from '@hakobicho/domain/contract/team/shifts';
import { listWorkingTimeWarnings } from '@hakobicho/domain/safety/workingTime';
import type { ReactNode } from 'react';
import type { ApiRequest } from '../../api/client';
import { useApiQuery } from '../../api/queries';
import { Notice } from '../../components/Notice';
import { t as tSafety } from '../../i18n/messages/safety';
import { t } from '../../i18n/messages/shifts';
import { formatShiftDay, formatShiftTime } from './format';

type Props = Pick<ApiRequest<typeof shiftRoutes.findOverlaps>, 'body'>;

function OverlapWarning({ body }: Props): ReactNode {
  // `note` is dropped from the query key, so that typing it sends no requests.
  const overlaps = useApiQuery(shiftRoutes.findOverlaps, { body: { ...body, note: undefined } }).data ?? [];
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

/** Neither warning prevents saving. */
export function ShiftWarnings({ body }: Props): ReactNode {
  return (
    <>
      <OverlapWarning body={body} />
      {listWorkingTimeWarnings(body, undefined).map((warning) => (
        <Notice key={warning} tone="caution" message={tSafety(`warning.${warning}`)} />
      ))}
    </>
  );
}

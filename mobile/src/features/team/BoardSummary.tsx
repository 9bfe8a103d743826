import { groupBy } from '@hakobicho/domain/collections';
import type { BoardEntry } from '@hakobicho/domain/contract/team/board';
import type { ReactNode } from 'react';
import { Badge } from '../../components/Badge';
import { Box, Row } from '../../components/Box';
import { IconTile } from '../../components/Icon';
import { Text } from '../../components/Text';
import { t } from '../../i18n/messages/board';
import { getStatusBadge } from './board';

interface Props {
  title: string;
  /** Undefined until the board has loaded. */
  entries: BoardEntry[] | undefined;
  trailing?: ReactNode;
}

export function BoardSummary({ title, entries, trailing }: Props): ReactNode {
  const onShift = entries?.filter(({ shifts }) => shifts.some(({ declinedAt }) => declinedAt === null));
  const working = entries?.filter(({ status }) => status !== 'off') ?? [];
  return (
    <>
      <Row>
        <IconTile name="people-outline" />
        <Box className="flex-1">
          <Text variant="heading">{title}</Text>
          {onShift && <Text variant="caption">{t('shiftSummary', { memberCount: onShift.length })}</Text>}
        </Box>
        {trailing}
      </Row>
      {working.length > 0 && (
        <Row className="flex-wrap gap-2">
          {[...groupBy(working, ({ status }) => status)].map(([status, group]) => {
            const badge = getStatusBadge(status);
            return <Badge key={status} {...badge} label={`${badge.label} ${group.length}`} />;
          })}
        </Row>
      )}
    </>
  );
}

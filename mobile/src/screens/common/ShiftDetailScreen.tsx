import { type Shift, shiftRoutes } from '@hakobicho/domain/contract/team/shifts';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/queries';
import { Badge } from '../../components/Badge';
import { Box, Row } from '../../components/Box';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DetailRows } from '../../components/DetailRows';
import { QueryScreen } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { formatShiftDay, formatShiftTime } from '../../features/shifts/format';
import { DeclineShiftButton, DeleteShiftButton } from '../../features/shifts/ShiftActions';
import { useMemberNames } from '../../features/team/useMembers';
import { formatInstant } from '../../i18n/format';
import { tCommon } from '../../i18n/messages/common';
import { t } from '../../i18n/messages/shifts';
import { useIsFormerMember, useMembership } from '../../store/session';
import type { ScreenProps } from '../../types/navigation';

function ShiftOverview({ shift }: { shift: Shift }): ReactNode {
  const getMemberName = useMemberNames();
  return (
    <Card>
      <Box>
        <Row className="gap-2">
          <Text variant="heading" className="flex-1">
            {formatShiftDay(shift)}
          </Text>
          {shift.seriesId !== null && <Badge tone="accent" icon="repeat" label={t('weekly')} />}
          {shift.declinedAt !== null && <Badge tone="danger" label={t('declined')} />}
        </Row>
        <Text variant="display">{formatShiftTime(shift)}</Text>
      </Box>
      <DetailRows
        rows={[
          { label: t('driver'), value: getMemberName(shift.driverUserId) },
          { label: tCommon('note'), value: shift.note },
          { label: t('declinedAt'), value: shift.declinedAt && formatInstant(shift.declinedAt) },
          { label: t('declineReason'), value: shift.declineReason },
        ]}
      />
    </Card>
  );
}

export function ShiftDetailScreen({ navigation, route }: ScreenProps<'ShiftDetail'>): ReactNode {
  const { id } = route.params;
  const isAdmin = useMembership()?.role === 'admin';
  const isFormerMember = useIsFormerMember();
  const query = useApiQuery(shiftRoutes.get, { params: { id } });
  return (
    <QueryScreen title={t('detailTitle')} query={query}>
      {(shift) => (
        <Screen
          title={t('detailTitle')}
          isRefreshable
          footer={
            isAdmin && (
              <Button
                label={t(shift.declinedAt ? 'reassign' : 'edit')}
                onPress={() => navigation.navigate('ShiftForm', { id })}
              />
            )
          }
        >
          <ShiftOverview shift={shift} />
          {isAdmin && <DeleteShiftButton id={id} scope="single" />}
          {isAdmin && shift.seriesId !== null && <DeleteShiftButton id={id} scope="following" />}
          {!isAdmin && !isFormerMember && <DeclineShiftButton shift={shift} />}
        </Screen>
      )}
    </QueryScreen>
  );
}

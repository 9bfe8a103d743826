import type { BoardEntry, BoardStatus } from '@hakobicho/domain/contract/team/board';
import type { Shift } from '@hakobicho/domain/contract/team/shifts';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Box, Row } from '../../components/Box';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { t } from '../../i18n/messages/board';
import { formatShiftTime } from '../shifts/format';
import { getStatusBadge } from './board';
import { BoardStepButton } from './BoardStepButton';

const DUE_ROLL_CALLS: Partial<Record<BoardStatus, 'pre' | 'post'>> = {
  scheduled: 'pre',
  not_checked_in: 'pre',
  returned: 'post',
};

function describeShift(shift: Shift): string {
  const details = shift.declinedAt ? [t('status.declined'), shift.declineReason] : [shift.note];
  return [formatShiftTime(shift), ...details].filter(Boolean).join('・');
}

export function BoardEntryCard({ entry }: { entry: BoardEntry }): ReactNode {
  const navigation = useNavigation();
  const { userId, displayName, status, shifts, steps } = entry;
  const recordedSteps = steps.map(({ step }) => step);
  const hasLeftUnchecked = recordedSteps.includes('tripStart') && !recordedSteps.includes('preRollCall');
  const dueKind = DUE_ROLL_CALLS[status];
  const declinedShift = shifts.find(({ declinedAt }) => declinedAt !== null);
  return (
    <Card role="group" aria-label={displayName}>
      <Row>
        <Avatar name={displayName} />
        <Box className="flex-1">
          <Row className="flex-wrap justify-between gap-y-1">
            <Text variant="strong" className="shrink">
              {displayName}
            </Text>
            <Badge {...getStatusBadge(status)} />
          </Row>
          {shifts.map((shift) => (
            <Text key={shift.id} variant="caption">
              {describeShift(shift)}
            </Text>
          ))}
        </Box>
      </Row>
      {steps.length > 0 && (
        <Row className="flex-wrap gap-1.5">
          {steps.map((step) => (
            <BoardStepButton key={step.step + step.id} {...step} />
          ))}
        </Row>
      )}
      {hasLeftUnchecked && <Notice tone="caution" message={t('rollCallMissing')} />}
      {dueKind && (
        <Button
          label={t('recordRollCall')}
          variant="tinted"
          onPress={() => navigation.navigate('RollCallForm', { driverUserId: userId, kind: dueKind })}
        />
      )}
      {declinedShift && (
        <Button
          label={t('openShift')}
          variant="secondary"
          onPress={() => navigation.navigate('ShiftDetail', { id: declinedShift.id })}
        />
      )}
    </Card>
  );
}

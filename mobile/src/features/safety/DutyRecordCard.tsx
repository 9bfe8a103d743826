import type { DutyRecordType } from '@hakobicho/domain/contract/safety/auditExports';
import { getJstTime, getToday, getYear } from '@hakobicho/domain/dates';
import { formatNumber } from '@hakobicho/domain/money';
import { formatReading, hasAlcohol } from '@hakobicho/domain/safety/rollCall';
import { calculateDistanceKm, formatTimeRange } from '@hakobicho/domain/safety/tripEvents';
import type { ReactNode } from 'react';
import { Badge, type BadgeProps } from '../../components/Badge';
import { Box, Row } from '../../components/Box';
import { PressableCard } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { Text } from '../../components/Text';
import { formatDay, formatShortDay } from '../../i18n/format';
import { t } from '../../i18n/messages/safety';
import { QueueBadge } from '../queue/QueueStatus';
import { type DutyRecords, RECORD_TYPES } from './recordTypes';

interface Summary {
  /** Follows the day in the title. */
  detail: string;
  status: BadgeProps;
  warning?: BadgeProps | false;
}

const SUMMARIZERS: { [Type in DutyRecordType]: (record: DutyRecords[Type]) => Summary } = {
  roll_call(rollCall) {
    const { at, kind, passed, flagged, alcoholMgL } = rollCall;
    const tone = flagged ? 'danger' : 'caution';
    return {
      detail: `${getJstTime(at)} ${t(`kind.${kind}`)}`,
      status: passed
        ? { tone: 'success', label: t(kind === 'pre' ? 'fit' : 'noProblem') }
        : { tone, label: t('unfit') },
      warning: hasAlcohol(rollCall) && {
        tone,
        icon: flagged ? 'flag' : undefined,
        label: t('alcoholFound', { reading: formatReading(alcoholMgL) }),
      },
    };
  },
  inspection: ({ inspectedAt, passed }) => ({
    detail: inspectedAt ? getJstTime(inspectedAt) : '',
    status: passed ? { tone: 'success', label: t('passed') } : { tone: 'danger', label: t('failed') },
  }),
  trip(trip) {
    const distanceKm = calculateDistanceKm(trip);
    return {
      detail: formatTimeRange(getJstTime(trip.startAt), trip.endAt && getJstTime(trip.endAt)),
      status:
        distanceKm === null
          ? { tone: 'info', label: t('underWay') }
          : { tone: 'success', label: `${formatNumber(distanceKm)} km` },
      warning: trip.isRollCallMissing && { tone: 'caution', icon: 'warning-outline', label: t('noRollCall') },
    };
  },
};

interface Props<Type extends DutyRecordType> {
  type: Type;
  record: DutyRecords[Type];
  onPress?: () => void;
}

export function DutyRecordCard<Type extends DutyRecordType>({
  type,
  record,
  onPress,
}: Props<Type>): ReactNode {
  const { detail, status, warning } = SUMMARIZERS[type](record);
  const day =
    getYear(record.date) === getYear(getToday()) ? formatShortDay(record.date) : formatDay(record.date);
  return (
    <PressableCard
      onPress={onPress}
      className={['flex-row items-start', status.tone === 'danger' && 'border-danger']}
    >
      <IconTile name={RECORD_TYPES[type].icon} tone={status.tone === 'success' ? 'accent' : status.tone} />
      <Box className="flex-1">
        <Text variant="strong">{`${day} ${detail}`}</Text>
        <Text variant="caption">{[record.driverName, record.plate].filter(Boolean).join('・')}</Text>
        <Row className="mt-2 flex-wrap gap-1.5">
          <Badge {...status} />
          {warning && <Badge {...warning} />}
          {record.isLateEntry && <Badge tone="muted" label={t('lateEntry')} />}
          {record.correctedAt !== null && <Badge tone="muted" label={t('corrected')} />}
          <QueueBadge recordId={record.id} />
        </Row>
      </Box>
    </PressableCard>
  );
}

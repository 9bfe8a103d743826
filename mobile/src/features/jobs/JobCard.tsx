import type { Advert } from '@hakobicho/domain/contract/jobs/jobs';
import { formatJobArea } from '@hakobicho/domain/jobs/prefectures';
import { formatYen } from '@hakobicho/domain/money';
import type { ReactNode } from 'react';
import { Box, Row } from '../../components/Box';
import { PressableCard } from '../../components/Card';
import { Text } from '../../components/Text';
import { formatShortDay } from '../../i18n/format';
import { t } from '../../i18n/messages/jobs';
import { JobBadge, type JobBadgeState } from './JobBadge';

export const formatPay = ({ pay, payUnit }: Advert): string => t(`pay.${payUnit}`, { pay: formatYen(pay) });

interface Props {
  job: Advert;
  badge?: JobBadgeState;
  /** Defaults to the poster's name. */
  caption?: string;
  onPress?: () => void;
}

export function JobCard({ job, badge, caption = job.posterName, onPress }: Props): ReactNode {
  return (
    <PressableCard onPress={onPress}>
      <Box className="gap-0.5">
        <Row>
          <Text variant="label" className="flex-1 text-accent">
            {formatShortDay(job.date)}・{t(`vehicle.${job.vehicleType}`)}
          </Text>
          {badge && <JobBadge state={badge} />}
        </Row>
        <Text variant="heading" numberOfLines={2}>
          {formatJobArea(job)}
        </Text>
        <Text variant="caption" numberOfLines={2}>
          {job.description}
        </Text>
      </Box>
      <Row className="border-t border-line pt-3">
        <Text variant="caption" numberOfLines={2} className="flex-1">
          {caption}
        </Text>
        <Text variant="heading">{formatPay(job)}</Text>
      </Row>
    </PressableCard>
  );
}

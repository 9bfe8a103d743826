import type { JobDetail } from '@hakobicho/domain/contract/jobs/board';
import { getJstDay, getYear, getToday } from '@hakobicho/domain/dates';
import { formatJobArea } from '@hakobicho/domain/jobs/prefectures';
import type { ReactNode } from 'react';
import { Box, Row } from '../../components/Box';
import { Card } from '../../components/Card';
import { DetailRows } from '../../components/DetailRows';
import { Text } from '../../components/Text';
import { formatDay, formatShortDay } from '../../i18n/format';
import { t } from '../../i18n/messages/jobs';
import { getJobBadgeState, JobBadge } from './JobBadge';
import { formatPay } from './JobCard';

export function AdvertCard({ job }: { job: JobDetail }): ReactNode {
  const isThisYear = getYear(job.date) === getYear(getToday());
  return (
    <Card>
      <Row>
        <Text variant="heading" className="flex-1">
          {formatJobArea(job)}
        </Text>
        <JobBadge state={getJobBadgeState(job)} />
      </Row>
      <Box>
        <Text variant="display">{formatPay(job)}</Text>
        <Text variant="caption">{t('payNote')}</Text>
      </Box>
      <DetailRows
        rows={[
          { label: t('date'), value: isThisYear ? formatShortDay(job.date) : formatDay(job.date) },
          { label: t('vehicleType'), value: t(`vehicle.${job.vehicleType}`) },
          { label: t('postedOn'), value: formatDay(getJstDay(job.createdAt)) },
        ]}
      />
      <Box className="border-t border-line pt-3">
        <Text variant="caption">{t('description')}</Text>
        <Text selectable>{job.description}</Text>
      </Box>
    </Card>
  );
}

export function PosterRows({ job }: { job: JobDetail }): ReactNode {
  const fields = ['posterName', 'posterAddress', 'posterContact'] as const;
  return <DetailRows rows={fields.map((field) => ({ label: t(field), value: job[field] }))} />;
}

import { type Application, getApplicationState } from '@hakobicho/domain/contract/jobs/applications';
import type { PropsWithChildren, ReactNode } from 'react';
import { Box, Row } from '../../components/Box';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { formatInstant } from '../../i18n/format';
import { JobBadge } from './JobBadge';

/** `children` are the actions on the application. */
export function ApplicationCard({
  application,
  children,
}: PropsWithChildren<{ application: Application }>): ReactNode {
  return (
    <Card role="group" aria-label={application.applicantName}>
      <Row>
        <Box className="flex-1">
          <Text variant="strong">{application.applicantName}</Text>
          <Text variant="caption">{formatInstant(application.createdAt)}</Text>
        </Box>
        <JobBadge state={getApplicationState(application)} />
      </Row>
      {application.message !== '' && <Text selectable>{application.message}</Text>}
      {children}
    </Card>
  );
}

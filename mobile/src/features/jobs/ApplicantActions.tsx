import {
  type Application,
  applicationRoutes,
  getApplicationState,
} from '@hakobicho/domain/contract/jobs/applications';
import type { ReactNode } from 'react';
import { mutateApi } from '../../api/mutations';
import { useConfirmedAction } from '../../api/useConfirmedAction';
import { Row } from '../../components/Box';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { t } from '../../i18n/messages/jobs';
import { useBlockConfirmation } from './useBlockConfirmation';

function DecisionButton({
  application,
  decision,
}: {
  application: Application;
  decision: 'accept' | 'reject';
}): ReactNode {
  const params = { id: application.jobId, applicationId: application.id };
  const deciding = useConfirmedAction(
    {
      title: t(`${decision}Title`, { name: application.applicantName }),
      message: t(`${decision}Message`),
      confirmLabel: t(decision),
      isDestructive: decision === 'reject',
    },
    () => mutateApi(applicationRoutes[decision], { params }),
  );
  return (
    <Button
      label={t(decision)}
      variant={decision === 'accept' ? 'primary' : 'secondary'}
      {...deciding}
      className="min-h-12 flex-1 rounded-2xl"
    />
  );
}

export function ApplicantActions({ application }: { application: Application }): ReactNode {
  const { id: applicationId, jobId, applicantName: name } = application;
  const confirmBlock = useBlockConfirmation(name, { jobId, applicationId });
  if (getApplicationState(application) !== 'pending') {
    return (
      <Button label={t('block')} variant="text" onPress={confirmBlock} className="-my-2 self-end px-0" />
    );
  }
  return (
    <Row className="gap-2">
      <IconButton icon="ban-outline" color="muted" label={t('block')} onPress={confirmBlock} />
      <DecisionButton application={application} decision="reject" />
      <DecisionButton application={application} decision="accept" />
    </Row>
  );
}

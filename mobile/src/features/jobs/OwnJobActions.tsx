import type { JobDetail } from '@hakobicho/domain/contract/jobs/board';
import { jobRoutes } from '@hakobicho/domain/contract/jobs/jobs';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { mutateApi } from '../../api/mutations';
import { useConfirmedAction } from '../../api/useConfirmedAction';
import { Row } from '../../components/Box';
import { Button } from '../../components/Button';
import { DeleteButton } from '../../components/form/DeleteButton';
import { t } from '../../i18n/messages/jobs';
import { showToast } from '../../store/toast';

export function OwnJobActions({ job }: { job: JobDetail }): ReactNode {
  const navigation = useNavigation();
  const params = { id: job.id };
  const closing = useConfirmedAction(
    { title: t('closeTitle'), message: t('closeMessage'), confirmLabel: t('close') },
    async () => {
      await mutateApi(jobRoutes.close, { params });
      showToast(t('closed'));
    },
  );
  return (
    <Row className="items-stretch justify-center">
      {job.takenDownAt === null && (
        <Button
          label={t('repost')}
          variant="secondary"
          onPress={() => navigation.navigate('JobForm', { copyFromId: job.id })}
          className="flex-1"
        />
      )}
      {job.status === 'open' ? (
        <Button label={t('close')} variant="secondary" {...closing} className="flex-1" />
      ) : (
        <DeleteButton
          message={t('deleteMessage')}
          deleteRecord={() => mutateApi(jobRoutes.remove, { params })}
          onDeleted={navigation.goBack}
        />
      )}
    </Row>
  );
}

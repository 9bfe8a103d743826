import type { JobDetail } from '@hakobicho/domain/contract/jobs/board';
import { jobRoutes } from '@hakobicho/domain/contract/jobs/jobs';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { mutateApi, useAction } from '../../api/mutations';
import { DeleteButton } from '../../components/form/DeleteButton';
import { MenuGroup, type MenuRow } from '../../components/MenuGroup';
import { Notice } from '../../components/Notice';
import { t } from '../../i18n/messages/jobs';
import { requestConfirmation } from '../../store/confirmation';
import { showToast } from '../../store/toast';
import { PosterSection } from './AdvertCards';
import { ApplicantList } from './ApplicantList';

/** What a poster sees below the advert. */
export function OwnJobSections({ job }: { job: JobDetail }): ReactNode {
  const navigation = useNavigation();
  const params = { id: job.id };
  const isOpen = job.status === 'open';
  const closing = useAction(async () => {
    await mutateApi(jobRoutes.close, { params });
    showToast(t('closed'));
  });
  const repostRow: MenuRow = {
    icon: 'copy-outline',
    label: t('repost'),
    onPress: () => navigation.navigate('JobForm', { copyFromId: job.id }),
  };
  const closeRow: MenuRow = {
    icon: 'remove-circle-outline',
    label: t('close'),
    onPress: () =>
      requestConfirmation({
        title: t('closeTitle'),
        message: t('closeMessage'),
        confirmLabel: t('close'),
        isDestructive: true,
        onConfirm: () => closing.mutate(),
      }),
  };
  return (
    <>
      {job.takenDownAt !== null && <Notice tone="danger" message={t('takenDownNote')} />}
      {isOpen && job.posterAddress === '' && <Notice tone="caution" message={t('addressMissing')} />}
      <ApplicantList job={job} />
      <PosterSection job={job} />
      {job.takenDownAt === null && <MenuGroup rows={isOpen ? [repostRow, closeRow] : [repostRow]} />}
      <DeleteButton
        message={t('deleteMessage')}
        deleteRecord={() => mutateApi(jobRoutes.remove, { params })}
        onDeleted={navigation.goBack}
      />
    </>
  );
}

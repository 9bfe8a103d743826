import type { JobDetail } from '@hakobicho/domain/contract/jobs/board';
import { jobRoutes } from '@hakobicho/domain/contract/jobs/jobs';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { mutateApi } from '../../api/mutations';
import { useConfirmedAction } from '../../api/useConfirmedAction';
import { DeleteButton } from '../../components/form/DeleteButton';
import { MenuGroup, type MenuRow } from '../../components/MenuGroup';
import { Notice } from '../../components/Notice';
import { t } from '../../i18n/messages/jobs';
import { showToast } from '../../store/toast';
import { PosterSection } from './AdvertCards';
import { ApplicantList } from './ApplicantList';

/** What a poster sees below the advert. */
export function OwnJobSections({ job }: { job: JobDetail }): ReactNode {
  const navigation = useNavigation();
  const params = { id: job.id };
  const isOpen = job.status === 'open';
  const closing = useConfirmedAction(
    { title: t('closeTitle'), message: t('closeMessage'), confirmLabel: t('close') },
    async () => {
      await mutateApi(jobRoutes.close, { params });
      showToast(t('closed'));
    },
  );
  const repostRow: MenuRow = {
    icon: 'copy-outline',
    label: t('repost'),
    onPress: () => navigation.navigate('JobForm', { copyFromId: job.id }),
  };
  const closeRow: MenuRow = { icon: 'remove-circle-outline', label: t('close'), onPress: closing.onPress };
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

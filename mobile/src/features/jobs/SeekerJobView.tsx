import { getApplicationState } from '@hakobicho/domain/contract/jobs/applications';
import { boardRoutes, type JobDetail } from '@hakobicho/domain/contract/jobs/board';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { mutateApi } from '../../api/mutations';
import { useConfirmedAction } from '../../api/useConfirmedAction';
import { Button } from '../../components/Button';
import { Card, Section } from '../../components/Card';
import { MenuGroup } from '../../components/MenuGroup';
import { t } from '../../i18n/messages/jobs';
import { AdvertCard, PosterRows } from './AdvertCards';
import { ApplicationCard } from './ApplicationCard';
import { MatchCard } from './MatchCard';
import { useBlockConfirmation } from './useBlockConfirmation';

/** The view of `job` for any business but its poster. */
export function SeekerJobView({ job }: { job: JobDetail }): ReactNode {
  const navigation = useNavigation();
  const params = { id: job.id };
  const confirmBlock = useBlockConfirmation(job.posterName, { jobId: job.id }, navigation.goBack);
  const withdrawal = useConfirmedAction(
    { title: t('withdrawTitle'), message: t('withdrawMessage'), confirmLabel: t('withdrawConfirm') },
    () => mutateApi(boardRoutes.withdrawApplication, { params }),
  );

  return (
    <>
      {job.contact && <MatchCard contact={job.contact} />}
      <AdvertCard job={job} />
      {job.application && (
        <Section title={t('ownApplication')}>
          <ApplicationCard application={job.application}>
            {getApplicationState(job.application) === 'pending' && (
              <Button label={t('withdraw')} variant="secondary" {...withdrawal} />
            )}
          </ApplicationCard>
        </Section>
      )}
      <Section title={t('poster')}>
        <Card>
          <PosterRows job={job} />
        </Card>
      </Section>
      <MenuGroup
        rows={[
          {
            icon: 'flag-outline',
            tone: 'muted',
            label: t('report'),
            onPress: () => navigation.navigate('JobReport', params),
          },
          { icon: 'ban-outline', tone: 'muted', label: t('block'), onPress: confirmBlock },
        ]}
      />
    </>
  );
}

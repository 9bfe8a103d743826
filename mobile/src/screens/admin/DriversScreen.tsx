import { driverRoutes } from '@hakobicho/domain/contract/team/drivers';
import { invitationRoutes } from '@hakobicho/domain/contract/team/invitations';
import type { ReactNode } from 'react';
import { useAllItems, useApiQuery } from '../../api/queries';
import { Section } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { UpgradeCard } from '../../features/billing/UpgradeCard';
import { DriverList } from '../../features/team/DriverList';
import { InvitationCard } from '../../features/team/InvitationCard';
import { InviteForm } from '../../features/team/InviteForm';
import { SeatsCard } from '../../features/team/SeatsCard';
import { t } from '../../i18n/messages/drivers';
import { t as tShifts } from '../../i18n/messages/shifts';
import type { ScreenProps } from '../../types/navigation';

export function DriversScreen({ navigation }: ScreenProps<'Drivers'>): ReactNode {
  const driversQuery = useApiQuery(driverRoutes.list, {});
  const invitationsQuery = useAllItems(invitationRoutes.list, {});
  return (
    <Screen
      title={t('title')}
      isRefreshable
      headerRight={
        <IconButton
          icon="calendar-outline"
          color="accent"
          label={tShifts('title')}
          onPress={() => navigation.navigate('Shifts')}
        />
      }
    >
      <QueryView query={driversQuery}>
        {({ seats, drivers }) => (
          <>
            {seats.limit === 0 ? <UpgradeCard feature="drivers" /> : <SeatsCard seats={seats} />}
            {seats.used < seats.limit && <InviteForm />}
            <QueryView query={invitationsQuery}>
              {(invitations) =>
                invitations.length > 0 && (
                  <Section title={t('invitations')}>
                    {invitations.map((invitation) => (
                      <InvitationCard key={invitation.id} invitation={invitation} />
                    ))}
                  </Section>
                )
              }
            </QueryView>
            <DriverList drivers={drivers} />
            {seats.limit > 0 && seats.used === 0 && (
              <EmptyState icon="people-outline" title={t('emptyTitle')} hint={t('emptyHint')} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

import { driverRoutes } from '@hakobicho/domain/contract/team/drivers';
import { invitationRoutes } from '@hakobicho/domain/contract/team/invitations';
import type { ReactNode } from 'react';
import { useAllItems, useApiQuery } from '../../api/queries';
import { Section } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { UpgradeCard } from '../../features/billing/UpgradeCard';
import { ShiftCalendarButton } from '../../features/shifts/ShiftCalendarButton';
import { DriverList } from '../../features/team/DriverList';
import { InvitationCard } from '../../features/team/InvitationCard';
import { InviteForm } from '../../features/team/InviteForm';
import { SeatsCard } from '../../features/team/SeatsCard';
import { t } from '../../i18n/messages/drivers';

export function DriversScreen(): ReactNode {
  const driversQuery = useApiQuery(driverRoutes.list, {});
  const invitationsQuery = useAllItems(invitationRoutes.list, {});
  return (
    <Screen title={t('title')} isRefreshable headerRight={<ShiftCalendarButton />}>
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

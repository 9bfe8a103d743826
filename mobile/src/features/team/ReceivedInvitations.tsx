import { joinRoutes } from '@hakobicho/domain/contract/team/invitations';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/queries';
import { MenuGroup } from '../../components/MenuGroup';
import { t } from '../../i18n/messages/memberships';

/** Renders nothing unless the user has a pending invitation. */
export function ReceivedInvitations(): ReactNode {
  const navigation = useNavigation();
  const invitations = useApiQuery(joinRoutes.list, {}).data ?? [];
  return (
    <MenuGroup
      title={t('receivedInvitations')}
      rows={invitations.map(({ token, businessName }) => ({
        icon: 'mail-unread-outline',
        label: businessName,
        hint: t('invitedAsDriver'),
        onPress: () => navigation.navigate('Join', { token }),
      }))}
    />
  );
}

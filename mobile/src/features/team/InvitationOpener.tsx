import { joinRoutes, type ReceivedInvitation } from '@hakobicho/domain/contract/team/invitations';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { callApi } from '../../api/client';
import { useSession } from '../../store/session';
import { hasUnsavedForm } from '../../store/unsavedForms';

/** At sign-in and at start-up, opens Join for a pending invitation that it has not opened before. */
export function InvitationOpener(): null {
  const navigation = useNavigation();

  useEffect(() => {
    let isMounted = true;

    function openNewInvitation(invitations: ReceivedInvitation[]): void {
      const { promptedInvitationTokens } = useSession.getState();
      const invitation = invitations.find(({ token }) => !promptedInvitationTokens.includes(token));
      if (!isMounted || !invitation || hasUnsavedForm()) return;
      useSession.setState({ promptedInvitationTokens: [...promptedInvitationTokens, invitation.token] });
      const isJoinOpen = navigation.getState()?.routes.some(({ name }) => name === 'Join');
      if (!isJoinOpen) navigation.navigate('Join', { token: invitation.token });
    }

    // A failure needs no message: the next start checks again, and the business switcher lists invitations.
    callApi(joinRoutes.list, {}, { isBackground: true }).then(openNewInvitation, () => undefined);
    return () => {
      isMounted = false;
    };
  }, [navigation]);

  return null;
}

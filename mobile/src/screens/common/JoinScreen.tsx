import { joinRoutes } from '@hakobicho/domain/contract/team/invitations';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/queries';
import { Button } from '../../components/Button';
import { QueryScreen } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { InvitationOffer } from '../../features/team/InvitationOffer';
import { findInvitationProblem, InvitationProblem } from '../../features/team/InvitationProblem';
import { AcceptActions, SignInActions } from '../../features/team/JoinActions';
import { tCommon } from '../../i18n/messages/common';
import { t } from '../../i18n/messages/memberships';
import { useAccount } from '../../store/session';
import type { ScreenProps } from '../../types/navigation';

export function JoinScreen({ navigation, route }: ScreenProps<'Join'>): ReactNode {
  const { token } = route.params;
  const isSignedIn = useAccount() !== null;
  const query = useApiQuery(isSignedIn ? joinRoutes.get : joinRoutes.preview, { params: { token } });
  const problem = findInvitationProblem(query.error);

  if (problem) {
    return (
      <Screen
        title={t('joinTitle')}
        footer={<Button label={tCommon('close')} variant="secondary" onPress={navigation.goBack} />}
      >
        <InvitationProblem problem={problem} />
      </Screen>
    );
  }
  return (
    <QueryScreen title={t('joinTitle')} query={query}>
      {(invitation) => (
        <Screen
          title={t('joinTitle')}
          footer={isSignedIn ? <AcceptActions token={token} /> : <SignInActions token={token} />}
        >
          <InvitationOffer invitation={invitation} />
        </Screen>
      )}
    </QueryScreen>
  );
}

import { joinRoutes } from '@hakobicho/domain/contract/team/invitations';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { callApi } from '../../api/client';
import { useAction } from '../../api/mutations';
import { queryClient } from '../../api/queryClient';
import { Button } from '../../components/Button';
import { confirmDiscard } from '../../components/form/confirmDiscard';
import { Text } from '../../components/Text';
import { t as tAuth } from '../../i18n/messages/auth';
import { t } from '../../i18n/messages/memberships';
import { usePendingLink } from '../../store/pendingLink';
import { showToast } from '../../store/toast';
import { hasUnsavedForm } from '../../store/unsavedForms';
import { refreshAccount } from '../auth/SessionMonitor';
import { useOpenBusiness } from './useOpenBusiness';

export function AcceptActions({ token }: { token: string }): ReactNode {
  const navigation = useNavigation();
  const openBusiness = useOpenBusiness();
  const acceptance = useAction(async () => {
    try {
      const { businessId, businessName } = await callApi(joinRoutes.accept, { params: { token } });
      await refreshAccount();
      openBusiness(businessId);
      showToast(t('joined', { businessName }));
    } finally {
      // Invalidating any earlier would show the invitation as used while Join is still open.
      void queryClient.invalidateQueries();
    }
  });

  // A link can open Join above a form, and joining closes every screen.
  function acceptInvitation(): void {
    if (hasUnsavedForm()) confirmDiscard(acceptance.mutate);
    else acceptance.mutate();
  }

  return (
    <>
      <Button label={t('accept')} isLoading={acceptance.isPending} onPress={acceptInvitation} />
      <Button label={t('later')} variant="text" onPress={navigation.goBack} />
    </>
  );
}

/** Join opens again after registering or signing in. */
export function SignInActions({ token }: { token: string }): ReactNode {
  const navigation = useNavigation();

  function openAuthScreen(name: 'Register' | 'SignIn'): void {
    usePendingLink.setState({ path: `/join/${token}` });
    navigation.navigate(name);
  }

  return (
    <>
      <Text variant="caption" className="text-center">
        {t('signInNote')}
      </Text>
      <Button label={tAuth('register')} onPress={() => openAuthScreen('Register')} />
      <Button label={tAuth('signIn')} variant="secondary" onPress={() => openAuthScreen('SignIn')} />
    </>
  );
}

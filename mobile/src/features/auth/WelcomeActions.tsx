import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAction } from '../../api/mutations';
import { queryClient } from '../../api/queryClient';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { tError } from '../../i18n/errors';
import { t } from '../../i18n/messages/auth';
import { tCommon } from '../../i18n/messages/common';
import { useSession } from '../../store/session';
import { refreshAccount } from './SessionMonitor';

export function WelcomeActions(): ReactNode {
  const navigation = useNavigation();
  const reason = useSession((session) => session.interruption?.reason);
  const reconnection = useAction(async () => {
    await refreshAccount();
    void queryClient.invalidateQueries();
  });

  if (reason === 'unreachable') {
    return (
      <>
        <Notice tone="caution" message={tError(reason)} />
        <Button label={tCommon('retry')} isLoading={reconnection.isPending} onPress={reconnection.mutate} />
        <Button
          label={t('continueOffline')}
          variant="secondary"
          onPress={() => useSession.setState({ interruption: null, isWorkingOffline: true })}
        />
      </>
    );
  }
  return (
    <>
      {reason && <Notice tone="caution" message={tError(reason)} />}
      <Button label={t('register')} onPress={() => navigation.navigate('Register')} />
      <Button label={t('signIn')} variant="secondary" onPress={() => navigation.navigate('SignIn')} />
    </>
  );
}

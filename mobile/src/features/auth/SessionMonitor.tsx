import { authRoutes } from '@hakobicho/domain/contract/auth';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { callApi } from '../../api/client';
import { useAccount, useSession } from '../../store/session';

/** Reloads the memberships and plans in the session. */
export async function refreshAccount(): Promise<null> {
  const account = await callApi(authRoutes.me, {});
  if (useSession.getState().account?.id === account.id) useSession.setState({ account, interruption: null });
  return null;
}

/** Keeps the account current, and opens Welcome when the session is interrupted. */
export function SessionMonitor(): null {
  const navigation = useNavigation();
  const interruption = useSession((session) => session.interruption);
  useQuery({ queryKey: [useAccount()?.id, 'account'], queryFn: refreshAccount });

  useEffect(() => {
    const isWelcomeOpen = navigation.getState()?.routes.some(({ name }) => name === 'Welcome');
    if (interruption && !isWelcomeOpen) navigation.navigate('Welcome');
  }, [interruption, navigation]);

  return null;
}

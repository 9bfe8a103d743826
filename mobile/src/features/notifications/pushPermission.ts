import { useQuery } from '@tanstack/react-query';
import { queryClient } from '../../api/queryClient';
import { getDeviceServices } from '../../services/device';
import type { PushPermission } from '../../services/push';

const QUERY_KEY = ['pushPermission'];

/** Read again each time the app returns to the foreground, as it does from the system settings. */
export function usePushPermission(): PushPermission | undefined {
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => getDeviceServices().push.getPermission(),
    networkMode: 'always',
    staleTime: 0,
  }).data;
}

export function canShowNotifications(permission: PushPermission | undefined): boolean {
  return permission === 'granted' || permission === 'inexact';
}

export async function requestPushPermission(): Promise<void> {
  await getDeviceServices().push.register();
  await queryClient.invalidateQueries({ queryKey: QUERY_KEY });
}

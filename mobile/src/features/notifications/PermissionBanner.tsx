import type { ReactNode } from 'react';
import { useAction } from '../../api/mutations';
import { Notice } from '../../components/Notice';
import { t } from '../../i18n/messages/notifications';
import { getDeviceServices } from '../../services/device';
import { requestPushPermission, usePushPermission } from './pushPermission';

/** Renders nothing while reminders can be delivered on time. */
export function PermissionBanner(): ReactNode {
  const permission = usePushPermission();
  const request = useAction(requestPushPermission);
  const openSettings = useAction(() => getDeviceServices().push.openSettings());
  if (permission === undefined || permission === 'granted') return null;
  const action =
    permission === 'undetermined'
      ? { label: t('allowNotifications'), onPress: request.mutate }
      : { label: t('openSettings'), onPress: openSettings.mutate };
  return <Notice tone="caution" message={t(`permission.${permission}`)} action={action} />;
}

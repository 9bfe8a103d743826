import {
  notificationRoutes,
  type ScheduledReminder,
} from '@hakobicho/domain/contract/notifications/notifications';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApiQuery } from '../../api/queries';
import { useLanguage } from '../../i18n/defineMessages';
import { t } from '../../i18n/messages/notifications';
import { getDeviceServices } from '../../services/device';
import { showToast } from '../../store/toast';
import { canShowNotifications, requestPushPermission, usePushPermission } from './pushPermission';

const POLL_INTERVAL_MS = 5 * 60_000;

/** Keeps the device's schedule equal to the API's. Every write invalidates the query, which reschedules. */
export function ReminderScheduler(): null {
  const language = useLanguage();
  const permission = usePushPermission();
  const { data: reminders } = useApiQuery(
    notificationRoutes.listReminders,
    { query: { language } },
    { refetchInterval: POLL_INTERVAL_MS },
  );
  const { mutate: requestPermission } = useMutation({ mutationFn: requestPushPermission });
  const { mutate: scheduleReminders } = useMutation({
    mutationFn: (schedule: ScheduledReminder[]) => getDeviceServices().push.scheduleLocal(schedule),
    onError: () => showToast(t('scheduleFailed'), 'danger'),
  });
  const isAllowed = canShowNotifications(permission);
  // The system prompt waits until the user has something to be reminded of.
  const shouldRequestPermission = permission === 'undetermined' && Boolean(reminders?.length);

  useEffect(() => {
    if (shouldRequestPermission) requestPermission();
  }, [shouldRequestPermission, requestPermission]);

  // Depends on `permission` too, because Android fixes an alarm's precision when it is scheduled.
  useEffect(() => {
    if (reminders && isAllowed) scheduleReminders(reminders);
  }, [reminders, isAllowed, permission, scheduleReminders]);

  return null;
}

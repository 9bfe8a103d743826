import { NotificationAnnouncer } from '../../features/notifications/NotificationAnnouncer';
import { ReminderScheduler } from '../../features/notifications/ReminderScheduler';
import { TargetOpener } from '../../features/notifications/TargetOpener';
import { NotificationsScreen } from '../../screens/common/NotificationsScreen';
import type { Area } from '../area';

declare module '../../types/navigation' {
  interface ScreenParams {
    Notifications: undefined;
  }
}

export const notificationsArea: Area = {
  tabs: { DriverNotifications: NotificationsScreen },
  screens: { Notifications: { component: NotificationsScreen, path: 'notifications', audience: 'user' } },
  sessionComponents: [TargetOpener, ReminderScheduler, NotificationAnnouncer],
};

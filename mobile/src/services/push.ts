import type {
  NotificationTarget,
  ScheduledReminder,
} from '@hakobicho/domain/contract/notifications/notifications';

/** `inexact` is granted without Android's exact alarms, so a reminder can arrive late. */
export type PushPermission = 'undetermined' | 'denied' | 'inexact' | 'granted';

export interface LocalNotification extends NotificationTarget {
  title: string;
  body: string;
}

export interface PushService {
  getPermission(): Promise<PushPermission>;
  /** Asks the user for permission to show notifications. */
  register(): Promise<void>;
  /** Opens the system page on which the missing permission is granted. */
  openSettings(): Promise<void>;
  /** Replaces every scheduled reminder with `reminders`. */
  scheduleLocal(reminders: ScheduledReminder[]): Promise<void>;
  showNow(notification: LocalNotification): Promise<void>;
  /** Removes scheduled and delivered notifications. */
  clearAll(): Promise<void>;
  /** Reports each tap, including the one that launched the app. Returns the unsubscribe function. */
  onOpen(listener: (target: NotificationTarget) => void): () => void;
}

import type { NotificationTarget } from '@hakobicho/domain/contract/notifications/notifications';
import type { LocalNotification, PushPermission, PushService } from '@hakobicho/mobile/src/services/push';

/** `setTimeout` fires immediately when its delay exceeds this. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

const PERMISSIONS: Record<NotificationPermission, PushPermission> = {
  default: 'undetermined',
  granted: 'granted',
  denied: 'denied',
};

const openListeners = new Set<(target: NotificationTarget) => void>();
const shownNotifications: Notification[] = [];
let timers: ReturnType<typeof setTimeout>[] = [];

function showNotification({ title, body, businessId, targetRoute, targetId }: LocalNotification): void {
  if (Notification.permission !== 'granted') return;
  const notification = new Notification(title, { body });
  notification.onclick = () => {
    window.focus();
    notification.close();
    for (const listener of openListeners) listener({ businessId, targetRoute, targetId });
  };
  shownNotifications.push(notification);
}

/** Shows reminders as browser notifications, for as long as the page stays open. */
export const browserPushService: PushService = {
  getPermission: async () => PERMISSIONS[Notification.permission],
  register: async () => void (await Notification.requestPermission()),
  openSettings: async () => window.alert('Allow notifications for this site in the browser’s address bar.'),
  showNow: async (notification) => showNotification(notification),
  async scheduleLocal(reminders) {
    timers.forEach(clearTimeout);
    timers = reminders.flatMap((reminder) => {
      const delayMs = Date.parse(reminder.fireAt) - Date.now();
      return delayMs > 0 && delayMs <= MAX_TIMEOUT_MS
        ? [setTimeout(() => showNotification(reminder), delayMs)]
        : [];
    });
  },
  async clearAll() {
    timers.forEach(clearTimeout);
    for (const notification of shownNotifications.splice(0)) notification.close();
  },
  onOpen(listener) {
    openListeners.add(listener);
    return () => void openListeners.delete(listener);
  },
};

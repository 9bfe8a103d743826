import { defineMessages } from '../defineMessages';

export const t = defineMessages('notifications', {
  title: ['お知らせ', 'Notifications'],
  titleWithUnread: ['お知らせ（未読{{unreadCount}}件）', 'Notifications ({{unreadCount}} unread)'],
});

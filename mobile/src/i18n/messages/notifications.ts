import { defineMessages } from '../defineMessages';

export const t = defineMessages('notifications', {
  title: ['お知らせ', 'Notifications'],
  titleWithUnread: ['お知らせ（未読{{unreadCount}}件）', 'Notifications ({{unreadCount}} unread)'],
  unread: ['未読', 'Unread'],
  seeDetails: ['詳細を見る', 'See details'],
  markRead: ['既読にする', 'Mark as read'],
  markAllRead: ['すべて既読', 'Mark all read'],
  empty: ['お知らせはありません', 'No notifications'],
  emptyHint: [
    'シフトや期限のリマインダー、届いた連絡がここに並びます。',
    'Reminders of shifts and due dates, and news from others, appear here.',
  ],
  noUnread: ['未読はありません', 'Nothing unread'],
  noUnreadHint: ['読んだお知らせは「すべて」にあります。', 'What you have read is under “All”.'],
  targetMissing: [
    'このお知らせの内容は、もう表示できません。',
    'What this notification refers to is no longer available.',
  ],
  'permission.undetermined': [
    '通知が許可されていません。許可すると、点呼の時間や大切な期限をお知らせします。',
    'Notifications are not allowed. Allow them to be reminded of roll-calls and due dates.',
  ],
  'permission.denied': [
    '通知がオフのため、点呼の時間や大切な期限をお知らせできません。',
    'Notifications are off, so you will not be reminded of roll-calls or due dates.',
  ],
  'permission.inexact': [
    '「アラームとリマインダー」が許可されていないため、点呼のお知らせが遅れることがあります。',
    '“Alarms & reminders” is not allowed, so roll-call reminders can arrive late.',
  ],
  scheduleFailed: [
    'この端末にリマインダーを設定できませんでした。',
    'Reminders could not be scheduled on this device.',
  ],
  allowNotifications: ['通知を許可する', 'Allow notifications'],
  openSettings: ['設定を開く', 'Open settings'],
});

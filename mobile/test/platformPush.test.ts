import { randomUUID } from 'expo-crypto';
import * as Notifications from 'expo-notifications';
import { pushService } from '../platform/push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getExactAlarmPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const TARGET = { businessId: randomUUID(), targetRoute: 'SafetyHome', targetId: null };
const buildReminder = (year: number) => ({
  ...TARGET,
  title: 'title',
  body: 'body',
  fireAt: `${year}-01-01T00:00:00.000Z`,
});

let scheduledDates;
beforeEach(() => {
  scheduledDates = [];
  Notifications.scheduleNotificationAsync.mockImplementation(async ({ trigger }) =>
    scheduledDates.push(trigger.date),
  );
  Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () => scheduledDates.splice(0));
});

it('replaces the previous schedule', async () => {
  await pushService.scheduleLocal([buildReminder(2098)]);
  await pushService.scheduleLocal([buildReminder(2099)]);
  expect(scheduledDates).toEqual([Date.UTC(2099)]);
});

it('skips a reminder whose time has passed', async () => {
  await pushService.scheduleLocal([buildReminder(2020)]);
  expect(scheduledDates).toEqual([]);
});

it('leaves nothing scheduled when clearAll is called during scheduling', async () => {
  await Promise.all([
    pushService.scheduleLocal([buildReminder(2098), buildReminder(2099)]),
    pushService.clearAll(),
  ]);
  expect(scheduledDates).toEqual([]);
});

it('reports the tap that launched the app once', () => {
  const data = { businessId: TARGET.businessId, targetRoute: TARGET.targetRoute };
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data } } },
  });
  Notifications.clearLastNotificationResponse.mockImplementation(() =>
    Notifications.getLastNotificationResponse.mockReturnValue(null),
  );
  const listener = jest.fn();
  pushService.onOpen(listener);
  pushService.onOpen(listener);
  expect(listener.mock.calls).toEqual([[TARGET]]);
});

it.each([
  ['undetermined', { granted: false, canAskAgain: true }, true],
  ['denied', { granted: false, canAskAgain: false }, true],
  ['inexact', { granted: true }, false],
  ['granted', { granted: true }, true],
])('reports the permission %s', async (expected, permission, hasExactAlarms) => {
  Notifications.getPermissionsAsync.mockResolvedValue(permission);
  Notifications.getExactAlarmPermissionsAsync.mockResolvedValue({ granted: hasExactAlarms });
  expect(await pushService.getPermission()).toBe(expected);
});

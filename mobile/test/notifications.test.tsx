import { notificationRoutes } from '@hakobicho/domain/contract/notifications/notifications';
import { act, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import { queryClient } from '../src/api/queryClient';
import { endSession } from '../src/api/session';
import { useToastStore } from '../src/store/toast';
import { createBusinessApi } from './support/businessApi';
import { createDeviceServices } from './support/deviceServices';
import { fillField, pressButton, renderApp } from './support/renderApp';

let backend;
let services;
let target;
let reminders;

const buildReminder = () => ({ ...target, title: '車検', body: '本文', fireAt: '2099-01-01T00:00:00.000Z' });

beforeEach(() => {
  backend = createBusinessApi();
  services = createDeviceServices();
  target = { businessId: backend.business.id, targetRoute: 'Profile', targetId: null };
  reminders = [];
  backend.api.handleRoute(notificationRoutes.listReminders, () => reminders);
});

describe('the device schedule', () => {
  it('is replaced after a write', async () => {
    await renderApp('vehicles/edit', backend, services);
    await waitFor(() => expect(services.push.scheduleLocal).toHaveBeenCalledWith([]));
    reminders = [buildReminder()];
    await fillField('ナンバー', '品川 480 り 12-34');
    await pressButton('保存');
    await waitFor(() => expect(services.push.scheduleLocal).toHaveBeenLastCalledWith(reminders));
  });

  it('is set once the user grants the permission that it asks for', async () => {
    reminders = [buildReminder()];
    services.push.getPermission.mockResolvedValue('undetermined');
    services.push.register.mockImplementation(
      async () => void services.push.getPermission.mockResolvedValue('granted'),
    );
    await renderApp('menu', backend, services);
    await waitFor(() => expect(services.push.scheduleLocal).toHaveBeenCalledWith(reminders));
  });

  it('is cleared when the session ends', async () => {
    await renderApp('menu', backend, services);
    await waitFor(() => expect(services.push.scheduleLocal).toHaveBeenCalled());
    await act(endSession);
    expect(services.push.clearAll).toHaveBeenCalledTimes(1);
  });

  it('is cleared when the app starts signed out', async () => {
    services.tokens.readToken.mockResolvedValue(null);
    await renderApp('welcome', backend, services);
    await screen.findByRole('button', { name: 'ログイン' });
    expect(services.push.clearAll).toHaveBeenCalled();
  });
});

describe('a tap that launches the app', () => {
  beforeEach(() => {
    services.push.onOpen.mockImplementation((listener) => {
      listener(target);
      return jest.fn();
    });
  });

  it('opens its target', async () => {
    await renderApp('menu', backend, services);
    expect(await screen.findByDisplayValue('山田 太郎')).toBeOnTheScreen();
  });

  it.each([
    ['screen', { targetRoute: 'RemovedScreen' }],
    ['business', { businessId: randomUUID() }],
  ])('says so when its %s is gone', async (_name, fields) => {
    Object.assign(target, fields);
    await renderApp('menu', backend, services);
    expect(await screen.findByText(/もう表示できません/)).toBeOnTheScreen();
  });
});

describe('a notification that arrives while the app runs', () => {
  const buildItem = (type, createdAt) => ({
    ...target,
    id: type,
    type,
    title: type,
    body: '',
    readAt: null,
    createdAt,
  });

  /** Starts the app with one older unread notification, then delivers `newItems`, newest first. */
  async function deliverNotifications(newItems) {
    const items = [buildItem('inquiry_opened', '2027-01-08T00:00:00.000Z')];
    backend.api.handleRoute(notificationRoutes.list, () => ({ items, nextCursor: null }));
    backend.api.handleRoute(notificationRoutes.unreadCount, () => ({
      count: items.length,
      latestAt: items[0].createdAt,
    }));
    await renderApp('notifications', backend, services);
    await screen.findByText('未読 1');
    items.unshift(...newItems);
    await act(() => queryClient.invalidateQueries());
  }

  it('gets a banner, unlike an older one or a reminder', async () => {
    const event = buildItem('alcohol_detected', '2027-01-08T01:00:00.000Z');
    await deliverNotifications([buildItem('shift_reminder', '2027-01-08T02:00:00.000Z'), event]);
    await waitFor(() => expect(services.push.showNow.mock.calls).toEqual([[event]]));
  });

  it('gets the first banner when it is urgent', async () => {
    const event = buildItem('alcohol_detected', '2027-01-08T01:00:00.000Z');
    await deliverNotifications([buildItem('driver_joined', '2027-01-08T02:00:00.000Z'), event]);
    await waitFor(() => expect(services.push.showNow).toHaveBeenNthCalledWith(1, event));
  });

  it('gets a toast when the permission is denied', async () => {
    services.push.getPermission.mockResolvedValue('denied');
    await deliverNotifications([buildItem('alcohol_detected', '2027-01-08T01:00:00.000Z')]);
    await waitFor(() =>
      expect(useToastStore.getState().toast).toEqual({ message: 'alcohol_detected', tone: 'danger' }),
    );
  });
});

import { dutyRoutes } from '@hakobicho/domain/contract/safety/duties';
import { syncRoutes } from '@hakobicho/domain/contract/safety/sync';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import { notificationAsync } from 'expo-haptics';
import { ApiError } from '../src/api/errors';
import { createBusinessApi } from './support/businessApi';
import { fillField, pressButton, renderApp } from './support/renderApp';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
}));

/** Saves a roll-call while every sync request gets a 401. Returns the sync handler. */
async function saveRollCall(reading: string) {
  const backend = createBusinessApi();
  const id = randomUUID();
  const dates = { shakenExpiresOn: null, insuranceExpiresOn: null, archivedAt: null };
  backend.vehicles.set(id, { id, plate: '品川 480 り 12-34', model: '', odometerKm: 0, ...dates });
  const handleSync = jest.fn().mockRejectedValue(new ApiError('unauthorized'));
  backend.api.handleRoute(syncRoutes.push, handleSync);
  backend.api.handleRoute(dutyRoutes.recent, () => ({ rollCalls: [], inspections: [], trips: [] }));

  await renderApp('roll-calls/edit', backend);
  await fillField('アルコール測定値', reading);
  await fireEvent.press(screen.getByRole('checkbox', { name: 'アルコール検知器を使用した' }));
  await pressButton('保存');
  return handleSync;
}

it('stays on the queued record when background sync gets a 401', async () => {
  const handleSync = await saveRollCall('0');
  await waitFor(() => expect(handleSync).toHaveBeenCalled());
  expect(await screen.findByText('送信待ち')).toBeOnTheScreen();
});

it('plays the error haptic for a failed roll-call', async () => {
  await saveRollCall('0.2');
  await waitFor(() => expect(notificationAsync).toHaveBeenLastCalledWith('error'));
});

it("offers the day's first step when the recent records fail to load", async () => {
  const backend = createBusinessApi();
  backend.api.handleRoute(dutyRoutes.recent, jest.fn().mockRejectedValue(new ApiError('internal')));
  await renderApp('operations', backend);
  expect(await screen.findByRole('button', { name: '日常点検を始める' })).toBeOnTheScreen();
});

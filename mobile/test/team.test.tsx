import { joinRoutes } from '@hakobicho/domain/contract/team/invitations';
import { shiftRoutes } from '@hakobicho/domain/contract/team/shifts';
import { screen } from '@testing-library/react-native';
import { createBusinessApi } from './support/businessApi';
import { fillField, pressButton, renderApp } from './support/renderApp';

it('opens Driver Home after accepting an invitation from its link', async () => {
  const backend = createBusinessApi({ role: 'driver', plan: 'team' });
  const membership = backend.account.memberships.pop();
  const invitation = { ...membership, token: 'abc', expiresAt: '2027-03-01T00:00:00.000Z' };
  backend.api.handleRoute(joinRoutes.get, () => invitation);
  backend.api.handleRoute(joinRoutes.accept, () => {
    backend.account.memberships = [membership];
    return invitation;
  });
  backend.api.handleRoute(shiftRoutes.listUpcoming, () => []);

  await renderApp('join/abc', { ...backend, account: { ...backend.account } });
  await pressButton('参加する');

  expect(await screen.findByText('今日のシフトはありません')).toBeOnTheScreen();
});

it('saves times typed on the number pad as an overnight shift in JST', async () => {
  const backend = createBusinessApi();
  const shifts = backend.api.handleRecords(shiftRoutes, (body) => ({
    ...body,
    seriesId: null,
    declinedAt: null,
    declineReason: '',
  }));

  await renderApp(`shift-editor?day=2027-03-01&driverUserId=${backend.account.id}`, backend);
  await fillField('開始', '2230');
  await fillField('終了', '600');
  await pressButton('保存');
  await screen.findByText('保存しました');

  expect([...shifts.values()]).toMatchObject([
    { start: '2027-03-01T13:30:00.000Z', end: '2027-03-01T21:00:00.000Z' },
  ]);
});

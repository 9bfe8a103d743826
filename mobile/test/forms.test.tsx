import { clientRoutes } from '@hakobicho/domain/contract/clients';
import { vehicleRoutes } from '@hakobicho/domain/contract/vehicles';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { AccessibilityInfo } from 'react-native';
import { ApiError } from '../src/api/errors';
import { requestConfirmation } from '../src/store/confirmation';
import { createBusinessApi } from './support/businessApi';
import { fillField, pressButton, renderApp } from './support/renderApp';

it('shows the live total of 8.2 hours at 1,500 yen', async () => {
  await renderApp('invoice-editor', createBusinessApi());
  await fillField('数量', '8.2');
  await fillField('単価', '１５００');
  expect(await screen.findByText('¥12,300')).toBeOnTheScreen();
});

it('warns on a draft when the registration number is missing', async () => {
  await renderApp('invoice-editor', createBusinessApi());
  await fillField('内容', '配送料');
  await fillField('単価', '1000');
  await pressButton('保存して確認');
  expect(await screen.findByText(/登録番号が未設定/)).toBeOnTheScreen();
});

it('warns on a draft when the bank details are missing', async () => {
  await renderApp('invoice-editor', createBusinessApi());
  await fillField('内容', '配送料');
  await fillField('単価', '1000');
  await pressButton('保存して確認');
  expect(await screen.findByText(/振込先が未設定/)).toBeOnTheScreen();
});

it('opens a short option list as a sheet when VoiceOver activates it', async () => {
  await renderApp('clients/edit', createBusinessApi());
  await fireEvent(await screen.findByRole('combobox', { name: '支払月' }), 'accessibilityTap');
  expect(await screen.findByRole('radio', { name: /^翌月/ })).toBeChecked();
});

it('announces a failed submission to screen readers', async () => {
  await renderApp('clients/edit', createBusinessApi());
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  await pressButton('保存');
  await screen.findByText('入力してください');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledTimes(1);
});

it('presents a confirmation from the open sheet', async () => {
  await renderApp('expenses/edit', createBusinessApi());
  await fireEvent.press(await screen.findByRole('combobox', { name: '科目' }));
  await act(() => requestConfirmation({ title: '確認', confirmLabel: '続ける', onConfirm: jest.fn() }));
  const [sheet] = screen.root.queryAll(({ type }) => type === 'Modal');
  expect(within(sheet).getByText('続ける')).toBeOnTheScreen();
});

it('warns about a wrong check digit', async () => {
  await renderApp('issuer', createBusinessApi());
  await fillField('インボイス登録番号', 'T7000012050003');
  expect(await screen.findByText(/入力ミスがあるかもしれません/)).toBeOnTheScreen();
});

it('does not submit a form with an empty required field', async () => {
  const backend = createBusinessApi();
  await renderApp('clients/edit', backend);
  await pressButton('保存');
  expect(await screen.findByText('入力してください')).toBeOnTheScreen();
  expect(backend.clients.size).toBe(0);
});

it('shows a field problem returned by the API', async () => {
  const backend = createBusinessApi();
  backend.api.handleRoute(vehicleRoutes.create, () => {
    throw new ApiError('validation_failed', [{ field: 'plate', problem: 'plate_taken' }]);
  });
  await renderApp('vehicles/edit', backend);
  await fillField('ナンバー', '品川480り1234');
  await pressButton('保存');
  expect(await screen.findByText(/このナンバーは登録済み/)).toBeOnTheScreen();
});

it('keeps one record with the latest input when a committed create timed out', async () => {
  const backend = createBusinessApi();
  backend.api.handleRoute(clientRoutes.create, ({ body }) => {
    if (backend.clients.has(body.id)) return backend.clients.get(body.id);
    backend.clients.set(body.id, { ...body, archivedAt: null });
    throw new AxiosError('Timeout exceeded', 'ETIMEDOUT');
  });
  await renderApp('clients/edit', backend);
  await fillField('取引先名', 'さくら');
  await pressButton('保存');
  await screen.findByText(/応答がありません/);
  await fillField('取引先名', 'さくら物流');
  await pressButton('保存');
  await screen.findByText('保存しました');
  expect([...backend.clients.values()]).toMatchObject([{ name: 'さくら物流' }]);
});

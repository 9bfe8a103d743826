import { authRoutes } from '@hakobicho/domain/contract/auth';
import { fireEvent, screen } from '@testing-library/react-native';
import { ApiError } from '../src/api/errors';
import { usePreferences } from '../src/store/preferences';
import { createBusinessApi } from './support/businessApi';
import { renderApp } from './support/renderApp';

beforeEach(() => usePreferences.setState({ language: 'system' }));

it('deletes the stored token after a 401', async () => {
  const backend = createBusinessApi();
  backend.api.handleRoute(authRoutes.me, () => {
    throw new ApiError('unauthorized');
  });
  const { tokens } = await renderApp('menu', backend);
  await screen.findByRole('button', { name: 'ログイン' });
  expect(tokens.deleteToken).toHaveBeenCalled();
});

it('switches the open screen to English', async () => {
  await renderApp('settings', createBusinessApi());
  await fireEvent.press(await screen.findByRole('radio', { name: 'English' }));
  expect(await screen.findByText('Theme and language')).toBeOnTheScreen();
});

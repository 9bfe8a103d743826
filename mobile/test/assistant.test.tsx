import { chatRoutes } from '@hakobicho/domain/contract/assistant/chat';
import { speechRoutes } from '@hakobicho/domain/contract/assistant/speech';
import { screen } from '@testing-library/react-native';
import { requestRecordingPermissionsAsync } from 'expo-audio';
import { Linking } from 'react-native';
import { createBusinessApi } from './support/businessApi';
import { fillField, pressButton, renderApp } from './support/renderApp';

describe('with the microphone denied', () => {
  beforeEach(async () => {
    jest.mocked(requestRecordingPermissionsAsync).mockResolvedValue({ granted: false });
    const backend = createBusinessApi();
    const content = [{ type: 'text', text: '売上は ¥0 です。' }];
    backend.api.handleRoute(speechRoutes.status, () => ({ isAvailable: true }));
    backend.api.handleRoute(chatRoutes.list, () => ({ items: [], nextCursor: null }));
    backend.api.handleRoute(chatRoutes.send, () => ({
      id: 'reply',
      role: 'assistant',
      content,
      createdAt: '',
      action: null,
    }));
    await renderApp('assistant', backend);
    await pressButton('音声で入力');
    await screen.findByText(/マイクの使用が許可されていません/);
  });

  it('offers the system settings', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await pressButton('設定を開く');
    expect(openSettings).toHaveBeenCalled();
  });

  it('still answers a typed request', async () => {
    await fillField('メッセージ', '今月の売上');
    await pressButton('送信');
    expect(await screen.findByText('売上は ¥0 です。')).toBeOnTheScreen();
  });
});

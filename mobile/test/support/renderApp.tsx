import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { queryClient } from '../../src/api/queryClient';
import { httpClient } from '../../src/api/transport';
import { App } from '../../src/App';
import { useConfirmationStore } from '../../src/store/confirmation';
import { SIGNED_OUT, useSession } from '../../src/store/session';
import { useToastStore } from '../../src/store/toast';
import { createDeviceServices } from './deviceServices';

/** Cold-starts the whole app from the link `path`, signed in as `account` against `api`. */
export async function renderApp(path: string, { api, account }, services = createDeviceServices()) {
  await AsyncStorage.clear();
  queryClient.clear();
  useToastStore.setState({ toast: null });
  useConfirmationStore.setState({ options: null, isVisible: false });
  useSession.setState({ ...SIGNED_OUT, account });
  httpClient.defaults.adapter = api.adapter;
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`hakobicho://${path}`);
  await render(<App services={services} />);
  return services;
}

export async function pressButton(name: string) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

export async function fillField(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

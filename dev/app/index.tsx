import { App } from '@hakobicho/mobile/src/App';
import { fileService } from '@hakobicho/mobile/platform/files';
import { tokenStorage } from '@hakobicho/mobile/platform/tokens';
import type { DeviceServices } from '@hakobicho/mobile/src/services/device';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { getApiUrl } from './apiUrl';
import { browserFileService } from './browserFiles';
import { browserTokenStorage } from './browserTokens';

const isBrowser = Platform.OS === 'web';

const services: DeviceServices = {
  apiUrl: getApiUrl(),
  tokens: isBrowser ? browserTokenStorage : tokenStorage,
  files: isBrowser ? browserFileService : fileService,
};

registerRootComponent(() => <App services={services} />);

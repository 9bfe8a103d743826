import { App } from '@hakobicho/mobile/src/App';
import { fileService } from '@hakobicho/mobile/platform/files';
import { pushService } from '@hakobicho/mobile/platform/push';
import { tokenStorage } from '@hakobicho/mobile/platform/tokens';
import type { DeviceServices } from '@hakobicho/mobile/src/services/device';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { getApiUrl } from './apiUrl';
import { browserFileService } from './browserFiles';
import { browserPushService } from './browserPush';
import { browserTokenStorage } from './browserTokens';
import { standInBillingService } from './standInBilling';

const isBrowser = Platform.OS === 'web';

const services: DeviceServices = {
  apiUrl: getApiUrl(),
  tokens: isBrowser ? browserTokenStorage : tokenStorage,
  files: isBrowser ? browserFileService : fileService,
  billing: standInBillingService,
  push: isBrowser ? browserPushService : pushService,
};

registerRootComponent(() => <App services={services} />);

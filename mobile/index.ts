import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { billingService } from './platform/billing';
import { fileService } from './platform/files';
import { pushService } from './platform/push';
import { tokenStorage } from './platform/tokens';
import { App } from './src/App';
import type { DeviceServices } from './src/services/device';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built');

const services: DeviceServices = {
  apiUrl,
  tokens: tokenStorage,
  files: fileService,
  billing: billingService,
  push: pushService,
};

registerRootComponent(() => createElement(App, { services }));

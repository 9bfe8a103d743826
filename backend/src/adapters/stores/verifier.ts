import type { StoreName } from '@hakobicho/domain/contract/billing/billing';
import { AppError } from '../../core/errors';
import type { Environment } from '../../core/settings';
import { connectToAppStore, createAppStore } from './appStore';
import { connectToGooglePlay, createGooglePlay } from './googlePlay';
import { readStoreSettings } from './settings';
import type { Store } from './store';

export type StoreVerifier = Record<StoreName, Store>;

function createUnconfiguredStore(settingPrefix: string): Store {
  const rejectRequest = (): Promise<never> =>
    Promise.reject(
      new AppError(
        'store_not_configured',
        `Purchases are disabled: the ${settingPrefix}_* settings are not set`,
      ),
    );
  return { readSubscription: rejectRequest, verifyNotice: rejectRequest };
}

export function createStoreVerifier(environment: Environment): StoreVerifier {
  const { appStore, googlePlay } = readStoreSettings(environment);
  return {
    app_store: appStore ? createAppStore(connectToAppStore(appStore)) : createUnconfiguredStore('APP_STORE'),
    google_play: googlePlay
      ? createGooglePlay(connectToGooglePlay(googlePlay))
      : createUnconfiguredStore('GOOGLE_PLAY'),
  };
}

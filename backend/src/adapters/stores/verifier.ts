import type { StoreName } from '@hakobicho/domain/contract/billing/billing';
import type { Environment } from '../../core/settings';
import { connectToAppStore, createAppStore } from './appStore';
import { connectToGooglePlay, createGooglePlay } from './googlePlay';
import { readStoreSettings } from './settings';
import type { Store } from './store';

/** A store without settings is undefined. */
export type StoreVerifier = Partial<Record<StoreName, Store>>;

export function createStoreVerifier(environment: Environment): StoreVerifier {
  const { appStore, googlePlay } = readStoreSettings(environment);
  return {
    app_store: appStore && createAppStore(connectToAppStore(appStore)),
    google_play: googlePlay && createGooglePlay(connectToGooglePlay(googlePlay)),
  };
}

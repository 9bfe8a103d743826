import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const hasConnection = (state: NetworkState): boolean =>
  state.isConnected !== false && state.isInternetReachable !== false;

/** Asks the OS now, because a request can fail before the network listener fires. */
export async function checkIsOnline(): Promise<boolean> {
  onlineManager.setOnline(hasConnection(await getNetworkStateAsync()));
  return onlineManager.isOnline();
}

/** Reports network and foreground changes to TanStack Query, which pauses and refetches accordingly. */
export async function startConnectivityMonitor(): Promise<void> {
  await checkIsOnline();
  onlineManager.setEventListener((setOnline) => {
    const subscription = addNetworkStateListener((state) => setOnline(hasConnection(state)));
    return () => subscription.remove();
  });
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (status) => setFocused(status === 'active'));
    return () => subscription.remove();
  });
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const hasConnection = (state: NetworkState): boolean =>
  state.isConnected !== false && state.isInternetReachable !== false;

/** Reports network and foreground changes to TanStack Query, which pauses and refetches accordingly. */
export async function startConnectivityMonitor(): Promise<void> {
  onlineManager.setOnline(hasConnection(await getNetworkStateAsync()));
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

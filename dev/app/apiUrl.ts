import Constants from 'expo-constants';
import { Platform } from 'react-native';

const port = process.env.EXPO_PUBLIC_API_PORT ?? '3000';

/** The API runs on the host that serves the bundle. Browser tests override the URL in localStorage. */
export function getApiUrl(): string {
  if (Platform.OS === 'web') return localStorage.getItem('apiUrl') ?? `http://${location.hostname}:${port}`;
  return `http://${Constants.expoConfig?.hostUri?.split(':')[0]}:${port}`;
}

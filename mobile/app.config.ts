import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'jp.hakobicho.app';

// Invitation links point to the API's host, which serves the app-link files.
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const linkHosts = apiUrl ? [new URL(apiUrl).hostname] : [];

const config: ExpoConfig = {
  name: 'はこび帳',
  slug: 'hakobicho',
  scheme: 'hakobicho',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: './assets/locales/en.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleDevelopmentRegion: 'ja' },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    // Without it, Android may deliver the roll-call reminder late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    adaptiveIcon: { foregroundImage: './assets/logo.png', backgroundColor: '#F3EEFF' },
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{ scheme: 'https', host, pathPrefix: '/join' }],
    })),
  },
  plugins: [
    'expo-font',
    'expo-iap',
    'expo-notifications',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['ja', 'en'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/logo.png',
        imageWidth: 200,
        backgroundColor: '#F3EEFF',
        dark: { backgroundColor: '#26204A' },
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'レシートを撮影して経費を入力するためにカメラを使用します。',
        photosPermission: 'レシートの写真を選んで経費を入力するために写真を使用します。',
      },
    ],
    [
      'expo-audio',
      {
        microphonePermission: 'アシスタントへの依頼を音声で入力するためにマイクを使用します。',
        enableBackgroundPlayback: false,
      },
    ],
  ],
};

export default config;

import { findChromium } from '@hakobicho/dev/webPreview';
import { defineConfig } from '@playwright/test';

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  projects: [
    { name: 'phone' },
    {
      name: 'narrow-dark-english',
      testMatch: 'screens/sampleData.spec.ts',
      use: {
        viewport: { width: 320, height: 844 },
        colorScheme: 'dark',
        locale: 'en-US',
        hasLongNames: true,
      },
    },
  ],
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'ja-JP',
    timezoneId: 'Asia/Tokyo',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--use-fake-ui-for-media-stream', '--use-fake-device-for-media-stream'],
    },
  },
});

import { defineConfig } from '@playwright/test';
import which from 'which';

const executablePath =
  process.env.CHROMIUM_PATH ??
  ['chromium', 'chromium-browser', 'google-chrome']
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
if (!executablePath) throw new Error('Chromium is not on PATH; set CHROMIUM_PATH to its executable');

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
      executablePath,
      args: ['--use-fake-ui-for-media-stream', '--use-fake-device-for-media-stream'],
    },
  },
});

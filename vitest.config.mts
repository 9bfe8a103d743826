import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,backend,dev}/test/**/*.test.ts'],
    setupFiles: ['domain/test/setup.ts', 'backend/test/support/setup.ts'],
    // Far from Japan, so that any use of the local time zone fails a test.
    env: { TZ: 'America/Los_Angeles' },
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});

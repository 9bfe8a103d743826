import { createApiStandIns } from '@hakobicho/dev/apiStandIns';
import {
  startTemporaryServer,
  type TemporaryServer,
  type TemporaryServerOptions,
} from '@hakobicho/dev/temporaryServer';
import { serveWebBuild } from '@hakobicho/dev/webPreview';
import { test as base, expect } from '@playwright/test';
import { AppDriver } from './appDriver';

// The API's forked workers inherit this and need it to load TypeScript.
process.env.NODE_OPTIONS = process.env.TEST_WORKER_INDEX ? '--import tsx' : '';

interface TestFixtures {
  app: AppDriver;
  /** Opens the app on another device, with its own storage. */
  createApp: () => Promise<AppDriver>;
}

interface WorkerFixtures {
  serverOptions: TemporaryServerOptions;
  server: TemporaryServer;
  webUrl: string;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  serverOptions: [{}, { scope: 'worker', option: true }],
  server: [
    async ({ serverOptions }, provide) => {
      const overrides = { ...createApiStandIns(), ...serverOptions.overrides };
      const server = await startTemporaryServer({ ...serverOptions, overrides });
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
  webUrl: [
    async ({}, provide) => {
      const webServer = await serveWebBuild();
      await provide(webServer.url);
      webServer.close();
    },
    { scope: 'worker' },
  ],
  async app({ page, server, webUrl }, provide) {
    const app = new AppDriver(page, server, webUrl);
    await provide(app);
    expect(app.consoleErrors).toEqual([]);
  },
  async createApp({ browser, server, webUrl }, provide) {
    const apps: AppDriver[] = [];
    await provide(async () => {
      apps.push(new AppDriver(await (await browser.newContext()).newPage(), server, webUrl));
      return apps.at(-1);
    });
    await Promise.all(apps.map(({ page }) => page.context().close()));
    expect(apps.flatMap((app) => app.consoleErrors)).toEqual([]);
  },
});

export { expect };

import { createDriver, createOwner } from '@hakobicho/dev/actors';
import { expect, test } from '../support/fixtures';
import { listPathsWithoutIds } from '../support/sampleLinks';
import { auditScreen, openScreen } from '../support/screenAudit';

test.describe.configure({ mode: 'parallel', timeout: 900_000 });
test.use({ viewport: { width: 320, height: 844 } });

test('every operator screen of a new business passes the audit', async ({ app, server }) => {
  await app.openAs(await createOwner(server, { plan: 'team' }));
  for (const path of listPathsWithoutIds(['admin', 'member', 'user'])) await auditScreen(app, path);
});

test('every screen of a new driver passes the audit', async ({ app, server }) => {
  await app.openAs(await createDriver(server, await createOwner(server, { plan: 'team' })));
  for (const path of listPathsWithoutIds(['driver'])) await auditScreen(app, path);
});

test('no screen keeps sending requests while the API fails', async ({ app, page, server }) => {
  let requestCount = 0;
  await page.route(`${server.url}/**`, (route) => {
    requestCount += 1;
    return route.fulfill({ status: 500, json: { success: false, error: { code: 'internal', message: '' } } });
  });
  await app.openAs(await createOwner(server, { plan: 'team' }));
  for (const path of listPathsWithoutIds(['admin', 'member', 'user'])) {
    requestCount = 0;
    await openScreen(app, path);
    await page.waitForLoadState('networkidle', { timeout: 10_000 });
    expect(requestCount, path).toBeLessThan(40);
  }
});

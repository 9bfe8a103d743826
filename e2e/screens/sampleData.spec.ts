import { seedSampleData } from '@hakobicho/dev/sample/index';
import { test as base } from '../support/fixtures';
import { fillSampleIds, listPaths } from '../support/sampleLinks';
import { auditScreen } from '../support/screenAudit';

const LONG_SUFFIX = '東日本ロジスティクスサービス首都圏統括本部InternationalLogistics';
const NAME_COLUMNS = {
  users: 'display_name',
  businesses: 'name',
  clients: 'name',
  invoices: 'client_name',
  expenses: 'vendor',
  incomes: 'payer',
  vehicles: 'model',
  assignments: 'name',
  payment_statements: 'driver_name',
  roll_calls: 'driver_name',
  trips: 'driver_name',
  inquiries: 'subject',
  contracts: 'title',
  jobs: 'area',
};

const test = base.extend({
  hasLongNames: [false, { scope: 'worker', option: true }],
  sample: [
    async ({ server, hasLongNames }, provide) => {
      const sample = await seedSampleData(server);
      for (const [table, column] of Object.entries(hasLongNames ? NAME_COLUMNS : {})) {
        await server.services.db.execute(`update ${table} set ${column} = ${column} || '${LONG_SUFFIX}'`);
      }
      await provide(sample);
    },
    { scope: 'worker', timeout: 300_000 },
  ],
});

test.describe.configure({ mode: 'parallel', timeout: 900_000 });

test('every operator screen passes the audit', async ({ app, sample }) => {
  await app.openAs(sample.owner);
  for (const path of listPaths(['admin', 'member']))
    await auditScreen(app, await fillSampleIds(path, sample));
});

test('every driver screen passes the audit', async ({ app, sample }) => {
  await app.openAs(sample.drivers[0]);
  for (const path of listPaths(['driver', 'member', 'user']))
    await auditScreen(app, await fillSampleIds(path, sample));
});

test('every signed-out screen passes the audit', async ({ app }) => {
  for (const path of listPaths(['guest', 'everyone'])) await auditScreen(app, path);
});

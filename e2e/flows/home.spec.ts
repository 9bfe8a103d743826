import { createOwner } from '@hakobicho/dev/actors';
import { expect, test } from '../support/fixtures';

test('Home shows the new month when the app stays open past month end', async ({ app, page, server }) => {
  await page.clock.install({ time: '2027-01-31T23:50:00+09:00' });
  await app.openAs(await createOwner(server));
  await app.getText('2027年1月').waitFor();
  await page.clock.fastForward('15:00');
  await expect(app.getText('2027年2月')).toBeVisible();
});

import { createDriver, createOwner } from '@hakobicho/dev/actors';
import { inquiryRoutes } from '@hakobicho/domain/contract/team/inquiries';
import { expect, test } from '../support/fixtures';

async function switchBusiness(app, businessName) {
  await app.pressButton(/事業者の切り替え/);
  await app.pressButton(new RegExp(`^${businessName}`));
}

test('a driver sets up their own business and gets the operator tabs', async ({ app, page, server }) => {
  await app.openAs(await createDriver(server, await createOwner(server, { plan: 'team' })));
  await app.pressButton(/事業者の切り替え/);
  await app.pressButton(/^自分の事業を登録する/);
  await app.getField('屋号・会社名').fill('さとう便');
  await app.pressButton('はじめる');
  await expect(page.getByRole('tab', { name: 'お金' })).toBeVisible();
});

test('the selected business survives a restart', async ({ app, page, server }) => {
  const owner = await createOwner(server, { business: { name: 'さとう便' } });
  await createDriver(server, await createOwner(server, { plan: 'team' }), { email: owner.user.email });
  await app.openAs(owner);
  await switchBusiness(app, 'やまだ軽運送');
  await app.open();
  await expect(page.getByRole('tab', { name: '問い合わせ' })).toBeVisible();
});

test("one business's cached records never show under another", async ({ app, context, server }) => {
  const driver = await createDriver(server, await createOwner(server, { plan: 'team' }));
  const otherOwner = await createOwner(server, { plan: 'team', business: { name: 'みなと急便' } });
  await createDriver(server, otherOwner, { email: driver.user.email });
  await driver.call(inquiryRoutes.create, { body: { subject: '単価の相談', body: 'お願いします' } });
  await app.openAs(driver, '/driver/inquiries');
  await app.getText('単価の相談').waitFor();

  // Without a connection, only the cache could supply rows.
  await context.setOffline(true);
  await app.openTab('ホーム');
  await switchBusiness(app, 'みなと急便');
  await app.openTab('問い合わせ');

  await expect(app.getText('接続が必要です').first()).toBeVisible();
  await expect(app.getText('単価の相談')).toBeHidden();
});

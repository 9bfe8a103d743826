import { updateBusiness } from '@hakobicho/backend/repositories/businesses';
import { createOwner } from '@hakobicho/dev/actors';
import { billingRoutes } from '@hakobicho/domain/contract/billing/billing';
import { expect, test } from '../support/fixtures';

const selectPlan = (app, name: string) =>
  app.page.getByRole('radio', { name: new RegExp(`^${name}`) }).click();

async function startTeamTrial(app, server) {
  const owner = await createOwner(server);
  await app.openAs(owner, '/plan');
  await selectPlan(app, 'チーム');
  await app.pressButton('7日間無料で試す');
  await expect(app.getText('無料体験はあと7日です')).toBeVisible();
  return owner;
}

test('a trial grants the chosen plan', async ({ app, server }) => {
  const owner = await startTeamTrial(app, server);
  expect(await owner.call(billingRoutes.getPlan)).toMatchObject({
    plan: 'team',
    subscription: { isTrial: true },
  });
});

test('an upgrade takes effect at once', async ({ app, server }) => {
  const owner = await startTeamTrial(app, server);
  await selectPlan(app, 'ビジネス');
  await app.pressButton('ビジネスにアップグレード');
  await expect(app.getText('プランを変更しました')).toBeVisible();
  expect(await owner.call(billingRoutes.getPlan)).toMatchObject({ plan: 'business' });
});

test('a downgrade waits for the renewal', async ({ app, server }) => {
  const owner = await startTeamTrial(app, server);
  await selectPlan(app, 'パーソナル');
  await app.pressButton('次回の更新からパーソナルに変更');
  await expect(app.getText(/にパーソナルプランへ切り替わります/)).toBeVisible();
  expect(await owner.call(billingRoutes.getPlan)).toMatchObject({ plan: 'team' });
});

test('a cancellation after a restart keeps the plan until its period ends', async ({ app, server }) => {
  const owner = await startTeamTrial(app, server);
  await app.open('/plan');
  await app.pressButton('解約する');
  await expect(app.getButton('自動更新を再開する')).toBeVisible();
  expect(await owner.call(billingRoutes.getPlan)).toMatchObject({
    plan: 'team',
    subscription: { renewalPlan: null },
  });
});

test('a lapsed trial is followed by a purchase, not a second trial', async ({ app, server }) => {
  const { businessId } = await startTeamTrial(app, server);
  const now = new Date().toISOString();
  await updateBusiness({ db: server.services.db, businessId }, { planExpiresAt: now, trialEndsAt: now });
  await app.open('/plan');
  await expect(app.getText(/^無料体験は.+に終了しました/)).toBeVisible();
  await app.pressButton('パーソナルプランに申し込む');
  await expect(app.getText(/日に自動更新されます/)).toBeVisible();
});

test('an invitation that a plan gate refused succeeds after upgrading from the card', async ({
  app,
  page,
  server,
}) => {
  const owner = await createOwner(server, { plan: 'team' });
  await app.openAs(owner, '/drivers');
  await app.getField('メールアドレス').fill('upgrade@example.com');
  await updateBusiness({ db: server.services.db, businessId: owner.businessId }, { plan: 'free' });
  await app.pressButton('招待メールを送る');

  await page.getByRole('dialog').getByRole('button', { name: 'プランを見る' }).click();
  await app.pressButton('7日間無料で試す');
  await expect(app.getText('無料体験はあと7日です')).toBeVisible();
  await app.pressButton('戻る');

  await app.getField('メールアドレス').fill('upgrade@example.com');
  await app.pressButton('招待メールを送る');
  await expect(app.getText('招待メールを送りました')).toBeVisible();
});

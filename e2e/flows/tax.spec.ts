import { createOwner } from '@hakobicho/dev/actors';
import { answerInterview, seedCourierYear } from '@hakobicho/dev/sample/courierYear';
import { expenseRoutes } from '@hakobicho/domain/contract/expenses';
import { assetRoutes } from '@hakobicho/domain/contract/tax/assets';
import { taxRoutes } from '@hakobicho/domain/contract/tax/returns';
import { expect, test } from '../support/fixtures';

const params = { year: '2026' };

async function createCourier(server) {
  const owner = await createOwner(server, { plan: 'personal' });
  await seedCourierYear(owner, 2026);
  await answerInterview(owner, 2026);
  return owner;
}

test('the free plan sees the upgrade card instead of the interview', async ({ app, server }) => {
  await app.openAs(await createOwner(server), '/tax');

  await expect(app.getButton('プランを見る')).toBeVisible();
  await expect(app.getButton('質問に答える')).toBeHidden();
});

test('an unsupported year is refused by name', async ({ app, server }) => {
  await app.openAs(await createOwner(server, { plan: 'personal' }), '/tax/2024');

  await expect(app.getText('作成できるのは2025年分から2027年分までです。')).toBeVisible();
});

test('the interview resumes after a restart', async ({ app, page, server }) => {
  await app.openAs(await createOwner(server, { plan: 'personal' }), '/tax/2026/questions/filing');
  await page.getByRole('radio', { name: /^青色申告/ }).click();
  await app.pressButton('次へ');
  await expect(app.getText('質問 2 / 5')).toBeVisible();

  await app.open('/tax/2026');
  await app.pressButton('続きから答える');

  await expect(app.getText('質問 2 / 5')).toBeVisible();
});

test('a salary entered from the preview changes the tax', async ({ app, page, server }) => {
  await app.openAs(await createCourier(server), '/tax/2026/preview');

  await app.pressButton('給与・先に納めた税金を入力');
  await app.pressButton('源泉徴収票を追加');
  await app.getField('勤務先の名前').fill('見本商事');
  await app.getField('勤務先の所在地または法人番号').fill('東京都港区');
  await app.getField('支払金額').fill('７００，０００');
  await app.getField('源泉徴収税額').fill('120000');
  await app.pressButton('保存');

  await expect(page.getByRole('group', { name: '戻る所得税 ¥1,258' })).toBeVisible();
});

test('a spouse and a pension replace the default deductions', async ({ app, page, server }) => {
  await app.openAs(await createCourier(server), '/tax/2026/preview');

  await app.pressButton(/^控除は基礎控除だけ/);
  await page.getByRole('radio', { name: /^ある/ }).click();
  await app.getField('国民年金').fill('210000');
  await app.pressButton('配偶者・家族');
  await app.pressButton('家族を追加');
  await app.getField('氏名').fill('山田 花子');
  await app.getField('生年月日').fill('19870203');
  await app.pressButton('保存');

  await expect(app.getText('-¥1,630,000')).toBeVisible();
});

test('the filer is asked for at e-Tax export, and the unverified file says so', async ({
  app,
  page,
  server,
}) => {
  const owner = await createCourier(server);
  await owner.call(taxRoutes.generate, { params });
  await app.openAs(owner, '/tax/2026/documents');

  await app.pressButton('e-Tax用データを作成');
  await app.selectOption('提出先の税務署', '神田税務署');
  await app.getField('利用者識別番号（16桁）').fill('0000 1111 2222 3333');
  await app.getField('フリガナ').fill('やまだ たろう');
  await app.getField('生年月日').fill('19850501');
  await app.getField('郵便番号').fill('140-0002');
  await app.getField('住所').fill('東京都品川区東品川1-2-3');
  await page.getByRole('checkbox', { name: '入力もれがないことを確認しました' }).click();
  await app.pressButton('e-Tax用データを作成');

  const card = page.getByRole('group', { name: '所得税のe-Taxデータ' });
  await expect(card).toContainText('検証できていません');
  const { name, bytes } = await app.downloadFile(card.getByRole('button', { name: '共有' }));
  expect(name).toBe('令和8年分_所得税.xtx');
  expect(bytes.toString()).toContain('<gen:zeimusho_CD>01103</gen:zeimusho_CD>');
});

test('a ledger change is flagged until the documents are generated again', async ({ app, page, server }) => {
  const owner = await createCourier(server);
  await owner.call(taxRoutes.generate, { params });
  await owner.call(expenseRoutes.create, {
    body: { date: '2026-12-30', vendor: '見本石油', amount: 5000, category: 'fuel' },
  });
  await app.openAs(owner, '/tax/2026/documents');
  const notice = app.getText('書類を作成したあとに帳簿が変わりました。');
  await expect(notice).toBeVisible();

  await app.pressButton('確認して作り直す');
  await app.pressButton('申告書類を作成');

  await expect(page.getByRole('radio', { name: '最新' })).toBeVisible();
  await expect(notice).toBeHidden();
});

test('monthly totals can be copied from the previous month', async ({ app, server }) => {
  await app.openAs(await createOwner(server, { plan: 'personal' }), '/tax/2026/monthly-totals');
  await app.pressButton(/^2026年1月/);
  await app.getField('売上の合計（税込・差引前）').fill('440000');
  await app.getField('燃料費').fill('45000');
  await app.pressButton('保存');

  await app.pressButton(/^2026年2月/);
  await app.pressButton('前の月と同じ内容を入れる');
  await app.pressButton('保存');

  await expect(app.getText('売上 ¥440,000・経費 ¥45,000')).toHaveCount(2);
});

test('a van bought as an expense is reviewed in the asset register', async ({ app, server }) => {
  const owner = await createOwner(server, { plan: 'personal' });
  await owner.call(expenseRoutes.create, {
    body: { date: '2026-08-05', vendor: '見本モータース', amount: 598_000, category: 'other', isAsset: true },
  });
  await app.openAs(owner, '/fixed-assets');

  await app.pressButton(/見本モータース/);
  await app.getField('中古の場合：購入時の経過月数').fill('60');
  await expect(app.getText('¥124,584')).toBeVisible();
  await app.pressButton('保存');

  await expect(app.getText('経費から')).toBeVisible();
  expect((await owner.call(assetRoutes.list)).items).toHaveLength(1);
});

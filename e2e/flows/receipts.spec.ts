import { createOwner } from '@hakobicho/dev/actors';
import { drawReceipt } from '@hakobicho/dev/receipts/drawReceipt';
import { SAMPLE_RECEIPTS } from '@hakobicho/dev/receipts/samples';
import { expenseRoutes } from '@hakobicho/domain/contract/expenses';
import { receiptRoutes } from '@hakobicho/domain/contract/receipts/receipts';
import { expect, test } from '../support/fixtures';
import { goOffline } from '../support/safetySteps';
import { takePhoto } from '../support/uploads';

const TOLL = { date: '2026-12-03', vendor: '東名高速', amount: 1070, category: 'toll' };

test.beforeAll(({ server }) => server.services.receiptRecognizer.loadModels());

let owner;
test.beforeEach(async ({ app, server }) => {
  owner = await createOwner(server, { plan: 'personal' });
  await app.openAs(owner, '/receipt-capture');
});

async function scanReceipt(app, lines) {
  await takePhoto(app, await drawReceipt(lines));
  await app.getField('支払先').waitFor();
}

test('a receipt with the date and amount of a saved expense shows a warning', async ({ app }) => {
  await owner.call(expenseRoutes.create, { body: TOLL });
  await scanReceipt(app, SAMPLE_RECEIPTS.toll);
  await expect(app.getText(/同じ日付・金額の経費（東名高速）/)).toBeVisible();
});

test('an unread field is marked until it is filled', async ({ app }) => {
  await scanReceipt(app, [['ENEOS'], ['2026年12月18日(金) 07:42']]);
  await expect(app.getText('読み取れません')).toBeVisible();
  await app.getField('金額（税込）').fill('4350');
  await expect(app.getText('読み取れません')).toBeHidden();
});

test('correcting the amount recalculates the tax', async ({ app }) => {
  await scanReceipt(app, SAMPLE_RECEIPTS.petrol);
  await expect(app.getField('うち消費税')).toHaveValue('395');
  await app.getField('金額（税込）').fill('5500');
  await app.pressButton('保存');
  await app.getText(/保存しました/).waitFor();
  expect((await owner.call(expenseRoutes.list)).items).toMatchObject([{ amount: 5500, tax: 500 }]);
});

test('an unreadable photo opens an empty form', async ({ app }) => {
  await scanReceipt(app, [[' ']]);
  await expect(app.getText(/読み取れませんでした/)).toBeVisible();
  await expect(app.getField('金額（税込）')).toHaveValue('');
});

test('a file that is no photo is refused with the reason', async ({ app }) => {
  await takePhoto(app, Buffer.from('not a photo'));
  await expect(app.getText(/写真として開けません/)).toBeVisible();
});

test('capture needs a connection', async ({ app }) => {
  await app.getButton('カメラで撮影').waitFor();
  await goOffline(app);
  await expect(app.getText('接続が必要です')).toBeVisible();
});

test('a saved expense shows its photo', async ({ app, page }) => {
  const receipt = await owner.call(receiptRoutes.recognize, { file: await drawReceipt([[' ']]) });
  const { id } = await owner.call(expenseRoutes.create, { body: { ...TOLL, receiptId: receipt.id } });
  await app.open(`/expenses/edit/${id}`);
  await expect(page.getByAltText('レシートの写真')).not.toHaveJSProperty('naturalWidth', 0);
});

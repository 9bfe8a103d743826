import { createOwner } from '@hakobicho/dev/actors';
import { drawReceipt } from '@hakobicho/dev/receipts/drawReceipt';
import { SAMPLE_RECEIPTS } from '@hakobicho/dev/receipts/samples';
import { expenseRoutes } from '@hakobicho/domain/contract/expenses';
import { expect, test } from '../support/fixtures';
import { takePhoto } from '../support/uploads';

test.beforeAll(({ server }) => server.services.receiptRecognizer.loadModels());

test('a photographed receipt pre-fills the form and saves with source ocr', async ({ app, server }) => {
  const owner = await createOwner(server, { plan: 'personal' });
  await app.openAs(owner);
  await app.pressButton('レシートを撮影');
  await takePhoto(app, await drawReceipt(SAMPLE_RECEIPTS.petrol));

  await expect(app.getField('金額（税込）')).toHaveValue('4350');
  await expect(app.getField('うち消費税')).toHaveValue('395');
  await expect(app.getField('支払先')).toHaveValue('ENEOS');
  await expect(app.getButton('日付 2026/12/18')).toBeVisible();
  await app.pressButton('保存');

  await expect(app.getText(/ENEOS ¥4,350 を保存しました/)).toBeVisible();
  expect((await owner.call(expenseRoutes.list)).items).toMatchObject([
    {
      source: 'ocr',
      amount: 4350,
      category: 'fuel',
      supplierRegNo: 'T7123456789012',
      receiptPath: expect.any(String),
    },
  ]);
});

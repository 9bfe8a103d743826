import { BANK_ACCOUNT, createCarrier, createSentStatement } from '@hakobicho/backend/test/support/monthEnd';
import { extractPdfText } from '@hakobicho/backend/test/support/pdf';
import { createDriver } from '@hakobicho/dev/actors';
import { payeeRoutes } from '@hakobicho/domain/contract/monthEnd/payees';
import { statementRoutes } from '@hakobicho/domain/contract/monthEnd/statements';
import { transferRoutes } from '@hakobicho/domain/contract/monthEnd/transfers';
import { expect, test } from '../support/fixtures';

const REMITTER = { remitterCode: '0012345678', bankAccount: BANK_ACCOUNT };

let owner, driver, params;
test.beforeEach(async ({ server }) => {
  ({ owner, driver } = await createCarrier(server));
  params = { userId: driver.user.id };
});

test('a manual statement with a remembered lease and a royalty transfers 269,500', async ({ app, page }) => {
  await owner.call(payeeRoutes.setTerms, {
    params,
    body: { deductions: [{ kind: 'lease', amount: 25_000 }] },
  });
  await app.openAs(owner, '/statement-editor');
  await app.getField('内容').fill('配送業務');
  await app.getField('単価').fill('300000');
  await app.selectOption('ドライバー', '佐藤 健');
  await page.getByRole('group', { name: '車両リース料' }).waitFor();
  await app.pressButton('ロイヤリティ（%）');
  await app.getField('報酬（税抜）に対する割合').fill('10');
  await app.pressButton('保存して確認');
  await app.pressButton('送付する');
  await app.confirmDialog('送付する');

  await expect(app.getText('送付済み')).toBeVisible();
  expect(await extractPdfText((await app.downloadFile()).bytes)).toContain('お振込金額¥269,500');
});

test('questioning a statement opens an inquiry', async ({ app }) => {
  const { id } = await createSentStatement(owner, driver);
  await app.openAs(driver, `/statements/${id}`);
  await app.pressButton('内容について問い合わせる');
  await app.getField('気になる点').fill('15日の分が入っていません');
  await app.pressButton('送信する');
  await app.pressButton('問い合わせを開く');
  await expect(app.getText('15日の分が入っていません')).toBeVisible();
});

test('a wrong statement is reissued as a corrected draft', async ({ app }) => {
  const { id, number } = await createSentStatement(owner, driver);
  await app.openAs(owner, `/statements/${id}`);
  await app.pressButton('訂正して再発行');
  await app.confirmDialog('訂正して再発行');
  await app.pressButton('編集');
  await app.getField('単価').fill('310000');
  await app.pressButton('保存して確認');
  await expect(app.getText(number)).toBeVisible();
  await expect(app.getText('¥341,000').first()).toBeVisible();
});

test('a driver finds their bank by name and saves the account', async ({ app }) => {
  await app.openAs(driver, '/statements');
  await app.pressButton('振込先を登録する');
  await app.pressButton('金融機関を名前で探す');
  await app.getField('検索').fill('ゆうちょ銀行');
  await app.pressButton(/ゆうちょ/);
  await app.getField('支店コード').fill('１０８');
  await app.getField('口座番号').fill('1234567');
  await app.getField('口座名義（カナ）').fill('さとう けん');
  await app.pressButton('保存');
  await expect
    .poll(async () => (await owner.call(payeeRoutes.profile, { params })).bankAccount)
    .toMatchObject({ bankCode: '9900', branchCode: '108', holderName: 'ｻﾄｳ ｹﾝ' });
});

test('sent statements go into a 全銀 file and are marked paid', async ({ app }) => {
  await driver.call(payeeRoutes.setProfile, { params, body: { bankAccount: BANK_ACCOUNT } });
  await owner.call(transferRoutes.setRemitter, { body: REMITTER });
  await createSentStatement(owner, driver);
  await app.openAs(owner, '/transfers');
  const { bytes } = await app.downloadFile(app.getButton('全銀ファイルを作成'));
  expect(bytes.toString('latin1')).toContain('8000001000000330000');

  await app.pressButton('支払済みにする');
  await app.confirmDialog('支払済みにする');
  await expect(app.getText('振込を待つ明細はありません')).toBeVisible();
});

test.describe('with one statement already in a 全銀 file', () => {
  let exportedStatement;
  test.beforeEach(async ({ server }) => {
    server.setTime('2027-01-08T01:00:00Z');
    const colleague = await createDriver(server, owner, { displayName: '鈴木 花子' });
    for (const { user } of [driver, colleague])
      await owner.call(payeeRoutes.setProfile, {
        params: { userId: user.id },
        body: { bankAccount: BANK_ACCOUNT },
      });
    await owner.call(transferRoutes.setRemitter, { body: REMITTER });
    exportedStatement = await createSentStatement(owner, driver);
    await owner.call(transferRoutes.file, {
      body: { statementIds: [exportedStatement.id], date: '2027-01-25' },
    });
    await createSentStatement(owner, colleague, {
      lines: [{ description: '配送', qty: 1, unitPrice: 100_000 }],
    });
  });
  test.afterEach(({ server }) => server.setTime());

  test('the next file contains only the other statement', async ({ app, page }) => {
    await app.openAs(owner, '/transfers');
    await page.getByRole('radio', { name: 'ファイル作成前（1）' }).click();
    const { bytes } = await app.downloadFile(app.getButton('全銀ファイルを作成'));
    expect(bytes.toString('latin1')).toContain('8000001000000110000');
  });

  test("only that statement is marked paid, on the file's transfer date", async ({ app }) => {
    await app.openAs(owner, '/transfers');
    await app.pressButton('支払済みにする');
    await app.confirmDialog('支払済みにする');
    await expect
      .poll(async () => (await owner.call(statementRoutes.list, { query: { filter: 'paid' } })).items)
      .toMatchObject([{ id: exportedStatement.id, paidDate: '2027-01-25' }]);
  });
});

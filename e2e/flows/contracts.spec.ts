import { createDraftContract, sendContractTo } from '@hakobicho/backend/test/support/contracts';
import { createClient } from '@hakobicho/backend/test/support/invoices';
import { createCarrier } from '@hakobicho/backend/test/support/monthEnd';
import { extractPdfText } from '@hakobicho/backend/test/support/pdf';
import { createDriver, createOwner, createUser } from '@hakobicho/dev/actors';
import { payeeRoutes } from '@hakobicho/domain/contract/monthEnd/payees';
import { expect, test } from '../support/fixtures';
import { drawSignature } from '../support/signaturePad';

test('an operator sends a contract and a driver signs it in the app', async ({ app, createApp, server }) => {
  const owner = await createOwner(server, { plan: 'team' });
  const driver = await createDriver(server, owner);
  await app.openAs(owner, '/contracts');
  await app.getButton('契約書を作成').first().click();
  await app.pressButton(/業務委託契約書/);
  await app.selectOption('ドライバー・取引先から入力', '佐藤 健');
  await app.getField('業務の場所').fill('品川区内');
  await app.getField('報酬').fill('１８０００');
  await app.pressButton('保存して確認');
  await app.pressButton('署名に進む');
  await drawSignature(app.page);
  await app.pressButton('署名して送信');
  await expect(app.getText(/相手の署名を待っています/)).toBeVisible();

  const driverApp = await createApp();
  await driverApp.openAs(driver, '/contracts');
  await driverApp.pressButton(/やまだ軽運送/);
  await expect(driverApp.getText('1日あたり18,000円（税込）')).toBeVisible();
  await driverApp.pressButton('署名に進む');
  await drawSignature(driverApp.page);
  await driverApp.pressButton('同意して署名する');
  await expect(driverApp.getText('締結済み')).toBeVisible();

  await app.page.reload();
  await expect(app.page.getByRole('img', { name: '佐藤 健の署名' })).toBeVisible();
  expect(await extractPdfText((await app.downloadFile()).bytes)).toContain('締結の記録');
});

test('a user with no business declines with a reason', async ({ app, createApp, server }) => {
  const owner = await createOwner(server);
  const recipient = await createUser(server);
  const { contract, recipientRequest } = await sendContractTo(owner, recipient);
  await app.openAs(recipient, `/received-contracts/${recipientRequest.params.id}`);
  await app.pressButton('辞退する');
  await app.getField('辞退の理由').fill('単価が合いません');
  await app.pressButton('辞退する');
  await expect(app.getText('辞退しました')).toBeVisible();

  const ownerApp = await createApp();
  await ownerApp.openAs(owner, `/contracts/${contract.id}`);
  await expect(ownerApp.getText('辞退の理由: 単価が合いません')).toBeVisible();
});

test('a template and an address alone save a draft that names its missing terms', async ({ app, server }) => {
  await app.openAs(await createOwner(server), '/contract-editor?template=vehicle_lease');
  await app.getField('相手のメールアドレス').fill('driver@example.com');
  await app.pressButton('保存して確認');
  await expect(app.getText(/未入力です: 相手の氏名・名称 \/ 車両番号 \/ 貸与料/)).toBeVisible();
});

test("choosing a client fills in the client's payment terms", async ({ app, server }) => {
  const owner = await createOwner(server);
  const { name } = await createClient(owner, { email: 'keiri@example.com', closingDay: 20 });
  await app.openAs(owner, '/contract-editor?template=transport');
  await app.selectOption('ドライバー・取引先から入力', name);
  await app.pressButton('保存して確認');
  await expect(app.getText('毎月20日締め、翌月末日払い')).toBeVisible();
});

test("choosing a driver fills in the driver's payment terms", async ({ app, server }) => {
  const { owner, driver } = await createCarrier(server);
  const body = { closingDay: 20, paymentMonths: 1, paymentDay: 10 };
  await owner.call(payeeRoutes.setTerms, { params: { userId: driver.user.id }, body });
  await app.openAs(owner, '/contract-editor?template=services');
  await app.selectOption('ドライバー・取引先から入力', driver.user.displayName);
  await expect(app.getText('20日')).toBeVisible();
  await app.pressButton('保存して確認');
  await expect(app.getText('毎月20日締め、翌月10日払い')).toBeVisible();
});

test('choosing an assignment fills in its pay rate before tax', async ({ app, server }) => {
  const { owner, assignment } = await createCarrier(server);
  await app.openAs(owner, '/contract-editor?template=services');
  await app.selectOption('案件の単価から入力', assignment.name);
  await app.getField('相手のメールアドレス').fill('driver@example.com');
  await app.pressButton('保存して確認');
  await expect(app.getText('1個あたり160円（税別）')).toBeVisible();
});

test('an edited clause survives a change of terms', async ({ app, server }) => {
  const owner = await createOwner(server);
  await app.openAs(owner, `/contracts/${(await createDraftContract(owner)).id}`);
  await app.pressButton('第1条（目的）を編集');
  await app.getField('本文').fill('第1条（目的）\n書き換えた条文');
  await app.pressButton('保存');
  await app.pressButton('条件を編集');
  await app.getField('報酬').fill('20000');
  await app.pressButton('保存して確認');
  await expect(app.getText('1日あたり20,000円（税込）')).toBeVisible();
  await expect(app.getText('書き換えた条文')).toBeVisible();
});

test('a cleared signature is refused', async ({ app, page, server }) => {
  const owner = await createOwner(server);
  await app.openAs(owner, `/contracts/${(await createDraftContract(owner)).id}/send`);
  await drawSignature(page);
  await app.pressButton('書き直す');
  await app.pressButton('署名して送信');
  await expect(app.getText('枠の中に名前を書いてください')).toBeVisible();
});

test('a withdrawn contract is copied to a new draft', async ({ app, server }) => {
  const owner = await createOwner(server);
  const { contract } = await sendContractTo(owner, await createUser(server), { body: '元の条文' });
  await app.openAs(owner, `/contracts/${contract.id}`);
  await app.pressButton('取り下げる');
  await app.confirmDialog('取り下げる');
  await expect(app.getText('取り下げ')).toBeVisible();
  await app.pressButton('複製して作り直す');
  await app.pressButton('保存して確認');
  await expect(app.getText('下書き')).toBeVisible();
  await expect(app.getText('元の条文')).toBeVisible();
});

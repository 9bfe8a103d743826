import { createSentContract, getSigningUrl } from '@hakobicho/backend/test/support/contracts';
import { extractPdfText } from '@hakobicho/backend/test/support/pdf';
import { createOwner } from '@hakobicho/dev/actors';
import { contractRoutes } from '@hakobicho/domain/contract/contracts/contracts';
import type { AppDriver } from '../support/appDriver';
import { expect, test } from '../support/fixtures';
import { drawSignature } from '../support/signaturePad';

/** Sends a contract, then opens its link in `browser` and enters the mailed code. */
async function openSigningPage(browser: AppDriver, fields = {}) {
  const owner = await createOwner(browser.server);
  const contract = await createSentContract(owner, fields);
  await browser.page.goto(getSigningUrl(browser.server, contract.counterpartyEmail));
  await browser.pressButton('確認コードを送る');
  await browser.enterMailedCode(contract.counterpartyEmail);
  await browser.pressButton('契約書を開く');
  await browser.page.waitForURL(/\/sign\/[\w-]+$/);
  return { owner, contract };
}

async function signContract(browser: AppDriver, signerName: string) {
  await browser.getField('署名する方の氏名').fill(signerName);
  await drawSignature(browser.page);
  await browser.pressButton('同意して署名する');
  await expect(browser.getText(/契約が締結されました/)).toBeInViewport();
}

test('a counterparty with no account signs from the mailed link', async ({ app, page, createApp }) => {
  const { owner, contract } = await openSigningPage(app);
  await signContract(app, '小林 花');
  const { bytes } = await app.downloadFile(page.getByRole('link', { name: 'PDFをダウンロード' }));
  expect(await extractPdfText(bytes)).toContain(`小林花確認済みアドレス${contract.counterpartyEmail}`);

  const ownerApp = await createApp();
  await ownerApp.openAs(owner, `/contracts/${contract.id}`);
  await expect(ownerApp.getText('締結済み')).toBeVisible();
});

test('a counterparty with no account declines', async ({ app }) => {
  const { owner, contract } = await openSigningPage(app);
  await app.getText('この契約を辞退する').click();
  await app.getField('辞退の理由').fill('日程が合いません');
  await app.pressButton('辞退する');
  await expect(app.getText(/この契約を辞退しました/)).toBeInViewport();
  expect(await owner.call(contractRoutes.get, { params: { id: contract.id } })).toMatchObject({
    status: 'declined',
    declineReason: '日程が合いません',
  });
});

test('an empty signature is refused and the name is kept', async ({ app, page }) => {
  await openSigningPage(app);
  await app.getField('署名する方の氏名').fill('小林 花');
  await app.pressButton('同意して署名する');
  await expect(page.getByRole('alert')).toBeInViewport();
  await expect(app.getField('署名する方の氏名')).toHaveValue('小林 花');
});

test('markup in a title, a clause and a name is shown as text', async ({ app, page }) => {
  const markup = '<img src=x>';
  await openSigningPage(app, { title: `題${markup}`, body: `文${markup}`, counterpartyName: `名${markup}` });
  await signContract(app, markup);
  for (const text of [`題${markup}`, `文${markup}`, `名${markup}`, `${markup}の署名`]) {
    await expect(app.getText(text)).toBeVisible();
  }
  await expect(page.locator('img')).toHaveCount(0);
});

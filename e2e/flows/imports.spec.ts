import { createOwner } from '@hakobicho/dev/actors';
import { buildWorkbook } from '@hakobicho/dev/workbooks';
import { expect, test } from '../support/fixtures';
import { goOffline } from '../support/safetySteps';
import { chooseCsv, chooseFile } from '../support/uploads';

async function openImport(app, kind, plan = 'personal') {
  await app.openAs(await createOwner(app.server, { plan }), `/import/${kind}`);
}

test('a column with an unknown header is mapped by hand', async ({ app }) => {
  await openImport(app, 'clients');
  await chooseCsv(app, ['お客さま,住所', 'さくら物流,東京都港区']);
  await app.pressButton('内容を確認');
  await expect(app.getText('この項目の列を選んでください')).toBeVisible();
  await app.selectOption('取引先名', 'A列: お客さま');
  await app.pressButton('内容を確認');
  await app.pressButton('1件を取り込む');
  await app.pressButton('一覧を見る');
  await expect(app.getButton(/さくら物流/)).toBeVisible();
});

test('going back from the preview keeps the chosen columns', async ({ app }) => {
  await openImport(app, 'vehicles');
  await chooseCsv(app, ['車両番号,呼び名', '品川480り1234,白バン']);
  await app.selectOption('車種', 'B列: 呼び名');
  await app.pressButton('内容を確認');
  await app.getButton('1件を取り込む').waitFor();
  await app.pressButton('戻る');
  await expect(app.getText('例: 白バン')).toBeVisible();
});

async function chooseTwoSheetWorkbook(app) {
  await openImport(app, 'clients');
  const buffer = buildWorkbook({ 東京: [['会社名'], ['さくら物流']], 大阪: [['会社名'], ['なにわ運輸']] });
  await chooseFile(app, 'ファイルを選ぶ', {
    name: '取引先.xlsx',
    mimeType: 'application/octet-stream',
    buffer,
  });
}

test('another sheet of a workbook can be chosen', async ({ app }) => {
  await chooseTwoSheetWorkbook(app);
  await app.selectOption('シート', '大阪');
  await expect(app.getText('例: なにわ運輸')).toBeVisible();
});

test('the result leads to the sheets that were not imported', async ({ app }) => {
  await chooseTwoSheetWorkbook(app);
  await app.pressButton('内容を確認');
  await app.pressButton('1件を取り込む');
  await app.pressButton('ほかのシートを選ぶ');
  await app.selectOption('シート', '大阪');
  await expect(app.getText('例: なにわ運輸')).toBeVisible();
});

test('both tolls of a round trip can be imported', async ({ app }) => {
  await openImport(app, 'expenses');
  await chooseCsv(app, ['日付,支払先,金額', '2026/3/5,首都高,1070', '2026/3/5,首都高,1070']);
  await app.pressButton('内容を確認');
  await app.page.getByRole('checkbox', { name: '同じ内容の行も取り込む' }).click();
  await expect(app.getButton('2件を取り込む')).toBeVisible();
});

test('the template can be saved', async ({ app }) => {
  await openImport(app, 'vehicles');
  const { bytes } = await app.downloadFile(app.getButton('ひな形を保存'));
  expect(bytes.toString()).toContain('車両番号,車種,走行距離');
});

test('the free plan gets the upgrade card', async ({ app }) => {
  await openImport(app, 'vehicles', 'free');
  await expect(app.getButton('プランを見る')).toBeVisible();
});

test('import needs a connection', async ({ app }) => {
  await openImport(app, 'vehicles');
  await app.getButton('ファイルを選ぶ').waitFor();
  await goOffline(app);
  await expect(app.getText('接続が必要です')).toBeVisible();
});

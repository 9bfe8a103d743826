import { createOwner } from '@hakobicho/dev/actors';
import { vehicleRoutes } from '@hakobicho/domain/contract/vehicles';
import { expect, test } from '../support/fixtures';
import { chooseCsv } from '../support/uploads';

test('a 3-row vehicle CSV with a missing plate imports 2 vehicles and lists 1 error', async ({
  app,
  page,
  server,
}) => {
  const owner = await createOwner(server, { plan: 'personal' });
  await app.openAs(owner, '/menu');
  await app.pressButton('Excel・CSVから取り込む');
  await app.pressButton(/^車両/);
  await chooseCsv(app, [
    '車両番号,車種,走行距離',
    '練馬480あ1001,エブリイ,12000',
    ',N-VAN,300',
    '練馬480あ1002,ハイゼット,800',
  ]);
  await app.pressButton('内容を確認');
  await app.pressButton('2件を取り込む');

  await expect(page.getByRole('group', { name: '取り込み済み 2件' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'エラー 1件' })).toBeVisible();
  await expect(app.getText('3行目')).toBeVisible();
  await expect(app.getText('ナンバーが空欄です')).toBeVisible();
  expect((await owner.call(vehicleRoutes.list)).items).toMatchObject([
    { plate: '練馬 480 あ 10-01' },
    { plate: '練馬 480 あ 10-02' },
  ]);
});

import { applyToJob, postJob } from '@hakobicho/backend/test/support/jobs';
import { createOwner } from '@hakobicho/dev/actors';
import { pageQuery } from '@hakobicho/domain/contract/records';
import { expect, test } from '../support/fixtures';

test('a job is posted, applied for and accepted, and leads to a contract', async ({
  app,
  createApp,
  server,
}) => {
  const poster = await createOwner(server);
  const seeker = await createOwner(server, { displayName: '高橋 美咲', business: { name: 'みさき便' } });
  await app.openAs(poster, '/jobs');
  await app.getButton('案件を募集').first().click();
  await app.getField('エリア').fill('横浜市港北区');
  await app.getField('報酬（税込）').fill('１９，８００');
  await app.selectOption('車種', '軽トラック');
  await app.pressButton('掲載する');
  await expect(app.getText('募集中')).toBeVisible();

  const seekerApp = await createApp();
  await seekerApp.openAs(seeker, '/jobs');
  await seekerApp.pressButton(/神奈川県 横浜市港北区/);
  await seekerApp.pressButton('応募する');
  await seekerApp.getField('メッセージ').fill('終日稼働できます');
  await seekerApp.pressButton('応募を送る');
  await expect(seekerApp.getButton('応募を取り下げる')).toBeVisible();

  await app.page.reload();
  await expect(app.getText('終日稼働できます')).toBeVisible();
  await app.pressButton('採用する');
  await app.confirmDialog('採用する');
  await expect(app.getText(seeker.user.email)).toBeVisible();

  await seekerApp.open('/jobs?tab=applications');
  await seekerApp.pressButton(/採用/);
  await expect(seekerApp.getText(poster.user.email)).toBeVisible();

  await app.pressButton('この条件で契約書を作成');
  await expect(app.getField('相手のメールアドレス')).toHaveValue(seeker.user.email);
  await app.pressButton('保存して確認');
  await expect(app.getText('1日あたり19,800円（税込）')).toBeVisible();
});

test('the filters narrow the board', async ({ app, server }) => {
  const poster = await createOwner(server);
  await postJob(poster, { area: '青森市', pay: 20_000 });
  await postJob(poster, { area: '青森県八戸市', pay: 12_000 });
  await postJob(poster, { area: '秋田市', pay: 20_000 });
  await app.openAs(await createOwner(server), '/jobs');
  await app.pressButton(/絞り込む/);
  await app.selectOption('都道府県', '青森県');
  await app.getField('報酬の下限').fill('15000');
  await app.pressButton('この条件で探す');
  await expect(app.getButton(/¥[\d,]+ \/ 日/)).toHaveText([/青森市/]);
});

test('a report is mailed to the moderators', async ({ app, server }) => {
  const { id } = await postJob(await createOwner(server));
  await app.openAs(await createOwner(server), `/jobs/${id}`);
  await app.pressButton('この募集を通報');
  await app.selectOption('通報の理由', '違法な業務の疑い');
  await app.pressButton('通報する');
  await expect(app.getText('通報を受け付けました')).toBeVisible();
  expect(server.mail.listMails('no-reply@hakobicho.example').at(-1).text).toContain(id);
});

test("a blocked business's posts are hidden until it is unblocked", async ({ app, server }) => {
  await postJob(await createOwner(server), { posterName: '迷惑運送' });
  await app.openAs(await createOwner(server), '/jobs');
  await app.pressButton(/迷惑運送/);
  await app.pressButton('この事業者をブロック');
  await app.confirmDialog('ブロック');
  await expect(app.getText('案件マッチング')).toBeVisible();
  await expect(app.getText('迷惑運送')).toBeHidden();

  await app.open('/blocked-businesses');
  await app.pressButton('解除');
  await expect(app.getText('ブロックした事業者はいません')).toBeVisible();
  await app.open('/jobs');
  await expect(app.getText('迷惑運送')).toBeVisible();
});

test('closing a post rejects its pending applicant', async ({ app, server }) => {
  const poster = await createOwner(server);
  const job = await postJob(poster);
  await applyToJob(await createOwner(server), job);
  await app.openAs(poster, `/jobs/${job.id}`);
  await app.pressButton('募集を終了');
  await app.confirmDialog('募集を終了');
  await expect(app.getText('見送り')).toBeVisible();
});

test('scrolling a post loads its next page of applicants', async ({ app, page, server }) => {
  const poster = await createOwner(server);
  const job = await postJob(poster);
  const pageSize = pageQuery.parse({}).limit;
  const applicants = await Promise.all(Array.from({ length: pageSize }, () => createOwner(server)));
  await Promise.all(applicants.map((applicant) => applyToJob(applicant, job)));
  await applyToJob(await createOwner(server), job, { message: '最後の応募です' });
  await app.openAs(poster, `/jobs/${job.id}`);
  await app.getText('応募者').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    expect(await app.getText('最後の応募です').count()).toBe(1);
  }).toPass();
});

test("a ward named like another prefecture keeps the poster's prefecture", async ({ app, server }) => {
  const poster = await createOwner(server, { business: { address: '大阪府大阪市北区梅田1-2-3' } });
  await app.openAs(poster, '/job-editor');
  await app.getField('エリア').pressSequentially('福島区');
  await app.getField('報酬（税込）').fill('18000');
  await app.pressButton('掲載する');
  await expect(app.getText('大阪府 福島区')).toBeVisible();
});

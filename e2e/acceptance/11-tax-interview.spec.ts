import { extractPdfText } from '@hakobicho/backend/test/support/pdf';
import { createOwner } from '@hakobicho/dev/actors';
import { seedCourierYear } from '@hakobicho/dev/sample/courierYear';
import { expect, test } from '../support/fixtures';

const EXPECTED_DEFAULTS = [
  '白色申告として計算しました',
  '消費税は1年分を2割特例で計算しました',
  '2年前の売上は、記録された売上から1,000万円以下と判断しました',
  '車は仕事用100%（黒ナンバーの登録どおり）としました',
  '控除は基礎控除だけにしました',
  '繰り越した赤字はなしとしました',
];

const EXPECTED_BOXES = {
  所得税の確定申告書: '納める税金52118,700',
  '決算書・収支内訳書': '所得金額（19－20）213,178,320',
  消費税の確定申告書: '2695,800',
};

test('five "don\'t know" answers generate the documents with the defaults noted', async ({
  app,
  page,
  server,
}) => {
  const owner = await createOwner(server, { plan: 'personal' });
  await seedCourierYear(owner, 2026);
  await app.openAs(owner, '/money');

  await app.pressButton('確定申告');
  await page.getByRole('radio', { name: '2026年分' }).click();
  await app.pressButton('質問に答える');
  for (const questionNumber of [1, 2, 3, 4, 5]) {
    await expect(app.getText(`質問 ${questionNumber} / 5`)).toBeVisible();
    await page
      .getByRole('radio', { name: /^わからない/ })
      .first()
      .click();
    await app.pressButton('次へ');
  }
  for (const text of EXPECTED_DEFAULTS) await expect(app.getText(text)).toBeVisible();
  await app.pressButton('申告書類を作成');

  for (const [name, expectedBox] of Object.entries(EXPECTED_BOXES)) {
    const { bytes } = await app.downloadFile(
      page.getByRole('group', { name }).getByRole('button', { name: '共有' }),
    );
    const pdfText = await extractPdfText(bytes);
    for (const text of [expectedBox, ...EXPECTED_DEFAULTS]) expect(pdfText).toContain(text);
  }
});

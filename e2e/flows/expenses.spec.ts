import { createOwner } from '@hakobicho/dev/actors';
import { expenseRoutes } from '@hakobicho/domain/contract/expenses';
import { expect, test } from '../support/fixtures';

const EXPENSE = { date: '2027-01-01', vendor: 'ENEOS', amount: 5500, category: 'fuel' };

test('new income and a new expense change the profit on Home', async ({ app, page, server }) => {
  await app.openAs(await createOwner(server));
  await app.pressButton('売上を入力');
  await app.getField('支払元').fill('配送アプリ');
  await app.getField('総額（税込・差引前）').fill('20000');
  await app.pressButton('保存');
  await app.pressButton('経費を入力');
  await app.getField('金額（税込）').fill('５５００');
  await app.getField('支払先').fill('ENEOS');
  await app.pressButton('保存');
  await expect(page.getByRole('group', { name: '利益 ¥14,500' })).toBeVisible();
});

test('leaving a half-filled form asks before discarding it', async ({ app, server }) => {
  await app.openAs(await createOwner(server), '/expenses/edit');
  await app.getField('支払先').fill('ENEOS');
  await app.pressButton('戻る');
  await app.confirmDialog('キャンセル');
  await expect(app.getField('支払先')).toHaveValue('ENEOS');
});

test('changing the amount recalculates a calculated tax', async ({ app, server }) => {
  const owner = await createOwner(server);
  const { id } = await owner.call(expenseRoutes.create, { body: EXPENSE });
  await app.openAs(owner, `/expenses/edit/${id}`);
  await app.getField('金額（税込）').fill('11000');
  await app.pressButton('保存');
  await expect(app.getText('保存しました')).toBeVisible();
  expect((await owner.call(expenseRoutes.get, { params: { id } })).tax).toBe(1000);
});

test('a deleted expense leaves the list', async ({ app, server }) => {
  const owner = await createOwner(server);
  await owner.call(expenseRoutes.create, { body: EXPENSE });
  await app.openAs(owner, '/expenses');
  await app.pressButton(/ENEOS/);
  await app.pressButton('削除');
  await app.confirmDialog('削除');
  await expect(app.getText('経費がまだありません')).toBeVisible();
});

for (const timezoneId of ['Asia/Tokyo', 'America/Los_Angeles']) {
  test.describe(`in the time zone ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('resaving an expense keeps its date', async ({ app, server }) => {
      const owner = await createOwner(server);
      const { id } = await owner.call(expenseRoutes.create, { body: EXPENSE });
      await app.openAs(owner, `/expenses/edit/${id}`);
      await app.pressButton('保存');
      await expect(app.getText('保存しました')).toBeVisible();
      expect((await owner.call(expenseRoutes.get, { params: { id } })).date).toBe('2027-01-01');
    });
  });
}

test.describe('on a phone in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('dates are shown and saved without a time zone shift', async ({ app, server }) => {
    const owner = await createOwner(server);
    const { id } = await owner.call(expenseRoutes.create, { body: EXPENSE });
    await app.openAs(owner, `/expenses/edit/${id}`);
    await app.pressButton('日付 2027/01/01');
    await app.pressButton('2027年1月2日');
    await app.pressButton('保存');
    await expect(app.getText('保存しました')).toBeVisible();
    expect((await owner.call(expenseRoutes.get, { params: { id } })).date).toBe('2027-01-02');
  });
});

import { createOwner } from '@hakobicho/dev/actors';
import { dashboardRoutes } from '@hakobicho/domain/contract/dashboard';
import { incomeRoutes } from '@hakobicho/domain/contract/incomes';
import { invoiceRoutes } from '@hakobicho/domain/contract/invoices';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  ASSISTANT_NOW,
  createExpense,
  createFinishedTrip,
  findBlock,
  listChoices,
  listTableCells,
  sendRequest,
} from '../support/assistant';
import { createClient, createDraftInvoice, createIssuedInvoice } from '../support/invoices';
import { createCarrier, createSentStatement, createWork } from '../support/monthEnd';
import { startTestServer } from '../support/server';

const server = await startTestServer();
server.setTime(ASSISTANT_NOW);
beforeEach(() => server.setTime(ASSISTANT_NOW));

const { owner, driver, client, assignment } = await createCarrier(server);
const december = { clientId: client.id, issueDate: '2026-12-01', dueDate: '2026-12-31' };
const overdueInvoice = await createIssuedInvoice(owner, december);
await createIssuedInvoice(owner, { clientId: client.id });
await createDraftInvoice(owner, december);
await owner.call(invoiceRoutes.void, { params: { id: (await createIssuedInvoice(owner, december)).id } });
await owner.call(incomeRoutes.create, {
  body: { payer: 'スポット便', gross: 30_000, workDate: '2026-12-31' },
});
await createExpense(owner);
await createExpense(owner, { category: 'toll', amount: 1500 });
await createExpense(owner, { category: 'private', amount: 15_000 });
await createSentStatement(owner, driver, {
  periodStart: '2026-10-01',
  periodEnd: '2026-10-31',
  issueDate: '2026-11-05',
});
await createWork(driver, assignment, { hours: 7.5 });
await createFinishedTrip(owner, '2026-12-15');

async function askForValue(text) {
  return findBlock(await sendRequest(owner, text), 'numbers').figures.at(-1).value;
}

describe('a total', () => {
  it.each(['2026-11', '2026-12', '2027-01'])('equals the dashboard for %s', async (month) => {
    const { sales, expenses, profit } = await owner.call(dashboardRoutes.get, { query: { month } });
    const { figures } = findBlock(await sendRequest(owner, `${month}の利益`), 'numbers');
    expect(figures.map(({ value }) => value)).toEqual([sales, expenses, profit]);
  });

  it('adds up over the parts of a month to the dashboard', async () => {
    const { profit } = await owner.call(dashboardRoutes.get, { query: { month: '2026-12' } });
    expect((await askForValue('12/1〜12/15の利益')) + (await askForValue('12/16〜12/31の利益'))).toBe(profit);
  });

  it.each([
    ['さくら物流の先月の売上', 14_240],
    ['先月のガソリン代', 5500],
    ['佐藤さんの先月の配達個数', 100],
    ['山田さんの先月の配達個数', 0],
    ['私の先月の配達個数', 0],
    ['さくら物流の先月の稼働時間', 7.5],
    ['先月の走行距離', 120],
  ])('answers %s with %d', async (text, expected) => {
    expect(await askForValue(text)).toBe(expected);
  });

  it('states its period and filters', async () => {
    const reply = await sendRequest(owner, 'さくら物流の先月の売上');
    expect(findBlock(reply, 'text').conditions).toBe('2026/12/01〜12/31・取引先: 株式会社さくら物流・税込');
  });

  it('says so when a filter cannot apply', async () => {
    const reply = await sendRequest(owner, '佐藤さんの先月の売上');
    expect(findBlock(reply, 'text').text).toContain('ドライバーで絞り込めない');
  });

  it("says that a driver's expenses are only the statements", async () => {
    const reply = await sendRequest(owner, '佐藤さんの先月のガソリン代');
    expect(findBlock(reply, 'text').text).toContain('支払明細の分だけ');
  });

  it('says so when it ignores a word that may be a filter', async () => {
    const reply = await sendRequest(owner, '先月のコストコの経費');
    expect(findBlock(reply, 'text').text).toContain('「コストコ」では絞り込めない');
  });

  it('is worded in the language of the app', async () => {
    const reply = await sendRequest(owner, 'sales last month', { language: 'en' });
    expect(findBlock(reply, 'text').text).toBe('Sales for Dec 2026: ¥44,240.');
  });

  it("works on the free plan and excludes another business's records", async () => {
    const reply = await sendRequest(await createOwner(server), '先月の売上');
    expect(findBlock(reply, 'numbers').figures[0].value).toBe(0);
  });

  it.each(['ja', 'en'])('offers follow-ups in %s that each lead to a table', async (language) => {
    for (const choice of listChoices(await sendRequest(owner, '先月の売上', { language }))) {
      await sendRequest(owner, '先月の売上');
      expect(findBlock(await sendRequest(owner, choice), 'table'), choice).toBeDefined();
    }
  });
});

describe('a name or a condition that cannot be applied', () => {
  it.each([
    ['先月の佐川の売上', '佐川'],
    ['先月の平日の売上', '平日'],
  ])('makes %s a question about %s, with no figure', async (text, condition) => {
    const { content } = await sendRequest(owner, text);
    expect(content.filter(({ type }) => type !== 'choices')).toEqual([
      { type: 'text', text: expect.stringContaining(`「${condition}」`) },
    ]);
  });

  it.each([
    ['先月の佐川の売上', 'ja'],
    ['weekday sales last month', 'en'],
  ])('can be withdrawn from %s with the last choice', async (text, language) => {
    const choices = listChoices(await sendRequest(owner, text, { language }));
    expect(await askForValue(choices.at(-1))).toBe(44_240);
  });

  it.each(['ja', 'en'])('offers a breakdown in %s that lists a payer who is no client', async (language) => {
    const choices = listChoices(await sendRequest(owner, '先月のスポット便の売上', { language }));
    const [firstRow] = listTableCells(await sendRequest(owner, choices.at(-2)));
    expect(firstRow).toEqual(['スポット便', '¥30,000', '67.8%']);
  });
});

describe('a trend', () => {
  it('has a value for every month, including empty ones', async () => {
    const chart = findBlock(await sendRequest(owner, '直近3ヶ月の売上をグラフで'), 'chart');
    expect(chart).toMatchObject({
      labels: ['11月', '12月', '1月'],
      values: [0, 44_240, 14_240],
    });
  });

  it('is daily within one month', async () => {
    const { values } = findBlock(await sendRequest(owner, '先月の経費の推移'), 'chart');
    expect(values).toEqual(Array.from({ length: 31 }, (_, index) => (index === 9 ? 7000 : 0)));
  });
});

describe('a breakdown', () => {
  it('ranks clients and other payers', async () => {
    expect(listTableCells(await sendRequest(owner, '先月の売上を取引先別に'))).toEqual([
      ['スポット便', '¥30,000', '67.8%'],
      ['株式会社さくら物流', '¥14,240', '32.2%'],
    ]);
  });

  it('leaves private spending out of the categories', async () => {
    const cells = listTableCells(await sendRequest(owner, '先月の経費の内訳'));
    expect(cells.map(([name]) => name)).toEqual(['燃料費', '高速代']);
  });

  it('totals only the listed categories', async () => {
    expect(findBlock(await sendRequest(owner, '去年のガソリン代と高速代の合計'), 'text')).toMatchObject({
      text: expect.stringContaining('合計 ¥7,000'),
      conditions: expect.stringContaining('科目: 燃料費、高速代'),
    });
  });

  it('names vehicles by their plates', async () => {
    expect(listTableCells(await sendRequest(owner, '先月の車両別の走行距離'))).toEqual([
      ['品川 480 り 12-34', '120 km', '100.0%'],
    ]);
  });
});

it('compares two periods with their difference', async () => {
  expect(listTableCells(await sendRequest(owner, '今月と先月の売上を比べて'))).toEqual([
    ['2026年12月', '¥44,240'],
    ['2027年1月', '¥14,240'],
    ['増減', '-¥30,000'],
    ['増減率', '-67.8%'],
  ]);
});

describe('unpaid invoices', () => {
  it("total the dashboard's receivables", async () => {
    const { figures } = findBlock(await sendRequest(owner, '未入金は？'), 'numbers');
    expect(figures[0].value).toBe((await owner.call(dashboardRoutes.receivables)).amount);
  });

  it.each(['12月に請求した分の未入金', '12月が期限の未入金'])(
    'are narrowed to the period of %s',
    async (text) => {
      const { rows } = findBlock(await sendRequest(owner, text), 'table');
      expect(rows.map(({ invoiceId }) => invoiceId)).toEqual([overdueInvoice.id]);
    },
  );

  it('outside the stated period are still mentioned', async () => {
    const { content } = await sendRequest(owner, '10月分の未入金');
    expect(content).toContainEqual({
      type: 'text',
      text: 'この期間のほかに、未入金が2件（¥28,480）あります。',
    });
  });

  it('can be narrowed to overdue ones', async () => {
    const { rows } = findBlock(await sendRequest(owner, '期限を過ぎた請求書は？'), 'table');
    expect(rows.map(({ invoiceId }) => invoiceId)).toEqual([overdueInvoice.id]);
  });
});

describe('missing roll-calls', () => {
  it("lists both roll-calls of a driver's day that has only a work record", async () => {
    expect(listTableCells(await sendRequest(owner, '佐藤さんの先月の点呼漏れ'))).toEqual([
      ['佐藤 健', '業務前'],
      ['佐藤 健', '業務後'],
    ]);
  });

  it('lists the members with no roll-call yet today', async () => {
    const cells = listTableCells(await sendRequest(owner, '今日まだ点呼してない人は？'));
    expect(cells.map(([name]) => name)).toEqual(['山田 太郎', '佐藤 健']);
  });
});

it('lets the user choose between two clients of the same name', async () => {
  const otherOwner = await createOwner(server);
  await createClient(otherOwner, { address: '東京都' });
  await createIssuedInvoice(otherOwner, {
    clientId: (await createClient(otherOwner, { address: '大阪府' })).id,
  });
  const [, secondChoice] = listChoices(await sendRequest(otherOwner, 'さくら物流の今月の売上'));
  expect(findBlock(await sendRequest(otherOwner, secondChoice), 'numbers').figures[0].value).toBe(14_240);
});

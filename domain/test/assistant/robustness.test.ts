import fc from 'fast-check';
import { expect, it } from 'vitest';
import { interpretRequest } from '../../src/assistant/interpreter/interpret';
import { TOOL_SCHEMAS } from '../../src/assistant/tools';

const TODAY = '2027-01-07';
const WORDS =
  '0 1 13 31 99 999 2026 99999999999999999999 . / - 〜 × ■ 万 千 〇 円 年 月 日 週 ヶ月 前 後 令和 直近 先月 去年 から まで と の 個 売上 経費 請求書 入金 休業のお知らせ 比較 グラフ CSV 点呼 田中 last may of to'.split(
    ' ',
  );

function interpretWithClients(text, client, previous) {
  return interpretRequest(text, { today: TODAY, knownNames: { client, driver: [], vehicle: [] }, previous });
}

it('chooses a tool for any sequence of known words', () => {
  const request = fc.array(fc.constantFrom(...WORDS, ' '), { maxLength: 12 }).map((words) => words.join(''));
  fc.assert(
    fc.property(request, request, (first, second) => {
      const call = interpretWithClients(second, ['田中運送'], interpretWithClients(first, ['田中運送']));
      expect(TOOL_SCHEMAS).toHaveProperty(call.intent);
    }),
    { numRuns: 2000 },
  );
});

it.each([
  '千葉三井運輸',
  '第一貨物',
  '五月商事',
  '高速配送センター',
  '123便',
  'A+B (Japan) Inc.',
  '𠮷田運送',
])('does not read the client name %s as a number, a date or a category', (name) => {
  expect(interpretWithClients(`${name}に2万円の請求書`, [name])).toMatchObject({
    client: name,
    from: undefined,
    lines: [{ description: '配送料', qty: 1, unitPrice: 20_000 }],
  });
});

it.each([
  ['引っ越し作業3万円の請求書', '引っ越し作業'],
  ['請求書を作って、3万円', '配送料'],
  ['3万円のチャーター代を請求して', 'チャーター代'],
  ['宅配1個あたり160円で900個の請求書', '宅配'],
  ['an invoice of 30,000 yen for charter work', 'charter work'],
])('describes the line of %s as %s', (text, description) => {
  expect(interpretWithClients(text, []).lines).toMatchObject([{ description }]);
});

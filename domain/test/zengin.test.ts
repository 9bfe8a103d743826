import { describe, expect, it } from 'vitest';
import { buildZenginText } from '../src/monthEnd/zenginFile';
import { toZenginName } from '../src/monthEnd/zenginName';

const NAMES = [
  ['ヤマダ　タロウ', 'ﾔﾏﾀﾞ ﾀﾛｳ'],
  ['はっとり きょうこ', 'ﾊﾂﾄﾘ ｷﾖｳｺ'],
  ['ｼﾞｮｰ･ｽﾐｽ', 'ｼﾞﾖ- ｽﾐｽ'],
  ['カヲル', 'ｶｵﾙ'],
  ['ヴァン', 'ｳﾞｱﾝ'],
  ['コ゛トウ', 'ｺﾞﾄｳ'],
  ['ａｂｃ express', 'ABC EXPRESS'],
  ['株式会社 ヤマダ', 'ｶ)ﾔﾏﾀﾞ'],
  ['ヤマダ㈲', 'ﾔﾏﾀﾞ(ﾕ'],
  ['ヤマダ合同会社チバ', 'ﾔﾏﾀﾞ(ﾄﾞ)ﾁﾊﾞ'],
];

describe('a Zengin name', () => {
  it.each(NAMES)('converts %s to %s', (name, expected) => {
    expect(toZenginName(name)).toBe(expected);
  });

  it.each(NAMES)('from %s is unchanged by a second conversion', (_, converted) => {
    expect(toZenginName(converted)).toBe(converted);
  });
});

describe('a Zengin data record', () => {
  function buildDataRecord(fields) {
    const account = {
      bankCode: '0005',
      bankKana: '',
      branchCode: '001',
      branchKana: '',
      accountType: 'ordinary',
      accountNumber: '1',
      holderName: 'ｻﾄｳ',
    };
    const transfers = [{ account: { ...account, ...fields }, amount: 1 }];
    return buildZenginText({
      remitterCode: '0012345678',
      remitterAccount: account,
      date: '2027-01-29',
      transfers,
    }).split('\r\n')[1];
  }

  it('truncates a bank name before a kana whose voicing mark does not fit', () => {
    expect(buildDataRecord({ bankKana: `${'ア'.repeat(14)}ガ` }).slice(5, 20)).toBe(`${'ｱ'.repeat(14)} `);
  });

  it('is never built from an unsupported holder name', () => {
    expect(() => buildDataRecord({ holderName: '佐藤' })).toThrow(RangeError);
  });
});

import { buildExpenseRows, buildWorkbook } from '@hakobicho/dev/workbooks';
import { zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import { readSheets } from '../../src/adapters/spreadsheet/workbook';

const readCells = (file) => readSheets(file)[0].rows.map(({ cells }) => cells);

describe('a text file', () => {
  it.each([
    ['cp932', false],
    ['utf8', false],
    ['utf8', true],
    ['utf16le', true],
    ['utf16be', true],
  ])('is decoded from %s (BOM: %s)', (encoding, addBOM) => {
    const file = iconv.encode('取引先名,住所\r\n髙橋運送㈱,東京都\r\n', encoding, { addBOM });
    expect(readCells(file)).toEqual([
      ['取引先名', '住所'],
      ['髙橋運送㈱', '東京都'],
    ]);
  });

  it.each([',', '\t', ';'])('is split at %j', (separator) => {
    expect(readCells(Buffer.from(`a${separator}b\n1${separator}2`))).toEqual([
      ['a', 'b'],
      ['1', '2'],
    ]);
  });

  it('is split at tabs although its amounts hold more commas', () => {
    expect(readCells(Buffer.from('支払元\t金額\nA\t1,200,000\nB\t1,300,000\nC\t1,400,000'))[1]).toEqual([
      'A',
      '1,200,000',
    ]);
  });

  it('keeps cells that resemble numbers, dates or formulas as text', () => {
    expect(readCells(Buffer.from('09012345678,1-2,=1+1,TRUE'))).toEqual([
      ['09012345678', '1-2', '=1+1', 'TRUE'],
    ]);
  });

  it.each(['ID,name', '<車両一覧>,'])('is read as a table although it starts with %s', (firstLine) => {
    expect(readCells(Buffer.from(`${firstLine}\n1,a`))[1]).toEqual(['1', 'a']);
  });

  it('is read when it is an HTML table', () => {
    expect(
      readCells(Buffer.from('<html><table><tr><td>車種</td><td>N-VAN</td></tr></table></html>')),
    ).toEqual([['車種', 'N-VAN']]);
  });

  it('is refused when a quote is never closed', () => {
    expect(() => readSheets(Buffer.from('a,"b\nc,d'))).toThrow('never ends');
  });

  it('numbers rows as a spreadsheet does', () => {
    const [{ rows }] = readSheets(Buffer.from('\na,b\n"two\nlines",1\n\nc,2'));
    expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([2, 3, 5]);
  });
});

describe.each(['xlsx', 'xls'])('an %s file', (bookType) => {
  const readCell = (cell) => readCells(buildWorkbook({ Sheet1: [[cell]] }, bookType))[0][0];

  it('keeps Japanese text', () => {
    expect(readCell('𠮷田 髙﨑 ㈱')).toBe('𠮷田 髙﨑 ㈱');
  });

  it.each(['m"月"d"日"', 'm/d/yy', '[$-411]ggge"年"m"月"d"日"'])(
    'gives the whole date of a cell shown as %s',
    (format) => {
      expect(readCell({ t: 'n', v: 46023, z: format })).toBe('2026-01-01');
    },
  );

  it('drops the floating-point error of a formula', () => {
    expect(readCell(1000 * 1.1)).toBe('1100');
  });
});

describe('a limit', () => {
  it('applies to the unzipped size', () => {
    expect(() =>
      readSheets(zipSync({ 'xl/worksheets/sheet1.xml': new Uint8Array(41 * 1024 * 1024) })),
    ).toThrow('bytes unzipped');
  });

  it('applies to rows', () => {
    expect(() => readSheets(Buffer.from(buildExpenseRows(10_100).join('\n')))).toThrow('10000 rows');
  });

  it('applies to columns', () => {
    expect(() => readSheets(Buffer.from('a,'.repeat(101)))).toThrow('100 columns');
  });
});

import { describe, expect, it } from 'vitest';
import { buildJournalVolumes } from '../src/tax/books/bookDocuments';
import { buildJournalRows } from '../src/tax/books/journalRows';

const ENTRY = { date: '2026-06-30', debit: '燃料費', credit: '事業主借', amount: 1000, memo: '給油' };

function buildVolumes(rowCount) {
  const rows = buildJournalRows(Array(rowCount).fill(ENTRY), false);
  return buildJournalVolumes({ year: 2026, businessName: 'やまだ軽運送' }, rows);
}

function getTotalTexts({ blocks }) {
  const totalRow = blocks.at(-1).rows.at(-1);
  return totalRow.map(({ text }) => text).filter(Boolean);
}

describe('the printed journal', () => {
  it.each([
    [0, ['令和8年分 仕訳帳']],
    [5000, ['令和8年分 仕訳帳']],
    [5001, ['令和8年分 仕訳帳（第1分冊）', '令和8年分 仕訳帳（第2分冊）']],
  ])('of %i rows has the volumes %j', (rowCount, expectedTitles) => {
    expect(buildVolumes(rowCount).map(({ title }) => title)).toEqual(expectedTitles);
  });

  it('carries its total from one volume to the next', () => {
    expect(buildVolumes(5001).map(getTotalTexts)).toEqual([
      ['累計', '5,000,000', '5,000件'],
      ['合計', '5,001,000', '5,001件'],
    ]);
  });
});

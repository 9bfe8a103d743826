import { splitIntoChunks } from '../../collections';
import { sumBy } from '../../money';
import type { FilerDetails } from '../forms/form';
import type { DepreciationRow } from '../forms/statementDetails';
import { toEtaxText } from './characters';
import { buildReferences, buildYearMonth, offsetTag, type XmlTree } from './elements';

/** The header of the blue (`AMB`) or the white (`AIB`) statement. */
export function buildStatementHeader(prefix: 'AMB' | 'AIB', filer: FilerDetails): XmlTree {
  return {
    [`${prefix}00010`]: toEtaxText(filer.address, 100),
    [`${prefix}00020`]: buildReferences({
      [`${prefix}00030`]: 'NOZEISHA_NM_KN',
      [`${prefix}00040`]: 'NOZEISHA_NM',
    }),
    ...buildReferences({ [`${prefix}00090`]: 'SHOKUGYO', [`${prefix}00100`]: 'NOZEISHA_YAGO' }),
  };
}

/** From 取得年月 on, both statements number their depreciation elements at the same offsets. */
const DEPRECIATION_TAGS = {
  blue: { row: 'AMF01600', acquiredOn: 'AMF01630' },
  white: { row: 'AIM00010', acquiredOn: 'AIM00050' },
};
const OFFSETS = {
  acquiredOn: 0,
  cost: 10,
  basis: 20,
  method: 30,
  usefulYears: 40,
  rateGroup: 50,
  rate: 60,
  monthCount: 90,
  ordinaryDepreciation: 100,
  depreciation: 120,
  businessPercent: 130,
  deductible: 140,
  closingValue: 150,
  remark: 160,
};
const CONTINUED_OFFSETS = {
  group: 161,
  label: 162,
  ordinaryDepreciation: 163,
  depreciation: 165,
  deductible: 166,
  closingValue: 167,
};
const TOTAL_OFFSETS = {
  group: 170,
  ordinaryDepreciation: 180,
  depreciation: 200,
  deductible: 210,
  closingValue: 220,
};

/** 減価償却費の計算, one table per sheet. The first sheet also totals the sheets after it. */
export function buildDepreciationTables(
  statement: 'blue' | 'white',
  rows: DepreciationRow[],
  rowsPerPage: number,
): XmlTree[] {
  const tags = DEPRECIATION_TAGS[statement];
  const getTag = (offset: number): string => offsetTag(tags.acquiredOn, offset);

  const buildRow = (row: DepreciationRow): XmlTree => ({
    [offsetTag(tags.row, 10)]: toEtaxText(row.asset.name, 16),
    [offsetTag(tags.row, 20)]: '1台',
    [getTag(OFFSETS.acquiredOn)]: buildYearMonth(row.asset.acquiredOn),
    [getTag(OFFSETS.cost)]: row.asset.cost,
    [getTag(OFFSETS.basis)]: row.asset.cost,
    [getTag(OFFSETS.method)]: row.methodName,
    [getTag(OFFSETS.usefulYears)]: row.usefulYears,
    [getTag(OFFSETS.rateGroup)]: { [getTag(OFFSETS.rate)]: row.rate },
    [getTag(OFFSETS.monthCount)]: row.monthCount,
    [getTag(OFFSETS.ordinaryDepreciation)]: row.depreciation,
    [getTag(OFFSETS.depreciation)]: row.depreciation,
    [getTag(OFFSETS.businessPercent)]: row.businessPercent.toFixed(2),
    [getTag(OFFSETS.deductible)]: row.deductible,
    [getTag(OFFSETS.closingValue)]: row.closingValue,
    [getTag(OFFSETS.remark)]: row.remark,
  });

  const buildTotals = (offsets: typeof TOTAL_OFFSETS, totalledRows: DepreciationRow[]): XmlTree => ({
    [getTag(offsets.ordinaryDepreciation)]: sumBy(totalledRows, ({ depreciation }) => depreciation),
    [getTag(offsets.depreciation)]: sumBy(totalledRows, ({ depreciation }) => depreciation),
    [getTag(offsets.deductible)]: sumBy(totalledRows, ({ deductible }) => deductible),
    [getTag(offsets.closingValue)]: sumBy(totalledRows, ({ closingValue }) => closingValue),
  });

  const continuedRows = rows.slice(rowsPerPage);
  const continuedTotals = continuedRows.length > 0 && {
    [getTag(CONTINUED_OFFSETS.label)]: '次葉合計',
    ...buildTotals(CONTINUED_OFFSETS, continuedRows),
  };
  return splitIntoChunks(rows, rowsPerPage).map((pageRows, pageIndex) => ({
    [tags.row]: pageRows.map(buildRow),
    [getTag(CONTINUED_OFFSETS.group)]: pageIndex === 0 && continuedTotals,
    [getTag(TOTAL_OFFSETS.group)]: buildTotals(TOTAL_OFFSETS, pageIndex === 0 ? rows : pageRows),
  }));
}

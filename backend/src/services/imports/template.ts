import type { FileReply } from '@hakobicho/domain/contract/route';
import { getImportFields, type ImportKind } from '@hakobicho/domain/imports/fields';
import { getHeaderNames } from '@hakobicho/domain/imports/headers';
import { toCsvFile } from '../../adapters/csv';

const KIND_NAMES: Record<ImportKind, string> = {
  vehicles: '車両',
  clients: '取引先',
  drivers: 'ドライバー',
  incomes: '売上',
  expenses: '経費',
};

/** Has no example row, which a user could leave in and import. */
export function buildTemplate(kind: ImportKind): FileReply {
  const headers = getImportFields(kind).map((field) => getHeaderNames(kind, field)[0] ?? field);
  return toCsvFile(`${KIND_NAMES[kind]}_取り込み用`, [headers]);
}

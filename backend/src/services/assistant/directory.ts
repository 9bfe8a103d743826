import type { KnownNames, NameField } from '@hakobicho/domain/assistant/gaps';
import { groupBy } from '@hakobicho/domain/collections';
import type { Scope } from '../../database/scope';
import { listNamedRecords, type NamedRecord } from '../../repositories/assistantDirectory';

/** The records that a request can name. Names are unique within a field. */
export type Directory = Record<NameField, NamedRecord[]>;

function numberDuplicateNames(records: NamedRecord[]): NamedRecord[] {
  const recordsByName = groupBy(records, ({ name }) => name);
  return records.map((record) => {
    const namesakes = recordsByName.get(record.name) ?? [record];
    if (namesakes.length === 1) return record;
    const qualifier = `${namesakes.indexOf(record) + 1} ${record.detail.replace(/\s+/g, ' ')}`.trim();
    return { ...record, name: `${record.name}（${qualifier}）` };
  });
}

export async function loadDirectory(scope: Scope): Promise<Directory> {
  const records = await listNamedRecords(scope);
  const selectRecords = (field: NameField): NamedRecord[] =>
    numberDuplicateNames(records.filter((record) => record.field === field));
  return {
    client: selectRecords('client'),
    driver: selectRecords('driver'),
    vehicle: selectRecords('vehicle'),
  };
}

export function getKnownNames(directory: Directory): KnownNames {
  const listNames = (field: NameField): string[] => directory[field].map(({ name }) => name);
  return { client: listNames('client'), driver: listNames('driver'), vehicle: listNames('vehicle') };
}

export function findIdByName(records: NamedRecord[], name: string | undefined): string | undefined {
  return records.find((record) => record.name === name)?.id;
}

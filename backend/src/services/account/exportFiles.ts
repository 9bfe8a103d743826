import type { User } from '@hakobicho/domain/contract/auth';
import { toCsvFile } from '../../adapters/csv';
import type { Services } from '../../core/context';
import { type ExportedTable, readBusinessTables, readPersonalTables } from '../../repositories/accountExport';
import { listUserMemberships } from '../../repositories/memberships';

interface ArchiveEntry {
  name: string;
  input: string | Uint8Array;
}

function toCsvCell(value: unknown): string | number | null {
  return value === null || typeof value === 'string' || typeof value === 'number'
    ? value
    : JSON.stringify(value);
}

/** JSON holds the exact values, and CSV is for reading in Excel. */
function toTableEntries(directory: string, { name, rows }: ExportedTable): ArchiveEntry[] {
  const [firstRow] = rows;
  if (!firstRow) return [];
  const csv = toCsvFile(name, [
    Object.keys(firstRow),
    ...rows.map((row) => Object.values(row).map(toCsvCell)),
  ]);
  return [
    { name: `${directory}/${name}.json`, input: JSON.stringify(rows) },
    { name: `${directory}/${csv.name}`, input: csv.bytes },
  ];
}

/** Yields one table or file at a time, so memory use does not grow with the size of the archive. */
export async function* generateExportFiles(
  { db, files }: Services,
  user: User,
): AsyncGenerator<ArchiveEntry> {
  const filePaths = new Set<string>();
  function collectPdfPaths({ rows }: ExportedTable): void {
    for (const row of rows) if (typeof row.pdf_path === 'string') filePaths.add(row.pdf_path);
  }

  for await (const table of readPersonalTables(db, user)) {
    yield* toTableEntries('personal', table);
    collectPdfPaths(table);
  }
  for (const { role, business } of await listUserMemberships(db, user.id)) {
    if (role !== 'admin') continue;
    for await (const table of readBusinessTables({ db, businessId: business.id })) {
      yield* toTableEntries(`businesses/${business.id}`, table);
      collectPdfPaths(table);
    }
    for (const path of await files.list(business.id)) filePaths.add(path);
  }
  for (const path of filePaths) yield { name: `files/${path}`, input: await files.read(path) };
}

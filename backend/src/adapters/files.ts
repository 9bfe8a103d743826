import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { computeSha256 } from '../core/secrets';

export interface FileStore {
  /** Returns the file's path once it is on disk. The path holds the content's hash, so a file never changes. */
  save(businessId: string, bytes: Uint8Array, extension: string): Promise<string>;
  /** Takes only a path that `save` returned, never one from a request. */
  read(path: string): Promise<Buffer>;
  /** The paths of all files of a business. */
  list(businessId: string): Promise<string[]>;
  remove(path: string): Promise<void>;
}

export function createDiskFileStore(root: string): FileStore {
  return {
    async save(businessId, bytes, extension) {
      const path = `${businessId}/${computeSha256(bytes)}.${extension}`;
      await mkdir(join(root, businessId), { recursive: true, mode: 0o700 });
      // Write, flush and rename, so that a crash or a full disk leaves no partial file at `path`.
      const temporaryPath = join(root, businessId, `${randomUUID()}.tmp`);
      try {
        await writeFile(temporaryPath, bytes, { flush: true });
        await rename(temporaryPath, join(root, path));
      } finally {
        await rm(temporaryPath, { force: true });
      }
      return path;
    },
    read: (path) => readFile(join(root, path)),
    async list(businessId) {
      const directory = join(root, businessId);
      const names = existsSync(directory) ? await readdir(directory) : [];
      return names.filter((name) => !name.endsWith('.tmp')).map((name) => `${businessId}/${name}`);
    },
    remove: (path) => rm(join(root, path), { force: true }),
  };
}

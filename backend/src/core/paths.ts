import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

const require = createRequire(import.meta.url);

/** A path inside an installed package, the same from source and from the built bundle. */
export function resolvePackagePath(name: string, ...parts: string[]): string {
  return join(dirname(require.resolve(`${name}/package.json`)), ...parts);
}

export const resolveBackendPath = (...parts: string[]): string =>
  resolvePackagePath('@hakobicho/backend', ...parts);

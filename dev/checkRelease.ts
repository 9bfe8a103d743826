import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

// Fails when a source map of the release builds lists a module of dev/ or of a test directory.
const UNSHIPPED_SOURCE = /(^|\/)(dev|test|e2e|bench)\//;
const BUILD_DIRECTORIES = ['backend/dist', 'mobile/dist'];

for (const directory of BUILD_DIRECTORIES) {
  const mapNames = (await readdir(directory, { recursive: true })).filter((name) => name.endsWith('.map'));
  if (mapNames.length === 0) throw new Error(`${directory} contains no source map`);
  for (const mapName of mapNames) {
    const { sources } = JSON.parse(await readFile(join(directory, mapName), 'utf8')) as { sources: string[] };
    const unshippedSources = sources.filter(
      (source) => !source.includes('node_modules') && UNSHIPPED_SOURCE.test(source),
    );
    if (unshippedSources.length > 0) throw new Error(`${mapName} includes ${unshippedSources.join(', ')}`);
  }
  console.log(`${directory}: ${mapNames.length} bundles, none with development or test code`);
}

import { readdirSync, readFileSync } from 'node:fs';

const NAVIGATION_DIRECTORY = new URL('../../mobile/src/navigation/', import.meta.url);

function readNavigationFile(name: string) {
  return readFileSync(new URL(name, NAVIGATION_DIRECTORY), 'utf8');
}

/** The link pattern and audience of every screen and tab. Node cannot import the app, so they are read from its source. */
export function listScreenLinks() {
  const areas = readdirSync(new URL('areas', NAVIGATION_DIRECTORY))
    .map((name) => readNavigationFile(`areas/${name}`))
    .join('');
  const screens = [...areas.matchAll(/path: '(?<pattern>.+?)',\s+audience: '(?<audience>\w+)'/g)];
  const expectedCount = areas.match(/component: /g).length;
  if (screens.length !== expectedCount)
    throw new Error(`Expected ${expectedCount} screen links, found ${screens.length}`);
  const tabs = readNavigationFile('tabs.ts').matchAll(/role: '(?<audience>\w+)',\s+path: '(?<pattern>.+?)'/g);
  return [...tabs, ...screens].map(({ groups }) => ({ ...groups }));
}

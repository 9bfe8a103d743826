import { createApiStandIns } from '@hakobicho/dev/apiStandIns';
import { buildExample, findParams, getSampleIds } from '@hakobicho/dev/exampleRequests';
import { seedSampleData } from '@hakobicho/dev/sample/index';
import { authRoutes } from '@hakobicho/domain/contract/auth';
import { allRoutes } from '@hakobicho/domain/contract/index';
import { buildPath } from '@hakobicho/domain/contract/route';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { listPaths, replaceAtPath } from './support/valuePaths';
import { startTestServer } from './support/server';

const CASES_PER_ROUTE = Number(process.env.BAD_INPUT_CASES ?? 30);

const ODD_VALUES = [
  ...[undefined, null, true, [], {}, [null], JSON.parse('['.repeat(500) + ']'.repeat(500))],
  ...[0, -1, 0.5, 999_999_999, 2 ** 31, 2 ** 53, 1e308, 1e-320],
  ...[
    '',
    ' ',
    '\u0000',
    '\ud800',
    'あ'.repeat(3000),
    '%_\\\'"',
    '<b>#x$',
    'a\r\nBcc: b',
    '__proto__',
    'constructor',
    '𠮷😀',
  ],
  ...['0000-00-00', '1900-01-01', '2027-02-30', '2100-12-31', '9999-12-31', '1900-01', '2027-13', '24:00'],
  ...['1900-01-01T00:00:00+14:00', '2100-12-31T23:59:59-12:00', '00000000-0000-0000-0000-000000000000'],
];

const MALFORMED_BODIES = {
  'truncated JSON': '{"a":',
  'deep nesting': '['.repeat(10_000) + ']'.repeat(10_000),
  'a prototype key': '{"__proto__":{"role":"admin"}}',
};

const server = await startTestServer({ overrides: createApiStandIns() });
const sample = await seedSampleData(server);
const { owner } = sample;
const knownIds = await getSampleIds(sample);

// Deletions run last, so that the other routes still find their records.
const routes = allRoutes
  .filter((route) => route !== authRoutes.signOut)
  .toSorted((first, second) => Number(first.method === 'DELETE') - Number(second.method === 'DELETE'));

/** Every variant of `request` that has one odd value. A lone surrogate cannot be put in a URL. */
function listVariants(request) {
  const paths = listPaths(request).filter(
    ([part, name]) => (part === 'body' && request.body) || (name && name !== 'businessId'),
  );
  return paths.flatMap((path) =>
    ODD_VALUES.filter((value) => path[0] === 'body' || value !== '\ud800').map((value) =>
      replaceAtPath(request, path, value),
    ),
  );
}

function pickVariants(variants) {
  const count = Math.min(CASES_PER_ROUTE, variants.length);
  return fc.sample(fc.shuffledSubarray(variants, { minLength: count, maxLength: count }), 1)[0];
}

describe('odd values', () => {
  it.each(routes)('cause no 500 on $method $path', async (route) => {
    const example = {
      params: await findParams(owner, route, knownIds),
      query: buildExample(route.query, knownIds),
      body: buildExample(route.body, knownIds),
    };
    const variants = listVariants(example);
    // Variants that pass validation reach the services, so they are sampled separately.
    const validVariants = variants.filter((request) =>
      ['query', 'body'].every((part) => !route[part] || route[part].safeParse(request[part]).success),
    );

    const failures = [];
    for (const request of [example, ...pickVariants(variants), ...pickVariants(validVariants)]) {
      const response = await owner.send(route, {
        ...request,
        file: route.upload && new Uint8Array([0, 255, 1]),
      });
      await response.arrayBuffer();
      if (response.status === 500) failures.push(JSON.stringify(request).slice(0, 600));
    }
    expect(failures).toEqual([]);
  });
});

describe.each(Object.keys(MALFORMED_BODIES))('a body with %s', (name) => {
  it.each(routes.filter(({ body }) => body))('gets 422 from $method $path', async (route) => {
    const response = await fetch(server.url + buildPath(route, await findParams(owner, route, knownIds)), {
      method: route.method,
      headers: { authorization: `Bearer ${owner.token}`, 'content-type': 'application/json' },
      body: MALFORMED_BODIES[name],
    });
    expect(response.status).toBe(422);
  });
});

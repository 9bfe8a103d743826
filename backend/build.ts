import { rm } from 'node:fs/promises';
import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: ['src/main.ts', 'src/workers/*.worker.ts', 'src/commands/*.ts'],
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  // The domain workspace is raw TypeScript, so it is bundled in.
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@hakobicho/domain'),
});

import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TEST_FILES = ['*/test/**', 'e2e/**'];
const UNSHIPPED_IMPORTS = ['@hakobicho/dev', '**/dev/**', '**/test/**'];

/** Outermost first: a layer may import only the layers after it. */
const BACKEND_LAYERS = ['api', 'services', 'repositories', 'models'];
const MOBILE_LAYERS = ['navigation', 'screens', 'features', 'components', '{api,store,services,theme,i18n}'];

function restrictImports(files, packages, outerLayers = []) {
  const message = 'This import goes against the layers in docs/architecture.md.';
  const patterns = [
    { group: [...UNSHIPPED_IMPORTS, ...packages], message },
    ...outerLayers.map((layer) => ({ regex: `^(\\.\\./)+${layer}(/|$)`, message })),
  ];
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

function restrictLayers(root, layers, packages) {
  return layers.map((layer, index) =>
    restrictImports([`${root}/${layer}/**`], packages, layers.slice(0, index)),
  );
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/test-results', '.data']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 300],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/no-invalid-void-type': 'off',
      // React Navigation's global types are extended by declaration merging.
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    // Drizzle infers a table's row type from its column builders.
    ignores: [...TEST_FILES, 'backend/src/models/**'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  // Playwright requires a destructuring pattern as a fixture's first parameter.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  { files: ['mobile/src/**', 'dev/app/**'], extends: [reactHooks.configs.flat.recommended] },
  restrictImports(['domain/src/**'], ['@hakobicho/*', 'node:*']),
  restrictImports(['backend/src/**'], ['@hakobicho/mobile']),
  restrictLayers('backend/src', BACKEND_LAYERS, ['@hakobicho/mobile']),
  restrictImports(['mobile/index.ts', 'mobile/platform/**'], ['@hakobicho/backend']),
  restrictImports(['mobile/src/**'], ['@hakobicho/backend', '**/platform/**']),
  restrictLayers('mobile/src', MOBILE_LAYERS, ['@hakobicho/backend', '**/platform/**']),
);

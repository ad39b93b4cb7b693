import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.*', 'test/**'];

/** Highest first. A layer imports only from itself and those after it. */
const APP_LAYERS = [
  ['App.tsx'],
  ['src/navigations'],
  ['src/pages'],
  ['src/components'],
  ['src/providers'],
  ['src/store'],
  ['src/service'],
  ['src/libs', 'src/schema', 'src/types', 'src/native'],
];
const APP = ['index.js', 'App.tsx', 'src'];

const zones = [
  ...APP_LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: APP_LAYERS.slice(0, index + 1).flat(),
    message:
      'Imports run one way: navigations > pages > components > providers > store > service > libs and types.',
  })),
  {
    target: [...APP, 'contract', 'server', 'embed'],
    from: ['dev', 'test', 'bench'],
    message: 'Nothing that ships imports dev/, test/ or bench/.',
  },
  {
    target: [
      ...APP_LAYERS.flat().filter(layer => layer !== 'src/native'),
      'dev',
    ],
    from: 'src/native',
    message: 'Only index.js imports src/native. Use the Device.',
  },
  {
    target: APP,
    from: ['server', 'embed'],
    message: 'What the parts share goes in the contract.',
  },
  {
    target: 'server',
    from: APP,
    message: 'What the parts share goes in the contract.',
  },
  {
    target: 'embed',
    from: [...APP, 'server'],
    message: 'What the parts share goes in the contract.',
  },
  {
    target: 'contract',
    from: [...APP, 'server', 'embed'],
    message: 'The contract depends on no part.',
  },
  {
    target: 'server/src/platform',
    from: 'server/src',
    except: ['./platform'],
    message: 'The platform knows no feature.',
  },
  {
    target: 'server/src/posts',
    from: ['social', 'sports', 'chat'].map(name => `server/src/${name}`),
    message: 'That feature calls posts. Have app.ts hand its step in.',
  },
];

function forbidImports(files, regex, message) {
  return {
    files,
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex, message }] }],
    },
  };
}

export default defineConfig(
  globalIgnores([
    'android',
    'ios',
    'vendor',
    '**/dist',
    '**/.dev',
    'coverage',
    'test-results',
    'playwright-report',
  ]),
  js.configs.recommended,
  { linterOptions: { reportUnusedDisableDirectives: 'error' } },
  { files: ['**/*.{js,mjs,cjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['dev/site/public/*.js'],
    languageOptions: { globals: globals.browser },
  },
  { files: ['test/**/*.{js,cjs}'], languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [tseslint.configs.recommended],
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    plugins: { 'react-hooks': reactHooks },
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    // Playwright and Vitest read a fixture's dependencies from its first parameter, even when it has none.
    files: TESTS,
    rules: {
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}', 'index.js'],
    ignores: TESTS,
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [
        createTypeScriptImportResolver({
          project: 'tsconfig.json',
          alias: { '@': [import.meta.dirname] },
        }),
      ],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones },
      ],
    },
  },
  forbidImports(
    ['src/service/**'],
    '^(react|react-i18next|zustand)(/|$)',
    'A service knows no React and no store.',
  ),
  forbidImports(
    ['embed/src/**'],
    '^joi$|\\.schema$',
    'Joi must stay out of the script that readers load.',
  ),
  {
    ...forbidImports(
      ['contract/src/**'],
      '^joi$|\\.schema$',
      'The embed imports this file, so Joi belongs in a *.schema file.',
    ),
    ignores: [...TESTS, '**/*.schema.ts'],
  },
);

import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TOOLING_DIRECTORIES = ['dev', 'test', 'bench'];
const PRODUCT_WORKSPACES = ['app', 'console', 'server'];

/** Imports run one way: tooling may import the product, and the product may import only core. */
function restrictImports(workspace, extraPatterns = []) {
  const forbidden = [...TOOLING_DIRECTORIES, ...PRODUCT_WORKSPACES].filter(
    (name) => name !== workspace
  );
  const pattern = {
    regex: `^(@cleartide/|(\\.\\.?/)+)(${forbidden.join('|')})(/|$)`,
    message: `${workspace} may import no other workspace than core.`,
  };
  return {
    files: [`${workspace}/src/**`, `${workspace}/*.ts`],
    rules: { 'no-restricted-imports': ['error', { patterns: [pattern, ...extraPatterns] }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/.cache/', 'test-results/']),
  js.configs.recommended,
  {
    files: ['**/*.{js,jsx,cjs,mjs}'],
    languageOptions: { globals: globals.node, parserOptions: { ecmaFeatures: { jsx: true } } },
  },
  {
    files: ['**/test/**/*.{js,jsx}'],
    languageOptions: { globals: { ...globals.jest, ...globals.browser } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  { files: ['{app,console,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  restrictImports('core', [{ regex: '^node:', message: 'core does no I/O.' }]),
  restrictImports('server'),
  restrictImports('console'),
  restrictImports('app', [
    {
      regex: '^lucide-react-native$',
      allowTypeImports: true,
      message: 'Import icons one by one, to keep the bundle small.',
    },
  ])
);

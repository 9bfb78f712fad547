import js from '@eslint/js';
import esX from 'eslint-plugin-es-x';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const PRODUCT_FILES = ['index.ts', 'App.tsx', '{src,domain,server}/**/*.{ts,tsx}'];
const HERMES_FILES = ['index.ts', 'App.tsx', 'dev/devApi.ts', '{src,domain,dev/app}/**/*.{ts,tsx}'];

/** A layer imports only from the layers after it. */
const APP_LAYERS = [['navigation'], ['screens'], ['components', 'hooks'], ['context'], ['utils']];

const appLayerZones = APP_LAYERS.flatMap((layer, index) =>
  layer.flatMap((directory) =>
    APP_LAYERS.slice(0, index)
      .flat()
      .map((upperDirectory) => ({
        target: `./src/${directory}`,
        from: `./src/${upperDirectory}`,
        except: upperDirectory === 'navigation' ? ['./routes.ts'] : [],
      })),
  ),
);

const importZones = [
  ...appLayerZones,
  { target: './', from: ['./dev', './test', './bench'] },
  { target: ['./index.ts', './App.tsx', './src', './domain'], from: './server' },
  { target: ['./server', './domain'], from: './src' },
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/test-results']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: { eqeqeq: 'error' },
  },
  {
    files: [...PRODUCT_FILES, 'dev/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
  },
  {
    files: PRODUCT_FILES,
    ignores: TEST_FILES,
    plugins: { 'import-x': importX },
    settings: {
      'import-x/resolver-next': [createNodeResolver({ extensions: ['.ts', '.tsx', '.json'] })],
    },
    rules: {
      'import-x/no-restricted-paths': ['error', { zones: importZones }],
      'no-restricted-globals': ['error', '__DEV__'],
    },
  },
  {
    // Node and Chromium have built-ins that Hermes lacks, so no test would catch their use.
    files: HERMES_FILES,
    ignores: TEST_FILES,
    extends: [
      esX.configs['flat/restrict-to-es2023'],
      esX.configs['flat/no-new-in-esnext'],
      esX.configs['flat/restrict-to-es2017-intl-api'],
    ],
    rules: { 'es-x/no-array-prototype-tosorted': 'error' },
  },
  {
    files: ['src/utils/**', 'domain/**'],
    rules: { 'no-restricted-imports': ['error', 'react'] },
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}', 'dev/app/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['**/*.{js,cjs}'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);

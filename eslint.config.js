import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const PHONE_FILES = ['{generator,api,app}/**/*.{ts,tsx}'];

/** The directories that the source of each directory may import, besides itself. */
const ALLOWED_IMPORTS = {
  generator: [],
  api: [],
  app: ['generator', 'api'],
  web: ['app', 'generator', 'api'],
  server: ['api'],
};
const DIRECTORIES = [...Object.keys(ALLOWED_IMPORTS), 'dev', 'test', 'bench', 'scripts'];

const importZones = Object.entries(ALLOWED_IMPORTS).map(([target, allowedDirectories]) => ({
  target,
  from: DIRECTORIES.filter((directory) => directory !== target && !allowedDirectories.includes(directory)),
}));

const MISSING_ON_HERMES = 'Hermes does not implement this.';
const phoneImportRestrictions = {
  paths: [
    { name: 'qrcode', message: 'Import qrcode/lib/core/qrcode: the package root needs Node or a DOM.' },
    { name: 'fontkit', message: 'Import fontkit/core, which loads four times faster.' },
  ],
  patterns: [{ group: ['node:*'], message: 'This code runs on the phone.' }],
};

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/expo-env.d.ts', '{app,dev}/{android,ios}/']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  { files: ['**/*.{js,cjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: import.meta.dirname } },
    rules: { 'import-x/no-restricted-paths': ['error', { zones: importZones }] },
  },
  {
    files: ['{app,web,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: PHONE_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', phoneImportRestrictions],
      'no-restricted-globals': [
        'error',
        ...['WebAssembly', 'crypto'].map((name) => ({ name, message: MISSING_ON_HERMES })),
        ...['__DEV__', 'document', 'window', 'localStorage', 'Buffer'].map((name) => ({
          name,
          message: 'Platform and development behaviour enters through Services.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: MISSING_ON_HERMES },
        { object: 'Object', property: 'groupBy', message: MISSING_ON_HERMES },
        { object: 'Map', property: 'groupBy', message: MISSING_ON_HERMES },
        { object: 'Intl', property: 'Segmenter', message: MISSING_ON_HERMES },
      ],
    },
  },
  {
    files: ['{generator,api}/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: phoneImportRestrictions.paths,
          patterns: [
            ...phoneImportRestrictions.patterns,
            { regex: '^(react|expo|@expo)', message: 'This code is independent of the UI platform.' },
          ],
        },
      ],
    },
  },
);

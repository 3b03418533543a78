import { builtinModules } from 'node:module';
import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', 'test/**'];
const APP = './apps/mobile/src';

/**
 * Imports run one way: bench and test → dev → apps → core.
 * Within the app: app → features → outbox → api → ui and device.
 */
const LAYERS = [
  { target: ['./apps', './packages'], from: ['./dev', './test', './bench'] },
  { target: './dev', from: ['./test', './bench'] },
  { target: './packages', from: './apps' },
  { target: './apps/mobile', from: './apps/server' },
  { target: './apps/server', from: './apps/mobile' },
  { target: `${APP}/features`, from: `${APP}/app` },
  { target: `${APP}/outbox`, from: APP, except: ['./outbox', './api', './device', './ui'] },
  { target: `${APP}/crash-reports`, from: APP, except: ['./crash-reports', './api'] },
  { target: `${APP}/api`, from: APP, except: ['./api', './device', './ui'] },
  { target: `${APP}/device`, from: APP, except: ['./device'] },
  { target: `${APP}/ui`, from: APP, except: ['./ui'] },
  { target: './apps/server/src/platform', from: './apps/server/src', except: ['./platform'] },
];

export default defineConfig(
  globalIgnores(['**/dist', '**/dist-phones', '**/.expo', '**/test-results']),
  js.configs.recommended,
  ts.configs.strict,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createTypeScriptImportResolver({ project: 'tsconfig.base.json' })],
    },
    rules: {
      eqeqeq: 'error',
      'import-x/no-duplicates': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    name: 'source',
    files: ['**/*.{ts,tsx}'],
    ignores: [...TESTS, '*.config.*'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-unsafe-argument': 'error',
      '@typescript-eslint/no-unsafe-assignment': 'error',
      '@typescript-eslint/no-unsafe-member-access': 'error',
      '@typescript-eslint/no-unsafe-return': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: LAYERS }],
    },
  },
  {
    name: 'core knows neither React Native nor Node',
    files: ['packages/core/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: builtinModules, patterns: ['node:*', 'react*', 'expo', 'expo-*'] },
      ],
    },
  },
  {
    name: 'screens',
    files: ['apps/mobile/src/**/*.{ts,tsx}', 'dev/app/**/*.{ts,tsx}'],
    ignores: TESTS,
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    name: 'colours come from tokens, and words from translations',
    files: ['apps/mobile/src/**/*.{ts,tsx}'],
    ignores: [...TESTS, '**/*tokens.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-f]{3,8}|rgba?\\(.*)$/i]', message: 'Use a token.' },
        { selector: 'JSXText[value=/[a-z]/i]', message: 'Use a translation.' },
        {
          selector:
            ':matches(JSXFragment, JSXElement[openingElement.name.name!="Text"]) > JSXExpressionContainer > Literal[value=" "]',
          message: 'React Native cannot render a string outside <Text>.',
        },
      ],
    },
  },
  {
    name: 'Expo and Jest read their configuration as CommonJS',
    files: ['**/*.js'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    name: 'tests',
    files: TESTS,
    languageOptions: { globals: globals.jest },
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);

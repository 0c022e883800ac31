import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const mayNotImport = (folder, others) => ({
  files: [`${folder}/**`],
  ignores: [`${folder}/test/**`],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: others.map((other) => ({
          regex: `^(@nestwick/${other}|(\\.\\./)+${other}/)`,
          message: `${folder}/ must work without ${other}/.`,
        })),
      },
    ],
  },
});

export default defineConfig(
  globalIgnores(['**/dist', '**/generated', '**/.expo', '.data', '**/test-results']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['mobile/**', 'dev/{preview,phone,standIns}/**'],
    extends: [reactHooks.configs.flat.recommended],
    rules: {
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|jpg|mp4|json)$'] }],
    },
  },
  { files: ['mobile/**', 'server/src/**', 'contract/src/**'], rules: { 'no-console': 'error' } },
  mayNotImport('contract', ['dev', 'mobile', 'server']),
  mayNotImport('server', ['dev', 'mobile']),
  mayNotImport('mobile', ['dev', 'server']),
  {
    // Jest's and Metro's configuration and mock factories can only load modules with require.
    files: ['mobile/test/**', '**/{jest,metro}.config.js'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);

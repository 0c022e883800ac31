const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const SHIPPED_AS_ESM = 'uuid|@shopify/flash-list';

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.ts?(x)'],
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  setupFiles: ['<rootDir>/test/support/setUp.ts'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${SHIPPED_AS_ESM}|`),
  ),
  testTimeout: 120_000,
};

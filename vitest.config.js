import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': `${import.meta.dirname}/mobile` } },
  test: {
    include: ['{contract,server,dev}/test/**/*.test.ts', 'test/**/*.test.ts'],
    globalSetup: ['server/test/support/globalSetup.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});

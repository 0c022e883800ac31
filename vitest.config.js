import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': `${import.meta.dirname}/mobile` } },
  test: {
    include: ['{contract,server,dev}/test/**/*.test.ts', 'test/**/*.test.ts'],
    globalSetup: ['server/test/support/globalSetup.ts'],
    // Many more could run a stock PostgreSQL out of connections.
    maxWorkers: Math.min(availableParallelism(), 3),
    // A second try shows in the report.
    retry: process.env.CI ? 1 : 0,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});

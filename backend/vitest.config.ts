import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/globalSetup.ts',
    // Each file has its own database and server, so a worker can keep its loaded modules.
    isolate: false,
    // Child processes that the server forks inherit this, and so can run from TypeScript source.
    execArgv: ['--import', 'tsx'],
    // Four workers stay within PostgreSQL's default of 100 connections.
    maxWorkers: Math.min(availableParallelism(), 4),
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});

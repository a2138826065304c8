import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    exclude: ['test/faults/**'],
    globalSetup: 'test/support/global-setup.ts',
    // Each file has its own server and database, so files can share loaded modules.
    isolate: false,
    // More workers could exceed PostgreSQL's default of 100 connections.
    maxWorkers: 3,
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});

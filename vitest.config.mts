import { defaultExclude, defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { tsconfigPaths: true },
  test: {
    // Jest runs test/native, and Playwright the .spec.ts files.
    exclude: [...defaultExclude, 'test/native/**'],
    include: ['{contract,server,embed,src,test,dev,bench}/**/*.test.ts'],
    testTimeout: 30_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000, interval: 20 } },
    // Each worker runs up to two servers, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
  },
});

import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,server,src,dev,scripts,test}/**/*.test.ts'],
    setupFiles: ['test/support/seedPropertyTests.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});

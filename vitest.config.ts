import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,scripts,bench}/**/*.test.ts'],
    testTimeout: 120_000,
    hookTimeout: 60_000,
    setupFiles: ['server/test/setup.ts'],
  },
});

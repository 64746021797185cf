import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/globalSetup.ts',
    // Files share no state but their imports, which are otherwise loaded again for each file.
    isolate: false,
    testTimeout: 30_000,
    hookTimeout: 30_000,
  },
});

import { defineConfig } from 'vitest/config';

const DATA_TEST_PATTERN = '**/*.data.test.ts';

export default defineConfig({
  test: {
    globalSetup: 'packages/server/test/globalSetup.ts',
    projects: [
      {
        test: {
          name: 'node',
          include: [
            'packages/{shared,server}/src/**/*.test.ts',
            'packages/mobile/src/domain/**/*.test.ts',
            'dev/{api,sample-region}/**/*.test.ts',
            'bench/**/*.test.ts',
          ],
          exclude: [DATA_TEST_PATTERN],
          // Each worker loads the server and its libraries once, not once per file.
          isolate: false,
          expect: { poll: { timeout: 20_000 } },
          testTimeout: 60_000,
          hookTimeout: 120_000,
        },
      },
      {
        test: {
          name: 'data',
          include: [
            `packages/{shared,server}/src/${DATA_TEST_PATTERN}`,
            `bench/${DATA_TEST_PATTERN}`,
          ],
          isolate: false,
          testTimeout: 600_000,
          hookTimeout: 600_000,
        },
      },
    ],
  },
});

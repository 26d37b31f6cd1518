import {defineConfig} from 'vitest/config';

const server = (database, extra) => ({
  test: {
    name: database,
    include: ['server/test/**/*.test.js'],
    exclude: ['**/*.unit.test.js', ...extra.exclude],
    env: {TEST_DATABASE: database},
    globalSetup: extra.globalSetup,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: {poll: {timeout: 20_000, interval: 10}},
  },
});

// `*.unit` tests touch no database. `*.sqlite` and `*.postgres` tests run on that one alone; the rest on both.
export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: ['core/test/**/*.test.js', 'server/test/**/*.unit.test.js'],
          testTimeout: 60_000,
          hookTimeout: 60_000,
          expect: {poll: {timeout: 20_000, interval: 10}},
        },
      },
      server('sqlite', {exclude: ['**/*.postgres.test.js']}),
      server('postgres', {
        exclude: ['**/*.sqlite.test.js'],
        globalSetup: 'server/test/support/sharedPostgres.js',
      }),
    ],
  },
});

import { configDefaults, defineConfig } from 'vitest/config';

const SLOW = '**/*.slow.test.ts';

const project = (name, root, test = {}) => ({
  test: {
    name,
    root,
    include: ['**/*.test.ts'],
    exclude: [...configDefaults.exclude, SLOW],
    testTimeout: 30_000,
    hookTimeout: 60_000,
    ...test,
  },
});

export default defineConfig({
  test: {
    projects: [
      project('core', 'packages/core'),
      project('server', 'apps/server'),
      project('tools', 'tools'),
      // These need PostgreSQL and S3, or start many processes. `npm test` leaves them to CI.
      project('slow', 'apps/server', {
        include: [SLOW],
        exclude: configDefaults.exclude,
        testTimeout: 300_000,
        hookTimeout: 180_000,
      }),
    ],
  },
});

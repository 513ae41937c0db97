import { defineConfig } from 'vitest/config';

const project = (name, root, test = {}) => ({
  test: {
    name,
    root,
    include: ['**/*.test.ts'],
    testTimeout: 30_000,
    hookTimeout: 60_000,
    ...test,
  },
});

export default defineConfig({
  test: {
    projects: [
      project('core', 'packages/core'),
      project('server', 'apps/server', { include: ['src/**/*.test.ts'] }),
      project('tools', 'tools'),
    ],
  },
});

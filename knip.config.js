export default {
  ignore: ['**/generated/**'],
  ignoreExportsUsedInFile: { interface: true, type: true },
  workspaces: {
    '.': {
      entry: [
        'bench/*.bench.ts',
        'bench/support/bare-server.ts',
        'tools/{cases/topics,checks,demo/parts}/*.ts',
        'tools/{demo/run,harness/serve,harness/serve-development}.ts',
        'tools/vault/*.mjs',
        'tools/**/*.test.ts',
      ],
      ignoreDependencies: [
        // The server's bundle leaves its native modules for the package to install.
        'better-sqlite3',
        '@node-rs/argon2',
        // Tests and tools use the workspaces' own copies.
        '@entitybook/core',
        '@aws-sdk/client-s3',
        '@cantoo/pdf-lib',
        'date-fns',
        'jszip',
      ],
    },
    'packages/core': {
      entry: ['src/**/*.test.ts'],
      ignoreDependencies: ['@expo-google-fonts/noto-sans'],
    },
    'apps/server': { entry: ['src/cli/main.ts', '**/*.test.ts'] },
    'apps/mobile': {
      entry: [
        'app/**/*.tsx',
        'src/**/*.{web,ios,android}.{ts,tsx}',
        'metro.config.js',
        'jest/*.js',
        'pdf-reader/main.ts',
      ],
      ignoreDependencies: ['expo-updates', 'babel-jest', '@babel/plugin-transform-dynamic-import'],
    },
  },
};

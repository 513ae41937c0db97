const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify/flash-list',
  'i18n-js',
  'make-plural',
  'hucre',
  '@exodus/bytes',
  '@noble/hashes',
  '@cantoo',
  'ical.js',
];

const SCRIPTS = '\\.[jt]sx?$';

function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  // Metro handles `import()` itself; Jest needs it turned into `require`.
  const plugins = ['@babel/plugin-transform-dynamic-import'];
  const babel = ['babel-jest', { ...preset.transform[SCRIPTS][1], plugins }];
  return {
    ...preset,
    displayName: platform,
    testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
    setupFiles: [...preset.setupFiles, '<rootDir>/jest/native-modules.js'],
    setupFilesAfterEnv: ['<rootDir>/jest/time-limits.js'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', ...preset.moduleNameMapper },
    transform: { ...preset.transform, [SCRIPTS]: babel, '\\.mjs$': babel },
    transformIgnorePatterns: [
      `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
    ],
  };
}

module.exports = { projects: [project('ios'), project('android')] };

// A screen's first render also compiles it, which is slow on a cold cache.
jest.setTimeout(120_000);
require('@testing-library/react-native').configure({ asyncUtilTimeout: 15_000 });

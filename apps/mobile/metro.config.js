const { readFileSync } = require('node:fs');
const { getDefaultConfig } = require('expo/metro-config');
const { buildPdfReader } = require('./pdf-reader/build');

// Here, so that every kind of build has it: development, export, Gradle and Xcode.
buildPdfReader();

const config = getDefaultConfig(__dirname);
// Metro's cache does not notice a change to the Babel config by itself.
config.cacheVersion = readFileSync(require.resolve('./babel.config.js'), 'utf8');

module.exports = config;

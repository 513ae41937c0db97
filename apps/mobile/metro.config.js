const { getDefaultConfig } = require('expo/metro-config');
const { buildPdfReader } = require('./pdf-reader/build');

// Here, so that every kind of build has it: development, export, Gradle and Xcode.
buildPdfReader();

module.exports = getDefaultConfig(__dirname);

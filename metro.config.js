const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const ignoredDirectories = ['server', 'build', 'test-results'].map(name =>
  path.join(__dirname, name, path.sep).replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'),
);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines WASLA_API_URL, so transforms cached for another value are stale.
  cacheVersion: process.env.WASLA_API_URL ?? '',
  resolver: { blockList: new RegExp(`^(${ignoredDirectories.join('|')})`) },
});

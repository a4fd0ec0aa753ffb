const path = require('node:path')
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config')

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: ['../../node_modules', '../client-core'].map((directory) =>
    path.resolve(__dirname, directory)
  ),
  // Babel inlines SCORELARK_API_URL, so a transform cached for another value is stale.
  cacheVersion: process.env.SCORELARK_API_URL ?? '',
})

const path = require('node:path')
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config')

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // core/ and the hoisted node_modules/ are outside this workspace.
  watchFolders: [path.resolve(__dirname, '..')],
  // Babel inlines the address, so a transform that is cached for another address is stale.
  cacheVersion: `api-url=${process.env.KEYHAKO_API_URL}`
})

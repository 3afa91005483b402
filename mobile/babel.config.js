const { version: babelRuntimeVersion } = require('@babel/runtime/package.json')

module.exports = (api) => {
  const apiUrl = api.cache.using(() => process.env.KEYHAKO_API_URL ?? '')
  // Metro selects the production environment for every release bundle, from Gradle and Xcode alike.
  if (api.env('production') && !(apiUrl.startsWith('https://') && URL.canParse(apiUrl))) {
    throw new Error(`KEYHAKO_API_URL must be an https:// URL in a release build, got "${apiUrl}"`)
  }

  return {
    // Given the runtime's version, Babel imports each helper instead of copying it into every file.
    presets: [['module:@react-native/babel-preset', { enableBabelRuntime: babelRuntimeVersion }]],
    plugins: [
      ['transform-inline-environment-variables', { include: ['KEYHAKO_API_URL'] }],
      // zod uses `export * as`, which the preset does not transform.
      '@babel/plugin-transform-export-namespace-from',
      // The worklets plugin must be last.
      'react-native-worklets/plugin'
    ]
  }
}

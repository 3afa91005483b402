// Usage: node build-release-bundles.cjs <output directory>
// Writes the bundles that `react-native bundle` would, in one process so that they share transforms.
const path = require('node:path')
const Metro = require('metro')
const appConfig = require('../../../mobile/metro.config.js')

async function buildReleaseBundles(outputDirectory) {
  const config = Metro.mergeConfig(appConfig, {
    maxWorkers: 1,
    transformerPath: require.resolve('./metro-transformer.cjs')
  })
  for (const platform of ['ios', 'android']) {
    await Metro.runBuild(config, {
      platform,
      entry: 'index.ts',
      dev: false,
      // Gradle and Xcode also leave minification to hermesc.
      minify: false,
      sourceMap: true,
      bundleOut: path.join(outputDirectory, `${platform}.js`),
      sourceMapOut: path.join(outputDirectory, `${platform}.js.map`),
      sourceMapUrl: `${platform}.js.map`
    })
  }
}

void buildReleaseBundles(process.argv[2])

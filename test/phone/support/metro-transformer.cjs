const metroTransformer = require('metro-transform-worker')

// Metro compiles every file once for each platform, but the platform only decides how it inlines
// Platform.OS and Platform.select.
const PLATFORM_ACCESS_PATTERN = /\.\s*(OS|select)\b/

const resultsByPath = new Map()

exports.getCacheKey = metroTransformer.getCacheKey

exports.transform = (config, projectRoot, filePath, source, options) => {
  const transformFile = () =>
    metroTransformer.transform(config, projectRoot, filePath, source, options)
  if (options.type === 'asset' || PLATFORM_ACCESS_PATTERN.test(source)) return transformFile()

  if (!resultsByPath.has(filePath)) resultsByPath.set(filePath, transformFile())
  return resultsByPath.get(filePath)
}

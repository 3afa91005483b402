const { createHash } = require('node:crypto')
const { readFileSync } = require('node:fs')
const path = require('node:path')
const { pathToFileURL } = require('node:url')
const babelJest = require('babel-jest')
const { transformSync } = require('esbuild')

const BABEL_CONFIG_PATH = path.resolve(__dirname, '../../../mobile/babel.config.js')

// These need the app's Babel configuration, for Flow, worklets or `const` compiled to `var`.
const BABEL_PACKAGE_PATHS = [
  'react-native/',
  '@react-native/',
  '@react-native-picker/',
  'react-native-get-random-values/',
  'react-native-gesture-handler/lib/module/components/ReanimatedSwipeable/'
]
const TYPESCRIPT_LOADERS = { '.ts': 'ts', '.tsx': 'tsx' }

const babelTransformer = babelJest.createTransformer({ configFile: BABEL_CONFIG_PATH })

/** The other packages go through esbuild, which is much faster. So does test/shared, for `import.meta`. */
function needsBabel(filePath) {
  if (!filePath.includes('/node_modules/')) return !filePath.includes('/test/shared/')
  return BABEL_PACKAGE_PATHS.some((prefix) => filePath.includes(`/node_modules/${prefix}`))
}

function transformWithEsbuild(source, filePath) {
  const { code } = transformSync(source, {
    loader: TYPESCRIPT_LOADERS[path.extname(filePath)] ?? 'jsx',
    format: 'cjs',
    jsx: 'automatic',
    define: { 'import.meta.url': JSON.stringify(pathToFileURL(filePath)) },
    tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } }
  })
  return { code }
}

// Jest has a cache for each project, but the iOS and Android projects compile to the same code.
const resultsByInput = new Map()

exports.process = (source, filePath, options) => {
  const inputKey = `${filePath}\n${source}`
  if (!resultsByInput.has(inputKey)) {
    const result = needsBabel(filePath)
      ? babelTransformer.process(source, filePath, options)
      : transformWithEsbuild(source, filePath)
    resultsByInput.set(inputKey, result)
  }
  return resultsByInput.get(inputKey)
}

const configurationText = [__filename, BABEL_CONFIG_PATH].map((file) => readFileSync(file)).join()

exports.getCacheKey = (source, filePath) =>
  createHash('sha1').update(configurationText).update(filePath).update(source).digest('hex')

// Compiles third-party packages, much faster than Babel. React Native's Flow source and our own
// source still go through the app's Babel configuration.
const path = require('node:path')
const { transformSync } = require('esbuild')

const TYPESCRIPT_LOADERS = { '.ts': 'ts', '.tsx': 'tsx' }

exports.process = (source, filePath) => {
  const { code } = transformSync(source, {
    loader: TYPESCRIPT_LOADERS[path.extname(filePath)] ?? 'jsx',
    format: 'cjs',
    jsx: 'automatic',
    tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } }
  })
  return { code }
}

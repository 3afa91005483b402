import { fileURLToPath } from 'node:url'
import { transformAsync } from '@babel/core'
import react from '@vitejs/plugin-react'
import type { InlineConfig, Plugin } from 'vite'
import { API_PROXY_PATH } from './paths'

const PLAIN_EXTENSIONS = ['.tsx', '.ts', '.jsx', '.js']
/** Libraries publish their browser code in .web files. Our own source has none. */
const EXTENSIONS = [
  ...PLAIN_EXTENSIONS.map((extension) => `.web${extension}`),
  ...PLAIN_EXTENSIONS,
  '.mjs',
  '.json'
]
/** Several React Native libraries publish JSX in .js files. */
const MODULE_TYPES = { '.js': 'jsx' } as const

const WORKLET_PATHS =
  /(mobile\/src|react-native-(reanimated|worklets|gesture-handler|skia))\/.*\.[jt]sx?$/
const WORKLET_MARKERS = /worklet|react-native-(reanimated|gesture-handler)/

/** Does for Vite what the worklets Babel plugin does for Metro. Without it, animations freeze silently. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: { id: WORKLET_PATHS, code: WORKLET_MARKERS },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: {
            plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx']
          },
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]]
        })
        return { code: result?.code ?? source, map: result?.map }
      }
    }
  }
}

/** Runs the phone's source in a browser. `apiUrl` is left out for a build. */
export function createPreviewConfig(apiUrl?: string): InlineConfig {
  const proxy = {
    [`${API_PROXY_PATH}/`]: {
      target: apiUrl,
      rewrite: (path: string) => path.slice(API_PROXY_PATH.length)
    }
  }
  return {
    configFile: false,
    root: fileURLToPath(new URL('.', import.meta.url)),
    logLevel: 'warn',
    plugins: [createWorkletsPlugin(), react()],
    define: { __DEV__: JSON.stringify(apiUrl !== undefined), global: 'globalThis' },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions: EXTENSIONS },
        moduleTypes: MODULE_TYPES,
        plugins: [createWorkletsPlugin()]
      }
    },
    build: {
      rolldownOptions: { moduleTypes: MODULE_TYPES },
      chunkSizeWarningLimit: Infinity,
      reportCompressedSize: false
    },
    server: { proxy }
  }
}

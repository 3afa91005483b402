import { createLogger, createServer, mergeConfig, type Logger, type Plugin } from 'vite'
import { runCommand } from '../server/src/run-command'
import { httpSettingsSchema, parseSettings, portSchema } from '../server/src/settings'
import { createApiProcess, type ApiProcess } from './api-process'
import { API_SWITCH_PATH } from './preview/paths'
import { createPreviewConfig } from './preview/vite-config'

const settingsSchema = httpSettingsSchema.extend({ PREVIEW_PORT: portSchema.default(5173) })

/** Lets the preview's tools read (GET), start (PUT) and stop (DELETE) the API. */
function createApiSwitch(api: ApiProcess): Plugin {
  return {
    name: 'api-switch',
    configureServer(server) {
      server.middlewares.use(API_SWITCH_PATH, async (request, response) => {
        if (request.method === 'DELETE') await api.stopApi()
        if (request.method === 'PUT' && !api.isRunning()) await api.startApi()
        response.end(JSON.stringify({ isRunning: api.isRunning() }))
      })
    }
  }
}

/** Vite prints a stack trace for each request that it cannot forward to a stopped API. */
function createQuietLogger(): Logger {
  const logger = createLogger('warn')
  return {
    ...logger,
    error: (message, options) =>
      message.includes('http proxy error')
        ? logger.warnOnce('The API is not answering, so the app is offline.')
        : logger.error(message, options)
  }
}

async function startDevelopment(): Promise<void> {
  const { HOST, PREVIEW_PORT } = parseSettings(settingsSchema, process.env)
  const api = createApiProcess()
  const apiUrl = await api.startApi()
  if (apiUrl === null) process.exit(1)

  const overrides = {
    customLogger: createQuietLogger(),
    plugins: [createApiSwitch(api)],
    server: {
      host: HOST,
      port: PREVIEW_PORT,
      strictPort: true,
      warmup: { clientFiles: ['./render-preview.tsx'] }
    }
  }
  const preview = await createServer(mergeConfig(createPreviewConfig(apiUrl), overrides))
  await preview.listen().catch((error: Error) => {
    throw new Error(`${error.message}. Stop the process that holds it, or set PREVIEW_PORT.`)
  })
  console.log(
    `Keyhako preview: ${preview.resolvedUrls?.local[0] ?? preview.resolvedUrls?.network[0]}`
  )
}

await runCommand(startDevelopment)

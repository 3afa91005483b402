import { startListening } from '../../server/src/http/listen'
import { runCommand } from '../../server/src/run-command'
import { httpSettingsSchema, parseSettings } from '../../server/src/settings'
import { buildDevelopmentServer } from './development-server'
import { createDevelopmentServices } from './development-services'
import { findDatabaseUrl } from './postgres'

async function startDevelopmentApi(): Promise<void> {
  const { HOST, PORT } = parseSettings(httpSettingsSchema, process.env)
  const services = await createDevelopmentServices(await findDatabaseUrl())
  services.outbox.addListener(({ to, code }) => console.log(`Sign-in code for ${to}: ${code}`))

  const server = await buildDevelopmentServer(services, { logger: { level: 'warn' } })
  const url = await startListening(server, HOST, PORT)
  console.log(`API: ${url}`)

  // `npm run dev` forks this file, waits for the URL, and must not leave it running on exit.
  process.send?.(url)
  process.once('disconnect', () => process.exit())
}

await runCommand(startDevelopmentApi)

import type { AuthServices } from './services'

export function createAuthServices(environment: NodeJS.ProcessEnv): AuthServices {
  return { environment }
}

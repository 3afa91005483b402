import type { AuthServices } from '../../server/src/auth/services'

export function createAuthStandIns(): AuthServices {
  return {}
}

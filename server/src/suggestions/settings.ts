import type { SuggestionServices } from './services'

export function createSuggestionServices(environment: NodeJS.ProcessEnv): SuggestionServices {
  return { environment }
}

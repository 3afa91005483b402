import type { SuggestionServices } from '../../server/src/suggestions/services'

export function createSuggestionStandIns(): SuggestionServices {
  return {}
}

export type SuggestionServices = object

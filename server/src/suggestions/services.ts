import type { SuggestionPrompt } from '@keyhako/core'

export interface LanguageModel {
  /**
   * Resolves to the model's text, or to null when it refused, was cut off or sent none.
   * Rejects when the model cannot be reached or `signal` aborts.
   */
  completePrompt(prompt: SuggestionPrompt, signal: AbortSignal): Promise<string | null>
}

export interface SuggestionServices {
  /** Without one, `POST /ai/suggestions` answers 503. */
  languageModel: LanguageModel | null
}

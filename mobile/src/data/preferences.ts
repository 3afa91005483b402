import { NOTE_NAMINGS, languageSchema, type Language, type NoteNaming } from '@keyhako/core'
import { z } from 'zod'
import type { PersistedValue, PersonalValues } from './storage/persisted-value'

const preferencesSchema = z.object({
  hasCompletedOnboarding: z.boolean(),
  /** Null follows the phone's language. */
  language: languageSchema.nullable(),
  /** Null follows the app's language. */
  noteNaming: z.enum(NOTE_NAMINGS).nullable(),
  lastMachine: z.string().nullable(),
  dismissedQuarantineCount: z.int()
})
export type Preferences = z.infer<typeof preferencesSchema>

export function openPreferences(
  personalValues: PersonalValues
): Promise<PersistedValue<Preferences>> {
  return personalValues.openValue('preferences', preferencesSchema, {
    hasCompletedOnboarding: false,
    language: null,
    noteNaming: null,
    lastMachine: null,
    dismissedQuarantineCount: 0
  })
}

/** The first of the phone's BCP 47 `languageTags` that the app speaks, or else English. */
export function chooseLanguage(languageTags: readonly string[]): Language {
  const languages = languageTags.flatMap(
    (tag) => languageSchema.safeParse(tag.split('-')[0]).data ?? []
  )
  return languages[0] ?? 'en'
}

export function getDefaultNoteNaming(language: Language): NoteNaming {
  return language === 'ja' ? 'karaoke' : 'scientific'
}

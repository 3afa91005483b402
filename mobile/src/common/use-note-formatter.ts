import { formatNote, type NoteNaming } from '@keyhako/core'
import { useCallback } from 'react'
import { useStore } from 'zustand'
import { useAppData } from '../data/hooks'
import { getDefaultNoteNaming } from '../data/preferences'
import { useLanguage } from '../i18n/use-language'

export function useNoteNaming(): NoteNaming {
  const language = useLanguage()
  return (
    useStore(useAppData().preferences.state, (state) => state.noteNaming) ??
    getDefaultNoteNaming(language)
  )
}

/** Names a MIDI note in the singer's chosen style. */
export function useNoteFormatter(): (note: number) => string {
  const naming = useNoteNaming()
  return useCallback((note) => formatNote(note, naming), [naming])
}

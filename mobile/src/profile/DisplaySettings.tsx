import { NOTE_NAMINGS, formatNote, type Language } from '@keyhako/core'
import Languages from 'lucide-react-native/icons/languages'
import Music from 'lucide-react-native/icons/eighth-notes'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { useNoteNaming } from '../common/use-note-formatter'
import { useSave } from '../common/use-save'
import { useAppData } from '../data/hooks'
import type { Preferences } from '../data/preferences'
import { useLanguage } from '../i18n/use-language'
import { Section } from '../ui/Section'
import { MenuRow } from '../ui/MenuRow'
import { OptionSheet } from '../ui/OptionSheet'
import { RowGroup } from '../ui/RowGroup'
import { useSheet } from '../ui/use-sheet'

const MIDDLE_C = 60

/** Each language is named in itself, so that a singer who cannot read the current one finds theirs. */
const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', ja: '日本語' }

export function DisplaySettings(): ReactElement {
  const { t } = useTranslation()
  const { preferences } = useAppData()
  const { runWrite } = useSave()
  const noteNaming = useNoteNaming()
  const language = useLanguage()
  const chosenLanguage = useStore(preferences.state, (state) => state.language)
  const namingSheet = useSheet()
  const languageSheet = useSheet()
  const savePreferences = (update: Partial<Preferences>): Promise<unknown> =>
    runWrite(() => preferences.updateValue(update))

  return (
    <Section label={t('profile.display')}>
      <RowGroup>
        <MenuRow
          icon={Music}
          label={t('profile.noteNames')}
          value={formatNote(MIDDLE_C, noteNaming)}
          onPress={namingSheet.openSheet}
        />
        <MenuRow
          icon={Languages}
          label={t('profile.language')}
          value={LANGUAGE_NAMES[language]}
          onPress={languageSheet.openSheet}
        />
      </RowGroup>
      {namingSheet.isOpen && (
        <OptionSheet
          title={t('profile.noteNames')}
          options={NOTE_NAMINGS.map((value) => ({
            value,
            label: t(`profile.noteNaming.${value}`)
          }))}
          value={noteNaming}
          onChange={(value) => savePreferences({ noteNaming: value })}
          onClose={namingSheet.closeSheet}
        />
      )}
      {languageSheet.isOpen && (
        <OptionSheet<Language | null>
          title={t('profile.language')}
          options={[
            { value: null, label: t('profile.phoneLanguage') },
            { value: 'en', label: LANGUAGE_NAMES.en },
            { value: 'ja', label: LANGUAGE_NAMES.ja }
          ]}
          value={chosenLanguage}
          onChange={(value) => savePreferences({ language: value })}
          onClose={languageSheet.closeSheet}
        />
      )}
    </Section>
  )
}

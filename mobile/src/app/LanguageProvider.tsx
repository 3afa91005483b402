import type { Language } from '@keyhako/core'
import { useMemo, useSyncExternalStore, type ReactElement, type ReactNode } from 'react'
import { I18nextProvider } from 'react-i18next'
import { chooseLanguage } from '../data/preferences'
import { createI18n } from '../i18n/i18n'
import type { Device } from './services'

interface LanguageProviderProps {
  device: Device
  /** Null follows the phone, whose language can change while the app is in the background. */
  chosenLanguage: Language | null
  children: ReactNode
}

export function LanguageProvider({
  device,
  chosenLanguage,
  children
}: LanguageProviderProps): ReactElement {
  const phoneLanguage = useSyncExternalStore(device.addForegroundListener, () =>
    chooseLanguage(device.getLanguageTags())
  )
  const language = chosenLanguage ?? phoneLanguage
  const i18n = useMemo(() => createI18n(language), [language])
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
}

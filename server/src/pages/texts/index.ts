import type { Language } from '@keyhako/core'
import { ENGLISH_TEXTS } from './en'
import { JAPANESE_TEXTS } from './ja'
import type { PageTexts } from './page-texts'

export const PAGE_TEXTS: Record<Language, PageTexts> = { en: ENGLISH_TEXTS, ja: JAPANESE_TEXTS }

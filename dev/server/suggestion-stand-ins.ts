import { SUGGESTION_COUNT, type Language, type SuggestionPromptData } from '@keyhako/core'
import type { SuggestionServices } from '../../server/src/suggestions/services'

interface ReasonTexts {
  describeSameArtist(sungTitle: string): string
  inRange: string
  noRange: string
  standInLabel: string
}

const REASON_TEXTS: Record<Language, ReasonTexts> = {
  en: {
    describeSameArtist: (sungTitle) => `You sing “${sungTitle}” by the same artist.`,
    inRange: 'Picked from the catalogue for your range.',
    noRange: 'Picked from the catalogue.',
    standInLabel: ' (Stand-in model)'
  },
  ja: {
    describeSameArtist: (sungTitle) => `「${sungTitle}」と同じアーティストの曲です。`,
    inRange: 'あなたの音域をもとに選びました。',
    noRange: 'カタログから選びました。',
    standInLabel: '（開発用の代替モデル）'
  }
}

/** A model that takes the prompt's first candidates, and says in each reason that it is a stand-in. */
export function createSuggestionStandIns(): SuggestionServices {
  return { languageModel: { completePrompt: async ({ data }) => buildStandInReply(data) } }
}

export function buildStandInReply({
  language,
  range,
  history,
  candidates
}: SuggestionPromptData): string {
  const texts = REASON_TEXTS[language]
  const defaultReason = range ? texts.inRange : texts.noRange
  const suggestions = candidates.slice(0, SUGGESTION_COUNT).map(([title, artist]) => {
    const [sungTitle] = history.find(([, sungArtist]) => sungArtist === artist) ?? []
    const reason = sungTitle ? texts.describeSameArtist(sungTitle) : defaultReason
    return { title, artist, reason: reason + texts.standInLabel }
  })
  return JSON.stringify({ suggestions })
}

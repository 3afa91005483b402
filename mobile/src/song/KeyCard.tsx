import {
  countSemitones,
  explainKey,
  getSongRange,
  isSameKey,
  listKeyChoices,
  transposeRange,
  type KnownKeys,
  type Song,
  type SongKey
} from '@keyhako/core'
import Volume2 from 'lucide-react-native/icons/volume-2'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { KeyChoices } from '../common/KeyChoices'
import { RangeStrip } from '../common/RangeStrip'
import { useNotePlayer } from '../common/use-note-player'
import { useVocalRange } from '../data/hooks'
import { describeKeyBriefly } from '../i18n/key-text'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { ChipGroup } from '../ui/ChipGroup'
import { Text } from '../ui/Text'
import { createHeadline, listKeyFacts } from './key-explanation-text'
import { KeyHeadline } from './KeyHeadline'
import { NoSuggestionCard } from './NoSuggestionCard'

interface KeyCardProps {
  song: Song
  knownKeys: KnownKeys
  /** The key being shown: the suggestion, until the singer chooses another. */
  songKey: SongKey | null
  onChooseKey(key: SongKey): void
}

export function KeyCard({ song, knownKeys, songKey, onChooseKey }: KeyCardProps): ReactElement {
  const { t } = useTranslation()
  const voice = useVocalRange()
  const playNotes = useNotePlayer()
  const songRange = getSongRange(song)
  const { suggested } = knownKeys
  if (!voice || !songRange || !suggested || !songKey)
    return <NoSuggestionCard song={song} lastKey={knownKeys.last} />

  const explanation = explainKey(voice, songRange, songKey)
  const [mainFact, ...otherFacts] = listKeyFacts(t, explanation, songKey, suggested)
  const shiftedRange = transposeRange(songRange, countSemitones(songKey))
  const choices = listKeyChoices(knownKeys, voice, song)

  return (
    <>
      <Card>
        <KeyHeadline
          songKey={songKey}
          headline={createHeadline(t, explanation, songKey, suggested)}
          detail={mainFact}
        />
        <RangeStrip
          highlightedRange={voice}
          bands={[
            { label: t('strip.original'), range: songRange, color: 'neutral' },
            {
              label: t('strip.key', { key: describeKeyBriefly(t, songKey) }),
              range: shiftedRange,
              color: 'accent'
            },
            { label: t('strip.you'), range: voice, color: 'voice' }
          ]}
        />
        {otherFacts.length > 0 && <Text variant="caption">{otherFacts.join('\n')}</Text>}
        <Button
          variant="link"
          icon={Volume2}
          label={t('song.hearEnds')}
          onPress={() => playNotes(shiftedRange.low, shiftedRange.high)}
        />
      </Card>
      {choices.some((choice) => !isSameKey(choice.key, songKey)) && (
        <ChipGroup>
          <KeyChoices choices={choices} selectedKey={songKey} onSelect={onChooseKey} />
        </ChipGroup>
      )}
      <Text variant="caption" color="textSecondary">
        {t('song.machineHint')}
      </Text>
    </>
  )
}

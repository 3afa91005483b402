import type { MoodList } from '@keyhako/core'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '../ui/Button'
import { getHue, spacing } from '../ui/tokens'
import { MoodBubble } from './MoodBubble'

interface MoodCloudProps {
  /** The longest list first. */
  moods: readonly MoodList[]
  selectedMood: MoodList | undefined
  onSelectTag(tagId: string): void
}

/** More tags than this would push the selected tag's songs off the screen. */
const COLLAPSED_TAG_COUNT = 12

export function MoodCloud({ moods, selectedMood, onSelectTag }: MoodCloudProps): ReactElement {
  const { t } = useTranslation()
  const [isExpanded, setIsExpanded] = useState(false)
  const shownMoods = moods.filter(
    (mood, index) => isExpanded || index < COLLAPSED_TAG_COUNT || mood === selectedMood
  )
  const maxSongCount = Math.max(1, moods[0]?.songs.length ?? 0)

  return (
    <>
      <View role="radiogroup" aria-label={t('log.form.mood')} style={styles.cloud}>
        {shownMoods.map((mood, index) => (
          <MoodBubble
            key={mood.tag.id}
            mood={mood}
            weight={mood.songs.length / maxSongCount}
            hue={getHue(index)}
            isSelected={mood === selectedMood}
            onPress={() => {
              setIsExpanded(false)
              onSelectTag(mood.tag.id)
            }}
          />
        ))}
      </View>
      {shownMoods.length < moods.length && (
        <Button
          variant="link"
          label={t('history.moods.showAll', { total: moods.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  cloud: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm
  }
})

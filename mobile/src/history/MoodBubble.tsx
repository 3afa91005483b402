import type { MoodList } from '@keyhako/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text } from '../ui/Text'
import { MIN_TOUCH_SIZE, addOpacity, colors, radii, spacing } from '../ui/tokens'
import { Touchable } from '../ui/Touchable'

interface MoodBubbleProps {
  mood: MoodList
  /** From 0 to 1. It sets the size of the name. */
  weight: number
  hue: string
  isSelected: boolean
  onPress(): void
}

const MIN_FONT_SIZE = 14
const MAX_FONT_SIZE = 23
/** The width of a line of the cloud on a narrow phone. A Japanese character is one font size wide. */
const MAX_NAME_WIDTH = 230

/** One tag of the cloud, with its number of different songs. */
export function MoodBubble({
  mood: { tag, songs },
  weight,
  hue,
  isSelected,
  onPress
}: MoodBubbleProps): ReactElement {
  const { t } = useTranslation()
  const color = isSelected ? colors.onAccent : hue
  const weightedSize = MIN_FONT_SIZE + weight * (MAX_FONT_SIZE - MIN_FONT_SIZE)
  const singleLineSize = Math.max(MIN_FONT_SIZE, MAX_NAME_WIDTH / tag.name.length)
  const fontSize = Math.round(Math.min(weightedSize, singleLineSize))
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={t('history.moods.tagLabel', { name: tag.name, count: songs.length })}
      onPress={onPress}
      style={[styles.bubble, { backgroundColor: isSelected ? hue : addOpacity(hue, 0.13) }]}
    >
      <View style={styles.label}>
        <Text
          variant="heading"
          style={[styles.name, { color, fontSize, lineHeight: fontSize * 1.3 }]}
        >
          {tag.name}
        </Text>
        <Text variant="label" style={{ color }}>
          {songs.length}
        </Text>
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  bubble: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill
  },
  label: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  name: { flexShrink: 1, textAlign: 'center' }
})

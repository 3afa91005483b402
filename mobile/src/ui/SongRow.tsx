import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View, type TextStyle } from 'react-native'
import { Card } from './Card'
import { SongTile } from './SongTile'
import { Text } from './Text'
import { spacing } from './tokens'
import { Touchable } from './Touchable'
import { useIsNarrow } from './use-window-fit'

export interface SongRowProps {
  title: string
  subtitle: string
  /** Short text after the subtitle, which is cut to make room for it. */
  annotation?: string | false
  onPress(): void
  /** Replaces the tile. Not interactive. */
  artwork?: ReactNode
  /** More lines under the subtitle. Not interactive. */
  details?: ReactNode
  /** A control before the pressable area. */
  leading?: ReactNode
  /** Controls after the pressable area, such as the key badge. */
  trailing?: ReactNode
  /** Controls or text across the bottom of the card. */
  footer?: ReactNode
  /** With this set the row is a checkbox. */
  isChecked?: boolean
  isStruckThrough?: boolean
}

export function SongRow({
  title,
  subtitle,
  annotation,
  onPress,
  artwork,
  details,
  leading,
  trailing,
  footer,
  isChecked,
  isStruckThrough
}: SongRowProps): ReactElement {
  const isNarrow = useIsNarrow()
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        {leading}
        <Touchable
          role={isChecked === undefined ? 'button' : 'checkbox'}
          aria-checked={isChecked}
          onPress={onPress}
          style={styles.pressableArea}
        >
          {artwork === undefined && !isNarrow ? <SongTile title={title} /> : artwork}
          <View style={styles.text}>
            <Text
              variant="strong"
              color={isStruckThrough ? 'textSecondary' : 'text'}
              numberOfLines={2}
              style={isStruckThrough && styles.struckThrough}
            >
              {title}
            </Text>
            {annotation && subtitle ? (
              <View style={styles.annotatedLine}>
                {renderCaption(subtitle, styles.subtitle)}
                {renderCaption(`· ${annotation}`, styles.annotation)}
              </View>
            ) : (
              renderCaption(annotation || subtitle)
            )}
            {details}
          </View>
        </Touchable>
        {trailing}
      </View>
      {footer}
    </Card>
  )
}

function renderCaption(text: string, style?: TextStyle): ReactElement | null {
  if (text === '') return null
  return (
    <Text variant="caption" color="textSecondary" numberOfLines={1} style={style}>
      {text}
    </Text>
  )
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0, paddingHorizontal: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  pressableArea: {
    flex: 1,
    minHeight: 70,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md
  },
  text: { flex: 1, gap: 1 },
  annotatedLine: { flexDirection: 'row', gap: spacing.xs },
  subtitle: { flexShrink: 1 },
  annotation: { flexShrink: 0, maxWidth: '70%' },
  struckThrough: { textDecorationLine: 'line-through' }
})

import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Card } from './Card'
import { SongTile } from './SongTile'
import { Text } from './Text'
import { spacing } from './tokens'
import { Touchable } from './Touchable'

export interface SongRowProps {
  title: string
  /** Text, which may hold nested Text. */
  subtitle?: ReactNode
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
  onPress,
  artwork = <SongTile title={title} />,
  details,
  leading,
  trailing,
  footer,
  isChecked,
  isStruckThrough
}: SongRowProps): ReactElement {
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
          {artwork}
          <View style={styles.text}>
            <Text
              variant="strong"
              color={isStruckThrough ? 'textSecondary' : 'text'}
              numberOfLines={2}
              style={isStruckThrough && styles.struckThrough}
            >
              {title}
            </Text>
            {Boolean(subtitle) && (
              <Text variant="caption" color="textSecondary" numberOfLines={2}>
                {subtitle}
              </Text>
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
  struckThrough: { textDecorationLine: 'line-through' }
})

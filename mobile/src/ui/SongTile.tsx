import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from './Text'
import { addOpacity, pickHue } from './tokens'

const LEADING_PUNCTUATION = /^[\s"'([.…‘“「『（【]+/

/** A song's artwork: its first character, in a hue chosen by its title. */
export function SongTile({ title, size = 46 }: { title: string; size?: number }): ReactElement {
  const hue = pickHue(title)
  const [initial = ''] = title.replace(LEADING_PUNCTUATION, '') || title
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size * 0.26,
    backgroundColor: addOpacity(hue, 0.17)
  }
  return (
    <View aria-hidden style={[styles.tile, tileStyle]}>
      <Text
        variant="heading"
        allowFontScaling={false}
        style={{ color: hue, fontSize: size * 0.42, lineHeight: size * 0.6 }}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' }
})

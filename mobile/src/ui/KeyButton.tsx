import type { KeySource, SongKey } from '@keyhako/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { describeKey } from '../i18n/key-text'
import { KeyBadge } from './KeyBadge'
import { Text } from './Text'
import { CONFINED_TEXT_MAX_SCALE, MIN_TOUCH_SIZE, spacing } from './tokens'
import { Touchable } from './Touchable'

interface KeyButtonProps {
  /** Null shows a question mark. With a `source`, the badge says where the key came from. */
  songKey: (SongKey & { source?: KeySource }) | null
  songTitle: string
  onPress(): void
}

/** The key badge of a song's row, as a button. */
export function KeyButton({ songKey, songTitle, onPress }: KeyButtonProps): ReactElement {
  const { t } = useTranslation()
  const source = songKey?.source && t(`key.source.${songKey.source}`)
  const keyText = songKey ? describeKey(t, songKey) : t('key.unknown')
  const label = t('key.badgeLabel', {
    title: songTitle,
    key: source ? `${keyText} (${source})` : keyText
  })
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.touchTarget}>
      <KeyBadge songKey={songKey} />
      {source !== undefined && (
        <Text
          variant="micro"
          color="textSecondary"
          maxFontSizeMultiplier={CONFINED_TEXT_MAX_SCALE}
          style={styles.source}
        >
          {source}
        </Text>
      )}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  touchTarget: {
    minWidth: 54,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: spacing.xs
  },
  source: { fontSize: 10, fontWeight: '400' }
})

import ChartLine from 'lucide-react-native/icons/chart-line'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useRangeOffer } from '../common/use-range-offer'
import { IconButton } from '../ui/IconButton'
import { colors, radii } from '../ui/tokens'

/** It has a dot while a change of range is on offer. */
export function ProgressButton({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation()
  const hasOffer = useRangeOffer() !== null
  return (
    <View>
      <IconButton
        icon={ChartLine}
        label={t(hasOffer ? 'progress.titleWithOffer' : 'progress.title')}
        onPress={onPress}
      />
      {hasOffer && <View style={styles.dot} />}
    </View>
  )
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    top: 7,
    right: 5,
    width: 9,
    height: 9,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    pointerEvents: 'none'
  }
})

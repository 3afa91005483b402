import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { TransferProgress } from '../data/transfer/slicer'
import { ProgressBar } from '../ui/ProgressBar'
import { Text } from '../ui/Text'
import { spacing } from '../ui/tokens'

/** Fills a screen, or stands in for the button in its footer. */
export function ImportProgressState({ progress }: { progress: TransferProgress }): ReactElement {
  const { t } = useTranslation()
  const label = t(`transfer.stages.${progress.stage}`)
  return (
    <View style={styles.container}>
      <Text color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <ProgressBar label={label} fraction={progress.fraction} />
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    minHeight: 52,
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl
  },
  label: { textAlign: 'center' }
})

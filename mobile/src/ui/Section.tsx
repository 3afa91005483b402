import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { ErrorText } from './ErrorText'
import { SectionLabel } from './SectionLabel'
import { Text } from './Text'
import { spacing } from './tokens'

interface SectionProps {
  label: string
  error?: string
  /** Shown at the end of the label's line, such as a character count. */
  annotation?: string
  children: ReactNode
}

/** A form control or a group of rows, with its label above and any error below. */
export function Section({ label, error, annotation, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.labelRow}>
        <SectionLabel>{label}</SectionLabel>
        {annotation !== undefined && (
          <Text variant="monoMicro" color="textSecondary">
            {annotation}
          </Text>
        )}
      </View>
      {children}
      {error !== undefined && <ErrorText>{error}</ErrorText>}
    </View>
  )
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between'
  }
})

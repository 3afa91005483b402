import type { ReactElement } from 'react'
import { ActivityIndicator } from 'react-native'
import { colors } from '../ui/tokens'

/** Shows beside a field that its value is being sent, whether a button or the keyboard sent it. */
export function FieldSpinner({ label }: { label: string }): ReactElement {
  return <ActivityIndicator aria-label={label} color={colors.accent} />
}

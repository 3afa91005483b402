import type { ReactElement } from 'react'
import { CheckMark } from './CheckMark'
import { groupedRowStyles } from './RowGroup'
import { Text } from './Text'
import { Touchable } from './Touchable'

interface CheckRowProps {
  role?: 'checkbox' | 'radio'
  label: string
  isChecked: boolean
  onPress(): void
}

export function CheckRow({
  role = 'checkbox',
  label,
  isChecked,
  onPress
}: CheckRowProps): ReactElement {
  return (
    <Touchable role={role} aria-checked={isChecked} onPress={onPress} style={groupedRowStyles.row}>
      <Text style={groupedRowStyles.label}>{label}</Text>
      <CheckMark isChecked={isChecked} />
    </Touchable>
  )
}

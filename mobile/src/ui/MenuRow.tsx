import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { groupedRowStyles } from './RowGroup'
import { Text } from './Text'
import { colors } from './tokens'
import { Touchable } from './Touchable'

interface MenuRowProps {
  icon: LucideIcon
  label: string
  value?: string
  isDestructive?: boolean
  onPress(): void
}

export function MenuRow({
  icon: Icon,
  label,
  value,
  isDestructive,
  onPress
}: MenuRowProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={groupedRowStyles.row}>
      <Icon size={20} color={isDestructive ? colors.danger : colors.textSecondary} />
      <Text
        color={isDestructive ? 'danger' : 'text'}
        numberOfLines={2}
        style={groupedRowStyles.label}
      >
        {label}
      </Text>
      {value !== undefined && (
        <Text variant="caption" color="textSecondary" style={styles.value}>
          {value}
        </Text>
      )}
      {!isDestructive && <ChevronRight size={17} color={colors.textSecondary} />}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  value: { maxWidth: '45%', textAlign: 'right' }
})

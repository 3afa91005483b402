import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { groupedRowStyles } from './RowGroup'
import { Text } from './Text'
import { colors, spacing } from './tokens'
import { Touchable } from './Touchable'
import { useIsStacked } from './use-window-fit'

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
  const isStacked = useIsStacked()
  return (
    <Touchable onPress={onPress} style={groupedRowStyles.row}>
      <Icon size={20} color={isDestructive ? colors.danger : colors.textSecondary} />
      <View style={[groupedRowStyles.label, !isStacked && styles.sideBySide]}>
        <Text
          color={isDestructive ? 'danger' : 'text'}
          numberOfLines={value === undefined || isStacked ? 2 : 1}
          style={!isStacked && groupedRowStyles.label}
        >
          {label}
        </Text>
        {value !== undefined && (
          <Text variant="caption" color="textSecondary" style={!isStacked && styles.value}>
            {value}
          </Text>
        )}
      </View>
      {!isDestructive && <ChevronRight size={17} color={colors.textSecondary} />}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  value: { maxWidth: '55%', textAlign: 'right' }
})

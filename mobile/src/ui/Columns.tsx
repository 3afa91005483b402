import { Children, createContext, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { spacing } from './tokens'
import { useIsNarrow, useIsStacked } from './use-window-fit'

/** True in a column that is too narrow for a button's icon beside its label. */
export const IsNarrowColumnContext = createContext(false)

interface ColumnsProps {
  /** Stacks the controls on a narrow phone too, as inside a card. */
  isStackedWhenNarrow?: boolean
  children: ReactNode
}

/** Lays controls side by side at equal widths. With large text it stacks them. */
export function Columns({ isStackedWhenNarrow, children }: ColumnsProps): ReactElement {
  const isNarrow = useIsNarrow()
  const isStacked = useIsStacked() || (isNarrow && isStackedWhenNarrow)
  if (isStacked) return <View style={styles.stack}>{children}</View>
  return (
    <IsNarrowColumnContext value={isNarrow}>
      <View style={styles.row}>
        {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
      </View>
    </IsNarrowColumnContext>
  )
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  cell: { flex: 1 }
})
